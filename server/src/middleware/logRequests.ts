import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs no query, header or body: they hold cursors, tokens and passwords. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'Request');
    });
    next();
  };
}
