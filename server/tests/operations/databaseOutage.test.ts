import { expect, onTestFinished, test } from 'vitest';
import { buildCreate } from '../support/changes.js';
import { applyChanges, createCompany, getOutcome, pullRow, sendRequest } from '../support/client.js';
import { connectSocket, listenToProduction } from '../support/sockets.js';
import { startBlockedPush, setConnectionsAllowed, terminateConnections } from '../support/testDatabase.js';
import { startRealServer } from '../support/testServer.js';

async function startServer(): ReturnType<typeof startRealServer> {
  const server = await startRealServer();
  onTestFinished(() => server.close());
  return server;
}

test('a push that loses its connection answers 503, stores nothing, and can be retried', async () => {
  const server = await startServer();
  const { owner, productionId } = await createCompany(server);
  const chart = buildCreate(productionId, 'chart');
  const body = { deviceId: owner.deviceId, cursor: '', changes: [chart] };
  const blockedPush = await startBlockedPush(server.database, () =>
    getOutcome(sendRequest(owner, 'post', '/sync/push', body)),
  );

  await server.database.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );

  expect(await blockedPush.result).toBe('service_unavailable');
  await blockedPush.unblock();
  expect(await pullRow(owner, chart)).toBeUndefined();
  await applyChanges(owner, [chart]);
  expect(await pullRow(owner, chart)).toBeDefined();
});

test('during an outage the server is live but not ready, and afterwards ready again', async () => {
  const server = await startServer();
  await setConnectionsAllowed(server.database, false);
  await terminateConnections(server.database);
  expect(await getOutcome(sendRequest(server, 'get', '/health/live'))).toBe('ok');
  expect(await getOutcome(sendRequest(server, 'get', '/health/ready'))).toBe('service_unavailable');

  await setConnectionsAllowed(server.database, true);
  expect(await getOutcome(sendRequest(server, 'get', '/health/ready'))).toBe('ok');
});

test('an outage is not reported as a revoked session', async () => {
  const server = await startServer();
  const { owner } = await createCompany(server);
  await setConnectionsAllowed(server.database, false);
  await terminateConnections(server.database);
  expect(await getOutcome(sendRequest(owner, 'get', '/sync'))).toBe('service_unavailable');
  await expect(connectSocket(owner)).rejects.toThrow('service_unavailable');
});

test('after each lost connection the sockets are dropped, and events flow again', async () => {
  const server = await startServer();
  const { owner, productionId } = await createCompany(server);
  // The relay's pool has two connections, so a third round fails if a dead one is kept.
  for (let round = 0; round < 3; round++) {
    const { socket, changeEvents } = await listenToProduction(owner, productionId);
    const chart = buildCreate(productionId, 'chart');
    await applyChanges(owner, [chart]);
    await expect.poll(() => changeEvents.at(-1)?.entityIds).toEqual([chart.entityId]);
    await terminateConnections(server.database);
    await expect.poll(() => socket.connected).toBe(false);
  }
});
