import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useConfirm } from '../../../shared/hooks/useConfirm';
import { useRequest } from '../../../shared/hooks/useRequest';
import { useSession } from '../../../shared/hooks/useSession';
import { useSyncSummary } from '../../../shared/hooks/useSyncStatus';

export function LeaveButton({
  productionId,
  isDisabled,
}: {
  productionId: string;
  isDisabled: boolean;
}): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'collaborators' });
  const { syncEngine } = useSession();
  const confirm = useConfirm();
  const { runRequest, isRunning } = useRequest();
  const summary = useSyncSummary(productionId);

  async function confirmLeaving(): Promise<void> {
    const count = summary ? summary.pendingActionCount + summary.pendingUploadCount : 0;
    const isConfirmed = await confirm({
      title: t('leaveTitle'),
      message: count > 0 ? t('leavePendingMessage', { count }) : t('leaveMessage'),
      confirmLabel: t('leave'),
      isDestructive: true,
    });
    if (isConfirmed) runRequest(() => syncEngine.leaveProduction(productionId));
  }

  return (
    <Button
      variant="danger"
      icon="exit-outline"
      label={t('leave')}
      isDisabled={isDisabled}
      isBusy={isRunning}
      onPress={confirmLeaving}
    />
  );
}
