import type { CollaboratorRole, Member } from '../../src/api/types';
import { createId } from '../../src/domain/ids';
import type { Session } from '../../src/sync/Session';
import type { SessionManager } from '../../src/sync/SessionManager';
import { waitForMailedCode } from '../stack/mailbox';

export interface TestAccount {
  email: string;
  password: string;
}

/** Server settings for a run that signs up many users from one address. */
export const MANY_ACCOUNTS_SETTINGS = { BCRYPT_COST: '4', RATE_LIMIT_PER_IP: '1000000' };

export async function signUpAndConfirm(
  manager: SessionManager,
  mailboxUrl: string,
  login: TestAccount & { displayName: string },
): Promise<Session> {
  const session = await manager.signUp(login);
  await manager.confirmEmail(await waitForMailedCode(mailboxUrl, login.email, /^Confirm/));
  return session;
}

/** Signs `manager` in to a new account whose address is confirmed. */
export async function signUpTestAccount(manager: SessionManager, mailboxUrl: string): Promise<TestAccount> {
  const account = { email: `${createId()}@spikebook.test`, password: createId() };
  await signUpAndConfirm(manager, mailboxUrl, { ...account, displayName: 'Test User' });
  return account;
}

export async function findMember(
  owner: Session,
  productionId: string,
  email: string,
): Promise<Member | undefined> {
  const { members } = await owner.api.listMembers(productionId);
  return members.find((member) => member.email === email);
}

/** Invites the user of `invitee`, who accepts. Returns the membership id. */
export async function addMember(
  owner: Session,
  invitee: SessionManager,
  productionId: string,
  role: CollaboratorRole,
): Promise<string> {
  const { session, user } = invitee.state.getState();
  const { members } = await owner.api.inviteMember(productionId, { email: user!.email, role });
  const membershipId = members.find((member) => member.email === user!.email)!.id;
  await session!.api.acceptInvitation(membershipId);
  return membershipId;
}
