import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { spacing } from '../../../shared/constants/theme';

export function ValidationSummary({
  issueCount,
  canEdit,
}: {
  issueCount: number;
  canEdit: boolean;
}): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'validation.summary' });
  const isReady = issueCount === 0;
  const issuesMessage = t(canEdit ? 'issuesMessage' : 'viewerMessage');
  return (
    <Card style={styles.card}>
      <IconTile
        icon={isReady ? 'shield-checkmark' : 'shield-half'}
        tone={isReady ? 'success' : 'warning'}
        size={52}
      />
      <View aria-live="polite" style={styles.texts}>
        <AppText role="heading" variant="header">
          {isReady ? t('readyTitle') : t('issuesTitle', { count: issueCount })}
        </AppText>
        <AppText variant="secondary">{isReady ? t('readyMessage') : issuesMessage}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.xs,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
