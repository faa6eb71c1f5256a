import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildThumbnailPrimitives, createSceneStyle, type SceneStyle } from '../../domain/stage/chartScene';
import { fitStage } from '../../domain/stage/projection';
import type { StageData } from '../../domain/stage/stageData';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { PlanLayer } from './PlanLayer';
import { getChartRowsQuery, useStageData } from './stageQueries';
import { SvgPrimitives } from './SvgPrimitives';

/** Height over width. It is fixed so that a list can be laid out before the stage is read. */
export const THUMBNAIL_ASPECT_RATIO = 0.72;

interface ChartThumbnailProps {
  productionId: string;
  /** Null draws the plan alone. */
  chartId: string | null;
  width: number;
  highlightedSubjectId?: string;
}

type SubjectDotsProps = Omit<ChartThumbnailProps, 'width'> & { stage: StageData; sceneStyle: SceneStyle };

/** Reads the placements itself, so that their arrival does not render the plan again. */
function SubjectDots({
  productionId,
  chartId,
  highlightedSubjectId,
  stage,
  sceneStyle,
}: SubjectDotsProps): ReactElement {
  const placements = useLocalQuery(getChartRowsQuery('placement', productionId, chartId));
  return (
    <SvgPrimitives
      primitives={buildThumbnailPrimitives(stage, placements ?? [], sceneStyle, highlightedSubjectId)}
    />
  );
}

/** Decorative: the control around it carries the chart's name. */
export const ChartThumbnail = memo(function ChartThumbnail({
  width,
  ...dotProps
}: ChartThumbnailProps): ReactElement {
  const { productionId } = dotProps;
  const stage = useStageData(productionId);
  const height = Math.round(width * THUMBNAIL_ASPECT_RATIO);
  const sceneStyle = useMemo(
    () =>
      stage &&
      createSceneStyle(stage, fitStage(stage.plan, { width, height }, { detail: 'thumbnail' }), 'dark'),
    [stage, width, height],
  );
  return (
    <View aria-hidden style={[styles.thumbnail, { width, height }]}>
      {stage && sceneStyle && (
        <PlanLayer productionId={productionId} plan={stage.plan} projection={sceneStyle.projection}>
          <SubjectDots {...dotProps} stage={stage} sceneStyle={sceneStyle} />
        </PlanLayer>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ thumbnail: { overflow: 'hidden', pointerEvents: 'none' } });
