import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useDerivedValue } from 'react-native-reanimated';
import type { ChartTool, GestureContext } from '../../../domain/stage/chartGesture';
import { createSceneStyle } from '../../../domain/stage/chartScene';
import type { Size } from '../../../domain/stage/geometry';
import { buildHitTargets, toErasableStroke } from '../../../domain/stage/hitTesting';
import { getStrokeColor } from '../../../domain/stage/palettes';
import { listOnstage, type Subject } from '../../../domain/stage/stageData';
import { PlanLayer } from '../../../shared/stage/PlanLayer';
import { SettledLayer, StageViewportView } from '../../../shared/stage/StageViewportView';
import { useStageViewport } from '../../../shared/stage/useStageViewport';
import { getCanvasSize } from '../../../shared/stage/ZoomControls';
import type { ChartEditor } from '../hooks/useChartEditor';
import { useChartTool } from '../hooks/useChartTool';
import { useEditorPreferences } from '../hooks/useEditorPreferences';
import { useGestureHandlers } from '../hooks/useGestureHandlers';
import { ChartMarker } from './ChartMarker';
import { FloorDrawings } from './FloorDrawings';
import { GestureOverlay } from './GestureOverlay';

export function ChartCanvas({
  editor,
  tool,
  size,
}: {
  editor: ChartEditor;
  tool: ChartTool;
  size: Size;
}): ReactElement {
  const { t } = useTranslation();
  const { data, selection, dragState, isAdjusting } = editor;
  const { productionId, stage, placements, strokes } = data;
  const { selectedIds } = selection;
  const { canvasRef, positions } = dragState;
  const { isPerformerView, hasOutlines, hasZoomButtons, isSnapping, isFingerDrawing } =
    useEditorPreferences();
  const viewport = useStageViewport(stage.plan, getCanvasSize(size, hasZoomButtons), isPerformerView);
  const { projection, fittedProjection, settledZoom } = viewport;
  useEffect(() => dragState.projection.set(projection), [dragState, projection]);

  const sceneStyle = useMemo(() => createSceneStyle(stage, projection, 'dark'), [stage, projection]);
  const targets = useMemo(
    () => buildHitTargets([...stage.setItems, ...stage.performers], placements, sceneStyle),
    [stage, placements, sceneStyle],
  );
  const positionsBySubjectId = useMemo(
    () => Object.fromEntries(targets.map(({ subjectId, x, y }) => [subjectId, { x, y }])),
    [targets],
  );
  const storedPositions = useDerivedValue(() => positionsBySubjectId);
  const erasableStrokes = useMemo(
    () => (tool === 'erase' ? strokes.map(toErasableStroke) : []),
    [tool, strokes],
  );

  const selectedTarget =
    (selectedIds.length === 1 && targets.find(({ subjectId }) => subjectId === selectedIds[0])) || null;
  // A performer's knob would cover their neighbours, so it shows only on request.
  const handleTarget =
    tool === 'move' && (isAdjusting || !selectedTarget?.isPerformer) ? selectedTarget : null;
  const context: GestureContext = {
    chartId: data.chartWindow.chart.id,
    tool,
    targets,
    selectedIds,
    handleTarget,
    strokes: erasableStrokes,
    snapNumberLine: isSnapping ? stage.plan.groundPlan.numberLine : null,
    isFingerDrawing,
    isZoomed: settledZoom.scale > 1,
  };
  const handlers = useGestureHandlers(editor, context, sceneStyle);
  const { tool: stageTool, gesture } = useChartTool(context, dragState, handlers);

  function renderMarkers(subjects: Subject[]): ReactElement[] {
    return listOnstage(subjects, placements).map(({ subject, placement: { rotation, facing } }) => (
      <ChartMarker
        key={subject.id}
        {...{ productionId, subject, rotation, facing, sceneStyle, fittedProjection, storedPositions }}
        isSelected={selectedIds.includes(subject.id)}
        zoomScale={settledZoom.scale}
        dragPositions={positions}
      />
    ));
  }

  return (
    <Animated.View ref={canvasRef} collapsable={false}>
      <StageViewportView
        viewport={viewport}
        tool={stageTool}
        label={t('charts.canvas')}
        hasZoomButtons={hasZoomButtons}
      >
        <SettledLayer viewport={viewport}>
          <PlanLayer productionId={productionId} plan={stage.plan} projection={projection} />
        </SettledLayer>
        {renderMarkers(stage.setItems)}
        <SettledLayer viewport={viewport}>
          <FloorDrawings
            key={context.chartId}
            data={data}
            hasOutlines={hasOutlines}
            hiddenStrokeIds={handlers.erasedStrokeIds}
            sceneStyle={sceneStyle}
          />
          <GestureOverlay
            gesture={gesture}
            projection={projection}
            guideTarget={selectedTarget?.isPerformer ? selectedTarget : null}
            handleTarget={handleTarget}
            strokeColor={getStrokeColor(handlers.strokeColor, sceneStyle.palette)}
          />
        </SettledLayer>
        {renderMarkers(stage.performers)}
      </StageViewportView>
    </Animated.View>
  );
}
