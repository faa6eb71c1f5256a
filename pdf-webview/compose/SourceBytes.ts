import { decodeLatin1 } from '../../src/pdf/byteStrings';
import type { FileRange } from '../../src/pdf/protocol';
import { readObjectOffsets } from './crossReferences';

/** Fewer bytes pass through the WebView, which is quicker than a request to skip or copy them. */
const MIN_RANGE_BYTES = 32 * 1024;
/** Reads start small after a skipped image, and double while there is nothing to skip. */
const MIN_READ_BYTES = 4 * 1024;
const MAX_READ_BYTES = 192 * 1024;
/** A longer stream dictionary may be missed if two reads divide it. Its image is then read. */
const MAX_DICTIONARY_BYTES = 1024;
/** Enough for the `endstream` keyword, or for an object that is one number. */
const TOKEN_READ_BYTES = 48;

/** `end` is exclusive. */
type ReadRange = (start: number, end: number) => Promise<Uint8Array>;

/** pdf-lib slices every stream when it parses it and again when it copies it. A view keeps its file offset. */
class SharedBytes extends Uint8Array<ArrayBuffer> {
  override slice(start?: number, end?: number): Uint8Array<ArrayBuffer> {
    return this.subarray(start, end);
  }
}

interface ImageHeader {
  dataIndex: number;
  /** The length in bytes, or the number of the object that holds it. */
  lengthValue: number;
  isLengthIndirect: boolean;
}

/** Returns null unless the last stream that starts in `text` is an image that does not end in it. */
function findOpenImage(text: string): ImageHeader | null {
  const keyword = [...text.matchAll(/>>\s*stream\r?\n/g)].at(-1);
  if (!keyword || text.includes('endstream', keyword.index)) return null;
  const dataIndex = keyword.index + keyword[0].length;
  const dictionary = text.slice(Math.max(0, text.lastIndexOf('obj', keyword.index)), dataIndex);
  const length = /\/Length\s+(\d+)(\s+\d+\s+R)?/.exec(dictionary);
  if (!length || !/\/Subtype\s*\/Image/.test(dictionary)) return null;
  return { dataIndex, lengthValue: Number(length[1]), isLengthIndirect: length[2] !== undefined };
}

/**
 * A stored PDF in a buffer of its size, for pdf-lib to parse. The data of large images, which is nearly
 * all of a scan, is not read: it stays zero, and the system allocates no memory for it.
 */
export class SourceBytes {
  readonly bytes: Uint8Array;
  private objectOffsets: Map<number, number> | undefined;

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
    const image = findOpenImage(this.decode(start, end));
    if (!image) return null;
    const length = image.isLengthIndirect
      ? await this.readNumberObject(image.lengthValue)
      : image.lengthValue;
    const imageEnd = start + image.dataIndex + (length ?? 0);
    if (imageEnd < end + MIN_RANGE_BYTES) return null;
    // A damaged file may state a wrong length.
    return /^\s*endstream/.test(await this.readText(imageEnd, TOKEN_READ_BYTES)) ? imageEnd : null;
  }

  private async readNumberObject(objectNumber: number): Promise<number | null> {
    this.objectOffsets ??= await readObjectOffsets(this.bytes.length, (offset, maxLength) =>
      this.readText(offset, maxLength),
    );
    const offset = this.objectOffsets.get(objectNumber);
    if (offset === undefined) return null;
    const match = /^\s*(\d+)\s+\d+\s+obj\s*(\d+)/.exec(await this.readText(offset, TOKEN_READ_BYTES));
    return match && Number(match[1]) === objectNumber ? Number(match[2]) : null;
  }

  private async readText(offset: number, maxLength: number): Promise<string> {
    return offset < this.bytes.length ? this.decode(offset, await this.read(offset, maxLength)) : '';
  }

  private decode(start: number, end: number): string {
    return decodeLatin1(this.bytes.subarray(start, end));
  }
}
