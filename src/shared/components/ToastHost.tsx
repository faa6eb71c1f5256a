import { useEffect, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, TOUCH_TARGET } from '../constants/theme';
import { TONES } from '../constants/tones';
import { dismissToast, registerToastHost, useToastStore } from '../utils/toasts';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const TOAST_ICONS = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
} as const;

/** The app and each modal mount one host, because a native modal covers the app's. The newest shows the toast. */
export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const hostId = useId();
  const { top } = useSafeAreaInsets();
  const toast = useToastStore((state) =>
    state.hostIds.at(-1) === hostId && !state.isSuspended ? state.toast : null,
  );
  useEffect(() => registerToastHost(hostId), [hostId]);
  if (!toast) return null;

  const { message, tone = 'success', isPersistent } = toast;
  const action = isPersistent ? { label: t('common.close'), onPress: dismissToast } : toast.action;
  return (
    // Below the header, so that the toast covers neither its controls nor the tools under the thumb.
    <View style={[styles.container, { top: top + 56 }]}>
      <View role="status" aria-live="polite" style={[styles.toast, !action && styles.passiveToast]}>
        <Icon name={TOAST_ICONS[tone]} color={TONES[tone].iconColor} />
        <AppText style={styles.message}>{message}</AppText>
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
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: 520,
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
  message: { flexShrink: 1, paddingVertical: spacing.sm },
});
