import {
  PDFCrossRefSection,
  PDFStream,
  PDFTrailer,
  PDFTrailerDict,
  typedArrayFor,
  type PDFContext,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { FileRange } from '../../src/pdf/protocol';
import { appendToFile, type FilePart } from '../files';

function serializePart(part: Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>): Uint8Array {
  const bytes = new Uint8Array(part.sizeInBytes());
  part.copyBytesInto(bytes, 0);
  return bytes;
}

const NEWLINE = typedArrayFor('\n');
const STREAM_START = typedArrayFor('\nstream\n');
const STREAM_END = typedArrayFor('\nendstream');
const OBJECT_END = typedArrayFor('\nendobj\n');

/** A stream's contents are returned without being copied. */
function serializeObject({ objectNumber, generationNumber }: PDFRef, object: PDFObject): Uint8Array[] {
  const objectStart = typedArrayFor(`${objectNumber} ${generationNumber} obj\n`);
  if (!(object instanceof PDFStream)) return [objectStart, serializePart(object), OBJECT_END];
  object.updateDict();
  return [
    objectStart,
    serializePart(object.dict),
    STREAM_START,
    object.getContents(),
    STREAM_END,
    OBJECT_END,
  ];
}

/** Writes a PDF as its objects are made, so that memory does not grow with the document. */
export class PdfFileWriter {
  private readonly offsetsByRef = new Map<PDFRef, number>();
  private byteCount = 0;

  /** `findFileRange` returns the range of a stored file from which the app can copy `part`, if there is one. */
  constructor(
    private readonly path: string,
    private readonly context: PDFContext,
    private readonly findFileRange: (part: Uint8Array) => FileRange | null,
  ) {}

  /** Moves every object from the context to the file, except `retainedRefs`, which may still change. */
  writeObjects(retainedRefs: readonly PDFRef[], signal: AbortSignal): Promise<void> {
    return appendToFile(this.path, this.takeObjects(retainedRefs), signal);
  }

  /** Writes the remaining objects, the cross-reference table and the trailer. */
  async finish(signal: AbortSignal): Promise<void> {
    await this.writeObjects([], signal);
    const crossReferences = PDFCrossRefSection.create();
    const entries = [...this.offsetsByRef].sort(
      ([first], [second]) => first.objectNumber - second.objectNumber,
    );
    for (const [ref, offset] of entries) crossReferences.addEntry(ref, offset);
    const { Root, Info } = this.context.trailerInfo;
    const trailerDictionary = this.context.obj({ Size: this.context.largestObjectNumber + 1, Root, Info });
    const parts = [
      serializePart(crossReferences),
      serializePart(PDFTrailerDict.of(trailerDictionary)),
      NEWLINE,
      serializePart(PDFTrailer.forLastCrossRefSectionOffset(this.byteCount)),
    ];
    await appendToFile(this.path, parts, signal);
  }

  private *takeObjects(retainedRefs: readonly PDFRef[]): Iterable<FilePart> {
    if (this.byteCount === 0) yield* this.addParts([serializePart(this.context.header), NEWLINE]);
    for (const [ref, object] of this.context.enumerateIndirectObjects()) {
      if (retainedRefs.includes(ref)) continue;
      this.offsetsByRef.set(ref, this.byteCount);
      yield* this.addParts(serializeObject(ref, object));
      this.context.delete(ref);
    }
  }

  private addParts(parts: Uint8Array[]): FilePart[] {
    for (const part of parts) this.byteCount += part.length;
    return parts.map((part) => this.findFileRange(part) ?? part);
  }
}
