import type { LocalStore } from '../database/LocalStore';
import { ACCOUNT_SCOPE, readSetting, SERVER_CLOCK_OFFSET_KEY, writeSetting } from '../database/settings';

/** Latency makes each measurement differ a little, which is not worth a write. */
const TOLERANCE_MS = 500;

/** Call it as soon as the response that carries `serverTime` has arrived. */
export async function updateClockOffset(store: LocalStore, serverTime: number): Promise<void> {
  const offset = serverTime - store.getDeviceTime();
  const storedOffset = await readSetting<number>(store, ACCOUNT_SCOPE, SERVER_CLOCK_OFFSET_KEY);
  if (Math.abs(offset - (storedOffset ?? 0)) <= TOLERANCE_MS) return;
  await store.runTransaction((transaction) =>
    writeSetting(transaction, ACCOUNT_SCOPE, SERVER_CLOCK_OFFSET_KEY, offset),
  );
}
