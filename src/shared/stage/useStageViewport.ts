import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import type { Size, StageSize } from '../../domain/stage/geometry';
import {
  applyZoom,
  fitStage,
  NO_ZOOM,
  resizeZoom,
  stepZoom,
  type Projection,
  type Zoom,
  type ZoomStep,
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
  applyStep: (step: ZoomStep) => void;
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
  const applyStep = useCallback(
    (step: ZoomStep) =>
      scheduleOnUI(() => {
        'worklet';
        const zoom = stepZoom(liveZoom.get(), { width, height }, step);
        liveZoom.set(zoom);
        scheduleOnRN(settleZoom, zoom);
      }),
    [liveZoom, width, height],
  );
  const previousCanvas = useRef({ width, height });
  useEffect(() => {
    const zoom = resizeZoom(liveZoom.get(), previousCanvas.current, { width, height });
    previousCanvas.current = { width, height };
    if (zoom.scale === 1) return;
    liveZoom.set(zoom);
    settleZoom(zoom);
  }, [liveZoom, width, height]);
  return useMemo(
    () => ({
      fittedProjection,
      liveZoom,
      settledZoom,
      projection: applyZoom(fittedProjection, settledZoom),
      settleZoom,
      applyStep,
    }),
    [fittedProjection, liveZoom, settledZoom, applyStep],
  );
}
