import type { Invitation } from '../../src/schemas/members.js';
import type { Change, PullResponse, PushResponse } from '../../src/schemas/sync.js';
import { buildCreate, buildDelete } from './changes.js';
import {
  createEmail,
  getOutcome,
  PASSWORD,
  sendRequest,
  type Collaborator,
  type Company,
  type Requester,
} from './client.js';
import { connectSocket, joinRoom } from './sockets.js';
import { buildFile, requestDownload, sendChunk, type TestFile } from './uploads.js';

export const ACTORS = ['owner', 'editor', 'viewer', 'invited', 'removed', 'stranger', 'signedOut'] as const;
export type Actor = (typeof ACTORS)[number];

export interface Fixture extends Company {
  editor: Collaborator;
  /** The open invitation of the actor `invited`. */
  invitationId: string;
  file: TestFile;
}

interface Row {
  /** An operation id of openapi.json, or a socket event. */
  operationId: string;
  variant?: string;
  /** Returns `ok`, an error code, or `hidden` for a success that reveals nothing of the production. */
  attempt: (actor: Requester, fixture: Fixture) => Promise<string>;
  expected: Record<Actor, string>;
}

const ANY_USER = {
  owner: 'ok',
  editor: 'ok',
  viewer: 'ok',
  invited: 'ok',
  removed: 'ok',
  stranger: 'ok',
  signedOut: 'unauthorized',
};
const MEMBERS = {
  ...ANY_USER,
  invited: 'production_not_found',
  removed: 'membership_removed',
  stranger: 'production_not_found',
};
const EDITORS = { ...MEMBERS, viewer: 'role_read_only' };
const OWNER = { ...MEMBERS, editor: 'owner_required', viewer: 'owner_required' };

function expectOfInvitee(otherOutcome: string): Row['expected'] {
  return {
    ...ANY_USER,
    owner: otherOutcome,
    editor: otherOutcome,
    viewer: otherOutcome,
    removed: otherOutcome,
    stranger: otherOutcome,
  };
}

function attemptRoute(
  method: Parameters<typeof sendRequest>[1],
  getPath: (fixture: Fixture) => string,
  getBody?: (fixture: Fixture) => object,
): Row['attempt'] {
  return (actor, fixture) => getOutcome(sendRequest(actor, method, getPath(fixture), getBody?.(fixture)));
}

function attemptPush(buildChange: (fixture: Fixture) => Change): Row['attempt'] {
  return async (actor, fixture) => {
    const request = sendRequest(actor, 'post', '/sync/push', {
      deviceId: 'device',
      cursor: '',
      changes: [buildChange(fixture)],
    });
    const { ok, body } = (await request) as { ok: boolean; body: PushResponse };
    if (!ok) return getOutcome(request);
    return body.results.map(({ code }) => (code === 'applied' ? 'ok' : code)).join();
  };
}

async function attemptPull(actor: Requester, { productionId }: Fixture): Promise<string> {
  const request = sendRequest(actor, 'get', '/sync');
  const { ok, body } = (await request) as { ok: boolean; body: PullResponse };
  if (!ok) return getOutcome(request);
  if (body.productions.some(({ id }) => id === productionId)) return 'ok';
  return body.removedProductions.find(({ id }) => id === productionId)?.code ?? 'hidden';
}

async function attemptListInvitations(actor: Requester, { invitationId }: Fixture): Promise<string> {
  const request = sendRequest(actor, 'get', '/invitations');
  const { ok, body } = (await request) as { ok: boolean; body: { invitations: Invitation[] } };
  if (!ok) return getOutcome(request);
  return body.invitations.some(({ id }) => id === invitationId) ? 'ok' : 'hidden';
}

function attemptJoin(actor: Requester, { productionId }: Fixture): Promise<string> {
  return connectSocket(actor).then(
    (listener) => joinRoom(listener, productionId),
    (error: Error) => error.message,
  );
}

function getProductionPath(suffix: string): (fixture: Fixture) => string {
  return ({ productionId }) => `/productions/${productionId}${suffix}`;
}

