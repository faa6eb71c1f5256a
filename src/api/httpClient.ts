import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import { ApiError, createResponseError } from './ApiError';

export const DEFAULT_TIMEOUT_MS = 15_000;

export interface ServerOptions {
  serverUrl: string;
  timeoutMs: number;
}

/** Resolves to the JSON body, and rejects only with an `ApiError`. */
export type SendRequest = <Body = void>(config: AxiosRequestConfig) => Promise<Body>;

function createTransportError({ code, message }: AxiosError): ApiError {
  if (code === AxiosError.ERR_CANCELED) return new ApiError('cancelled', message);
  return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'no_response', message);
}

export function createHttpClient({ serverUrl, timeoutMs }: ServerOptions): SendRequest {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: timeoutMs,
    validateStatus: null,
    // The API never redirects; a captive portal does.
    maxRedirects: 0,
    transitional: { clarifyTimeoutError: true },
  });
  return async <Body>(config: AxiosRequestConfig): Promise<Body> => {
    const { status, data } = await client.request<unknown>(config).catch((error: AxiosError) => {
      throw createTransportError(error);
    });
    if (status === 204) return undefined as Body;
    // A captive portal answers 200 with HTML.
    if (status >= 300 || typeof data !== 'object' || data === null) throw createResponseError(status, data);
    return data as Body;
  };
}
