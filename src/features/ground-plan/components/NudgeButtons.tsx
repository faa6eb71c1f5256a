import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LengthUnit } from '../../../domain/entities';
import { NUDGE_METERS } from '../../../domain/ground-plan/shapes';
import type { Point } from '../../../domain/stage/geometry';
import { IconButton } from '../../../shared/components/IconButton';
import { colors } from '../../../shared/constants/theme';

const DIRECTIONS = [
  { name: 'stageRight', icon: 'arrow-back', x: -1, y: 0 },
  { name: 'upstage', icon: 'arrow-up', x: 0, y: 1 },
  { name: 'downstage', icon: 'arrow-down', x: 0, y: -1 },
  { name: 'stageLeft', icon: 'arrow-forward', x: 1, y: 0 },
] as const;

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
      {DIRECTIONS.map(({ name, icon, x, y }) => (
        <IconButton
          key={name}
          icon={icon}
          size={20}
          color={colors.text}
          label={t(`groundPlan.nudge.${name}`)}
          onPress={() => onNudge({ x: x * step, y: y * step })}
        />
      ))}
      <View style={styles.spacer} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  spacer: { flexGrow: 1 },
});
