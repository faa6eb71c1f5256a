import type { ErrorCode } from './schemas/errors.js';

/** A failure that the client is told about, by `code`. */
export class ServiceError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ServiceError';
  }
}
