import { waitUntil } from '../stack/waitUntil';
import { setUpSyncTests } from './setUpSyncTests';
import { startEngine } from './testEdits';

const { getBackend, addOwner } = setUpSyncTests({ ACCESS_TOKEN_LIFETIME_SECONDS: '5' });

test('the socket connects although the stored access token has expired', async () => {
  const { owner } = await addOwner();
  let authorization;
  owner.proxy.interceptOnce('GET /sync', ({ headers, forward }) => {
    ({ authorization } = headers);
    return forward();
  });
  await owner.syncRows();
  await waitUntil('the access token has expired', async () => {
    return (await fetch(`${getBackend().url}/account`, { headers: { authorization } })).status === 401;
  });

  await startEngine(owner);

  expect(owner.session.syncEngine.status.getState().isRealtimeConnected).toBe(true);
});
