import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import type { MarkerPart } from '../../domain/stage/chartScene';
import { SceneImageView } from './SceneImageView';
import { SvgPrimitives } from './SvgPrimitives';

/** Points. Android rasterises an SVG at its full size, so large scenery under zoom is drawn smaller and scaled up. */
const MAX_SVG_SIDE = 700;

function PartView({
  productionId,
  part: { shape, rotation },
}: {
  productionId: string;
  part: MarkerPart;
}): ReactElement {
  const { width, height, image, primitives } = shape;
  const frame: ViewStyle = { left: -width / 2, top: -height / 2, width, height };
  if (rotation !== 0) frame.transform = [{ rotate: `${rotation}deg` }];
  const scale = Math.max(1, width / MAX_SVG_SIDE, height / MAX_SVG_SIDE);
  const drawing = (
    <Svg
      width={width / scale}
      height={height / scale}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
    >
      <SvgPrimitives primitives={primitives} />
    </Svg>
  );
  return (
    <View aria-hidden style={[styles.part, frame]}>
      {image && (
        <SceneImageView productionId={productionId} image={{ ...image, x: width / 2, y: height / 2 }} />
      )}
      {scale > 1 ? <View style={{ transform: [{ scale }] }}>{drawing}</View> : drawing}
    </View>
  );
}

/** Draws a marker around the top left corner of its parent. */
export function MarkerParts({
  productionId,
  parts,
}: {
  productionId: string;
  parts: readonly MarkerPart[];
}): ReactElement {
  return (
    <>
      {parts.map((part) => (
        <PartView key={part.shape.key} productionId={productionId} part={part} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  part: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
