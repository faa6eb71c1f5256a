import { expect, test } from 'vitest';
import type { Account } from '../../src/schemas/accounts.js';
import type { Change } from '../../src/schemas/sync.js';
import { buildCreate, buildDelete, buildRestore, buildUpdate } from '../support/changes.js';
import {
  addCollaborator,
  applyChanges,
  createCompany,
  createProduction,
  getOutcome,
  pullProduction,
  readBody,
  sendRequest,
  type Client,
  type Company,
} from '../support/client.js';
import { describeContract } from '../support/contract.js';
import { buildFile, requestDownload, sendChunk, uploadFile, type TestFile } from '../support/uploads.js';

/** Room for one test file of 1000 bytes, and not for two. */
const ENVIRONMENT = { STORAGE_QUOTA_BYTES: '1500' };

async function addDraft({ owner, productionId }: Company): Promise<{ file: TestFile; draft: Change }> {
  const file = await uploadFile(owner, buildFile(productionId));
  const draft = buildCreate(productionId, 'scriptFile', { fileKey: file.fileKey });
  await applyChanges(owner, [draft]);
  return { file, draft };
}

async function getUsedBytes(client: Client): Promise<number> {
  return (await readBody<Account>(sendRequest(client, 'get', '/account'))).storageUsedBytes;
}

describeContract(
  'storage quota',
  (server) => {
    test("an editor's upload counts against the owner", async () => {
      const company = await createCompany(server);
      const editor = await addCollaborator(server, company, 'editor');
      await uploadFile(editor, buildFile(company.productionId));
      expect([await getUsedBytes(company.owner), await getUsedBytes(editor)]).toEqual([1000, 0]);
    });

    test("simultaneous uploads to an owner's productions share one quota", async () => {
      const { owner, productionId } = await createCompany(server);
      const other = await createProduction(owner);
      const outcomes = await Promise.all(
        [productionId, other.productionId].map((id) => getOutcome(sendChunk(owner, buildFile(id)))),
      );
      expect(outcomes.sort()).toEqual(['ok', 'storage_quota_exceeded']);
    });

    test('a refused upload succeeds after an old draft is deleted', async () => {
      const company = await createCompany(server);
      const { draft } = await addDraft(company);
      const newFile = buildFile(company.productionId);
      expect(await getOutcome(sendChunk(company.owner, newFile))).toBe('storage_quota_exceeded');

      await applyChanges(company.owner, [buildDelete(draft)]);

      expect(await getOutcome(sendChunk(company.owner, newFile))).toBe('ok');
      expect((await pullProduction(company.owner, company.productionId)).files).toMatchObject([
        { fileKey: newFile.fileKey },
      ]);
    });

    test('restoring a deleted draft brings its file back', async () => {
      const company = await createCompany(server);
      const { file, draft } = await addDraft(company);
      await applyChanges(company.owner, [buildDelete(draft)]);
      await applyChanges(company.owner, [buildRestore(draft)]);
      expect(await getOutcome(requestDownload(company.owner, file))).toBe('ok');
      expect(await getUsedBytes(company.owner)).toBe(1000);
    });

    test('a file is freed only when the last row stops using it', async () => {
      const { owner, productionId } = await createCompany(server);
      const { fileKey } = await uploadFile(owner, buildFile(productionId));
      const plan = buildCreate(productionId, 'groundPlan', { backdropFileKey: fileKey });
      const item = buildCreate(productionId, 'setItem', { imageKey: fileKey });
      await applyChanges(owner, [plan, item, buildDelete(item)]);
      expect(await getUsedBytes(owner)).toBe(1000);
      await applyChanges(owner, [buildUpdate(plan, { backdropFileKey: null })]);
      expect(await getUsedBytes(owner)).toBe(0);
    });

    test('deleting a production frees its files', async () => {
      const company = await createCompany(server);
      await addDraft(company);
      await applyChanges(company.owner, [buildDelete(company.creation)]);
      expect(await getUsedBytes(company.owner)).toBe(0);
    });
  },
  ENVIRONMENT,
);
