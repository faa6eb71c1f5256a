import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { errorStatuses, type ErrorBody } from '../schemas/errors.js';
import { ServiceError } from '../serviceError.js';

/** Express and its body parser mark an error that the request caused with a 4xx `status`. */
function getClientErrorStatus(error: unknown): number | null {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : NaN;
  return status >= 400 && status < 500 ? status : null;
}

/** Logs the failures that the server or its database caused. An unexpected one reveals no detail. */
export function reportError(error: unknown, logger: Logger): ErrorBody {
  if (error instanceof ServiceError) {
    if (error.code === 'service_unavailable') logger.warn({ reason: String(error.cause) }, error.message);
    return { code: error.code, message: error.message };
  }
  const clientErrorStatus = getClientErrorStatus(error);
  if (clientErrorStatus === 413)
    return { code: 'request_too_large', message: 'The request body is too large' };
  if (clientErrorStatus) return { code: 'invalid_request', message: 'The request is malformed' };
  logger.error({ err: error }, 'Unexpected error');
  return { code: 'internal_error', message: 'Unexpected error' };
}

export function rejectUnknownRoute(request: Request): never {
  throw new ServiceError('route_not_found', `No route for ${request.method} ${request.path}`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const body = reportError(error, logger);
    response.status(errorStatuses[body.code]).json(body);
  };
}
