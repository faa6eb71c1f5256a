import type { RequestHandler, Response } from 'express';
import type { User } from '../schemas/accounts.js';
import type { ServiceContext } from '../services/context.js';
import { authenticateAccessToken, parseBearerToken } from '../services/sessions.js';

export function createAuthenticator(context: ServiceContext): RequestHandler {
  return async (request, response, next) => {
    const { user } = await authenticateAccessToken(context, parseBearerToken(request.headers.authorization));
    response.locals.user = user;
    next();
  };
}

/** Valid only behind the authenticator. */
export function getUser(response: Response): User {
  return response.locals.user as User;
}
