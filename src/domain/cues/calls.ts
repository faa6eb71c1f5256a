import { compareSelections, type ScriptSelection } from '../anchors/anchorLocations';
import type { PlacedCue } from './callingOrder';

/** One "go": the cues on one word, and the auto-follows that run after them. */
export interface Call {
  location: ScriptSelection;
  /** At least one, in calling order. */
  cues: [PlacedCue, ...PlacedCue[]];
  autoFollows: PlacedCue[];
}

/** The next call of a run. The location finds the call after it if the cue has been deleted. */
export type ShowPosition = { cueId: string; location: ScriptSelection } | 'end';

/** `cues` must be in calling order. */
export function buildCalls(cues: readonly PlacedCue[]): Call[] {
  const calls: Call[] = [];
  for (const cue of cues) {
    const lastCall = calls.at(-1);
    if (cue.isAutoFollow) lastCall?.autoFollows.push(cue);
    else if (lastCall && compareSelections(lastCall.location, cue.location) === 0) lastCall.cues.push(cue);
    else calls.push({ location: cue.location, cues: [cue], autoFollows: [] });
  }
  return calls;
}

/** The auto-follows that come before any call, which `buildCalls` has no call to list under. */
export function listOpeningAutoFollows(cues: readonly PlacedCue[]): PlacedCue[] {
  const calledIndex = cues.findIndex((cue) => !cue.isAutoFollow);
  return cues.slice(0, calledIndex === -1 ? cues.length : calledIndex);
}

export function getShowPosition(calls: readonly Call[], callIndex: number): ShowPosition {
  const call = calls[callIndex];
  return call ? { cueId: call.cues[0].id, location: call.location } : 'end';
}

/** Returns `calls.length` at the end of the show, and 0 for a null `position`. */
export function findCallIndex(calls: readonly Call[], position: ShowPosition | null): number {
  if (position === null) return 0;
  if (position === 'end') return calls.length;
  const hasCue = (cues: PlacedCue[]): boolean => cues.some((cue) => cue.id === position.cueId);
  const cueIndex = calls.findIndex((call) => hasCue(call.cues) || hasCue(call.autoFollows));
  if (cueIndex !== -1) return cueIndex;
  const laterIndex = calls.findIndex((call) => compareSelections(call.location, position.location) >= 0);
  return laterIndex === -1 ? calls.length : laterIndex;
}
