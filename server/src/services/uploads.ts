import type { FileRecord } from '../database/productionTypes.js';
import type { UploadFields, UploadStatus } from '../schemas/files.js';
import { ServiceError } from '../serviceError.js';
import { computeMd5, detectContentType } from '../storage/inspectFile.js';
import { requireAccess, requireLockedAccess } from './access.js';
import { commitChanges } from './commits.js';
import { runTransaction, type ServiceContext, type Transaction } from './context.js';
import { deleteFile, evictReleasedFiles, getOwnerId, sumFileBytes } from './storageQuota.js';

const MAX_PDF_BYTES = 50 * 1024 * 1024;
const MAX_IMAGE_BYTES = 20 * 1024 * 1024;

const maxBytesByContentType = new Map([
  ['application/pdf', MAX_PDF_BYTES],
  ['image/jpeg', MAX_IMAGE_BYTES],
  ['image/png', MAX_IMAGE_BYTES],
]);

function assertSizeWithin(totalBytes: number, maxBytes: number): void {
  if (totalBytes > maxBytes) {
    throw new ServiceError(
      'file_too_large',
      `totalBytes must be at most ${maxBytes}, received ${totalBytes}`,
    );
  }
}

/** Reserves the file's whole size against the owner's quota. */
async function startUpload(context: ServiceContext, userId: string, upload: UploadFields): Promise<void> {
  const { productionId, fileKey, totalBytes, md5 } = upload;
  await evictReleasedFiles(context, await getOwnerId(context.database, productionId), totalBytes);
  await runTransaction(context, async (transaction) => {
    await requireLockedAccess(transaction, productionId, userId, 'editor');
    const ownerId = await getOwnerId(transaction, productionId);
    await transaction.files.lockQuota(ownerId);
    const otherFiles = (await transaction.files.listByOwner(ownerId)).filter((file) => file.key !== fileKey);
    const { storageQuotaBytes } = context.settings;
    if (sumFileBytes(otherFiles) + totalBytes > storageQuotaBytes) {
      throw new ServiceError(
        'storage_quota_exceeded',
        `The owner's files would exceed ${storageQuotaBytes} bytes`,
      );
    }
    await transaction.files.insert({
      key: fileKey,
      productionId,
      totalBytes,
      receivedBytes: 0,
      md5,
      contentType: null,
      updatedAt: Date.now(),
      releasedAt: null,
    });
  });
}

async function lockUpload(transaction: Transaction, upload: UploadFields): Promise<FileRecord> {
  const file = await transaction.files.lock(upload.fileKey);
  if (!file)
    throw new ServiceError('service_unavailable', 'The upload was discarded meanwhile; send it again');
  if (
    file.productionId !== upload.productionId ||
    file.totalBytes !== upload.totalBytes ||
    file.md5 !== upload.md5
  ) {
    throw new ServiceError('file_key_conflict', `fileKey ${upload.fileKey} names a different file`);
  }
  return file;
}

function appendChunk(context: ServiceContext, upload: UploadFields, chunk: Uint8Array): Promise<FileRecord> {
  return runTransaction(context, async (transaction) => {
    const file = await lockUpload(transaction, upload);
    if (file.contentType !== null) return file;
    // After a restore the disk can hold fewer bytes than the record says.
    const storedBytes = Math.min(file.receivedBytes, await context.fileStorage.getSize(file));
    if (upload.offset !== storedBytes) return { ...file, receivedBytes: storedBytes };

    const receivedBytes = upload.offset + chunk.length;
    if (receivedBytes > file.totalBytes) {
      throw new ServiceError(
        'invalid_request',
        `chunk ends at ${receivedBytes}, past totalBytes ${file.totalBytes}`,
      );
    }
    await context.fileStorage.write(file, upload.offset, chunk);
    const updatedFile = { ...file, receivedBytes, updatedAt: Date.now() };
    await transaction.files.update(updatedFile);
    return updatedFile;
  });
}

/** Returns the content type of a fully received file, or throws why it is refused. */
async function verifyContent({ fileStorage }: ServiceContext, file: FileRecord): Promise<string> {
  const md5 = await computeMd5(fileStorage, file);
  if (md5 !== file.md5)
    throw new ServiceError('checksum_mismatch', `Expected md5 ${file.md5}, computed ${md5}`);
  const contentType = await detectContentType(fileStorage, file);
  const maxBytes = contentType && maxBytesByContentType.get(contentType);
  if (!maxBytes) {
    throw new ServiceError(
      'unsupported_file_type',
      `Expected PDF, JPEG or PNG, found ${contentType ?? 'no known type'}`,
    );
  }
  assertSizeWithin(file.totalBytes, maxBytes);
  return contentType;
}

async function completeUpload(
  context: ServiceContext,
  userId: string,
  upload: UploadFields,
  receivedFile: FileRecord,
): Promise<void> {
  const contentType = await verifyContent(context, receivedFile).catch(async (error: unknown) => {
    if (error instanceof ServiceError)
      await deleteFile(context, receivedFile, (file) => file.contentType === null);
    throw error;
  });
  await runTransaction(context, async (transaction) => {
    const { production } = await requireLockedAccess(transaction, upload.productionId, userId, 'editor');
    const file = await lockUpload(transaction, upload);
    await transaction.files.update({ ...file, contentType });
    await commitChanges(transaction, production, { hasFileChanges: true });
  });
}

export async function uploadChunk(
  context: ServiceContext,
  userId: string,
  upload: UploadFields,
  chunk: Uint8Array,
): Promise<UploadStatus> {
  await requireAccess(context.database, upload.productionId, userId, 'editor');
  assertSizeWithin(upload.totalBytes, MAX_PDF_BYTES);
  const isStarted = (await context.database.files.findByKeys([upload.fileKey])).length > 0;
  if (!isStarted) await startUpload(context, userId, upload);

  const file = await appendChunk(context, upload, chunk);
  const isComplete = file.receivedBytes === file.totalBytes;
  if (isComplete && file.contentType === null) await completeUpload(context, userId, upload, file);
  return { fileKey: file.key, receivedBytes: file.receivedBytes, isComplete };
}
