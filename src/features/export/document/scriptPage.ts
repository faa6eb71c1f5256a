import type { AnchorLocation } from '../../../domain/anchors/anchorLocations';
import { layOutMargins, type MarginBox, type MarginMetrics } from '../../../domain/anchors/marginLayout';
import type { PlacedCue } from '../../../domain/cues/callingOrder';
import type { PageAnnotations } from '../../../domain/cues/scriptAnnotations';
import type { Standby } from '../../../domain/cues/standbys';
import { i18n } from '../../../i18n';
import type { Box, PathStyle } from '../../../pdf/compositionTypes';
import { CUE_COLORS } from '../../../shared/constants/cueTypes';
import { CUE_LINE_COLORS } from '../../../shared/print/cueFlags';
import {
  drawOverlayPath,
  drawText,
  getLinePath,
  getRectanglePath,
  type Mark,
} from '../../../shared/print/marks';
import { printColors, printTextStyles, THIN_RULE } from '../../../shared/print/printTheme';
import { CHART_BADGE_WIDTH, drawChartBadge, drawNoteBadge } from './scriptBadges';
import { getFlagHeight, layOutGoFlag, layOutStandbyFlag } from './scriptMargins';

/** Between the flags and the page. A leader line bends here to reach a flag that was moved. */
export const FLAG_GAP = 6;
/** To the right of the page, for the numbers of notes and linked charts. */
export const BADGE_COLUMN_WIDTH = CHART_BADGE_WIDTH + 3;

const LINE_WIDTH = 0.6;
const HIGHLIGHT_PADDING = 0.8;
/** Alphas in hexadecimal. */
const CUE_TINT_ALPHA = '45';
const NOTE_TINT_ALPHA = '1f';
const DASH = [2, 2];

function getWordsBox({ rect: [left, top, width, height] }: AnchorLocation, pageBox: Box): Box {
  return {
    x: pageBox.x + left * pageBox.width - HIGHLIGHT_PADDING,
    y: pageBox.y + top * pageBox.height,
    width: width * pageBox.width + 2 * HIGHLIGHT_PADDING,
    height: height * pageBox.height,
  };
}

function drawHighlight(location: AnchorLocation, pageBox: Box, style: PathStyle): Mark {
  const path = getRectanglePath(getWordsBox(location, pageBox), 1.5);
  return drawOverlayPath(path, {
    strokeWidth: LINE_WIDTH,
    dash: location.needsReview ? DASH : undefined,
    ...style,
  });
}

/** Runs from a flag to the underline of its words. */
function drawLeader(flagY: number, location: AnchorLocation, pageBox: Box, style: PathStyle): Mark {
  const words = getWordsBox(location, pageBox);
  const wordsY = words.y + words.height;
  const path = getLinePath(
    pageBox.x - FLAG_GAP,
    flagY,
    pageBox.x + FLAG_GAP,
    wordsY,
    Math.max(pageBox.x + FLAG_GAP, words.x + 2),
    wordsY,
  );
  return drawOverlayPath(path, { strokeWidth: LINE_WIDTH, ...style });
}

function drawCue({ item: cue, top, height }: MarginBox<PlacedCue>, pageBox: Box): Mark[] {
  const flag = layOutGoFlag(cue);
  const centerY = top + height / 2;
  const stroke = CUE_LINE_COLORS[cue.type];
  return [
    ...flag.draw(pageBox.x - FLAG_GAP - flag.width, centerY - flag.height / 2),
    drawLeader(centerY, cue.location, pageBox, { stroke }),
    drawHighlight(cue.location, pageBox, { stroke, fill: CUE_COLORS[cue.type] + CUE_TINT_ALPHA }),
  ];
}

function drawStandby(
  { item: standby, top, height }: MarginBox<Standby>,
  pageBox: Box,
  metrics: MarginMetrics,
): Mark[] {
  const right = pageBox.x - FLAG_GAP;
  const caption = i18n
    .t(standby.location?.needsReview ? 'pdfExport.print.standbyNeedsReview' : 'pdfExport.print.standby')
    .toUpperCase();
  const marks: Mark[] = [
    drawText(caption, right, top + metrics.standbyCaptionHeight / 2 + 1, printTextStyles.overline, 'end'),
  ];
  let flagTop = top + metrics.standbyCaptionHeight + metrics.gap;
  for (const cue of standby.cues) {
    const flag = layOutStandbyFlag(cue);
    marks.push(...flag.draw(right - flag.width, flagTop));
    flagTop += getFlagHeight(cue) + metrics.gap;
  }
  if (!standby.location) return marks;
  const style = { stroke: printColors.textSecondary, dash: DASH };
  return [
    ...marks,
    drawLeader(top + height / 2, standby.location, pageBox, style),
    drawHighlight(standby.location, pageBox, style),
  ];
}

/** Draws a script page with its highlights, the flags to its left, and the note and chart numbers at its right. */
export function drawScriptPage(
  page: number,
  annotations: PageAnnotations,
  pageBox: Box,
  metrics: MarginMetrics,
): Mark[] {
  const layout = layOutMargins(annotations, metrics);
  const badgeX = pageBox.x + pageBox.width + BADGE_COLUMN_WIDTH - CHART_BADGE_WIDTH / 2;
  return [
    { kind: 'sourcePage', page, box: pageBox },
    drawOverlayPath(getRectanglePath(pageBox), THIN_RULE),
    ...layout.chartLinks.flatMap(({ item, top, height }) => [
      drawHighlight(item.location, pageBox, { stroke: printColors.textSecondary }),
      ...drawChartBadge(item.chartNumber, badgeX, top + height / 2),
    ]),
    ...layout.notes.flatMap(({ item, top, height }) => [
      drawHighlight(item.location, pageBox, {
        stroke: printColors.accent,
        fill: printColors.accent + NOTE_TINT_ALPHA,
      }),
      ...drawNoteBadge(item.number, badgeX, top + height / 2),
    ]),
    ...layout.standbys.flatMap((box) => drawStandby(box, pageBox, metrics)),
    ...layout.cues.flatMap((box) => drawCue(box, pageBox)),
  ];
}
