import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { LYRICS_ROW_KEY } from '../../../../domain/counts/spans';
import { AppText } from '../../../../shared/components/AppText';
import { Icon } from '../../../../shared/components/Icon';
import { IconOnlyButton } from '../../../../shared/components/IconOnlyButton';
import { IconTile } from '../../../../shared/components/IconTile';
import { Touchable } from '../../../../shared/components/Touchable';
import { BAR_MAX_FONT_SCALE, colors, spacing, TOUCH_TARGET } from '../../../../shared/constants/theme';
import { useIsKeyboardVisible } from '../../../../shared/hooks/useIsKeyboardVisible';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import type { ScoreSelection } from '../../state/selection';
import { describeBarRange, describeGlobalRange } from '../../utils/scoreText';
import { PerformerPickerSheet } from '../PerformerPickerSheet';
import { RowAvatar } from '../RowAvatar';

const AVATAR_SIZE = 26;

/** Who and which counts are selected. */
export function SelectionSummary({
  selection: { rowKeys, range },
}: {
  selection: ScoreSelection;
}): ReactElement {
  const { t } = useTranslation();
  const { editor, performers, canEdit } = useOpenScore();
  const timeline = useEditorState((state) => state.timeline);
  const shownRowKeys = useEditorState((state) => state.rowKeys);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const performer = performers.find(({ id }) => id === rowKeys[0]) ?? null;

  function getName(): string {
    if (rowKeys.length === 1) return performer?.name ?? t('score.lyrics');
    if (rowKeys.includes(LYRICS_ROW_KEY)) return t('score.rows', { count: rowKeys.length });
    return rowKeys.length === performers.length
      ? t('score.everyone')
      : t('score.performers', { count: rowKeys.length });
  }

  const name = getName();
  const nameContent = (
    <>
      {rowKeys.length === 1 ? (
        <RowAvatar performer={performer} size={AVATAR_SIZE} />
      ) : (
        <IconTile icon="people" size={AVATAR_SIZE} />
      )}
      <AppText
        variant="bodyStrong"
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.nameText}
      >
        {name}
      </AppText>
    </>
  );
  return (
    <View style={styles.summary}>
      {canEdit && performers.length > 1 ? (
        <Touchable
          aria-label={t('score.editor.chooseRows', { name })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.name}
        >
          {nameContent}
          <Icon name="chevron-down" size={14} />
        </Touchable>
      ) : (
        <View style={styles.name}>{nameContent}</View>
      )}
      <View accessible aria-live="polite" testID="selectionPosition" style={styles.position}>
        <AppText variant="secondary" isTabular maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {describeBarRange(t, timeline, range)}
        </AppText>
        <AppText
          variant="secondaryStrong"
          color={colors.accentText}
          isTabular
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {describeGlobalRange(t, range)}
        </AppText>
      </View>
      <IconOnlyButton
        icon={isKeyboardVisible ? 'chevron-down' : 'close'}
        color={colors.textSecondary}
        label={t(isKeyboardVisible ? 'score.editor.hideKeyboard' : 'score.editor.deselect')}
        onPress={isKeyboardVisible ? Keyboard.dismiss : () => editor.setSelection(null)}
      />
      {isPickerOpen && (
        <PerformerPickerSheet
          title={t('score.editor.chooseRowsTitle')}
          performers={performers.filter(({ id }) => shownRowKeys.includes(id))}
          initialIds={rowKeys}
          getConfirmLabel={(count) => t('score.editor.chooseRowsConfirm', { count })}
          onConfirm={(performerIds) => editor.selectRows(performerIds)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
  nameText: { flexShrink: 1 },
  position: { alignItems: 'flex-end' },
});
