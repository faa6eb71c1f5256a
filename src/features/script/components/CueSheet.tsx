import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createCue, deleteCue, updateCue } from '../../../database/repositories/cues';
import { listExistingCues } from '../../../database/repositories/draftSummaries';
import type { ScriptCue } from '../../../domain/cues/callingOrder';
import type { ExistingCue } from '../../../domain/cues/cueSuggestions';
import { Button } from '../../../shared/components/Button';
import { Sheet } from '../../../shared/components/Sheet';
import { CUE_COLORS } from '../../../shared/constants/cueTypes';
import { useSave } from '../../../shared/hooks/useSave';
import { CueFields } from '../../../shared/script/CueFields';
import { getDraftQuery } from '../../../shared/script/draftQueries';
import type { OpenScript } from '../../../shared/script/openScript';
import { QuoteCard } from '../../../shared/script/QuoteCard';
import { useBackgroundQuery } from '../../../shared/hooks/useBackgroundQuery';
import { useCueForm, type CueFormSubject } from '../../../shared/script/useCueForm';
import { useScriptEdits } from '../hooks/useScriptEdits';
import { AnchorActions } from './AnchorActions';
import { ReviewNotice } from './ReviewNotice';

interface CueSheetProps {
  script: OpenScript;
  subject: CueFormSubject;
  onMove: (cue: ScriptCue) => void;
  onSaved: () => void;
  onClose: () => void;
}

export function CueSheet(props: CueSheetProps): ReactElement | null {
  const allCues = useBackgroundQuery(getDraftQuery(props.script, ['existingCues'], listExistingCues));
  return allCues ? <CueFormSheet {...props} allCues={allCues} /> : null;
}

function CueFormSheet({
  script,
  allCues,
  subject,
  onMove,
  onSaved,
  onClose,
}: CueSheetProps & { allCues: ExistingCue[] }): ReactElement {
  const { t } = useTranslation();
  const { productionId } = script;
  const save = useSave();
  const { toTarget, saveWithUndo } = useScriptEdits(script);
  const [isSaving, setIsSaving] = useState(false);
  const form = useCueForm(subject, allCues, isSaving);
  const cue = 'cue' in subject ? subject.cue : null;
  const selection = 'cue' in subject ? subject.cue.location : subject.selection;

  async function saveCue(onSuccess: () => void): Promise<void> {
    setIsSaving(true);
    const isSaved = await save((store) =>
      'cue' in subject
        ? updateCue(store, productionId, subject.cue.id, form.changedDetails)
        : createCue(store, productionId, toTarget(subject.selection), form.details),
    );
    if (isSaved) onSuccess();
    else setIsSaving(false);
  }

  async function removeCue({ id, number }: ScriptCue): Promise<void> {
    if (
      await saveWithUndo(t('script.cue.deleted', { number }), (store) => deleteCue(store, productionId, id))
    )
      onSaved();
  }

  return (
    <Sheet
      title={t(cue ? 'script.cue.editTitle' : 'script.cue.newTitle')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={onClose}
      footer={
        <Button
          label={t(cue ? 'common.save' : 'script.cue.add')}
          isDisabled={!form.isValid}
          isBusy={isSaving}
          onPress={() => saveCue(onSaved)}
        />
      }
    >
      <CueFields form={form} scriptFile={script.scriptFile}>
        {selection && (
          <QuoteCard script={script} selection={selection} color={CUE_COLORS[form.values.type]} />
        )}
        <ReviewNotice script={script} location={cue?.location ?? null} />
      </CueFields>
      {cue && (
        <AnchorActions
          moveLabel={t(cue.location ? 'script.cue.move' : 'script.cue.place')}
          canMove={form.isValid && !isSaving}
          onMove={() => saveCue(() => onMove({ ...cue, ...form.details }))}
          onDelete={() => removeCue(cue)}
        />
      )}
    </Sheet>
  );
}
