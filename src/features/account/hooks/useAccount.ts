import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Account } from '../../../api/types';
import { useSessionManager } from '../../../shared/hooks/useSession';

/** The server's view of the account, fetched again whenever the screen gains focus. */
export function useAccount(): UseQueryResult<Account> {
  const sessionManager = useSessionManager();
  return useQuery({
    queryKey: ['account'],
    queryFn: () => sessionManager.fetchAccount(),
    staleTime: 0,
    enabled: useIsFocused(),
  });
}
