import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import type { Tone } from '../constants/tones';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

/** In a lower window, as on a phone in landscape, the icon would push the next step out of view. */
const MIN_HEIGHT_FOR_ICON = 500;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The next step: buttons, or a progress bar. */
  children?: ReactNode;
}

/** Fills the space of content that is missing, and says what to do about it. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactElement {
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {hasIcon && <IconTile icon={icon} tone={tone} size={68} />}
      <AppText role="heading" variant="title" isCentered style={hasIcon && styles.title}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  title: { marginTop: spacing.md },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
});
