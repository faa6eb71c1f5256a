import { QueryClient, type Query } from '@tanstack/react-query';
import type { ChangedTopics, LocalStore } from '../../database/LocalStore';
import { ALL_DATA_TOPIC } from '../../database/topics';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // SQLite is readable offline, and its results are stale only once a transaction invalidates them.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function isQueryAffected(query: Query, changedTopics: ChangedTopics): boolean {
  const { productionId, topics } = (query.meta ?? {}) as { productionId?: string | null; topics?: string[] };
  if (!topics) return false;
  return [...changedTopics].some(
    ([changedProductionId, changed]) =>
      (productionId === null || productionId === changedProductionId) &&
      (changed.has(ALL_DATA_TOPIC) || topics.some((topic) => changed.has(topic))),
  );
}

/** Refetches the local queries that each transaction affects. Returns a function that stops doing so. */
export function subscribeQueryInvalidation(queryClient: QueryClient, store: LocalStore): () => void {
  return store.subscribe((changedTopics) => {
    const filters = { predicate: (query: Query) => isQueryAffected(query, changedTopics) };
    // An unused result would otherwise be the first thing that the next screen renders.
    queryClient.removeQueries({ ...filters, type: 'inactive' });
    // Invalidation alone would keep a first read that started before this transaction.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  });
}
