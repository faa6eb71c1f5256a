import { useTranslation } from 'react-i18next';
import { countPendingUploads } from '../../../database/fileRecords';
import { countPendingActions } from '../../../database/pendingChanges';
import { useConfirm } from '../../../shared/hooks/useConfirm';
import { useRequest } from '../../../shared/hooks/useRequest';
import { useSessionManager, useStore } from '../../../shared/hooks/useSession';

/** Returns a function that signs out after a question, which names any work that would be discarded. */
export function useSignOut(): () => void {
  const { t } = useTranslation(undefined, { keyPrefix: 'account' });
  const sessionManager = useSessionManager();
  const store = useStore();
  const confirm = useConfirm();
  const { runRequest } = useRequest();

  return () =>
    runRequest(async () => {
      const count = (await countPendingActions(store)) + (await countPendingUploads(store));
      const isConfirmed = await confirm(
        count > 0
          ? {
              title: t('signOutPendingTitle', { count }),
              message: t('signOutPendingMessage'),
              confirmLabel: t('discardAndSignOut'),
              isDestructive: true,
            }
          : { title: t('signOutTitle'), message: t('signOutMessage'), confirmLabel: t('signOut') },
      );
      if (isConfirmed) await sessionManager.signOut();
    });
}
