import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing } from '../../../shared/constants/theme';
import { SHOW_COLORS } from './showColors';

const BUTTON_HEIGHT = 60;

interface StepButtonsProps {
  canGoBack: boolean;
  canGoNext: boolean;
  onStep: (step: 1 | -1) => void;
}

/** Show mode's Back and Next cue. */
export const StepButtons = memo(function StepButtons({
  canGoBack,
  canGoNext,
  onStep,
}: StepButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <Touchable
        aria-label={t('callingScript.show.back')}
        disabled={!canGoBack}
        onPress={() => onStep(-1)}
        style={[styles.button, styles.backButton]}
      >
        <Icon name="chevron-up" size={20} color={colors.textSecondary} />
        <AppText
          variant="secondaryStrong"
          color={colors.textSecondary}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {t('common.back')}
        </AppText>
      </Touchable>
      <Touchable disabled={!canGoNext} onPress={() => onStep(1)} style={[styles.button, styles.nextButton]}>
        <AppText variant="header" color={SHOW_COLORS.nextLabel} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t('callingScript.show.next')}
        </AppText>
        <Icon name="chevron-down" size={22} color={SHOW_COLORS.nextLabel} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: {
    height: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
  },
  backButton: { width: 88, backgroundColor: colors.surface },
  nextButton: { flex: 1, backgroundColor: SHOW_COLORS.nextButton },
});
