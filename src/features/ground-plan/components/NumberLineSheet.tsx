import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setNumberLine } from '../../../database/repositories/groundPlan';
import { pickChangedFields } from '../../../domain/fields';
import { LENGTH_RANGES } from '../../../domain/stage/lengthRanges';
import type { StagePlan } from '../../../domain/stage/stageData';
import { FormSheet } from '../../../shared/components/FormSheet';
import { FieldPair, LengthField } from '../../../shared/components/LengthField';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Stepper } from '../../../shared/components/Stepper';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useLengthInput } from '../../../shared/hooks/useLengthInput';
import { useSave } from '../../../shared/hooks/useSave';
import { NumberLinePreview } from './NumberLinePreview';

const LABEL_STYLES = ['signed', 'mirrored'] as const;
const MAX_LABEL_STEP = 100;

interface NumberLineSheetProps {
  productionId: string;
  plan: StagePlan;
  onClose: () => void;
}

export function NumberLineSheet({ productionId, plan, onClose }: NumberLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const [initial] = useState(plan.groundPlan.numberLine);
  const [options, setOptions] = useState(initial);
  // A zero that a smaller stage has left outside stays acceptable.
  const maxZeroMeters = Math.max(plan.stageWidth / 2, Math.abs(initial.zeroX));
  const zero = useLengthInput(initial.zeroX, plan.unit, {
    minMeters: -maxZeroMeters,
    maxMeters: maxZeroMeters,
  });
  const spacing = useLengthInput(initial.spacing, plan.unit, LENGTH_RANGES.numberLineSpacing);
  const numberLine = {
    ...options,
    zeroX: zero.meters ?? initial.zeroX,
    spacing: spacing.meters ?? initial.spacing,
  };
  const changedFields = pickChangedFields(initial, numberLine);

  async function saveNumberLine(): Promise<boolean> {
    if ([spacing.validate(), zero.validate()].includes(null)) return false;
    return save((store) =>
      setNumberLine(store, productionId, { ...plan.groundPlan.numberLine, ...changedFields }),
    );
  }

  return (
    <FormSheet
      title={t('groundPlan.numberLine.title')}
      hasChanges={Object.keys(changedFields).length > 0}
      onSave={saveNumberLine}
      onClose={onClose}
    >
      <NumberLinePreview plan={plan} numberLine={numberLine} />
      <FieldPair>
        <LengthField
          label={t('groundPlan.numberLine.spacing')}
          hint={t('groundPlan.numberLine.spacingHint')}
          input={spacing}
        />
        <LengthField
          label={t('groundPlan.numberLine.zero')}
          hint={t('groundPlan.numberLine.zeroHint')}
          input={zero}
        />
      </FieldPair>
      <Stepper
        label={t('groundPlan.numberLine.labelStep')}
        value={options.labelStep}
        minimum={1}
        maximum={MAX_LABEL_STEP}
        onChange={(labelStep) => setOptions({ ...options, labelStep })}
      />
      <SegmentedControl
        label={t('groundPlan.numberLine.labels')}
        options={LABEL_STYLES.map((value) => ({
          value,
          label: t(`groundPlan.numberLine.labelStyles.${value}`),
        }))}
        value={options.labelStyle}
        onChange={(labelStyle) => setOptions({ ...options, labelStyle })}
      />
      <SwitchRow
        label={t('groundPlan.numberLine.visible')}
        value={options.visible}
        onChange={(visible) => setOptions({ ...options, visible })}
      />
    </FormSheet>
  );
}
