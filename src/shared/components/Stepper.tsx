import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { IconOnlyButton } from './IconOnlyButton';

interface StepperProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  onChange,
  isDisabled,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={styles.control}>
        <IconOnlyButton
          icon="remove"
          label={t('common.decrease', { label })}
          isDisabled={isDisabled || value <= minimum}
          onPress={() => onChange(value - 1)}
        />
        <AppText variant="header" aria-live="polite" isCentered isTabular style={styles.value}>
          {value}
        </AppText>
        <IconOnlyButton
          icon="add"
          label={t('common.increase', { label })}
          isDisabled={isDisabled || value >= maximum}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.raised,
    borderRadius: radii.md,
  },
  value: { minWidth: 36 },
});
