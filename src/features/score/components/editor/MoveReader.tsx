import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { IconOnlyButton } from '../../../../shared/components/IconOnlyButton';
import { colors, spacing } from '../../../../shared/constants/theme';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import type { ScoreSelection } from '../../state/selection';

/** The selected move in full, for a viewer. */
export function MoveReader({
  selection: { range },
  text,
}: {
  selection: ScoreSelection;
  text: string;
}): ReactElement {
  const { t } = useTranslation();
  const { editor } = useOpenScore();
  const countTotal = useEditorState((state) => state.timeline.countTotal);
  return (
    <View style={styles.row}>
      <IconOnlyButton
        icon="arrow-back"
        label={t('score.editor.previous')}
        isDisabled={range.start === 1}
        onPress={() => editor.selectAdjacentCount('previous', 'edit')}
      />
      <AppText
        testID="selectedMove"
        color={text ? colors.text : colors.textSecondary}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {text || t('score.editor.nothingWritten')}
      </AppText>
      <IconOnlyButton
        icon="arrow-forward"
        label={t('score.editor.next')}
        isDisabled={range.end === countTotal}
        onPress={() => editor.selectAdjacentCount('next', 'edit')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
