import { randomUUID } from 'node:crypto';
import type { MembershipRecord } from '../database/productionTypes.js';
import { buildInvitationMail } from '../mail/messages.js';
import type { User } from '../schemas/accounts.js';
import type { Invitation, InvitationRequest, InvitationResult } from '../schemas/members.js';
import { ServiceError } from '../serviceError.js';
import { requireAccess, requireLockedAccess } from './access.js';
import { runTransaction, type ServiceContext } from './context.js';
import type { MemberTarget } from './members.js';
import { commitMemberships, listMembers } from './memberships.js';
import { getProductionTitle } from './productions.js';

function createNotFoundError(membershipId: string): ServiceError {
  return new ServiceError('invitation_not_found', `Invitation ${membershipId} is not open`);
}

function assertEmailConfirmed(user: User): void {
  if (user.emailVerifiedAt === null) throw new ServiceError('email_not_verified', 'email is not confirmed');
}

async function mailInvitation(
  context: ServiceContext,
  owner: User,
  invitation: MembershipRecord,
): Promise<InvitationResult> {
  const { database, mailer } = context;
  const { productionId, invitedEmail, role } = invitation;
  const productionTitle = await getProductionTitle(database, productionId);
  const mail = buildInvitationMail({ to: invitedEmail, ownerName: owner.displayName, productionTitle, role });
  return { isMailSent: await mailer.sendMail(mail), members: await listMembers(database, productionId) };
}

export async function inviteMember(
  context: ServiceContext,
  owner: User,
  productionId: string,
  { email, role }: InvitationRequest,
): Promise<InvitationResult> {
  const invitation = await runTransaction(context, async (transaction) => {
    const { production } = await requireLockedAccess(transaction, productionId, owner.id, 'owner');
    const memberships = await transaction.memberships.listByProduction(productionId);
    const previous = memberships.find((membership) => membership.invitedEmail === email);
    if (previous?.status === 'active') throw new ServiceError('already_member', 'email is already a member');
    if (previous?.status === 'invited') throw new ServiceError('already_invited', 'email is already invited');
    const membership: MembershipRecord = {
      id: previous?.id ?? randomUUID(),
      productionId,
      // A former member keeps the user id, so that a device that has not synced yet learns of the removal.
      userId: previous?.userId ?? null,
      invitedEmail: email,
      role,
      status: 'invited',
      invitedAt: Date.now(),
    };
    await commitMemberships(transaction, production, [membership]);
    return membership;
  });
  return mailInvitation(context, owner, invitation);
}

export async function resendInvitation(
  context: ServiceContext,
  owner: User,
  { productionId, membershipId }: MemberTarget,
): Promise<InvitationResult> {
  await requireAccess(context.database, productionId, owner.id, 'owner');
  const invitation = await context.database.memberships.findById(membershipId);
  if (invitation?.productionId !== productionId || invitation.status !== 'invited')
    throw createNotFoundError(membershipId);
  return mailInvitation(context, owner, invitation);
}

export async function listInvitations(context: ServiceContext, user: User): Promise<Invitation[]> {
  assertEmailConfirmed(user);
  return context.database.memberships.listInvitations(user.email);
}

async function answerInvitation(
  context: ServiceContext,
  user: User,
  membershipId: string,
  answer: Partial<MembershipRecord>,
): Promise<void> {
  assertEmailConfirmed(user);
  await runTransaction(context, async (transaction) => {
    const unlockedInvitation = await transaction.memberships.findById(membershipId);
    if (unlockedInvitation?.invitedEmail !== user.email) throw createNotFoundError(membershipId);
    const production = await transaction.productions.lock(unlockedInvitation.productionId);
    const invitation = await transaction.memberships.findById(membershipId);
    if (!production || invitation?.status !== 'invited') throw createNotFoundError(membershipId);
    await commitMemberships(transaction, production, [{ ...invitation, ...answer }]);
  });
}

export function acceptInvitation(context: ServiceContext, user: User, membershipId: string): Promise<void> {
  return answerInvitation(context, user, membershipId, { status: 'active', userId: user.id });
}

export function declineInvitation(context: ServiceContext, user: User, membershipId: string): Promise<void> {
  return answerInvitation(context, user, membershipId, { status: 'removed' });
}
