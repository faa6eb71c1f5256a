import { useMemo } from 'react';
import type { Size, StageSize } from '../../../domain/stage/geometry';
import { applyZoom } from '../../../domain/stage/projection';
import { useStageViewport, type StageViewport } from '../../../shared/stage/useStageViewport';

/** The fraction of the canvas, on each side, that shows the backdrop beyond the stage. */
const SURROUND_FRACTION = 0.09;

/** A stage viewport that can leave room around the stage. */
export function usePlanViewport(stage: StageSize, size: Size, hasSurround: boolean): StageViewport {
  const viewport = useStageViewport(stage, size);
  return useMemo(() => {
    if (!hasSurround) return viewport;
    const { width, height } = viewport.fittedProjection;
    const fittedProjection = applyZoom(viewport.fittedProjection, {
      x: width * SURROUND_FRACTION,
      y: height * SURROUND_FRACTION,
      scale: 1 - 2 * SURROUND_FRACTION,
    });
    return { ...viewport, fittedProjection, projection: applyZoom(fittedProjection, viewport.settledZoom) };
  }, [viewport, hasSurround]);
}
