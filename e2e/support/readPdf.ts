import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import {
  getDocument,
  OPS,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

const PDFJS_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));

/** In points from the top left of the sheet. */
export interface PrintedBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface PrintedText extends PrintedBox {
  text: string;
}

export interface PrintedSheet {
  width: number;
  height: number;
  /** All of the sheet's text, with single spaces. */
  text: string;
  texts: PrintedText[];
}

export interface PrintedPdf {
  sheets: PrintedSheet[];
  bookmarks: { title: string; sheetNumber: number }[];
}

interface PrintedGraphics {
  /** Every stroke colour, as #rrggbb. */
  strokeColors: string[];
  imageCount: number;
  /** The filled and outlined boxes drawn over the script page. */
  highlights: PrintedBox[];
}

export async function openPdf(path: string): Promise<PDFDocumentProxy> {
  return getDocument({
    data: new Uint8Array(await readFile(path)),
    cMapUrl: `${join(PDFJS_DIRECTORY, 'cmaps')}/`,
    standardFontDataUrl: `${join(PDFJS_DIRECTORY, 'standard_fonts')}/`,
    wasmUrl: `${join(PDFJS_DIRECTORY, 'wasm')}/`,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}

export async function readSheet(page: PDFPageProxy): Promise<PrintedSheet> {
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent({ disableNormalization: true });
  const texts = items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [a, b, c, d, x, y] = item.transform as [number, number, number, number, number, number];
    const advanceScale = item.width / Math.hypot(a, b);
    const xs = [x, x + a * advanceScale + c];
    const ys = [height - y, height - y - b * advanceScale - d];
    return [
      {
        text: item.str,
        left: Math.min(...xs),
        top: Math.min(...ys),
        right: Math.max(...xs),
        bottom: Math.max(...ys),
      },
    ];
  });
  const text = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : '')).join('');
  return { width, height, texts, text: text.replace(/\s+/g, ' ') };
}

/** Reads the text and bookmarks of an exported PDF with pdf.js. */
export async function readPdf(path: string): Promise<PrintedPdf> {
  const document = await openPdf(path);
  const sheets: PrintedSheet[] = [];
  for (let page = 1; page <= document.numPages; page++)
    sheets.push(await readSheet(await document.getPage(page)));
  const bookmarks: PrintedPdf['bookmarks'] = [];
  for (const { title, dest } of ((await document.getOutline()) ?? []).flatMap((item) => [
    item,
    ...item.items,
  ])) {
    bookmarks.push({ title, sheetNumber: (await document.getPageIndex(dest[0])) + 1 });
  }
  await document.destroy();
  return { sheets, bookmarks };
}

export async function readGraphics(path: string, sheetNumber: number): Promise<PrintedGraphics> {
  const document = await openPdf(path);
  const { fnArray, argsArray } = await (await document.getPage(sheetNumber)).getOperatorList();
  const graphics: PrintedGraphics = { strokeColors: [], imageCount: 0, highlights: [] };
  let formDepth = 0;
  for (const [index, operator] of fnArray.entries()) {
    const parameters = argsArray[index];
    if (operator === OPS.paintFormXObjectBegin) formDepth++;
    if (operator === OPS.paintFormXObjectEnd) formDepth--;
    if (operator === OPS.setStrokeRGBColor) graphics.strokeColors.push(parameters[0]);
    if (operator === OPS.paintImageXObject) graphics.imageCount++;
    // Outside any form, a sheet's coordinates already start at its top left.
    if (operator === OPS.constructPath && formDepth === 0 && parameters[0] === OPS.fillStroke) {
      const [left, top, right, bottom] = parameters[2];
      graphics.highlights.push({ left, top, right, bottom });
    }
  }
  await document.destroy();
  return graphics;
}

/** Returns the first run of text on `sheet` that contains `text`. */
export function findText(sheet: PrintedSheet, text: string): PrintedText {
  const match = sheet.texts.find((candidate) => candidate.text.includes(text));
  if (!match) throw new Error(`sheet has no text "${text}": ${sheet.text}`);
  return match;
}

/** Returns the 1-based numbers of the sheets that contain `text`. */
export function findSheetNumbers({ sheets }: PrintedPdf, text: string | RegExp): number[] {
  const hasText = (sheet: PrintedSheet): boolean =>
    typeof text === 'string' ? sheet.text.includes(text) : text.test(sheet.text);
  return sheets.flatMap((sheet, index) => (hasText(sheet) ? [index + 1] : []));
}
