import { File, Paths, UploadType } from 'expo-file-system';
import { fetch } from 'expo/fetch';
import { createId } from '../domain/ids';

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

interface MultipartBody {
  fields: Record<string, string>;
  /** The name of the file part, which holds `content`. */
  partName: string;
  content: Uint8Array;
}

/** Both methods resolve for any HTTP status, and reject if the connection fails or `signal` aborts. */
export interface FileTransferAdapter {
  upload(request: TransferRequest, body: MultipartBody): Promise<{ status: number; body: string }>;
  download(request: TransferRequest): Promise<{ status: number; body: Uint8Array }>;
}

export const nativeFileTransfer: FileTransferAdapter = {
  async upload({ url, headers, signal }, { fields, partName, content }) {
    // React Native's Blob rejects byte arrays, so the part is sent from a temporary file.
    const file = new File(Paths.cache, `upload-${createId()}`);
    file.create();
    try {
      file.write(content);
      return await file.upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: partName,
        mimeType: 'application/octet-stream',
        parameters: fields,
        // iOS delays the requests of a background session and retries them itself, past the timeout.
        sessionType: 'foreground',
        headers,
        signal,
      });
    } finally {
      file.delete();
    }
  },
  async download({ url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
  },
};
