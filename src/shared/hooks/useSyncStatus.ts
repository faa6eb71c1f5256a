import { useStore as useZustandStore } from 'zustand';
import { getSyncSummary, SYNC_SUMMARY_TOPICS, type SyncSummary } from '../../database/syncSummaries';
import type { SyncStatus } from '../../sync/types';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

export function useSyncStatus<Selection>(select: (status: SyncStatus) => Selection): Selection {
  return useZustandStore(useSession().syncEngine.status, select);
}

export function useSyncSummary(productionId: string): SyncSummary | undefined {
  return useLocalQuery({
    key: ['syncSummary'],
    productionId,
    topics: SYNC_SUMMARY_TOPICS,
    read: (store) => getSyncSummary(store, productionId),
  });
}
