import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BAR_MAX_FONT_SCALE, colors, MAX_FONT_SCALE, radii, spacing, TOUCH_TARGET } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: colors.textOnAccent,
  secondary: colors.text,
  danger: colors.dangerText,
  dashed: colors.accentText,
  plain: colors.accentText,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={labelColor} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={labelColor} />
      )}
      <AppText
        variant="bodyStrong"
        color={labelColor}
        isCentered
        // A plain button shares its line with a title or a message.
        maxFontSizeMultiplier={variant === 'plain' ? BAR_MAX_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1, fontSize: 16 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.raised },
  danger: { backgroundColor: colors.dangerTint },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accent },
  plain: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.sm },
});
