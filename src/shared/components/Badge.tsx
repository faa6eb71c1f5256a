import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, radii, spacing } from '../constants/theme';
import { TONES, type Tone } from '../constants/tones';
import { AppText } from './AppText';

export function Badge({ label, tone = 'accent' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: TONES[tone].tintColor }]}>
      <AppText
        variant="secondaryStrong"
        color={TONES[tone].textColor}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 1, borderRadius: radii.sm },
  label: { fontSize: 12 },
});
