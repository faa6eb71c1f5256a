import { clamp } from '../numbers';
import type { PageSize, PageWord } from '../pdfPages';
import type { PageRect } from './anchorLocations';

/** The horizontal part of a page that is shown, in fractions of its width. */
export interface PageCrop {
  left: number;
  width: number;
}

/** How a page is drawn in a view, in the view's units. */
export interface PageFrame {
  viewWidth: number;
  /** The x of the whole page's left edge, which is negative if the page is cropped. */
  pageLeft: number;
  pageWidth: number;
  pageHeight: number;
}

export const WHOLE_PAGE_CROP: PageCrop = { left: 0, width: 1 };

const CONTENT_PADDING = 0.012;
/** Keeps a nearly empty page from being magnified. */
const MIN_CROP_WIDTH = 0.5;
const DEFAULT_FONT_SIZE = 12;
const SAMPLE_POSITIONS = [0.25, 0.5, 0.75];

/** The pages whose content decides a script's crop. They avoid the title page and the last page. */
export function listSamplePages(pageCount: number): number[] {
  return [...new Set(SAMPLE_POSITIONS.map((position) => Math.floor(position * pageCount) + 1))];
}

/** The page whose size and type stand for the whole script. */
export function getTypicalPage(pageCount: number): number {
  return Math.floor(pageCount / 2) + 1;
}

/** The median height of `words` in PDF points, or the usual size of a script's type if there are none. */
export function getTypeSize(words: readonly PageWord[], pageSize: PageSize): number {
  const heights = words.map(({ rect }) => rect[3] * pageSize.height).sort((first, second) => first - second);
  return heights[Math.floor(heights.length / 2)] ?? DEFAULT_FONT_SIZE;
}

/** Returns a crop that fits the widest of `contentBounds`, so that the text has one size on every page. */
export function getScriptCrop(contentBounds: readonly PageRect[]): PageCrop {
  const [widestBounds] = [...contentBounds].sort((first, second) => second[2] - first[2]);
  if (!widestBounds) return WHOLE_PAGE_CROP;
  const width = clamp(widestBounds[2] + 2 * CONTENT_PADDING, MIN_CROP_WIDTH, 1);
  return { left: clamp(widestBounds[0] - CONTENT_PADDING, 0, 1 - width), width };
}

/** Shifts and widens `crop` the least that shows all of one page's content. */
export function fitCropToContent(crop: PageCrop, [contentLeft, , contentWidth]: PageRect): PageCrop {
  const left = Math.max(0, contentLeft - CONTENT_PADDING);
  const right = Math.min(1, contentLeft + contentWidth + CONTENT_PADDING);
  const width = Math.max(crop.width, right - left);
  return { left: clamp(crop.left, right - width, left), width };
}

export function getPageFrame(viewWidth: number, pageSize: PageSize, crop: PageCrop): PageFrame {
  const pageWidth = viewWidth / crop.width;
  return {
    viewWidth,
    pageLeft: -crop.left * pageWidth,
    pageWidth,
    pageHeight: (pageWidth * pageSize.height) / pageSize.width,
  };
}

/** Converts `rect` to the view's units. */
export function toFrameBox(
  frame: PageFrame,
  [left, top, width, height]: PageRect,
): { left: number; top: number; width: number; height: number } {
  return {
    left: frame.pageLeft + left * frame.pageWidth,
    top: top * frame.pageHeight,
    width: width * frame.pageWidth,
    height: height * frame.pageHeight,
  };
}
