import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findSpan } from '../../../../domain/counts/spans';
import type { CountRange, TimelineBar } from '../../../../domain/counts/timeline';
import { useBarRows } from '../../hooks/useBarRows';
import type { GridRow } from '../../utils/gridRows';
import { listCounts } from '../../utils/scoreLayout';
import { CountCell } from './CountCell';

/** `start` and `end` are the counts of `bar` to mount. */
interface BarCellsProps extends CountRange {
  bar: TimelineBar;
  rows: GridRow[];
}

/** The touch targets of one bar. */
export const BarCells = memo(function BarCells({ bar, rows, start, end }: BarCellsProps): ReactElement[] {
  const { t } = useTranslation();
  const spansByRowKey = useBarRows(bar);
  // Deferred, so that the moves are drawn first.
  const isLoaded = useDeferredValue(spansByRowKey !== undefined, false);
  if (!spansByRowKey || !isLoaded) return [];
  const columns = listCounts({ start, end }).map((globalCount) => ({
    globalCount,
    positionLabel: t('score.position.count', { bar: bar.barNumber, from: globalCount - bar.start + 1 }),
  }));
  return rows.flatMap((row) =>
    columns.map((column) => (
      <CountCell
        key={`${row.key}:${column.globalCount}`}
        row={row}
        span={findSpan(spansByRowKey, row.key, column.globalCount)}
        {...column}
      />
    )),
  );
});
