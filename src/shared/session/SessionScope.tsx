import { QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { Session } from '../../sync/Session';
import { SessionContext } from '../hooks/useSession';
import { createQueryClient, subscribeQueryInvalidation } from '../utils/queryClient';

/** Provides one account's session and query cache. Key it by user, so that no data outlives a sign-out. */
export function SessionScope({
  session,
  children,
}: {
  session: Session | null;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);
  // A layout effect runs before the children's queries start.
  useLayoutEffect(
    () => (session ? subscribeQueryInvalidation(queryClient, session.store) : undefined),
    [queryClient, session],
  );
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
