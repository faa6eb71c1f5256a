import type { FileRecord } from '../database/productionTypes.js';
import { ServiceError } from '../serviceError.js';
import type { ServiceContext } from './context.js';

type DownloadableFile = FileRecord & { contentType: string };

/** A stranger gets the same answer for another production's file as for none. */
export async function requireDownloadableFile(
  context: ServiceContext,
  userId: string,
  key: string,
): Promise<DownloadableFile> {
  const { database, fileStorage, logger } = context;
  const notFoundError = new ServiceError('file_not_found', `File ${key} is unknown or incomplete`);
  const [file] = await database.files.findByKeys([key]);
  const membership = file && (await database.memberships.findByUser(file.productionId, userId));
  if (!membership) throw notFoundError;
  if (membership.status !== 'active') {
    throw new ServiceError('membership_removed', `No access to production ${file.productionId}`);
  }
  if (file.contentType === null) throw notFoundError;
  if ((await fileStorage.getSize(file)) !== file.totalBytes) {
    logger.error(
      { productionId: file.productionId, key },
      'A complete file is missing or truncated in storage',
    );
    throw notFoundError;
  }
  return { ...file, contentType: file.contentType };
}
