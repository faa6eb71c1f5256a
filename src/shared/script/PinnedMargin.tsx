import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors } from '../constants/theme';
import { DARK_PAGE_COLOR } from './ScriptPageView';

interface PinnedMarginProps {
  width: number;
  /** Set while the row scrolls sideways. */
  scrollX: SharedValue<number> | null;
  isDark: boolean;
  children: ReactNode;
}

function FloatingMargin({
  width,
  scrollX,
  isDark,
  children,
}: PinnedMarginProps & { scrollX: SharedValue<number> }): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const backgroundColor = isDark ? DARK_PAGE_COLOR : colors.background;
  return (
    <Animated.View style={[styles.floating, { width, backgroundColor }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

/** A row's left margin, which stays at the edge of the view while the paper scrolls under it. */
export function PinnedMargin(props: PinnedMarginProps): ReactElement {
  const { width, scrollX, children } = props;
  return scrollX ? (
    <FloatingMargin {...props} scrollX={scrollX} />
  ) : (
    <View style={{ width }}>{children}</View>
  );
}

const styles = StyleSheet.create({ floating: { zIndex: 1 } });
