import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromBuffer } from 'file-type';
import type { FileLocation, FileStorage } from './fileStorage.js';

const HEADER_BYTE_COUNT = 64 * 1024;
/** PDF readers accept a signature anywhere in this many leading bytes. */
const PDF_SIGNATURE_SEARCH_BYTE_COUNT = 1024;

export async function computeMd5(storage: FileStorage, file: FileLocation): Promise<string> {
  const hash = createHash('md5');
  for await (const bytes of storage.openReadStream(file)) hash.update(bytes as Buffer);
  return hash.digest('hex');
}

/** Returns the media type that the content shows, or null if it shows none. */
export async function detectContentType(storage: FileStorage, file: FileLocation): Promise<string | null> {
  const header = await buffer(storage.openReadStream(file, { start: 0, end: HEADER_BYTE_COUNT - 1 }));
  const mediaType = (await fileTypeFromBuffer(header))?.mime;
  if (mediaType === 'image/apng') return 'image/png';
  if (mediaType) return mediaType;
  return header.subarray(0, PDF_SIGNATURE_SEARCH_BYTE_COUNT).includes('%PDF-') ? 'application/pdf' : null;
}
