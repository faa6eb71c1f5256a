import { groupBy } from '../groupBy.js';
import { entityNames } from '../merge/entities.js';
import { estimateByteCount, type Fields, type FieldStamps, type StoredRow } from '../merge/storedRow.js';
import type { EntityName } from '../schemas/entityFields.js';
import type { RowRepository } from './productionTypes.js';
import { rowStatements, SELECT_ROW_SIZES } from './rowStatements.js';
import type { Sql } from './sql.js';

type RowTuple = [id: string, version: number, updatedAt: number, isDeleted: boolean, ...values: unknown[]];

function toStoredRow(
  entity: EntityName,
  [id, version, updatedAt, isDeleted, ...values]: RowTuple,
): StoredRow {
  const fields: Fields = {};
  rowStatements[entity].fieldNames.forEach((name, index) => {
    fields[name] = values[index];
  });
  return { entity, id, version, updatedAt, isDeleted, fields, fieldStamps: values.at(-1) as FieldStamps };
}

function toColumnValues(row: StoredRow): Record<string, unknown> {
  const columnValues: Record<string, unknown> = {
    id: row.id,
    version: row.version,
    updated_at: row.updatedAt,
    is_deleted: row.isDeleted,
    field_stamps: row.fieldStamps,
    byte_count: estimateByteCount(row),
  };
  for (const [name, column] of rowStatements[row.entity].columnsByFieldName)
    columnValues[column] = row.fields[name];
  return columnValues;
}

export function createRowRepository(sql: Sql): RowRepository {
  async function selectRows(entity: EntityName, statement: string, values: unknown[]): Promise<StoredRow[]> {
    const tuples = await sql.queryTuples(statement, values);
    return tuples.map((tuple) => toStoredRow(entity, tuple as RowTuple));
  }

  return {
    findByIds: (productionId, entity, ids) =>
      selectRows(entity, rowStatements[entity].selectRowsById, [productionId, ids]),
    listByEntity: (productionId, entity) =>
      selectRows(entity, rowStatements[entity].selectRows, [productionId]),
    listByAuthor: (productionId, entity, authorId) =>
      selectRows(entity, `${rowStatements[entity].selectRows} AND author_id = $2`, [productionId, authorId]),
    listSizes: ({ productionId, afterVersion, untilVersion }) =>
      sql.queryRows(SELECT_ROW_SIZES, [productionId, afterVersion, untilVersion]),
    listTuples: ({ productionId, afterVersion, untilVersion }, entity) =>
      sql.queryTuples(rowStatements[entity].selectTuples, [productionId, afterVersion, untilVersion]),
    async save(productionId, rows) {
      const writes = [...groupBy(rows, (row) => row.entity)].map(([entity, entityRows]) => {
        const rowsJson = JSON.stringify(entityRows.map(toColumnValues));
        return sql.execute(rowStatements[entity].upsertRows, [productionId, rowsJson]);
      });
      await Promise.all(writes);
    },
    async deleteByProduction(productionId) {
      for (const entity of entityNames) await sql.execute(rowStatements[entity].deleteRows, [productionId]);
    },
  };
}
