import type { LengthUnit } from '../../../domain/entities';
import type { Point } from '../../../domain/stage/geometry';
import type { LengthRange } from '../../../domain/stage/lengths';
import { useLengthInput, type LengthInput } from '../../../shared/hooks/useLengthInput';

interface PointInput {
  x: LengthInput;
  y: LengthInput;
  hasChanged: boolean;
  /** Shows any errors, and returns the point if there are none. */
  validate: () => Point | null;
}

export function usePointInput(
  initialPoint: Point | undefined,
  unit: LengthUnit,
  range: LengthRange,
): PointInput {
  const xInput = useLengthInput(initialPoint?.x ?? null, unit, range);
  const yInput = useLengthInput(initialPoint?.y ?? null, unit, range);
  return {
    x: xInput,
    y: yInput,
    hasChanged: xInput.hasChanged || yInput.hasChanged,
    validate: () => {
      const x = xInput.validate();
      const y = yInput.validate();
      return x === null || y === null ? null : { x, y };
    },
  };
}
