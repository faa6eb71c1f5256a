import { entities, entityNames, listFieldNames } from '../merge/entities.js';
import type { EntityName } from '../schemas/entityFields.js';
import { buildLookupById } from './sql.js';

/** `version > 0` selects the partial index on versions. */
const VERSION_RANGE_CONDITION = 'production_id = $1 AND version > $2 AND version <= $3 AND version > 0';

/** The SQL of one entity. Its identifiers come from the entity table, never from a request. */
interface RowStatements {
  fieldNames: string[];
  columnsByFieldName: Map<string, string>;
  /** Selects id, version, updated_at, is_deleted, the fields and field_stamps of production $1. */
  selectRows: string;
  /** Selects those of `selectRows` whose id is in the array $2. */
  selectRowsById: string;
  /** Selects the tuples of production $1 with a version in ($2, $3]. */
  selectTuples: string;
  /** Writes the JSON array $2, whose keys are column names, to production $1. */
  upsertRows: string;
  deleteRows: string;
}

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function buildStatements(entity: EntityName): RowStatements {
  const { table } = entities[entity];
  const fieldNames = listFieldNames(entity);
  const columnsByFieldName = new Map(fieldNames.map((name) => [name, toSnakeCase(name)]));
  const tupleColumns = ['id', 'version', 'updated_at', 'is_deleted', ...columnsByFieldName.values()];
  const writtenColumns = [...tupleColumns, 'field_stamps', 'byte_count'];
  const assignments = writtenColumns.slice(1).map((column) => `${column} = excluded.${column}`);
  const selectRows = `SELECT ${tupleColumns.join()}, field_stamps FROM ${table} WHERE production_id = $1`;
  return {
    fieldNames,
    columnsByFieldName,
    selectRows,
    selectRowsById: buildLookupById(selectRows),
    selectTuples: `
      SELECT ${tupleColumns.join()} FROM ${table}
      WHERE ${VERSION_RANGE_CONDITION} ORDER BY version`,
    upsertRows: `
      INSERT INTO ${table} (production_id, ${writtenColumns.join()})
      SELECT $1, ${writtenColumns.join()} FROM json_populate_recordset(NULL::${table}, $2)
      ON CONFLICT (production_id, id) DO UPDATE SET ${assignments.join()}`,
    deleteRows: `DELETE FROM ${table} WHERE production_id = $1`,
  };
}

export const rowStatements = Object.fromEntries(
  entityNames.map((entity) => [entity, buildStatements(entity)]),
) as Record<EntityName, RowStatements>;

export const SELECT_ROW_SIZES = `${entityNames
  .map(
    (entity) => `
      SELECT '${entity}' AS entity, version, byte_count AS "byteCount" FROM ${entities[entity].table}
      WHERE ${VERSION_RANGE_CONDITION}`,
  )
  .join(' UNION ALL')} ORDER BY version`;
