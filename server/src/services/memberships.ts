import type { MembershipRecord, ProductionRecord } from '../database/productionTypes.js';
import type { Repositories } from '../database/types.js';
import type { Member } from '../schemas/members.js';
import { commitChanges } from './commits.js';
import type { Transaction } from './context.js';

/** Lists active members and open invitations, the owner first. */
export async function listMembers(repositories: Repositories, productionId: string): Promise<Member[]> {
  const memberships = await repositories.memberships.listByProduction(productionId);
  const members = memberships.flatMap(
    ({ id, userId, invitedEmail: email, displayName, role, status }): Member[] => {
      if (status === 'removed') return [];
      if (status === 'invited') return [{ id, userId: null, email, displayName: null, role, status }];
      return [{ id, userId, email, displayName, role, status }];
    },
  );
  return members.sort((left, right) => Number(right.role === 'owner') - Number(left.role === 'owner'));
}

async function findConfirmedUserId(repositories: Repositories, email: string): Promise<string | null> {
  const user = await repositories.users.findByEmail(email);
  return user?.emailVerifiedAt ? user.id : null;
}

/** Saves a membership and tells its user's devices. */
export async function saveMembership(transaction: Transaction, membership: MembershipRecord): Promise<void> {
  await transaction.memberships.save(membership);
  const { productionId, status, role } = membership;
  const userId = membership.userId ?? (await findConfirmedUserId(transaction, membership.invitedEmail));
  if (userId)
    transaction.events.push({ type: 'membership', userId, payload: { productionId, status, role } });
}

/** Saves memberships of a locked production in order, as one commit, and returns the new member list. */
export async function commitMemberships(
  transaction: Transaction,
  production: ProductionRecord,
  memberships: MembershipRecord[],
): Promise<Member[]> {
  for (const membership of memberships) await saveMembership(transaction, membership);
  await commitChanges(transaction, production, { hasMemberChanges: true });
  return listMembers(transaction, production.id);
}
