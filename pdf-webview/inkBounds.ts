import type { PageRect } from '../src/domain/anchors/anchorLocations';

/** A pixel is ink if it is this much darker than the paper, out of 255. */
const MIN_INK_CONTRAST = 40;
/** A row or column with fewer ink pixels holds only dust. */
const MIN_INK_PIXEL_COUNT = 2;
/** A row or column at the edge with more than this fraction of ink is the scanner's shadow. */
const SHADOW_INK_FRACTION = 0.5;
/** A shadow is at most this fraction of the page. A wider dark area is a picture. */
const MAX_SHADOW_FRACTION = 0.08;

interface Pixels {
  width: number;
  height: number;
  /** RGBA. */
  data: Uint8ClampedArray;
}

interface InkImage {
  luminances: Uint8Array;
  width: number;
  height: number;
  inkLimit: number;
}

/** `end` is exclusive. */
interface Span {
  start: number;
  end: number;
}

function getLuminances({ width, height, data }: Pixels): Uint8Array {
  const luminances = new Uint8Array(width * height);
  for (let index = 0; index < luminances.length; index++)
    luminances[index] = (data[index * 4]! + 2 * data[index * 4 + 1]! + data[index * 4 + 2]!) >> 2;
  return luminances;
}

/** Most of a page is paper, whatever its colour, so this is the luminance at the third quartile. */
function getPaperLuminance(luminances: Uint8Array): number {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < luminances.length; index++) histogram[luminances[index]!]!++;
  let darkerCount = 0;
  return histogram.findIndex((count) => (darkerCount += count) > luminances.length * 0.75);
}

/** Counts the pixels darker than `inkLimit` in each column and row, within the given spans. */
function countInk(
  { luminances, width, height, inkLimit }: InkImage,
  columns: Span,
  rows: Span,
): { columnCounts: number[]; rowCounts: number[] } {
  const columnCounts = new Array<number>(width).fill(0);
  const rowCounts = new Array<number>(height).fill(0);
  for (let y = rows.start; y < rows.end; y++) {
    for (let x = columns.start; x < columns.end; x++) {
      if (luminances[y * width + x]! >= inkLimit) continue;
      columnCounts[x]!++;
      rowCounts[y]!++;
    }
  }
  return { columnCounts, rowCounts };
}

function excludeShadows(inkCounts: number[], lineLength: number): Span {
  function measureShadow(counts: number[]): number {
    const width = counts.findIndex((count) => count <= lineLength * SHADOW_INK_FRACTION);
    // A shadow fades, so its last partial line is excluded with it.
    return width > 0 && width <= counts.length * MAX_SHADOW_FRACTION ? width + 1 : 0;
  }
  return { start: measureShadow(inkCounts), end: inkCounts.length - measureShadow([...inkCounts].reverse()) };
}

function findInkSpan(inkCounts: number[]): Span {
  const hasInk = inkCounts.map((count) => count >= MIN_INK_PIXEL_COUNT);
  if (!hasInk.includes(true)) return { start: 0, end: inkCounts.length };
  // One more line on each side keeps a thin stroke that the dust rule dropped.
  return {
    start: Math.max(0, hasInk.indexOf(true) - 1),
    end: Math.min(inkCounts.length, hasInk.lastIndexOf(true) + 2),
  };
}

/** Returns the bounds of what is printed on a page, or the whole page if it is blank. */
export function findInkBounds(pixels: Pixels): PageRect {
  const { width, height } = pixels;
  const luminances = getLuminances(pixels);
  const image = { luminances, width, height, inkLimit: getPaperLuminance(luminances) - MIN_INK_CONTRAST };

  const wholePage = countInk(image, { start: 0, end: width }, { start: 0, end: height });
  const { columnCounts, rowCounts } = countInk(
    image,
    excludeShadows(wholePage.columnCounts, height),
    excludeShadows(wholePage.rowCounts, width),
  );
  const columns = findInkSpan(columnCounts);
  const rows = findInkSpan(rowCounts);
  return [
    columns.start / width,
    rows.start / height,
    (columns.end - columns.start) / width,
    (rows.end - rows.start) / height,
  ];
}
