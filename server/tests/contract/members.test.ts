import { expect, test } from 'vitest';
import type { Invitation, Member } from '../../src/schemas/members.js';
import { buildCreate } from '../support/changes.js';
import {
  addCollaborator,
  applyChanges,
  createCompany,
  createEmail,
  getOutcome,
  invite,
  joinCompany,
  listRows,
  pull,
  pullProduction,
  readBody,
  sendRequest,
  signUp,
  signUpConfirmed,
  type Client,
  type Company,
} from '../support/client.js';
import { describeContract } from '../support/contract.js';
import { REFUSED_DOMAIN } from '../support/mailbox.js';

async function listInvitations(client: Client): Promise<Invitation[]> {
  return (await readBody<{ invitations: Invitation[] }>(sendRequest(client, 'get', '/invitations')))
    .invitations;
}

async function listMembers({ owner, productionId }: Company): Promise<Member[]> {
  return (
    await readBody<{ members: Member[] }>(sendRequest(owner, 'get', `/productions/${productionId}/members`))
  ).members;
}

function transferOwnership({ owner, productionId }: Company, membershipId: string): Promise<string> {
  return getOutcome(
    sendRequest(owner, 'post', `/productions/${productionId}/transfer-ownership`, { membershipId }),
  );
}

describeContract('members', (server) => {
  test('an invitation is mailed with the title of the production', async () => {
    const email = createEmail();
    await invite(await createCompany(server), email, 'editor');
    expect(await server.mailbox.takeMessage(email)).toContain('Morgan has invited you to "Spring Musical"');
  });

  test('an invitation can be mailed again', async () => {
    const company = await createCompany(server);
    const email = createEmail();
    const membershipId = await invite(company, email, 'viewer');
    await server.mailbox.takeMessage(email);
    await readBody(
      sendRequest(
        company.owner,
        'post',
        `/productions/${company.productionId}/members/${membershipId}/resend`,
      ),
    );
    expect(await server.mailbox.takeMessage(email)).toContain('As a viewer');
  });

  test('an invitation whose mail is refused still exists, and says so', async () => {
    const { owner, productionId } = await createCompany(server);
    const body = { email: `ada@${REFUSED_DOMAIN}`, role: 'editor' };
    expect(
      await readBody(sendRequest(owner, 'post', `/productions/${productionId}/members`, body)),
    ).toMatchObject({
      isMailSent: false,
      members: [{ role: 'owner' }, { status: 'invited', userId: null }],
    });
  });

  test('someone invited before signing up finds the invitation', async () => {
    const company = await createCompany(server);
    const email = createEmail();
    const id = await invite(company, email, 'viewer');
    await server.mailbox.takeMessage(email);
    expect(await listInvitations(await signUpConfirmed(server, email))).toMatchObject([
      {
        id,
        productionId: company.productionId,
        productionTitle: 'Spring Musical',
        ownerDisplayName: 'Morgan',
        role: 'viewer',
      },
    ]);
  });

  test('an unconfirmed address can neither list nor accept its invitations', async () => {
    const client = await signUp(server);
    const id = await invite(await createCompany(server), client.user.email, 'editor');
    expect(await getOutcome(sendRequest(client, 'get', '/invitations'))).toBe('email_not_verified');
    expect(await getOutcome(sendRequest(client, 'post', `/invitations/${id}/accept`))).toBe(
      'email_not_verified',
    );
  });

  test('a new member pulls what was written before joining', async () => {
    const company = await createCompany(server);
    const chart = buildCreate(company.productionId, 'chart');
    await applyChanges(company.owner, [chart]);
    const viewer = await addCollaborator(server, company, 'viewer');
    expect(listRows(await pullProduction(viewer, company.productionId))).toMatchObject([
      { entity: 'production' },
      { id: chart.entityId },
    ]);
  });

  test('a declined invitation leaves both lists', async () => {
    const company = await createCompany(server);
    const client = await signUpConfirmed(server);
    const id = await invite(company, client.user.email, 'editor');
    await readBody(sendRequest(client, 'post', `/invitations/${id}/decline`));
    expect(await listInvitations(client)).toEqual([]);
    expect(await listMembers(company)).toHaveLength(1);
  });

  test('a revoked invitation cannot be accepted', async () => {
    const company = await createCompany(server);
    const client = await signUpConfirmed(server);
    const id = await invite(company, client.user.email, 'editor');
    await readBody(
      sendRequest(company.owner, 'delete', `/productions/${company.productionId}/members/${id}`),
    );
    expect(await getOutcome(sendRequest(client, 'post', `/invitations/${id}/accept`))).toBe(
      'invitation_not_found',
    );
  });

  test('an address is invited only once', async () => {
    const company = await createCompany(server);
    const email = createEmail();
    await invite(company, email, 'editor');
    await expect(invite(company, email.toUpperCase(), 'viewer')).rejects.toThrow('already_invited');
  });

  test('a member cannot be invited', async () => {
    const company = await createCompany(server);
    await expect(invite(company, company.owner.user.email, 'viewer')).rejects.toThrow('already_member');
  });

  test('nobody is invited as an owner', async () => {
    const { owner, productionId } = await createCompany(server);
    const request = sendRequest(owner, 'post', `/productions/${productionId}/members`, {
      email: createEmail(),
      role: 'owner',
    });
    expect(await getOutcome(request)).toBe('invalid_request');
  });

  test('a changed role arrives in the next pull', async () => {
    const company = await createCompany(server);
    const editor = await addCollaborator(server, company, 'editor');
    const { cursor } = await pullProduction(editor, company.productionId);
    await readBody(sendRequest(company.owner, 'patch', editor.memberPath, { role: 'viewer' }));
    expect(await pullProduction(editor, company.productionId, cursor)).toMatchObject({
      role: 'viewer',
      members: [{ role: 'owner' }, { role: 'viewer' }],
    });
  });

  test('a member who leaves is told of the removal by the next pull', async () => {
    const company = await createCompany(server);
    const editor = await addCollaborator(server, company, 'editor');
    await readBody(sendRequest(editor, 'post', `/productions/${company.productionId}/leave`));
    expect(await pull(editor)).toMatchObject({
      productions: [],
      removedProductions: [{ id: company.productionId, code: 'membership_removed' }],
    });
  });

  test('a removed member who is invited again stays removed until accepting', async () => {
    const company = await createCompany(server);
    const editor = await addCollaborator(server, company, 'editor');
    await readBody(sendRequest(company.owner, 'delete', editor.memberPath));
    await invite(company, editor.user.email, 'editor');
    expect(await pull(editor)).toMatchObject({
      productions: [],
      removedProductions: [{ id: company.productionId }],
    });
  });

  test('a member who is removed and joins again continues from the same cursor', async () => {
    const company = await createCompany(server);
    const editor = await addCollaborator(server, company, 'editor');
    const { cursor } = await pullProduction(editor, company.productionId);
    await readBody(sendRequest(company.owner, 'delete', editor.memberPath));
    await joinCompany(company, editor, 'viewer');
    expect(await pull(editor, { since: cursor })).toMatchObject({
      productions: [{ role: 'viewer', tables: [] }],
      removedProductions: [],
      resetProductions: [],
    });
  });

  test("the owner's own membership cannot be changed or removed", async () => {
    const company = await createCompany(server);
    const path = `/productions/${company.productionId}/members/${(await listMembers(company))[0]?.id}`;
    expect(await getOutcome(sendRequest(company.owner, 'patch', path, { role: 'viewer' }))).toBe(
      'ownership_transfer_required',
    );
    expect(await getOutcome(sendRequest(company.owner, 'delete', path))).toBe('ownership_transfer_required');
  });

  test('a transfer makes the member the owner and the owner an editor', async () => {
    const company = await createCompany(server);
    const viewer = await addCollaborator(server, company, 'viewer');
    await transferOwnership(company, viewer.membershipId);
    expect(await listMembers(company)).toMatchObject([
      { userId: viewer.user.id, role: 'owner' },
      { userId: company.owner.user.id, role: 'editor' },
    ]);
  });

  test('ownership cannot go to an open invitation', async () => {
    const company = await createCompany(server);
    expect(await transferOwnership(company, await invite(company, createEmail(), 'editor'))).toBe(
      'member_not_found',
    );
  });

  test('of two simultaneous transfers only one succeeds', async () => {
    const company = await createCompany(server);
    const members = [
      await addCollaborator(server, company, 'editor'),
      await addCollaborator(server, company, 'editor'),
    ];
    const outcomes = await Promise.all(
      members.map((member) => transferOwnership(company, member.membershipId)),
    );
    expect(outcomes.sort()).toEqual(['ok', 'owner_required']);
  });
});
