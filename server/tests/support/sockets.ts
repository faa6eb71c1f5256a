import { io, type Socket } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import type { ChangeEvent, JoinResult, MembershipEvent } from '../../src/schemas/socketEvents.js';
import { buildCreate } from './changes.js';
import {
  applyChanges,
  invite,
  readBody,
  sendRequest,
  type Collaborator,
  type Company,
  type Requester,
} from './client.js';

interface Listener {
  socket: Socket;
  changeEvents: ChangeEvent[];
  membershipEvents: MembershipEvent[];
}

/** Rejects with the error code if the handshake is refused. The socket closes when the test ends. */
export async function connectSocket({ url, accessToken }: Requester): Promise<Listener> {
  const socket = io(url, {
    auth: { token: accessToken },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const listener: Listener = { socket, changeEvents: [], membershipEvents: [] };
  socket.on('change', (event: ChangeEvent) => listener.changeEvents.push(event));
  socket.on('membership', (event: MembershipEvent) => listener.membershipEvents.push(event));
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return listener;
}

/** Returns `ok`, or the error code. */
export async function joinRoom({ socket }: Listener, productionId: string): Promise<string> {
  const { error } = (await socket.emitWithAck('join', { productionId })) as JoinResult;
  return error?.code ?? 'ok';
}

export async function listenToProduction(requester: Requester, productionId: string): Promise<Listener> {
  const listener = await connectSocket(requester);
  const outcome = await joinRoom(listener, productionId);
  if (outcome !== 'ok') throw new Error(outcome);
  return listener;
}

/** Removes `member`, edits the production, and checks that the member's socket received only the removal. */
export async function expectOnlyRemovalEvent(company: Company, member: Collaborator): Promise<void> {
  const { changeEvents, membershipEvents } = await listenToProduction(member, company.productionId);
  await readBody(sendRequest(company.owner, 'delete', member.memberPath));
  await expect.poll(() => membershipEvents.at(-1)?.status).toBe('removed');

  const chart = buildCreate(company.productionId, 'chart');
  await applyChanges(company.owner, [chart]);
  // Events arrive in order, so the change would have come before this invitation.
  await invite(company, member.user.email, 'viewer');
  await expect.poll(() => membershipEvents.at(-1)?.status).toBe('invited');
  expect(changeEvents.flatMap((event) => event.entityIds)).not.toContain(chart.entityId);
}
