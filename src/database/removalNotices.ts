import type { RemovalCode } from '../api/types';
import { createId } from '../domain/ids';
import type { LocalStore, SqlReader, Transaction } from './LocalStore';
import { ACCOUNT_SCOPE, readSetting, writeSetting } from './settings';

export const REMOVAL_NOTICES_KEY = 'removalNotices';

/** The record of a production that was wiped from the device, kept until the user dismisses it. */
export interface RemovalNotice {
  id: string;
  productionId: string;
  code: RemovalCode;
  title: string;
  unsavedActionCount: number;
}

/** Newest first. */
export async function listRemovalNotices(reader: SqlReader): Promise<RemovalNotice[]> {
  return (await readSetting<RemovalNotice[]>(reader, ACCOUNT_SCOPE, REMOVAL_NOTICES_KEY)) ?? [];
}

export async function addRemovalNotice(
  transaction: Transaction,
  notice: Omit<RemovalNotice, 'id'>,
): Promise<void> {
  const notices = [{ id: createId(), ...notice }, ...(await listRemovalNotices(transaction))];
  await writeSetting(transaction, ACCOUNT_SCOPE, REMOVAL_NOTICES_KEY, notices);
}

export function dismissRemovalNotice(store: LocalStore, noticeId: string): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const notices = (await listRemovalNotices(transaction)).filter(({ id }) => id !== noticeId);
    await writeSetting(transaction, ACCOUNT_SCOPE, REMOVAL_NOTICES_KEY, notices);
  });
}
