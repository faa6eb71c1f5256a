import { layOutMargins, type MarginLayout, type MarginMetrics } from '../../domain/anchors/marginLayout';
import { getPageFrame } from '../../domain/anchors/pageCrop';
import { layOutTouchTargets } from '../../domain/anchors/touchTargets';
import type { AnnotationsByPage, PageAnnotations } from '../../domain/cues/scriptAnnotations';
import { clamp } from '../../domain/numbers';
import { TOUCH_TARGET } from '../constants/theme';
import type { OpenScript } from './openScript';
import type { ScriptColumns } from './scriptColumns';

/** Where a page is in the scroll view's content, in points. */
export interface PageRow {
  top: number;
  pageHeight: number;
  /** More than `pageHeight` if the margins need it. */
  height: number;
}

export interface RowMargins extends MarginLayout {
  areStandbysCollapsed: boolean;
}

export const FLAG_GAP = 2;
export const STANDBY_CAPTION_HEIGHT = 14;
const PAGE_GAP = 8;

/** On a crowded page each standby collapses to one flag, so that the cues stay beside their words. */
function getMarginMetrics(
  annotations: PageAnnotations,
  { flagHeight, noteHeight, chartHeight, hasSingleMargin }: ScriptColumns,
  pageHeight: number,
): MarginMetrics & { areStandbysCollapsed: boolean } {
  const flagCount = annotations.standbys.reduce(
    (sum, standby) => sum + standby.cues.length + 1,
    annotations.cues.length,
  );
  return {
    pageTop: 0,
    pageHeight,
    top: 0,
    bottom: pageHeight,
    gap: FLAG_GAP,
    flagHeight,
    standbyCaptionHeight: STANDBY_CAPTION_HEIGHT,
    noteHeight,
    chartHeight,
    hasOneRightColumn: true,
    hasSingleMargin,
    areStandbysCollapsed: flagCount * (flagHeight + FLAG_GAP) > pageHeight,
  };
}

export function layOutRowMargins(
  annotations: PageAnnotations,
  columns: ScriptColumns,
  pageHeight: number,
  rowHeight: number,
): RowMargins {
  const metrics = { ...getMarginMetrics(annotations, columns, pageHeight), bottom: rowHeight };
  const layout = columns.hasTouchTargets
    ? layOutTouchTargets(annotations, metrics, TOUCH_TARGET)
    : layOutMargins(annotations, metrics);
  return { ...layout, areStandbysCollapsed: metrics.areStandbysCollapsed };
}

/** A page that `pages` lacks has the height of its paper. */
export function buildPageRows(
  { pageSizes, crop }: OpenScript,
  pages: AnnotationsByPage,
  columns: ScriptColumns,
): PageRow[] {
  let top = 0;
  return pageSizes.map((pageSize, index) => {
    const { pageHeight } = getPageFrame(columns.paperWidth, pageSize, crop);
    const annotations = pages[index + 1];
    const height = Math.ceil(
      annotations
        ? layOutMargins(annotations, getMarginMetrics(annotations, columns, pageHeight)).bottom
        : pageHeight,
    );
    const row = { top, pageHeight, height };
    top += height + PAGE_GAP;
    return row;
  });
}

/** Returns the page at `y`, or the nearest one, by binary search. */
export function findPageAtY(rows: PageRow[], y: number): number {
  let [first, last] = [1, rows.length];
  while (first < last) {
    const middle = Math.ceil((first + last) / 2);
    if (rows[middle - 1]!.top <= y) first = middle;
    else last = middle - 1;
  }
  return first;
}

/** A script offset of 12.5 is halfway down page 12. */
export function toScriptOffset(rows: PageRow[], y: number): number {
  const page = findPageAtY(rows, y);
  const { top, pageHeight } = rows[page - 1]!;
  return page + clamp((y - top) / pageHeight, 0, 0.999);
}

export function toContentY(rows: PageRow[], scriptOffset: number): number {
  const page = clamp(Math.floor(scriptOffset), 1, rows.length);
  const { top, pageHeight } = rows[page - 1]!;
  return top + clamp(scriptOffset - page, 0, 1) * pageHeight;
}
