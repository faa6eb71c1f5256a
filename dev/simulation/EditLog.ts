import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import type { ApiSchemas, ChangeCode } from '../../src/api/types';
import { readPushBatch, type PendingChange } from '../../src/database/pendingChanges';
import { listRemovalNotices, type RemovalNotice } from '../../src/database/removalNotices';
import { listRejectedActions } from '../../src/database/rejectedChanges';
import type { FieldValues } from '../../src/database/rowCodec';
import type { ServerRow } from '../../src/database/serverRows';
import { readStoredRows, type StoredRow } from '../../src/database/storedRows';
import type { TestDevice } from '../testing/TestDevice';

/** The codes that the server gives a change once and for all. */
const FINAL_CODES: ChangeCode[] = ['applied', 'superseded', 'entity_deleted', 'invalid_change'];

interface Edit {
  device: TestDevice;
  change: PendingChange;
  rowKey: string;
  /** The fields that it sets, and `isDeleted` for a delete or restore. */
  values: FieldValues;
  /** The version of the row that the user was looking at. */
  seenVersion: number;
  /** The server's first final result, whether or not it reached the device. */
  outcome?: { code: ChangeCode; rowVersion: number; index: number };
  wasRefusedByRole?: boolean;
  /** The device has wiped the production since. */
  isWiped?: boolean;
}

function wasProcessedAfter(edit: Edit, other: Edit): boolean {
  if (!edit.outcome || !other.outcome) return false;
  return (edit.outcome.rowVersion - other.outcome.rowVersion || edit.outcome.index - other.outcome.index) > 0;
}

function describeEdit({ change, outcome, seenVersion }: Edit): string {
  return JSON.stringify({ ...change, outcome, seenVersion });
}

/** Records every edit that a device accepted, and checks that none was lost silently. */
export class EditLog {
  private readonly edits = new Map<string, Edit>();
  /** Each state of a row that a push returned, because a later edit can hide a loss from the final state. */
  private readonly rowSnapshots: { productionId: string; rowKey: string; row: ServerRow }[] = [];
  private readonly removalNoticeIds = new Set<string>();
  private outcomeCount = 0;

  /** Call it after each edit, before the device's next request. */
  async recordQueue(device: TestDevice): Promise<void> {
    const limits = { changeCount: 100_000, byteCount: Number.MAX_SAFE_INTEGER };
    for (const change of await readPushBatch(device.store, limits, [])) {
      if (this.edits.has(change.id)) continue;
      const { entity, entityId, productionId, op, fields } = change;
      const [row] = await readStoredRows(device.store, entity, productionId, [entityId]);
      const values = op === 'delete' || op === 'restore' ? { isDeleted: op === 'delete' } : fields;
      const seenVersion = row?.version ?? 0;
      this.edits.set(change.id, { device, change, rowKey: `${entity}:${entityId}`, values, seenVersion });
    }
  }

  recordPushResponse({ results }: ApiSchemas['PushResponse']): void {
    for (const { changeId, code, row } of results) {
      const edit = this.edits.get(changeId);
      if (!edit) continue;
      if (row) this.rowSnapshots.push({ productionId: edit.change.productionId, rowKey: edit.rowKey, row });
      if (code === 'role_read_only') edit.wasRefusedByRole = true;
      if (!FINAL_CODES.includes(code)) continue;
      edit.outcome ??= { code, rowVersion: row?.version ?? 0, index: this.outcomeCount++ };
    }
  }

  /** Call it after each sync, and after a restart. */
  async recordWipes(device: TestDevice): Promise<void> {
    for (const notice of await listRemovalNotices(device.store)) {
      if (!this.removalNoticeIds.has(notice.id)) this.recordWipe(device, notice);
      this.removalNoticeIds.add(notice.id);
    }
  }

