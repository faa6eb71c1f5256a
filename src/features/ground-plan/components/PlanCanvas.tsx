import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Size } from '../../../domain/stage/geometry';
import { PlanLayer } from '../../../shared/stage/PlanLayer';
import { SettledLayer, StageViewportView } from '../../../shared/stage/StageViewportView';
import type { StageTool } from '../../../shared/stage/useStageGesture';
import { getCanvasSize } from '../../../shared/stage/ZoomControls';
import { createTapTool } from '../createTapTool';
import { useBackdropTool } from '../hooks/useBackdropTool';
import type { PlanEditor } from '../hooks/usePlanEditor';
import { usePlanViewport } from '../hooks/usePlanViewport';
import { useScaleTool } from '../hooks/useScaleTool';
import { useShapeTool } from '../hooks/useShapeTool';
import { EditableBackdrop } from './EditableBackdrop';
import { LiveMeasurement } from './LiveMeasurement';
import { RotationOverlay } from './RotationOverlay';
import { ScaleOverlay } from './ScaleOverlay';
import { ShapeOverlay } from './ShapeOverlay';

interface PlanCanvasProps {
  editor: PlanEditor;
  size: Size;
  hasZoomButtons: boolean;
}

export function PlanCanvas({ editor, size, hasZoomButtons }: PlanCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { productionId, plan, scaleMarks } = editor;
  const { backdropFileKey: fileKey, backdropTransform: savedTransform } = plan.groundPlan;
  const isEditingBackdrop = editor.tool === 'backdrop' && fileKey !== null && savedTransform !== null;
  const viewport = usePlanViewport(plan, getCanvasSize(size, hasZoomButtons), isEditingBackdrop);
  const { projection } = viewport;
  const shapes = useShapeTool(editor);
  const backdrop = useBackdropTool(editor);
  const scale = useScaleTool(editor);

  function getActiveTool(): StageTool {
    if (!editor.canEdit) return createTapTool(null);
    if (editor.tool === 'text') return createTapTool(editor.openNewText);
    if (editor.tool === 'backdrop') return scaleMarks ? scale.tool : backdrop.tool;
    return shapes.tool;
  }

  function renderOverlay(): ReactElement {
    if (scaleMarks) return <ScaleOverlay draft={scale.draft} marks={scaleMarks} projection={projection} />;
    if (isEditingBackdrop) {
      return (
        <RotationOverlay
          draft={backdrop.draft}
          savedRotation={savedTransform.rotation}
          projection={projection}
        />
      );
    }
    return <ShapeOverlay draft={shapes.draft} selectedShape={editor.selectedShape} projection={projection} />;
  }

  return (
    <>
      <StageViewportView
        viewport={viewport}
        tool={getActiveTool()}
        label={t('groundPlan.canvas')}
        hasZoomButtons={hasZoomButtons}
      >
        <SettledLayer viewport={viewport}>
          <PlanLayer
            productionId={productionId}
            plan={plan}
            projection={projection}
            backdrop={
              isEditingBackdrop && (
                <EditableBackdrop
                  productionId={productionId}
                  fileKey={fileKey}
                  savedTransform={savedTransform}
                  draft={backdrop.draft}
                  projection={projection}
                />
              )
            }
          />
          {renderOverlay()}
        </SettledLayer>
      </StageViewportView>
      <LiveMeasurement draft={shapes.draft} unit={plan.unit} isSnapping={editor.isSnapping} />
    </>
  );
}
