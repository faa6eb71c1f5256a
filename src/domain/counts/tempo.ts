import { clamp } from '../numbers';

/** In counts a minute. */
export const TEMPO_LIMITS = { minimum: 20, maximum: 300 } as const;
export const DEFAULT_TEMPO = 120;

const MILLISECONDS_PER_MINUTE = 60_000;
const MAX_TAP_COUNT = 8;

export function getCountDurationMs(tempo: number): number {
  return MILLISECONDS_PER_MINUTE / tempo;
}

/** Returns null unless `text` is a whole number within `TEMPO_LIMITS`. */
export function parseTempo(text: string): number | null {
  const tempo = Number(text);
  return Number.isInteger(tempo) && tempo >= TEMPO_LIMITS.minimum && tempo <= TEMPO_LIMITS.maximum
    ? tempo
    : null;
}

/** Keeps the latest taps. A pause longer than a count at the slowest tempo starts a new series. */
export function appendTap(tapTimesMs: number[], timeMs: number): number[] {
  const isNewSeries = timeMs - (tapTimesMs.at(-1) ?? timeMs) > getCountDurationMs(TEMPO_LIMITS.minimum);
  return isNewSeries ? [timeMs] : [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** Returns null until there are two taps. */
export function getTappedTempo(tapTimesMs: number[]): number | null {
  if (tapTimesMs.length < 2) return null;
  const meanIntervalMs = (tapTimesMs.at(-1)! - tapTimesMs[0]!) / (tapTimesMs.length - 1);
  return clamp(
    Math.round(MILLISECONDS_PER_MINUTE / meanIntervalMs),
    TEMPO_LIMITS.minimum,
    TEMPO_LIMITS.maximum,
  );
}