  /** Checks that the notice of a wipe counts every action that the server never answered. */
  private recordWipe(device: TestDevice, { productionId, unsavedActionCount }: RemovalNotice): void {
    const edits = this.listEdits(productionId).filter((edit) => edit.device === device && !edit.isWiped);
    const unansweredEdits = edits.filter((edit) => !edit.outcome && !edit.wasRefusedByRole);
    const actionCount = new Set(unansweredEdits.map((edit) => edit.change.actionId)).size;
    assert.ok(
      unsavedActionCount >= actionCount,
      `a wipe counted ${unsavedActionCount} of ${actionCount} actions`,
    );
    for (const edit of edits) edit.isWiped = true;
  }

  /** Returns how each edit ended, and throws if one is unaccounted for. */
  async verifyEdits(productionId: string, serverRows: Record<string, StoredRow>): Promise<string[]> {
    const edits = this.listEdits(productionId);
    for (const { rowKey, row } of this.rowSnapshots.filter(
      (snapshot) => snapshot.productionId === productionId,
    )) {
      const earlierEdits = edits.filter(
        (edit) => edit.rowKey === rowKey && edit.outcome && edit.outcome.rowVersion <= row.version,
      );
      for (const edit of earlierEdits)
        if (edit.outcome?.code === 'applied') verifyAppliedEdit(edit, earlierEdits, row);
    }
    const endings: string[] = [];
    for (const edit of edits) {
      const rowEdits = edits.filter((other) => other.rowKey === edit.rowKey);
      if (edit.outcome?.code === 'superseded') verifyConcurrentWinner(edit, rowEdits);
      if (edit.outcome?.code === 'applied') {
        endings.push(verifyAppliedEdit(edit, rowEdits, serverRows[edit.rowKey]));
      } else if (edit.isWiped) {
        endings.push('wiped');
      } else {
        const rejectedActions = await listRejectedActions(edit.device.store, productionId);
        const isListed = rejectedActions.some(({ actionId }) => actionId === edit.change.actionId);
        assert.ok(isListed, `edit is neither applied nor in "Not saved": ${describeEdit(edit)}`);
        endings.push(`not saved (${edit.outcome?.code ?? 'role_read_only'})`);
      }
    }
    return endings;
  }

  private listEdits(productionId: string): Edit[] {
    return [...this.edits.values()].filter((edit) => edit.change.productionId === productionId);
  }
}

/** An edit may lose only to one that its user had not seen, whatever the clocks say. */
function verifyConcurrentWinner(edit: Edit, rowEdits: Edit[]): void {
  const hasWinner = rowEdits.some(
    (other) =>
      other.device !== edit.device &&
      (other.outcome?.rowVersion ?? 0) > edit.seenVersion &&
      Object.keys(other.values).some((name) => name in edit.values),
  );
  assert.ok(hasWinner, `edit lost to a value that its user had seen: ${describeEdit(edit)}`);
}

/** Each value must be the server's, unless that comes from an edit that the server processed later. */
function verifyAppliedEdit(edit: Edit, rowEdits: Edit[], row: ServerRow | undefined): string {
  if (!row && edit.change.op === 'delete') return 'present';
  assert.ok(row, `the row of an applied edit is missing: ${describeEdit(edit)}`);
  const finalValues: FieldValues = { ...row.fields, isDeleted: row.isDeleted };
  const hasFinalValue = (candidate: Edit, name: string): boolean =>
    isDeepStrictEqual(candidate.values[name], finalValues[name]);
  const changedNames = Object.keys(edit.values).filter((name) => !hasFinalValue(edit, name));
  for (const name of changedNames) {
    const isOverwritten = rowEdits.some(
      (other) => wasProcessedAfter(other, edit) && hasFinalValue(other, name),
    );
    assert.ok(isOverwritten, `${name} of an applied edit was lost: ${describeEdit(edit)}`);
  }
  if (row.isDeleted) return 'deleted';
  return changedNames.length > 0 ? 'overwritten' : 'present';
}
