import type { AnchorLocation } from '../../../domain/anchors/anchorLocations';
import type { MarginMetrics } from '../../../domain/anchors/marginLayout';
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

/** No taller than the cue's go flag, whose room it gets. */
export function layOutStandbyFlag(cue: PlacedCue): PrintedFlag {
  return layOutCueFlag(cue, FLAG_COLUMN_WIDTH, { call: 'standby' });
}

export function getFlagHeight(cue: PlacedCue): number {
  return layOutGoFlag(cue).height;
}

export function getMarginMetrics(pageBox: Box, body: Box): MarginMetrics {
  return {
    pageTop: pageBox.y,
    pageHeight: pageBox.height,
    top: body.y,
    bottom: body.y + body.height,
    gap: GAP,
    flagHeight: 0,
    getFlagHeight,
    hasOneRightColumn: true,
    standbyCaptionHeight: STANDBY_CAPTION_HEIGHT,
    noteHeight: BADGE_HEIGHT,
    chartHeight: BADGE_HEIGHT,
  };
}

/** Groups `items`, in order, so that no group is taller than `maxHeight`. */
function groupByHeight<Item>(
  items: readonly Item[],
  getHeight: (item: Item) => number,
  maxHeight: number,
): Item[][] {
  const groups: Item[][] = [];
  let usedHeight = Infinity;
  for (const item of items) {
    if (usedHeight + getHeight(item) > maxHeight) {
      groups.push([]);
      usedHeight = 0;
    }
    usedHeight += getHeight(item);
    groups.at(-1)!.push(item);
  }
  return groups;
}

function getFlagPitch(item: PlacedCue | Standby): number {
  if (!('cues' in item)) return getFlagHeight(item) + GAP;
  return item.cues.reduce((height, cue) => height + getFlagPitch(cue), STANDBY_CAPTION_HEIGHT + GAP);
}

type MarginItem = Standby | { location: AnchorLocation };

function compareTops(first: MarginItem, second: MarginItem): number {
  const getTop = (item: MarginItem): number => ('top' in item ? item.top : item.location.rect[1]);
  return getTop(first) - getTop(second);
}

/** Divides a page's annotations, in reading order, among as many copies of the page as its margins need. */
export function splitCrowdedPage(page: PageAnnotations, { top, bottom }: MarginMetrics): PageAnnotations[] {
  const marginHeight = bottom - top;
  const standbyParts = page.standbys.flatMap((standby) =>
    groupByHeight(standby.cues, getFlagPitch, marginHeight - STANDBY_CAPTION_HEIGHT - GAP).map((cues) => ({
      ...standby,
      cues,
    })),
  );
  const flagGroups = groupByHeight(
    [...standbyParts, ...page.cues].sort(compareTops),
    getFlagPitch,
    marginHeight,
  );
  const badgeGroups = groupByHeight(
    [...page.notes, ...page.chartLinks].sort(compareTops),
    () => BADGE_HEIGHT + GAP,
    marginHeight,
  );

  return Array.from({ length: Math.max(1, flagGroups.length, badgeGroups.length) }, (_, index) => {
    const items = new Set<MarginItem>([...(flagGroups[index] ?? []), ...(badgeGroups[index] ?? [])]);
    const isOnCopy = (item: MarginItem): boolean => items.has(item);
    return {
      standbys: standbyParts.filter(isOnCopy),
      cues: page.cues.filter(isOnCopy),
      notes: page.notes.filter(isOnCopy),
      chartLinks: page.chartLinks.filter(isOnCopy),
    };
  });
}
