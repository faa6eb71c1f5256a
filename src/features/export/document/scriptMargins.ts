import type { MarginMetrics } from '../../../domain/anchors/marginLayout';
import { splitIntoChunks } from '../../../domain/collections';
import type { PlacedCue } from '../../../domain/cues/callingOrder';
import type { PageAnnotations } from '../../../domain/cues/scriptAnnotations';
import type { Standby } from '../../../domain/cues/standbys';
import type { Box } from '../../../pdf/compositionTypes';
import { layOutCueFlag, type FlagOptions, type PrintedFlag } from '../../../shared/print/cueFlags';
import { BADGE_HEIGHT } from './scriptBadges';

export const FLAG_COLUMN_WIDTH = 64;
const GAP = 2.5;
const STANDBY_CAPTION_HEIGHT = 10;

export function getFlagOptions(cue: PlacedCue): FlagOptions {
  return {
    call: cue.isAutoFollow ? 'autoFollow' : 'go',
    hasWarning: cue.isDuplicate || cue.location.needsReview,
  };
}

export function layOutGoFlag(cue: PlacedCue): PrintedFlag {
  return layOutCueFlag(cue, FLAG_COLUMN_WIDTH, getFlagOptions(cue));
}

export function layOutStandbyFlag(cue: PlacedCue, standby: Standby): PrintedFlag {
  return layOutCueFlag(cue, FLAG_COLUMN_WIDTH, {
    call: 'standby',
    hasWarning: standby.location?.needsReview,
  });
}

/** Every flag of the page gets the room of the tallest. */
export function getMarginMetrics(
  { cues, standbys }: PageAnnotations,
  pageBox: Box,
  body: Box,
): MarginMetrics {
  const flags = [
    ...cues.map(layOutGoFlag),
    ...standbys.flatMap((standby) => standby.cues.map((cue) => layOutStandbyFlag(cue, standby))),
  ];
  return {
    pageTop: pageBox.y,
    pageHeight: pageBox.height,
    top: body.y,
    bottom: body.y + body.height,
    gap: GAP,
    flagHeight: Math.max(0, ...flags.map((flag) => flag.height)),
    standbyCaptionHeight: STANDBY_CAPTION_HEIGHT,
    noteHeight: BADGE_HEIGHT,
    chartHeight: BADGE_HEIGHT,
  };
}

/** Divides a page's annotations, in reading order, among as many copies of the page as its margins need. */
export function splitCrowdedPage(page: PageAnnotations, metrics: MarginMetrics): PageAnnotations[] {
  const copies: PageAnnotations[] = [];
  const getCopy = (index: number): PageAnnotations =>
    (copies[index] ??= { cues: [], standbys: [], notes: [], chartLinks: [] });
  getCopy(0);

  const marginHeight = metrics.bottom - metrics.top;
  const flagPitch = metrics.flagHeight + GAP;
  const captionPitch = STANDBY_CAPTION_HEIGHT + GAP;
  const standbyParts = page.standbys.flatMap((standby) =>
    splitIntoChunks(standby.cues, Math.floor((marginHeight - captionPitch) / flagPitch)).map((cues) => ({
      ...standby,
      cues,
    })),
  );
  const flagGroups = [
    ...standbyParts.map((item) => ({
      item,
      top: item.top,
      height: captionPitch + item.cues.length * flagPitch,
    })),
    ...page.cues.map((item) => ({ item, top: item.location.rect[1], height: flagPitch })),
  ].sort((first, second) => first.top - second.top);

  let copyIndex = 0;
  let usedHeight = 0;
  for (const { item, height } of flagGroups) {
    if (usedHeight + height > marginHeight) {
      copyIndex++;
      usedHeight = 0;
    }
    usedHeight += height;
    if ('cues' in item) getCopy(copyIndex).standbys.push(item);
    else getCopy(copyIndex).cues.push(item);
  }

  const badgeCount = Math.floor(marginHeight / (BADGE_HEIGHT + GAP));
  splitIntoChunks(page.notes, badgeCount).forEach((notes, index) => getCopy(index).notes.push(...notes));
  splitIntoChunks(page.chartLinks, badgeCount).forEach((links, index) =>
    getCopy(index).chartLinks.push(...links),
  );
  return copies;
}
