import { expect, test } from 'vitest';
import type { Account } from '../../src/schemas/accounts.js';
import { buildContent, buildCreate } from '../support/changes.js';
import {
  addCollaborator,
  applyChanges,
  createCompany,
  createEmail,
  getOutcome,
  invite,
  listRows,
  PASSWORD,
  pull,
  pullProduction,
  readBody,
  sendRequest,
  signUp,
  type Client,
} from '../support/client.js';
import { describeContract } from '../support/contract.js';

function deleteAccount(client: Client, password = PASSWORD): Promise<string> {
  return getOutcome(sendRequest(client, 'delete', '/account', { password }));
}

describeContract('account', (server) => {
  test('a new display name reaches collaborators in their next pull', async () => {
    const company = await createCompany(server);
    const editor = await addCollaborator(server, company, 'editor');
    const { cursor } = await pullProduction(editor, company.productionId);
    await readBody(sendRequest(company.owner, 'patch', '/account', { displayName: 'Robin' }));
    const { members } = await pullProduction(editor, company.productionId, cursor);
    expect(members?.[0]).toMatchObject({ role: 'owner', displayName: 'Robin' });
  });

  test('deletion needs the password', async () => {
    expect(await deleteAccount(await signUp(server), 'wrong password')).toBe('wrong_password');
  });

  test('deletion ends the session and frees the address', async () => {
    const { owner } = await createCompany(server);
    await deleteAccount(owner);
    expect(await getOutcome(sendRequest(owner, 'get', '/account'))).toBe('unauthorized');
    expect((await pull(await signUp(server, owner.user.email))).productions).toEqual([]);
  });

  test('an open invitation does not block deletion', async () => {
    const company = await createCompany(server);
    await invite(company, createEmail(), 'editor');
    expect(await deleteAccount(company.owner)).toBe('ok');
  });

  test('a shared production blocks deletion, and the account names it', async () => {
    const company = await createCompany(server);
    await addCollaborator(server, company, 'viewer');
    expect(await deleteAccount(company.owner)).toBe('ownership_transfer_required');
    const account = await readBody<Account>(sendRequest(company.owner, 'get', '/account'));
    expect(account.sharedOwnedProductions).toEqual([{ id: company.productionId, title: 'Spring Musical' }]);
  });

  test("a production's tombstone outlives its owner's account", async () => {
    const company = await createCompany(server);
    const editor = await addCollaborator(server, company, 'editor');
    await readBody(sendRequest(company.owner, 'delete', `/productions/${company.productionId}`));
    expect(await deleteAccount(company.owner)).toBe('ok');
    expect((await pull(editor)).removedProductions).toEqual([
      { id: company.productionId, code: 'production_deleted' },
    ]);
  });

  test("a deleted user's notes and strokes remain, with no author", async () => {
    const company = await createCompany(server);
    const { owner, productionId } = company;
    const editor = await addCollaborator(server, company, 'editor');
    const { chart, scriptAnchor } = buildContent(productionId);
    const note = buildCreate(productionId, 'note', {
      anchorId: scriptAnchor.entityId,
      authorId: editor.user.id,
    });
    const stroke = buildCreate(productionId, 'stroke', { chartId: chart.entityId, authorId: editor.user.id });
    await applyChanges(editor, [chart, scriptAnchor, note, stroke]);
    const { cursor } = await pullProduction(owner, productionId);

    await deleteAccount(editor);

    expect(listRows(await pullProduction(owner, productionId, cursor))).toMatchObject([
      { id: note.entityId, isDeleted: false, fields: { authorId: null } },
      { id: stroke.entityId, isDeleted: false, fields: { authorId: null } },
    ]);
  });

  test('a deleted user leaves the member list', async () => {
    const company = await createCompany(server);
    const editor = await addCollaborator(server, company, 'editor');
    const { cursor } = await pullProduction(company.owner, company.productionId);
    await deleteAccount(editor);
    expect((await pullProduction(company.owner, company.productionId, cursor)).members).toMatchObject([
      { role: 'owner' },
    ]);
  });
});
