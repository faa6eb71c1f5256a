import { useStore as useZustandStore } from 'zustand';
import type { User } from '../../api/types';
import type { LocalStore } from '../../database/LocalStore';
import type { Session } from '../../sync/Session';
import type { SessionManager, SessionState } from '../../sync/SessionManager';
import { createRequiredContext } from '../utils/createRequiredContext';

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');

/** Provided only while a user is signed in. */
export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

export function useSessionSelector<Selection>(select: (state: SessionState) => Selection): Selection {
  return useZustandStore(useSessionManager().state, select);
}

export function useStore(): LocalStore {
  return useSession().store;
}

export function useUser(): User {
  const user = useSessionSelector((state) => state.user);
  if (!user) throw new Error('useUser requires a signed-in user');
  return user;
}
