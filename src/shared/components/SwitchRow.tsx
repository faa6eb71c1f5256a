import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that the label is part of the touch target. */
export function SwitchRow({ label, description, value, onChange, isDisabled }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {description ? <AppText variant="secondary">{description}</AppText> : null}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  track: { width: 50, padding: 2, borderRadius: radii.round, backgroundColor: colors.borderStrong },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: { width: 26, height: 26, borderRadius: radii.round, backgroundColor: colors.textOnAccent },
});
