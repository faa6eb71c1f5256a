import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getLocalQueryOptions, type LocalQuery } from './useLocalQuery';
import { useStore } from './useSession';

/**
 * `useLocalQuery` for a read of the whole production. It does not run while another screen covers this
 * one, so that each edit there stays quick, and it keeps its last result until it has caught up.
 */
export function useFocusedQuery<Data>(query: LocalQuery<Data>): Data | undefined {
  const options = getLocalQueryOptions(useStore(), query);
  const isFocused = useIsFocused();
  return useQuery({ ...options, enabled: isFocused, placeholderData: keepPreviousData, throwOnError: true })
    .data;
}
