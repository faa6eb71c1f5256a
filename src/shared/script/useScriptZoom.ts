import { useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { clamp } from '../../domain/numbers';
import { getPaperLeft, type ScriptColumns } from './scriptColumns';

export const MAX_ZOOM = 5;

interface ScriptZoom {
  zoom: number;
  /** Keeps the point of the paper at `viewX` there. */
  zoomBy: (factor: number, viewX: number) => void;
  /** Switches between the whole row and the text alone filling the view. */
  toggleTextFit: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** A native scroll view clamps to the size that it knows, so the scroll is repeated once the width changes. */
  handleContentSizeChange: (width: number) => void;
}

/** The zoom of the paper, and the sideways scroll that goes with it. */
export function useScriptZoom(
  scrollRef: RefObject<ScrollView | null>,
  viewWidth: number,
  getColumns: (zoom: number) => ScriptColumns,
): ScriptZoom {
  const [zoom, setZoom] = useState(1);
  const scrollXRef = useRef(0);
  const targetXRef = useRef(0);
  const contentWidthRef = useRef(0);

  function applyZoom(nextZoom: number, paperFraction: number, viewX: number): void {
    const nextColumns = getColumns(nextZoom);
    targetXRef.current =
      nextZoom === 1
        ? 0
        : Math.max(0, getPaperLeft(nextColumns) + paperFraction * nextColumns.paperWidth - viewX);
    setZoom(nextZoom);
  }

  function zoomBy(factor: number, viewX: number): void {
    const columns = getColumns(zoom);
    const paperFraction = (scrollXRef.current + viewX - getPaperLeft(columns)) / columns.paperWidth;
    applyZoom(clamp(zoom * factor, 1, MAX_ZOOM), paperFraction, viewX);
  }

  function toggleTextFit(): void {
    applyZoom(zoom === 1 ? Math.min(MAX_ZOOM, viewWidth / getColumns(1).paperWidth) : 1, 0, 0);
  }

  function restorePosition(): void {
    scrollRef.current?.scrollTo({ x: targetXRef.current, animated: false });
  }

  const handleZoomChange = useEffectEvent(restorePosition);
  useLayoutEffect(() => handleZoomChange(), [zoom]);

  return {
    zoom,
    zoomBy,
    toggleTextFit,
    handleContentSizeChange: (width) => {
      if (width !== contentWidthRef.current) restorePosition();
      contentWidthRef.current = width;
    },
    handleScroll: (event) => {
      scrollXRef.current = event.nativeEvent.contentOffset.x;
    },
  };
}
