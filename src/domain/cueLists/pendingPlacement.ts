import type { AnchorLocation, PageRect } from '../anchors/anchorLocations';
import { compareOrderKeys, type ScriptCue } from '../cues/callingOrder';

/** Where an imported cue waits when its file gives only a page: the middle of the top margin. */
export const PAGE_ONLY_RECT: PageRect = [0.45, 0.04, 0.1, 0.015];

export function isPageOnly({ needsReview, rect }: AnchorLocation): boolean {
  return needsReview && rect.every((value, index) => value === PAGE_ONLY_RECT[index]);
}

/** Whether the cue has never been put on its words. An orphaned cue has been, in an earlier draft. */
function isPendingPlacement({ anchorId, location }: ScriptCue): boolean {
  return location ? isPageOnly(location) : anchorId === null;
}

/** Returns the queue of "place next cue": those with a page in calling order, then the rest as imported. */
export function listPendingPlacements(cues: readonly ScriptCue[]): ScriptCue[] {
  const getPage = ({ location }: ScriptCue): number => location?.page ?? Number.MAX_SAFE_INTEGER;
  return cues
    .filter(isPendingPlacement)
    .sort((first, second) => getPage(first) - getPage(second) || compareOrderKeys(first, second));
}
