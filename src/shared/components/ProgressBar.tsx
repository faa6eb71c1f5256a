import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../domain/numbers';
import { colors, radii } from '../constants/theme';

/** `fraction` is between 0 and 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const percentage = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    alignSelf: 'stretch',
    overflow: 'hidden',
    backgroundColor: colors.border,
    borderRadius: radii.round,
  },
  fill: { height: '100%', backgroundColor: colors.accent, borderRadius: radii.round },
});
