import type { Role } from '../schemas/members.js';
import { changeStatuses, type Change, type ChangeCode, type ChangeResult } from '../schemas/sync.js';
import { getFileKey } from './entities.js';
import { mergeChange, type MergeCode, type MergeContext, type MergeOutcome } from './mergeChange.js';
import type { ParsedChange } from './parseChange.js';
import { formatRowKey, type RowMap, type StoredRow } from './storedRow.js';

export interface Decision {
  parsedChange: ParsedChange;
  code: ChangeCode;
  message?: string;
}

interface MergedBatch {
  decisions: Decision[];
  changedRows: RowMap;
  /** The changes decided for the first time, by id. A refusal by role is not among them. */
  newlyProcessedCodes: Map<string, MergeCode>;
  /** The files that the changed rows use, or used before. */
  affectedFileKeys: Set<string>;
}

export function isProductionDeletion({ change, defect }: ParsedChange): boolean {
  return (
    defect === null &&
    change.entity === 'production' &&
    change.op === 'delete' &&
    change.entityId === change.productionId
  );
}

function getRowKey(change: Change): string {
  return formatRowKey({ entity: change.entity, id: change.entityId });
}

function recordChangedRow(batch: MergedBatch, rows: RowMap, changedRow: StoredRow): void {
  const rowKey = formatRowKey(changedRow);
  for (const row of [rows.get(rowKey), changedRow]) {
    const fileKey = row && getFileKey(row.entity, row.fields);
    if (fileKey) batch.affectedFileKeys.add(fileKey);
  }
  rows.set(rowKey, changedRow);
  batch.changedRows.set(rowKey, changedRow);
}

/**
 * Decides each change in order, and updates `context.rows` so that later changes see earlier ones.
 * An owner's deletion of the production is handled before this, and does not reach it.
 */
export function mergeBatch(
  parsedChanges: ParsedChange[],
  role: Role,
  processedCodes: Map<string, MergeCode>,
  context: MergeContext,
): MergedBatch {
  const batch: MergedBatch = {
    decisions: [],
    changedRows: new Map(),
    newlyProcessedCodes: new Map(),
    affectedFileKeys: new Set(),
  };
  for (const parsedChange of parsedChanges) {
    const { change, defect } = parsedChange;
    // A retry is answered first: its change was applied even if the role has been lowered since.
    const recordedCode = processedCodes.get(change.id) ?? batch.newlyProcessedCodes.get(change.id);
    if (recordedCode) {
      batch.decisions.push({ parsedChange, code: recordedCode });
    } else if (role === 'viewer') {
      batch.decisions.push({ parsedChange, code: 'role_read_only' });
    } else if (isProductionDeletion(parsedChange)) {
      batch.decisions.push({ parsedChange, code: 'owner_required' });
    } else {
      const { code, message, changedRow }: MergeOutcome =
        defect === null ? mergeChange(change, context) : { code: 'invalid_change', message: defect };
      if (changedRow) recordChangedRow(batch, context.rows, changedRow);
      batch.newlyProcessedCodes.set(change.id, code);
      batch.decisions.push({ parsedChange, code, message });
    }
  }
  return batch;
}

export function toChangeResult(
  { parsedChange: { change }, code, message }: Decision,
  rows: RowMap,
): ChangeResult {
  const stored = rows.get(getRowKey(change));
  const row = stored && {
    entity: stored.entity,
    id: stored.id,
    version: stored.version,
    updatedAt: stored.updatedAt,
    isDeleted: stored.isDeleted,
    fields: stored.fields,
  };
  return { changeId: change.id, status: changeStatuses[code], code, message, row: row ?? null };
}
