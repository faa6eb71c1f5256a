import type { ApiSchemas } from './types';

/**
 * The server's error code, or one of the client's: `no_response` (the connection failed), `timeout`,
 * `cancelled`, and `unexpected_response` (the answer is not the API's, as from a proxy or a captive portal).
 */
type ApiErrorCode = ApiSchemas['ErrorCode'] | 'no_response' | 'timeout' | 'cancelled' | 'unexpected_response';

/** The error of every failed request. `status` is null if no response arrived. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns true if the request did not reach the API, or its answer did not arrive. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'no_response', 'timeout', 'unexpected_response');
}

export function createResponseError(status: number, body: unknown): ApiError {
  const { code, message } = (body ?? {}) as Partial<ApiSchemas['ErrorBody']>;
  return typeof code === 'string' && typeof message === 'string'
    ? new ApiError(code, message, status)
    : new ApiError('unexpected_response', `HTTP ${status} response is not from the API`, status);
}
