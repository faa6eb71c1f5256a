import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editBar, type BarDetails } from '../../../database/repositories/scoreBars';
import type { TimelineBar } from '../../../domain/counts/timeline';
import { pickChangedFields } from '../../../domain/fields';
import { LIMITS, TEXT_LIMITS } from '../../../domain/limits';
import { FormSheet } from '../../../shared/components/FormSheet';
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

  async function saveBar(): Promise<boolean> {
    let isSaved = false;
    await editor.runAfterDraft(async (store) => {
      isSaved = await editBar(store, productionId, bar, changedDetails, confirmTextRemoval);
    });
    return isSaved;
  }

  return (
    <FormSheet
      title={t('score.bar.name', { number: bar.barNumber })}
      hasChanges={Object.keys(changedDetails).length > 0}
      onSave={saveBar}
      onClose={onClose}
    >
      {(submit) => (
        <>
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
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormSheet>
  );
}
