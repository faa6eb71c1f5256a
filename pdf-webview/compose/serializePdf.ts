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

/** Yields the bytes of the file in order. `PDFDocument.save` would hold a second copy of a 50 MB scan. */
export function* serializePdf(context: PDFContext): Iterable<Uint8Array> {
  const header = serializePart(context.header);
  yield* [header, NEWLINE];

  const crossReferences = PDFCrossRefSection.create();
  let offset = header.length + NEWLINE.length;
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    crossReferences.addEntry(ref, offset);
    for (const part of serializeObject(ref, object)) {
      yield part;
      offset += part.length;
    }
  }

  const { Root, Info } = context.trailerInfo;
  const trailerDictionary = context.obj({ Size: context.largestObjectNumber + 1, Root, Info });
  yield* [serializePart(crossReferences), serializePart(PDFTrailerDict.of(trailerDictionary)), NEWLINE];
  yield serializePart(PDFTrailer.forLastCrossRefSectionOffset(offset));
}
