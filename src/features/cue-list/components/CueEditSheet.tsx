import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteCue, updateCue } from '../../../database/repositories/cues';
import type { ScriptCue } from '../../../domain/cues/callingOrder';
import type { ScriptFile } from '../../../domain/entities';
import { Button } from '../../../shared/components/Button';
import { FormSheet } from '../../../shared/components/FormSheet';
import { useSave } from '../../../shared/hooks/useSave';
import { useSaveWithUndo } from '../../../shared/hooks/useSaveWithUndo';
import { CueFields } from '../../../shared/script/CueFields';
import { useCueForm } from '../../../shared/script/useCueForm';

interface CueEditSheetProps {
  productionId: string;
  scriptFile: ScriptFile | null;
  cue: ScriptCue;
  allCues: ScriptCue[];
  onClose: () => void;
}

/** Edits or deletes a cue while there is no script on this device to open it in. */
export function CueEditSheet({
  productionId,
  scriptFile,
  cue,
  allCues,
  onClose,
}: CueEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const saveWithUndo = useSaveWithUndo(productionId, 'script');
  const form = useCueForm({ cue }, allCues, false);

  async function removeCue(): Promise<void> {
    const message = t('script.cue.deleted', { number: cue.number });
    if (await saveWithUndo(message, (store) => deleteCue(store, productionId, cue.id))) onClose();
  }

  return (
    <FormSheet
      title={t('script.cue.editTitle')}
      hasChanges={form.hasUnsavedChanges}
      isSaveDisabled={!form.isValid}
      onSave={() => save((store) => updateCue(store, productionId, cue.id, form.changedDetails))}
      onClose={onClose}
    >
      <CueFields form={form} scriptFile={scriptFile} />
      <Button variant="danger" icon="trash-outline" label={t('common.delete')} onPress={removeCue} />
    </FormSheet>
  );
}
