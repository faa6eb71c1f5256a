import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../constants/theme';
import { TONES, type Tone } from '../constants/tones';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A tinted inline message, such as a warning or the read-only state. */
export function Notice({ icon, message, tone = 'neutral', action }: NoticeProps): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: TONES[tone].tintColor }]}
    >
      <Icon name={icon} size={18} color={TONES[tone].iconColor} />
      <AppText variant="secondary" color={colors.text} style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="plain" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '45%', paddingRight: 0 },
});
