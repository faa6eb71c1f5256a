import { expect, onTestFinished, test } from 'vitest';
import { runMigrations } from '../../src/database/runMigrations.js';
import { buildCreate } from '../support/changes.js';
import { createCompany, pushForCodes } from '../support/client.js';
import { runEntry, startServerProcess } from '../support/serverProcess.js';
import { connectSocket } from '../support/sockets.js';
import { startBlockedPush, createTestDatabase, type TestDatabase } from '../support/testDatabase.js';
import { createInfrastructure, setUpResource } from '../support/testServer.js';

const infrastructure = setUpResource(createInfrastructure);

async function createEmptyDatabase(): Promise<TestDatabase> {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  return database;
}

test('the server exits on an invalid configuration, and names the variable', async () => {
  const { exitCode, stderr } = await runEntry('src/server.ts', {
    ...infrastructure.environment,
    JWT_SECRET: 'short',
  });
  expect(exitCode).toBe(1);
  expect(stderr).toContain('JWT_SECRET');
});

test('the server exits on a database that is not migrated, and says what to run', async () => {
  const { url } = await createEmptyDatabase();
  const { exitCode, stderr } = await runEntry('src/server.ts', {
    ...infrastructure.environment,
    DATABASE_URL: url,
  });
  expect(exitCode).toBe(1);
  expect(stderr).toContain('npm run migrate');
});

test('the migration command needs only DATABASE_URL', async () => {
  const { url } = await createEmptyDatabase();
  expect(await runEntry('src/migrate.ts', { DATABASE_URL: url })).toEqual({ exitCode: 0, stderr: '' });
});

test('of two simultaneous migrations one applies everything and the other waits', async () => {
  const { url } = await createEmptyDatabase();
  const appliedNames = await Promise.all([runMigrations(url), runMigrations(url)]);
  expect(appliedNames.map((names) => names.length > 0).sort()).toEqual([false, true]);
});

test('SIGTERM lets a push in progress finish, then exits with 0', async () => {
  const server = await startServerProcess(infrastructure);
  onTestFinished(() => server.close());
  const { owner, productionId } = await createCompany(server);
  const { socket } = await connectSocket(owner);
  const blockedPush = await startBlockedPush(infrastructure.database, () =>
    pushForCodes(owner, [buildCreate(productionId, 'chart')]),
  );

  const exitCode = server.terminate();
  await expect.poll(() => socket.connected).toBe(false);
  await blockedPush.unblock();

  expect(await blockedPush.result).toEqual(['applied']);
  expect(await exitCode).toBe(0);
});
