import { memo, type ReactElement } from 'react';
import { areRangesOverlapping, type CountRange, type TimelineBar } from '../../../../domain/counts/timeline';
import { useBarRows } from '../../hooks/useBarRows';
import type { GridRow } from '../../utils/gridRows';
import { MoveBlock } from './MoveBlock';

/** `start` and `end` are the counts of `bar` to draw. If `start` is after `end`, the bar is only read. */
interface LongMovesProps extends CountRange {
  bar: TimelineBar;
  rows: GridRow[];
  /** The count at the left edge when the scroll last came to rest. */
  leadingCount: number;
}

/** Draws the moves of one bar that last more than one count. */
export const LongMoves = memo(function LongMoves({
  bar,
  rows,
  leadingCount,
  start,
  end,
}: LongMovesProps): ReactElement[] {
  const spansByRowKey = useBarRows(bar) ?? {};
  if (start > end) return [];
  return rows.flatMap((row) =>
    (spansByRowKey[row.key] ?? [])
      .filter((span) => span.start < span.end && areRangesOverlapping(span, { start, end }))
      .map((span) => (
        <MoveBlock
          key={`${row.key}:${span.start}`}
          row={row}
          start={Math.max(span.start, bar.start)}
          end={Math.min(span.end, bar.end)}
          labelStart={leadingCount > span.start && leadingCount <= span.end ? leadingCount : undefined}
          text={span.text}
          isOpenAtStart={span.start < bar.start}
          isOpenAtEnd={span.end > bar.end}
        />
      )),
  );
});
