import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing, TOUCH_TARGET } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: string;
  /** Set for a filter, and omitted for a one-off action. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({ label, onPress, icon, iconColor, isSelected, isDisabled }: ChipProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={15} color={iconColor} />}
        <AppText
          variant="secondaryStrong"
          color={isSelected ? colors.accentText : colors.text}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
  },
  selectedChip: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  label: { flexShrink: 1 },
});
