import { startTransition, useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useScrollOffset, type AnimatedRef, type SharedValue } from 'react-native-reanimated';
import type { CountRange } from '../../../domain/counts/timeline';
import { clamp } from '../../../domain/numbers';
import type { Size } from '../../../domain/stage/geometry';
import type { GridMetrics } from '../utils/scoreLayout';

/** Columns and rows that are mounted beyond each edge of the viewport. */
const OVERSCAN = 2;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

export interface GridViewport {
  horizontalRef: AnimatedRef<Animated.ScrollView>;
  verticalRef: RefObject<ScrollView | null>;
  scrollX: SharedValue<number>;
  /** The global count at the left edge. */
  firstCount: number;
  /** It can end after the section does. */
  mountedCounts: CountRange;
  /** Row indexes, for `slice`. */
  mountedRows: [number, number];
  handleHorizontalScroll: (event: ScrollEvent) => void;
  handleVerticalScroll: (event: ScrollEvent) => void;
  scrollToCount: (globalCount: number) => void;
  /** Scrolls as little as shows the cell. */
  revealCell: (globalCount: number, rowIndex: number) => void;
  /** Puts the count at the left edge unless it is in view. */
  pageToCount: (globalCount: number) => void;
}

/** `size` is that of the scrolling cells, without the pinned headers. */
export function useGridViewport(
  { columnWidth, rowHeight }: GridMetrics,
  { width, height }: Size,
): GridViewport {
  const horizontalRef = useAnimatedRef<Animated.ScrollView>();
  const verticalRef = useRef<ScrollView>(null);
  const scrollX = useScrollOffset(horizontalRef);
  const offset = useRef({ x: 0, y: 0 });
  const [firstColumn, setFirstColumn] = useState(0);
  const [firstRow, setFirstRow] = useState(0);

  const scrollToX = useCallback(
    (x: number) => {
      if (x === offset.current.x) return;
      offset.current.x = x;
      horizontalRef.current?.scrollTo({ x, animated: false });
      setFirstColumn(Math.round(x / columnWidth));
    },
    [horizontalRef, columnWidth],
  );

  const scrollToCount = useCallback(
    (globalCount: number) => scrollToX((globalCount - 1) * columnWidth),
    [scrollToX, columnWidth],
  );

  const revealCell = useCallback(
    (globalCount: number, rowIndex: number) => {
      const left = (globalCount - 1) * columnWidth;
      const firstFittingColumn = Math.ceil((left + columnWidth - width) / columnWidth);
      const isPastRightEdge = left + columnWidth > offset.current.x + width;
      scrollToX(Math.min(isPastRightEdge ? firstFittingColumn * columnWidth : offset.current.x, left));

      const top = rowIndex * rowHeight;
      const y = clamp(offset.current.y, top + rowHeight - height, top);
      if (y === offset.current.y) return;
      offset.current.y = y;
      verticalRef.current?.scrollTo({ y, animated: false });
      setFirstRow(Math.round(y / rowHeight));
    },
    [scrollToX, columnWidth, rowHeight, width, height],
  );

  const pageToCount = useCallback(
    (globalCount: number) => {
      const left = (globalCount - 1) * columnWidth - offset.current.x;
      if (left < 0 || left + columnWidth > width) scrollToCount(globalCount);
    },
    [scrollToCount, columnWidth, width],
  );

  // Mounting is a transition, so that it yields to the next frame of the scroll.
  function handleHorizontalScroll({ nativeEvent: { contentOffset } }: ScrollEvent): void {
    offset.current.x = Math.max(0, contentOffset.x);
    startTransition(() => setFirstColumn(Math.round(offset.current.x / columnWidth)));
  }

  function handleVerticalScroll({ nativeEvent: { contentOffset } }: ScrollEvent): void {
    offset.current.y = Math.max(0, contentOffset.y);
    startTransition(() => setFirstRow(Math.round(offset.current.y / rowHeight)));
  }

  return {
    horizontalRef,
    verticalRef,
    scrollX,
    firstCount: firstColumn + 1,
    mountedCounts: {
      start: Math.max(1, firstColumn + 1 - OVERSCAN),
      end: firstColumn + Math.ceil(width / columnWidth) + OVERSCAN,
    },
    mountedRows: [Math.max(0, firstRow - OVERSCAN), firstRow + Math.ceil(height / rowHeight) + OVERSCAN],
    handleHorizontalScroll,
    handleVerticalScroll,
    scrollToCount,
    revealCell,
    pageToCount,
  };
}
