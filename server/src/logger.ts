import { pino, type Logger } from 'pino';

/** Writes one JSON object a line to standard output. */
export function createLogger(level: string): Logger {
  return pino({ level });
}
