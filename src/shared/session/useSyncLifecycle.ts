import { useEffect } from 'react';
import { AppState } from 'react-native';
import { i18n } from '../../i18n';
import type { Session } from '../../sync/Session';
import type { SyncNotice } from '../../sync/types';
import { showToast } from '../utils/toasts';

function showSyncNotice(notice: SyncNotice): void {
  if (notice.type === 'actionRejected') {
    const reason =
      notice.code === 'superseded' || notice.code === 'entity_deleted' ? notice.code : 'reverted';
    showToast({ message: i18n.t(`syncStatus.notices.${reason}`), tone: 'warning' });
  } else if (notice.type === 'roleChanged') {
    showToast({
      message: i18n.t(`syncStatus.notices.role.${notice.role}`, { title: notice.title }),
      tone: 'neutral',
    });
  }
}

/** Starts the sync engine, keeps it informed of the app's state, and shows its notices. */
export function useSyncLifecycle(session: Session | null): void {
  useEffect(() => {
    if (!session) return;
    const { syncEngine } = session;
    const unsubscribeFromNotices = syncEngine.subscribeToNotices(showSyncNotice);
    const appState = AppState.addEventListener('change', (state) =>
      syncEngine.setIsForeground(state !== 'background'),
    );
    syncEngine.start();
    return () => {
      unsubscribeFromNotices();
      appState.remove();
    };
  }, [session]);
}
