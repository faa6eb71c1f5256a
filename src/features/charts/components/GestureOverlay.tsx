import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { ChartGesture } from '../../../domain/stage/chartGesture';
import { buildGuidePath, buildLiveStrokePath, buildToolPath } from '../../../domain/stage/gesturePaths';
import type { HitTarget } from '../../../domain/stage/hitTesting';
import type { Projection } from '../../../domain/stage/projection';
import { getStrokeWidth } from '../../../domain/stage/strokeShapes';
import { colors } from '../../../shared/constants/theme';
import { SvgLayer } from '../../../shared/stage/SvgLayer';
import { useEditorPreferences } from '../hooks/useEditorPreferences';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** react-native-svg keeps the previous path when it is given an empty one. */
const EMPTY_PATH = 'M0 0';

interface GestureOverlayProps {
  gesture: SharedValue<ChartGesture | null>;
  projection: Projection;
  /** The marker whose line to the number line shows between drags. */
  guideTarget: HitTarget | null;
  handleTarget: HitTarget | null;
  strokeColor: string;
}

/** What follows the finger or pen, drawn on the UI thread. */
export function GestureOverlay({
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
  const guideProps = useAnimatedProps(() => {
    const current = gesture.get();
    const position =
      current?.type === 'drag' && current.hasMoved ? current.positions[current.anchorId]! : guideTarget;
    return { d: buildGuidePath(position, projection) || EMPTY_PATH };
  });
  const toolProps = useAnimatedProps(() => ({
    d: buildToolPath(gesture.get(), handleTarget, projection) || EMPTY_PATH,
  }));
  const strokeProps = useAnimatedProps(() => ({
    d: buildLiveStrokePath(gesture.get(), strokeWidth, projection) || EMPTY_PATH,
  }));
  return (
    <SvgLayer size={projection}>
      <AnimatedPath
        animatedProps={guideProps}
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.25}
        strokeDasharray={[3, 3]}
      />
      <AnimatedPath
        animatedProps={toolProps}
        fill={colors.accentTint}
        stroke={colors.accent}
        strokeWidth={1.5}
      />
      <AnimatedPath
        animatedProps={strokeProps}
        fill="none"
        stroke={strokeColor}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </SvgLayer>
  );
}
