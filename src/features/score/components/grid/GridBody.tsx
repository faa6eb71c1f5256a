import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { listBarsInRange, type CountRange, type TimelineBar } from '../../../../domain/counts/timeline';
import type { GridViewport } from '../../hooks/useGridViewport';
import type { IndexRange } from '../../hooks/useScrollAxis';
import { useGridGeometry } from '../../state/gridContext';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import { buildGridRows, type GridRow } from '../../utils/gridRows';
import { getColumnCounts } from '../../utils/scoreLayout';
import { BarCells } from './BarCells';
import { BarMoves } from './BarMoves';
import { RowHeader } from './RowHeader';
import { SelectionOutline } from './SelectionOutline';
import { UnsavedMoves } from './UnsavedMoves';

/** Bars within this many counts of the mounted ones are read before they scroll into view. */
const PREFETCH_COUNTS = 6;

const SCROLL_EVENT_INTERVAL_MS = 16;

function useRowSlice(rows: GridRow[], [startIndex, endIndex]: IndexRange): GridRow[] {
  return useMemo(() => rows.slice(startIndex, endIndex), [rows, startIndex, endIndex]);
}

function clipToBar({ start, end }: CountRange, bar: TimelineBar): CountRange {
  return { start: Math.max(start, bar.start), end: Math.min(end, bar.end) };
}

/**
 * The rows. Their headers scroll with them vertically, and only the cells scroll horizontally. Moves are
 * drawn as they scroll in; the touch targets over them, which cost more, mount once the scroll is at rest.
 */
export function GridBody({ viewport }: { viewport: GridViewport }): ReactElement {
  const { t } = useTranslation();
  const { performers } = useOpenScore();
  const { rowHeaderWidth } = useGridGeometry();
  const timeline = useEditorState((state) => state.timeline);
  const rowKeys = useEditorState((state) => state.rowKeys);
  const { verticalRef, horizontalRef, contentSize, columns, rows } = viewport;

  const hasDrawn = useDeferredValue(true, false);
  const allRows = useMemo(() => buildGridRows(t, rowKeys, performers), [t, rowKeys, performers]);
  const drawnRows = useRowSlice(allRows, rows.mountedRange);
  const touchableRows = useRowSlice(allRows, rows.settledRange);
  const drawnCounts = getColumnCounts(columns.mountedRange);
  const touchableCounts = getColumnCounts(columns.settledRange);
  const readCounts = { start: drawnCounts.start - PREFETCH_COUNTS, end: drawnCounts.end + PREFETCH_COUNTS };

  return (
    <ScrollView
      ref={verticalRef}
      testID="rowScroller"
      onScroll={rows.handleScroll}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      keyboardShouldPersistTaps="always"
      indicatorStyle="white"
      contentContainerStyle={{ height: contentSize.height }}
    >
      {drawnRows.map((row) => (
        <RowHeader key={row.key} row={row} />
      ))}
      <Animated.ScrollView
        ref={horizontalRef}
        testID="countScroller"
        horizontal
        onScroll={columns.handleScroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={[styles.cells, { left: rowHeaderWidth }]}
      >
        <View style={contentSize}>
          {listBarsInRange(timeline, readCounts).map((bar) => (
            <BarMoves key={bar.id} bar={bar} rows={drawnRows} {...clipToBar(drawnCounts, bar)} />
          ))}
          <UnsavedMoves rows={drawnRows} />
          <SelectionOutline />
          {hasDrawn &&
            listBarsInRange(timeline, touchableCounts).map((bar) => (
              <BarCells key={bar.id} bar={bar} rows={touchableRows} {...clipToBar(touchableCounts, bar)} />
            ))}
        </View>
      </Animated.ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ cells: { position: 'absolute', top: 0, right: 0, bottom: 0 } });
