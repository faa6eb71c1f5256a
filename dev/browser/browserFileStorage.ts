import { del, delMany, get, keys, set, update } from 'idb-keyval';
import SparkMD5 from 'spark-md5';
import type { FileStorageAdapter } from '../../src/adapters/fileStorage';

/** Object URLs by path, so that an unchanged file keeps its URI. */
const objectUrls = new Map<string, string>();

function revokeObjectUrl(path: string): void {
  const url = objectUrls.get(path);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(path);
}

export async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error(`file ${path} does not exist`);
  return blob;
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob);
  revokeObjectUrl(path);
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
  getSize: async (path) => (await get<Blob>(path))?.size ?? null,
  getMd5: async (path) => SparkMD5.ArrayBuffer.hash(await (await readBlob(path)).arrayBuffer()),
  readBytes: async (path, offset, length) =>
    new Uint8Array(await (await readBlob(path)).slice(offset, offset + length).arrayBuffer()),
  write: (path, content) => writeBlob(path, new Blob([content as BlobPart])),
  async append(path, content) {
    await update<Blob>(path, (blob) => new Blob([blob ?? '', content as BlobPart]));
    revokeObjectUrl(path);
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
    revokeObjectUrl(path);
  },
  async deleteDirectory(path) {
    const descendants = await listDescendants(path);
    await delMany(descendants);
    descendants.forEach(revokeObjectUrl);
  },
};
