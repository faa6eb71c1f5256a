import { getCueFlagHeight, type CueFlagSize } from './CueFlag';
import { THUMBNAIL_ASPECT_RATIO } from '../stage/ChartThumbnail';

/** How the right margin shows a linked chart: in full, as a thumbnail, or by its number. */
const CHART_STYLES = ['full', 'thumbnail', 'tab'] as const;
type ChartStyle = (typeof CHART_STYLES)[number];

/** The widths of a page's row from left to right, in points. */
export interface ScriptColumns {
  /** Centres the row in a wide view. */
  inset: number;
  flagWidth: number;
  /** Between the flags and the paper, where leader lines bend. */
  gutterWidth: number;
  paperWidth: number;
  sideWidth: number;
  flagSize: CueFlagSize;
  flagHeight: number;
  chartStyle: ChartStyle;
  chartHeight: number;
  noteHeight: number;
}

export const SIDE_PADDING = 3;
export const CHART_CAPTION_HEIGHT = 16;

const WIDE_VIEW_WIDTH = 560;
const TAB_SIDE_WIDTH = 26;
const TAB_HEIGHT = 28;
const NOTE_BADGE_HEIGHT = 24;
const NOTE_CARD_HEIGHT = 48;
const FULL_CHART_ASPECT_RATIO = 0.9;
/** The range of sizes, in view points, at which the script's type is shown where there is a choice. */
const MIN_READABLE_TYPE_SIZE = 9;
const MAX_TYPE_SIZE = 18;
/** However large the type, a view that is wide enough shows the paper at this scale. */
const MIN_SCALE_LIMIT = 1;

function getChartHeight(chartStyle: ChartStyle, sideWidth: number): number {
  if (chartStyle === 'tab') return TAB_HEIGHT;
  const aspectRatio = chartStyle === 'full' ? FULL_CHART_ASPECT_RATIO : THUMBNAIL_ASPECT_RATIO;
  return Math.round((sideWidth - 2 * SIDE_PADDING) * aspectRatio) + CHART_CAPTION_HEIGHT;
}

/** Show mode gives all its width to the text, and so does a phone until a chart is linked. */
export function getLargestChartStyle({
  isShowMode,
  isTablet,
  hasCharts,
}: Record<'isShowMode' | 'isTablet' | 'hasCharts', boolean>): ChartStyle {
  if (isShowMode) return 'tab';
  if (isTablet) return 'full';
  return hasCharts ? 'thumbnail' : 'tab';
}

interface ColumnConstraints {
  viewWidth: number;
  /** The cropped page's width and the size of its type, in PDF points. */
  textWidth: number;
  typeSize: number;
  largestChartStyle: ChartStyle;
}

/**
 * Gives the right margin the largest style that leaves the text readable. Zooming widens the paper
 * alone, and the row then scrolls sideways.
 */
export function getScriptColumns(
  { viewWidth, textWidth, typeSize, largestChartStyle }: ColumnConstraints,
  zoom: number,
): ScriptColumns {
  const isWide = viewWidth >= WIDE_VIEW_WIDTH;
  const flagSize = isWide ? 'medium' : 'small';
  const flagWidth = isWide ? 96 : 63;
  const gutterWidth = isWide ? 16 : 7;
  const freeWidth = viewWidth - flagWidth - gutterWidth;

  const sideWidths = { full: 290, thumbnail: isWide ? 116 : 56, tab: TAB_SIDE_WIDTH };
  const minPaperWidth = (textWidth * MIN_READABLE_TYPE_SIZE) / typeSize;
  const maxPaperWidth = textWidth * Math.max(MAX_TYPE_SIZE / typeSize, MIN_SCALE_LIMIT);
  const allowedStyles = CHART_STYLES.slice(CHART_STYLES.indexOf(largestChartStyle));
  const chartStyle = allowedStyles.find((style) => freeWidth - sideWidths[style] >= minPaperWidth) ?? 'tab';
  const sideWidth = sideWidths[chartStyle];
  const paperWidth = Math.round(Math.min(freeWidth - sideWidth, maxPaperWidth) * zoom);
  return {
    inset: Math.max(0, (freeWidth - sideWidth - paperWidth) / 2),
    flagWidth,
    gutterWidth,
    paperWidth,
    sideWidth,
    flagSize,
    flagHeight: getCueFlagHeight(flagSize),
    chartStyle,
    chartHeight: getChartHeight(chartStyle, sideWidth),
    noteHeight: chartStyle === 'full' ? NOTE_CARD_HEIGHT : NOTE_BADGE_HEIGHT,
  };
}

export function getPaperLeft({ inset, flagWidth, gutterWidth }: ScriptColumns): number {
  return inset + flagWidth + gutterWidth;
}

export function getRowWidth(columns: ScriptColumns): number {
  return getPaperLeft(columns) + columns.paperWidth + columns.sideWidth + columns.inset;
}
