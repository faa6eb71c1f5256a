import type { CountRange } from '../../../domain/counts/timeline';
import { clamp } from '../../../domain/numbers';
import type { Size } from '../../../domain/stage/geometry';
import { BAR_MAX_FONT_SCALE } from '../../../shared/constants/theme';

/** Lengths are in points. */
export interface GridMetrics {
  /** The system's text scale, within the range that the grid has room for. */
  textScale: number;
  columnWidth: number;
  rowHeight: number;
  rowHeaderWidth: number;
  countHeaderHeight: number;
  /** The row headers show names as well as labels. */
  hasNames: boolean;
}

/** Which parts of the screen fit beside the grid. */
export interface ScoreLayout {
  isWide: boolean;
  hasScreenHeader: boolean;
  /** The bar chips and the linked charts. */
  hasNavigation: boolean;
  hasTools: boolean;
}

const WIDE_MIN_WIDTH = 600;

/** The least heights, above the keyboard, that leave the grid two rows or more with each part shown. */
const MIN_HEIGHTS = { screenHeader: 260, navigation: 540, idleNavigation: 420, tools: 440, wideTools: 310 };

export function getGridMetrics(isTablet: boolean, fontScale: number): GridMetrics {
  const textScale = clamp(fontScale, 1, BAR_MAX_FONT_SCALE);
  return {
    textScale,
    columnWidth: Math.round((isTablet ? 100 : 72) * textScale),
    rowHeight: Math.round(48 * textScale),
    rowHeaderWidth: isTablet ? 168 : 60,
    countHeaderHeight: Math.round(44 * textScale),
    hasNames: isTablet,
  };
}

/** `size` is the space above the keyboard. */
export function getScoreLayout(
  { width, height }: Size,
  { hasSelection, isCounting }: { hasSelection: boolean; isCounting: boolean },
): ScoreLayout {
  const isWide = width >= WIDE_MIN_WIDTH;
  const idleHeight = isWide ? MIN_HEIGHTS.wideTools : MIN_HEIGHTS.idleNavigation;
  const isStageBelowGrid = isCounting && !isWide;
  return {
    isWide,
    hasScreenHeader: height >= MIN_HEIGHTS.screenHeader,
    hasNavigation:
      !isStageBelowGrid && height >= (hasSelection && !isCounting ? MIN_HEIGHTS.navigation : idleHeight),
    hasTools: height >= (isWide ? MIN_HEIGHTS.wideTools : MIN_HEIGHTS.tools),
  };
}

export function getRangeFrame(
  { start, end }: CountRange,
  columnWidth: number,
): { left: number; width: number } {
  return { left: (start - 1) * columnWidth, width: (end - start + 1) * columnWidth };
}

/** Converts 0-based column indexes, with an exclusive end, to global counts. */
export function getColumnCounts([startIndex, endIndex]: [number, number]): CountRange {
  return { start: startIndex + 1, end: endIndex };
}

export function listCounts({ start, end }: CountRange): number[] {
  return Array.from({ length: end - start + 1 }, (_, index) => start + index);
}
