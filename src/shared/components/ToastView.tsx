import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing, TOUCH_TARGET } from '../constants/theme';
import { TONES } from '../constants/tones';
import { dismissToast, type Toast } from '../utils/toasts';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const TOAST_ICONS = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
} as const;

export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { message, tone = 'success', action } = toast;
  return (
    <View role="status" aria-live="polite" style={[styles.toast, !action && styles.passiveToast]}>
      <Icon name={TOAST_ICONS[tone]} color={TONES[tone].iconColor} />
      <AppText maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: 420,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.5)',
  },
  passiveToast: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm },
});
