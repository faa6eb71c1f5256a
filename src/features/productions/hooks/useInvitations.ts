import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Invitation } from '../../../api/types';
import { useSession, useUser } from '../../../shared/hooks/useSession';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';

export const INVITATIONS_QUERY_KEY = ['invitations'];

/** Polled only while the socket is down. */
const POLL_INTERVAL_MS = 60_000;

/** Empty while the address is unconfirmed, and until the server has answered. */
export function useInvitations(): Invitation[] {
  const { api, syncEngine } = useSession();
  const queryClient = useQueryClient();
  const isEmailConfirmed = useUser().emailVerifiedAt !== null;
  const isRealtimeConnected = useSyncStatus((status) => status.isRealtimeConnected);
  const { data } = useQuery({
    // The socket's state is in the key, because an invitation can arrive while it is down.
    queryKey: [...INVITATIONS_QUERY_KEY, isRealtimeConnected],
    queryFn: () => api.listInvitations(),
    enabled: isEmailConfirmed,
    staleTime: 0,
    gcTime: 0,
    placeholderData: (previousData) => previousData,
    refetchInterval: isRealtimeConnected ? false : POLL_INTERVAL_MS,
  });

  useEffect(
    () =>
      syncEngine.subscribeToNotices((notice) => {
        if (notice.type === 'invitationsChanged')
          void queryClient.invalidateQueries({ queryKey: INVITATIONS_QUERY_KEY });
      }),
    [queryClient, syncEngine],
  );

  return data?.invitations ?? [];
}
