import type { FileStorageAdapter } from '../adapters/fileStorage';
import { decodeBase64, encodeBase64 } from './byteStrings';
import type { FileMethods } from './protocol';
import type { Handlers } from './RpcChannel';

const COPY_CHUNK_BYTES = 1024 * 1024;

export function createFileHandlers(fileStorage: FileStorageAdapter): Handlers<FileMethods> {
  return {
    getSize: ({ path }) => fileStorage.getSize(path),
    read: async ({ path, offset, length }) => encodeBase64(await fileStorage.readBytes(path, offset, length)),
    async write({ path, base64, isAppend }) {
      if (isAppend) await fileStorage.append(path, decodeBase64(base64));
      else await fileStorage.write(path, decodeBase64(base64));
      return null;
    },
    async appendRange({ path, range }) {
      const end = range.offset + range.length;
      for (let offset = range.offset; offset < end; offset += COPY_CHUNK_BYTES) {
        const length = Math.min(COPY_CHUNK_BYTES, end - offset);
        await fileStorage.append(path, await fileStorage.readBytes(range.path, offset, length));
      }
      return null;
    },
  };
}
