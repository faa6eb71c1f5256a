import { join } from 'node:path';
import type { SyncAdapters } from '../../src/sync/types';
import { fetchFileTransfer } from '../browser/fetchFileTransfer';
import { createManualNetwork, type ManualNetwork } from './manualNetwork';
import { createMemorySecureStorage } from './memorySecureStorage';
import { createNodeDatabase } from './nodeDatabase';
import { createNodeFileStorage } from './nodeFileStorage';

export interface NodeAdapters extends SyncAdapters {
  network: ManualNetwork;
}

/** The adapters that storage and sync need, for a device with no screen whose data is in `directory`. */
export function createNodeAdapters(directory: string): NodeAdapters {
  return {
    database: createNodeDatabase(join(directory, 'databases')),
    fileStorage: createNodeFileStorage(join(directory, 'files')),
    fileTransfer: fetchFileTransfer,
    network: createManualNetwork(),
    secureStorage: createMemorySecureStorage(),
  };
}
