import { getScriptOffset, type AnchorLocation } from '../anchors/anchorLocations';
import { isPageInRange } from '../pdfPages';
import type { PlacedCue } from './callingOrder';

/** One standby call, for one or more cues. */
export interface Standby {
  /** The id of its first cue. */
  id: string;
  page: number;
  /** A fraction of the page's height. */
  top: number;
  /** Null if the standby is generated. */
  location: AnchorLocation | null;
  /** In calling order. */
  cues: PlacedCue[];
}

const STANDBY_LEAD_PAGES = 1 / 3;
const SHARED_STANDBY_SPAN_PAGES = 1 / 2;
const FIRST_PAGE = 1;

function createGeneratedStandby(cue: PlacedCue): Standby {
  const offset = Math.max(FIRST_PAGE, getScriptOffset(cue.location) - STANDBY_LEAD_PAGES);
  const page = Math.floor(offset);
  return { id: cue.id, page, top: offset - page, location: null, cues: [] };
}

function createAnchoredStandby(cue: PlacedCue, location: AnchorLocation): Standby {
  return { id: cue.id, page: location.page, top: location.rect[1], location, cues: [] };
}

/**
 * Returns the standbys of `cues`, which must be in calling order, sorted by position. A cue whose
 * standby anchor is not in `locations` gets a generated standby.
 */
export function buildStandbys(cues: readonly PlacedCue[], locations: Map<string, AnchorLocation>): Standby[] {
  const anchoredStandbys = new Map<string, Standby>();
  const generatedStandbys: Standby[] = [];
  let sharedUntilOffset = -Infinity;
  for (const cue of cues) {
    if (cue.isAutoFollow) continue;
    const location = locations.get(cue.standbyAnchorId ?? '');
    if (location) {
      const standby = anchoredStandbys.get(location.anchorId) ?? createAnchoredStandby(cue, location);
      anchoredStandbys.set(location.anchorId, standby);
      standby.cues.push(cue);
      continue;
    }
    const offset = getScriptOffset(cue.location);
    if (offset > sharedUntilOffset) {
      generatedStandbys.push(createGeneratedStandby(cue));
      sharedUntilOffset = offset + SHARED_STANDBY_SPAN_PAGES;
    }
    generatedStandbys.at(-1)!.cues.push(cue);
  }
  return [...generatedStandbys, ...anchoredStandbys.values()].sort(
    (first, second) => first.page - second.page || first.top - second.top,
  );
}

/**
 * Each shared standby starts where the one before it ends, back to the last long gap between cues.
 * Returns whether `cues`, which are all those from `firstReadPage` on, have such a gap before `page`.
 */
export function hasStandbyGapBefore(
  cues: readonly PlacedCue[],
  firstReadPage: number,
  page: number,
): boolean {
  const cueOffsets = cues
    .filter(
      ({ isAutoFollow, location }) =>
        !isAutoFollow && isPageInRange(location.page, [firstReadPage, page - 1]),
    )
    .map((cue) => getScriptOffset(cue.location));
  const previousOffsets = [firstReadPage, ...cueOffsets];
  return [...cueOffsets, page].some(
    (offset, index) => offset - previousOffsets[index]! > SHARED_STANDBY_SPAN_PAGES,
  );
}

/** Whether `standby` would be called after `cue` has gone. */
export function isStandbyAfterGo(standby: Standby, cue: PlacedCue): boolean {
  return standby.page + standby.top > getScriptOffset(cue.location);
}
