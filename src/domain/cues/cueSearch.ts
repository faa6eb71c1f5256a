import type { CueType } from '../entities';
import { normalizeCueNumber, parseCueNumber, type NumberedCue } from './cueNumbers';

const TYPE_PREFIXES: [RegExp, CueType][] = [
  [/^\s*(?:LQ|LX)/i, 'light'],
  [/^\s*(?:SQ|SFX)/i, 'sound'],
];

/** Returns the cues that `text` names. "5" names LQ 5, SQ 5 and Fly 5, and "LQ 5" only the first. */
export function findCuesByNumber<Item extends NumberedCue>(cues: readonly Item[], text: string): Item[] {
  if (text.trim() === '') return [];
  const namedType = TYPE_PREFIXES.find(([prefix]) => prefix.test(text))?.[1];
  const matches = cues.filter(
    (cue) =>
      normalizeCueNumber(cue.type, cue.number) === normalizeCueNumber(cue.type, text) ||
      (cue.type === 'other' && parseCueNumber(cue)?.value === Number(text)),
  );
  return matches.filter(
    (cue) =>
      !namedType ||
      cue.type === namedType ||
      normalizeCueNumber('other', cue.number) === normalizeCueNumber('other', text),
  );
}
