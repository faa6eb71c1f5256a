import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { LYRICS_ROW_KEY } from '../../../../domain/counts/spans';
import { TEXT_LIMITS } from '../../../../domain/limits';
import { clamp } from '../../../../domain/numbers';
import { countCodePoints } from '../../../../domain/text';
import { AppText } from '../../../../shared/components/AppText';
import { Icon } from '../../../../shared/components/Icon';
import { IconOnlyButton } from '../../../../shared/components/IconOnlyButton';
import { TextField } from '../../../../shared/components/TextField';
import { Touchable } from '../../../../shared/components/Touchable';
import {
  BAR_MAX_FONT_SCALE,
  colors,
  radii,
  spacing,
  textStyles,
  TOUCH_TARGET,
} from '../../../../shared/constants/theme';
import type { SelectedMove } from '../../hooks/useSelectedMove';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import type { ScoreSelection } from '../../state/selection';
import type { ScoreLayout } from '../../utils/scoreLayout';

const MAX_LENGTH = TEXT_LIMITS.scoreCell.text;
const TALL_HEIGHT = 70;
const COUNTER_MIN_LENGTH = 180;

/** Longer text gets a taller field, except in landscape with the keyboard up, where the grid needs the height. */
function getOneLineMaxLength({ isWide, hasTools }: ScoreLayout): number {
  if (!isWide) return 22;
  return hasTools ? 32 : Infinity;
}

interface MoveFieldProps {
  selection: ScoreSelection;
  move: SelectedMove;
  layout: ScoreLayout;
}

export function MoveField({ selection, move, layout }: MoveFieldProps): ReactElement {
  const { t } = useTranslation();
  const { editor } = useOpenScore();
  const textScale = clamp(useWindowDimensions().fontScale, 1, BAR_MAX_FONT_SCALE);
  const inputRef = useRef<TextInput>(null);
  const draftText = useEditorState((state) => state.draftText);
  const isReplacing = useEditorState((state) => state.mode === 'replace');
  const shouldFocus = useEditorState((state) => state.shouldFocusField);
  const isAtEnd = useEditorState((state) => selection.range.end === state.timeline.countTotal);

  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus, selection]);

  function finishMove(): void {
    if (editor.selectAdjacentCount('next', 'replace')) inputRef.current?.focus();
    else editor.setSelection(null);
  }

  const text = draftText ?? (isReplacing ? '' : move.storedText);
  const length = countCodePoints(text);
  const isTall = length * textScale > getOneLineMaxLength(layout);
  const isLyric = selection.rowKeys.join() === LYRICS_ROW_KEY;
  const prompt = t(isLyric ? 'score.editor.lyricsPlaceholder' : 'score.editor.movePlaceholder');
  return (
    <View style={styles.row}>
      <IconOnlyButton
        icon="arrow-back"
        label={t('score.editor.previous')}
        isDisabled={selection.range.start === 1}
        onPress={() => editor.selectAdjacentCount('previous', 'edit')}
      />
      {/* The editor limits each line, because a limit on the field would also cut off the line break. */}
      <TextField
        ref={inputRef}
        label={t(isLyric ? 'score.lyrics' : 'score.editor.move')}
        isLabelHidden
        value={text}
        placeholder={(draftText === null && move.underlyingText) || prompt}
        onChangeText={(fieldText) => editor.changeText(fieldText, move.storedText)}
        onBlur={() => editor.saveDraft()}
        multiline
        submitBehavior="newline"
        returnKeyType="next"
        autoCorrect={false}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        trailing={
          length >= COUNTER_MIN_LENGTH && (
            <AppText
              variant="caption"
              isTabular
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              style={styles.counter}
            >{`${length}/${MAX_LENGTH}`}</AppText>
          )
        }
        containerStyle={styles.field}
        style={[styles.input, isTall && [styles.tallInput, { height: TALL_HEIGHT * textScale }]]}
      />
      <Touchable
        aria-label={t(isAtEnd ? 'common.done' : 'score.editor.next')}
        onPress={finishMove}
        style={styles.nextButton}
      >
        <Icon name={isAtEnd ? 'checkmark' : 'arrow-forward'} size={22} color={colors.textOnAccent} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  field: { flex: 1, marginRight: spacing.xs },
  input: { minHeight: TOUCH_TARGET, height: TOUCH_TARGET, paddingTop: 11 },
  tallInput: { paddingTop: spacing.sm, paddingRight: 0, ...textStyles.secondary },
  counter: { marginRight: spacing.sm },
  nextButton: {
    width: 52,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
    borderRadius: radii.md,
  },
});
