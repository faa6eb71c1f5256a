import { hasErrorCode, isConnectionError } from '../../api/ApiError';
import type { FileId } from '../../database/fileRecords';

export const MIN_CHUNK_BYTES = 16 * 1024;
export const MAX_CHUNK_BYTES = 1024 * 1024;

/** Transfers `files` in turn. One that fails does not hold back the others, and its error is thrown last. */
export async function transferEach<File extends FileId>(
  files: File[],
  transferFile: (file: File) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const file of files) {
    try {
      await transferFile(file);
    } catch (error) {
      if (isConnectionError(error) || hasErrorCode(error, 'cancelled', 'unauthorized')) throw error;
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
