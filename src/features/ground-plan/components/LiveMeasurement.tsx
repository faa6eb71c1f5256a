import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { LengthUnit } from '../../../domain/entities';
import type { Shape } from '../../../domain/ground-plan/shapes';
import { AppText } from '../../../shared/components/AppText';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { playSnapHaptic } from '../../../shared/stage/playSnapHaptic';
import { describeShapeSize } from '../describeShape';

interface LiveMeasurementProps {
  draft: SharedValue<Shape | null>;
  unit: LengthUnit;
  isSnapping: boolean;
}

/** The size of the shape being dragged, with a haptic tick at each snap. Only this component renders during a drag. */
export function LiveMeasurement({ draft, unit, isSnapping }: LiveMeasurementProps): ReactElement | null {
  const [shape, setShape] = useState<Shape | null>(null);

  function showShape(draggedShape: Shape | null): void {
    setShape(draggedShape);
    if (draggedShape && isSnapping) playSnapHaptic();
  }

  useAnimatedReaction(
    () => draft.get()?.points.join() ?? null,
    (points, previousPoints) => {
      if (points !== previousPoints) scheduleOnRN(showShape, draft.get());
    },
  );

  if (!shape || shape.type === 'text') return null;
  return (
    <View style={styles.pill}>
      <AppText variant="secondaryStrong" color={colors.textOnAccent} isTabular>
        {describeShapeSize(shape, unit)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: spacing.xs,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.accentFill,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
});
