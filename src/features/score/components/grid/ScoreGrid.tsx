import { useCallback, useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { ScoreLink } from '../../../../database/repositories/scoreLinks';
import { findBar, getGlobalCount, type TimelineBar } from '../../../../domain/counts/timeline';
import type { Size } from '../../../../domain/stage/geometry';
import { useIsTablet } from '../../../../shared/hooks/useIsTablet';
import { useGridViewport } from '../../hooks/useGridViewport';
import { GridContext } from '../../state/gridContext';
import { useEditorState, useOpenScore } from '../../state/scoreContext';
import { buildGridColumns } from '../../utils/gridColumns';
import { getGridMetrics } from '../../utils/scoreLayout';
import { BarChips } from './BarChips';
import { ChartLane } from './ChartLane';
import { CountHeader } from './CountHeader';
import { GridBody } from './GridBody';
import { NoPerformersState } from './NoPerformersState';

interface ScoreGridProps {
  links: ScoreLink[];
  hasNavigation: boolean;
  onOpenBarMenu: (bar: TimelineBar) => void;
}

/** The section must have a bar. Only the cells in and next to the viewport are mounted. */
export function ScoreGrid({ links, hasNavigation, onOpenBarMenu }: ScoreGridProps): ReactElement {
  const { editor, canEdit, performers } = useOpenScore();
  const timeline = useEditorState((state) => state.timeline);
  const scrollTarget = useEditorState((state) => state.scrollTarget);
  const windowSize = useWindowDimensions();
  const isTablet = useIsTablet();
  const [bodySize, setBodySize] = useState<Size | null>(null);

  const metrics = useMemo(
    () => getGridMetrics(isTablet, windowSize.fontScale),
    [isTablet, windowSize.fontScale],
  );
  const viewportWidth = (bodySize ?? windowSize).width - metrics.rowHeaderWidth;
  const viewport = useGridViewport(metrics, {
    width: viewportWidth,
    height: (bodySize ?? windowSize).height,
  });
  const { scrollX, columnAxis, scrollToCount, revealCell, pageToCount } = viewport;
  const geometry = useMemo(() => ({ ...metrics, viewportWidth, scrollX }), [metrics, viewportWidth, scrollX]);
  const columns = useMemo(() => buildGridColumns(timeline), [timeline]);
  const leadingBar = useStore(
    columnAxis.position,
    ({ firstIndex }) => (columns[firstIndex] ?? columns.at(-1)!).bar,
  );
  // Deferred, so that the chips and the corner do not delay the column that scrolls in.
  const currentBar = useDeferredValue(leadingBar);

  useEffect(() => editor.state.setState({ currentBarRange: leadingBar }), [editor, leadingBar]);

  useEffect(() => {
    const bar = scrollTarget && findBar(timeline, scrollTarget.barId);
    if (!bar) return;
    scrollToCount(getGlobalCount(bar, scrollTarget.count));
    editor.state.setState({ scrollTarget: null });
  }, [editor, timeline, scrollTarget, scrollToCount]);

  // Runs again when the viewport is resized, which keeps the cell in view as the keyboard opens.
  useEffect(() => {
    function revealCurrentCell(): void {
      const { selection, rowKeys, playingCount } = editor.state.getState();
      if (playingCount !== null) pageToCount(playingCount);
      else if (selection) revealCell(selection.focus.globalCount, rowKeys.indexOf(selection.focus.rowKey));
    }
    revealCurrentCell();
    return editor.state.subscribe((state, previousState) => {
      const hasMoved =
        state.selection !== previousState.selection || state.playingCount !== previousState.playingCount;
      if (hasMoved) revealCurrentCell();
    });
  }, [editor, revealCell, pageToCount]);

  const pressBarChip = useCallback(
    (bar: TimelineBar, isCurrent: boolean) => {
      scrollToCount(bar.start);
      if (isCurrent && canEdit) onOpenBarMenu(bar);
    },
    [scrollToCount, canEdit, onOpenBarMenu],
  );

  return (
    <GridContext value={geometry}>
      <View style={styles.fill}>
        {hasNavigation && <BarChips currentBar={currentBar} onPressBar={pressBarChip} />}
        <CountHeader
          columns={columns}
          columnAxis={columnAxis}
          currentBar={currentBar}
          onOpenBarMenu={onOpenBarMenu}
        />
        {hasNavigation && links.length > 0 && <ChartLane links={links} columnAxis={columnAxis} />}
        <View
          testID="gridBody"
          style={styles.fill}
          onLayout={({ nativeEvent: { layout } }) => {
            // A screen that is covered by another can be laid out with no size.
            if (layout.width > 0) setBodySize({ width: layout.width, height: layout.height });
          }}
        >
          <GridBody viewport={viewport} columns={columns} />
          {performers.length === 0 && <NoPerformersState top={metrics.rowHeight} />}
        </View>
      </View>
    </GridContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
