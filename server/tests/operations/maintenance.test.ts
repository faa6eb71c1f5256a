import { existsSync } from 'node:fs';
import { mkdir, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { entities } from '../../src/merge/entities.js';
import { runMaintenance } from '../../src/services/maintenance.js';
import { buildContent, buildCreate, buildDelete } from '../support/changes.js';
import { applyChanges, createCompany, getOutcome, readBody, sendRequest, signUp } from '../support/client.js';
import { openServiceContext } from '../support/serviceContext.js';
import { setUpResource, startRealServer } from '../support/testServer.js';
import { buildFile, requestDownload, sendChunk, uploadFile, type TestFile } from '../support/uploads.js';

const server = setUpResource(startRealServer);

function getPath(file: TestFile): string {
  return join(server.fileDirectory, file.productionId, file.fileKey);
}

async function runMaintenanceAfter(dayCount: number): Promise<void> {
  await runMaintenance(await openServiceContext(server), Date.now() + dayCount * 86_400_000);
}

test.each([
  [6, 400],
  [7, 0],
])('an upload idle for %i days resumes at byte %i', async (dayCount, receivedBytes) => {
  const { owner, productionId } = await createCompany(server);
  const file = buildFile(productionId);
  await readBody(sendChunk(owner, file, 0, 400));
  await runMaintenanceAfter(dayCount);
  expect(existsSync(getPath(file))).toBe(receivedBytes > 0);
  expect(await readBody(sendChunk(owner, file, 999))).toMatchObject({ receivedBytes });
});

test.each([
  [29, 'ok'],
  [30, 'file_not_found'],
])("after %i days a deleted draft's file answers %s", async (dayCount, expectedOutcome) => {
  const { owner, productionId } = await createCompany(server);
  const file = await uploadFile(owner, buildFile(productionId));
  const draft = buildCreate(productionId, 'scriptFile', { fileKey: file.fileKey });
  await applyChanges(owner, [draft, buildDelete(draft)]);
  await runMaintenanceAfter(dayCount);
  expect(await getOutcome(requestDownload(owner, file))).toBe(expectedOutcome);
});

test('a file that no row uses expires, and one in use never does', async () => {
  const { owner, productionId } = await createCompany(server);
  const files = [
    await uploadFile(owner, buildFile(productionId)),
    await uploadFile(owner, buildFile(productionId)),
  ];
  await applyChanges(owner, [buildCreate(productionId, 'scriptFile', { fileKey: files[1]?.fileKey })]);
  await runMaintenanceAfter(7);
  await runMaintenanceAfter(365);
  expect(files.map(getPath).map(existsSync)).toEqual([false, true]);
});

test('an upload resumes from what the disk holds, when that is less than was recorded', async () => {
  const { owner, productionId } = await createCompany(server);
  const file = buildFile(productionId);
  await readBody(sendChunk(owner, file, 0, 400));
  await truncate(getPath(file), 100);
  expect(await readBody(sendChunk(owner, file, 400))).toMatchObject({ receivedBytes: 100 });
});

test('deleting a production leaves none of its rows or files', async () => {
  const { owner, productionId } = await createCompany(server);
  await applyChanges(owner, Object.values(buildContent(productionId)));
  await uploadFile(owner, buildFile(productionId));

  await readBody(sendRequest(owner, 'delete', `/productions/${productionId}`));

  const tables = [
    ...Object.values(entities).map(({ table }) => table),
    'files',
    'commits',
    'processed_changes',
  ];
  const selects = tables.map((table) => `SELECT '${table}' AS name FROM ${table} WHERE production_id = $1`);
  expect(await server.database.query(selects.join(' UNION '), [productionId])).toEqual([]);
  expect(existsSync(join(server.fileDirectory, productionId))).toBe(false);
});

test("maintenance removes a deleted production's directory that a crash left behind", async () => {
  const { owner, productionId } = await createCompany(server);
  await readBody(sendRequest(owner, 'delete', `/productions/${productionId}`));
  await mkdir(join(server.fileDirectory, productionId));
  await runMaintenanceAfter(0);
  expect(existsSync(join(server.fileDirectory, productionId))).toBe(false);
});

test('an expired session cannot be refreshed', async () => {
  const { user, refreshToken } = await signUp(server);
  await server.database.query('UPDATE sessions SET expires_at = now() WHERE user_id = $1', [user.id]);
  expect(await getOutcome(sendRequest(server, 'post', '/auth/refresh', { refreshToken }))).toBe(
    'unauthorized',
  );
});

test('a rate-limit counter starts again after its window', async () => {
  const { database } = await openServiceContext(server);
  await database.rateLimits.increment('expired', 0);
  expect(await database.rateLimits.increment('expired', 60_000)).toMatchObject({ hitCount: 1 });
});
