import { randomBytes } from 'node:crypto';
import type { ProductionRecord } from '../database/productionTypes.js';
import { encodeCursor, NONCE_BYTE_COUNT } from '../merge/cursor.js';
import type { StoredRow } from '../merge/storedRow.js';
import { MAX_EVENT_ENTITY_ID_COUNT } from '../schemas/socketEvents.js';
import type { Transaction } from './context.js';

interface CommitContent {
  /** Each is given its version in place. */
  rows?: StoredRow[];
  hasMemberChanges?: boolean;
  hasFileChanges?: boolean;
}

/**
 * Raises the version of a locked production, saves the rows and announces the change. Returns the new
 * cursor. Call it at most once per production and transaction: `production` is stale afterwards.
 */
export async function commitChanges(
  transaction: Transaction,
  production: ProductionRecord,
  { rows = [], hasMemberChanges, hasFileChanges }: CommitContent,
): Promise<string> {
  const firstVersion = production.version + 1;
  const version = production.version + Math.max(rows.length, 1);
  const nonce = randomBytes(NONCE_BYTE_COUNT).toString('hex');
  rows.forEach((row, index) => {
    row.version = firstVersion + index;
  });

  const committedProduction = {
    ...production,
    version,
    membersVersion: hasMemberChanges ? version : production.membersVersion,
    filesVersion: hasFileChanges ? version : production.filesVersion,
  };
  await Promise.all([
    transaction.productions.saveCommit(committedProduction, firstVersion, nonce),
    transaction.rows.save(production.id, rows),
  ]);

  const cursor = encodeCursor({ productionId: production.id, version, nonce });
  const entityIds = rows.slice(0, MAX_EVENT_ENTITY_ID_COUNT).map((row) => row.id);
  transaction.events.push({ type: 'change', payload: { productionId: production.id, entityIds, cursor } });
  return cursor;
}
