import {
  ParseSpeeds,
  PDFDocument,
  PDFObjectCopier,
  type PDFContext,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { Matrix } from './contentOperators';
import { copyPageAsForm, decodePageContent, readRectangle } from './pageForms';

export interface PrintedForm {
  ref: PDFRef;
  /** Maps the page to points from its top left corner, with y pointing down. */
  matrix: Matrix;
}

/** Every page that the app asks for has a curve. A page that the engine adds has at most rectangles. */
function hasCurve(page: PDFPage): boolean {
  return /\d\s+c\s/.test(new TextDecoder().decode(decodePageContent(page)));
}

/** Copies the pages that the print engine produced, without any blank pages that it added. */
export async function copyPrintedPages(
  bytes: Uint8Array,
  printedWidth: number,
  expectedPageCount: number,
  context: PDFContext,
): Promise<PrintedForm[]> {
  const document = await PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false });
  const pages = document.getPages().filter(hasCurve);
  if (pages.length !== expectedPageCount) {
    throw new Error(`expected ${expectedPageCount} printed pages with content, received ${pages.length}`);
  }
  const copier = PDFObjectCopier.for(document.context, context);
  return pages.map((page) => {
    const bounds = readRectangle(page.node.MediaBox());
    const [left, , right, top] = bounds;
    const scale = printedWidth / (right - left);
    return {
      ref: copyPageAsForm(page, bounds, copier, context),
      matrix: [scale, 0, 0, -scale, -left * scale, top * scale],
    };
  });
}
