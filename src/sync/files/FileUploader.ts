import { ApiError } from '../../api/ApiError';
import {
  listPendingUploads,
  writeFileColumn,
  type FileId,
  type UploadRefusal,
} from '../../database/fileRecords';
import type { LocalStore } from '../../database/LocalStore';
import { AdaptiveSize } from '../AdaptiveSize';
import type { FileApi } from './FileApi';
import type { FileStore } from './FileStore';
import { MAX_CHUNK_BYTES, MIN_CHUNK_BYTES, transferEach } from './transferEach';

const REFUSALS: UploadRefusal[] = ['file_too_large', 'unsupported_file_type', 'storage_quota_exceeded'];

export class FileUploader {
  private readonly chunkSize = new AdaptiveSize(MIN_CHUNK_BYTES, MAX_CHUNK_BYTES);
  /** Saves a request after an interruption. The server corrects a wrong offset, as after a restart. */
  private readonly offsets = new Map<string, number>();

  constructor(
    private readonly store: LocalStore,
    private readonly fileApi: FileApi,
    private readonly files: FileStore,
  ) {}

  async uploadAll(signal: AbortSignal): Promise<void> {
    await transferEach(await listPendingUploads(this.store), (file) => this.uploadFile(file, signal));
  }

  private async uploadFile(file: FileId, signal: AbortSignal): Promise<void> {
    const totalBytes = await this.files.storage.getSize(this.files.getPath(file.productionId, file.fileKey));
    if (totalBytes === null) return writeFileColumn(this.store, file, 'is_local', 0);
    try {
      await this.sendChunks(file, totalBytes, signal);
      await writeFileColumn(this.store, file, 'is_uploaded', 1);
    } catch (error) {
      const refusal = REFUSALS.find((code) => error instanceof ApiError && error.code === code);
      if (!refusal) throw error;
      await writeFileColumn(this.store, file, 'refusal', refusal);
    }
    this.offsets.delete(file.fileKey);
    this.files.setTransferProgress(file.fileKey, null);
  }

  private async sendChunks(file: FileId, totalBytes: number, signal: AbortSignal): Promise<void> {
    const { storage } = this.files;
    const path = this.files.getPath(file.productionId, file.fileKey);
    const md5 = await storage.getMd5(path);
    for (;;) {
      const offset = this.offsets.get(file.fileKey) ?? 0;
      this.files.setTransferProgress(file.fileKey, offset / totalBytes);
      const chunk = await storage.readBytes(path, offset, this.chunkSize.getLimit());
      const { receivedBytes, isComplete } = await this.chunkSize.measureRequest(chunk.length, () =>
        this.fileApi.uploadFileChunk({ ...file, offset, totalBytes, md5 }, chunk, signal),
      );
      if (isComplete) return;
      this.offsets.set(file.fileKey, receivedBytes);
    }
  }
}
