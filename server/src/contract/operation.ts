import type { z } from 'zod';
import type { ErrorCode } from '../schemas/errors.js';

/** One route. The same description registers it with Express and documents it in openapi.json. */
export interface Operation {
  method: 'get' | 'post' | 'patch' | 'delete';
  /** In Express syntax, such as `/files/:key`. */
  path: string;
  summary: string;
  isPublic?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The limit of a JSON body; 100 kB if unset. */
  maxBodyBytes?: number;
  /** Replaces `body` in openapi.json where the handler validates a part of the request itself. */
  documentedBody?: { mediaType: string; schema: z.ZodType };
  status: 200 | 201 | 204;
  response?: z.ZodType;
  /** The response is a file, and the route accepts a Range header. */
  isDownload?: true;
  errors: ErrorCode[];
}
