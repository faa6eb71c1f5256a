import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateStage, type StageFields } from '../../../database/repositories/groundPlan';
import { pickChangedFields } from '../../../domain/fields';
import { LENGTH_RANGES } from '../../../domain/stage/lengthRanges';
import { AppText } from '../../../shared/components/AppText';
import { FormSheet } from '../../../shared/components/FormSheet';
import { FieldPair, LengthField } from '../../../shared/components/LengthField';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { useLengthInput } from '../../../shared/hooks/useLengthInput';
import { useSave } from '../../../shared/hooks/useSave';

const UNITS = ['m', 'ft'] as const;

interface StageSizeSheetProps {
  productionId: string;
  stage: StageFields;
  onClose: () => void;
}

export function StageSizeSheet({ productionId, stage, onClose }: StageSizeSheetProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const [initial] = useState(stage);
  const [unit, setUnit] = useState(initial.unit);
  const width = useLengthInput(initial.stageWidth, unit, LENGTH_RANGES.stageSide);
  const depth = useLengthInput(initial.stageDepth, unit, LENGTH_RANGES.stageSide);

  async function saveStage(): Promise<boolean> {
    const stageWidth = width.validate();
    const stageDepth = depth.validate();
    if (stageWidth === null || stageDepth === null) return false;
    return save((store) =>
      updateStage(store, productionId, pickChangedFields(initial, { stageWidth, stageDepth, unit })),
    );
  }

  return (
    <FormSheet
      title={t('groundPlan.stageSize.title')}
      hasChanges={width.hasChanged || depth.hasChanged || unit !== initial.unit}
      onSave={saveStage}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('groundPlan.stageSize.units')}
        options={UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <FieldPair>
        <LengthField label={t('groundPlan.length.width')} input={width} />
        <LengthField label={t('groundPlan.length.depth')} input={depth} />
      </FieldPair>
      <AppText variant="secondary">{t('groundPlan.stageSize.hint')}</AppText>
    </FormSheet>
  );
}
