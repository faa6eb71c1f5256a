import { layOutMargins, type MarginLayout } from '../../domain/anchors/marginLayout';
import { getPageFrame } from '../../domain/anchors/pageCrop';
import type { PageAnnotations } from '../../domain/cues/scriptAnnotations';
import { clamp } from '../../domain/numbers';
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
export function layOutRowMargins(
  annotations: PageAnnotations,
  columns: ScriptColumns,
  pageHeight: number,
  rowHeight: number,
): RowMargins {
  const { flagHeight, noteHeight, chartHeight } = columns;
  const flagCount = annotations.standbys.reduce(
    (sum, standby) => sum + standby.cues.length + 1,
    annotations.cues.length,
  );
  const areStandbysCollapsed = flagCount * (flagHeight + FLAG_GAP) > pageHeight;
  const layout = layOutMargins(annotations, {
    pageTop: 0,
    pageHeight,
    top: 0,
    bottom: rowHeight,
    gap: FLAG_GAP,
    flagHeight,
    standbyCaptionHeight: STANDBY_CAPTION_HEIGHT,
    noteHeight,
    chartHeight,
    hasOneRightColumn: true,
    areStandbysCollapsed,
  });
  return { ...layout, areStandbysCollapsed };
}

export function buildPageRows(
  { pageSizes, crop }: OpenScript,
  pages: Record<number, PageAnnotations>,
  columns: ScriptColumns,
): PageRow[] {
  let top = 0;
  return pageSizes.map((pageSize, index) => {
    const { pageHeight } = getPageFrame(columns.paperWidth, pageSize, crop);
    const annotations = pages[index + 1];
    const height = Math.ceil(
      annotations ? layOutRowMargins(annotations, columns, pageHeight, pageHeight).bottom : pageHeight,
    );
    const row = { top, pageHeight, height };
    top += height + PAGE_GAP;
    return row;
  });
}

/** Returns the page at `y`, or the nearest one. */
export function findPageAtY(rows: PageRow[], y: number): number {
  const nextIndex = rows.findIndex((row) => row.top > y);
  return nextIndex === -1 ? rows.length : Math.max(1, nextIndex);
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
