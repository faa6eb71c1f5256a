import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { Performer } from '../../../domain/entities';
import { TEXT_LIMITS } from '../../../domain/limits';
import { AppText } from '../../../shared/components/AppText';
import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { Sheet } from '../../../shared/components/Sheet';
import { TextField } from '../../../shared/components/TextField';
import { spacing } from '../../../shared/constants/theme';
import { usePerformerForm } from '../hooks/usePerformerForm';
import { ColorPicker } from './ColorPicker';
import { DeleteSubjectButton } from './DeleteSubjectButton';

interface PerformerSheetProps {
  productionId: string;
  cast: Performer[];
  /** The row as it was when the sheet opened. Omitted for a new performer. */
  performer?: Performer;
  onClose: () => void;
}

export function PerformerSheet({
  productionId,
  cast,
  performer,
  onClose,
}: PerformerSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = usePerformerForm(productionId, cast, performer);
  const [lastAddedName, setLastAddedName] = useState<string | null>(null);
  const nameInputRef = useRef<TextInput>(null);
  const isFinishedAdding = lastAddedName !== null && !form.hasChanges;

  async function saveAndClose(): Promise<void> {
    if (isFinishedAdding || (await form.submit())) onClose();
  }

  async function saveAndContinue(): Promise<void> {
    if (await form.submit()) setLastAddedName(form.fields.name);
    nameInputRef.current?.focus();
  }

  const submitFromKeyboard = performer ? saveAndClose : saveAndContinue;

  return (
    <Sheet
      title={t(performer ? 'cast.kinds.performer.editTitle' : 'cast.kinds.performer.newTitle')}
      hasUnsavedChanges={form.hasChanges}
      onClose={onClose}
      headerRight={
        <View style={styles.preview}>
          <Avatar label={form.fields.label} color={form.fields.color} />
        </View>
      }
      footer={
        <View style={styles.row}>
          {!performer && (
            <Button
              variant="secondary"
              label={t('cast.form.addAnother')}
              onPress={saveAndContinue}
              style={styles.flexible}
            />
          )}
          <Button
            label={t(isFinishedAdding ? 'common.done' : 'common.save')}
            onPress={saveAndClose}
            style={styles.flexible}
          />
        </View>
      }
    >
      <View style={styles.row}>
        <TextField
          ref={nameInputRef}
          label={t('cast.form.name')}
          value={form.draft.name}
          onChangeText={(name) => form.updateDraft({ name })}
          error={form.isNameMissing ? t('cast.form.nameRequired') : null}
          hint={lastAddedName ? t('cast.form.added', { name: lastAddedName }) : undefined}
          maxCodePoints={TEXT_LIMITS.performer.name}
          autoFocus={!performer}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType={performer ? 'done' : 'next'}
          submitBehavior="submit"
          onSubmitEditing={submitFromKeyboard}
          containerStyle={styles.flexible}
        />
        <TextField
          label={t('cast.form.label')}
          value={form.draft.label}
          placeholder={form.fields.label}
          onChangeText={(label) => form.updateDraft({ label })}
          maxCodePoints={TEXT_LIMITS.performer.label}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          submitBehavior="submit"
          onSubmitEditing={submitFromKeyboard}
          containerStyle={styles.labelField}
        />
      </View>
      {form.labelOwner && (
        <AppText variant="secondary" aria-live="polite">
          {t('cast.form.labelInUse', { name: form.labelOwner.name })}
        </AppText>
      )}
      <ColorPicker value={form.fields.color} onChange={(color) => form.updateDraft({ color })} />
      {performer && (
        <DeleteSubjectButton productionId={productionId} subject={performer} onDeleted={onClose} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
  labelField: { width: 112 },
  preview: { marginRight: spacing.md },
});
