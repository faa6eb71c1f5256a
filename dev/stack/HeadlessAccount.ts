import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { CollaboratorRole } from '../../src/api/types';
import type { LocalStore } from '../../src/database/LocalStore';
import { createId } from '../../src/domain/ids';
import type { Session } from '../../src/sync/Session';
import { SessionManager } from '../../src/sync/SessionManager';
import { createNodeAdapters } from '../node/createNodeAdapters';
import { waitForMailedCode } from './mailbox';

export interface Login {
  displayName: string;
  email: string;
  password: string;
}

/** Stores `bytes` as a file of the production, and returns its key. It uploads once a row refers to it. */
export async function importFileBytes(
  { files }: Session,
  productionId: string,
  bytes: Uint8Array | string,
): Promise<string> {
  const sourcePath = `cache/${createId()}`;
  await files.storage.write(sourcePath, bytes);
  return files.importFile({ productionId, sourcePath });
}

/** A new account on a device with no screen, which runs the app's own storage and sync code in Node. */
export class HeadlessAccount {
  readonly store: LocalStore;

  private constructor(
    readonly login: Login,
    readonly sessionManager: SessionManager,
    readonly session: Session,
    private readonly directory: string,
  ) {
    this.store = session.store;
  }

  /** Signs up and confirms the address. */
  static async create(
    { serverUrl, mailboxUrl }: { serverUrl: string; mailboxUrl: string },
    login: Login,
  ): Promise<HeadlessAccount> {
    const directory = await mkdtemp(join(tmpdir(), 'spikebook-device-'));
    const sessionManager = new SessionManager({ adapters: createNodeAdapters(directory), serverUrl });
    const session = await sessionManager.signUp(login);
    await sessionManager.confirmEmail(await waitForMailedCode(mailboxUrl, login.email, /^Confirm/));
    return new HeadlessAccount(login, sessionManager, session, directory);
  }

  /** Pushes, pulls and transfers files. Nothing syncs by itself. */
  async sync(): Promise<void> {
    await this.session.syncEngine.syncNow();
    await this.session.syncEngine.transferFilesNow();
  }

  /** Invites `member`, who accepts and pulls the production. */
  async addMember(productionId: string, member: HeadlessAccount, role: CollaboratorRole): Promise<void> {
    await this.sync();
    const { members } = await this.session.api.inviteMember(productionId, {
      email: member.login.email,
      role,
    });
    await member.session.api.acceptInvitation(members.find(({ email }) => email === member.login.email)!.id);
    await member.sync();
  }

  async close(): Promise<void> {
    await this.sessionManager.close();
    await rm(this.directory, { recursive: true, force: true });
  }
}
