import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPalette } from '../../domain/stage/palettes';
import { buildPlanScene } from '../../domain/stage/planScene';
import type { Projection } from '../../domain/stage/projection';
import type { StagePlan } from '../../domain/stage/stageData';
import { SceneImageView } from './SceneImageView';
import { getStageLabels } from './stageText';
import { SvgLayer } from './SvgLayer';
import { SvgPrimitives } from './SvgPrimitives';

interface PlanLayerProps {
  productionId: string;
  plan: StagePlan;
  projection: Projection;
  /** Replaces the backdrop, in canvas coordinates and not clipped to the floor. */
  backdrop?: ReactNode;
  /** More SVG elements, over the plan. */
  children?: ReactNode;
}

/** The floor, backdrop, grid, drawn shapes, number line and side names. */
export const PlanLayer = memo(function PlanLayer({
  productionId,
  plan,
  projection,
  backdrop,
  children,
}: PlanLayerProps): ReactElement {
  const { t } = useTranslation();
  const scene = useMemo(
    () => buildPlanScene(plan, projection, getPalette(plan, 'dark'), getStageLabels(t)),
    [plan, projection, t],
  );
  const { x, y, width, height, color } = scene.floor;
  return (
    <>
      <View style={[styles.floor, { left: x, top: y, width, height, backgroundColor: color }]}>
        {!backdrop && scene.backdrop && (
          <SceneImageView
            productionId={productionId}
            hasPlaceholder={projection.detail === 'full'}
            image={{ ...scene.backdrop, x: scene.backdrop.x - x, y: scene.backdrop.y - y }}
          />
        )}
      </View>
      {backdrop}
      <SvgLayer size={projection}>
        <SvgPrimitives primitives={scene.primitives} />
        {children}
      </SvgLayer>
    </>
  );
});

const styles = StyleSheet.create({
  floor: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
