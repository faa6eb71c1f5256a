import type { SqlReader, Transaction } from './LocalStore';

/** The `productionId` of a setting that belongs to the whole account. */
export const ACCOUNT_SCOPE = '';

/** Milliseconds to add to the device's time to get the server's. */
export const SERVER_CLOCK_OFFSET_KEY = 'serverClockOffset';

export function getSettingTopic(key: string): string {
  return `setting:${key}`;
}

/** Settings stay on this device and are never synced. Returns null if `key` is not set. */
export async function readSetting<Value>(
  reader: SqlReader,
  productionId: string,
  key: string,
): Promise<Value | null> {
  const [row] = await reader.query<{ value: string }>(
    'SELECT value FROM settings WHERE production_id = ? AND key = ?',
    [productionId, key],
  );
  return row ? (JSON.parse(row.value) as Value) : null;
}

export async function writeSetting(
  transaction: Transaction,
  productionId: string,
  key: string,
  value: unknown,
): Promise<void> {
  await transaction.run('INSERT OR REPLACE INTO settings (production_id, key, value) VALUES (?, ?, ?)', [
    productionId,
    key,
    JSON.stringify(value),
  ]);
  transaction.markChanged(productionId, getSettingTopic(key));
}
