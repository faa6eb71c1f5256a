import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G } from 'react-native-svg';
import { buildChartScene, createSceneStyle } from '../../domain/stage/chartScene';
import { fitStage, getSceneHeight } from '../../domain/stage/projection';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { MarkerParts } from './MarkerParts';
import { markerStyles } from './markerStyles';
import { PlanLayer } from './PlanLayer';
import { getChartRowsQuery, getChartWindowQuery, useStageData } from './stageQueries';
import { getChartCaption } from './stageText';
import { SvgLayer } from './SvgLayer';
import { SvgPrimitives } from './SvgPrimitives';

interface StaticChartProps {
  productionId: string;
  chartId: string;
  width: number;
  /** Defaults to the height at which the stage fills `width`. */
  height?: number;
}

/** A full chart that takes no touches. */
export const StaticChart = memo(function StaticChart({
  productionId,
  chartId,
  width,
  height,
}: StaticChartProps): ReactElement {
  const { t } = useTranslation();
  const stage = useStageData(productionId);
  const chartWindow = useLocalQuery(getChartWindowQuery(productionId, chartId));
  const previousChartId = chartWindow?.previousCharts[0]?.id ?? null;
  const placements = useLocalQuery(getChartRowsQuery('placement', productionId, chartId)) ?? [];
  const strokes = useLocalQuery(getChartRowsQuery('stroke', productionId, chartId)) ?? [];
  const previousPlacements = useLocalQuery(getChartRowsQuery('placement', productionId, previousChartId));
  if (!stage) return <View style={{ width, height }} />;

  const size = { width, height: height ?? getSceneHeight(stage.plan, width, 'full') };
  const style = createSceneStyle(stage, fitStage(stage.plan, size), 'dark');
  const scene = buildChartScene(stage, { placements, strokes }, style, previousPlacements);
  const label = chartWindow ? getChartCaption(t, chartWindow.chart) : t('common.loading');
  return (
    <View accessible role="img" aria-label={label} style={[styles.chart, size]}>
      <PlanLayer productionId={productionId} plan={stage.plan} projection={style.projection} />
      {scene.setItems.map(({ subjectId, x, y, parts }) => (
        <View key={subjectId} style={[markerStyles.origin, { left: x, top: y }]}>
          <MarkerParts productionId={productionId} parts={parts} />
        </View>
      ))}
      <SvgLayer size={size}>
        <SvgPrimitives primitives={scene.primitives} />
        {scene.performers.flatMap(({ subjectId, x, y, parts }) =>
          parts.map(({ shape, rotation }) => (
            <G key={subjectId + shape.key} transform={`translate(${x} ${y}) rotate(${rotation})`}>
              <SvgPrimitives primitives={shape.primitives} />
            </G>
          )),
        )}
      </SvgLayer>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { overflow: 'hidden', pointerEvents: 'none' },
});
