import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, TOUCH_TARGET } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconOnlyButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  size?: number;
  color?: string;
  isDisabled?: boolean;
  isActive?: boolean;
}

export const IconOnlyButton = memo(function IconOnlyButton({
  icon,
  label,
  onPress,
  size = 24,
  color,
  isDisabled,
  isActive,
}: IconOnlyButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isActive && styles.active]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  active: { backgroundColor: colors.accentTint },
});
