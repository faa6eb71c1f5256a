import type { Member, Role } from '../../api/types';
import { getRole, listMembers } from '../../database/syncStates';
import { MEMBERS_TOPIC } from '../../database/topics';
import { useLocalQuery } from './useLocalQuery';

export function useRole(productionId: string): Role | undefined {
  return useLocalQuery({
    key: ['role'],
    productionId,
    topics: [MEMBERS_TOPIC],
    read: (store) => getRole(store, productionId),
  });
}

/** Empty until the production has reached the server. */
export function useMembers(productionId: string): Member[] | undefined {
  return useLocalQuery({
    key: ['members'],
    productionId,
    topics: [MEMBERS_TOPIC],
    read: (store) => listMembers(store, productionId),
  });
}
