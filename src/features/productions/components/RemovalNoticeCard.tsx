import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissRemovalNotice, type RemovalNotice } from '../../../database/removalNotices';
import { AppText } from '../../../shared/components/AppText';
import { useSave } from '../../../shared/hooks/useSave';
import { WarningCard } from './WarningCard';

export function RemovalNoticeCard({ notice }: { notice: RemovalNotice }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'productions.removal' });
  const save = useSave();
  const { id, code, title, unsavedActionCount: count } = notice;
  return (
    <WarningCard
      title={t(code, { title })}
      onDismiss={() => void save((store) => dismissRemovalNotice(store, id))}
    >
      <AppText variant="secondary">{count > 0 ? t('unsaved', { count }) : t('removed')}</AppText>
    </WarningCard>
  );
}
