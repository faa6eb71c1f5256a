import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';

export function NoMatchingCharts(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('charts.search.noMatchTitle')}
      message={t('charts.search.noMatchMessage')}
    />
  );
}
