import { decodeLatin1 } from '../../src/pdf/byteStrings';
import type { FileRange } from '../../src/pdf/protocol';

/** Fewer bytes pass through the WebView, which is quicker than a request to skip or copy them. */
const MIN_RANGE_BYTES = 32 * 1024;
/** Reads start small after a skipped image, and double while there is nothing to skip. */
const MIN_READ_BYTES = 4 * 1024;
const MAX_READ_BYTES = 192 * 1024;
/** A longer stream dictionary may be missed if two reads divide it. Its image is then read. */
const MAX_DICTIONARY_BYTES = 1024;
/** The `endstream` keyword and any white space before it. */
const STREAM_END_BYTES = 16;

/** `end` is exclusive. */
type ReadRange = (start: number, end: number) => Promise<Uint8Array>;

/** pdf-lib slices every stream when it parses it and again when it copies it. A view keeps its file offset. */
class SharedBytes extends Uint8Array<ArrayBuffer> {
  override slice(start?: number, end?: number): Uint8Array<ArrayBuffer> {
    return this.subarray(start, end);
  }
}

/** Returns the index at which the last stream that starts in `text` ends, if it is an image with a direct length. */
function findLastImageEnd(text: string): number | null {
  const keyword = [...text.matchAll(/>>\s*stream\r?\n/g)].at(-1);
  if (!keyword) return null;
  const dataStart = keyword.index + keyword[0].length;
  const dictionary = text.slice(Math.max(0, text.lastIndexOf('obj', keyword.index)), dataStart);
  const length = /\/Length\s+(\d+)\s*[/>]/.exec(dictionary)?.[1];
  return length && /\/Subtype\s*\/Image/.test(dictionary) ? dataStart + Number(length) : null;
}

/**
 * A stored PDF in a buffer of its size, for pdf-lib to parse. The data of large images, which is nearly
 * all of a scan, is not read: it stays zero, and the system allocates no memory for it.
 */
export class SourceBytes {
  readonly bytes: Uint8Array;

  constructor(
    private readonly path: string,
    sizeBytes: number,
    private readonly readRange: ReadRange,
  ) {
    this.bytes = new SharedBytes(new ArrayBuffer(sizeBytes));
  }

  async readExceptImages(): Promise<void> {
    let readBytes = MIN_READ_BYTES;
    for (let offset = 0; offset < this.bytes.length;) {
      const end = await this.read(offset, readBytes);
      const imageEnd = await this.findSkippableImageEnd(Math.max(0, offset - MAX_DICTIONARY_BYTES), end);
      offset = imageEnd ?? end;
      readBytes = imageEnd === null ? Math.min(2 * readBytes, MAX_READ_BYTES) : MIN_READ_BYTES;
    }
  }

  async readAll(): Promise<void> {
    for (let offset = 0; offset < this.bytes.length;) offset = await this.read(offset, MAX_READ_BYTES);
  }

  /** Returns where `part` lies in the file, if it is a large view of `bytes`. Any part with unread data is one. */
  findFileRange(part: Uint8Array): FileRange | null {
    if (part.buffer !== this.bytes.buffer || part.length < MIN_RANGE_BYTES) return null;
    return { path: this.path, offset: part.byteOffset, length: part.length };
  }

  /** Returns the offset after the last byte read. */
  private async read(offset: number, maxLength: number): Promise<number> {
    const end = Math.min(offset + maxLength, this.bytes.length);
    this.bytes.set(await this.readRange(offset, end), offset);
    return end;
  }

  /** Returns the end offset of an image that starts between `start` and `end` and continues far beyond. */
  private async findSkippableImageEnd(start: number, end: number): Promise<number | null> {
    const index = findLastImageEnd(this.decode(start, end));
    if (index === null) return null;
    const imageEnd = start + index;
    if (imageEnd < end + MIN_RANGE_BYTES || imageEnd >= this.bytes.length) return null;
    // A damaged file may state a wrong length.
    const keyword = this.decode(imageEnd, await this.read(imageEnd, STREAM_END_BYTES));
    return /^\s*endstream/.test(keyword) ? imageEnd : null;
  }

  private decode(start: number, end: number): string {
    return decodeLatin1(this.bytes.subarray(start, end));
  }
}
