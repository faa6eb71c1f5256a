import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import type { LocalStore } from '../../database/LocalStore';
import { useStore } from './useSession';

export interface LocalQuery<Data> {
  /** Unique within the production. Includes every argument of `read`. */
  key: QueryKey;
  /** Null for a query that spans all productions. */
  productionId: string | null;
  /** The query runs again when a transaction changes one of these. See `database/topics.ts`. */
  topics: string[];
  read: (store: LocalStore) => Promise<Data>;
  /** Returns the previous key's data while the new key's data loads. */
  keepsPreviousData?: boolean;
  /** Discards the result when no screen uses it, so that the next use waits for any queued write. */
  isUncached?: boolean;
}

/** The react-query options of `query`, which also serve to prefetch it. */
export function getLocalQueryOptions<Data>(
  store: LocalStore,
  { key, productionId, topics, read }: LocalQuery<Data>,
): UseQueryOptions<Data> {
  return {
    queryKey: ['local', productionId, ...key],
    queryFn: () => read(store),
    meta: { productionId, topics },
  };
}

/** Reads SQLite and stays current. Returns undefined until the first read ends; a failed read reaches the screen's error boundary. */
export function useLocalQuery<Data>(query: LocalQuery<Data>): Data | undefined {
  const options = getLocalQueryOptions(useStore(), query);
  return useQuery({
    ...options,
    ...(query.isUncached && { gcTime: 0 }),
    throwOnError: true,
    placeholderData: query.keepsPreviousData ? (previousData) => previousData : undefined,
  }).data;
}
