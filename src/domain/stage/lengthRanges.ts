import { LIMITS } from '../limits';
import type { LengthRange } from './lengths';

/** What each length field accepts. Every range lies within the API's. */
export const LENGTH_RANGES = {
  stageSide: { minMeters: LIMITS.minStageMeters, maxMeters: LIMITS.maxStageMeters },
  objectSide: { minMeters: 0.01, maxMeters: LIMITS.maxStageMeters },
  numberLineSpacing: { minMeters: 0.05, maxMeters: LIMITS.maxStageMeters },
  backdropSide: { minMeters: 0.02, maxMeters: 1000 },
  coordinate: { minMeters: -1000, maxMeters: 1000 },
} as const satisfies Record<string, LengthRange>;
