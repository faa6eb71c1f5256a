import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { ChipRow } from '../../../shared/components/ChipRow';
import type { PlanEditor } from '../hooks/usePlanEditor';

export function PlanSettingChips({ editor }: { editor: PlanEditor }): ReactElement {
  const { t } = useTranslation();
  const { canEdit, isSnapping, setSheet } = editor;
  return (
    <ChipRow>
      <Chip
        icon="resize"
        label={t('groundPlan.stageSize.title')}
        isDisabled={!canEdit}
        onPress={() => setSheet({ type: 'stageSize' })}
      />
      <Chip
        icon="barcode-outline"
        label={t('groundPlan.numberLine.title')}
        isDisabled={!canEdit}
        onPress={() => setSheet({ type: 'numberLine' })}
      />
      {canEdit && (
        <Chip
          icon="magnet-outline"
          label={t('groundPlan.snap')}
          isSelected={isSnapping}
          onPress={() => editor.setIsSnapping(!isSnapping)}
        />
      )}
    </ChipRow>
  );
}
