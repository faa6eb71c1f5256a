import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useScrollOffset, type AnimatedRef, type SharedValue } from 'react-native-reanimated';
import { clamp } from '../../../domain/numbers';
import type { Size } from '../../../domain/stage/geometry';
import type { GridMetrics } from '../utils/scoreLayout';
import { useScrollAxis, type ScrollAxis } from './useScrollAxis';

export interface GridViewport {
  horizontalRef: AnimatedRef<Animated.ScrollView>;
  verticalRef: RefObject<ScrollView | null>;
  scrollX: SharedValue<number>;
  columns: ScrollAxis;
  rows: ScrollAxis;
  /** Puts the count at the left edge. */
  scrollToCount: (globalCount: number) => void;
  /** Puts the count at the left edge unless it is in view. */
  pageToCount: (globalCount: number) => void;
  /** Scrolls as little as shows the cell. */
  revealCell: (globalCount: number, rowIndex: number) => void;
}

/** `size` is that of the scrolling cells, without the pinned headers. */
export function useGridViewport(
  { columnWidth, rowHeight }: GridMetrics,
  { width, height }: Size,
): GridViewport {
  const horizontalRef = useAnimatedRef<Animated.ScrollView>();
  const verticalRef = useRef<ScrollView>(null);
  const scrollX = useScrollOffset(horizontalRef);
  const columns = useScrollAxis(horizontalRef, 'x', columnWidth, width);
  const rows = useScrollAxis(verticalRef, 'y', rowHeight, height);
  const { getOffset: getX, scrollTo: scrollToX } = columns;
  const { getOffset: getY, scrollTo: scrollToY } = rows;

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

  return { horizontalRef, verticalRef, scrollX, columns, rows, scrollToCount, pageToCount, revealCell };
}
