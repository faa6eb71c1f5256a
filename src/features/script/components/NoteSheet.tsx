import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { createNote, deleteNote, updateNoteText } from '../../../database/repositories/notes';
import type { ScriptSelection } from '../../../domain/anchors/anchorLocations';
import type { PlacedNote } from '../../../domain/cues/scriptAnnotations';
import { insertShorthand } from '../../../domain/cues/shorthand';
import { TEXT_LIMITS } from '../../../domain/limits';
import { countCodePoints } from '../../../domain/text';
import { Button } from '../../../shared/components/Button';
import { Sheet } from '../../../shared/components/Sheet';
import { TextField } from '../../../shared/components/TextField';
import { colors } from '../../../shared/constants/theme';
import { useSave } from '../../../shared/hooks/useSave';
import { useSession } from '../../../shared/hooks/useSession';
import type { OpenScript } from '../../../shared/script/openScript';
import { QuoteCard } from '../../../shared/script/QuoteCard';
import { useScriptEdits } from '../hooks/useScriptEdits';
import { AnchorActions } from './AnchorActions';
import { ReviewNotice } from './ReviewNotice';
import { ShorthandKeys } from './ShorthandKeys';

interface NoteSheetProps {
  script: OpenScript;
  selection: ScriptSelection;
  /** Omitted for a new note. */
  note?: PlacedNote;
  onMove: (noteId: string) => void;
  onSaved: () => void;
  onClose: () => void;
}

export function NoteSheet({
  script,
  selection,
  note,
  onMove,
  onSaved,
  onClose,
}: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { productionId } = script;
  const { userId } = useSession();
  const save = useSave();
  const { toTarget, saveWithUndo } = useScriptEdits(script);
  const inputRef = useRef<TextInput>(null);
  const initialText = note?.text ?? '';
  const [text, setText] = useState(initialText);
  const rangeRef = useRef({ start: text.length, end: text.length });
  // Set only from an insertion until the next edit: a cursor that is always controlled fights the keyboard.
  const [insertionCursor, setInsertionCursor] = useState<number | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const trimmedText = text.trim();
  const isChanged = trimmedText !== initialText;

  function insertText(shorthand: string): void {
    const result = insertShorthand(text, rangeRef.current, shorthand);
    if (countCodePoints(result.text) > TEXT_LIMITS.note.text) return;
    setText(result.text);
    setInsertionCursor(result.cursor);
    rangeRef.current = { start: result.cursor, end: result.cursor };
    inputRef.current?.focus();
  }

  async function saveNote(onSuccess: () => void): Promise<void> {
    if (!isChanged) return onSuccess();
    setIsSaving(true);
    const isSaved = await save((store) =>
      note
        ? updateNoteText(store, productionId, note.id, trimmedText)
        : createNote(store, productionId, toTarget(selection), { text: trimmedText, authorId: userId }),
    );
    if (isSaved) onSuccess();
    else setIsSaving(false);
  }

  async function removeNote({ id }: PlacedNote): Promise<void> {
    if (await saveWithUndo(t('script.note.deleted'), (store) => deleteNote(store, productionId, id)))
      onSaved();
  }

  return (
    <Sheet
      title={note ? t('script.noteNamed', { number: note.number }) : t('script.note.newTitle')}
      hasUnsavedChanges={isChanged}
      onClose={onClose}
      footer={
        <Button
          label={t(note ? 'common.save' : 'script.note.add')}
          isDisabled={trimmedText === ''}
          isBusy={isSaving}
          onPress={() => saveNote(onSaved)}
        />
      }
    >
      <QuoteCard script={script} selection={selection} color={colors.accent} />
      <ReviewNotice script={script} location={note?.location ?? null} />
      <TextField
        ref={inputRef}
        label={t('script.note.text')}
        isLabelHidden
        placeholder={t('script.note.placeholder')}
        multiline
        autoFocus={!note}
        autoCorrect={false}
        spellCheck={false}
        autoCapitalize="none"
        maxCodePoints={TEXT_LIMITS.note.text}
        value={text}
        selection={insertionCursor === null ? undefined : { start: insertionCursor, end: insertionCursor }}
        onChangeText={(nextText) => {
          setInsertionCursor(null);
          setText(nextText);
        }}
        onSelectionChange={(event) => {
          rangeRef.current = event.nativeEvent.selection;
          setInsertionCursor(null);
        }}
        style={styles.input}
      />
      <ShorthandKeys productionId={productionId} onInsert={insertText} />
      {note && (
        <AnchorActions
          moveLabel={t('script.cue.move')}
          canMove={trimmedText !== '' && !isSaving}
          onMove={() => saveNote(() => onMove(note.id))}
          onDelete={() => removeNote(note)}
        />
      )}
    </Sheet>
  );
}

// Short enough to leave the shorthand keys above the keyboard of a small phone.
const styles = StyleSheet.create({ input: { minHeight: 68, maxHeight: 140 } });
