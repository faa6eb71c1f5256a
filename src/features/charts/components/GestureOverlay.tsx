import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { ChartGesture } from '../../../domain/stage/chartGesture';
import { getMarkerPoint } from '../../../domain/stage/chartScene';
import { buildLiveStrokePath, buildToolPath } from '../../../domain/stage/gesturePaths';
import type { HitTarget } from '../../../domain/stage/hitTesting';
import type { Projection } from '../../../domain/stage/projection';
import { getStrokeWidth } from '../../../domain/stage/strokeShapes';
import { colors } from '../../../shared/constants/theme';
import { LivePath } from '../../../shared/stage/LivePath';
import { SvgLayer } from '../../../shared/stage/SvgLayer';
import { useEditorPreferences } from '../hooks/useEditorPreferences';

/** Points. The guide is scaled from its base length, and reaches past the edge to the number line. */
const GUIDE_BASE_LENGTH = 100;
const GUIDE_OVERHANG = 7;

interface GestureOverlayProps {
  gesture: SharedValue<ChartGesture | null>;
  projection: Projection;
  /** The marker whose line to the number line shows between drags. */
  guideTarget: HitTarget | null;
  handleTarget: HitTarget | null;
  strokeColor: string;
}

/** What follows the finger or pen, drawn on the UI thread. */
export const GestureOverlay = memo(function GestureOverlay({
  gesture,
  projection,
  guideTarget,
  handleTarget,
  strokeColor,
}: GestureOverlayProps): ReactElement {
  const strokeWidth = getStrokeWidth(
    useEditorPreferences((preferences) => preferences.penWidth),
    projection,
  );
  // A view and not a path, so that a drag does not redraw the SVG.
  const guideStyle = useAnimatedStyle(() => {
    const current = gesture.get();
    const isDragging = current?.type === 'drag' && current.hasMoved;
    const position = isDragging ? current.positions[current.anchorId] : guideTarget;
    const { x, y } = getMarkerPoint(position ?? { x: 0, y: 0 }, projection);
    const length = projection.originY + projection.direction * GUIDE_OVERHANG - y;
    return {
      opacity: position ? 0.8 : 0,
      transform: [{ translateX: x }, { translateY: y }, { scaleY: length / GUIDE_BASE_LENGTH }],
    };
  });
  const toolPath = useDerivedValue(() => buildToolPath(gesture.get(), handleTarget, projection));
  const strokePath = useDerivedValue(() => buildLiveStrokePath(gesture.get(), strokeWidth, projection));
  return (
    <>
      <Animated.View style={[styles.guide, guideStyle]} />
      <SvgLayer size={projection}>
        <LivePath path={toolPath} fill={colors.accentTint} stroke={colors.accent} strokeWidth={1.5} />
        <LivePath path={strokePath} stroke={strokeColor} strokeWidth={strokeWidth} />
      </SvgLayer>
    </>
  );
});

const styles = StyleSheet.create({
  guide: {
    position: 'absolute',
    left: -0.5,
    top: 0,
    width: 1,
    height: GUIDE_BASE_LENGTH,
    backgroundColor: colors.accent,
    transformOrigin: 'top',
  },
});
