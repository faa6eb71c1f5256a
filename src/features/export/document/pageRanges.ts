import { findPageByLabel } from '../../../domain/anchors/pageLabels';
import type { ScriptFile } from '../../../domain/entities';

/** Script pages, or charts or score sections, which have numbers and no labels. */
export type LabelledPages = Pick<ScriptFile, 'pageCount' | 'pageLabels'>;

export type PageRangeResult =
  { pages: number[]; error: null } | { pages: null; error: { code: 'unknown' | 'backwards'; item: string } };

const RANGE_SEPARATORS = /[-–—]|\sto\s/g;

/** A label may itself contain hyphens, as in "2-3-67", so every separator is tried. An end may be left out. */
function findRange(item: string, labelledPages: LabelledPages): { first: number; last: number } | null {
  const page = findPageByLabel(labelledPages, item);
  if (page !== null) return { first: page, last: page };
  for (const separator of item.matchAll(RANGE_SEPARATORS)) {
    const firstLabel = item.slice(0, separator.index);
    const lastLabel = item.slice(separator.index + separator[0].length);
    const first = firstLabel === '' ? 1 : findPageByLabel(labelledPages, firstLabel);
    const last = lastLabel === '' ? labelledPages.pageCount : findPageByLabel(labelledPages, lastLabel);
    if (first !== null && last !== null) return { first, last };
  }
  return null;
}

/** Reads text such as "12-20, 24A" as 1-based page numbers, ascending and unique. Blank text selects every page. */
export function parsePageRange(text: string, labelledPages: LabelledPages): PageRangeResult {
  const items = text
    .split(/[,;]/)
    .map((item) => item.trim())
    .filter((item) => item !== '');
  const isSelected = new Array<boolean>(labelledPages.pageCount).fill(items.length === 0);
  for (const item of items) {
    const range = findRange(item, labelledPages);
    if (!range) return { pages: null, error: { code: 'unknown', item } };
    if (range.first > range.last) return { pages: null, error: { code: 'backwards', item } };
    isSelected.fill(true, range.first - 1, range.last);
  }
  return {
    pages: isSelected.flatMap((isPageSelected, index) => (isPageSelected ? [index + 1] : [])),
    error: null,
  };
}
