import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect } from 'vitest';
import type { Session } from '../../src/schemas/accounts.js';
import type { ErrorBody } from '../../src/schemas/errors.js';
import type { CollaboratorRole, InvitationResult } from '../../src/schemas/members.js';
import {
  pullResponseSchema,
  pushResponseSchema,
  type Change,
  type ChangeCode,
  type PulledProduction,
  type PullQuery,
  type PullResponse,
  type PushResponse,
  type ServerRow,
} from '../../src/schemas/sync.js';
import { buildCreate } from './changes.js';
import type { TestServer } from './testServer.js';

export const PASSWORD = 'correct horse battery';

/** Someone who sends requests, signed in or not. */
export interface Requester {
  url: string;
  accessToken?: string;
}

export interface Client extends Requester, Session {
  accessToken: string;
  deviceId: string;
}

export function sendRequest(
  requester: Requester,
  method: 'get' | 'post' | 'patch' | 'delete',
  path: string,
  body?: object,
): supertest.Test {
  const request = supertest(requester.url)[method](path).send(body);
  return requester.accessToken ? request.auth(requester.accessToken, { type: 'bearer' }) : request;
}

/** Returns `ok` for a success, and otherwise the error code. */
export async function getOutcome(request: PromiseLike<supertest.Response>): Promise<string> {
  const response = await request;
  return response.ok ? 'ok' : (response.body as ErrorBody).code;
}

export async function readBody<Body>(request: PromiseLike<supertest.Response>): Promise<Body> {
  const response = await request;
  if (!response.ok) throw new Error(`Expected a success, received ${response.status} ${response.text}`);
  return response.body as Body;
}

export function createEmail(): string {
  return `${randomUUID()}@example.test`;
}

export async function signUp(
  server: Requester,
  email = createEmail(),
  displayName = 'Morgan',
): Promise<Client> {
  const session = await readBody<Session>(
    sendRequest(server, 'post', '/auth/sign-up', { email, password: PASSWORD, displayName }),
  );
  return { ...session, url: server.url, deviceId: randomUUID() };
}

export async function signUpConfirmed(server: TestServer, email = createEmail()): Promise<Client> {
  const client = await signUp(server, email);
  const code = await server.mailbox.takeCode(email);
  await readBody(sendRequest(client, 'post', '/auth/email-confirmation/confirm', { code }));
  return client;
}

/** Signs the same user in on another device. */
export async function logIn({ url, user }: Client): Promise<Client> {
  const session = await readBody<Session>(
    sendRequest({ url }, 'post', '/auth/login', { email: user.email, password: PASSWORD }),
  );
  return { ...session, url, deviceId: randomUUID() };
}

export async function push(client: Client, changes: object[], cursor = ''): Promise<PushResponse> {
  const body = { deviceId: client.deviceId, cursor, changes };
  return pushResponseSchema.parse(await readBody(sendRequest(client, 'post', '/sync/push', body)));
}

export async function pushForCodes(client: Client, changes: object[], cursor = ''): Promise<ChangeCode[]> {
  return (await push(client, changes, cursor)).results.map((result) => result.code);
}

export async function applyChanges(client: Client, changes: Change[]): Promise<void> {
  const { results } = await push(client, changes);
  expect(results.filter((result) => result.code !== 'applied')).toEqual([]);
}

export async function pull(client: Client, query: PullQuery = {}): Promise<PullResponse> {
  return pullResponseSchema.parse(await readBody(sendRequest(client, 'get', '/sync').query(query)));
}

export async function pullProduction(
  client: Client,
  productionId: string,
  since?: string,
): Promise<PulledProduction> {
  const production = (await pull(client, { since })).productions.find(({ id }) => id === productionId);
  if (!production) throw new Error(`The pull has no production ${productionId}`);
  return production;
}

export function listRows(production: PulledProduction): ServerRow[] {
  return production.tables.flatMap(({ entity, fieldNames, rows }) =>
    rows.map(([id, version, updatedAt, isDeleted, ...values]) => {
      const fields = Object.fromEntries(fieldNames.map((name, index) => [name, values[index]]));
      return { entity, id, version, updatedAt, isDeleted, fields } as ServerRow;
    }),
  );
}

/** Returns the row that `change` names, from a first pull. */
export async function pullRow(client: Client, change: Change): Promise<ServerRow | undefined> {
  const rows = listRows(await pullProduction(client, change.productionId));
  return rows.find(({ entity, id }) => entity === change.entity && id === change.entityId);
}

export interface Company {
  owner: Client;
  productionId: string;
  /** The change that created the production. */
  creation: Change;
}

export async function createProduction(owner: Client): Promise<Company> {
  const creation = buildCreate(randomUUID(), 'production');
  await applyChanges(owner, [creation]);
  return { owner, productionId: creation.productionId, creation };
}

export async function createCompany(server: Requester): Promise<Company> {
  return createProduction(await signUp(server));
}

/** Returns the membership id. */
export async function invite(
  { owner, productionId }: Company,
  email: string,
  role: CollaboratorRole,
): Promise<string> {
  const { members } = await readBody<InvitationResult>(
    sendRequest(owner, 'post', `/productions/${productionId}/members`, { email, role }),
  );
  return members.find((member) => member.email === email)!.id;
}

export interface Collaborator extends Client {
  membershipId: string;
  /** The path of the membership. */
  memberPath: string;
}

export async function joinCompany(
  company: Company,
  client: Client,
  role: CollaboratorRole,
): Promise<Collaborator> {
  const membershipId = await invite(company, client.user.email, role);
  await readBody(sendRequest(client, 'post', `/invitations/${membershipId}/accept`));
  return {
    ...client,
    membershipId,
    memberPath: `/productions/${company.productionId}/members/${membershipId}`,
  };
}

export async function addCollaborator(
  server: TestServer,
  company: Company,
  role: CollaboratorRole,
): Promise<Collaborator> {
  return joinCompany(company, await signUpConfirmed(server), role);
}
