import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../../domain/numbers';
import type { Point, Size } from '../../domain/stage/geometry';
import { useStableCallback } from '../hooks/useStableCallback';

interface PinchPreviewProps {
  size: Size;
  minScale: number;
  maxScale: number;
  /** Lays the children out again at the new scale. */
  onPinchEnd: (scale: number, focus: Point) => void;
  children: ReactNode;
}

/** Scales its children on the UI thread for the duration of a pinch. */
export function PinchPreview({
  size,
  minScale,
  maxScale,
  onPinchEnd,
  children,
}: PinchPreviewProps): ReactElement {
  const scale = useSharedValue(1);
  const focus = useSharedValue<Point>({ x: 0, y: 0 });

  const finishPinch = useStableCallback((finalScale: number, finalFocus: Point) => {
    onPinchEnd(finalScale, finalFocus);
    // The next frame has the new layout.
    requestAnimationFrame(() => scale.set(1));
  });

  const pinch = useMemo(
    () =>
      Gesture.Pinch()
        .onTouchesDown(({ allTouches: [first, second] }) => {
          if (first && second && scale.get() === 1)
            focus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
        })
        .onUpdate((event) => scale.set(clamp(event.scale, minScale, maxScale)))
        .onEnd(() => scheduleOnRN(finishPinch, scale.get(), focus.get())),
    [scale, focus, minScale, maxScale, finishPinch],
  );

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (focus.get().x - size.width / 2) * (1 - scale.get()) },
      { translateY: (focus.get().y - size.height / 2) * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-y">
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
