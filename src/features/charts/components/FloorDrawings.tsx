import { useMemo, type ReactElement } from 'react';
import { buildPreviousOutlines, type SceneStyle } from '../../../domain/stage/chartScene';
import { SvgLayer } from '../../../shared/stage/SvgLayer';
import { SvgPrimitives } from '../../../shared/stage/SvgPrimitives';
import type { ChartEditorData } from '../hooks/useChartEditorData';
import { useValueAfterFrame } from '../hooks/useValueAfterFrame';
import { StrokeLayer } from './StrokeLayer';

interface FloorDrawingsProps {
  data: ChartEditorData;
  hasOutlines: boolean;
  hiddenStrokeIds: string[];
  sceneStyle: SceneStyle;
}

function OutlineLayer({ data, sceneStyle }: Pick<FloorDrawingsProps, 'data' | 'sceneStyle'>): ReactElement {
  const { stage, placements, previousPlacements } = data;
  const outlines = useMemo(
    () => buildPreviousOutlines(stage.performers, placements, previousPlacements, sceneStyle),
    [stage, placements, previousPlacements, sceneStyle],
  );
  return (
    <SvgLayer size={sceneStyle.projection}>
      <SvgPrimitives primitives={outlines} />
    </SvgLayer>
  );
}

/** The previous positions and the strokes. Key it by chart: it draws after its first frame, so markers never wait for it. */
export function FloorDrawings({
  data,
  hasOutlines,
  hiddenStrokeIds,
  sceneStyle,
}: FloorDrawingsProps): ReactElement | null {
  const isReady = useValueAfterFrame<boolean>(true, false);
  if (!isReady) return null;
  return (
    <>
      {hasOutlines && <OutlineLayer data={data} sceneStyle={sceneStyle} />}
      <StrokeLayer strokes={data.strokes} hiddenStrokeIds={hiddenStrokeIds} sceneStyle={sceneStyle} />
    </>
  );
}
