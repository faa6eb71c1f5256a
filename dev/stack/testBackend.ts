import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startApiServer, type ApiServer, type ServerEntry } from './apiServer';
import { findFreePort } from './listen';
import { startMailbox } from './mailbox';
import { createTemporaryDatabase } from './postgres';

export interface TestBackend extends ApiServer {
  mailboxUrl: string;
  databaseUrl: string;
  fileDirectory: string;
}

/** Starts the real server on loopback, with a database, a file directory and a mailbox that `stop` removes. */
export async function startTestBackend(
  settings: Record<string, string> = {},
  entry?: ServerEntry,
): Promise<TestBackend> {
  const database = await createTemporaryDatabase();
  const mailbox = await startMailbox();
  const fileDirectory = await mkdtemp(join(tmpdir(), 'spikebook-files-'));
  const server = await startApiServer(
    {
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: String(await findFreePort()),
      JWT_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'Spikebook <mail@spikebook.test>',
      FILE_STORAGE_DIRECTORY: fileDirectory,
      LOG_LEVEL: 'error',
      BCRYPT_COST: '4',
      RATE_LIMIT_PER_IP: '1000000',
      ...settings,
    },
    entry,
  );
  return {
    ...server,
    mailboxUrl: mailbox.url,
    databaseUrl: database.url,
    fileDirectory,
    async stop() {
      await server.stop();
      await Promise.all([
        mailbox.stop(),
        database.drop(),
        rm(fileDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
