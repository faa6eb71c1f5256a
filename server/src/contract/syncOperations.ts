import { z } from 'zod';
import { uploadFieldsSchema, uploadRequestSchema, uploadStatusSchema } from '../schemas/files.js';
import { idSchema } from '../schemas/primitives.js';
import {
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushEnvelopeSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '../schemas/sync.js';
import type { Operation } from './operation.js';

export const syncOperations = {
  pullChanges: {
    method: 'get',
    path: '/sync',
    summary: 'Read one page of what changed after the cursors',
    query: pullQuerySchema,
    status: 200,
    response: pullResponseSchema,
    errors: [],
  },
  pushChanges: {
    method: 'post',
    path: '/sync/push',
    summary: 'Apply queued changes, each with its own result',
    body: pushEnvelopeSchema,
    maxBodyBytes: MAX_PUSH_BYTES,
    documentedBody: { mediaType: 'application/json', schema: pushRequestSchema },
    status: 200,
    response: pushResponseSchema,
    errors: ['request_too_large'],
  },
  uploadFileChunk: {
    method: 'post',
    path: '/files',
    summary: 'Append a chunk. A wrong offset stores nothing and returns receivedBytes',
    body: uploadFieldsSchema,
    documentedBody: { mediaType: 'multipart/form-data', schema: uploadRequestSchema },
    status: 200,
    response: uploadStatusSchema,
    errors: [
      'production_not_found',
      'membership_removed',
      'production_deleted',
      'role_read_only',
      'file_key_conflict',
      'storage_quota_exceeded',
      'request_too_large',
      'file_too_large',
      'unsupported_file_type',
      'checksum_mismatch',
    ],
  },
  downloadFile: {
    method: 'get',
    path: '/files/:key',
    summary: 'Download a complete file, or one byte range of it',
    params: z.object({ key: idSchema }),
    status: 200,
    isDownload: true,
    errors: ['file_not_found', 'membership_removed', 'range_not_satisfiable'],
  },
} satisfies Record<string, Operation>;
