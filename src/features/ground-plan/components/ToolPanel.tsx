import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildCenteredShape, getStageCenter, type Shape } from '../../../domain/ground-plan/shapes';
import { Chip } from '../../../shared/components/Chip';
import { ImageSourceChips } from '../../../shared/images/ImageSourceChips';
import type { ImageImport } from '../../../shared/images/useImageImport';
import type { PlanEditor } from '../hooks/usePlanEditor';
import { BackdropPanel } from './BackdropPanel';
import { PanelCard } from './PanelCard';
import { ShapePanel } from './ShapePanel';

/** Says what the active tool does, and offers the same by button. */
export function ToolPanel({
  editor,
  imageImport,
}: {
  editor: PlanEditor;
  imageImport: ImageImport;
}): ReactElement {
  const { t } = useTranslation();
  const { plan, tool, selectedShape } = editor;
  const { backdropTransform } = plan.groundPlan;

  function addCenteredShape(type: Shape['type']): void {
    if (type === 'text') editor.openNewText(getStageCenter(plan));
    else void editor.addShape(buildCenteredShape(type, plan, plan.unit), { shouldSelect: true });
  }

  if (selectedShape) return <ShapePanel editor={editor} shape={selectedShape} />;
  if (tool === 'backdrop' && backdropTransform)
    return <BackdropPanel editor={editor} transform={backdropTransform} />;

  if (tool !== 'select' && tool !== 'backdrop') {
    return (
      <PanelCard title={t(`groundPlan.tools.${tool}`)} message={t(`groundPlan.drawHints.${tool}`)}>
        <Chip icon="add" label={t('groundPlan.shape.addAtCenter')} onPress={() => addCenteredShape(tool)} />
      </PanelCard>
    );
  }

  if (!backdropTransform && (tool === 'backdrop' || plan.shapes.length === 0)) {
    const state = tool === 'backdrop' ? 'noBackdrop' : 'empty';
    return (
      <PanelCard title={t(`groundPlan.${state}.title`)} message={t(`groundPlan.${state}.message`)}>
        <ImageSourceChips imageImport={imageImport} />
      </PanelCard>
    );
  }

  return (
    <PanelCard
      title={t('groundPlan.shape.count', { count: plan.shapes.length })}
      message={t('groundPlan.selectHint', { count: plan.shapes.length })}
    >
      {plan.shapes.length > 0 && (
        <Chip
          icon="list"
          label={t('groundPlan.shape.list')}
          onPress={() => editor.setSheet({ type: 'shapeList' })}
        />
      )}
      {backdropTransform && (
        <Chip
          icon="image-outline"
          label={t('groundPlan.backdrop.adjust')}
          onPress={() => editor.chooseTool('backdrop')}
        />
      )}
    </PanelCard>
  );
}
