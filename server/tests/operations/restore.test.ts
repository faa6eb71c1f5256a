import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Change } from '../../src/schemas/sync.js';
import { buildCreate, buildUpdate } from '../support/changes.js';
import {
  addCollaborator,
  applyChanges,
  createCompany,
  createProduction,
  joinCompany,
  pull,
  pullProduction,
  pullRow,
  push,
  pushForCodes,
  readBody,
  type Client,
  type Company,
} from '../support/client.js';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase.js';
import {
  createInfrastructure,
  setUpResource,
  startInstance,
  type TestServer,
} from '../support/testServer.js';
import { buildFile, requestDownload, sendChunk, uploadFile, type TestFile } from '../support/uploads.js';

const infrastructure = setUpResource(createInfrastructure);

let backup: TestDatabase;
let restoredServer: TestServer;
let owner: Client;
let editor: Client;
/** Exists in the backup. */
let company: Company;
let cursorAtBackup: string;
/** Everything below happened after the backup. */
let lostNote: Change[];
let lostCursor: string;
let lostFile: TestFile;
let lostCompany: Company;
let lostCompanyCursor: string;

beforeAll(async () => {
  let server = await startInstance(infrastructure);
  company = await createCompany(server);
  const { productionId } = company;
  editor = await addCollaborator(server, company, 'editor');
  cursorAtBackup = (await pullProduction(editor, productionId)).cursor;
  await server.close();
  backup = await createTestDatabase(infrastructure.database);

  server = await startInstance(infrastructure);
  owner = { ...company.owner, url: server.url };
  editor = { ...editor, url: server.url };
  const anchor = buildCreate(productionId, 'scriptAnchor');
  lostNote = [
    anchor,
    buildCreate(productionId, 'note', { anchorId: anchor.entityId, authorId: editor.user.id }),
  ];
  lostCursor = (await push(editor, lostNote)).cursors[0]!.cursor;
  lostFile = await uploadFile(owner, buildFile(productionId));
  lostCompany = await createProduction(owner);
  await joinCompany(lostCompany, editor, 'editor');
  lostCompanyCursor = (await pullProduction(owner, lostCompany.productionId)).cursor;
  await server.close();

  restoredServer = await startInstance(infrastructure, { DATABASE_URL: backup.url });
  owner = { ...owner, url: restoredServer.url };
  editor = { ...editor, url: restoredServer.url };
});

afterAll(async () => {
  await restoredServer.close();
  await backup.drop();
});

async function listResetIds(client: Client, since: string, acknowledged?: string): Promise<string[]> {
  return (await pull(client, { since, acknowledged })).resetProductions.map(({ id }) => id);
}

test('a cursor from before the backup still works', async () => {
  expect(await listResetIds(editor, cursorAtBackup)).toEqual([]);
});

test('a cursor from after the backup needs a reset, even once its version has been issued again', async () => {
  await applyChanges(
    owner,
    Array.from({ length: 5 }, () => buildCreate(company.productionId, 'chart')),
  );
  expect(await listResetIds(editor, lostCursor)).toEqual([company.productionId]);
});

test('an edit that was acknowledged but never pulled is detected as lost', async () => {
  expect(await listResetIds(editor, cursorAtBackup, lostCursor)).toEqual([company.productionId]);
});

test('a push with a lost cursor applies nothing', async () => {
  const chart = buildCreate(company.productionId, 'chart');
  expect(await pushForCodes(editor, [chart], lostCursor)).toEqual(['reset_required']);
  expect(await pullRow(editor, chart)).toBeUndefined();
});

test("a repair brings back a collaborator's row with its timestamp and author", async () => {
  const repair = lostNote.map((change) => ({ ...change, id: randomUUID() }));
  await applyChanges(owner, repair);
  expect(await pullRow(owner, repair[1]!)).toMatchObject({
    updatedAt: lostNote[1]?.updatedAt,
    fields: { authorId: editor.user.id },
  });
});

test('a repair does not overwrite an edit made since the restore', async () => {
  const repair = buildUpdate(company.creation, { title: 'Before the restore' });
  await applyChanges(owner, [buildUpdate(company.creation, { title: 'After the restore' })]);
  expect(await pushForCodes(editor, [repair])).toEqual(['superseded']);
});

test('a file that the database lost is uploaded again over its old bytes', async () => {
  await readBody(sendChunk(owner, lostFile, 0, 400));
  await readBody(sendChunk(owner, lostFile, 400));
  expect(await readBody(requestDownload(editor, lostFile))).toEqual(lostFile.bytes);
});

test('a lost production is a reset, never a removal', async () => {
  expect(await pull(editor, { since: lostCompanyCursor })).toMatchObject({
    removedProductions: [],
    resetProductions: [{ id: lostCompany.productionId }],
  });
});

test('the owner recreates a lost production only after dropping its cursor', async () => {
  const creation = { ...lostCompany.creation, id: randomUUID() };
  expect(await pushForCodes(owner, [creation], lostCompanyCursor)).toEqual(['reset_required']);
  expect(await pushForCodes(owner, [creation])).toEqual(['applied']);
});
