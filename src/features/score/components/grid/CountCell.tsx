import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { ScoreSpan } from '../../../../domain/counts/spans';

import { colors, radii } from '../../../../shared/constants/theme';
import { useGridGeometry } from '../../state/gridContext';
import { useOpenScore } from '../../state/scoreContext';
import type { GridRow } from '../../utils/gridRows';

interface CountCellProps {
  row: GridRow;
  globalCount: number;
  /** "Bar 2, count 3". */
  positionLabel: string;
  /** The move that covers this count. */
  span: ScoreSpan | undefined;
}

/** The touch target of one count in one row. It is transparent, so it shows a press with a tint. */
export const CountCell = memo(function CountCell({
  row,
  globalCount,
  positionLabel,
  span,
}: CountCellProps): ReactElement {
  const { editor, canEdit } = useOpenScore();
  const { columnWidth, rowHeight } = useGridGeometry();
  const cell = { rowKey: row.key, globalCount };
  return (
    <Pressable
      role="button"
      testID="countCell"
      aria-label={`${row.name}, ${positionLabel}${span ? `: ${span.text}` : ''}`}
      onPress={() => editor.pressCell(cell, span)}
      onLongPress={canEdit ? () => editor.extendSelection(cell) : undefined}
      style={({ pressed }) => [
        styles.cell,
        pressed && styles.pressedCell,
        {
          left: (globalCount - 1) * columnWidth,
          top: row.index * rowHeight,
          width: columnWidth,
          height: rowHeight,
        },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', borderRadius: radii.sm },
  pressedCell: { backgroundColor: colors.accentTint },
});
