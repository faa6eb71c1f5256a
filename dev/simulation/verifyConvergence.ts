import assert from 'node:assert/strict';
import { listPendingDownloads, listPendingUploads } from '../../src/database/fileRecords';
import { countPendingActions } from '../../src/database/pendingChanges';
import type { StoredRow } from '../../src/database/storedRows';
import { getRole, listMembers } from '../../src/database/syncStates';
import { readProductionRows } from '../testing/readProductionRows';
import type { TestDevice } from '../testing/TestDevice';

/**
 * Checks that each member's device equals `observer`, which has pulled once and edited nothing, and
 * that the other devices hold no row. Returns the observer's rows.
 */
export async function verifyConvergence(
  observer: TestDevice,
  devices: TestDevice[],
  productionId: string,
): Promise<Record<string, StoredRow>> {
  const serverRows = await readProductionRows(observer.store, productionId);
  const members = await listMembers(observer.store, productionId);
  for (const [deviceIndex, { store, session }] of devices.entries()) {
    const member = members.find(({ userId }) => userId === session.userId);
    assert.equal(await countPendingActions(store), 0, `device ${deviceIndex} has pending actions`);
    assert.deepEqual(await readProductionRows(store, productionId), member ? serverRows : {});
    if (!member) continue;
    assert.equal(await getRole(store, productionId), member.role);
    assert.deepEqual(await listMembers(store, productionId), members);
    assert.deepEqual([...(await listPendingUploads(store)), ...(await listPendingDownloads(store))], []);
  }
  return serverRows;
}
