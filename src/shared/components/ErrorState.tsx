import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ message, onRetry }: { message?: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('common.errorTitle')}
      message={message ?? t('common.errorMessage')}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
