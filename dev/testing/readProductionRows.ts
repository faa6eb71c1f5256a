import { ENTITY_NAMES } from '../../src/database/entityTables';
import type { SqlReader } from '../../src/database/LocalStore';
import { readStoredRows, type StoredRow } from '../../src/database/storedRows';

/** Returns every stored row, deleted ones included, keyed by `<entity>:<id>`. */
export async function readProductionRows(
  reader: SqlReader,
  productionId: string,
): Promise<Record<string, StoredRow>> {
  const rows: Record<string, StoredRow> = {};
  for (const entity of ENTITY_NAMES) {
    for (const row of await readStoredRows(reader, entity, productionId)) rows[`${entity}:${row.id}`] = row;
  }
  return rows;
}
