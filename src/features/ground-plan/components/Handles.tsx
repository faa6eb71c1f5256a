import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Point } from '../../../domain/stage/geometry';
import { toScreenPoint, type Projection } from '../../../domain/stage/projection';
import { colors } from '../../../shared/constants/theme';
import { LivePath } from '../../../shared/stage/LivePath';

const BORDER_WIDTH = 3;

interface HandlesProps {
  /** Metres. */
  points: DerivedValue<Point[]>;
  projection: Projection;
  diameter: number;
}

/** Discs to drag, drawn as the round caps of segments too short to see. Goes inside an `Svg`. */
export function Handles({ points, projection, diameter }: HandlesProps): ReactElement {
  const path = useDerivedValue(() =>
    points
      .get()
      .map((point) => toScreenPoint(point, projection))
      .map(({ x, y }) => `M${x} ${y}h0.1`)
      .join(''),
  );
  return (
    <>
      <LivePath path={path} stroke={colors.accentFill} strokeWidth={diameter} />
      <LivePath path={path} stroke={colors.textOnAccent} strokeWidth={diameter - 2 * BORDER_WIDTH} />
    </>
  );
}
