import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Size } from '../../domain/stage/geometry';

/** A decorative SVG that covers its canvas and takes no touches. */
export function SvgLayer({
  size,
  testID,
  children,
}: {
  size: Size;
  testID?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View aria-hidden testID={testID} style={styles.layer}>
      <Svg width={size.width} height={size.height}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' } });
