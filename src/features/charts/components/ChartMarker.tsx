import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { buildMarkerParts, getMarkerPoint, type SceneStyle } from '../../../domain/stage/chartScene';
import type { Point } from '../../../domain/stage/geometry';
import { getSetItemSize } from '../../../domain/stage/markerShapes';
import type { Projection } from '../../../domain/stage/projection';
import { isPerformer, type Subject } from '../../../domain/stage/stageData';
import { colors, radii } from '../../../shared/constants/theme';
import { MarkerParts } from '../../../shared/stage/MarkerParts';
import { markerStyles } from '../../../shared/stage/markerStyles';
import type { DragState } from '../hooks/useDragState';

/** Points between a marker and its selection ring. */
const RING_GAP = 5;

interface MarkerBodyProps {
  productionId: string;
  subject: Subject;
  rotation: number;
  facing: number | null;
  isSelected: boolean;
  sceneStyle: SceneStyle;
  /** The marker is drawn for this zoom, inside a layer that is scaled by it. */
  zoomScale: number;
}

interface ChartMarkerProps extends MarkerBodyProps {
  fittedProjection: Projection;
  /** In metres, by subject id. */
  storedPositions: DerivedValue<Record<string, Point>>;
  dragPositions: DragState['positions'];
}

const MarkerBody = memo(function MarkerBody({
  productionId,
  subject,
  rotation,
  facing,
  isSelected,
  sceneStyle,
  zoomScale,
}: MarkerBodyProps): ReactElement {
  const diameter = 2 * sceneStyle.markerRadius;
  const size = isPerformer(subject)
    ? { width: diameter, height: diameter }
    : getSetItemSize(subject, sceneStyle.projection);
  const width = size.width + 2 * RING_GAP;
  const height = size.height + 2 * RING_GAP;
  return (
    <View style={[markerStyles.origin, zoomScale !== 1 && { transform: [{ scale: 1 / zoomScale }] }]}>
      <View
        accessible
        role="img"
        aria-label={subject.name}
        style={[
          styles.ring,
          { left: -width / 2, top: -height / 2, width, height },
          isPerformer(subject) ? styles.roundRing : { transform: [{ rotate: `${rotation}deg` }] },
          isSelected && styles.selectedRing,
        ]}
      />
      <MarkerParts
        productionId={productionId}
        parts={buildMarkerParts(subject, { rotation, facing }, sceneStyle)}
      />
    </View>
  );
});

/** A drag, an edit and a change of chart all move the marker on the UI thread, without a render. */
export const ChartMarker = memo(function ChartMarker({
  fittedProjection,
  storedPositions,
  dragPositions,
  ...bodyProps
}: ChartMarkerProps): ReactElement {
  const subjectId = bodyProps.subject.id;
  // It keeps its identity while other markers are dragged, so this marker's style is not recomputed.
  const position = useDerivedValue(
    () => dragPositions.get()?.[subjectId] ?? storedPositions.get()[subjectId] ?? null,
  );
  const positionStyle = useAnimatedStyle(() => {
    // A marker that enters is mounted just before its position reaches the UI thread.
    const stagePoint = position.get();
    const point = getMarkerPoint(stagePoint ?? { x: 0, y: 0 }, fittedProjection);
    return { opacity: stagePoint ? 1 : 0, transform: [{ translateX: point.x }, { translateY: point.y }] };
  });
  return (
    <Animated.View style={[markerStyles.origin, positionStyle]}>
      <MarkerBody {...bodyProps} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderRadius: radii.sm },
  roundRing: { borderRadius: radii.round },
  selectedRing: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint },
});
