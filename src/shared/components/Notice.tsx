import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, TOUCH_TARGET } from '../constants/theme';
import { TONES, type Tone } from '../constants/tones';
import { useIsLargeText } from '../hooks/useIsLargeText';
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
  const isActionBelow = useIsLargeText();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: TONES[tone].tintColor }]}
    >
      <Icon name={icon} size={18} color={TONES[tone].iconColor} />
      <View style={[styles.body, !isActionBelow && styles.inlineBody]}>
        <AppText
          variant="secondary"
          color={colors.text}
          style={[styles.message, !isActionBelow && styles.inlineMessage]}
        >
          {message}
        </AppText>
        {action && (
          <Button
            variant="plain"
            {...action}
            style={isActionBelow ? styles.actionBelow : styles.inlineAction}
          />
        )}
      </View>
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
  body: { flex: 1 },
  inlineBody: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { paddingVertical: spacing.sm },
  inlineMessage: { flex: 1 },
  inlineAction: { maxWidth: '45%', paddingRight: 0 },
  actionBelow: { alignSelf: 'flex-start', marginTop: -spacing.sm, paddingLeft: 0 },
});
