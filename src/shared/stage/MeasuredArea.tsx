import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../domain/stage/geometry';

/** Fills the free space, and renders `children` once its size is known. */
export function MeasuredArea({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="measuredArea"
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another can be laid out with no size.
        if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
