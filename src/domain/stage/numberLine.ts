import type { NumberLine } from '../entities';

interface NumberLineTick {
  /** Metres from the centre line. */
  x: number;
  /** Signed in both label styles: positive is stage left. */
  value: number;
  /** Null where the label would crowd its neighbours. */
  label: string | null;
}

/** Absorbs floating-point error in a count of spacings, such as 0.15 / 0.1 = 1.4999999999999998. */
const SPACING_COUNT_TOLERANCE = 1e-9;
const LABEL_INTERVALS = [1, 2, 5, 10, 20, 50, 100, 200, 500];
const MAX_LABEL_INTERVAL = 1000;

/**
 * Returns the distance of `x` from zero in spacings, to the nearest 1 / `divisionCount`. Halves
 * round away from zero so that mirrored positions give results of equal magnitude.
 */
export function countSpacings(x: number, numberLine: NumberLine, divisionCount: number): number {
  'worklet';
  const divisions = ((x - numberLine.zeroX) / numberLine.spacing) * divisionCount;
  const magnitude = Math.round(Math.abs(divisions) + SPACING_COUNT_TOLERANCE) / divisionCount;
  return divisions < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns the signed number of the mark nearest to `x`. */
export function getNumberLineLabel(x: number, numberLine: NumberLine): number {
  'worklet';
  return countSpacings(x, numberLine, 1) * numberLine.labelStep;
}

/** Returns the multiple of `spacing / divisionCount` from zero that is nearest to `x`, in metres. */
export function snapToNumberLine(x: number, numberLine: NumberLine, divisionCount: number): number {
  'worklet';
  return numberLine.zeroX + countSpacings(x, numberLine, divisionCount) * numberLine.spacing;
}

function formatTickLabel(value: number, labelStyle: NumberLine['labelStyle']): string {
  return value < 0 && labelStyle === 'signed' ? `−${-value}` : String(Math.abs(value));
}

/**
 * Lists the marks on a stage of `stageWidth` by ascending x, whether or not the line is visible.
 * Labels are thinned symmetrically about zero until they are `minLabelDistanceMeters` apart.
 */
export function listNumberLineTicks(
  stageWidth: number,
  numberLine: NumberLine,
  minLabelDistanceMeters: number = 0,
): NumberLineTick[] {
  const { zeroX, spacing, labelStyle } = numberLine;
  const firstIndex = Math.ceil((-stageWidth / 2 - zeroX) / spacing - SPACING_COUNT_TOLERANCE);
  const lastIndex = Math.floor((stageWidth / 2 - zeroX) / spacing + SPACING_COUNT_TOLERANCE);
  const labelInterval =
    LABEL_INTERVALS.find((interval) => interval * spacing >= minLabelDistanceMeters) ?? MAX_LABEL_INTERVAL;
  const ticks: NumberLineTick[] = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    const x = zeroX + index * spacing;
    const value = getNumberLineLabel(x, numberLine);
    ticks.push({ x, value, label: index % labelInterval === 0 ? formatTickLabel(value, labelStyle) : null });
  }
  return ticks;
}
