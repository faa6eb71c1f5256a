import type { Change } from '../schemas/sync.js';
import {
  entities,
  getFileKey,
  listOptionalReferences,
  listParents,
  listSubjectCandidates,
} from './entities.js';
import { createRow, mergeDeletion, mergeFields, type Merge, type Writer } from './mergeFields.js';
import { formatRowKey, type Fields, type RowKey, type RowMap, type StoredRow } from './storedRow.js';

export interface MergeContext extends Writer {
  /** Holds the changed rows, the rows that they refer to, and the parents of those. */
  rows: RowMap;
  /** Keys of the change's files that belong to another production. */
  foreignFileKeys: Set<string>;
  /** The users who can be named as an author. A repair resends what other members wrote. */
  authorIds: Set<string>;
}

/** The outcomes that depend on the rows alone. They are recorded, so that a retry changes nothing. */
export type MergeCode = 'applied' | 'superseded' | 'entity_deleted' | 'invalid_change';

export interface MergeOutcome {
  code: MergeCode;
  message?: string;
  /** Set when the change wrote something. */
  changedRow?: StoredRow;
}

function isHidden(key: RowKey, rows: RowMap): boolean {
  const row = rows.get(formatRowKey(key));
  if (!row) return false;
  return row.isDeleted || listParents(row.entity, row.fields).some((parent) => isHidden(parent, rows));
}

/** Only a change that sets a field from which the id derives can make the two disagree. */
function findIdDefect(change: Change, fields: Fields): string | null {
  const { entity, entityId, productionId, op } = change;
  const { getExpectedId, idFields = [] } = entities[entity];
  if (op !== 'create' && !idFields.some((name) => name in change.fields)) return null;
  const expectedId = getExpectedId?.(fields, productionId) ?? entityId;
  return entityId === expectedId ? null : `entityId must be ${expectedId}, received ${entityId}`;
}

function findReferenceDefect(change: Change, fields: Fields, context: MergeContext): string | null {
  const { entity } = change;
  const isMissing = (key: RowKey): boolean => !context.rows.has(formatRowKey(key));
  const missingKey = [...listParents(entity, fields), ...listOptionalReferences(entity, change.fields)].find(
    isMissing,
  );
  if (missingKey) return `${missingKey.entity} ${missingKey.id} does not exist in this production`;

  const subjectCandidates = listSubjectCandidates(entity, fields);
  if (subjectCandidates.length > 0 && subjectCandidates.every(isMissing)) {
    return 'subjectId does not exist in this production';
  }
  const fileKey = getFileKey(entity, change.fields);
  if (fileKey && context.foreignFileKeys.has(fileKey)) return `file ${fileKey} belongs to another production`;
  return null;
}

function toOutcome(stored: StoredRow, { row, isSuperseded }: Merge): MergeOutcome {
  return { code: isSuperseded ? 'superseded' : 'applied', changedRow: row === stored ? undefined : row };
}

function dropUnknownAuthor(change: Change, authorIds: Set<string>): Change {
  const { authorId } = change.fields;
  if (typeof authorId !== 'string' || authorIds.has(authorId)) return change;
  return { ...change, fields: { ...change.fields, authorId: null } };
}

function mergeWrite(change: Change, stored: StoredRow | undefined, context: MergeContext): MergeOutcome {
  if (stored?.isDeleted) return { code: 'entity_deleted' };
  const fields = { ...stored?.fields, ...change.fields };
  const message = findIdDefect(change, fields) ?? findReferenceDefect(change, fields, context);
  if (message) return { code: 'invalid_change', message };
  if (listParents(change.entity, fields).some((parent) => isHidden(parent, context.rows))) {
    return { code: 'entity_deleted' };
  }

  if (!stored)
    return { code: 'applied', changedRow: createRow(dropUnknownAuthor(change, context.authorIds), context) };
  const isImmutable = !entities[change.entity].ops.includes('update');
  if (isImmutable) return { code: 'applied' };
  const editableFields = { ...change.fields };
  delete editableFields.authorId;
  return toOutcome(stored, mergeFields(stored, editableFields, change.updatedAt, context));
}

/** Decides what a well-formed change does to its row. Reads `context` and modifies nothing. */
export function mergeChange(change: Change, context: MergeContext): MergeOutcome {
  const stored = context.rows.get(formatRowKey({ entity: change.entity, id: change.entityId }));
  if (change.op === 'create') return mergeWrite(change, stored, context);
  if (!stored) {
    // Undoing a create that was rejected asks for what already holds.
    if (change.op === 'delete') return { code: 'applied' };
    return { code: 'invalid_change', message: `${change.entity} ${change.entityId} does not exist` };
  }
  if (change.op === 'update') return mergeWrite(change, stored, context);
  return toOutcome(stored, mergeDeletion(stored, change.op === 'delete', change.updatedAt, context));
}
