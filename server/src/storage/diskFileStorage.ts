import { constants, createReadStream } from 'node:fs';
import { access, mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { idSchema } from '../schemas/primitives.js';
import type { FileLocation, FileStorage } from './fileStorage.js';

/** Stores each file at `<directory>/<productionId>/<key>`. Both names are validated UUIDs. */
export async function openDiskFileStorage(directory: string): Promise<FileStorage> {
  await mkdir(directory, { recursive: true });
  await access(directory, constants.R_OK | constants.W_OK);

  function getPath(file: FileLocation): string {
    return join(directory, file.productionId, file.key);
  }

  return {
    async getSize(file) {
      try {
        return (await stat(getPath(file))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return 0;
        throw error;
      }
    },
    async write(file, offset, bytes) {
      await mkdir(join(directory, file.productionId), { recursive: true });
      const handle = await open(getPath(file), 'a');
      try {
        await handle.truncate(offset);
        await handle.appendFile(bytes);
        await handle.sync();
      } finally {
        await handle.close();
      }
    },
    openReadStream: (file, range) => createReadStream(getPath(file), range),
    delete: (file) => rm(getPath(file), { force: true }),
    async listProductionIds() {
      return (await readdir(directory)).filter((name) => idSchema.safeParse(name).success);
    },
    deleteByProduction: (productionId) => rm(join(directory, productionId), { recursive: true, force: true }),
  };
}
