import { afterEach, expect, test } from 'vitest';
import { buildUpdate } from '../support/changes.js';
import {
  createCompany,
  getOutcome,
  pull,
  push,
  pushForCodes,
  readBody,
  sendRequest,
} from '../support/client.js';
import { startFake } from '../support/contract.js';
import { setUpResource } from '../support/testServer.js';

const server = setUpResource(startFake);

afterEach(() => server.setFaults({}));

test('a delay outlasts a shorter client timeout', async () => {
  server.setFaults({ delayMs: 2000 });
  await expect(sendRequest(server, 'get', '/health/live').timeout(20)).rejects.toThrow('Timeout');
});

test('service_unavailable fails every request', async () => {
  server.setFaults({ failure: 'service_unavailable' });
  expect(await getOutcome(sendRequest(server, 'get', '/health/live'))).toBe('service_unavailable');
});

test.each([
  ['membership_removed', 403, null],
  ['role_read_only', 403, { fields: { title: 'Spring Musical' } }],
  ['superseded', 409, { fields: { title: 'Spring Musical' } }],
] as const)('%s answers an edit with %i', async (failure, status, row) => {
  const { owner, creation } = await createCompany(server);
  server.setFaults({ failure });
  expect((await push(owner, [buildUpdate(creation, { title: 'Renamed' })])).results).toMatchObject([
    { status, code: failure, row },
  ]);
});

test('membership_removed also shows in a pull', async () => {
  const { owner, productionId } = await createCompany(server);
  server.setFaults({ failure: 'membership_removed' });
  expect((await pull(owner)).removedProductions).toMatchObject([{ id: productionId }]);
});

test('faults are set and cleared over HTTP', async () => {
  const { owner, creation } = await createCompany(server);
  await readBody(sendRequest(server, 'post', '/fake/faults?failure=superseded'));
  expect(await pushForCodes(owner, [buildUpdate(creation, { title: 'First' })])).toEqual(['superseded']);
  await readBody(sendRequest(server, 'post', '/fake/faults'));
  expect(await pushForCodes(owner, [buildUpdate(creation, { title: 'Second' })])).toEqual(['applied']);
});
