import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listBarsInRange } from '../../../../domain/counts/timeline';
import type { GridViewport } from '../../hooks/useGridViewport';
import { useMountedRange } from '../../hooks/useScrollAxis';
import { useEditorState } from '../../state/scoreContext';
import type { GridRow } from '../../utils/gridRows';
import { sliceRange } from '../../utils/indexRanges';
import { clipToBar, getColumnCounts } from '../../utils/scoreLayout';
import { BarCells } from './BarCells';

/** The touch targets over the moves. They cost more, so they mount at low priority once the scroll is at rest. */
export function TouchLayer({ viewport, rows }: { viewport: GridViewport; rows: GridRow[] }): ReactElement {
  const timeline = useEditorState((state) => state.timeline);
  const counts = getColumnCounts(useMountedRange(viewport.columnAxis, 'settledIndex'));
  const rowRange = useMountedRange(viewport.rowAxis, 'settledIndex');
  const mountedRows = useMemo(() => sliceRange(rows, rowRange), [rows, rowRange]);
  return (
    <View style={StyleSheet.absoluteFill}>
      {listBarsInRange(timeline, counts).map((bar) => (
        <BarCells key={bar.id} bar={bar} rows={mountedRows} {...clipToBar(counts, bar)} />
      ))}
    </View>
  );
}
