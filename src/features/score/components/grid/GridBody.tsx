import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { listBarsInRange, type TimelineBar } from '../../../../domain/counts/timeline';
import type { GridViewport } from '../../hooks/useGridViewport';
import { useGridGeometry } from '../../state/gridContext';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import { buildGridRows } from '../../utils/gridRows';
import { BarCells } from './BarCells';
import { RowHeader } from './RowHeader';
import { SelectionOutline } from './SelectionOutline';
import { UnsavedMoves } from './UnsavedMoves';

/** Bars within this many counts of the mounted ones are read before they scroll into view. */
const PREFETCH_COUNTS = 6;

const SCROLL_EVENT_INTERVAL_MS = 16;

/** The rows. Their headers scroll with them vertically, and only the cells scroll horizontally. */
export function GridBody({
  viewport,
  currentBar,
}: {
  viewport: GridViewport;
  currentBar: TimelineBar;
}): ReactElement {
  const { t } = useTranslation();
  const { performers, editor, canEdit } = useOpenScore();
  const { columnWidth, rowHeight, rowHeaderWidth, viewportWidth } = useGridGeometry();
  const timeline = useEditorState((state) => state.timeline);
  const rowKeys = useEditorState((state) => state.rowKeys);
  const { verticalRef, horizontalRef, handleVerticalScroll, handleHorizontalScroll } = viewport;
  const { start, end } = viewport.mountedCounts;
  const [firstRowIndex, endRowIndex] = viewport.mountedRows;

  const allRows = useMemo(() => buildGridRows(t, rowKeys, performers), [t, rowKeys, performers]);
  const rows = useMemo(
    () => allRows.slice(firstRowIndex, endRowIndex),
    [allRows, firstRowIndex, endRowIndex],
  );
  const selectRow = useCallback(
    (rowKey: string) => editor.pressRow(rowKey, currentBar, canEdit ? 'range' : 'edit'),
    [editor, currentBar, canEdit],
  );

  // The last bar can scroll to the left edge, where it becomes the current bar.
  const width = Math.max(
    timeline.countTotal * columnWidth,
    (timeline.bars.at(-1)!.start - 1) * columnWidth + viewportWidth,
  );
  const height = rowKeys.length * rowHeight;
  return (
    <ScrollView
      ref={verticalRef}
      testID="rowScroller"
      onScroll={handleVerticalScroll}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      keyboardShouldPersistTaps="always"
      indicatorStyle="white"
      contentContainerStyle={{ height }}
    >
      {rows.map((row) => (
        <RowHeader key={row.key} row={row} onPress={selectRow} />
      ))}
      <Animated.ScrollView
        ref={horizontalRef}
        testID="countScroller"
        horizontal
        onScroll={handleHorizontalScroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={[styles.cells, { left: rowHeaderWidth }]}
      >
        <View style={{ width, height }}>
          {listBarsInRange(timeline, { start: start - PREFETCH_COUNTS, end: end + PREFETCH_COUNTS }).map(
            (bar) => (
              <BarCells
                key={bar.id}
                bar={bar}
                rows={rows}
                start={Math.max(start, bar.start)}
                end={Math.min(end, bar.end)}
              />
            ),
          )}
          <UnsavedMoves rows={rows} />
          <SelectionOutline />
        </View>
      </Animated.ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ cells: { position: 'absolute', top: 0, right: 0, bottom: 0 } });
