import { compareSelections, type AnchorLocation } from '../anchors/anchorLocations';
import type { Cue } from '../entities';

export interface ScriptCue extends Cue {
  /** Null if the cue is unplaced (`anchorId` is null) or orphaned (its anchor is not in this draft). */
  location: AnchorLocation | null;
  isDuplicate: boolean;
}

export interface PlacedCue extends ScriptCue {
  location: AnchorLocation;
}

/** The id breaks ties, so that every device has the same order. */
export function compareOrderKeys(first: Cue, second: Cue): number {
  return first.orderKey - second.orderKey || (first.id < second.id ? -1 : 1);
}

export function compareCallingOrder(first: PlacedCue, second: PlacedCue): number {
  return compareSelections(first.location, second.location) || compareOrderKeys(first, second);
}
