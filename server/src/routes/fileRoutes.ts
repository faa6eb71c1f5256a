import { pipeline } from 'node:stream';
import type { Request, Response } from 'express';
import { syncOperations as operations } from '../contract/syncOperations.js';
import { parseChunkUpload } from '../middleware/parseChunkUpload.js';
import { ServiceError } from '../serviceError.js';
import type { ServiceContext } from '../services/context.js';
import { requireDownloadableFile } from '../services/downloads.js';
import { uploadChunk } from '../services/uploads.js';
import type { ByteRange } from '../storage/fileStorage.js';
import type { AddRoute } from './routeRegistrar.js';

const UNSATISFIABLE_RANGE = -1;

/** Returns undefined, for the whole file, unless the Range header names exactly one byte range. */
function parseRange(request: Request, response: Response, totalBytes: number): ByteRange | undefined {
  const ranges = request.range(totalBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${totalBytes}`);
    throw new ServiceError('range_not_satisfiable', `Range is outside the file's ${totalBytes} bytes`);
  }
  return typeof ranges === 'object' && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

export function addFileRoutes(addRoute: AddRoute, context: ServiceContext): void {
  addRoute(operations.uploadFileChunk, [parseChunkUpload], ({ user, body, request }) => {
    if (!request.file) throw new ServiceError('invalid_request', 'chunk: a file part is required');
    return uploadChunk(context, user.id, body, request.file.buffer);
  });

  addRoute(operations.downloadFile, [], async ({ user, params, request, response }) => {
    const file = await requireDownloadableFile(context, user.id, params.key);
    const range = parseRange(request, response, file.totalBytes);
    if (range)
      response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${file.totalBytes}`);
    response.set({
      'Accept-Ranges': 'bytes',
      'Content-Disposition': 'attachment',
      'Content-Length': String(range ? range.end - range.start + 1 : file.totalBytes),
      'Content-Type': file.contentType,
      ETag: `"${file.md5}"`,
    });
    pipeline(context.fileStorage.openReadStream(file, range), response, (error) => {
      if (error) context.logger.warn({ key: file.key, reason: error.message }, 'Download interrupted');
    });
  });
}