export const authorizationTable: Row[] = [
  { operationId: 'getAccount', attempt: attemptRoute('get', () => '/account'), expected: ANY_USER },
  {
    operationId: 'updateAccount',
    attempt: attemptRoute(
      'patch',
      () => '/account',
      () => ({ displayName: 'Robin' }),
    ),
    expected: ANY_USER,
  },
  {
    operationId: 'deleteAccount',
    attempt: attemptRoute(
      'delete',
      () => '/account',
      () => ({ password: PASSWORD }),
    ),
    expected: { ...ANY_USER, owner: 'ownership_transfer_required' },
  },
  {
    operationId: 'requestEmailConfirmation',
    attempt: attemptRoute('post', () => '/auth/email-confirmation/request'),
    expected: ANY_USER,
  },
  {
    operationId: 'confirmEmail',
    attempt: attemptRoute(
      'post',
      () => '/auth/email-confirmation/confirm',
      () => ({ code: '123456' }),
    ),
    expected: ANY_USER,
  },
  {
    operationId: 'deleteProduction',
    attempt: attemptRoute('delete', getProductionPath('')),
    expected: OWNER,
  },
  {
    operationId: 'listMembers',
    attempt: attemptRoute('get', getProductionPath('/members')),
    expected: MEMBERS,
  },
  {
    operationId: 'inviteMember',
    attempt: attemptRoute('post', getProductionPath('/members'), () => ({
      email: createEmail(),
      role: 'editor',
    })),
    expected: OWNER,
  },
  {
    operationId: 'resendInvitation',
    attempt: attemptRoute(
      'post',
      ({ productionId, invitationId }) => `/productions/${productionId}/members/${invitationId}/resend`,
    ),
    expected: OWNER,
  },
  {
    operationId: 'changeMemberRole',
    attempt: attemptRoute(
      'patch',
      ({ editor }) => editor.memberPath,
      () => ({ role: 'viewer' }),
    ),
    expected: OWNER,
  },
  {
    operationId: 'removeMember',
    attempt: attemptRoute('delete', ({ editor }) => editor.memberPath),
    expected: OWNER,
  },
  {
    operationId: 'leaveProduction',
    attempt: attemptRoute('post', getProductionPath('/leave')),
    expected: { ...MEMBERS, owner: 'ownership_transfer_required' },
  },
  {
    operationId: 'transferOwnership',
    attempt: attemptRoute('post', getProductionPath('/transfer-ownership'), ({ editor }) => ({
      membershipId: editor.membershipId,
    })),
    expected: OWNER,
  },
  { operationId: 'listInvitations', attempt: attemptListInvitations, expected: expectOfInvitee('hidden') },
  {
    operationId: 'acceptInvitation',
    attempt: attemptRoute('post', ({ invitationId }) => `/invitations/${invitationId}/accept`),
    expected: expectOfInvitee('invitation_not_found'),
  },
  {
    operationId: 'declineInvitation',
    attempt: attemptRoute('post', ({ invitationId }) => `/invitations/${invitationId}/decline`),
    expected: expectOfInvitee('invitation_not_found'),
  },
  {
    operationId: 'pullChanges',
    attempt: attemptPull,
    expected: { ...MEMBERS, invited: 'hidden', stranger: 'hidden' },
  },
  {
    operationId: 'pushChanges',
    variant: 'a new chart',
    attempt: attemptPush(({ productionId }) => buildCreate(productionId, 'chart')),
    expected: EDITORS,
  },
  {
    operationId: 'pushChanges',
    variant: 'a create of the same production',
    attempt: attemptPush(({ productionId }) => buildCreate(productionId, 'production')),
    expected: EDITORS,
  },
  {
    operationId: 'pushChanges',
    variant: 'a delete of the production',
    attempt: attemptPush(({ creation }) => buildDelete(creation)),
    expected: { ...EDITORS, editor: 'owner_required' },
  },
  {
    operationId: 'uploadFileChunk',
    attempt: (actor, { productionId }) => getOutcome(sendChunk(actor, buildFile(productionId))),
    expected: EDITORS,
  },
  {
    operationId: 'downloadFile',
    attempt: (actor, { file }) => getOutcome(requestDownload(actor, file)),
    expected: { ...MEMBERS, invited: 'file_not_found', stranger: 'file_not_found' },
  },
  { operationId: 'socket join', attempt: attemptJoin, expected: MEMBERS },
];
