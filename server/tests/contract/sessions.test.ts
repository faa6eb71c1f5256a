import jwt from 'jsonwebtoken';
import type supertest from 'supertest';
import { expect, test } from 'vitest';
import { sessionSchema, type Session } from '../../src/schemas/accounts.js';
import {
  createEmail,
  getOutcome,
  logIn,
  PASSWORD,
  readBody,
  sendRequest,
  signUp,
} from '../support/client.js';
import { describeContract } from '../support/contract.js';
import { BASE_ENVIRONMENT } from '../support/testServer.js';

describeContract('sessions', (server) => {
  const requestSignUp = (fields: object): supertest.Test =>
    sendRequest(server, 'post', '/auth/sign-up', {
      email: createEmail(),
      password: PASSWORD,
      displayName: 'Morgan',
      ...fields,
    });
  const requestLogin = (email: string, password: string): supertest.Test =>
    sendRequest(server, 'post', '/auth/login', { email, password });
  const requestRefresh = ({ refreshToken }: Session): supertest.Test =>
    sendRequest(server, 'post', '/auth/refresh', { refreshToken });
  const readAccount = (accessToken: string): Promise<string> =>
    getOutcome(sendRequest({ ...server, accessToken }, 'get', '/account'));

  test('sign-up returns a session that works at once', async () => {
    const session = await readBody<Session>(requestSignUp({}));
    expect(await readAccount(session.accessToken)).toBe('ok');
  });

  test('a session holds no undocumented field', async () => {
    const session = await readBody(requestSignUp({}));
    expect(session).toEqual(sessionSchema.parse(session));
  });

  test('addresses compare trimmed and case-insensitively', async () => {
    const { user } = await signUp(server);
    expect(await getOutcome(requestLogin(` ${user.email.toUpperCase()} `, PASSWORD))).toBe('ok');
  });

  test('sign-up refuses a taken address', async () => {
    const { user } = await signUp(server);
    expect(await getOutcome(requestSignUp({ email: user.email.toUpperCase() }))).toBe('email_taken');
  });

  test.each([
    ['a password of 7 characters', 'password_too_short', { password: 'a'.repeat(7) }],
    ['a password of 72 bytes', 'ok', { password: 'é'.repeat(36) }],
    ['a password of 74 bytes in 37 characters', 'password_too_long', { password: 'é'.repeat(37) }],
    ['a blank name', 'invalid_request', { displayName: '  ' }],
    ['a name with a NUL character', 'invalid_request', { displayName: 'a\0' }],
    ['an address without @', 'invalid_request', { email: 'morgan' }],
  ])('sign-up with %s answers %s', async (_name, expectedOutcome, fields) => {
    expect(await getOutcome(requestSignUp(fields))).toBe(expectedOutcome);
  });

  test('login refuses a password that only begins with the right 72 bytes', async () => {
    const password = 'a'.repeat(72);
    const { user } = await readBody<Session>(requestSignUp({ password }));
    expect(await getOutcome(requestLogin(user.email, `${password}b`))).toBe('invalid_credentials');
  });

  test('login answers alike for a wrong password and an unknown address', async () => {
    const { user } = await signUp(server);
    const wrongPassword = await requestLogin(user.email, 'wrong password');
    const unknownAddress = await requestLogin(createEmail(), 'wrong password');
    expect([wrongPassword.status, wrongPassword.body]).toEqual([401, unknownAddress.body]);
  });

  test('an expired access token is refused', async () => {
    const { sid } = jwt.decode((await signUp(server)).accessToken) as { sid: string };
    expect(await readAccount(jwt.sign({ sid }, BASE_ENVIRONMENT.JWT_SECRET!, { expiresIn: -1 }))).toBe(
      'unauthorized',
    );
  });

  test('an access token signed with another secret is refused', async () => {
    const { sid } = jwt.decode((await signUp(server)).accessToken) as { sid: string };
    expect(await readAccount(jwt.sign({ sid }, 'another secret'))).toBe('unauthorized');
  });

  test('a refresh can be repeated after a lost response', async () => {
    const client = await signUp(server);
    await readBody(requestRefresh(client));
    const session = await readBody<Session>(requestRefresh(client));
    expect(await readAccount(session.accessToken)).toBe('ok');
  });

  test('a delayed duplicate of a refresh leaves the earlier successor valid', async () => {
    const client = await signUp(server);
    const successor = await readBody<Session>(requestRefresh(client));
    await readBody(requestRefresh(client));
    expect(await getOutcome(requestRefresh(successor))).toBe('ok');
  });

  test('a refresh token ends when its successor is first used', async () => {
    const client = await signUp(server);
    await readBody(requestRefresh(await readBody<Session>(requestRefresh(client))));
    expect(await getOutcome(requestRefresh(client))).toBe('unauthorized');
  });

  test('sign-out revokes both tokens of that session', async () => {
    const client = await signUp(server);
    await readBody(sendRequest(server, 'post', '/auth/sign-out', { refreshToken: client.refreshToken }));
    expect(await readAccount(client.accessToken)).toBe('unauthorized');
    expect(await getOutcome(requestRefresh(client))).toBe('unauthorized');
  });

  test("sign-out leaves the user's other devices signed in", async () => {
    const phone = await signUp(server);
    const tablet = await logIn(phone);
    await readBody(sendRequest(server, 'post', '/auth/sign-out', { refreshToken: phone.refreshToken }));
    expect(await readAccount(tablet.accessToken)).toBe('ok');
  });
});
