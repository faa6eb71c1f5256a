import { v5 } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AuthApi } from '../api/AuthApi';
import { Authenticator } from '../api/Authenticator';
import { createHttpClient, DEFAULT_TIMEOUT_MS } from '../api/httpClient';
import type { Account, ApiSchemas, Credentials, User } from '../api/types';
import { SerialQueue } from '../domain/SerialQueue';
import {
  closeSession,
  deleteSessionData,
  openSession,
  type Session,
  type SessionEnvironment,
} from './Session';
import type { SyncAdapters } from './types';

export type SessionState =
  | { status: 'loading' | 'signedOut'; session: null; user: null; isAuthenticationExpired: false }
  | {
      status: 'signedIn';
      session: Session;
      user: User;
      /** The server wants the password again. The local data stays readable and editable meanwhile. */
      isAuthenticationExpired: boolean;
    };

interface SessionManagerOptions {
  adapters: SyncAdapters;
  serverUrl: string;
  timeoutMs?: number;
  getDeviceTime?: () => number;
}

const NO_SESSION = { session: null, user: null, isAuthenticationExpired: false } as const;

/** Signs in and out, and owns the one open `Session`. The caller starts the session's sync engine. */
export class SessionManager {
  readonly state: StoreApi<SessionState> = createStore<SessionState>(() => ({
    status: 'loading',
    ...NO_SESSION,
  }));
  private readonly environment: SessionEnvironment;
  private readonly authApi: AuthApi;
  private readonly credentialsKey: string;
  private readonly transitions = new SerialQueue();
  private active: { session: Session; authenticator: Authenticator } | null = null;

  constructor({
    adapters,
    serverUrl,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    getDeviceTime = Date.now,
  }: SessionManagerOptions) {
    const server = { serverUrl: serverUrl.replace(/\/+$/, ''), timeoutMs };
    this.environment = { adapters, server, getDeviceTime };
    this.authApi = new AuthApi(createHttpClient(server));
    this.credentialsKey = `credentials.${v5(server.serverUrl, v5.URL)}`;
  }

  /** Opens the account that was signed in, if any. Needs no network. */
  restore(): Promise<void> {
    return this.transitions.enqueue(async () => {
      if (this.active) return;
      const json = await this.environment.adapters.secureStorage.get(this.credentialsKey);
      if (json) await this.openAccount(JSON.parse(json) as Credentials);
      else this.state.setState({ status: 'signedOut', ...NO_SESSION });
    });
  }

  /** Keeps the open session if it is the same user's. Another user's data stays on the device, unsent. */
  async signIn(request: ApiSchemas['LoginRequest']): Promise<Session> {
    return this.applyCredentials(await this.authApi.logIn(request));
  }

  async signUp(request: ApiSchemas['SignUpRequest']): Promise<Session> {
    return this.applyCredentials(await this.authApi.signUp(request));
  }

  requestPasswordReset(email: string): Promise<void> {
    return this.authApi.requestPasswordReset(email);
  }

  /** Sets the new password and signs in. */
  async confirmPasswordReset(request: ApiSchemas['PasswordResetRequest']): Promise<Session> {
    return this.applyCredentials(await this.authApi.confirmPasswordReset(request));
  }

  requestEmailConfirmation(): Promise<void> {
    return this.getActive().session.api.requestEmailConfirmation();
  }

  async confirmEmail(code: string): Promise<void> {
    await this.saveUser(await this.getActive().session.api.confirmEmail(code));
  }

  async updateDisplayName(displayName: string): Promise<void> {
    await this.saveUser(await this.getActive().session.api.updateAccount(displayName));
  }

  /** Also updates `state.user`, which another device may have changed. */
  async fetchAccount(): Promise<Account> {
    const account = await this.getActive().session.api.getAccount();
    await this.saveUser(account.user);
    return account;
  }

  /** Removes the account's local data, pending changes included. Succeeds offline too. */
  async signOut(): Promise<void> {
    const { refreshToken } = this.getActive().authenticator.getCredentials();
    await this.transitions.enqueue(() => this.removeAccount());
    // Offline, the server's session stays until it expires, but nobody holds its tokens.
    await this.authApi.signOut(refreshToken).catch(() => undefined);
  }

  async deleteAccount(password: string): Promise<void> {
    await this.getActive().session.api.deleteAccount(password);
    await this.transitions.enqueue(() => this.removeAccount());
  }

  /** Releases the database and the socket, and keeps the data. `restore` opens them again. */
  close(): Promise<void> {
    return this.transitions.enqueue(() => this.closeAccount('loading'));
  }

  private getActive(): { session: Session; authenticator: Authenticator } {
    if (!this.active) throw new Error('no user is signed in');
    return this.active;
  }

  private applyCredentials(credentials: Credentials): Promise<Session> {
    return this.transitions.enqueue(async () => {
      if (this.active?.session.userId === credentials.user.id) {
        const { session, authenticator } = this.active;
        await authenticator.replaceCredentials(credentials);
        this.state.setState({ isAuthenticationExpired: false });
        session.syncEngine.resume();
        return session;
      }
      await this.closeAccount('signedOut');
      await this.saveCredentials(credentials);
      return this.openAccount(credentials);
    });
  }

  private async saveCredentials(credentials: Credentials): Promise<void> {
    await this.environment.adapters.secureStorage.set(this.credentialsKey, JSON.stringify(credentials));
    if (this.active?.session.userId === credentials.user.id) this.state.setState({ user: credentials.user });
  }

  private async saveUser(user: User): Promise<void> {
    if (this.active?.session.userId === user.id) await this.active.authenticator.replaceUser(user);
  }

  private async openAccount(credentials: Credentials): Promise<Session> {
    const authenticator = new Authenticator({
      authApi: this.authApi,
      credentials,
      saveCredentials: (nextCredentials) => this.saveCredentials(nextCredentials),
      onExpired: () => this.state.setState({ isAuthenticationExpired: true }),
    });
    const session = await openSession(this.environment, authenticator);
    this.active = { session, authenticator };
    this.state.setState({
      status: 'signedIn',
      session,
      user: credentials.user,
      isAuthenticationExpired: false,
    });
    return session;
  }

  private async closeAccount(status: 'loading' | 'signedOut'): Promise<void> {
    if (!this.active) return;
    const { session, authenticator } = this.active;
    this.active = null;
    this.state.setState({ status, ...NO_SESSION });
    await authenticator.close();
    await closeSession(session);
  }

  /** The tokens go last, so that an interrupted sign-out leaves no data that nobody can sign out of. */
  private async removeAccount(): Promise<void> {
    const session = this.active?.session;
    if (!session) return;
    await this.closeAccount('signedOut');
    await deleteSessionData(this.environment, session);
    await this.environment.adapters.secureStorage.delete(this.credentialsKey);
  }
}
