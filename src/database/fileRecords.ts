import type { ApiSchemas } from '../api/types';
import type { LocalStore, SqlReader, Transaction } from './LocalStore';
import { FILES_TOPIC } from './topics';

/** Why the server refused an upload. The user can retry only `storage_quota_exceeded`. */
export type UploadRefusal = 'file_too_large' | 'unsupported_file_type' | 'storage_quota_exceeded';

export interface FileId {
  productionId: string;
  fileKey: string;
}

export interface FileRecord {
  isLocal: boolean;
  isUploaded: boolean;
  refusal: UploadRefusal | null;
}

export interface PendingDownload extends FileId {
  totalBytes: number;
  md5: string;
}

/** The topics that can change which files are in use, or where they are. */
export const FILE_STATE_TOPICS = [FILES_TOPIC, 'scriptFile', 'groundPlan', 'setItem'];

const FILE_ID_COLUMNS = 'production_id AS productionId, file_key AS fileKey';
const FILES_IN_USE = 'file_references JOIN files USING (production_id, file_key)';

/** Topic: `FILES_TOPIC`. */
export async function getFileRecord(reader: SqlReader, file: FileId): Promise<FileRecord> {
  const [record] = await reader.query<{ isLocal: number; isUploaded: number; refusal: UploadRefusal | null }>(
    `SELECT is_local AS isLocal, is_uploaded AS isUploaded, refusal FROM files
     WHERE production_id = ? AND file_key = ?`,
    [file.productionId, file.fileKey],
  );
  return {
    isLocal: record?.isLocal === 1,
    isUploaded: record?.isUploaded === 1,
    refusal: record?.refusal ?? null,
  };
}

/** Lists the files in use that only this device has, in acknowledged productions that the user may edit. */
export function listPendingUploads(reader: SqlReader): Promise<FileId[]> {
  return reader.query(
    `SELECT ${FILE_ID_COLUMNS} FROM ${FILES_IN_USE} JOIN sync_states USING (production_id)
     WHERE is_local AND NOT is_uploaded AND refusal IS NULL AND role <> 'viewer'
       AND coalesce(cursor, acknowledged_cursor) IS NOT NULL
       AND production_id IN (SELECT id FROM visible_productions)`,
    [],
  );
}

/** Counts the files in use, in all productions, that signing out would lose. Topics: `FILE_STATE_TOPICS`. */
export async function countPendingUploads(reader: SqlReader): Promise<number> {
  const [result] = await reader.query<{ fileCount: number }>(
    `SELECT count(*) AS fileCount FROM ${FILES_IN_USE} WHERE is_local AND NOT is_uploaded`,
    [],
  );
  return result?.fileCount ?? 0;
}

/** Smallest first, so that a long script does not hold back the images. */
export function listPendingDownloads(reader: SqlReader): Promise<PendingDownload[]> {
  return reader.query(
    `SELECT ${FILE_ID_COLUMNS}, total_bytes AS totalBytes, md5 FROM ${FILES_IN_USE}
     WHERE NOT is_local AND md5 IS NOT NULL ORDER BY total_bytes`,
    [],
  );
}

/** Lists the files in use, and the images of deleted set items, which a collaborator's undo can restore. */
export function listRetainedFiles(reader: SqlReader): Promise<FileId[]> {
  return reader.query(
    `SELECT ${FILE_ID_COLUMNS} FROM file_references
     UNION SELECT production_id, image_key FROM set_items WHERE image_key IS NOT NULL`,
    [],
  );
}

export function listLocalFiles(reader: SqlReader): Promise<FileId[]> {
  return reader.query(`SELECT ${FILE_ID_COLUMNS} FROM files WHERE is_local`, []);
}

/** Does nothing for a production that has been wiped. */
export function writeFileColumn(
  store: LocalStore,
  { productionId, fileKey }: FileId,
  ...[column, value]: ['is_local' | 'is_uploaded', 0 | 1] | ['refusal', UploadRefusal | null]
): Promise<void> {
  return store.runTransaction(async (transaction) => {
    await transaction.run(
      `INSERT INTO files (production_id, file_key, ${column})
       SELECT production_id, ?, ? FROM productions WHERE production_id = ?
       ON CONFLICT DO UPDATE SET ${column} = excluded.${column}`,
      [fileKey, value, productionId],
    );
    transaction.markChanged(productionId, FILES_TOPIC);
  });
}

/** `files` is the server's whole list for the production. */
export async function writeServerFiles(
  transaction: Transaction,
  productionId: string,
  files: ApiSchemas['CompleteFile'][],
): Promise<void> {
  await transaction.run(
    'UPDATE files SET is_uploaded = 0, total_bytes = NULL, md5 = NULL WHERE production_id = ?',
    [productionId],
  );
  await transaction.run(
    `INSERT INTO files (production_id, file_key, is_uploaded, total_bytes, md5)
     SELECT ?, value ->> 'fileKey', 1, value ->> 'totalBytes', value ->> 'md5' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE
       SET is_uploaded = 1, total_bytes = excluded.total_bytes, md5 = excluded.md5, refusal = NULL`,
    [productionId, JSON.stringify(files)],
  );
  transaction.markChanged(productionId, FILES_TOPIC);
}
