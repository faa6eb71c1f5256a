import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { colors, spacing } from '../../../shared/constants/theme';

interface PreviewMessageProps {
  message: string;
  style: StyleProp<ViewStyle>;
}

/** Says why there is no preview, in its place. */
export function PreviewMessage({ message, style }: PreviewMessageProps): ReactElement {
  return (
    <Card style={[styles.card, style]}>
      <Icon name="eye-off-outline" size={28} color={colors.textSecondary} />
      <AppText variant="secondary" isCentered>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
});
