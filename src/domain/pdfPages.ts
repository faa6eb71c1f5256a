import type { PageRect } from './anchors/anchorLocations';

/** In points, after the page's rotation and crop. */
export interface PageSize {
  width: number;
  height: number;
}

/** A run of characters between spaces, punctuation included. */
export interface PageWord {
  text: string;
  /** The words of one line of upright text have the same top and height. */
  rect: PageRect;
  /** Counts the page's lines in reading order, from 0. */
  lineIndex: number;
}

export interface PdfInfo {
  pageCount: number;
  /** Null if the PDF defines no labels. */
  pageLabels: string[] | null;
  pageSizes: PageSize[];
}

/** 1-based and inclusive. */
export type PageRange = [first: number, last: number];

export function isPageInRange(page: number, [first, last]: PageRange): boolean {
  return page >= first && page <= last;
}
