import express, { type Request, type RequestHandler, type Response, type Router } from 'express';
import type { z } from 'zod';
import type { Operation } from '../contract/operation.js';
import { createAuthenticator, getUser } from '../middleware/authenticate.js';
import type { User } from '../schemas/accounts.js';
import { parseInput } from '../schemas/parseInput.js';
import type { ServiceContext } from '../services/context.js';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface HandlerInput<Route extends Operation> {
  user: Route extends { isPublic: true } ? undefined : User;
  params: Parsed<Route['params']>;
  query: Parsed<Route['query']>;
  body: Parsed<Route['body']>;
  request: Request;
  response: Response;
}

type HandlerOutput<Route> = Route extends { response: z.ZodType } ? z.output<Route['response']> : void;

/** Adds a route that authenticates, parses the body, runs `middleware`, validates and then calls `handle`. */
export type AddRoute = <Route extends Operation>(
  operation: Route,
  middleware: RequestHandler[],
  handle: (input: HandlerInput<Route>) => Promise<HandlerOutput<Route>>,
) => void;

export function createRouteRegistrar(router: Router, context: ServiceContext): AddRoute {
  const authenticator = createAuthenticator(context);
  return (operation, middleware, handle) => {
    const handleRequest: RequestHandler = async (request, response) => {
      const input = {
        user: getUser(response),
        params: operation.params && parseInput(operation.params, request.params),
        query: operation.query && parseInput(operation.query, request.query),
        body: operation.body && parseInput(operation.body, request.body),
        request,
        response,
      };
      const output = await handle(input as HandlerInput<typeof operation>);
      if (operation.response) response.status(operation.status).json(output);
      else if (!operation.isDownload) response.status(operation.status).end();
    };
    router[operation.method](operation.path, [
      ...(operation.isPublic ? [] : [authenticator]),
      ...(operation.body ? [express.json({ limit: operation.maxBodyBytes })] : []),
      ...middleware,
      handleRequest,
    ]);
  };
}
