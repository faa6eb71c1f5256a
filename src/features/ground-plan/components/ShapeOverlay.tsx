import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { getOutlineShape } from '../../../domain/ground-plan/hitTesting';
import { listHandles, type Shape } from '../../../domain/ground-plan/shapes';
import { buildPlanShapePath } from '../../../domain/stage/planScene';
import type { Projection } from '../../../domain/stage/projection';
import { colors } from '../../../shared/constants/theme';
import { LivePath } from '../../../shared/stage/LivePath';
import { SvgLayer } from '../../../shared/stage/SvgLayer';
import { Handles } from './Handles';

interface ShapeOverlayProps {
  draft: SharedValue<Shape | null>;
  selectedShape: Shape | null;
  projection: Projection;
}

/** Outlines the shape being dragged, or else the selected one, with its handles. */
export function ShapeOverlay({ draft, selectedShape, projection }: ShapeOverlayProps): ReactElement {
  const outlinePath = useDerivedValue(() => {
    const shape = draft.get() ?? selectedShape;
    return shape ? buildPlanShapePath(getOutlineShape(shape, projection), projection) : '';
  });
  const handles = useDerivedValue(() => {
    const shape = draft.get() ?? selectedShape;
    return shape ? listHandles(shape) : [];
  });
  return (
    <SvgLayer size={projection}>
      <LivePath path={outlinePath} stroke={colors.accent} strokeWidth={2.5} />
      <Handles points={handles} projection={projection} diameter={16} />
    </SvgLayer>
  );
}
