import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Point } from '../../../domain/stage/geometry';
import { buildPolylinePath } from '../../../domain/stage/primitives';
import { toScreenPoint, type Projection } from '../../../domain/stage/projection';
import { colors } from '../../../shared/constants/theme';
import { LivePath } from '../../../shared/stage/LivePath';
import { SvgLayer } from '../../../shared/stage/SvgLayer';

const ARM_LENGTH = 12;

interface ScaleOverlayProps {
  draft: SharedValue<Point[] | null>;
  marks: Point[];
  projection: Projection;
}

/** A cross on each scale mark, and the line between them. */
export function ScaleOverlay({ draft, marks, projection }: ScaleOverlayProps): ReactElement {
  const points = useDerivedValue(() => (draft.get() ?? marks).map((mark) => toScreenPoint(mark, projection)));
  const linePath = useDerivedValue(() => buildPolylinePath(points.get()));
  const crossPath = useDerivedValue(() =>
    points
      .get()
      .map(({ x, y }) => `M${x - ARM_LENGTH} ${y}H${x + ARM_LENGTH}M${x} ${y - ARM_LENGTH}V${y + ARM_LENGTH}`)
      .join(''),
  );
  return (
    <SvgLayer size={projection}>
      <LivePath path={linePath} stroke={colors.accentFill} strokeWidth={2} strokeDasharray={[5, 5]} />
      <LivePath path={crossPath} stroke={colors.textOnAccent} strokeWidth={6} />
      <LivePath path={crossPath} stroke={colors.accentFill} strokeWidth={2.5} />
    </SvgLayer>
  );
}
