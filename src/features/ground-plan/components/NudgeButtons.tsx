import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LengthUnit } from '../../../domain/entities';
import { NUDGE_METERS } from '../../../domain/ground-plan/shapes';
import type { Point } from '../../../domain/stage/geometry';
import { colors } from '../../../shared/constants/theme';
import { ArrowButtons } from '../../../shared/stage/ArrowButtons';

interface NudgeButtonsProps {
  unit: LengthUnit;
  /** Receives metres. */
  onNudge: (offset: Point) => void;
  /** More controls, at the other end of the row. */
  children: ReactNode;
}

export function NudgeButtons({ unit, onNudge, children }: NudgeButtonsProps): ReactElement {
  const { t } = useTranslation();
  const step = NUDGE_METERS[unit];
  return (
    <View style={styles.row}>
      <ArrowButtons
        color={colors.text}
        getLabel={(name) => t(`groundPlan.nudge.${name}`)}
        onPress={({ x, y }) => onNudge({ x: x * step, y: y * step })}
      />
      <View style={styles.spacer} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  spacer: { flexGrow: 1 },
});
