import { decodeBase64, encodeBase64 } from '../src/pdf/byteStrings';
import { PdfError } from '../src/pdf/PdfError';
import { callApp } from './app';

/** Small enough that converting one chunk does not drop frames on the app's JavaScript thread. */
const CHUNK_BYTES = 192 * 1024;

export async function getFileSize(path: string): Promise<number> {
  const size = await callApp('getSize', { path });
  if (size === null) throw new PdfError('failed', `file ${path} does not exist`);
  return size;
}

/** `end` is exclusive. */
export async function readRange(
  path: string,
  start: number,
  end: number,
  signal?: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(end - start);
  for (let offset = start; offset < end; offset += CHUNK_BYTES) {
    signal?.throwIfAborted();
    const length = Math.min(CHUNK_BYTES, end - offset);
    bytes.set(decodeBase64(await callApp('read', { path, offset, length })), offset - start);
  }
  return bytes;
}

export async function readFile(path: string, signal?: AbortSignal): Promise<Uint8Array<ArrayBuffer>> {
  return readRange(path, 0, await getFileSize(path), signal);
}

/** Joins and splits `parts` into chunks. Each chunk is valid only until the next is requested. */
function* generateChunks(parts: Iterable<Uint8Array>): Iterable<Uint8Array> {
  const chunk = new Uint8Array(CHUNK_BYTES);
  let chunkLength = 0;
  for (const part of parts) {
    for (let offset = 0; offset < part.length;) {
      const bytes = part.subarray(offset, offset + CHUNK_BYTES - chunkLength);
      chunk.set(bytes, chunkLength);
      offset += bytes.length;
      chunkLength = (chunkLength + bytes.length) % CHUNK_BYTES;
      if (chunkLength === 0) yield chunk;
    }
  }
  if (chunkLength > 0) yield chunk.subarray(0, chunkLength);
}

/** Writes the concatenation of `parts`. */
export async function writeFile(
  path: string,
  parts: Iterable<Uint8Array>,
  signal?: AbortSignal,
): Promise<void> {
  let isAppend = false;
  for (const chunk of generateChunks(parts)) {
    signal?.throwIfAborted();
    await callApp('write', { path, base64: encodeBase64(chunk), isAppend });
    isAppend = true;
  }
}
