import {
  decodePDFRawStream,
  mergeIntoTypedArray,
  PDFArray,
  PDFName,
  PDFRawStream,
  type PDFContext,
  type PDFObjectCopier,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';

/** left, bottom, right and top in a page's own coordinates. */
export type PdfRectangle = [number, number, number, number];

export function readNumbers(array: PDFArray): number[] {
  return array.asArray().map((_element, index) => Number(array.lookup(index)?.toString()));
}

/** A PDF may give any two opposite corners. */
export function readRectangle(array: PDFArray): PdfRectangle {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = readNumbers(array);
  return [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)];
}

function listContentStreams({ node }: PDFPage): PDFRawStream[] {
  const contents = node.Contents();
  const objects =
    contents instanceof PDFArray ? contents.asArray().map((ref) => node.context.lookup(ref)) : [contents];
  return objects.filter((object) => object instanceof PDFRawStream);
}

export function decodePageContent(page: PDFPage): Uint8Array {
  return mergeIntoTypedArray(
    ...listContentStreams(page).flatMap((stream) => [decodePDFRawStream(stream).decode(), '\n']),
  );
}

/**
 * Copies a page's content into `context` as a form XObject. Unlike `embedPages`, it accepts an empty
 * page, and does not compress again a page that has a single stream.
 */
export function copyPageAsForm(
  page: PDFPage,
  bounds: PdfRectangle,
  copier: PDFObjectCopier,
  context: PDFContext,
): PDFRef {
  const streams = listContentStreams(page);
  const form = streams.length === 1 ? copier.copy(streams[0]!) : context.flateStream(decodePageContent(page));
  const resources = page.node.getInheritableAttribute(PDFName.of('Resources'));
  form.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  form.dict.set(PDFName.of('BBox'), context.obj(bounds));
  form.dict.set(PDFName.of('Resources'), resources ? copier.copy(resources) : context.obj({}));
  return context.register(form);
}
