import { startTransition, useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { clamp } from '../../../domain/numbers';

/** Items that are mounted beyond each edge of the viewport. */
const OVERSCAN = 2;

/** A scroll is at rest when it has reported nothing for this long. */
const REST_DELAY_MS = 100;

/** 0-based, for `slice`. It can end after the last item. */
export type IndexRange = [startIndex: number, endIndex: number];

export interface ScrollAxis {
  /** The item at the leading edge. */
  firstIndex: number;
  mountedRange: IndexRange;
  /** What `mountedRange` was when the scroll last came to rest. */
  settledRange: IndexRange;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  getOffset: () => number;
  scrollTo: (offset: number) => void;
}

/** Tracks which of a scroll view's equally sized items are in view. Lengths are in points. */
export function useScrollAxis(
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  axis: 'x' | 'y',
  itemLength: number,
  viewportLength: number,
  contentLength: number,
): ScrollAxis {
  const offsetRef = useRef(0);
  const restTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [firstIndex, setFirstIndex] = useState(0);
  const [settledIndex, setSettledIndex] = useState(0);
  useEffect(() => () => clearTimeout(restTimerRef.current), []);

  const maxOffset = Math.max(0, contentLength - viewportLength);

  const getOffset = useCallback(() => offsetRef.current, []);

  const scrollTo = useCallback(
    (requestedOffset: number) => {
      const offset = clamp(requestedOffset, 0, maxOffset);
      if (offset !== offsetRef.current) scrollViewRef.current?.scrollTo({ [axis]: offset, animated: false });
      offsetRef.current = offset;
      clearTimeout(restTimerRef.current);
      setFirstIndex(Math.round(offset / itemLength));
      setSettledIndex(Math.round(offset / itemLength));
    },
    [scrollViewRef, axis, itemLength, maxOffset],
  );

  // A change of any length can put other items at the same offset, or the offset beyond the end.
  useEffect(() => scrollTo(offsetRef.current), [scrollTo]);

  // Mounting is a transition, so that it yields to the next frame of the scroll.
  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const previousIndex = Math.round(offsetRef.current / itemLength);
    offsetRef.current = Math.max(0, nativeEvent.contentOffset[axis]);
    const index = Math.round(offsetRef.current / itemLength);
    if (index !== previousIndex) startTransition(() => setFirstIndex(index));
    clearTimeout(restTimerRef.current);
    restTimerRef.current = setTimeout(() => startTransition(() => setSettledIndex(index)), REST_DELAY_MS);
  }

  function getRange(index: number): IndexRange {
    return [Math.max(0, index - OVERSCAN), index + Math.ceil(viewportLength / itemLength) + OVERSCAN];
  }

  return {
    firstIndex,
    mountedRange: getRange(firstIndex),
    settledRange: getRange(settledIndex),
    handleScroll,
    getOffset,
    scrollTo,
  };
}
