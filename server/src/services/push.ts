import { groupBy } from '../groupBy.js';
import { decodeCursors, encodeCursor, type Cursor } from '../merge/cursor.js';
import { isProductionDeletion, mergeBatch, toChangeResult, type Decision } from '../merge/mergeBatch.js';
import { parseChange, type ParsedChange } from '../merge/parseChange.js';
import type { RowMap } from '../merge/storedRow.js';
import type { User } from '../schemas/accounts.js';
import {
  changeStatuses,
  type ChangeCode,
  type ChangeResult,
  type PushedCursor,
  type PushEnvelope,
  type PushResponse,
} from '../schemas/sync.js';
import { findLockedAccess, type Access } from './access.js';
import { commitChanges } from './commits.js';
import { runTransaction, type ServiceContext, type Transaction } from './context.js';
import { loadMergeContext } from './mergeContext.js';
import { insertProduction, purgeProduction } from './productions.js';
import { updateFileReleases } from './storageQuota.js';

/** The part of a push that concerns one production. */
interface ProductionPush {
  productionId: string;
  user: User;
  deviceId: string;
  cursors: Cursor[];
  parsedChanges: ParsedChange[];
}

interface PushOutcome {
  decisions: Decision[];
  rows: RowMap;
  cursor: PushedCursor | null;
}

function isProductionCreation({ change }: ParsedChange): boolean {
  return change.entity === 'production' && change.op === 'create';
}

/** A production has no script yet when it is created, so a valid creation names none. */
function canCreateProduction(parsedChange: ParsedChange): boolean {
  const { change, defect } = parsedChange;
  const isWellFormed = defect === null && change.entityId === change.productionId;
  return isProductionCreation(parsedChange) && isWellFormed && change.fields.currentScriptFileId === null;
}

function buildPushOutcome(
  push: ProductionPush,
  getCode: (parsedChange: ParsedChange) => ChangeCode,
): PushOutcome {
  const decisions = push.parsedChanges.map((parsedChange) => {
    const code = getCode(parsedChange);
    return {
      parsedChange,
      code,
      message: code === 'invalid_change' ? (parsedChange.defect ?? undefined) : undefined,
    };
  });
  return { decisions, rows: new Map(), cursor: null };
}

async function applyChanges(
  transaction: Transaction,
  push: ProductionPush,
  { production, membership }: Access,
): Promise<PushOutcome> {
  const { productionId, user, deviceId, parsedChanges } = push;
  const changes = parsedChanges.map(({ change }) => change);
  const [processedCodes, mergeContext] = await Promise.all([
    transaction.productions.findProcessedChanges(
      productionId,
      changes.map(({ id }) => id),
    ),
    loadMergeContext(transaction, { productionId, userId: user.id, deviceId }, changes),
  ]);
  const batch = mergeBatch(parsedChanges, membership.role, processedCodes, mergeContext);

  const [, cursor] = await Promise.all([
    transaction.productions.insertProcessedChanges(productionId, batch.newlyProcessedCodes),
    batch.changedRows.size > 0
      ? commitChanges(transaction, production, { rows: [...batch.changedRows.values()] })
      : transaction.productions.getCursor(productionId, production.version).then(encodeCursor),
  ]);
  await updateFileReleases(transaction, productionId, batch.affectedFileKeys);
  const previousCursor = push.cursors.find(({ version }) => version === production.version);
  return {
    decisions: batch.decisions,
    rows: mergeContext.rows,
    cursor: { productionId, cursor, previousCursor: previousCursor && encodeCursor(previousCursor) },
  };
}

async function pushToProduction(transaction: Transaction, push: ProductionPush): Promise<PushOutcome> {
  const { productionId, user, cursors, parsedChanges } = push;
  const hasCursor = cursors.length > 0;
  if (!hasCursor && parsedChanges.some(canCreateProduction))
    await insertProduction(transaction, productionId, user);

  const [access, hasUnknownCursor] = await Promise.all([
    findLockedAccess(transaction, productionId, user.id),
    transaction.productions.hasUnknownCursor(cursors),
  ]);
  if (access === 'production_not_found') {
    if (hasCursor) return buildPushOutcome(push, () => 'reset_required');
    return buildPushOutcome(push, (change) =>
      isProductionCreation(change) && !canCreateProduction(change) ? 'invalid_change' : access,
    );
  }
  if (typeof access === 'string') return buildPushOutcome(push, () => access);
  if (hasUnknownCursor) return buildPushOutcome(push, () => 'reset_required');
  if (access.membership.role === 'owner' && parsedChanges.some(isProductionDeletion)) {
    await purgeProduction(transaction, productionId);
    return buildPushOutcome(push, (change) =>
      isProductionDeletion(change) ? 'applied' : 'production_deleted',
    );
  }
  return applyChanges(transaction, push, access);
}

/** Applies the changes of each production in a transaction of its own, so that it holds one lock at a time. */
export async function pushChanges(
  context: ServiceContext,
  user: User,
  request: PushEnvelope,
): Promise<PushResponse> {
  const results: ChangeResult[] = [];
  const parsedChanges: ParsedChange[] = [];
  request.changes.forEach((input, index) => {
    const parsed = parseChange(input, index);
    if (typeof parsed !== 'string') parsedChanges.push(parsed);
    else
      results[index] = {
        changeId: input.id,
        status: changeStatuses.invalid_change,
        code: 'invalid_change',
        message: parsed,
        row: null,
      };
  });

  const sentCursors = groupBy(decodeCursors(request.cursor), (cursor) => cursor.productionId);
  const cursors: PushedCursor[] = [];
  for (const [productionId, productionChanges] of groupBy(
    parsedChanges,
    ({ change }) => change.productionId,
  )) {
    const push = {
      productionId,
      user,
      deviceId: request.deviceId,
      cursors: sentCursors.get(productionId) ?? [],
      parsedChanges: productionChanges,
    };
    const { decisions, rows, cursor } = await runTransaction(context, (transaction) =>
      pushToProduction(transaction, push),
    );
    for (const decision of decisions) results[decision.parsedChange.index] = toChangeResult(decision, rows);
    if (cursor) cursors.push(cursor);
  }
  return { results, cursors, serverTime: Date.now() };
}
