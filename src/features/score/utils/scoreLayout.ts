import type { CountRange, TimelineBar } from '../../../domain/counts/timeline';
import { clamp } from '../../../domain/numbers';
import type { Size } from '../../../domain/stage/geometry';
import { MAX_FONT_SCALE } from '../../../shared/constants/theme';
import type { IndexRange } from './indexRanges';

/** Lengths are in points. */
export interface GridMetrics {
  /** The system's text scale, within the range that the grid has room for. */
  textScale: number;
  columnWidth: number;
  rowHeight: number;
  rowHeaderWidth: number;
  countHeaderHeight: number;
  avatarSize: number;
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

/** The text in the count header, the linked charts and two rows, at the default text size. */
const GRID_TEXT_HEIGHT = 136;

/** Each length is a fixed padding plus the text that it holds, which grows with `fontScale`. */
export function getGridMetrics(isTablet: boolean, fontScale: number): GridMetrics {
  const textScale = clamp(fontScale, 1, MAX_FONT_SCALE);
  const scaleText = (length: number): number => Math.round(length * textScale);
  return {
    textScale,
    columnWidth: 18 + scaleText(isTablet ? 82 : 54),
    rowHeight: 16 + scaleText(32),
    rowHeaderWidth: 26 + scaleText(isTablet ? 142 : 34),
    countHeaderHeight: 8 + scaleText(36),
    avatarSize: scaleText(34),
    hasNames: isTablet,
  };
}

/** `size` is the space above the keyboard. */
export function getScoreLayout(
  { width, height }: Size,
  fontScale: number,
  {
    hasSelection,
    hasPerformers,
    isCounting,
  }: Record<'hasSelection' | 'hasPerformers' | 'isCounting', boolean>,
): ScoreLayout {
  const textGrowth = GRID_TEXT_HEIGHT * (clamp(fontScale, 1, MAX_FONT_SCALE) - 1);
  const isWide = width >= WIDE_MIN_WIDTH;
  const idleHeight = isWide ? MIN_HEIGHTS.wideTools : MIN_HEIGHTS.idleNavigation;
  // The selection's panel and the empty state each need the height of several rows.
  const hasTallContent = (hasSelection && !isCounting) || !hasPerformers;
  const isStageBelowGrid = isCounting && !isWide;
  return {
    isWide,
    hasScreenHeader: height >= MIN_HEIGHTS.screenHeader,
    hasNavigation:
      !isStageBelowGrid && height - textGrowth >= (hasTallContent ? MIN_HEIGHTS.navigation : idleHeight),
    hasTools: height >= (isWide ? MIN_HEIGHTS.wideTools : MIN_HEIGHTS.tools),
  };
}

export function getRangeFrame(
  { start, end }: CountRange,
  columnWidth: number,
): { left: number; width: number } {
  return { left: (start - 1) * columnWidth, width: (end - start + 1) * columnWidth };
}

/** Converts column indexes to global counts. */
export function getColumnCounts([startIndex, endIndex]: IndexRange): CountRange {
  return { start: startIndex + 1, end: endIndex };
}

/** The result's `start` is after its `end` if `bar` is outside the range. */
export function clipToBar({ start, end }: CountRange, bar: TimelineBar): CountRange {
  return { start: Math.max(start, bar.start), end: Math.min(end, bar.end) };
}

export function listCounts({ start, end }: CountRange): number[] {
  return Array.from({ length: end - start + 1 }, (_, index) => start + index);
}
