import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileStorageAdapter } from '../../adapters/fileStorage';
import { listLocalFiles, listRetainedFiles, writeFileColumn, type FileId } from '../../database/fileRecords';
import type { LocalStore } from '../../database/LocalStore';
import { listStoredProductionIds } from '../../database/storedProductions';
import { createId } from '../../domain/ids';

/** One account's files on the device. All paths are those of `FileStorageAdapter`. */
export class FileStore {
  /** From 0 to 1, by the key of each file whose upload or download has begun. */
  readonly transferProgress: StoreApi<Record<string, number>> = createStore(() => ({}));
  private readonly fileRoot: string;
  private readonly cacheRoot: string;

  constructor(
    private readonly store: LocalStore,
    readonly storage: FileStorageAdapter,
    accountKey: string,
  ) {
    this.fileRoot = `accounts/${accountKey}`;
    this.cacheRoot = `cache/accounts/${accountKey}`;
  }

  /** A file is at this path only when it is complete. */
  getPath(productionId: string, fileKey: string): string {
    return `${this.fileRoot}/${productionId}/${fileKey}`;
  }

  getPartialDownloadPath({ productionId, fileKey }: FileId): string {
    return `${this.getCacheDirectory(productionId)}/downloads/${fileKey}`;
  }

  /** For data derived from a production, such as page images. A wipe and signing out delete it. */
  getCacheDirectory(productionId: string): string {
    return `${this.cacheRoot}/${productionId}`;
  }

  /** Moves the file into the store and returns its key. It uploads once a committed row refers to the key. */
  async importFile({
    productionId,
    sourcePath,
  }: {
    productionId: string;
    sourcePath: string;
  }): Promise<string> {
    const fileKey = createId();
    // The record comes first, so that `deleteUnusedFiles` finds the file of an interrupted import.
    await writeFileColumn(this.store, { productionId, fileKey }, 'is_local', 1);
    await this.storage.move(sourcePath, this.getPath(productionId, fileKey));
    return fileKey;
  }

  /** Deletes the local copy and its cached pages, as of an imported file whose action was never committed. */
  async discardFile(productionId: string, fileKey: string): Promise<void> {
    await writeFileColumn(this.store, { productionId, fileKey }, 'is_local', 0);
    await this.storage.deleteFile(this.getPath(productionId, fileKey));
    await this.storage.deleteDirectory(`${this.getCacheDirectory(productionId)}/${fileKey}`);
  }

  /** Queues an upload again after the refusal `storage_quota_exceeded`. */
  retryUpload(productionId: string, fileKey: string): Promise<void> {
    return writeFileColumn(this.store, { productionId, fileKey }, 'refusal', null);
  }

  setTransferProgress(fileKey: string, progress: number | null): void {
    const { [fileKey]: _previous, ...others } = this.transferProgress.getState();
    this.transferProgress.setState(progress === null ? others : { ...others, [fileKey]: progress }, true);
  }

  async deleteProductionFiles(productionId: string): Promise<void> {
    await this.storage.deleteDirectory(`${this.fileRoot}/${productionId}`);
    await this.storage.deleteDirectory(this.getCacheDirectory(productionId));
  }

  async deleteAllFiles(): Promise<void> {
    await this.storage.deleteDirectory(this.fileRoot);
    await this.storage.deleteDirectory(this.cacheRoot);
  }

  /**
   * Deletes replaced files, and what an interrupted import or wipe has left. Call it only before the
   * session is in use, when no import is under way and the undo history is empty.
   */
  async deleteUnusedFiles(): Promise<void> {
    const productionIds = await listStoredProductionIds(this.store);
    const retainedKeys = new Set((await listRetainedFiles(this.store)).map((file) => file.fileKey));
    for (const { productionId, fileKey } of await listLocalFiles(this.store)) {
      if (!retainedKeys.has(fileKey)) await this.discardFile(productionId, fileKey);
    }
    for (const root of [this.fileRoot, this.cacheRoot]) {
      for (const name of await this.storage.listDirectory(root)) {
        if (!productionIds.includes(name)) await this.storage.deleteDirectory(`${root}/${name}`);
      }
    }
  }
}
