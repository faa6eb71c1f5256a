import { useSessionSelector } from '../../../shared/hooks/useSession';
import { useSyncStatus, useSyncSummary } from '../../../shared/hooks/useSyncStatus';
import type { SyncState } from '../describeSyncState';

export function useSyncState(productionId: string): SyncState | undefined {
  const summary = useSyncSummary(productionId);
  const isOnline = useSyncStatus((status) => status.isOnline);
  const failure = useSyncStatus((status) => status.failure);
  const firstPullProgress = useSyncStatus((status) => status.firstPullProgress[productionId] ?? 0);
  const isAuthenticationExpired = useSessionSelector((state) => state.isAuthenticationExpired);
  return summary && { ...summary, isOnline, failure, firstPullProgress, isAuthenticationExpired };
}
