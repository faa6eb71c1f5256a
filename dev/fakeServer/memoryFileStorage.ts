import { Readable } from 'node:stream';
import type { FileLocation, FileStorage } from '../../server/src/storage/fileStorage';

export function createMemoryFileStorage(): FileStorage {
  const filesByProductionId = new Map<string, Map<string, Buffer>>();

  function readBytes({ productionId, key }: FileLocation): Buffer {
    return filesByProductionId.get(productionId)?.get(key) ?? Buffer.alloc(0);
  }

  return {
    getSize: async (file) => readBytes(file).length,
    async write(file, offset, bytes) {
      const files = filesByProductionId.get(file.productionId) ?? new Map<string, Buffer>();
      files.set(file.key, Buffer.concat([readBytes(file).subarray(0, offset), bytes]));
      filesByProductionId.set(file.productionId, files);
    },
    openReadStream: (file, range) =>
      Readable.from(readBytes(file).subarray(range?.start, range && range.end + 1)),
    async delete({ productionId, key }) {
      filesByProductionId.get(productionId)?.delete(key);
    },
    listProductionIds: async () => [...filesByProductionId.keys()],
    async deleteByProduction(productionId) {
      filesByProductionId.delete(productionId);
    },
  };
}
