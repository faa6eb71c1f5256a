import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { runWithDocument, runWithPage } from './documents';

/** iOS refuses a canvas of more than 16.7 megapixels, and many GPUs a texture of more than 4096 px. */
const MAX_SIDE_PIXELS = 4096;
const MAX_PIXEL_COUNT = 12_000_000;

function getScale(page: PDFPageProxy, widthPixels: number): number {
  const { width, height } = page.getViewport({ scale: 1 });
  return Math.min(
    widthPixels / width,
    MAX_SIDE_PIXELS / Math.max(width, height),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
}

/** Draws a page on white and passes the canvas to `readCanvas`, after which the canvas is freed. */
export function drawPage<Result>(
  { path, page: pageNumber, widthPixels }: { path: string; page: number; widthPixels: number },
  readCanvas: (context: CanvasRenderingContext2D) => Result,
): Promise<Result> {
  return runWithDocument(path, 'display', (pdfDocument) =>
    runWithPage(pdfDocument, pageNumber, async (page) => {
      const viewport = page.getViewport({ scale: getScale(page, widthPixels) });
      const canvas = document.createElement('canvas');
      canvas.width = Math.max(1, Math.round(viewport.width));
      canvas.height = Math.max(1, Math.round(viewport.height));
      try {
        const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
        if (!context) throw new Error(`cannot allocate a canvas of ${canvas.width} × ${canvas.height}`);
        // The print intent does not wait for animation frames, which a hidden WebView may not get.
        await page.render({ canvas, viewport, intent: 'print' }).promise;
        return readCanvas(context);
      } finally {
        // WebKit frees a canvas's memory late unless its size is zero.
        canvas.width = 0;
        canvas.height = 0;
      }
    }),
  );
}
