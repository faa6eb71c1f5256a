import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { areRangesOverlapping, type CountRange, type TimelineBar } from '../../../../domain/counts/timeline';
import { colors } from '../../../../shared/constants/theme';
import { useBarRows } from '../../hooks/useBarRows';
import { useGridGeometry } from '../../state/gridContext';
import type { GridRow } from '../../utils/gridRows';
import { listCounts } from '../../utils/scoreLayout';
import { MoveBlock } from './MoveBlock';

/** `start` and `end` are the counts of `bar` to draw. If `start` is after `end`, the bar is only read. */
interface BarMovesProps extends CountRange {
  bar: TimelineBar;
  rows: GridRow[];
}

/** Draws the moves of one bar, and the line after each of its counts. */
export const BarMoves = memo(function BarMoves({
  bar,
  rows,
  start,
  end,
}: BarMovesProps): ReactElement | null {
  const { columnWidth } = useGridGeometry();
  const spansByRowKey = useBarRows(bar) ?? {};
  if (start > end) return null;
  return (
    <>
      {listCounts({ start, end }).map((globalCount) => (
        <View
          key={globalCount}
          style={[
            styles.line,
            globalCount === bar.end && styles.barLine,
            { left: globalCount * columnWidth },
          ]}
        />
      ))}
      {rows.flatMap((row) =>
        (spansByRowKey[row.key] ?? [])
          .filter((span) => areRangesOverlapping(span, { start, end }))
          .map((span) => (
            <MoveBlock
              key={`${row.key}:${span.start}`}
              row={row}
              start={Math.max(span.start, bar.start)}
              end={Math.min(span.end, bar.end)}
              text={span.text}
              isOpenAtStart={span.start < bar.start}
              isOpenAtEnd={span.end > bar.end}
            />
          )),
      )}
    </>
  );
});

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: StyleSheet.hairlineWidth,
    marginLeft: -StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
  barLine: { width: 2, marginLeft: -2, backgroundColor: colors.borderStrong },
});
