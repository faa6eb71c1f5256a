import {
  AnnotationFlags,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFStream,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { Matrix } from './contentOperators';
import { readNumbers, readRectangle, type PdfRectangle } from './pageForms';

/** Their content is not drawn on the page. */
const INTERACTIVE_SUBTYPES = ['/Link', '/Popup'];

interface Appearance {
  stream: PDFStream;
  /** Maps the appearance onto its annotation's rectangle. */
  matrix: Matrix;
}

function isPrinted(annotation: PDFDict): boolean {
  const flags = annotation.lookupMaybe(PDFName.of('F'), PDFNumber)?.asNumber() ?? 0;
  const subtype = String(annotation.lookup(PDFName.of('Subtype')));
  return (
    (flags & AnnotationFlags.Print) !== 0 &&
    (flags & AnnotationFlags.Hidden) === 0 &&
    !INTERACTIVE_SUBTYPES.includes(subtype)
  );
}

function findAppearanceStream(annotation: PDFDict): PDFStream | undefined {
  const normal = annotation.lookupMaybe(PDFName.of('AP'), PDFDict)?.lookup(PDFName.of('N'));
  if (normal instanceof PDFStream) return normal;
  const state = annotation.lookupMaybe(PDFName.of('AS'), PDFName);
  return normal instanceof PDFDict && state ? normal.lookupMaybe(state, PDFStream) : undefined;
}

function getTransformedBounds({ dict }: PDFStream): PdfRectangle {
  const [left, bottom, right, top] = readRectangle(dict.lookup(PDFName.of('BBox'), PDFArray));
  const matrix = dict.lookupMaybe(PDFName.of('Matrix'), PDFArray);
  const [a, b, c, d, e, f] = (matrix ? readNumbers(matrix) : [1, 0, 0, 1, 0, 0]) as Matrix;
  const corners = [left, right].flatMap((x) =>
    [bottom, top].map((y) => ({ x: a * x + c * y + e, y: b * x + d * y + f })),
  );
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

/** Follows ISO 32000-1, section 12.5.5. */
function getAppearance(annotation: PDFDict): Appearance | null {
  const stream = findAppearanceStream(annotation);
  if (!stream) return null;
  const [left, bottom, right, top] = readRectangle(annotation.lookup(PDFName.of('Rect'), PDFArray));
  const [formLeft, formBottom, formRight, formTop] = getTransformedBounds(stream);
  const scaleX = (right - left) / (formRight - formLeft || 1);
  const scaleY = (top - bottom) / (formTop - formBottom || 1);
  return { stream, matrix: [scaleX, 0, 0, scaleY, left - formLeft * scaleX, bottom - formBottom * scaleY] };
}

/** Returns an entry for each visible annotation: null if it has no stored appearance, so that a viewer must invent one. */
export function listAppearances({ node }: PDFPage): (Appearance | null)[] {
  return (node.Annots()?.asArray() ?? [])
    .map((ref) => node.context.lookup(ref))
    .filter((annotation) => annotation instanceof PDFDict)
    .filter(isPrinted)
    .map(getAppearance);
}
