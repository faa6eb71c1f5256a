import { useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import {
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { useSettingWriter } from '../hooks/useSetting';
import { ZOOM_KEY, type StoredZooms } from './openScript';
import {
  FITTED_ZOOM,
  getDefaultZoom,
  getPaperLeft,
  getScriptColumns,
  scaleZoom,
  type ColumnConstraints,
  type TextZoom,
} from './scriptColumns';

interface ScriptZoomOptions {
  productionId: string;
  constraints: ColumnConstraints;
  storedZooms: StoredZooms | null;
}

interface ScriptZoom {
  zoom: TextZoom;
  scrollX: SharedValue<number>;
  /** Keeps the point of the paper at `viewX` there. Without one, the lines start in view. */
  zoomBy: (factor: number, viewX?: number) => void;
  /** Switches between both margins and the text fitted to the width. */
  toggleTextFit: () => void;
  handleScroll: ScrollHandlerProcessed;
  /** A native scroll view clamps to the size that it knows, so the scroll is repeated once the width changes. */
  handleContentSizeChange: (width: number) => void;
}

/** The zoom of the paper, and the sideways scroll that goes with it. */
export function useScriptZoom(
  scrollRef: RefObject<ScrollView | null>,
  { productionId, constraints, storedZooms }: ScriptZoomOptions,
): ScriptZoom {
  const [chosenZooms, setChosenZooms] = useState<StoredZooms | null>(null);
  const writeZooms = useSettingWriter<StoredZooms>(productionId, ZOOM_KEY);
  const zooms = chosenZooms ?? storedZooms;
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const orientation = windowWidth > windowHeight ? 'landscape' : 'portrait';
  const zoom = zooms?.[orientation] ?? getDefaultZoom(constraints);
  const scrollX = useSharedValue(0);
  const targetXRef = useRef(0);
  const contentWidthRef = useRef(0);

  function applyZoom(nextZoom: TextZoom, targetX: number): void {
    targetXRef.current = Math.max(0, targetX);
    const nextZooms = { ...zooms, [orientation]: nextZoom };
    setChosenZooms(nextZooms);
    writeZooms(nextZooms);
  }

  function zoomBy(factor: number, viewX?: number): void {
    const nextZoom = scaleZoom(constraints, zoom, factor);
    if (viewX === undefined) return applyZoom(nextZoom, 0);
    const columns = getScriptColumns(constraints, zoom);
    const nextColumns = getScriptColumns(constraints, nextZoom);
    const paperFraction = (scrollX.get() + viewX - getPaperLeft(columns)) / columns.paperWidth;
    applyZoom(nextZoom, getPaperLeft(nextColumns) + paperFraction * nextColumns.paperWidth - viewX);
  }

  function restorePosition(): void {
    scrollRef.current?.scrollTo({ x: targetXRef.current, animated: false });
  }

  const handleZoomChange = useEffectEvent(restorePosition);
  useLayoutEffect(() => handleZoomChange(), [zoom]);

  return {
    zoom,
    scrollX,
    zoomBy,
    toggleTextFit: () => applyZoom(zoom === 'margins' ? FITTED_ZOOM : 'margins', 0),
    handleContentSizeChange: (width) => {
      if (width !== contentWidthRef.current) restorePosition();
      contentWidthRef.current = width;
    },
    handleScroll: useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x)),
  };
}
