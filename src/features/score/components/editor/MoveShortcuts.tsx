import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RECENT_MOVES_KEY } from '../../../../database/repositories/recentMoves';
import { LYRICS_ROW_KEY } from '../../../../domain/counts/spans';
import { suggestMoves } from '../../../../domain/counts/suggestions';
import { getRangeLength } from '../../../../domain/counts/timeline';
import { Chip } from '../../../../shared/components/Chip';
import { spacing } from '../../../../shared/constants/theme';
import { useSetting } from '../../../../shared/hooks/useSetting';
import { useBarInsertion } from '../../hooks/useBarInsertion';
import type { SelectedMove } from '../../hooks/useSelectedMove';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import type { ScoreSelection } from '../../state/selection';
import { CompactStepper } from './CompactStepper';

/** The length of the move, and recent moves to write with one tap. */
export function MoveShortcuts({
  selection: { range, rowKeys },
  move,
}: {
  selection: ScoreSelection;
  move: SelectedMove;
}): ReactElement {
  const { t } = useTranslation();
  const { productionId, editor } = useOpenScore();
  const insertBar = useBarInsertion();
  const recentMoves = useSetting<string[]>(productionId, RECENT_MOVES_KEY) ?? [];
  const draftText = useEditorState((state) => state.draftText);
  const isEditingStoredMove = useEditorState((state) => state.mode === 'edit') && move.storedText !== '';
  const isAtEnd = useEditorState((state) => range.end === state.timeline.countTotal);
  const suggestions =
    rowKeys.join() === LYRICS_ROW_KEY
      ? []
      : suggestMoves([...recentMoves, ...move.nearbyMoves], draftText ?? '');

  return (
    <View style={styles.row}>
      <CompactStepper
        label={t('score.editor.length')}
        valueText={t('score.counts', { count: getRangeLength(range) })}
        canDecrease={range.end > range.start}
        canIncrease={!isAtEnd && (!isEditingStoredMove || move.isNextCountFree)}
        onStep={(step) => editor.resizeMove(range.end + step, move.storedText)}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {isAtEnd && <Chip icon="add" label={t('score.bar.add')} onPress={() => insertBar(null)} />}
        {suggestions.map((text) => (
          <Chip key={text} label={text} onPress={() => editor.enterMove(text)} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chips: { gap: 6 },
});
