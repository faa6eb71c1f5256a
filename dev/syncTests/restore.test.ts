import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { countPendingActions } from '../../src/database/pendingChanges';
import { createProduction } from '../../src/database/repositories/productions';
import { getSyncSummary } from '../../src/database/syncSummaries';
import { readProductionRows } from '../testing/readProductionRows';
import { createTemporaryDirectory } from '../testing/temporaryDirectories';
import { addMember } from '../testing/testAccounts';
import { setUpSyncTests } from './setUpSyncTests';
import { addLongStrokes, addPerformer, addScript, listNames, renamePerformer } from './testEdits';

const runProgram = promisify(execFile);
const backupPath = join(createTemporaryDirectory(), 'backup.dump');
const { getBackend, addDevice, addOwner, addCollaborator } = setUpSyncTests();

let owner;
let editor;
let viewer;
let productionId;
let performerId;

beforeEach(async () => {
  ({ owner, productionId } = await addOwner());
  performerId = await addPerformer(owner, productionId, 'Yesterday');
  await owner.syncRows();
  editor = await addCollaborator(owner, productionId);
  viewer = await addCollaborator(owner, productionId, 'viewer');
  await saveBackup();
});

function saveBackup() {
  return runProgram('pg_dump', ['--format=custom', `--file=${backupPath}`, getBackend().databaseUrl]);
}

function restoreBackup() {
  const options = ['--clean', '--single-transaction', `--dbname=${getBackend().databaseUrl}`];
  return runProgram('pg_restore', [...options, backupPath]);
}

/** Returns a device that has only what the server has. */
async function pullToNewDevice() {
  const device = await addDevice({ account: owner.account });
  await device.syncRowsAndFiles();
  return device;
}

async function readContent({ store }) {
  const rows = Object.entries(await readProductionRows(store, productionId));
  return Object.fromEntries(rows.map(([key, { fields, isDeleted }]) => [key, { fields, isDeleted }]));
}

test("a device gives a server that returns to yesterday's backup everything that it lost", async () => {
  await renamePerformer(owner, productionId, performerId, 'Today');
  const deletedId = await addPerformer(owner, productionId, 'Deleted');
  await owner.commitChanges(productionId, { entity: 'performer', id: deletedId, op: 'delete' });
  await addLongStrokes(owner, productionId, 2);
  await addScript(owner, productionId);
  await owner.syncRowsAndFiles();
  await addPerformer(owner, productionId, 'Still queued');
  const expectedContent = await readContent(owner);
  await restoreBackup();

  await owner.syncRowsAndFiles();

  const newDevice = await pullToNewDevice();
  expect(await readContent(newDevice)).toEqual(expectedContent);
  expect(await getSyncSummary(newDevice.store, productionId)).toMatchObject({ isReadyOffline: true });
  expect(owner.notices).toEqual([]);
});

test('an edit that was pushed but never pulled is repaired too', async () => {
  await renamePerformer(editor, productionId, performerId, 'Today');
  editor.proxy.interceptOnce('GET /sync', async () => null);
  await expect(editor.syncRows()).rejects.toMatchObject({ code: 'no_response' });
  await restoreBackup();
  await editor.syncRows();
  expect(await listNames(await pullToNewDevice(), productionId)).toEqual(['Today']);
});

test('a repair does not overwrite an edit made after the restore', async () => {
  await renamePerformer(owner, productionId, performerId, 'Before the restore');
  await owner.syncRows();
  await restoreBackup();
  await renamePerformer(editor, productionId, performerId, 'After the restore');
  await editor.syncRows();
  await owner.syncRows();
  expect(await listNames(owner, productionId)).toEqual(['After the restore']);
});

test('the later of two repairs wins, even if it arrives first', async () => {
  await renamePerformer(owner, productionId, performerId, 'Morning');
  await owner.syncRows();
  await editor.syncRows();
  await renamePerformer(editor, productionId, performerId, 'Evening');
  await editor.syncRows();
  // A queued edit of another field must not lend its timestamp to the older name.
  await owner.commitChanges(productionId, {
    entity: 'performer',
    id: performerId,
    op: 'update',
    fields: { label: 'Q' },
  });
  await restoreBackup();

  await editor.syncRows();
  await owner.syncRows();

  expect(await listNames(owner, productionId)).toEqual(['Evening']);
});

test("a viewer takes the server's state", async () => {
  await addPerformer(owner, productionId, 'Today');
  await owner.syncRows();
  await viewer.syncRows();
  await restoreBackup();
  await viewer.syncRows();
  expect(await listNames(viewer, productionId)).toEqual(['Yesterday']);
});

describe('a production that the backup lacks', () => {
  beforeEach(async () => {
    productionId = await createProduction(owner.store, { title: 'New today', venueNote: '', unit: 'm' });
    await addScript(owner, productionId);
    await owner.syncRowsAndFiles();
    await addMember(owner.session, editor.manager, productionId, 'editor');
    await editor.syncRows();
    await addPerformer(editor, productionId, 'Queued');
    await restoreBackup();
  });

  test('is recreated by its owner', async () => {
    const expectedContent = await readContent(owner);
    await owner.syncRows();
    expect(await readContent(await pullToNewDevice())).toEqual(expectedContent);
  });

  test("stays on an editor's device with its queue", async () => {
    await editor.syncRows();
    expect(await listNames(editor, productionId)).toEqual(['Queued']);
    expect(await countPendingActions(editor.store)).toBe(1);
  });

  test("takes the editor's queue once the editor is invited again", async () => {
    await owner.syncRows();
    await addMember(owner.session, editor.manager, productionId, 'editor');
    await editor.syncRows();
    expect(await listNames(await pullToNewDevice(), productionId)).toEqual(['Queued']);
  });
});
