import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { operations } from '../../src/contract/openApiDocument.js';
import { ACTORS, authorizationTable, type Actor, type Fixture } from '../support/authorizationTable.js';
import { buildContent, buildCreate, buildDelete, buildUpdate } from '../support/changes.js';
import {
  applyChanges,
  createCompany,
  createProduction,
  getOutcome,
  invite,
  joinCompany,
  pull,
  pullProduction,
  pullRow,
  push,
  pushForCodes,
  readBody,
  sendRequest,
  signUpConfirmed,
  type Client,
  type Company,
  type Requester,
} from '../support/client.js';
import { describeContract } from '../support/contract.js';
import { connectSocket, joinRoom } from '../support/sockets.js';
import type { TestServer } from '../support/testServer.js';
import { buildFile, sendChunk, uploadFile } from '../support/uploads.js';

interface Setup {
  fixture: Fixture;
  requesters: Record<Exclude<Actor, 'signedOut'>, Client> & { signedOut: Requester };
}

async function createSetup(server: TestServer): Promise<Setup> {
  const createUser = (): Promise<Client> => signUpConfirmed(server);
  const [owner, invited, stranger, ...members] = await Promise.all([
    createUser(),
    createUser(),
    createUser(),
    createUser(),
    createUser(),
    createUser(),
  ]);
  const company = await createProduction(owner);
  const [editor, viewer, removed, invitationId] = await Promise.all([
    joinCompany(company, members[0], 'editor'),
    joinCompany(company, members[1], 'viewer'),
    joinCompany(company, members[2], 'editor'),
    invite(company, invited.user.email, 'editor'),
  ]);
  await readBody(sendRequest(owner, 'delete', removed.memberPath));
  const file = await uploadFile(owner, buildFile(company.productionId));
  return {
    fixture: { ...company, editor, invitationId, file },
    requesters: { owner, editor, viewer, invited, removed, stranger, signedOut: { url: server.url } },
  };
}

test('the table has a row for every route that needs a token', () => {
  const privateOperationIds = Object.keys(operations).filter((id) => !operations[id]?.isPublic);
  expect(authorizationTable.map((row) => row.operationId)).toEqual(
    expect.arrayContaining(privateOperationIds),
  );
});

describeContract('authorization', (server) => {
  test.each(authorizationTable.map((row) => [[row.operationId, row.variant].join(' '), row] as const))(
    '%s',
    async (_title, { attempt, expected }) => {
      const { fixture, requesters } = await createSetup(server);
      // Refusals come first, and the owner last, because a success can change the fixture.
      const actors = ACTORS.toReversed().sort(
        (left, right) => Number(expected[left] === 'ok') - Number(expected[right] === 'ok'),
      );
      const outcomes: Partial<Record<Actor, string>> = {};
      for (const actor of actors) outcomes[actor] = await attempt(requesters[actor], fixture);
      expect(outcomes).toEqual(expected);
    },
  );

  test('change events reach only the members', async () => {
    const { fixture, requesters } = await createSetup(server);
    const signedInActors = ACTORS.filter((actor) => actor !== 'signedOut');
    const chart = buildCreate(fixture.productionId, 'chart');
    const listeners = await Promise.all(signedInActors.map((actor) => connectSocket(requesters[actor])));
    await Promise.all(listeners.map((listener) => joinRoom(listener, fixture.productionId)));

    await applyChanges(fixture.owner, [chart]);
    // Events arrive in order, so a socket that is told of its own new production has had the change.
    for (const [index, actor] of signedInActors.entries()) {
      const { productionId } = await createProduction(requesters[actor]);
      await expect.poll(() => listeners[index]?.membershipEvents.at(-1)?.productionId).toBe(productionId);
    }

    const recipients = signedInActors.filter((_, index) =>
      listeners[index]?.changeEvents.some((event) => event.entityIds.includes(chart.entityId)),
    );
    expect(recipients).toEqual(['owner', 'editor', 'viewer']);
  });

  describe("with another production's ids", () => {
    let own: Company;
    let foreign: Fixture;
    let foreignContent: ReturnType<typeof buildContent>;

    beforeAll(async () => {
      own = await createCompany(server);
      foreign = (await createSetup(server)).fixture;
      foreignContent = buildContent(foreign.productionId);
      await applyChanges(foreign.owner, Object.values(foreignContent));
    });

    test('a refused push returns none of its rows and no cursor', async () => {
      expect(await push(own.owner, [buildUpdate(foreignContent.cue, { text: 'Go' })])).toMatchObject({
        results: [{ row: null }],
        cursors: [],
      });
    });

    test('its cursor gives no access', async () => {
      const { cursor } = await pullProduction(foreign.owner, foreign.productionId);
      expect((await pull(own.owner, { since: cursor })).productions).toMatchObject([
        { id: own.productionId },
      ]);
    });

    test('its rows cannot be edited or deleted through an own production', async () => {
      const target = { ...foreignContent.cue, productionId: own.productionId };
      const { results } = await push(own.owner, [buildUpdate(target, { text: 'Go' }), buildDelete(target)]);
      expect(results).toMatchObject([{ row: null }, { row: null }]);
      expect(await pullRow(foreign.owner, foreignContent.cue)).toMatchObject({
        isDeleted: false,
        fields: { text: '' },
      });
    });

    test.each([
      'placement',
      'stroke',
      'anchorPosition',
      'cue',
      'note',
      'chartLink',
      'scoreBar',
      'scoreCell',
      'groundPlan',
    ] as const)('a %s cannot refer to its rows', async (entity) => {
      const change = { ...foreignContent[entity], id: randomUUID(), productionId: own.productionId };
      expect(await pushForCodes(own.owner, [change])).toEqual(['invalid_change']);
    });

    test.each([
      ['scriptFile', 'fileKey'],
      ['setItem', 'imageKey'],
      ['groundPlan', 'backdropFileKey'],
    ] as const)('a %s cannot use its file key', async (entity, fieldName) => {
      const change = buildCreate(own.productionId, entity, { [fieldName]: foreign.file.fileKey });
      expect(await pushForCodes(own.owner, [change])).toEqual(['invalid_change']);
    });

    test('an upload cannot take its file key', async () => {
      expect(
        await getOutcome(sendChunk(own.owner, { ...foreign.file, productionId: own.productionId })),
      ).toBe('file_key_conflict');
    });

    test('its memberships cannot be managed through an own production', async () => {
      const path = `/productions/${own.productionId}`;
      const { membershipId } = foreign.editor;
      const requests = [
        sendRequest(own.owner, 'patch', `${path}/members/${membershipId}`, { role: 'viewer' }),
        sendRequest(own.owner, 'delete', `${path}/members/${membershipId}`),
        sendRequest(own.owner, 'post', `${path}/transfer-ownership`, { membershipId }),
        sendRequest(own.owner, 'post', `${path}/members/${foreign.invitationId}/resend`),
      ];
      expect(await Promise.all(requests.map(getOutcome))).toEqual([
        'member_not_found',
        'member_not_found',
        'member_not_found',
        'invitation_not_found',
      ]);
    });
  });
});
