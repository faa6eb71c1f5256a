import type { UserRecord } from '../database/accountTypes.js';
import type { ProductionRecord } from '../database/productionTypes.js';
import type { Repositories } from '../database/types.js';
import type { Account, User } from '../schemas/accounts.js';
import { ServiceError } from '../serviceError.js';
import { commitChanges } from './commits.js';
import { runTransaction, type ServiceContext, type Transaction } from './context.js';
import { verifyPassword } from './passwords.js';
import { getProductionTitle, purgeProduction } from './productions.js';
import { revokeAllSessions, toUser } from './sessions.js';
import { sumFileBytes } from './storageQuota.js';

async function listSharedOwnedProductions(
  repositories: Repositories,
  userId: string,
): Promise<Account['sharedOwnedProductions']> {
  const sharedProductions = [];
  for (const { id, role, status } of await repositories.productions.listByUser(userId, [])) {
    if (role !== 'owner' || status !== 'active') continue;
    const memberships = await repositories.memberships.listByProduction(id);
    const isShared = memberships.some(
      (membership) => membership.status === 'active' && membership.userId !== userId,
    );
    if (isShared) sharedProductions.push({ id, title: await getProductionTitle(repositories, id) });
  }
  return sharedProductions;
}

async function lockUserRow(transaction: Transaction, userId: string): Promise<UserRecord> {
  const user = await transaction.users.lock(userId);
  if (!user) throw new ServiceError('unauthorized', 'The account is deleted');
  return user;
}

/** Locks each undeleted production that the user belongs or belonged to, in id order to avoid deadlock. */
async function lockProductions(transaction: Transaction, userId: string): Promise<ProductionRecord[]> {
  const userProductions = await transaction.productions.listByUser(userId, []);
  const productions = [];
  for (const productionId of userProductions.map(({ id }) => id).sort()) {
    const production = await transaction.productions.lock(productionId);
    if (production && !production.isDeleted) productions.push(production);
  }
  return productions;
}

async function removeAuthorship(
  transaction: Transaction,
  production: ProductionRecord,
  userId: string,
): Promise<void> {
  const notes = await transaction.rows.listByAuthor(production.id, 'note', userId);
  const strokes = await transaction.rows.listByAuthor(production.id, 'stroke', userId);
  const rows = [...notes, ...strokes].map((row) => ({ ...row, fields: { ...row.fields, authorId: null } }));
  await commitChanges(transaction, production, { rows, hasMemberChanges: true });
}

export async function getAccount({ database, settings }: ServiceContext, user: User): Promise<Account> {
  const files = await database.files.listByOwner(user.id);
  return {
    user,
    storageUsedBytes: sumFileBytes(files.filter((file) => file.releasedAt === null)),
    storageQuotaBytes: settings.storageQuotaBytes,
    sharedOwnedProductions: await listSharedOwnedProductions(database, user.id),
  };
}

export function renameUser(context: ServiceContext, userId: string, displayName: string): Promise<User> {
  return runTransaction(context, async (transaction) => {
    const user = { ...(await lockUserRow(transaction, userId)), displayName };
    await transaction.users.update(user);
    for (const production of await lockProductions(transaction, userId)) {
      await commitChanges(transaction, production, { hasMemberChanges: true });
    }
    return toUser(user);
  });
}

export async function deleteAccount(
  context: ServiceContext,
  userId: string,
  password: string,
): Promise<void> {
  const user = await context.database.users.findById(userId);
  const isMatch = await verifyPassword(password, user?.passwordHash, context.settings);
  if (!isMatch) throw new ServiceError('wrong_password', 'password is wrong');

  await runTransaction(context, async (transaction) => {
    await lockUserRow(transaction, userId);
    const productions = await lockProductions(transaction, userId);
    const sharedCount = (await listSharedOwnedProductions(transaction, userId)).length;
    if (sharedCount > 0) {
      throw new ServiceError(
        'ownership_transfer_required',
        `The user owns ${sharedCount} shared productions`,
      );
    }
    for (const production of productions) {
      const membership = await transaction.memberships.findByUser(production.id, userId);
      if (membership?.role === 'owner') await purgeProduction(transaction, production.id);
      else await removeAuthorship(transaction, production, userId);
    }
    await revokeAllSessions(transaction, userId);
    await transaction.users.delete(userId);
  });
}
