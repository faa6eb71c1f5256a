import type { MembershipRecord } from '../database/productionTypes.js';
import type { CollaboratorRole, Member } from '../schemas/members.js';
import { ServiceError } from '../serviceError.js';
import { requireAccess, requireLockedAccess } from './access.js';
import { runTransaction, type ServiceContext, type Transaction } from './context.js';
import { commitMemberships, listMembers } from './memberships.js';

export interface MemberTarget {
  productionId: string;
  membershipId: string;
}

function assertNotOwner(membership: MembershipRecord): void {
  if (membership.role === 'owner') {
    throw new ServiceError(
      'ownership_transfer_required',
      "The owner's membership changes only by a transfer",
    );
  }
}

async function requireMembership(
  transaction: Transaction,
  { productionId, membershipId }: MemberTarget,
): Promise<MembershipRecord> {
  const membership = await transaction.memberships.findById(membershipId);
  if (membership?.productionId !== productionId || membership.status === 'removed') {
    throw new ServiceError('member_not_found', `Membership ${membershipId} is not in this production`);
  }
  return membership;
}

function updateCollaborator(
  context: ServiceContext,
  userId: string,
  target: MemberTarget,
  changes: Partial<MembershipRecord>,
): Promise<Member[]> {
  return runTransaction(context, async (transaction) => {
    const { production } = await requireLockedAccess(transaction, target.productionId, userId, 'owner');
    const membership = await requireMembership(transaction, target);
    assertNotOwner(membership);
    return commitMemberships(transaction, production, [{ ...membership, ...changes }]);
  });
}

export function readMembers(
  context: ServiceContext,
  userId: string,
  productionId: string,
): Promise<Member[]> {
  return context.database.runInSnapshot(async (repositories) => {
    await requireAccess(repositories, productionId, userId, 'viewer');
    return listMembers(repositories, productionId);
  });
}

export function changeMemberRole(
  context: ServiceContext,
  userId: string,
  target: MemberTarget,
  role: CollaboratorRole,
): Promise<Member[]> {
  return updateCollaborator(context, userId, target, { role });
}

export function removeMember(
  context: ServiceContext,
  userId: string,
  target: MemberTarget,
): Promise<Member[]> {
  return updateCollaborator(context, userId, target, { status: 'removed' });
}

export function leaveProduction(
  context: ServiceContext,
  userId: string,
  productionId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { production, membership } = await requireLockedAccess(transaction, productionId, userId, 'viewer');
    assertNotOwner(membership);
    await commitMemberships(transaction, production, [{ ...membership, status: 'removed' }]);
  });
}

export function transferOwnership(
  context: ServiceContext,
  userId: string,
  target: MemberTarget,
): Promise<Member[]> {
  return runTransaction(context, async (transaction) => {
    const { production, membership: owner } = await requireLockedAccess(
      transaction,
      target.productionId,
      userId,
      'owner',
    );
    const successor = await requireMembership(transaction, target);
    if (successor.status !== 'active' || successor.id === owner.id) {
      throw new ServiceError('member_not_found', `Membership ${successor.id} is not an active collaborator`);
    }
    // The unique index allows one owner at any moment, so the demotion comes first.
    return commitMemberships(transaction, production, [
      { ...owner, role: 'editor' },
      { ...successor, role: 'owner' },
    ]);
  });
}
