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
  /** Notes and charts are among the flags, and the paper has the rest of the width. */
  hasSingleMargin: boolean;
  hasTouchTargets: boolean;
}

/** `margins` shows both margins. A number is the paper's width over the width beside a single margin. */
export type TextZoom = 'margins' | number;

export const FITTED_ZOOM = 1;
export const MAX_ZOOM = 4;
/** The factor of one tap on a zoom button. */
export const ZOOM_STEP = 1.3;

export const SIDE_PADDING = 3;
export const CHART_CAPTION_HEIGHT = 16;

const WIDE_VIEW_WIDTH = 560;
const WIDE_FLAGS = { flagSize: 'medium', flagWidth: 96, gutterWidth: 16 } as const;
const NARROW_FLAGS = { flagSize: 'small', flagWidth: 63, gutterWidth: 7 } as const;
/** Together as wide as a touch target. */
const STACKED_FLAGS = { flagSize: 'stacked', flagWidth: 39, gutterWidth: 5 } as const;
const TAB_SIDE_WIDTH = 26;
const TAB_HEIGHT = 28;
const NOTE_BADGE_HEIGHT = 24;
const NOTE_CARD_HEIGHT = 48;
const FULL_CHART_ASPECT_RATIO = 0.9;
/** The range of sizes, in view points, at which the script's type is shown where there is a choice. */
const MIN_READABLE_TYPE_SIZE = 9;
const MAX_TYPE_SIZE = 18;
/** Smaller type than this opens fitted to the width. */
const MIN_UNFITTED_TYPE_SIZE = 8;
/** A zoom within this factor of the fitted or the unzoomed width becomes that width. */
const SNAP_FACTOR = 1.12;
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

export interface ColumnConstraints {
  viewWidth: number;
  /** The cropped page's width and the size of its type, in PDF points. */
  textWidth: number;
  typeSize: number;
  largestChartStyle: ChartStyle;
  isShowMode: boolean;
}

function isWideView(viewWidth: number): boolean {
  return viewWidth >= WIDE_VIEW_WIDTH;
}

/** Gives the right margin the largest style that leaves the text readable. */
function getTwoMarginColumns(constraints: ColumnConstraints): ScriptColumns {
  const { viewWidth, textWidth, typeSize, largestChartStyle, isShowMode } = constraints;
  const isWide = isWideView(viewWidth);
  const flags = isWide ? WIDE_FLAGS : NARROW_FLAGS;
  const freeWidth = viewWidth - flags.flagWidth - flags.gutterWidth;

  const sideWidths = { full: 290, thumbnail: isWide ? 116 : 56, tab: TAB_SIDE_WIDTH };
  const minPaperWidth = (textWidth * MIN_READABLE_TYPE_SIZE) / typeSize;
  const maxPaperWidth = textWidth * Math.max(MAX_TYPE_SIZE / typeSize, MIN_SCALE_LIMIT);
  const allowedStyles = CHART_STYLES.slice(CHART_STYLES.indexOf(largestChartStyle));
  const chartStyle = allowedStyles.find((style) => freeWidth - sideWidths[style] >= minPaperWidth) ?? 'tab';
  const sideWidth = sideWidths[chartStyle];
  const paperWidth = Math.round(Math.min(freeWidth - sideWidth, maxPaperWidth));
  return {
    ...flags,
    inset: Math.max(0, (freeWidth - sideWidth - paperWidth) / 2),
    paperWidth,
    sideWidth,
    flagHeight: getCueFlagHeight(flags.flagSize),
    chartStyle,
    chartHeight: getChartHeight(chartStyle, sideWidth),
    noteHeight: chartStyle === 'full' ? NOTE_CARD_HEIGHT : NOTE_BADGE_HEIGHT,
    hasSingleMargin: false,
    hasTouchTargets: !isShowMode,
  };
}

/** Above `FITTED_ZOOM` the paper scrolls sideways, under the margin. */
export function getScriptColumns(constraints: ColumnConstraints, zoom: TextZoom): ScriptColumns {
  if (zoom === 'margins') return getTwoMarginColumns(constraints);
  const flags = isWideView(constraints.viewWidth) ? WIDE_FLAGS : STACKED_FLAGS;
  const freeWidth = constraints.viewWidth - flags.flagWidth - flags.gutterWidth;
  const paperWidth = Math.round(freeWidth * zoom);
  return {
    ...flags,
    inset: Math.max(0, (freeWidth - paperWidth) / 2),
    paperWidth,
    sideWidth: 0,
    flagHeight: getCueFlagHeight(flags.flagSize),
    chartStyle: 'tab',
    chartHeight: TAB_HEIGHT,
    noteHeight: NOTE_BADGE_HEIGHT,
    hasSingleMargin: true,
    hasTouchTargets: !constraints.isShowMode,
  };
}

/** The zoom of a script on which the user has chosen none. A show is called from the largest text that fits. */
export function getDefaultZoom(constraints: ColumnConstraints): TextZoom {
  if (constraints.isShowMode && !isWideView(constraints.viewWidth)) return FITTED_ZOOM;
  const scale = getTwoMarginColumns(constraints).paperWidth / constraints.textWidth;
  return constraints.typeSize * scale < MIN_UNFITTED_TYPE_SIZE ? FITTED_ZOOM : 'margins';
}

/** The zoom at which the paper is `factor` times as wide as at `zoom`, or the nearest one. */
export function scaleZoom(constraints: ColumnConstraints, zoom: TextZoom, factor: number): TextZoom {
  const getPaperWidth = (other: TextZoom): number => getScriptColumns(constraints, other).paperWidth;
  const paperWidth = getPaperWidth(zoom) * factor;
  if (paperWidth < getPaperWidth('margins') * SNAP_FACTOR) return 'margins';
  const nextZoom = paperWidth / getPaperWidth(FITTED_ZOOM);
  const isNearFitted = nextZoom > FITTED_ZOOM / SNAP_FACTOR && nextZoom < FITTED_ZOOM * SNAP_FACTOR;
  return isNearFitted ? FITTED_ZOOM : Math.min(nextZoom, MAX_ZOOM);
}

export function getPaperLeft({ inset, flagWidth, gutterWidth }: ScriptColumns): number {
  return inset + flagWidth + gutterWidth;
}

export function getRowWidth(columns: ScriptColumns): number {
  return getPaperLeft(columns) + columns.paperWidth + columns.sideWidth + columns.inset;
}
