import { expect, test } from 'vitest';
import { createCompany, createEmail, getOutcome, PASSWORD, sendRequest, signUp } from '../support/client.js';
import { describeContract } from '../support/contract.js';

const LIMIT = 3;

/** Returns the outcomes of one more request than the limit allows. */
async function exceedLimit(send: () => Promise<string>): Promise<string[]> {
  const outcomes = [];
  for (let index = 0; index <= LIMIT; index++) outcomes.push(await send());
  return outcomes;
}

describeContract(
  'rate limits by address',
  (server) => {
    const logIn = (email: string, password: string): Promise<string> =>
      getOutcome(sendRequest(server, 'post', '/auth/login', { email, password }));

    test('failed logins block that address, however it is written', async () => {
      const { user } = await signUp(server);
      await exceedLimit(() => logIn(user.email, 'wrong password'));
      expect(await logIn(` ${user.email.toUpperCase()}`, PASSWORD)).toBe('rate_limited');
    });

    test('failed logins leave other addresses at the same IP address alone', async () => {
      const { user } = await signUp(server);
      const otherEmail = createEmail();
      await exceedLimit(() => logIn(otherEmail, 'wrong password'));
      expect(await logIn(user.email, PASSWORD)).toBe('ok');
    });

    test('successful logins are not counted', async () => {
      const { user } = await signUp(server);
      expect(await exceedLimit(() => logIn(user.email, PASSWORD))).not.toContain('rate_limited');
    });

    test('reset mail is limited for an address that has no account too', async () => {
      const email = createEmail();
      const outcomes = await exceedLimit(() =>
        getOutcome(sendRequest(server, 'post', '/auth/password-reset/request', { email })),
      );
      expect(outcomes).toEqual(['ok', 'ok', 'ok', 'rate_limited']);
    });

    test('wrong reset codes are limited', async () => {
      const body = { email: createEmail(), code: '123456', password: PASSWORD };
      const outcomes = await exceedLimit(() =>
        getOutcome(sendRequest(server, 'post', '/auth/password-reset/confirm', body)),
      );
      expect(outcomes.at(-1)).toBe('rate_limited');
    });

    test('invitations are limited per owner', async () => {
      const { owner, productionId } = await createCompany(server);
      const outcomes = await exceedLimit(() =>
        getOutcome(
          sendRequest(owner, 'post', `/productions/${productionId}/members`, {
            email: createEmail(),
            role: 'viewer',
          }),
        ),
      );
      expect(outcomes).toEqual(['ok', 'ok', 'ok', 'rate_limited']);
    });
  },
  { RATE_LIMIT_PER_EMAIL: String(LIMIT), RATE_LIMIT_INVITATIONS: String(LIMIT) },
);

describeContract(
  'rate limit by IP address',
  (server) => {
    test('sign-ups stop at the limit', async () => {
      const outcomes = await exceedLimit(() =>
        getOutcome(
          sendRequest(server, 'post', '/auth/sign-up', {
            email: createEmail(),
            password: PASSWORD,
            displayName: 'Ada',
          }),
        ),
      );
      expect(outcomes).toEqual(['ok', 'ok', 'ok', 'rate_limited']);
    });
  },
  { RATE_LIMIT_PER_IP: String(LIMIT) },
);

describeContract(
  'default rate limit by IP address',
  (server) => {
    test('a cast of 100 can sign up behind one IP address', async () => {
      expect(await Promise.all(Array.from({ length: 100 }, () => signUp(server)))).toHaveLength(100);
    });
  },
  { RATE_LIMIT_PER_IP: '' },
);
