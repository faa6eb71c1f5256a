import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import type { BackdropTransform } from '../../../domain/entities';
import { getRotationHandle } from '../../../domain/ground-plan/backdrop';
import { getStageCenter } from '../../../domain/ground-plan/shapes';
import { getDistance } from '../../../domain/stage/geometry';
import { toScreenPoint, type Projection } from '../../../domain/stage/projection';
import { colors } from '../../../shared/constants/theme';
import { SvgLayer } from '../../../shared/stage/SvgLayer';
import { Handles } from './Handles';

interface RotationOverlayProps {
  draft: SharedValue<BackdropTransform | null>;
  savedRotation: number;
  projection: Projection;
}

/** The handle that turns the backdrop, on the circle that it travels. */
export function RotationOverlay({ draft, savedRotation, projection }: RotationOverlayProps): ReactElement {
  const handles = useDerivedValue(() => [
    getRotationHandle(draft.get()?.rotation ?? savedRotation, projection),
  ]);
  const center = toScreenPoint(getStageCenter(projection), projection);
  const radius = getDistance(center, toScreenPoint(getRotationHandle(0, projection), projection));
  return (
    <SvgLayer size={projection}>
      <Circle
        cx={center.x}
        cy={center.y}
        r={radius}
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeDasharray={[4, 5]}
      />
      <Handles points={handles} projection={projection} diameter={22} />
    </SvgLayer>
  );
}
