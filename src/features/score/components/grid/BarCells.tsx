import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findSpan } from '../../../../domain/counts/spans';
import { areRangesOverlapping, type CountRange, type TimelineBar } from '../../../../domain/counts/timeline';
import { colors } from '../../../../shared/constants/theme';
import { useBarRows } from '../../hooks/useBarRows';
import { useGridGeometry } from '../../state/gridContext';
import type { GridRow } from '../../utils/gridRows';
import { listCounts } from '../../utils/scoreLayout';
import { CountCell } from './CountCell';
import { MoveBlock } from './MoveBlock';

const BAR_LINE_WIDTH = 2;

/** `start` and `end` are the counts of `bar` to mount. If `start` is after `end`, the bar is only read. */
interface BarCellsProps extends CountRange {
  bar: TimelineBar;
  rows: GridRow[];
}

export const BarCells = memo(function BarCells({
  bar,
  rows,
  start,
  end,
}: BarCellsProps): ReactElement | null {
  const { t } = useTranslation();
  const { columnWidth } = useGridGeometry();
  const spansByRowKey = useBarRows(bar) ?? {};
  if (start > end) return null;

  const columns = listCounts({ start, end }).map((globalCount) => ({
    globalCount,
    positionLabel: t('score.position.count', { bar: bar.barNumber, from: globalCount - bar.start + 1 }),
  }));
  return (
    <>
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
      <View style={[styles.barLine, { left: bar.end * columnWidth - BAR_LINE_WIDTH }]} />
      {rows.flatMap((row) =>
        columns.map((column) => (
          <CountCell
            key={`${row.key}:${column.globalCount}`}
            row={row}
            span={findSpan(spansByRowKey, row.key, column.globalCount)}
            {...column}
          />
        )),
      )}
    </>
  );
});

const styles = StyleSheet.create({
  barLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: BAR_LINE_WIDTH,
    backgroundColor: colors.borderStrong,
  },
});
