import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { Touchable } from '../../../../shared/components/Touchable';
import { colors, spacing } from '../../../../shared/constants/theme';
import { useGridGeometry } from '../../state/gridContext';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import type { GridRow } from '../../utils/gridRows';
import { RowAvatar } from '../RowAvatar';

export const RowHeader = memo(function RowHeader({ row }: { row: GridRow }): ReactElement {
  const { t } = useTranslation();
  const { editor, canEdit } = useOpenScore();
  const { rowHeight, rowHeaderWidth, avatarSize, hasNames } = useGridGeometry();
  const isSelected = useEditorState(
    (state) => state.playingCount === null && !!state.selection?.rowKeys.includes(row.key),
  );
  return (
    <View style={[styles.row, { top: row.index * rowHeight, height: rowHeight }]}>
      <Touchable
        aria-label={t('score.grid.selectRow', { name: row.name })}
        onPress={() => editor.pressRow(row.key, canEdit ? 'range' : 'edit')}
        style={[styles.header, isSelected && styles.selectedHeader, { width: rowHeaderWidth }]}
      >
        <RowAvatar performer={row.performer} size={avatarSize} />
        {hasNames && (
          <AppText variant="secondaryStrong" numberOfLines={2} style={styles.name}>
            {row.name}
          </AppText>
        )}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  // The row spans the grid, so that its line shows while the cells of a fast scroll are still mounting.
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  selectedHeader: { backgroundColor: colors.accentTint },
  name: { flex: 1 },
});
