import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStageGesture, type StageTool } from './useStageGesture';
import type { StageViewport } from './useStageViewport';
import { ZoomControls } from './ZoomControls';

interface StageViewportViewProps {
  viewport: StageViewport;
  tool: StageTool;
  /** Read by screen readers. */
  label: string;
  /** They go under the canvas, so size `viewport` with `getCanvasSize`. */
  hasZoomButtons: boolean;
  /** Layers in the coordinates of `viewport.fittedProjection`, such as a `SettledLayer`. */
  children: ReactNode;
}

/** A canvas that pans and zooms on the UI thread. */
export function StageViewportView({
  viewport,
  tool,
  label,
  hasZoomButtons,
  children,
}: StageViewportViewProps): ReactElement {
  const { liveZoom, fittedProjection } = viewport;
  const gesture = useStageGesture(viewport, tool);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveZoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const size = { width: fittedProjection.width, height: fittedProjection.height };
  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View role="group" aria-label={label} collapsable={false} style={[styles.canvas, size]}>
          <Animated.View style={[styles.layer, zoomStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <ZoomControls viewport={viewport} hasZoomButtons={hasZoomButtons} />
    </View>
  );
}

/**
 * Holds layers that are drawn with `viewport.projection`. It cancels the settled zoom in the same
 * commit that redraws them, so they turn sharp after a pinch without a jump.
 */
export function SettledLayer({
  viewport,
  children,
}: {
  viewport: StageViewport;
  children: ReactNode;
}): ReactElement {
  const { x, y, scale } = viewport.settledZoom;
  const transform = [{ scale: 1 / scale }, { translateX: -x }, { translateY: -y }];
  return <View style={[styles.layer, { transform }]}>{children}</View>;
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
  layer: { ...StyleSheet.absoluteFill, transformOrigin: 'left top', pointerEvents: 'none' },
});
