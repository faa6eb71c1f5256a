import type { ScriptCue } from '../cues/callingOrder';
import { findCuesByNumber } from '../cues/cueSearch';
import type { CueType } from '../entities';
import { foldText, splitSearchWords } from '../text';
import { isPageOnly } from './pendingPlacement';

export interface CueFilter {
  searchText: string;
  /** Empty for all types. */
  types: CueType[];
  /** Keeps the cues that are not on any words of this draft. */
  isUnplacedOnly: boolean;
}

export const EMPTY_CUE_FILTER: CueFilter = { searchText: '', types: [], isUnplacedOnly: false };

/** Keeps the cues that `searchText` names by number, or whose texts contain each of its words. */
function searchCues(cues: ScriptCue[], searchText: string): ScriptCue[] {
  const words = splitSearchWords(searchText);
  if (words.length === 0) return cues;
  const namedCues = new Set(findCuesByNumber(cues, searchText));
  return cues.filter((cue) => {
    const text = foldText(`${cue.text} ${cue.standbyText} ${cue.location?.quoteText ?? ''}`);
    return (
      namedCues.has(cue) ||
      foldText(cue.number).startsWith(words.join(' ')) ||
      words.every((word) => text.includes(word))
    );
  });
}

export function filterCues(
  cues: readonly ScriptCue[],
  { searchText, types, isUnplacedOnly }: CueFilter,
): ScriptCue[] {
  const candidates = cues.filter(
    ({ type, location }) =>
      (types.length === 0 || types.includes(type)) &&
      (!isUnplacedOnly || location === null || isPageOnly(location)),
  );
  return searchCues(candidates, searchText);
}
