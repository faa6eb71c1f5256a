import { ReadOnlyError } from '../../src/database/commitAction';
import { countPendingActions } from '../../src/database/pendingChanges';
import { listRejectedActions } from '../../src/database/rejectedChanges';
import { listRemovalNotices } from '../../src/database/removalNotices';
import { listProductions } from '../../src/database/repositories/productions';
import { getRole } from '../../src/database/syncStates';
import { addMember } from '../testing/testAccounts';
import { setUpSyncTests } from './setUpSyncTests';
import { addPerformer, addScript, listNames, renamePerformer, startEngine } from './testEdits';

const { addOwner, addCollaborator } = setUpSyncTests();

let owner;
let editor;
let productionId;
let performerId;

beforeEach(async () => {
  ({ owner, productionId } = await addOwner());
  performerId = await addPerformer(owner, productionId, 'Mara');
  await owner.syncRows();
  editor = await addCollaborator(owner, productionId);
});

const removeEditor = () => owner.session.api.removeMember(productionId, editor.membershipId);
const demoteEditor = () => owner.session.api.changeMemberRole(productionId, editor.membershipId, 'viewer');

test('an editor who is removed and invited again between syncs loses no edit', async () => {
  await addPerformer(editor, productionId, 'Queued');
  await removeEditor();
  await addPerformer(owner, productionId, 'Added meanwhile');
  await owner.syncRows();
  await addMember(owner.session, editor.manager, productionId, 'editor');

  await editor.syncRows();
  await owner.syncRows();

  expect(await listNames(editor, productionId)).toEqual(['Added meanwhile', 'Mara', 'Queued']);
  expect(await listNames(owner, productionId)).toEqual(['Added meanwhile', 'Mara', 'Queued']);
});

test('an editor who is invited again after a wipe pulls everything', async () => {
  await removeEditor();
  await editor.syncRows();
  await addMember(owner.session, editor.manager, productionId, 'editor');
  await editor.syncRows();
  expect(await listNames(editor, productionId)).toEqual(['Mara']);
});

test('an editor who is demoted with edits queued keeps the production, and finds them in "Not saved"', async () => {
  await renamePerformer(editor, productionId, performerId, 'Renamed');
  await addPerformer(editor, productionId, 'Added');
  await demoteEditor();

  await editor.syncRows();

  expect(await listNames(editor, productionId)).toEqual(['Mara']);
  expect(await listRejectedActions(editor.store, productionId)).toMatchObject([
    { code: 'role_read_only', texts: ['Added', 'P'] },
    { code: 'role_read_only', texts: ['Renamed'] },
  ]);
});

test('a role change gives a notice', async () => {
  await demoteEditor();
  await editor.syncRows();
  expect(editor.notices).toEqual([
    { type: 'roleChanged', productionId, title: 'Spring Musical', role: 'viewer' },
  ]);
});

test("a viewer's edit is refused on the device", async () => {
  await demoteEditor();
  await editor.syncRows();
  await expect(addPerformer(editor, productionId, 'Added')).rejects.toThrow(ReadOnlyError);
});

test('a transfer of ownership changes the role on both devices', async () => {
  await owner.session.api.transferOwnership(productionId, editor.membershipId);
  await Promise.all([owner.syncRows(), editor.syncRows()]);
  expect([await getRole(owner.store, productionId), await getRole(editor.store, productionId)]).toEqual([
    'editor',
    'owner',
  ]);
});

test('a removal wipes the production and counts the unsaved actions', async () => {
  await addPerformer(editor, productionId, 'First');
  await addPerformer(editor, productionId, 'Second');
  await removeEditor();

  await editor.syncRows();

  expect(await listProductions(editor.store)).toEqual([]);
  expect(await countPendingActions(editor.store)).toBe(0);
  expect(await listRemovalNotices(editor.store)).toEqual([
    {
      id: expect.any(String),
      productionId,
      code: 'membership_removed',
      title: 'Spring Musical',
      unsavedActionCount: 2,
    },
  ]);
});

test('an edit after a wipe is refused on the device', async () => {
  await removeEditor();
  await editor.syncRows();
  await expect(addPerformer(editor, productionId, 'Added')).rejects.toThrow('not on this device');
});

test('a removal deletes the files and the cached pages', async () => {
  const { fileStorage } = editor.adapters;
  const { files } = editor.session;
  const { fileKey } = await addScript(editor, productionId);
  const paths = [files.getPath(productionId, fileKey), `${files.getCacheDirectory(productionId)}/page.jpg`];
  await fileStorage.write(paths[1], 'image');
  await removeEditor();

  await editor.syncRows();

  expect(await Promise.all(paths.map(fileStorage.getSize))).toEqual([null, null]);
});

test('leaving removes the production without a notice of a wipe', async () => {
  await startEngine(editor);
  await editor.session.syncEngine.leaveProduction(productionId);
  await editor.syncRows();
  expect(await listProductions(editor.store)).toEqual([]);
  expect(await listRemovalNotices(editor.store)).toEqual([]);
});
