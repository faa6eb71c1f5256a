import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../domain/numbers';
import { createSceneStyle } from '../../domain/stage/chartScene';
import type { Size } from '../../domain/stage/geometry';
import { getStrokeColor } from '../../domain/stage/palettes';
import { buildPolylinePath, type PathPrimitive } from '../../domain/stage/primitives';
import { fitStage, toScreenPoint } from '../../domain/stage/projection';
import { getPose, type Pose } from '../../domain/stage/routes';
import type { StageData } from '../../domain/stage/stageData';
import { PlanLayer } from './PlanLayer';
import { PlaybackMarker } from './PlaybackMarker';
import { useStageData } from './stageQueries';
import { SvgLayer } from './SvgLayer';
import { SvgPrimitives } from './SvgPrimitives';
import { getTransitionCount, useNearbyRoutes } from './useNearbyRoutes';

interface ChartPlaybackProps extends Size {
  productionId: string;
  chartIds: readonly string[];
  /** An index into `chartIds`: at 1.5 everyone is halfway from the second chart to the third. */
  progress: SharedValue<number>;
  isPerformerView?: boolean;
}

function PlaybackCanvas({
  productionId,
  stage,
  chartIds,
  progress,
  width,
  height,
  isPerformerView,
}: ChartPlaybackProps & { stage: StageData }): ReactElement {
  const { t } = useTranslation();
  const sceneStyle = useMemo(
    () => createSceneStyle(stage, fitStage(stage.plan, { width, height }, { isPerformerView }), 'dark'),
    [stage, width, height, isPerformerView],
  );
  const { projection, palette } = sceneStyle;

  const lastIndex = Math.max(0, getTransitionCount(chartIds.length) - 1);
  const liveIndex = useDerivedValue(() => clamp(Math.floor(progress.get()), 0, lastIndex));
  const [currentIndex, setCurrentIndex] = useState<number | null>(null);
  useAnimatedReaction(
    () => liveIndex.get(),
    (index) => scheduleOnRN(setCurrentIndex, index),
  );
  const transitions = useNearbyRoutes(productionId, chartIds, currentIndex, stage.plan);

  const poses = useDerivedValue(() => {
    const index = clamp(Math.floor(progress.get()), 0, lastIndex);
    const fraction = progress.get() - index;
    const posesBySubjectId: Record<string, Pose> = {};
    for (const [subjectId, route] of Object.entries(transitions[index] ?? {})) {
      const pose = getPose(route, fraction);
      const { x, y } = toScreenPoint(pose, projection);
      posesBySubjectId[subjectId] = { x, y, opacity: pose.opacity, rotation: pose.rotation };
    }
    return posesBySubjectId;
  });

  const routes = (currentIndex !== null && transitions[currentIndex]) || {};
  const paths = stage.performers.flatMap(({ id, color }): PathPrimitive[] => {
    if (!routes[id]?.followsStroke) return [];
    const path = buildPolylinePath(routes[id].points.map((point) => toScreenPoint(point, projection)));
    return [{ type: 'path', path, stroke: getStrokeColor(color, palette), strokeWidth: 1.5, dashes: [1, 5] }];
  });
  return (
    <View
      accessible
      role="img"
      aria-label={t('charts.playback.canvas')}
      style={[styles.canvas, { width, height }]}
    >
      <PlanLayer productionId={productionId} plan={stage.plan} projection={projection} />
      <SvgLayer size={projection}>
        <SvgPrimitives primitives={paths} />
      </SvgLayer>
      {[...stage.setItems, ...stage.performers].map((subject) => (
        <PlaybackMarker
          key={subject.id}
          productionId={productionId}
          subject={subject}
          facing={routes[subject.id]?.facing ?? null}
          sceneStyle={sceneStyle}
          poses={poses}
        />
      ))}
    </View>
  );
}

/** Moves the markers from chart to chart on the UI thread. It has no controls of its own. */
export const ChartPlayback = memo(function ChartPlayback(props: ChartPlaybackProps): ReactElement {
  const stage = useStageData(props.productionId);
  if (!stage) return <View style={{ width: props.width, height: props.height }} />;
  return <PlaybackCanvas {...props} stage={stage} />;
});

const styles = StyleSheet.create({ canvas: { overflow: 'hidden', pointerEvents: 'none' } });
