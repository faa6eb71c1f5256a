import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { BAR_MAX_FONT_SCALE, colors, spacing } from '../../../shared/constants/theme';

// The two ends of show mode's header. They are memoised because the header renders at every cue.

interface ShowControlsProps {
  /** From 0 to 1. */
  brightness: number;
  onDim: () => void;
  onJump: () => void;
}

export const LockLabel = memo(function LockLabel(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.lock}>
      <Icon name="lock-closed" size={14} color={colors.textSecondary} />
      <AppText variant="secondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t('callingScript.show.locked')}
      </AppText>
    </View>
  );
});

export const ShowControls = memo(function ShowControls({
  brightness,
  onDim,
  onJump,
}: ShowControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconOnlyButton
        icon={brightness === 1 ? 'sunny' : 'sunny-outline'}
        size={21}
        color={colors.textSecondary}
        label={t('callingScript.show.dim', { percentage: brightness * 100 })}
        onPress={onDim}
      />
      <IconOnlyButton
        icon="search"
        size={21}
        color={colors.textSecondary}
        label={t('callingScript.jump.open')}
        onPress={onJump}
      />
      <IconOnlyButton
        icon="close"
        color={colors.textSecondary}
        label={t('callingScript.show.exit')}
        onPress={navigation.goBack}
      />
    </>
  );
});

const styles = StyleSheet.create({
  lock: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.sm },
});
