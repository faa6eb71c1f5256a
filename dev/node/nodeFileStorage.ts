import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileStorageAdapter } from '../../src/adapters/fileStorage';

export function createNodeFileStorage(directory: string): FileStorageAdapter {
  const resolvePath = (path: string): string => join(directory, path);

  async function prepareDestination(path: string): Promise<string> {
    await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: async (path) => pathToFileURL(resolvePath(path)).href,
    getSize: async (path) => (existsSync(resolvePath(path)) ? (await fs.stat(resolvePath(path))).size : null),
    getMd5: async (path) =>
      createHash('md5')
        .update(await fs.readFile(resolvePath(path)))
        .digest('hex'),
    async readBytes(path, offset, length) {
      const handle = await fs.open(resolvePath(path));
      try {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    write: async (path, content) => fs.writeFile(await prepareDestination(path), content),
    append: async (path, content) => fs.appendFile(await prepareDestination(path), content),
    copyFromUri: async (sourceUri, path) =>
      fs.copyFile(fileURLToPath(sourceUri), await prepareDestination(path)),
    move: async (sourcePath, destinationPath) =>
      fs.rename(resolvePath(sourcePath), await prepareDestination(destinationPath)),
    listDirectory: async (path) => (existsSync(resolvePath(path)) ? fs.readdir(resolvePath(path)) : []),
    deleteFile: (path) => fs.rm(resolvePath(path), { force: true }),
    deleteDirectory: (path) => fs.rm(resolvePath(path), { force: true, recursive: true }),
  };
}
