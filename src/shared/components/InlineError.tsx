import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function InlineError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={17} color={colors.dangerText} />
      <AppText variant="secondary" color={colors.dangerText} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
