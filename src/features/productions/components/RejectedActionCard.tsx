import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RejectedAction } from '../../../database/rejectedChanges';
import { AppText } from '../../../shared/components/AppText';
import { cardStyles as styles } from '../styles/cardStyles';
import { WarningCard } from './WarningCard';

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
    <WarningCard title={[t(`entities.${entity}`), rowName].filter(Boolean).join(' · ')} onDismiss={onDismiss}>
      <AppText variant="secondary">{t(`reasons.${code}`)}</AppText>
      {texts.length > 0 && (
        <AppText selectable style={styles.rejectedText}>
          {texts.join('\n')}
        </AppText>
      )}
      <AppText variant="caption">
        {new Date(rejectedAt).toLocaleString(undefined, {
          day: 'numeric',
          month: 'short',
          hour: 'numeric',
          minute: '2-digit',
        })}
      </AppText>
    </WarningCard>
  );
}
