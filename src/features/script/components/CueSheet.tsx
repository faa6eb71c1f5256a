import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createCue, deleteCue, updateCue } from '../../../database/repositories/cues';
import type { ScriptCue } from '../../../domain/cues/callingOrder';
import { TEXT_LIMITS } from '../../../domain/limits';
import { Button } from '../../../shared/components/Button';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Sheet } from '../../../shared/components/Sheet';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { TextField } from '../../../shared/components/TextField';
import { CUE_COLORS, CUE_ICONS, CUE_TYPES } from '../../../shared/constants/cueTypes';
import { useSave } from '../../../shared/hooks/useSave';
import type { OpenScript } from '../../../shared/script/openScript';
import { QuoteCard } from '../../../shared/script/QuoteCard';
import { useCueForm, type CueFormSubject } from '../hooks/useCueForm';
import { useScriptEdits } from '../hooks/useScriptEdits';
import { AnchorActions } from './AnchorActions';
import { CueNumberField } from './CueNumberField';
import { ReviewNotice } from './ReviewNotice';

interface CueSheetProps {
  script: OpenScript;
  allCues: ScriptCue[];
  subject: CueFormSubject;
  onMove: (cue: ScriptCue) => void;
  onSaved: () => void;
  onClose: () => void;
}

export function CueSheet({
  script,
  allCues,
  subject,
  onMove,
  onSaved,
  onClose,
}: CueSheetProps): ReactElement {
  const { t } = useTranslation();
  const { productionId } = script;
  const save = useSave();
  const { toTarget, saveWithUndo } = useScriptEdits(script);
  const [isSaving, setIsSaving] = useState(false);
  const { values, setValues, ...form } = useCueForm(subject, allCues, isSaving);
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
      <SegmentedControl
        label={t('script.cue.type')}
        isLabelHidden
        options={CUE_TYPES.map((type) => ({
          value: type,
          label: t(`common.cueTypes.${type}`),
          icon: CUE_ICONS[type],
          iconColor: CUE_COLORS[type],
        }))}
        value={values.type}
        onChange={form.setType}
      />
      {selection && <QuoteCard script={script} selection={selection} color={CUE_COLORS[values.type]} />}
      <ReviewNotice script={script} location={cue?.location ?? null} />
      <CueNumberField
        scriptFile={script.scriptFile}
        value={values.number}
        onChange={(number) => setValues({ number })}
        duplicate={form.duplicate}
        suggestion={form.suggestion}
      />
      <TextField
        label={t('script.details.go')}
        placeholder={t('script.cue.goPlaceholder')}
        value={values.text}
        onChangeText={(text) => setValues({ text })}
        maxCodePoints={TEXT_LIMITS.cue.text}
        returnKeyType="done"
      />
      {!values.isAutoFollow && (
        <TextField
          label={t('script.details.standby')}
          placeholder={t('script.cue.standbyPlaceholder', { number: values.number })}
          value={values.standbyText}
          onChangeText={(standbyText) => setValues({ standbyText })}
          maxCodePoints={TEXT_LIMITS.cue.standbyText}
          returnKeyType="done"
        />
      )}
      <SwitchRow
        label={t('script.autoFollow')}
        description={t('script.cue.autoFollowDescription')}
        value={values.isAutoFollow}
        onChange={(isAutoFollow) => setValues({ isAutoFollow })}
      />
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
