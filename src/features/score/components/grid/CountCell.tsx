import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScoreSpan } from '../../../../domain/counts/spans';
import { Touchable } from '../../../../shared/components/Touchable';
import { colors } from '../../../../shared/constants/theme';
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

/** The touch target of one count in one row. */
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
    <Touchable
      testID="countCell"
      aria-label={`${row.name}, ${positionLabel}${span ? `: ${span.text}` : ''}`}
      onPress={() => editor.pressCell(cell, span)}
      onLongPress={canEdit ? () => editor.extendSelection(cell) : undefined}
      style={[
        styles.cell,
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
  cell: { position: 'absolute', borderRightWidth: StyleSheet.hairlineWidth, borderRightColor: colors.border },
});
