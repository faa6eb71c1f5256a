import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanShape } from '../../../domain/entities';
import { NUDGE_METERS, translateShape } from '../../../domain/ground-plan/shapes';
import { Chip } from '../../../shared/components/Chip';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { colors } from '../../../shared/constants/theme';
import { describeShape } from '../describeShape';
import type { PlanEditor } from '../hooks/usePlanEditor';
import { NudgeButtons } from './NudgeButtons';
import { PanelCard } from './PanelCard';

const DUPLICATE_NUDGE_COUNT = 5;

export function ShapePanel({ editor, shape }: { editor: PlanEditor; shape: PlanShape }): ReactElement {
  const { t } = useTranslation();
  const { plan } = editor;

  function duplicateShape(): void {
    const distance = DUPLICATE_NUDGE_COUNT * NUDGE_METERS[plan.unit];
    void editor.addShape(translateShape(shape, { x: distance, y: -distance }, plan), { shouldSelect: true });
  }

  return (
    <PanelCard
      title={describeShape(shape, plan.unit)}
      message={t(`groundPlan.selectedHints.${shape.type}`)}
      trailing={
        <>
          <IconOnlyButton
            icon="copy-outline"
            size={20}
            label={t('groundPlan.shape.duplicate')}
            onPress={duplicateShape}
          />
          <IconOnlyButton
            icon="trash-outline"
            size={20}
            color={colors.dangerText}
            label={t('common.delete')}
            onPress={() => editor.deleteShape(shape.id)}
          />
        </>
      }
    >
      <NudgeButtons
        unit={plan.unit}
        onNudge={(offset) =>
          editor.updateShape(shape.id, { points: translateShape(shape, offset, plan).points })
        }
      >
        <Chip
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => editor.setSheet({ type: 'shape', shape, shapeId: shape.id })}
        />
      </NudgeButtons>
    </PanelCard>
  );
}
