import { ENTITY_NAMES, ENTITY_TABLES } from './entityTables';
import type { SqlReader, Transaction } from './LocalStore';
import { ALL_DATA_TOPIC } from './topics';

const DEVICE_TABLE_NAMES = ['pending_changes', 'rejected_changes', 'sync_states', 'files', 'settings'];

/** Includes productions whose delete is queued. */
export async function listStoredProductionIds(reader: SqlReader): Promise<string[]> {
  const records = await reader.query<{ id: string }>(
    'SELECT id FROM productions UNION SELECT production_id FROM sync_states',
    [],
  );
  return records.map((record) => record.id);
}

export async function deleteProductionData(transaction: Transaction, productionId: string): Promise<void> {
  const entityTableNames = ENTITY_NAMES.map((entity) => ENTITY_TABLES[entity].name);
  for (const tableName of [...entityTableNames, ...DEVICE_TABLE_NAMES]) {
    await transaction.run(`DELETE FROM ${tableName} WHERE production_id = ?`, [productionId]);
  }
  transaction.markChanged(productionId, ALL_DATA_TOPIC);
}
