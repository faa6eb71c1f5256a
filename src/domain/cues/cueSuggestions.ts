import { compareSelections, type ScriptRegion, type ScriptSelection } from '../anchors/anchorLocations';
import type { CueType } from '../entities';
import { formatCueNumber, parseCueNumber, type NumberedCue, type ParsedCueNumber } from './cueNumbers';

export type ExistingCue = NumberedCue & { id: string; location: ScriptRegion | null };

export interface PointCueSuggestion {
  number: string;
  /** The existing numbers on either side of it, as they were typed. */
  lowerNumber: string | null;
  upperNumber: string | null;
}

const FIRST_NUMBERS: Record<CueType, string> = { light: 'LQ 1', sound: 'SQ 1', other: 'Q 1' };
const MAX_DECIMAL_COUNT = 6;

/** Returns the value nearest the middle of `lower` and `upper` among those with the fewest decimals. */
function getValueBetween(lower: number, upper: number): number {
  const middle = (lower + upper) / 2;
  for (let decimalCount = 1; decimalCount <= MAX_DECIMAL_COUNT; decimalCount++) {
    const value = Number(middle.toFixed(decimalCount));
    if (value > lower && value < upper) return value;
  }
  return middle;
}

/** Returns the cue of `origin`'s series that is nearest to it in `direction`, or null. */
function findAdjacentNumber(
  cues: readonly NumberedCue[],
  origin: ParsedCueNumber,
  direction: 1 | -1,
): { number: string; value: number } | null {
  let adjacent: { number: string; value: number } | null = null;
  for (const cue of cues) {
    const parsed = parseCueNumber(cue);
    if (parsed?.series !== origin.series || (parsed.value - origin.value) * direction <= 0) continue;
    if (!adjacent || (parsed.value - adjacent.value) * direction < 0) {
      adjacent = { number: cue.number, value: parsed.value };
    }
  }
  return adjacent;
}

function getWholeValueBeside(value: number, direction: 1 | -1): number {
  return direction === 1 ? Math.floor(value) + 1 : Math.ceil(value) - 1;
}

/** Returns the next whole number in `direction` if it is free and allowed, and otherwise a point number. */
function suggestNumberBeside(
  cues: readonly NumberedCue[],
  origin: ParsedCueNumber,
  direction: 1 | -1,
  allowsWholeNumber: boolean,
): string {
  const wholeValue = getWholeValueBeside(origin.value, direction);
  const adjacentValue = findAdjacentNumber(cues, origin, direction)?.value ?? direction * Infinity;
  const isWholeValueFree = (adjacentValue - wholeValue) * direction > 0;
  if (allowsWholeNumber && isWholeValueFree && wholeValue > 0) return formatCueNumber(origin, wholeValue);
  const limit = isWholeValueFree ? wholeValue : adjacentValue;
  return formatCueNumber(
    origin,
    getValueBetween(Math.min(origin.value, limit), Math.max(origin.value, limit)),
  );
}

/** Nothing comes before cue 0 or cue A. */
function isAboveSeriesMinimum({ value, isLettered }: ParsedCueNumber): boolean {
  return value > (isLettered ? 1 : 0);
}

/** Suggests a free number for a new cue at `selection`. The placed `cues` must be in calling order. */
export function suggestCueNumber(
  cues: readonly ExistingCue[],
  type: CueType,
  selection: ScriptSelection,
): string {
  const cuesOfType = cues.filter((cue) => cue.type === type);
  let previous: ParsedCueNumber | null = null;
  let next: ParsedCueNumber | null = null;
  for (const cue of cuesOfType) {
    if (!cue.location) continue;
    if (compareSelections(cue.location, selection) <= 0) previous = parseCueNumber(cue) ?? previous;
    else next ??= parseCueNumber(cue);
  }
  if (previous) return suggestNumberBeside(cuesOfType, previous, 1, true);
  if (next) return suggestNumberBeside(cuesOfType, next, isAboveSeriesMinimum(next) ? -1 : 1, true);
  const first = parseCueNumber({ type, number: FIRST_NUMBERS[type] })!;
  return suggestNumberBeside(cuesOfType, { ...first, value: 0 }, 1, true);
}

/**
 * Suggests a free point number beside that of `duplicate`, on the side where `selection` is in the
 * script. Returns null if the number has no order.
 */
export function suggestPointCue(
  cues: readonly NumberedCue[],
  duplicate: ExistingCue,
  selection: ScriptSelection | null,
): PointCueSuggestion | null {
  const origin = parseCueNumber(duplicate);
  if (!origin) return null;
  const isEarlier = selection && duplicate.location && compareSelections(selection, duplicate.location) < 0;
  const direction = isEarlier && isAboveSeriesMinimum(origin) ? -1 : 1;
  const number = suggestNumberBeside(cues, origin, direction, false);
  const adjacentNumber = findAdjacentNumber(cues, origin, direction)?.number ?? null;
  return direction === 1
    ? { number, lowerNumber: duplicate.number, upperNumber: adjacentNumber }
    : { number, lowerNumber: adjacentNumber, upperNumber: duplicate.number };
}
