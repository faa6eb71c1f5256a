import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackdropTransform } from '../../../domain/entities';
import { rotateBackdrop, translateBackdrop } from '../../../domain/ground-plan/backdrop';
import { Chip } from '../../../shared/components/Chip';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import type { PlanEditor } from '../hooks/usePlanEditor';
import { NudgeButtons } from './NudgeButtons';
import { PanelCard } from './PanelCard';

/** By the number of marks so far. */
const SCALE_HINTS = ['firstPoint', 'secondPoint'] as const;

export function BackdropPanel({
  editor,
  transform,
}: {
  editor: PlanEditor;
  transform: BackdropTransform;
}): ReactElement {
  const { t } = useTranslation();
  const { plan, scaleMarks, setScaleMarks, transformBackdrop } = editor;

  if (scaleMarks) {
    const [first, second] = scaleMarks;
    const message = t(`groundPlan.scale.${SCALE_HINTS[scaleMarks.length] ?? 'adjust'}`);
    return (
      <PanelCard title={t('groundPlan.scale.title')} message={message}>
        <Chip label={t('common.cancel')} onPress={() => setScaleMarks(null)} />
        {first && second && (
          <Chip
            icon="keypad-outline"
            label={t('groundPlan.scale.enterDistance')}
            onPress={() => editor.setSheet({ type: 'backdropScale', transform, marks: [first, second] })}
          />
        )}
      </PanelCard>
    );
  }

  return (
    <PanelCard
      title={t('groundPlan.tools.backdrop')}
      message={t('groundPlan.backdrop.hint')}
      trailing={<Chip icon="resize" label={t('groundPlan.scale.title')} onPress={() => setScaleMarks([])} />}
    >
      <NudgeButtons
        unit={plan.unit}
        onNudge={(offset) => transformBackdrop(translateBackdrop(transform, offset))}
      >
        <IconOnlyButton
          icon="refresh"
          size={22}
          label={t('groundPlan.backdrop.rotate')}
          onPress={() => transformBackdrop(rotateBackdrop(transform, transform.rotation + 90, plan))}
        />
        <IconOnlyButton
          icon="ellipsis-horizontal-circle-outline"
          label={t('groundPlan.backdrop.more')}
          onPress={() => editor.setSheet({ type: 'backdropMenu', transform })}
        />
      </NudgeButtons>
    </PanelCard>
  );
}
