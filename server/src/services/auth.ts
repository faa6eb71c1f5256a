import { randomUUID } from 'node:crypto';
import type {
  LoginRequest,
  PasswordResetRequest,
  Session,
  SignUpRequest,
  User,
} from '../schemas/accounts.js';
import { ServiceError } from '../serviceError.js';
import { runTransaction, type ServiceContext } from './context.js';
import { consumeCode, sendCode } from './mailedCodes.js';
import { hashNewPassword, verifyPassword } from './passwords.js';
import { revokeAllSessions, startSession, toUser } from './sessions.js';

function createCredentialsError(): ServiceError {
  return new ServiceError('invalid_credentials', 'email or password is wrong');
}

function createCodeError(): ServiceError {
  return new ServiceError('invalid_code', 'code is wrong, expired or used');
}

export async function signUp(
  context: ServiceContext,
  { email, displayName, password }: SignUpRequest,
): Promise<Session> {
  const passwordHash = await hashNewPassword(password, context.settings);
  const user = { id: randomUUID(), email, displayName, passwordHash, emailVerifiedAt: null };
  const session = await runTransaction(context, async (transaction) => {
    const isInserted = await transaction.users.insert(user);
    if (!isInserted) throw new ServiceError('email_taken', 'email already has an account');
    return startSession(transaction, context.settings, user);
  });
  await sendCode(context, user, 'emailConfirmation');
  return session;
}

export async function logIn(context: ServiceContext, { email, password }: LoginRequest): Promise<Session> {
  const user = await context.database.users.findByEmail(email);
  const isMatch = await verifyPassword(password, user?.passwordHash, context.settings);
  if (!user || !isMatch) throw createCredentialsError();
  return runTransaction(context, async (transaction) => {
    // A reset during the comparison must not leave a session opened with the old password.
    const lockedUser = await transaction.users.lock(user.id);
    if (lockedUser?.passwordHash !== user.passwordHash) throw createCredentialsError();
    return startSession(transaction, context.settings, lockedUser);
  });
}

export async function requestPasswordReset(context: ServiceContext, email: string): Promise<void> {
  const user = await context.database.users.findByEmail(email);
  if (user) await sendCode(context, user, 'passwordReset');
}

/** The code proves that the user reads the address's mail, so a reset also confirms the address. */
export async function confirmPasswordReset(
  context: ServiceContext,
  { email, code, password }: PasswordResetRequest,
): Promise<Session> {
  const { settings } = context;
  const passwordHash = await hashNewPassword(password, settings);
  const session = await runTransaction(context, async (transaction) => {
    const unlockedUser = await transaction.users.findByEmail(email);
    const user = unlockedUser && (await transaction.users.lock(unlockedUser.id));
    if (!user) return null;
    const isValid = await consumeCode(transaction, settings, {
      userId: user.id,
      purpose: 'passwordReset',
      code,
    });
    if (!isValid) return null;
    const updatedUser = { ...user, passwordHash, emailVerifiedAt: user.emailVerifiedAt ?? Date.now() };
    await transaction.users.update(updatedUser);
    await revokeAllSessions(transaction, user.id);
    return startSession(transaction, settings, updatedUser);
  });
  if (!session) throw createCodeError();
  return session;
}

export async function requestEmailConfirmation(context: ServiceContext, user: User): Promise<void> {
  if (user.emailVerifiedAt === null) await sendCode(context, user, 'emailConfirmation');
}

export async function confirmEmail(context: ServiceContext, userId: string, code: string): Promise<User> {
  const confirmedUser = await runTransaction(context, async (transaction) => {
    const user = await transaction.users.lock(userId);
    // A retry after a lost response finds the address already confirmed.
    if (!user || user.emailVerifiedAt !== null) return user;
    const isValid = await consumeCode(transaction, context.settings, {
      userId,
      purpose: 'emailConfirmation',
      code,
    });
    if (!isValid) return null;
    const updatedUser = { ...user, emailVerifiedAt: Date.now() };
    await transaction.users.update(updatedUser);
    return updatedUser;
  });
  if (!confirmedUser) throw createCodeError();
  return toUser(confirmedUser);
}
