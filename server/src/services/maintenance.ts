import type { FileRecord } from '../database/productionTypes.js';
import { runTransaction, type ServiceContext } from './context.js';
import { deleteFile, updateFileReleases } from './storageQuota.js';

const DAY_MS = 24 * 60 * 60 * 1000;
/** Long enough for a device to stay offline over a weekend, between two chunks or before its push. */
const UPLOAD_IDLE_LIFETIME_MS = 7 * DAY_MS;
const RELEASED_FILE_LIFETIME_MS = 30 * DAY_MS;

function isIdle(file: FileRecord, now: number): boolean {
  return file.updatedAt + UPLOAD_IDLE_LIFETIME_MS <= now;
}

function isExpired(file: FileRecord, now: number): boolean {
  if (file.contentType === null) return isIdle(file, now);
  return file.releasedAt !== null && file.releasedAt + RELEASED_FILE_LIFETIME_MS <= now;
}

async function expireFiles(context: ServiceContext, productionId: string, now: number): Promise<void> {
  const files = await context.database.files.listByProduction(productionId);
  // A push releases only the files that it stops using; this finds those that no row ever used.
  const idleFileKeys = new Set(files.filter((file) => isIdle(file, now)).map((file) => file.key));
  await runTransaction(context, async (transaction) => {
    await transaction.productions.lock(productionId);
    await updateFileReleases(transaction, productionId, idleFileKeys);
  });
  for (const file of files) {
    if (isExpired(file, now)) await deleteFile(context, file, (lockedFile) => isExpired(lockedFile, now));
  }
}

/** Removes what has expired by `now`. Safe to run on several instances at once. */
export async function runMaintenance(context: ServiceContext, now: number): Promise<void> {
  const { database, fileStorage } = context;
  await database.sessions.deleteExpired();
  await database.rateLimits.deleteExpired();
  for (const productionId of await database.files.listProductionIds())
    await expireFiles(context, productionId, now);
  for (const productionId of await fileStorage.listProductionIds()) {
    const production = await database.productions.find(productionId);
    if (production?.isDeleted) await fileStorage.deleteByProduction(productionId);
  }
}
