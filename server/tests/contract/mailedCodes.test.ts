import { expect, onTestFinished, test, vi } from 'vitest';
import type { Account, User } from '../../src/schemas/accounts.js';
import {
  createEmail,
  getOutcome,
  PASSWORD,
  readBody,
  sendRequest,
  signUp,
  signUpConfirmed,
  type Client,
} from '../support/client.js';
import { describeContract } from '../support/contract.js';

const NEW_PASSWORD = 'a new password';

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

describeContract('mailed codes', (server) => {
  async function requestResetCode({ user }: Client): Promise<string> {
    await readBody(sendRequest(server, 'post', '/auth/password-reset/request', { email: user.email }));
    return server.mailbox.takeCode(user.email);
  }
  const resetPassword = (email: string, code: string): Promise<string> =>
    getOutcome(
      sendRequest(server, 'post', '/auth/password-reset/confirm', { email, code, password: NEW_PASSWORD }),
    );
  const confirmEmail = (client: Client, code: string): Promise<string> =>
    getOutcome(sendRequest(client, 'post', '/auth/email-confirmation/confirm', { code }));
  const logIn = (email: string, password: string): Promise<string> =>
    getOutcome(sendRequest(server, 'post', '/auth/login', { email, password }));

  test('the code mailed at sign-up confirms the address', async () => {
    const client = await signUp(server);
    const code = await server.mailbox.takeCode(client.user.email);
    const user = await readBody<User>(
      sendRequest(client, 'post', '/auth/email-confirmation/confirm', { code }),
    );
    expect(user.emailVerifiedAt).toBeTypeOf('number');
  });

  test('a wrong code leaves the address unconfirmed', async () => {
    const client = await signUp(server);
    const code = await server.mailbox.takeCode(client.user.email);
    expect(await confirmEmail(client, getWrongCode(code))).toBe('invalid_code');
    expect((await readBody<Account>(sendRequest(client, 'get', '/account'))).user.emailVerifiedAt).toBeNull();
  });

  test('a confirmation code can be requested again', async () => {
    const client = await signUp(server);
    await server.mailbox.takeCode(client.user.email);
    await readBody(sendRequest(client, 'post', '/auth/email-confirmation/request'));
    expect(await confirmEmail(client, await server.mailbox.takeCode(client.user.email))).toBe('ok');
  });

  test('a confirmation code does not reset the password', async () => {
    const { user } = await signUp(server);
    expect(await resetPassword(user.email, await server.mailbox.takeCode(user.email))).toBe('invalid_code');
  });

  test('a reset replaces the password', async () => {
    const client = await signUpConfirmed(server);
    await resetPassword(client.user.email, await requestResetCode(client));
    expect(await logIn(client.user.email, NEW_PASSWORD)).toBe('ok');
    expect(await logIn(client.user.email, PASSWORD)).toBe('invalid_credentials');
  });

  test('a reset revokes the existing sessions', async () => {
    const client = await signUpConfirmed(server);
    await resetPassword(client.user.email, await requestResetCode(client));
    expect(await getOutcome(sendRequest(client, 'get', '/account'))).toBe('unauthorized');
  });

  test('a reset code works once', async () => {
    const client = await signUpConfirmed(server);
    const code = await requestResetCode(client);
    await resetPassword(client.user.email, code);
    expect(await resetPassword(client.user.email, code)).toBe('invalid_code');
  });

  test('five wrong attempts end a code', async () => {
    const client = await signUpConfirmed(server);
    const code = await requestResetCode(client);
    for (let attempt = 0; attempt < 5; attempt++) await resetPassword(client.user.email, getWrongCode(code));
    expect(await resetPassword(client.user.email, code)).toBe('invalid_code');
  });

  test('a code expires after 15 minutes', async () => {
    const client = await signUpConfirmed(server);
    const code = await requestResetCode(client);
    vi.setSystemTime(Date.now() + 15 * 60_000);
    onTestFinished(() => void vi.useRealTimers());
    expect(await resetPassword(client.user.email, code)).toBe('invalid_code');
  });

  test('a reset for an unknown address answers as for a known one', async () => {
    const email = createEmail();
    expect(await getOutcome(sendRequest(server, 'post', '/auth/password-reset/request', { email }))).toBe(
      'ok',
    );
    expect(await resetPassword(email, '123456')).toBe('invalid_code');
  });
});
