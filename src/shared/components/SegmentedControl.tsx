import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing, TOUCH_TARGET } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly { value: Value; label: string; icon?: IconName; iconColor?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="overline" aria-hidden>
          {label}
        </AppText>
      )}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              {option.icon && <Icon name={option.icon} size={17} color={option.iconColor} />}
              <AppText
                variant="bodyStrong"
                color={isSelected ? colors.text : colors.textSecondary}
                isCentered
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  track: {
    flexDirection: 'row',
    padding: 2,
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md - 3,
  },
  selectedSegment: { backgroundColor: '#30363d' },
  label: { flexShrink: 1, fontSize: 14 },
});
