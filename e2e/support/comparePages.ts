import { openPdf, type PrintedBox } from './readPdf';

const SIDE_PIXELS = 480;
const CELL_PIXELS = 8;
const CELLS_PER_SIDE = SIDE_PIXELS / CELL_PIXELS;

interface CanvasFactory {
  create(width: number, height: number): { canvas: HTMLCanvasElement; context: CanvasRenderingContext2D };
}

/** Renders `box`, or the whole page, and returns the darkness of each cell of a grid over it, from 0 to 1. */
export async function readInk(path: string, pageNumber: number, box?: PrintedBox): Promise<number[]> {
  const document = await openPdf(path);
  const page = await document.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const { left, top, right, bottom } = box ?? {
    left: 0,
    top: 0,
    right: viewport.width,
    bottom: viewport.height,
  };
  const [scaleX, scaleY] = [SIDE_PIXELS / (right - left), SIDE_PIXELS / (bottom - top)];
  const { canvas, context } = (document.canvasFactory as CanvasFactory).create(SIDE_PIXELS, SIDE_PIXELS);
  const transform = [scaleX, 0, 0, scaleY, -left * scaleX, -top * scaleY];
  await page.render({ canvas, viewport, transform, intent: 'print' }).promise;
  const { data } = context.getImageData(0, 0, SIDE_PIXELS, SIDE_PIXELS);
  await document.destroy();

  const cells = new Array<number>(CELLS_PER_SIDE ** 2).fill(0);
  for (let pixel = 0; pixel < SIDE_PIXELS ** 2; pixel++) {
    const row = Math.floor(pixel / SIDE_PIXELS / CELL_PIXELS);
    const column = Math.floor((pixel % SIDE_PIXELS) / CELL_PIXELS);
    const lightness = Math.min(data[pixel * 4]!, data[pixel * 4 + 1]!, data[pixel * 4 + 2]!) / 255;
    cells[row * CELLS_PER_SIDE + column]! += (1 - lightness) / CELL_PIXELS ** 2;
  }
  return cells;
}

/** Returns the share of the original's ink that the copy lacks. What the export draws on top does not count. */
export function getMissingInkFraction(original: number[], copy: number[]): number {
  const sumValues = (values: number[]): number => values.reduce((total, value) => total + value, 0);
  return (
    sumValues(original.map((ink, index) => Math.max(0, ink - copy[index]!))) / (sumValues(original) || 1)
  );
}

/** Works back from the highlight of `rect`, which is 0.8 pt wider than its words on each side, to the whole script page. */
export function getScriptPageBox(
  highlight: PrintedBox,
  [left, top, width, height]: readonly number[],
): PrintedBox {
  const padding = 0.8;
  const pageWidth = (highlight.right - highlight.left - 2 * padding) / width!;
  const pageHeight = (highlight.bottom - highlight.top) / height!;
  const [x, y] = [highlight.left + padding - left! * pageWidth, highlight.top - top! * pageHeight];
  return { left: x, top: y, right: x + pageWidth, bottom: y + pageHeight };
}
