import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { buildMarkerParts, type SceneStyle } from '../../domain/stage/chartScene';
import type { Pose } from '../../domain/stage/routes';
import { isPerformer, type Subject } from '../../domain/stage/stageData';
import { markerStyles } from './markerStyles';
import { MarkerParts } from './MarkerParts';

interface PlaybackMarkerProps {
  productionId: string;
  subject: Subject;
  facing: number | null;
  sceneStyle: SceneStyle;
  /** In canvas coordinates, by subject id. */
  poses: DerivedValue<Record<string, Pose>>;
}

const HIDDEN_POSE: Pose = { x: 0, y: 0, opacity: 0, rotation: 0 };

export const PlaybackMarker = memo(function PlaybackMarker({
  productionId,
  subject,
  facing,
  sceneStyle,
  poses,
}: PlaybackMarkerProps): ReactElement {
  const subjectId = subject.id;
  const canRotate = !isPerformer(subject);
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, opacity, rotation } = poses.get()[subjectId] ?? HIDDEN_POSE;
    const translation = [{ translateX: x }, { translateY: y }];
    return { opacity, transform: canRotate ? [...translation, { rotate: `${rotation}deg` }] : translation };
  });
  return (
    <Animated.View testID={`playbackMarker:${subject.name}`} style={[markerStyles.origin, poseStyle]}>
      <MarkerParts
        productionId={productionId}
        parts={buildMarkerParts(subject, { rotation: 0, facing }, sceneStyle)}
      />
    </Animated.View>
  );
});
