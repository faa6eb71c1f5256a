import { del, delMany, get, keys, set } from 'idb-keyval';
import SparkMD5 from 'spark-md5';
import type { FileStorageAdapter } from '../../src/adapters/fileStorage';

/** Object URLs by path, so that an unchanged file keeps its URI. */
const objectUrls = new Map<string, string>();

/** Files that are being appended to. IndexedDB would write the whole file again for each chunk. */
const unsavedBlobs = new Map<string, Blob>();

/** Discards what is held in memory for a file that has changed. */
function invalidatePath(path: string): void {
  unsavedBlobs.delete(path);
  const url = objectUrls.get(path);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(path);
}

async function findBlob(path: string): Promise<Blob | undefined> {
  return unsavedBlobs.get(path) ?? get<Blob>(path);
}

/** Saves any appended content first. */
export async function readBlob(path: string): Promise<Blob> {
  const unsavedBlob = unsavedBlobs.get(path);
  if (unsavedBlob) await writeBlob(path, unsavedBlob);
  const blob = await get<Blob>(path);
  if (!blob) throw new Error(`file ${path} does not exist`);
  return blob;
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob);
  invalidatePath(path);
}

async function listDescendants(directoryPath: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directoryPath}/`));
}

/** Stores each file in IndexedDB as a Blob under its path. */
export const browserFileStorage: FileStorageAdapter = {
  async getUri(path) {
    const blob = await readBlob(path);
    const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, url);
    return url;
  },
  getSize: async (path) => (await findBlob(path))?.size ?? null,
  getMd5: async (path) => SparkMD5.ArrayBuffer.hash(await (await readBlob(path)).arrayBuffer()),
  readBytes: async (path, offset, length) =>
    new Uint8Array(await (await readBlob(path)).slice(offset, offset + length).arrayBuffer()),
  write: (path, content) => writeBlob(path, new Blob([content as BlobPart])),
  async append(path, content) {
    const blob = await findBlob(path);
    if (blob) unsavedBlobs.set(path, new Blob([blob, content as BlobPart]));
    else await browserFileStorage.write(path, content);
  },
  copyFromUri: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
  async move(sourcePath, destinationPath) {
    await writeBlob(destinationPath, await readBlob(sourcePath));
    await browserFileStorage.deleteFile(sourcePath);
  },
  async listDirectory(path) {
    const names = (await listDescendants(path)).map(
      (descendant) => descendant.slice(path.length + 1).split('/')[0]!,
    );
    return [...new Set(names)];
  },
  async deleteFile(path) {
    await del(path);
    invalidatePath(path);
  },
  async deleteDirectory(path) {
    const descendants = await listDescendants(path);
    await delMany(descendants);
    descendants.forEach(invalidatePath);
  },
};
