import { memo, type ReactElement } from 'react';
import type { Stroke } from '../../../domain/entities';
import type { SceneStyle } from '../../../domain/stage/chartScene';
import { buildStrokePrimitives } from '../../../domain/stage/strokeShapes';
import { SvgLayer } from '../../../shared/stage/SvgLayer';
import { SvgPrimitives } from '../../../shared/stage/SvgPrimitives';

const StrokePath = memo(
  function StrokePath({ stroke, sceneStyle }: { stroke: Stroke; sceneStyle: SceneStyle }): ReactElement {
    return (
      <SvgPrimitives primitives={buildStrokePrimitives(stroke, sceneStyle.projection, sceneStyle.palette)} />
    );
  },
  // A stroke is never edited, so one that was read again needs no new outline.
  (previous, next) => previous.stroke.id === next.stroke.id && previous.sceneStyle === next.sceneStyle,
);

interface StrokeLayerProps {
  strokes: Stroke[];
  hiddenStrokeIds: string[];
  sceneStyle: SceneStyle;
}

export const StrokeLayer = memo(function StrokeLayer({
  strokes,
  hiddenStrokeIds,
  sceneStyle,
}: StrokeLayerProps): ReactElement {
  return (
    <SvgLayer size={sceneStyle.projection} testID="strokeLayer">
      {strokes
        .filter(({ id }) => !hiddenStrokeIds.includes(id))
        .map((stroke) => (
          <StrokePath key={stroke.id} stroke={stroke} sceneStyle={sceneStyle} />
        ))}
    </SvgLayer>
  );
});
