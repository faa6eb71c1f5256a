import { useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { clamp } from '../../domain/numbers';
import type { Size } from '../../domain/stage/geometry';
import { toContentY, toScriptOffset, type PageRow } from './pageRows';
import { useMountedPages } from './useMountedPages';

/** A point of the script, and how far down the view it is shown. */
export interface ScrollPosition {
  /** 12.5 is halfway down page 12. */
  scriptOffset: number;
  /** 0 is the top of the view and 1 is its bottom. */
  viewFraction: number;
}

/** The height in the view of the line being read. It decides the current page. */
export const READING_VIEW_FRACTION = 0.4;

/** In view heights. */
const END_PADDING = 0.6;

interface ScriptScrollOptions {
  rows: PageRow[];
  viewSize: Size;
  initialPosition: ScrollPosition;
  onPositionChange: (position: ScrollPosition) => void;
}

interface ScriptScroll {
  contentHeight: number;
  /** The pages to mount. */
  pages: number[];
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Call when the content has its new size: a native scroll view clamps to the size that it knows. */
  restorePosition: () => void;
  scrollToPosition: (position: ScrollPosition) => void;
  /** Keeps the point of the script at `viewY` there through the next change of layout. */
  pinViewY: (viewY: number) => void;
  toViewY: (scriptOffset: number) => number;
}

/**
 * Scrolls rows whose heights are known in advance. FlashList estimates the rows that it has not
 * measured, so it can neither reach a far line in one frame nor hold a line still through a zoom.
 */
export function useScriptScroll(
  scrollRef: RefObject<ScrollView | null>,
  { rows, viewSize, initialPosition, onPositionChange }: ScriptScrollOptions,
): ScriptScroll {
  const viewHeight = viewSize.height;
  const lastRow = rows.at(-1)!;
  const contentHeight = Math.round(lastRow.top + lastRow.height + viewHeight * END_PADDING);
  const getScrollY = ({ scriptOffset, viewFraction }: ScrollPosition): number =>
    clamp(
      toContentY(rows, scriptOffset) - viewFraction * viewHeight,
      0,
      Math.max(0, contentHeight - viewHeight),
    );
  const { pages, mountPagesAround, mountPagesNow } = useMountedPages(
    rows,
    viewHeight,
    getScrollY(initialPosition),
  );
  const positionRef = useRef(initialPosition);
  const positionViewSizeRef = useRef(viewSize);
  const scrollYRef = useRef(0);

  function pinViewY(viewY: number): void {
    const scriptOffset = toScriptOffset(rows, scrollYRef.current + viewY);
    positionRef.current = { scriptOffset, viewFraction: toViewY(scriptOffset) / viewHeight };
    positionViewSizeRef.current = viewSize;
  }

  function toViewY(scriptOffset: number): number {
    return toContentY(rows, scriptOffset) - scrollYRef.current;
  }

  function restorePosition(): void {
    // The text stays still when a bar below it changes height, and keeps its fraction of the view in a rotation.
    const { scriptOffset, viewFraction } = positionRef.current;
    const isSameWidth = positionViewSizeRef.current.width === viewSize.width;
    const viewY = viewFraction * (isSameWidth ? positionViewSizeRef.current.height : viewHeight);
    const scrollY = getScrollY({ scriptOffset, viewFraction: viewY / viewHeight });
    scrollYRef.current = scrollY;
    mountPagesNow(scrollY);
    scrollRef.current?.scrollTo({ y: scrollY, animated: false });
  }

  function scrollToPosition(position: ScrollPosition): void {
    positionRef.current = position;
    positionViewSizeRef.current = viewSize;
    restorePosition();
    onPositionChange(position);
  }

  function handleScroll({
    nativeEvent: { contentOffset, contentSize },
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const isOfOldLayout = Math.abs(contentSize.height - Math.max(contentHeight, viewHeight)) > 1;
    if (isOfOldLayout || Math.abs(contentOffset.y - scrollYRef.current) < 1) return;
    scrollYRef.current = contentOffset.y;
    mountPagesAround(contentOffset.y);
    pinViewY(clamp(contentOffset.y, 0, viewHeight * READING_VIEW_FRACTION));
    onPositionChange(positionRef.current);
  }

  const handleLayoutChange = useEffectEvent(restorePosition);
  useLayoutEffect(() => handleLayoutChange(), [contentHeight]);

  return { contentHeight, pages, handleScroll, restorePosition, scrollToPosition, pinViewY, toViewY };
}
