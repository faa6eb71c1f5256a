import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '../../../../shared/constants/theme';
import { useGridGeometry } from '../../state/gridContext';
import { useEditorState } from '../../state/scoreContext';

interface PinnedLaneProps {
  height: number;
  /** Shown above the row headers. */
  corner?: ReactNode;
  /** Positioned absolutely on the grid's columns. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A lane above the rows that follows their horizontal scroll. */
export function PinnedLane({ height, corner, children, style }: PinnedLaneProps): ReactElement {
  const { scrollX, rowHeaderWidth, columnWidth } = useGridGeometry();
  const countTotal = useEditorState((state) => state.timeline.countTotal);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View style={[styles.lane, { height }, style]}>
      <View style={{ width: rowHeaderWidth }}>{corner}</View>
      <View style={styles.viewport}>
        <Animated.View style={[styles.content, { width: countTotal * columnWidth }, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
