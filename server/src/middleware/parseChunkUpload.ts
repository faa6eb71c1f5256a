import type { NextFunction, Request, Response } from 'express';
import multer from 'multer';
import { MAX_CHUNK_BYTES } from '../schemas/files.js';
import { ServiceError } from '../serviceError.js';

const parseMultipart = multer({
  // The parser reports a file as too large once it reaches the limit.
  limits: { fileSize: MAX_CHUNK_BYTES + 1, files: 1, fields: 10, fieldSize: 100 },
}).single('chunk');

/** Puts the text parts in `request.body` and the part named `chunk` in `request.file`. */
export function parseChunkUpload(request: Request, response: Response, next: NextFunction): void {
  parseMultipart(request, response, (error: unknown) => {
    const isTooLarge =
      (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') ||
      (request.file?.size ?? 0) > MAX_CHUNK_BYTES;
    if (isTooLarge)
      next(new ServiceError('request_too_large', `chunk must have at most ${MAX_CHUNK_BYTES} bytes`));
    else if (error)
      next(new ServiceError('invalid_request', 'The multipart body is malformed', { cause: error }));
    else next();
  });
}
