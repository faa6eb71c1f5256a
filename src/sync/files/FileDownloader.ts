import { listPendingDownloads, writeFileColumn, type PendingDownload } from '../../database/fileRecords';
import type { LocalStore } from '../../database/LocalStore';
import { listStoredProductionIds } from '../../database/storedProductions';
import { AdaptiveSize } from '../AdaptiveSize';
import type { FileApi } from './FileApi';
import type { FileStore } from './FileStore';
import { MAX_CHUNK_BYTES, MIN_CHUNK_BYTES, transferEach } from './transferEach';

export class FileDownloader {
  private readonly chunkSize = new AdaptiveSize(MIN_CHUNK_BYTES, MAX_CHUNK_BYTES);

  constructor(
    private readonly store: LocalStore,
    private readonly fileApi: FileApi,
    private readonly files: FileStore,
  ) {}

  async downloadAll(signal: AbortSignal): Promise<void> {
    await transferEach(await listPendingDownloads(this.store), async (file) => {
      try {
        await this.downloadFile(file, signal);
      } finally {
        // A chunk that was in flight during a wipe has created the production's directory again.
        const productionIds = await listStoredProductionIds(this.store);
        if (!productionIds.includes(file.productionId))
          await this.files.deleteProductionFiles(file.productionId);
      }
    });
  }

  /** Appends to a partial file, which is how a download resumes, and moves it into place once verified. */
  private async downloadFile(file: PendingDownload, signal: AbortSignal): Promise<void> {
    const { productionId, fileKey, totalBytes } = file;
    const { storage } = this.files;
    const partialPath = this.files.getPartialDownloadPath(file);
    let offset = (await storage.getSize(partialPath)) ?? 0;
    while (offset < totalBytes) {
      this.files.setTransferProgress(fileKey, offset / totalBytes);
      const length = Math.min(this.chunkSize.getLimit(), totalBytes - offset);
      const chunk = await this.chunkSize.measureRequest(length, () =>
        this.fileApi.downloadFileRange(fileKey, offset, length, signal),
      );
      await storage.append(partialPath, chunk);
      offset += chunk.length;
    }
    const md5 = await storage.getMd5(partialPath);
    if (md5 !== file.md5) {
      await storage.deleteFile(partialPath);
      throw new Error(`downloaded file ${fileKey} has MD5 ${md5}, expected ${file.md5}`);
    }
    await storage.move(partialPath, this.files.getPath(productionId, fileKey));
    await writeFileColumn(this.store, file, 'is_local', 1);
    this.files.setTransferProgress(fileKey, null);
  }
}
