import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editBar, type BarDetails } from '../../../database/repositories/scoreBars';
import type { TimelineBar } from '../../../domain/counts/timeline';
import { pickChangedFields } from '../../../domain/fields';
import { LIMITS, TEXT_LIMITS } from '../../../domain/limits';
import { Button } from '../../../shared/components/Button';
import { Sheet } from '../../../shared/components/Sheet';
import { Stepper } from '../../../shared/components/Stepper';
import { TextField } from '../../../shared/components/TextField';
import { useTextRemovalConfirm } from '../hooks/useTextRemovalConfirm';
import { useOpenScore } from '../state/scoreContext';

export function BarFormSheet({ bar, onClose }: { bar: TimelineBar; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { productionId, editor } = useOpenScore();
  const confirmTextRemoval = useTextRemovalConfirm();
  const [label, setLabel] = useState(bar.label);
  const [countTotal, setCountTotal] = useState(bar.countTotal);
  const changedDetails = pickChangedFields<BarDetails>(bar, { label: label.trim(), countTotal });

  function submitForm(): void {
    void editor.runAfterDraft(async (store) => {
      if (await editBar(store, productionId, bar, changedDetails, confirmTextRemoval)) onClose();
    });
  }

  return (
    <Sheet
      title={t('score.bar.name', { number: bar.barNumber })}
      onClose={onClose}
      hasUnsavedChanges={Object.keys(changedDetails).length > 0}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <Stepper
        label={t('score.bar.countTotal')}
        value={countTotal}
        minimum={1}
        maximum={LIMITS.countsPerBar}
        onChange={setCountTotal}
      />
      <TextField
        label={t('score.bar.label')}
        value={label}
        onChangeText={setLabel}
        placeholder={t('score.bar.labelPlaceholder')}
        maxCodePoints={TEXT_LIMITS.scoreBar.label}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
