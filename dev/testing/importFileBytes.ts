import { createId } from '../../src/domain/ids';
import type { Session } from '../../src/sync/Session';

/** Stores `bytes` as a file of the production, and returns its key. It uploads once a row refers to it. */
export async function importFileBytes(
  { files }: Session,
  productionId: string,
  bytes: Uint8Array | string,
): Promise<string> {
  const sourcePath = `cache/${createId()}`;
  await files.storage.write(sourcePath, bytes);
  return files.importFile({ productionId, sourcePath });
}
