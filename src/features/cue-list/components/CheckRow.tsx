import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing, TOUCH_TARGET } from '../../../shared/constants/theme';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface CheckRowProps {
  role?: keyof typeof ICONS;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isChecked: boolean;
  /** Checking the row deletes something. */
  isDestructive?: boolean;
  onPress: () => void;
}

export function CheckRow({
  role = 'checkbox',
  title,
  subtitle,
  leading,
  isChecked,
  isDestructive,
  onPress,
}: CheckRowProps): ReactElement {
  const checkedColor = isDestructive ? colors.dangerText : colors.accent;
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText numberOfLines={3}>{title}</AppText>
        {subtitle ? (
          <AppText
            variant="secondary"
            numberOfLines={3}
            color={isChecked && isDestructive ? checkedColor : undefined}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={22}
        color={isChecked ? checkedColor : colors.textSecondary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
