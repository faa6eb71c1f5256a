import { countPendingActions } from '../../src/database/pendingChanges';
import { listProductions } from '../../src/database/repositories/productions';
import { waitUntil } from '../stack/waitUntil';
import { setUpSyncTests } from './setUpSyncTests';
import { addPerformer, listNames, startEngine, waitForName } from './testEdits';

const { addDevice, addOwner, addCollaborator } = setUpSyncTests();

let owner;
let editor;
let productionId;

const getStatus = () => editor.session.syncEngine.status.getState();

async function pushOwnerEdit(name) {
  await addPerformer(owner, productionId, name);
  await owner.syncRows();
}

beforeEach(async () => {
  ({ owner, productionId } = await addOwner());
  editor = await addCollaborator(owner, productionId);
  await startEngine(editor);
});

afterEach(() => jest.useRealTimers());

test('an edit reaches a collaborator with no call to sync', async () => {
  await startEngine(owner);
  await addPerformer(owner, productionId, 'Mara');
  await expect(waitForName(editor, productionId, 'Mara')).resolves.toBe(true);
});

test('a change that arrives during a push is pulled after it', async () => {
  editor.proxy.interceptOnce('POST /sync/push', async ({ forward }) => {
    await pushOwnerEdit('During the push');
    return forward();
  });
  await addPerformer(editor, productionId, 'Pushed');
  await waitForName(editor, productionId, 'During the push');
  expect(await listNames(editor, productionId)).toEqual(['During the push', 'Pushed']);
});

test('a change that arrives during a pull causes one more pull', async () => {
  editor.proxy.interceptOnce('GET /sync', async ({ forward }) => {
    const reply = await forward();
    await pushOwnerEdit('During the pull');
    return reply;
  });
  editor.session.syncEngine.requestSync();
  await expect(waitForName(editor, productionId, 'During the pull')).resolves.toBe(true);
});

test('offline edits are pushed when the network returns', async () => {
  editor.adapters.network.setIsConnected(false);
  await addPerformer(editor, productionId, 'Offline');
  expect(getStatus().isOnline).toBe(false);

  editor.adapters.network.setIsConnected(true);

  await waitUntil('the queue is empty', async () => (await countPendingActions(editor.store)) === 0);
  await waitUntil('the status is online', () => getStatus().isOnline);
});

test('a failed push is retried', async () => {
  await startEngine(owner);
  editor.proxy.interceptOnce('POST /sync/push', async () => null);
  await addPerformer(editor, productionId, 'Retried');
  await expect(waitForName(owner, productionId, 'Retried')).resolves.toBe(true);
});

test('the status is online again once a failed push has been retried', async () => {
  editor.proxy.interceptOnce('POST /sync/push', async () => null);
  await addPerformer(editor, productionId, 'Retried');
  await waitUntil('the status is offline', () => !getStatus().isOnline);
  await expect(waitUntil('the status is online', () => getStatus().isOnline)).resolves.toBe(true);
});

test('a socket that reconnects pulls what was missed', async () => {
  editor.proxy.setBlocksWebSockets(true);
  await pushOwnerEdit('Missed');
  editor.proxy.setBlocksWebSockets(false);
  await expect(waitForName(editor, productionId, 'Missed')).resolves.toBe(true);
});

test('polls after 60 s while the socket is down', async () => {
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'] });
  editor.proxy.setBlocksWebSockets(true);
  await waitUntil('the socket is down', () => !getStatus().isRealtimeConnected);
  await editor.syncRows();
  await pushOwnerEdit('Polled');
  jest.advanceTimersByTime(60_000);
  await expect(waitForName(editor, productionId, 'Polled')).resolves.toBe(true);
});

test('the socket is closed in the background', () => {
  editor.session.syncEngine.setIsForeground(false);
  expect(getStatus().isRealtimeConnected).toBe(false);
});

test('returning to the foreground pulls what was missed', async () => {
  editor.session.syncEngine.setIsForeground(false);
  await pushOwnerEdit('Missed');
  editor.session.syncEngine.setIsForeground(true);
  await expect(waitForName(editor, productionId, 'Missed')).resolves.toBe(true);
});

test('a removal reaches a connected device', async () => {
  await owner.session.api.removeMember(productionId, editor.membershipId);
  await waitUntil('the production is wiped', async () => (await listProductions(editor.store)).length === 0);
});

test('an invitation gives a notice to a connected device', async () => {
  const invitee = await addDevice();
  await startEngine(invitee);
  await owner.session.api.inviteMember(productionId, { email: invitee.account.email, role: 'viewer' });
  await waitUntil('the notice arrives', () => invitee.notices.length > 0);
  expect(invitee.notices).toEqual([{ type: 'invitationsChanged' }]);
});
