import { describe } from 'vitest';
import { startFakeServer, type FakeServer } from '../../../dev/fakeServer/index.js';
import { parseConfig } from '../../src/config/config.js';
import { startMailbox } from './mailbox.js';
import {
  BASE_ENVIRONMENT,
  setUpResource,
  startRealServer,
  type Environment,
  type TestServer,
} from './testServer.js';

export async function startFake(overrides: Environment = {}): Promise<TestServer & FakeServer> {
  const mailbox = await startMailbox();
  const settings = parseConfig({ ...BASE_ENVIRONMENT, ...overrides });
  const server = await startFakeServer({ port: 0, smtpUrl: mailbox.smtpUrl, settings, logLevel: 'silent' });
  return {
    ...server,
    url: `http://127.0.0.1:${server.port}`,
    mailbox,
    async close() {
      await server.close();
      await mailbox.close();
    },
  };
}

/** Defines the same tests against the real server and against dev/fakeServer. */
export function describeContract(
  name: string,
  defineTests: (server: TestServer) => void,
  overrides: Environment = {},
): void {
  describe(`${name} (real server)`, () => defineTests(setUpResource(() => startRealServer(overrides))));
  describe(`${name} (fake server)`, () => defineTests(setUpResource(() => startFake(overrides))));
}
