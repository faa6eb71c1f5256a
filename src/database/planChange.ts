import type { EntityName, RowChange } from '../domain/entities';
import { pickChangedFields } from '../domain/fields';
import { ENTITY_TABLES } from './entityTables';
import type { FieldValues } from './rowCodec';
import type { StoredRow } from './storedRows';

interface PlannedChange {
  op: RowChange['op'];
  fields: FieldValues;
  /** Null if the change is not reversed by undo. */
  inverse: RowChange | null;
}

function buildUpdate(entity: EntityName, id: string, fields: FieldValues): RowChange {
  return { entity, id, op: 'update', fields } as RowChange;
}

function pickFields(source: FieldValues, names: string[]): FieldValues {
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}

function getCreateInverse({ entity, id }: RowChange): RowChange | null {
  if (entity === 'scriptAnchor') return null;
  const { clearedFields } = ENTITY_TABLES[entity];
  return clearedFields ? buildUpdate(entity, id, clearedFields) : { entity, id, op: 'delete' };
}

/** Returns the entries of `nextFields` that differ from `previousFields`, with the fields coupled to them. */
export function pickChangedGroups(
  entity: EntityName,
  previousFields: FieldValues,
  nextFields: FieldValues,
): FieldValues {
  const changedFields = pickChangedFields(previousFields, nextFields);
  const { coupledFields = [] } = ENTITY_TABLES[entity];
  return coupledFields.some((name) => name in changedFields)
    ? { ...pickFields(previousFields, coupledFields), ...changedFields }
    : changedFields;
}

function planUpdate(entity: EntityName, row: StoredRow, requestedFields: FieldValues): PlannedChange | null {
  const fields = pickChangedGroups(entity, row.fields, requestedFields);
  const names = Object.keys(fields);
  if (names.length === 0) return null;
  return { op: 'update', fields, inverse: buildUpdate(entity, row.id, pickFields(row.fields, names)) };
}

/** Reduces `change` to what it alters in `row`. Returns null if it alters nothing. */
export function planChange(row: StoredRow | undefined, change: RowChange): PlannedChange | null {
  const { entity, id } = change;
  if (!row) {
    if (change.op !== 'create')
      throw new Error(`cannot ${change.op} ${entity} ${id}: the row does not exist`);
    return { op: 'create', fields: change.fields, inverse: getCreateInverse(change) };
  }
  if (change.op === 'create' || change.op === 'update') return planUpdate(entity, row, change.fields);
  if (row.isDeleted === (change.op === 'delete')) return null;
  return {
    op: change.op,
    fields: {},
    inverse: { entity, id, op: change.op === 'delete' ? 'restore' : 'delete' } as RowChange,
  };
}
