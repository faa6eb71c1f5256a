import { getCueFlagHeight, type CueFlagSize } from './CueFlag';
import { THUMBNAIL_ASPECT_RATIO } from '../stage/ChartThumbnail';

/** How the right margin shows a linked chart: by its number, as a thumbnail, or in full. */
export type ChartStyle = 'tab' | 'thumbnail' | 'full';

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
/** View points per PDF point: 12 pt type is then shown at about 10 pt, and at 17 pt. */
const MIN_READABLE_SCALE = 0.8;
const MAX_SCALE = 1.4;

function getChartHeight(chartStyle: ChartStyle, sideWidth: number): number {
  if (chartStyle === 'tab') return TAB_HEIGHT;
  const aspectRatio = chartStyle === 'full' ? FULL_CHART_ASPECT_RATIO : THUMBNAIL_ASPECT_RATIO;
  return Math.round((sideWidth - 2 * SIDE_PADDING) * aspectRatio) + CHART_CAPTION_HEIGHT;
}

/**
 * Gives the right margin the largest style that leaves the text readable. `textWidth` is the cropped
 * page's width in PDF points. Zooming widens the paper alone, and the row then scrolls sideways.
 */
export function getScriptColumns(
  viewWidth: number,
  textWidth: number,
  zoom: number,
  hasCharts: boolean,
): ScriptColumns {
  const isWide = viewWidth >= WIDE_VIEW_WIDTH;
  const flagSize = isWide ? 'medium' : 'small';
  const flagWidth = isWide ? 96 : 63;
  const gutterWidth = isWide ? 16 : 7;
  const freeWidth = viewWidth - flagWidth - gutterWidth;

  const sides: { chartStyle: ChartStyle; sideWidth: number }[] = [
    { chartStyle: 'full', sideWidth: 290 },
    { chartStyle: 'thumbnail', sideWidth: isWide ? 116 : 56 },
  ];
  const { chartStyle, sideWidth } = sides.find(
    (side) => hasCharts && freeWidth - side.sideWidth >= textWidth * MIN_READABLE_SCALE,
  ) ?? { chartStyle: 'tab', sideWidth: TAB_SIDE_WIDTH };

  const paperWidth = Math.round(Math.min(freeWidth - sideWidth, textWidth * MAX_SCALE) * zoom);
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
