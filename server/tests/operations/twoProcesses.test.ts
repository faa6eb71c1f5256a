import { expect, test } from 'vitest';
import { buildCreate } from '../support/changes.js';
import {
  addCollaborator,
  applyChanges,
  createCompany,
  createEmail,
  getOutcome,
  readBody,
  sendRequest,
  signUp,
} from '../support/client.js';
import { startServerProcess } from '../support/serverProcess.js';
import { connectSocket, expectOnlyRemovalEvent, listenToProduction } from '../support/sockets.js';
import { createInfrastructure, setUpResource } from '../support/testServer.js';
import { buildFile, requestDownload, sendChunk } from '../support/uploads.js';

const ENVIRONMENT = { RATE_LIMIT_PER_EMAIL: '1' };

const infrastructure = setUpResource(createInfrastructure);
const first = setUpResource(() => startServerProcess(infrastructure, ENVIRONMENT));
const second = setUpResource(() => startServerProcess(infrastructure, ENVIRONMENT));

test('a change on one process reaches a socket on the other', async () => {
  const company = await createCompany(first);
  const { changeEvents } = await listenToProduction(
    await addCollaborator(second, company, 'viewer'),
    company.productionId,
  );
  const chart = buildCreate(company.productionId, 'chart');
  await applyChanges(company.owner, [chart]);
  await expect.poll(() => changeEvents.at(-1)?.entityIds).toEqual([chart.entityId]);
});

test('a removal on one process takes a socket on the other out of the room', async () => {
  const company = await createCompany(first);
  await expectOnlyRemovalEvent(company, await addCollaborator(second, company, 'editor'));
});

test('a sign-out on one process disconnects a socket on the other', async () => {
  const client = await signUp(second);
  const { socket } = await connectSocket(client);
  await readBody(sendRequest(first, 'post', '/auth/sign-out', { refreshToken: client.refreshToken }));
  await expect.poll(() => socket.connected).toBe(false);
});

test('an upload started on one process continues on the other', async () => {
  const { owner, productionId } = await createCompany(first);
  const file = buildFile(productionId);
  await readBody(sendChunk(owner, file, 0, 400));
  await readBody(sendChunk({ ...owner, url: second.url }, file, 400));
  expect(await readBody(requestDownload(owner, file))).toEqual(file.bytes);
});

test('both processes count against one rate limit', async () => {
  const body = { email: createEmail() };
  await readBody(sendRequest(first, 'post', '/auth/password-reset/request', body));
  expect(await getOutcome(sendRequest(second, 'post', '/auth/password-reset/request', body))).toBe(
    'rate_limited',
  );
});
