import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { CollaboratorRole } from '../../src/api/types';
import type { LocalStore } from '../../src/database/LocalStore';
import type { Session } from '../../src/sync/Session';
import { SessionManager } from '../../src/sync/SessionManager';
import { createNodeAdapters } from '../node/createNodeAdapters';
import { addMember, signUpAndConfirm } from '../testing/testAccounts';

export interface Login {
  displayName: string;
  email: string;
  password: string;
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
    const session = await signUpAndConfirm(sessionManager, mailboxUrl, login);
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
    await addMember(this.session, member.sessionManager, productionId, role);
    await member.sync();
  }

  async close(): Promise<void> {
    await this.sessionManager.close();
    await rm(this.directory, { recursive: true, force: true });
  }
}
