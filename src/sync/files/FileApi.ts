import type { FileTransferAdapter, TransferRequest } from '../../adapters/fileTransfer';
import { ApiError, createResponseError } from '../../api/ApiError';
import type { Authenticator } from '../../api/Authenticator';
import type { ServerOptions } from '../../api/httpClient';
import type { ApiSchemas } from '../../api/types';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The routes that carry bytes. They bypass axios, because React Native's XHR passes bytes as base64. */
export class FileApi {
  constructor(
    private readonly server: ServerOptions,
    private readonly authenticator: Authenticator,
    private readonly fileTransfer: FileTransferAdapter,
  ) {}

  uploadFileChunk(
    fields: Omit<ApiSchemas['UploadRequest'], 'chunk'>,
    chunk: Uint8Array,
    signal: AbortSignal,
  ): Promise<ApiSchemas['UploadStatus']> {
    const textFields = Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, `${value}`]));
    return this.authenticator.sendAuthorized(async (headers) => {
      const { status, body } = await this.send('/files', headers, signal, (request) =>
        this.fileTransfer.upload(request, { fields: textFields, partName: 'chunk', content: chunk }),
      );
      const uploadStatus = parseJson(body) as ApiSchemas['UploadStatus'] | null;
      if (status === 200 && uploadStatus?.fileKey === fields.fileKey) return uploadStatus;
      throw createResponseError(status, uploadStatus);
    });
  }

  /** The range must end within the file. */
  downloadFileRange(
    fileKey: string,
    offset: number,
    length: number,
    signal: AbortSignal,
  ): Promise<Uint8Array> {
    const range = `bytes=${offset}-${offset + length - 1}`;
    return this.authenticator.sendAuthorized(async (headers) => {
      const { status, body } = await this.send(
        `/files/${fileKey}`,
        { ...headers, range },
        signal,
        (request) => this.fileTransfer.download(request),
      );
      if (status === 206) return body;
      throw createResponseError(status, parseJson(new TextDecoder().decode(body)));
    });
  }

  /** Adds the timeout, and converts a failure to an `ApiError`. */
  private async send<Response>(
    path: string,
    headers: Record<string, string>,
    signal: AbortSignal,
    transfer: (request: TransferRequest) => Promise<Response>,
  ): Promise<Response> {
    if (signal.aborted) throw new ApiError('cancelled', `request to ${path} was cancelled`);
    const controller = new AbortController();
    const abortTransfer = (): void => controller.abort();
    const timer = setTimeout(abortTransfer, this.server.timeoutMs);
    signal.addEventListener('abort', abortTransfer);
    try {
      return await transfer({ url: this.server.serverUrl + path, headers, signal: controller.signal });
    } catch (error) {
      const abortCode = signal.aborted ? 'cancelled' : 'timeout';
      throw new ApiError(controller.signal.aborted ? abortCode : 'no_response', `${path}: ${String(error)}`);
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortTransfer);
    }
  }
}
