import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { MarkerPart } from '../../domain/stage/chartScene';
import { SceneImageView } from './SceneImageView';
import { SvgPrimitives } from './SvgPrimitives';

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
      {parts.map(({ shape: { key, width, height, image, primitives }, rotation }) => (
        <View
          key={key}
          aria-hidden
          style={[
            styles.part,
            { left: -width / 2, top: -height / 2, width, height, transform: [{ rotate: `${rotation}deg` }] },
          ]}
        >
          {image && (
            <SceneImageView productionId={productionId} image={{ ...image, x: width / 2, y: height / 2 }} />
          )}
          <Svg
            width={width}
            height={height}
            viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
            style={styles.part}
          >
            <SvgPrimitives primitives={primitives} />
          </Svg>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ part: { position: 'absolute', pointerEvents: 'none' } });
