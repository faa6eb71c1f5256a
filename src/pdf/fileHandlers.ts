import type { FileStorageAdapter } from '../adapters/fileStorage';
import { decodeBase64, encodeBase64 } from './byteStrings';
import type { FileMethods } from './protocol';
import type { Handlers } from './RpcChannel';

export function createFileHandlers(fileStorage: FileStorageAdapter): Handlers<FileMethods> {
  return {
    getSize: ({ path }) => fileStorage.getSize(path),
    read: async ({ path, offset, length }) => encodeBase64(await fileStorage.readBytes(path, offset, length)),
    async write({ path, base64, isAppend }) {
      if (isAppend) await fileStorage.append(path, decodeBase64(base64));
      else await fileStorage.write(path, decodeBase64(base64));
      return null;
    },
  };
}
