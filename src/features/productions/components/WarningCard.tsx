import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { colors, spacing } from '../../../shared/constants/theme';

interface WarningCardProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Reports lost work until the user dismisses it. */
export function WarningCard({ title, onDismiss, children }: WarningCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.header}>
        <Icon name="alert-circle" color={colors.warning} />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <IconOnlyButton
          icon="close"
          size={20}
          color={colors.textSecondary}
          label={t('productions.rejected.dismiss')}
          onPress={onDismiss}
        />
      </View>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: colors.warningTint,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: { gap: spacing.sm, padding: spacing.md },
});
