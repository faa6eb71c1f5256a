import { expect, test } from 'vitest';
import { buildCreate } from '../support/changes.js';
import {
  addCollaborator,
  applyChanges,
  createCompany,
  createProduction,
  invite,
  logIn,
  PASSWORD,
  push,
  readBody,
  sendRequest,
  signUp,
  signUpConfirmed,
} from '../support/client.js';
import { describeContract } from '../support/contract.js';
import { connectSocket, expectOnlyRemovalEvent, joinRoom, listenToProduction } from '../support/sockets.js';
import { buildFile, uploadFile } from '../support/uploads.js';

describeContract('realtime', (server) => {
  test('a push announces its ids and cursor to the room', async () => {
    const company = await createCompany(server);
    const { productionId } = company;
    const { changeEvents } = await listenToProduction(
      await addCollaborator(server, company, 'viewer'),
      productionId,
    );
    const chart = buildCreate(productionId, 'chart');
    const { cursors } = await push(company.owner, [chart]);
    await expect
      .poll(() => changeEvents)
      .toContainEqual({ productionId, entityIds: [chart.entityId], cursor: cursors[0]?.cursor });
  });

  test('an event carries at most 50 ids', async () => {
    const { owner, productionId } = await createCompany(server);
    const { changeEvents } = await listenToProduction(owner, productionId);
    await applyChanges(
      owner,
      Array.from({ length: 60 }, () => buildCreate(productionId, 'chart')),
    );
    await expect.poll(() => changeEvents.at(-1)?.entityIds.length).toBe(50);
  });

  test('a completed upload is announced', async () => {
    const { owner, productionId } = await createCompany(server);
    const { changeEvents } = await listenToProduction(owner, productionId);
    await uploadFile(owner, buildFile(productionId));
    await expect.poll(() => changeEvents.at(-1)).toMatchObject({ productionId, entityIds: [] });
  });

  test("a new production is announced to its owner's other device", async () => {
    const phone = await signUp(server);
    const { membershipEvents } = await connectSocket(await logIn(phone));
    const { productionId } = await createProduction(phone);
    await expect.poll(() => membershipEvents).toEqual([{ productionId, status: 'active', role: 'owner' }]);
  });

  test('an invitation is announced to the confirmed address', async () => {
    const company = await createCompany(server);
    const invitee = await signUpConfirmed(server);
    const { membershipEvents } = await connectSocket(invitee);
    await invite(company, invitee.user.email, 'editor');
    await expect
      .poll(() => membershipEvents)
      .toEqual([{ productionId: company.productionId, status: 'invited', role: 'editor' }]);
  });

  test('a role change is announced to that member', async () => {
    const company = await createCompany(server);
    const editor = await addCollaborator(server, company, 'editor');
    const { membershipEvents } = await connectSocket(editor);
    await readBody(sendRequest(company.owner, 'patch', editor.memberPath, { role: 'viewer' }));
    await expect.poll(() => membershipEvents.at(-1)).toMatchObject({ status: 'active', role: 'viewer' });
  });

  test('a removed member receives the removal and no later change', async () => {
    const company = await createCompany(server);
    await expectOnlyRemovalEvent(company, await addCollaborator(server, company, 'editor'));
  });

  test('sign-out disconnects only the sockets of that session', async () => {
    const phone = await signUp(server);
    const phoneListener = await connectSocket(phone);
    const tabletListener = await connectSocket(await logIn(phone));
    await readBody(sendRequest(server, 'post', '/auth/sign-out', { refreshToken: phone.refreshToken }));
    await expect.poll(() => phoneListener.socket.connected).toBe(false);
    expect(tabletListener.socket.connected).toBe(true);
  });

  test('a password reset disconnects the sockets of the user', async () => {
    const client = await signUpConfirmed(server);
    const { email } = client.user;
    const { socket } = await connectSocket(client);
    await readBody(sendRequest(server, 'post', '/auth/password-reset/request', { email }));
    const code = await server.mailbox.takeCode(email);
    await readBody(
      sendRequest(server, 'post', '/auth/password-reset/confirm', { email, code, password: PASSWORD }),
    );
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('a malformed join is answered, and one without a callback is ignored', async () => {
    const listener = await connectSocket(await signUp(server));
    listener.socket.emit('join');
    expect(await joinRoom(listener, 'not a uuid')).toBe('invalid_request');
  });
});
