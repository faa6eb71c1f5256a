import { z } from 'zod';
import { idSchema } from './primitives.js';

export const MAX_CHUNK_BYTES = 1024 * 1024;

const md5Schema = z.string().regex(/^[0-9a-f]{32}$/);

export const uploadFieldsSchema = z.object({
  productionId: idSchema,
  fileKey: idSchema,
  offset: z.coerce.number().int().min(0),
  totalBytes: z.coerce.number().int().min(1),
  md5: md5Schema.meta({ description: 'Of the whole file.' }),
});

export const uploadRequestSchema = uploadFieldsSchema
  .extend({ chunk: z.string().meta({ format: 'binary', description: 'A file part of at most 1 MiB.' }) })
  .meta({ id: 'UploadRequest' });

export const uploadStatusSchema = z
  .object({ fileKey: idSchema, receivedBytes: z.int(), isComplete: z.boolean() })
  .meta({ id: 'UploadStatus' });

export const completeFileSchema = z
  .object({ fileKey: idSchema, totalBytes: z.int(), md5: md5Schema, contentType: z.string() })
  .meta({ id: 'CompleteFile' });

export type UploadFields = z.infer<typeof uploadFieldsSchema>;
export type UploadStatus = z.infer<typeof uploadStatusSchema>;
export type CompleteFile = z.infer<typeof completeFileSchema>;
