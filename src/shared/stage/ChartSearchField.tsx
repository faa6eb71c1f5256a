import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../components/SearchField';

export function ChartSearchField(props: {
  value: string;
  onChangeText: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return <SearchField {...props} label={t('charts.search.label')} placeholder={t('charts.search.label')} />;
}
