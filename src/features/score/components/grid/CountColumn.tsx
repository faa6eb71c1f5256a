import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findSpan } from '../../../../domain/counts/spans';
import { colors } from '../../../../shared/constants/theme';
import { useBarRows } from '../../hooks/useBarRows';
import type { ScrollAxis } from '../../hooks/useScrollAxis';
import { useGridGeometry } from '../../state/gridContext';
import type { GridColumn } from '../../utils/gridColumns';
import type { GridRow } from '../../utils/gridRows';
import { MoveBlock } from './MoveBlock';
import { RecycledItems } from './RecycledItems';

interface CountColumnProps extends GridColumn {
  rows: GridRow[];
  rowAxis: ScrollAxis;
}

/** Draws the moves that last only this count, and the line after it. */
export const CountColumn = memo(function CountColumn({
  bar,
  globalCount,
  rows,
  rowAxis,
}: CountColumnProps): ReactElement {
  const { columnWidth } = useGridGeometry();
  const spansByRowKey = useBarRows(bar) ?? {};

  function renderMove(row: GridRow): ReactElement | null {
    const span = findSpan(spansByRowKey, row.key, globalCount);
    return span && span.start === span.end ? (
      <MoveBlock row={row} start={1} end={1} text={span.text} />
    ) : null;
  }

  return (
    <View
      style={[
        styles.column,
        globalCount === bar.end && styles.lastInBar,
        { left: (globalCount - 1) * columnWidth, width: columnWidth },
      ]}
    >
      <RecycledItems axis={rowAxis} items={rows} renderItem={renderMove} />
    </View>
  );
});

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.border,
  },
  lastInBar: { borderRightWidth: 2, borderRightColor: colors.borderStrong },
});
