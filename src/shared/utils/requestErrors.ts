import { ApiError, isConnectionError } from '../../api/ApiError';
import { i18n } from '../../i18n';
import { requestErrors } from '../../i18n/translations/requestErrors';

export function getRequestErrorCode(error: unknown): keyof typeof requestErrors {
  if (isConnectionError(error)) return 'offline';
  return error instanceof ApiError && error.code in requestErrors
    ? (error.code as keyof typeof requestErrors)
    : 'unknown';
}

/** Returns what to tell the user about a failed request. */
export function describeRequestError(error: unknown): string {
  return i18n.t(`requestErrors.${getRequestErrorCode(error)}`);
}
