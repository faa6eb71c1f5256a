import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { ChartGesture } from '../../../domain/stage/chartGesture';
import { buildGuidePath, buildLiveStrokePath, buildToolPath } from '../../../domain/stage/gesturePaths';
import type { HitTarget } from '../../../domain/stage/hitTesting';
import type { Projection } from '../../../domain/stage/projection';
import { getStrokeWidth } from '../../../domain/stage/strokeShapes';
import { colors } from '../../../shared/constants/theme';
import { LivePath } from '../../../shared/stage/LivePath';
import { SvgLayer } from '../../../shared/stage/SvgLayer';
import { useEditorPreferences } from '../hooks/useEditorPreferences';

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
  const guidePath = useDerivedValue(() => {
    const current = gesture.get();
    const isDragging = current?.type === 'drag' && current.hasMoved;
    return buildGuidePath(isDragging ? current.positions[current.anchorId]! : guideTarget, projection);
  });
  const toolPath = useDerivedValue(() => buildToolPath(gesture.get(), handleTarget, projection));
  const strokePath = useDerivedValue(() => buildLiveStrokePath(gesture.get(), strokeWidth, projection));
  return (
    <SvgLayer size={projection}>
      <LivePath path={guidePath} stroke={colors.accent} strokeWidth={1.25} strokeDasharray={[2, 4]} />
      <LivePath path={toolPath} fill={colors.accentTint} stroke={colors.accent} strokeWidth={1.5} />
      <LivePath path={strokePath} stroke={strokeColor} strokeWidth={strokeWidth} />
    </SvgLayer>
  );
}
