import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countCharts, type Appearance } from '../../../domain/tracks/appearances';
import { colors, radii, spacing } from '../../../shared/constants/theme';

interface AppearanceBarProps {
  appearances: readonly Appearance[];
  chartCount: number;
  color: string;
}

/** The show from its first chart to its last, filled where the subject is on stage. Decorative. */
export function AppearanceBar({ appearances, chartCount, color }: AppearanceBarProps): ReactElement {
  return (
    <View aria-hidden style={styles.bar}>
      {appearances.map((appearance) => (
        <View
          key={appearance.firstChartNumber}
          style={[
            styles.segment,
            {
              left: `${(100 * (appearance.firstChartNumber - 1)) / chartCount}%`,
              width: `${(100 * countCharts(appearance)) / chartCount}%`,
              backgroundColor: color,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: spacing.xs,
    marginTop: spacing.xs,
    overflow: 'hidden',
    backgroundColor: colors.border,
    borderRadius: radii.round,
  },
  segment: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, borderRadius: radii.round },
});
