import type { FileRecord } from '../database/productionTypes.js';
import type { Repositories } from '../database/types.js';
import { entities, entityNames, getFileKey } from '../merge/entities.js';
import { commitChanges } from './commits.js';
import { runTransaction, type ServiceContext } from './context.js';

export function sumFileBytes(files: FileRecord[]): number {
  return files.reduce((sum, file) => sum + file.totalBytes, 0);
}

async function listUsedFileKeys(repositories: Repositories, productionId: string): Promise<Set<string>> {
  const fileKeys = new Set<string>();
  for (const entity of entityNames.filter((name) => entities[name].fileKeyField)) {
    for (const row of await repositories.rows.listByEntity(productionId, entity)) {
      const fileKey = getFileKey(entity, row.fields);
      if (fileKey && !row.isDeleted) fileKeys.add(fileKey);
    }
  }
  return fileKeys;
}

/**
 * Marks each of `fileKeys` in a locked production as released if no row uses it, and as in use otherwise.
 * A released file stays stored until its space is needed or it expires, so that undo can bring it back.
 */
export async function updateFileReleases(
  repositories: Repositories,
  productionId: string,
  fileKeys: Set<string>,
): Promise<void> {
  if (fileKeys.size === 0) return;
  const usedFileKeys = await listUsedFileKeys(repositories, productionId);
  for (const key of fileKeys) {
    const file = await repositories.files.lock(key);
    if (file?.productionId !== productionId) continue;
    const releasedAt = usedFileKeys.has(key) ? null : (file.releasedAt ?? Date.now());
    if (releasedAt !== file.releasedAt) await repositories.files.update({ ...file, releasedAt });
  }
}

/** Deletes a file and its record, if `shouldDelete` still holds once it is locked. */
export function deleteFile(
  context: ServiceContext,
  { productionId, key }: FileRecord,
  shouldDelete: (file: FileRecord) => boolean,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const production = await transaction.productions.lock(productionId);
    const file = await transaction.files.lock(key);
    if (!production || file?.productionId !== productionId || !shouldDelete(file)) return;
    await transaction.files.delete(key);
    if (file.contentType !== null) await commitChanges(transaction, production, { hasFileChanges: true });
    // Removed under the lock, so that a new upload of the same key cannot lose its first chunk.
    await context.fileStorage.delete(file);
  });
}

export async function getOwnerId(repositories: Repositories, productionId: string): Promise<string> {
  const memberships = await repositories.memberships.listByProduction(productionId);
  const ownerId = memberships.find(({ role }) => role === 'owner')?.userId;
  if (!ownerId) throw new Error(`Production ${productionId} has no owner`);
  return ownerId;
}

/** Deletes the owner's released files, oldest first, until `byteCount` more bytes fit the quota. */
export async function evictReleasedFiles(
  context: ServiceContext,
  ownerId: string,
  byteCount: number,
): Promise<void> {
  const files = await context.database.files.listByOwner(ownerId);
  const releasedFiles = files
    .filter((file) => file.releasedAt !== null)
    .sort((left, right) => Number(left.releasedAt) - Number(right.releasedAt));
  let excessBytes = sumFileBytes(files) + byteCount - context.settings.storageQuotaBytes;
  if (excessBytes > sumFileBytes(releasedFiles)) return;
  for (const file of releasedFiles) {
    if (excessBytes <= 0) return;
    await deleteFile(context, file, ({ releasedAt }) => releasedAt !== null);
    excessBytes -= file.totalBytes;
  }
}
