import type { AnchorPosition } from '../entities';

/** Fractions of the displayed page, from its top left corner. */
export type PageRect = [left: number, top: number, width: number, height: number];

export interface ScriptRegion {
  /** 1-based. */
  page: number;
  rect: PageRect;
}

/** A region of a page and the words in it. `quoteText` is empty where the page has no text. */
export interface ScriptSelection extends ScriptRegion {
  quoteText: string;
}

/** Where an anchor is in one draft. */
export interface AnchorLocation extends ScriptSelection {
  anchorId: string;
  needsReview: boolean;
}

/** Returns the locations by anchor id, leaving out cleared positions. */
export function indexLocations(positions: readonly AnchorPosition[]): Map<string, AnchorLocation> {
  const locations = new Map<string, AnchorLocation>();
  for (const { anchorId, page, rect, quoteText, needsReview } of positions) {
    if (page === null || rect === null) continue;
    locations.set(anchorId, { anchorId, page, rect: rect as PageRect, quoteText, needsReview });
  }
  return locations;
}

/** Reading order: page, top, left. */
export function compareSelections(first: ScriptRegion, second: ScriptRegion): number {
  return first.page - second.page || first.rect[1] - second.rect[1] || first.rect[0] - second.rect[0];
}

/** The distance into the script in pages: 12.5 is halfway down page 12. */
export function getScriptOffset({ page, rect }: ScriptSelection): number {
  return page + rect[1];
}
