import { useCallback, useMemo, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useScrollOffset, type AnimatedRef, type SharedValue } from 'react-native-reanimated';
import { clamp } from '../../../domain/numbers';
import type { Size } from '../../../domain/stage/geometry';
import { useEditorState } from '../state/scoreContext';
import type { GridMetrics } from '../utils/scoreLayout';
import { useScrollAxis, type ScrollAxis } from './useScrollAxis';

export interface GridViewport {
  horizontalRef: AnimatedRef<Animated.ScrollView>;
  verticalRef: RefObject<ScrollView | null>;
  scrollX: SharedValue<number>;
  contentSize: Size;
  columnAxis: ScrollAxis;
  rowAxis: ScrollAxis;
  /** Puts the count at the left edge. */
  scrollToCount: (globalCount: number) => void;
  /** Puts the count at the left edge unless it is in view. */
  pageToCount: (globalCount: number) => void;
  /** Scrolls as little as shows the cell. */
  revealCell: (globalCount: number, rowIndex: number) => void;
}

/** The second argument is the size of the scrolling cells, without the pinned headers. */
export function useGridViewport(
  { columnWidth, rowHeight }: GridMetrics,
  { width, height }: Size,
): GridViewport {
  const horizontalRef = useAnimatedRef<Animated.ScrollView>();
  const verticalRef = useRef<ScrollView>(null);
  const scrollX = useScrollOffset(horizontalRef);
  const timeline = useEditorState((state) => state.timeline);
  const rowCount = useEditorState((state) => state.rowKeys.length);
  // The last bar can scroll to the left edge, where it becomes the current bar.
  const lastBarLeft = ((timeline.bars.at(-1)?.start ?? 1) - 1) * columnWidth;
  const contentWidth = Math.max(timeline.countTotal * columnWidth, lastBarLeft + width);
  const contentHeight = rowCount * rowHeight;
  const columnAxis = useScrollAxis(horizontalRef, 'x', columnWidth, width, contentWidth);
  const rowAxis = useScrollAxis(verticalRef, 'y', rowHeight, height, contentHeight);
  const { getOffset: getX, scrollTo: scrollToX } = columnAxis;
  const { getOffset: getY, scrollTo: scrollToY } = rowAxis;

  const scrollToCount = useCallback(
    (globalCount: number) => scrollToX((globalCount - 1) * columnWidth),
    [scrollToX, columnWidth],
  );

  const pageToCount = useCallback(
    (globalCount: number) => {
      const left = (globalCount - 1) * columnWidth - getX();
      if (left < 0 || left + columnWidth > width) scrollToCount(globalCount);
    },
    [scrollToCount, getX, columnWidth, width],
  );

  const revealCell = useCallback(
    (globalCount: number, rowIndex: number) => {
      const left = (globalCount - 1) * columnWidth;
      const wholeColumnCount = Math.floor(width / columnWidth);
      const isPastRightEdge = left + columnWidth > getX() + width;
      scrollToX(Math.min(isPastRightEdge ? (globalCount - wholeColumnCount) * columnWidth : getX(), left));
      const top = rowIndex * rowHeight;
      scrollToY(clamp(getY(), top + rowHeight - height, top));
    },
    [getX, getY, scrollToX, scrollToY, columnWidth, rowHeight, width, height],
  );

  return useMemo(
    () => ({
      horizontalRef,
      verticalRef,
      scrollX,
      contentSize: { width: contentWidth, height: contentHeight },
      columnAxis,
      rowAxis,
      scrollToCount,
      pageToCount,
      revealCell,
    }),
    [
      horizontalRef,
      scrollX,
      contentWidth,
      contentHeight,
      columnAxis,
      rowAxis,
      scrollToCount,
      pageToCount,
      revealCell,
    ],
  );
}
