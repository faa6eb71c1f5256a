import type { CorsOptions } from 'cors';
import type { Settings } from '../config/config.js';

const PREFLIGHT_CACHE_SECONDS = 7200;

/** Only a browser needs these headers; the phone app sends no Origin. */
export function getCorsOptions({ corsOrigins }: Settings): CorsOptions {
  return {
    origin: corsOrigins.includes('*') ? '*' : corsOrigins,
    exposedHeaders: ['Content-Range', 'Retry-After'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  };
}
