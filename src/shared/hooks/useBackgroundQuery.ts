import { useQuery } from '@tanstack/react-query';
import { getLocalQueryOptions, type LocalQuery } from './useLocalQuery';
import { useStore } from './useSession';

/** Long enough for the screen in view to show an edit first. */
const REFRESH_DELAY_MS = 400;

/**
 * `useLocalQuery` for a read that passes over a whole table. The store runs one read at a time, so
 * this one waits for `isEnabled`, and after an edit it lets the reads of what is in view go first.
 */
export function useBackgroundQuery<Data>(query: LocalQuery<Data>, isEnabled = true): Data | undefined {
  const store = useStore();
  return useQuery({
    ...getLocalQueryOptions(store, query),
    queryFn: async ({ client, queryKey, signal }) => {
      if (client.getQueryData(queryKey) !== undefined)
        await new Promise<void>((resolve) => setTimeout(resolve, REFRESH_DELAY_MS));
      if (signal.aborted) throw new Error(`query ${JSON.stringify(queryKey)} was cancelled`);
      return query.read(store);
    },
    enabled: isEnabled,
    // A result whose refresh was cancelled is out of date, so the next use must not start with it.
    gcTime: 0,
    throwOnError: true,
  }).data;
}
