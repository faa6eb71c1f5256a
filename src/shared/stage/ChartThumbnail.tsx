import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildThumbnailPrimitives, createSceneStyle } from '../../domain/stage/chartScene';
import { fitStage } from '../../domain/stage/projection';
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

/** Decorative: the control around it carries the chart's name. */
export const ChartThumbnail = memo(function ChartThumbnail({
  productionId,
  chartId,
  width,
  highlightedSubjectId,
}: ChartThumbnailProps): ReactElement {
  const stage = useStageData(productionId);
  const placements = useLocalQuery(getChartRowsQuery('placement', productionId, chartId));
  const size = { width, height: Math.round(width * THUMBNAIL_ASPECT_RATIO) };
  if (!stage) return <View style={size} />;
  const style = createSceneStyle(stage, fitStage(stage.plan, size, { detail: 'thumbnail' }), 'dark');
  return (
    <View aria-hidden style={[styles.thumbnail, size]}>
      <PlanLayer productionId={productionId} plan={stage.plan} projection={style.projection}>
        <SvgPrimitives
          primitives={buildThumbnailPrimitives(stage, placements ?? [], style, highlightedSubjectId)}
        />
      </PlanLayer>
    </View>
  );
});

const styles = StyleSheet.create({ thumbnail: { overflow: 'hidden', pointerEvents: 'none' } });
