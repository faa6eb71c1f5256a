import { useMemo, type ReactElement } from 'react';
import { listBarsInRange } from '../../../../domain/counts/timeline';
import type { GridViewport } from '../../hooks/useGridViewport';
import { useMountedRange, useScrollIndex } from '../../hooks/useScrollAxis';
import { useEditorState } from '../../state/scoreContext';
import type { GridColumn } from '../../utils/gridColumns';
import type { GridRow } from '../../utils/gridRows';
import { sliceRange } from '../../utils/indexRanges';
import { clipToBar, getColumnCounts } from '../../utils/scoreLayout';
import { CountColumn } from './CountColumn';
import { LongMoves } from './LongMoves';
import { RecycledItems } from './RecycledItems';
import { UnsavedMoves } from './UnsavedMoves';

/** Bars within this many counts of the mounted ones are read before they scroll into view. */
const PREFETCH_COUNTS = 6;

interface MoveLayerProps {
  viewport: GridViewport;
  columns: GridColumn[];
  rows: GridRow[];
}

/** Draws the moves as they scroll in. Those of one count, which are the most numerous, recycle their views. */
export function MoveLayer({ viewport, columns, rows }: MoveLayerProps): ReactElement {
  const { columnAxis, rowAxis } = viewport;
  const timeline = useEditorState((state) => state.timeline);
  const rowRange = useMountedRange(rowAxis);
  const mountedRows = useMemo(() => sliceRange(rows, rowRange), [rows, rowRange]);
  const counts = getColumnCounts(useMountedRange(columnAxis));
  const leadingCount = useScrollIndex(columnAxis, 'settledIndex') + 1;
  const readCounts = { start: counts.start - PREFETCH_COUNTS, end: counts.end + PREFETCH_COUNTS };
  return (
    <>
      <RecycledItems
        axis={columnAxis}
        items={columns}
        renderItem={(column) => <CountColumn {...column} rows={rows} rowAxis={rowAxis} />}
      />
      {listBarsInRange(timeline, readCounts).map((bar) => (
        <LongMoves
          key={bar.id}
          bar={bar}
          rows={mountedRows}
          leadingCount={leadingCount}
          {...clipToBar(counts, bar)}
        />
      ))}
      <UnsavedMoves rows={mountedRows} />
    </>
  );
}
