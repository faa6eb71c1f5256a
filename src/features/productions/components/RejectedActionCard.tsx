import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RejectedAction } from '../../../database/rejectedChanges';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { IconTile } from '../../../shared/components/IconTile';
import { colors } from '../../../shared/constants/theme';
import { cardStyles as styles } from '../styles/cardStyles';

export function RejectedActionCard({
  action,
  onDismiss,
}: {
  action: RejectedAction;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'productions.rejected' });
  const { entity, code, rowName, texts, rejectedAt } = action;
  return (
    <Card style={styles.rejection}>
      <View style={styles.invitationRow}>
        <IconTile icon="alert-circle" tone="warning" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">
            {[t(`entities.${entity}`), rowName].filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="secondary">{t(`reasons.${code}`)}</AppText>
          <AppText variant="caption">
            {new Date(rejectedAt).toLocaleString(undefined, {
              day: 'numeric',
              month: 'short',
              hour: 'numeric',
              minute: '2-digit',
            })}
          </AppText>
        </View>
        <IconButton
          icon="close"
          size={20}
          color={colors.textSecondary}
          label={t('dismiss')}
          onPress={onDismiss}
        />
      </View>
      {texts.length > 0 && (
        <AppText selectable style={styles.rejectedText}>
          {texts.join('\n')}
        </AppText>
      )}
    </Card>
  );
}
