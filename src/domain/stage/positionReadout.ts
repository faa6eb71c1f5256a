import type { LengthUnit, NumberLine } from '../entities';
import { METERS_PER_INCH } from './lengths';
import { countSpacings } from './numberLine';

/** A position rounded as it is read out, so equal readouts have equal text. */
export interface PositionReadout {
  /** The number-line value to a quarter of a spacing: positive is stage left. */
  lateralValue: number;
  /** To 0.1 m, or to 3 inches. */
  upstageMeters: number;
}

export function getPositionReadout(
  position: { x: number; y: number },
  numberLine: NumberLine,
  unit: LengthUnit,
): PositionReadout {
  'worklet';
  const stepMeters = unit === 'm' ? 0.1 : 3 * METERS_PER_INCH;
  return {
    lateralValue: countSpacings(position.x, numberLine, 4) * numberLine.labelStep,
    upstageMeters: Math.round(position.y / stepMeters) * stepMeters,
  };
}
