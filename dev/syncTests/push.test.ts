import { Client } from 'pg';
import { applyUndoStep } from '../../src/database/commitAction';
import { countPendingActions } from '../../src/database/pendingChanges';
import { listRejectedActions } from '../../src/database/rejectedChanges';
import { listRemovalNotices } from '../../src/database/removalNotices';
import {
  createProduction,
  deleteProduction,
  listProductions,
  updateProduction,
} from '../../src/database/repositories/productions';
import { countRows } from '../../src/database/visibleRows';
import { waitUntil } from '../stack/waitUntil';
import { dropResponse } from '../testing/faultProxy';
import { setUpSyncTests } from './setUpSyncTests';
import {
  addLongStrokes,
  addPerformer,
  buildPerformer,
  buildPerformers,
  listNames,
  renamePerformer,
} from './testEdits';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const { getBackend, addDevice, addOwner, addCollaborator } = setUpSyncTests();

let owner;
let productionId;

beforeEach(async () => {
  ({ owner, productionId } = await addOwner());
});

async function sharePerformer() {
  const performerId = await addPerformer(owner, productionId, 'Mara');
  await owner.syncRows();
  return { performerId, editor: await addCollaborator(owner, productionId) };
}

test("the retry of a push whose response was lost does not overwrite a collaborator's later edit", async () => {
  const { performerId, editor } = await sharePerformer();
  // A clock that runs ahead would let the retry win by timestamp.
  owner.clockOffsetMs = YEAR_MS;
  await renamePerformer(owner, productionId, performerId, 'First');
  owner.proxy.interceptOnce('POST /sync/push', dropResponse);
  await expect(owner.syncRows()).rejects.toMatchObject({ code: 'no_response' });
  await editor.syncRows();
  await renamePerformer(editor, productionId, performerId, 'Second');
  await editor.syncRows();

  await owner.syncRows();

  expect(await listNames(owner, productionId)).toEqual(['Second']);
});

test('an invalid change among 499 good ones blocks none of them', async () => {
  const changes = buildPerformers(499);
  changes.splice(250, 0, buildPerformer('Half a pair \ud83c'));
  for (const change of changes) await owner.commitChanges(productionId, change);

  await owner.syncRows();

  const otherDevice = await addDevice({ account: owner.account });
  await otherDevice.syncRows();
  expect(await listNames(otherDevice, productionId)).toHaveLength(499);
  expect(await listNames(owner, productionId)).toHaveLength(499);
  expect(await listRejectedActions(owner.store, productionId)).toMatchObject([{ code: 'invalid_change' }]);
});

test('a push that loses its PostgreSQL connection is applied once by the retry', async () => {
  const { databaseUrl } = getBackend();
  await owner.commitChanges(productionId, ...buildPerformers(50));
  // The lock holds the push after it has written its rows and before it commits.
  const blocker = new Client(databaseUrl);
  await blocker.connect();
  await blocker.query('BEGIN; LOCK TABLE commits IN SHARE MODE');
  const failure = owner.syncRows().catch((error) => error);
  await waitUntil('the push waits for the lock', async () => {
    return (
      await blocker.query(
        "SELECT FROM pg_locks WHERE NOT granted AND relation = 'commits'::regclass AND pg_backend_pid() = ANY(pg_blocking_pids(pid))",
      )
    ).rowCount;
  });
  await blocker.query(
    'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()',
  );
  await blocker.end();
  expect(await failure).toMatchObject({ code: 'service_unavailable' });
  expect(await countPendingActions(owner.store)).toBe(1);

  await owner.syncRows();

  const otherDevice = await addDevice({ account: owner.account });
  await otherDevice.syncRows();
  expect(await listNames(otherDevice, productionId)).toHaveLength(50);
});

test('a superseded edit takes the server value and keeps its text in "Not saved"', async () => {
  const { performerId, editor } = await sharePerformer();
  await renamePerformer(editor, productionId, performerId, 'Earlier');
  owner.clockOffsetMs = 1000;
  await renamePerformer(owner, productionId, performerId, 'Later');
  await owner.syncRows();

  await editor.syncRows();

  expect(await listNames(editor, productionId)).toEqual(['Later']);
  expect(await listRejectedActions(editor.store, productionId)).toMatchObject([
    { code: 'superseded', entity: 'performer', texts: ['Earlier'], isSeen: false },
  ]);
});

test('a device does not pull the rows that it has just pushed', async () => {
  const pulledTables = [];
  owner.proxy.interceptOnce('GET /sync', async ({ forward, headers }) => {
    delete headers['accept-encoding'];
    const reply = await forward();
    pulledTables.push(JSON.parse(reply.body.toString()).productions[0].tables);
    return reply;
  });
  await addPerformer(owner, productionId, 'Mara');
  await owner.syncRows();
  expect(pulledTables).toEqual([[]]);
});

