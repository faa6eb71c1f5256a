import { decodeBase64, encodeBase64 } from '../src/pdf/byteStrings';
import { PdfError } from '../src/pdf/PdfError';
import type { FileRange } from '../src/pdf/protocol';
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

/** Bytes in the WebView, or bytes that the app copies from another file. */
export type FilePart = Uint8Array | FileRange;

/** Joins and splits the bytes of `parts` into chunks. Each chunk is valid only until the next is requested. */
function* generateChunks(parts: Iterable<FilePart>): Iterable<FilePart> {
  const chunk = new Uint8Array(CHUNK_BYTES);
  let chunkLength = 0;
  for (const part of parts) {
    if (!(part instanceof Uint8Array)) {
      if (chunkLength > 0) yield chunk.subarray(0, chunkLength);
      chunkLength = 0;
      yield part;
      continue;
    }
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

/** Appends the concatenation of `parts`, and creates the file if it does not exist. */
export async function appendToFile(
  path: string,
  parts: Iterable<FilePart>,
  signal: AbortSignal,
): Promise<void> {
  for (const chunk of generateChunks(parts)) {
    signal.throwIfAborted();
    if (chunk instanceof Uint8Array)
      await callApp('write', { path, base64: encodeBase64(chunk), isAppend: true });
    else await callApp('appendRange', { path, range: chunk });
  }
}

/** Replaces the file with the concatenation of `parts`. */
export async function writeFile(path: string, parts: Iterable<Uint8Array>): Promise<void> {
  let isAppend = false;
  for (const part of parts) {
    for (let offset = 0; offset < part.length; offset += CHUNK_BYTES) {
      const base64 = encodeBase64(part.subarray(offset, offset + CHUNK_BYTES));
      await callApp('write', { path, base64, isAppend });
      isAppend = true;
    }
  }
}
