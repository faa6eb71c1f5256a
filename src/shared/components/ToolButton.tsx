import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing, TOUCH_TARGET } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Set on each of a group of modes, and omitted for a one-off action. */
  isSelected?: boolean;
  isDisabled?: boolean;
  iconColor?: string;
}

/** An icon above its label. Buttons in a row share its width. */
export function ToolButton({
  icon,
  label,
  onPress,
  isSelected,
  isDisabled,
  iconColor,
}: ToolButtonProps): ReactElement {
  const isLargeText = useIsLargeText();
  const color = isSelected ? colors.accentText : colors.textSecondary;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isLargeText && styles.labelSized, isSelected && styles.selected]}
    >
      <Icon name={icon} size={22} color={iconColor ?? color} />
      <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: TOUCH_TARGET,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  labelSized: { flexBasis: 'auto', flexShrink: 1 },
  selected: { backgroundColor: colors.accentTint },
});