test("a push does not move the cursor past a collaborator's change", async () => {
  const editor = await addCollaborator(owner, productionId);
  await owner.syncRows();
  await addPerformer(editor, productionId, 'Earlier');
  await editor.syncRows();
  await addPerformer(owner, productionId, 'Later');
  await owner.syncRows();
  expect(await listNames(owner, productionId)).toEqual(['Earlier', 'Later']);
});

test('a delete beats a later edit', async () => {
  const { performerId, editor } = await sharePerformer();
  await owner.commitChanges(productionId, { entity: 'performer', id: performerId, op: 'delete' });
  await owner.syncRows();
  await renamePerformer(editor, productionId, performerId, 'Edited');

  await editor.syncRows();

  expect(await listNames(editor, productionId)).toEqual([]);
  expect(editor.notices).toEqual([
    { type: 'actionRejected', productionId, code: 'entity_deleted', entity: 'performer' },
  ]);
});

test('an action that is rejected over two batches gives one notice', async () => {
  await owner.commitChanges(productionId, ...Array.from({ length: 501 }, () => buildPerformer('')));
  await owner.syncRows();
  expect(owner.notices).toHaveLength(1);
});

test('undo passes over a create that the server rejected', async () => {
  await addPerformer(owner, productionId, '');
  await owner.syncRows();
  await applyUndoStep(owner.store, productionId, 'charts', 'undo');
  expect(owner.store.undoHistory.hasStep(productionId, 'charts', 'undo')).toBe(false);
});

test('an edit made during a push stays on top of the pushed row', async () => {
  const performerId = await addPerformer(owner, productionId, 'Pushed');
  owner.proxy.interceptOnce('POST /sync/push', async ({ forward }) => {
    await renamePerformer(owner, productionId, performerId, 'Typed meanwhile');
    owner.proxy.interceptOnce('POST /sync/push', async () => null);
    return forward();
  });
  await expect(owner.syncRows()).rejects.toMatchObject({ code: 'no_response' });
  expect(await listNames(owner, productionId)).toEqual(['Typed meanwhile']);
});

test('a queue over 2 MB is pushed in several requests', async () => {
  await addLongStrokes(owner, productionId, 40);
  await owner.syncRows();
  expect(await countPendingActions(owner.store)).toBe(0);
});

test('a push that times out is retried with half the changes', async () => {
  const device = await addDevice({ account: owner.account, timeoutMs: 3000 });
  await device.syncRows();
  await device.commitChanges(productionId, ...buildPerformers(100));
  device.proxy.interceptOnce('POST /sync/push', () => new Promise(() => {}));
  await expect(device.syncRows()).rejects.toMatchObject({ code: 'timeout' });
  let changeCount;
  device.proxy.interceptOnce('POST /sync/push', ({ body, forward }) => {
    changeCount = JSON.parse(body).changes.length;
    return forward();
  });

  await device.syncRows();

  expect(changeCount).toBe(50);
});

test('a device whose clock is a year behind learns the offset and wins with a later edit', async () => {
  const { performerId, editor } = await sharePerformer();
  editor.clockOffsetMs = -YEAR_MS;
  await editor.syncRows();
  await renamePerformer(owner, productionId, performerId, 'Earlier');
  await owner.syncRows();
  editor.clockOffsetMs += 60_000;
  await renamePerformer(editor, productionId, performerId, 'Later');
  await editor.syncRows();
  expect(await listNames(editor, productionId)).toEqual(['Later']);
});

test('a queued delete of a production reaches the server', async () => {
  const editor = await addCollaborator(owner, productionId);
  await addPerformer(owner, productionId, 'Mara');
  await deleteProduction(owner.store, productionId);
  await owner.syncRows();
  await editor.syncRows();
  expect(await listRemovalNotices(editor.store)).toMatchObject([{ code: 'production_deleted' }]);
});

test('the owner who deletes a production gets no notice', async () => {
  await addPerformer(owner, productionId, 'Mara');
  await deleteProduction(owner.store, productionId);
  await owner.syncRows();
  expect(owner.notices).toEqual([]);
});

describe('a production whose create is rejected', () => {
  let rejectedId;

  beforeEach(async () => {
    rejectedId = await createProduction(owner.store, { title: 'x'.repeat(121), venueNote: '', unit: 'm' });
    await addPerformer(owner, rejectedId, 'Kept');
    await addPerformer(owner, productionId, 'Behind it');
    await owner.syncRows();
  });

  test('keeps its content on the device', async () => {
    expect(await listProductions(owner.store)).toHaveLength(2);
    expect(await countRows(owner.store, 'performer', rejectedId)).toBe(1);
  });

  test('is listed in "Not saved" once', async () => {
    await owner.syncRows();
    expect(await listRejectedActions(owner.store, rejectedId)).toMatchObject([{ changeCount: 1 }]);
  });

  test('does not block the changes of other productions', async () => {
    expect(await countPendingActions(owner.store, productionId)).toBe(0);
  });

  test('syncs once an edit has corrected it', async () => {
    await updateProduction(owner.store, rejectedId, { title: 'Short' });
    await owner.syncRows();
    expect(await countPendingActions(owner.store)).toBe(0);
  });
});
