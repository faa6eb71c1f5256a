import { randomUUID } from 'node:crypto';
import type { Repositories } from '../database/types.js';
import type { User } from '../schemas/accounts.js';
import { requireLockedAccess } from './access.js';
import { runTransaction, type ServiceContext, type Transaction } from './context.js';
import { saveMembership } from './memberships.js';

export async function getProductionTitle(repositories: Repositories, productionId: string): Promise<string> {
  const [row] = await repositories.rows.findByIds(productionId, 'production', [productionId]);
  return (row?.fields.title as string | undefined) ?? '';
}

/** Inserts a production with its owner's membership. Does nothing if the id is taken. */
export async function insertProduction(
  transaction: Transaction,
  productionId: string,
  owner: User,
): Promise<void> {
  const isInserted = await transaction.productions.insert(productionId);
  if (!isInserted) return;
  await saveMembership(transaction, {
    id: randomUUID(),
    productionId,
    userId: owner.id,
    invitedEmail: owner.email,
    role: 'owner',
    status: 'active',
    invitedAt: Date.now(),
  });
}

/** Removes the content, files and members of a locked production, and leaves its tombstone. */
export async function purgeProduction(transaction: Transaction, productionId: string): Promise<void> {
  for (const membership of await transaction.memberships.listByProduction(productionId)) {
    if (membership.status !== 'removed')
      await saveMembership(transaction, { ...membership, status: 'removed' });
  }
  await transaction.rows.deleteByProduction(productionId);
  await transaction.files.deleteByProduction(productionId);
  await transaction.productions.markDeleted(productionId);
  transaction.deletedProductionIds.push(productionId);
}

export function deleteProduction(
  context: ServiceContext,
  userId: string,
  productionId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await requireLockedAccess(transaction, productionId, userId, 'owner');
    await purgeProduction(transaction, productionId);
  });
}
