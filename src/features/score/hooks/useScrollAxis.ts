import { startTransition, useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { clamp } from '../../../domain/numbers';
import type { IndexRange } from '../utils/indexRanges';

/** Items that are mounted beyond each edge of the viewport. */
const OVERSCAN = 2;

/** A scroll is at rest when it has reported nothing for this long. */
const REST_DELAY_MS = 100;

interface ScrollPosition {
  /** The item at the leading edge. */
  firstIndex: number;
  /** What `firstIndex` was when the scroll last came to rest. */
  settledIndex: number;
}

export interface ScrollAxis {
  /** A store, so that a scroll renders only the components that list items. */
  position: StoreApi<ScrollPosition>;
  visibleItemCount: number;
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
  const [position] = useState(() => createStore<ScrollPosition>(() => ({ firstIndex: 0, settledIndex: 0 })));
  useEffect(() => () => clearTimeout(restTimerRef.current), []);

  const maxOffset = Math.max(0, contentLength - viewportLength);
  const visibleItemCount = Math.ceil(viewportLength / itemLength);

  const getOffset = useCallback(() => offsetRef.current, []);

  const scrollTo = useCallback(
    (requestedOffset: number) => {
      const offset = clamp(requestedOffset, 0, maxOffset);
      if (offset !== offsetRef.current) scrollViewRef.current?.scrollTo({ [axis]: offset, animated: false });
      offsetRef.current = offset;
      clearTimeout(restTimerRef.current);
      const index = Math.round(offset / itemLength);
      position.setState({ firstIndex: index, settledIndex: index });
    },
    [scrollViewRef, axis, itemLength, maxOffset, position],
  );

  // A change of any length can put other items at the same offset, or the offset beyond the end.
  useEffect(() => scrollTo(offsetRef.current), [scrollTo]);

  // These updates are transitions, so that rendering yields to the next frame of the scroll.
  const handleScroll = useCallback<ScrollAxis['handleScroll']>(
    ({ nativeEvent }) => {
      offsetRef.current = Math.max(0, nativeEvent.contentOffset[axis]);
      const index = Math.round(offsetRef.current / itemLength);
      if (index !== position.getState().firstIndex)
        startTransition(() => position.setState({ firstIndex: index }));
      clearTimeout(restTimerRef.current);
      restTimerRef.current = setTimeout(
        () => startTransition(() => position.setState({ settledIndex: index })),
        REST_DELAY_MS,
      );
    },
    [axis, itemLength, position],
  );

  return useMemo(
    () => ({ position, visibleItemCount, handleScroll, getOffset, scrollTo }),
    [position, visibleItemCount, handleScroll, getOffset, scrollTo],
  );
}

export function useScrollIndex({ position }: ScrollAxis, indexName: keyof ScrollPosition): number {
  // React state, because an update through `useStore` cannot be a transition.
  const [index, setIndex] = useState(position.getState()[indexName]);
  useEffect(() => {
    const readIndex = (): void => setIndex(position.getState()[indexName]);
    readIndex();
    return position.subscribe(readIndex);
  }, [position, indexName]);
  return index;
}

/** The items in and next to the viewport. The range keeps its length, so it can pass either end of the items. */
export function useMountedRange(
  axis: ScrollAxis,
  indexName: keyof ScrollPosition = 'firstIndex',
): IndexRange {
  const index = useScrollIndex(axis, indexName);
  const { visibleItemCount } = axis;
  return useMemo(() => [index - OVERSCAN, index + visibleItemCount + OVERSCAN], [index, visibleItemCount]);
}
