import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { Size, StageSize } from '../../domain/stage/geometry';
import {
  applyZoom,
  fitStage,
  NO_ZOOM,
  updateZoom,
  type Projection,
  type Zoom,
} from '../../domain/stage/projection';

export interface StageViewport {
  /** The stage fitted to the canvas, with no zoom. */
  fittedProjection: Projection;
  /** The zoom on the screen, which a gesture changes on the UI thread. */
  liveZoom: SharedValue<Zoom>;
  /** The zoom at the end of the last gesture. */
  settledZoom: Zoom;
  /** What the layers are drawn with: `fittedProjection` under `settledZoom`. */
  projection: Projection;
  settleZoom: (zoom: Zoom) => void;
  /** Zooms about the centre of the canvas. A factor of 0 fits the stage again. */
  zoomBy: (scaleFactor: number) => void;
}

export function useStageViewport(
  { stageWidth, stageDepth }: StageSize,
  { width, height }: Size,
  isPerformerView: boolean = false,
): StageViewport {
  const liveZoom = useSharedValue(NO_ZOOM);
  const [settledZoom, settleZoom] = useState(NO_ZOOM);
  const fittedProjection = useMemo(
    () => fitStage({ stageWidth, stageDepth }, { width, height }, { isPerformerView }),
    [stageWidth, stageDepth, width, height, isPerformerView],
  );
  const zoomBy = useCallback(
    (scaleFactor: number) =>
      scheduleOnUI(() => {
        'worklet';
        const center = { x: width / 2, y: height / 2 };
        const zoom = updateZoom(liveZoom.get(), { width, height }, center, center, scaleFactor);
        liveZoom.set(zoom);
        scheduleOnRN(settleZoom, zoom);
      }),
    [liveZoom, width, height],
  );
  // A zoom that covered the old canvas may leave part of a resized one empty.
  useEffect(() => {
    if (liveZoom.get().scale > 1) zoomBy(1);
  }, [liveZoom, zoomBy]);
  return useMemo(
    () => ({
      fittedProjection,
      liveZoom,
      settledZoom,
      projection: applyZoom(fittedProjection, settledZoom),
      settleZoom,
      zoomBy,
    }),
    [fittedProjection, liveZoom, settledZoom, zoomBy],
  );
}
