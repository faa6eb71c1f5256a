import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { IconOnlyButton } from '../../../../shared/components/IconOnlyButton';
import { BAR_MAX_FONT_SCALE, colors, radii } from '../../../../shared/constants/theme';

interface CompactStepperProps {
  /** Names the buttons for screen readers. */
  label: string;
  /** The value with its unit. */
  valueText: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (step: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
}

export function CompactStepper({
  label,
  valueText,
  canDecrease,
  canIncrease,
  onStep,
  style,
}: CompactStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.stepper, style]}>
      <IconOnlyButton
        icon="remove"
        size={20}
        label={t('common.decrease', { label })}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <AppText
        variant="caption"
        color={colors.text}
        isCentered
        isTabular
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.value}
      >
        {valueText}
      </AppText>
      <IconOnlyButton
        icon="add"
        size={20}
        label={t('common.increase', { label })}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.raised,
    borderRadius: radii.md,
  },
  value: { minWidth: 50, flexShrink: 1 },
});
