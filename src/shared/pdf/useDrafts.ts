import { DRAFT_TOPICS, listDrafts, type Draft } from '../../database/repositories/scriptFiles';
import { useLocalQuery } from '../hooks/useLocalQuery';

/** The current draft first, then the others from newest to oldest. Undefined while loading. */
export function useDrafts(productionId: string): Draft[] | undefined {
  return useLocalQuery({
    key: ['drafts'],
    productionId,
    topics: DRAFT_TOPICS,
    read: (store) => listDrafts(store, productionId),
  });
}
