import { countPendingActions } from '../../src/database/pendingChanges';
import { listProductions } from '../../src/database/repositories/productions';
import { waitForMailedCode } from '../stack/mailbox';
import { waitUntil } from '../stack/waitUntil';
import { dropResponse } from '../testing/faultProxy';
import { setUpSyncTests } from './setUpSyncTests';
import { addPerformer, addScript, listNames } from './testEdits';

const { getBackend, addDevice, addOwner } = setUpSyncTests();

let owner;
let productionId;

beforeEach(async () => {
  ({ owner, productionId } = await addOwner());
});

const getState = () => owner.manager.state.getState();

const UNAUTHORIZED_REPLY = {
  status: 401,
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify({ code: 'unauthorized', message: 'The access token is expired' }),
};

/** Answers as the server does to an expired access token. */
function expireAccessToken(...routes) {
  for (const route of routes) owner.proxy.interceptOnce(route, async () => UNAUTHORIZED_REPLY);
}

/** Resets the password on another device, which revokes this device's session. */
async function revokeSession() {
  const { manager } = await addDevice();
  const { email, password } = owner.account;
  await manager.requestPasswordReset(email);
  const code = await waitForMailedCode(getBackend().mailboxUrl, email, /reset/i);
  await manager.confirmPasswordReset({ email, code, password });
  await expect(owner.syncRows()).rejects.toMatchObject({ code: 'unauthorized' });
}

test('the app opens with no network after one sign-in', async () => {
  owner.proxy.setInterceptor(async () => null);
  await owner.restartApp();
  expect(await listProductions(owner.store)).toHaveLength(1);
});

test('a lost refresh response signs nobody out', async () => {
  expireAccessToken('GET /sync');
  owner.proxy.interceptOnce('POST /auth/refresh', dropResponse);
  await expect(owner.syncRows()).rejects.toMatchObject({ code: 'no_response' });
  await owner.restartApp();

  expireAccessToken('GET /sync');
  await owner.syncRows();

  expect(getState()).toMatchObject({ status: 'signedIn', isAuthenticationExpired: false });
});

test('requests that fail together share one refresh', async () => {
  let refreshCount = 0;
  const failedRoutes = ['GET /sync', 'GET /account', 'GET /invitations'];
  owner.proxy.setInterceptor(async ({ route, forward }) => {
    if (failedRoutes.includes(route)) {
      failedRoutes.splice(failedRoutes.indexOf(route), 1);
      return UNAUTHORIZED_REPLY;
    }
    if (route === 'POST /auth/refresh') refreshCount++;
    await waitUntil('every request has failed', () => failedRoutes.length === 0);
    return forward();
  });
  await Promise.all([owner.syncRows(), owner.session.api.getAccount(), owner.session.api.listInvitations()]);
  expect(refreshCount).toBe(1);
});

test('a revoked session asks for sign-in and keeps the queue', async () => {
  await addPerformer(owner, productionId, 'Queued');
  await revokeSession();
  expect(getState()).toMatchObject({ status: 'signedIn', isAuthenticationExpired: true });
  expect(await countPendingActions(owner.store)).toBe(1);
});

test('signing in again sends the queue of the same open session', async () => {
  const { session } = owner;
  await addPerformer(owner, productionId, 'Queued');
  await revokeSession();
  session.syncEngine.start();

  await owner.manager.signIn(owner.account);

  expect(getState().isAuthenticationExpired).toBe(false);
  await waitUntil('the queue is empty', async () => (await countPendingActions(session.store)) === 0);
});

test("another account that signs in neither sees nor sends the first account's queue", async () => {
  const { account: otherAccount } = await addDevice();
  await addPerformer(owner, productionId, 'Queued');
  await revokeSession();
  const routes = [];
  owner.proxy.setInterceptor(({ route, forward }) => {
    routes.push(route);
    return forward();
  });

  await owner.manager.signIn(otherAccount);
  await owner.syncRows();

  expect(await listProductions(owner.store)).toEqual([]);
  expect(routes).not.toContain('POST /sync/push');
  await owner.manager.signIn(owner.account);
  expect(await countPendingActions(owner.store)).toBe(1);
});

test('signing out offline removes the rows and the files', async () => {
  await addPerformer(owner, productionId, 'Discarded');
  const { fileKey } = await addScript(owner, productionId);
  const path = owner.session.files.getPath(productionId, fileKey);
  owner.proxy.setInterceptor(async () => null);

  await owner.manager.signOut();

  expect(await owner.adapters.fileStorage.getSize(path)).toBeNull();
  owner.proxy.setInterceptor(null);
  await owner.manager.signIn(owner.account);
  expect(await listNames(owner, productionId)).toEqual([]);
});

test('the app stays signed out after a restart', async () => {
  await owner.manager.signOut();
  await owner.restartApp();
  expect(getState().status).toBe('signedOut');
});

test('a new display name outlives a restart', async () => {
  await owner.manager.updateDisplayName('Mara');
  await owner.restartApp();
  expect(getState().user.displayName).toBe('Mara');
});

test('deleting the account signs out', async () => {
  await owner.manager.deleteAccount(owner.account.password);
  expect(getState().status).toBe('signedOut');
});

test('a wrong password deletes nothing', async () => {
  await expect(owner.manager.deleteAccount('not the password')).rejects.toMatchObject({
    code: 'wrong_password',
  });
  expect(await listProductions(owner.store)).toHaveLength(1);
});
