import { createHash } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit, type Store } from 'express-rate-limit';
import { emailSchema } from '../schemas/accounts.js';
import { ServiceError } from '../serviceError.js';
import type { ServiceContext } from '../services/context.js';
import { getUser } from './authenticate.js';

const QUARTER_HOUR_MS = 15 * 60 * 1000;
const HOUR_MS = 60 * 60 * 1000;

interface Limit {
  name: string;
  windowMs: number;
  limit: number;
  getKey(request: Request, response: Response): string;
  countsFailuresOnly?: boolean;
}

/** Counts in the database, so that every instance enforces the same limit. */
function createStore({ database, logger }: ServiceContext, { name, windowMs }: Limit): Store {
  const prefix = `${name}:`;
  return {
    prefix,
    async increment(key) {
      const { hitCount, expiresAt } = await database.rateLimits.increment(prefix + key, windowMs);
      return { totalHits: hitCount, resetTime: new Date(expiresAt) };
    },
    // Runs after the response, where nothing else would handle a rejection.
    decrement: (key) =>
      database.rateLimits.decrement(prefix + key).catch((error: unknown) => {
        logger.warn({ err: error }, 'Rate limit decrement failed');
      }),
    resetKey: (key) => database.rateLimits.delete(prefix + key),
  };
}

function createLimiter(context: ServiceContext, limit: Limit): RequestHandler {
  return rateLimit({
    windowMs: limit.windowMs,
    limit: limit.limit,
    store: createStore(context, limit),
    keyGenerator: (request, response) =>
      createHash('sha256').update(limit.getKey(request, response)).digest('hex'),
    skipSuccessfulRequests: limit.countsFailuresOnly ?? false,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new ServiceError('rate_limited', `Limit ${limit.name} is exceeded`)),
  });
}

function getIpKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** The signed-in user's address, or else the one in the body. */
function getEmailKey(request: Request, response: Response): string {
  if (response.locals.user) return getUser(response).email;
  return emailSchema.safeParse((request.body as { email?: unknown } | undefined)?.email).data ?? '';
}

export type RateLimiters = Record<
  'ip' | 'passwordFailures' | 'codeFailures' | 'codeMails' | 'invitations',
  RequestHandler
>;

export function createRateLimiters(context: ServiceContext): RateLimiters {
  const { rateLimitPerIp, rateLimitPerEmail, rateLimitInvitations } = context.settings;
  const perEmail = { limit: rateLimitPerEmail, getKey: getEmailKey };
  return {
    ip: createLimiter(context, {
      name: 'ip',
      windowMs: QUARTER_HOUR_MS,
      limit: rateLimitPerIp,
      getKey: getIpKey,
    }),
    passwordFailures: createLimiter(context, {
      ...perEmail,
      name: 'passwordFailures',
      windowMs: QUARTER_HOUR_MS,
      countsFailuresOnly: true,
    }),
    codeFailures: createLimiter(context, {
      ...perEmail,
      name: 'codeFailures',
      windowMs: HOUR_MS,
      countsFailuresOnly: true,
    }),
    codeMails: createLimiter(context, { ...perEmail, name: 'codeMails', windowMs: HOUR_MS }),
    invitations: createLimiter(context, {
      ...perEmail,
      name: 'invitations',
      windowMs: HOUR_MS,
      limit: rateLimitInvitations,
    }),
  };
}
