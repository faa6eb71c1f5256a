import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { clamp } from '../../../../domain/numbers';
import { useGridGeometry } from '../../state/gridContext';

interface StickyLabelProps {
  /** The parent's frame on the grid, in points. */
  left: number;
  width: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Stays at the left edge of the viewport while its parent scrolls past. */
export function StickyLabel({ left, width, style, children }: StickyLabelProps): ReactElement {
  const { scrollX, columnWidth, viewportWidth } = useGridGeometry();
  // Derived first, so that the style is updated only while this label is at the edge.
  const translateX = useDerivedValue(() => clamp(scrollX.get() - left, 0, width - columnWidth));
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  return (
    <Animated.View style={[{ maxWidth: viewportWidth }, style, animatedStyle]}>{children}</Animated.View>
  );
}
