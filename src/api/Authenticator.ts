import { SerialQueue } from '../domain/SerialQueue';
import { ApiError, hasErrorCode } from './ApiError';
import type { AuthApi } from './AuthApi';
import type { Credentials, User } from './types';

interface AuthenticatorOptions {
  authApi: AuthApi;
  credentials: Credentials;
  saveCredentials(credentials: Credentials): Promise<void>;
  /** The server refused the refresh token, so the user must sign in again. */
  onExpired(): void;
}

/** Holds one account's tokens, and refreshes them once for all the requests that they failed. */
export class Authenticator {
  private readonly saves = new SerialQueue();
  private credentials: Credentials;
  private isExpired = false;
  private activeRefresh: Promise<void> | null = null;

  constructor(private readonly options: AuthenticatorOptions) {
    this.credentials = options.credentials;
  }

  getCredentials(): Credentials {
    return this.credentials;
  }

  getIsExpired(): boolean {
    return this.isExpired;
  }

  async replaceCredentials(credentials: Credentials): Promise<void> {
    await this.updateCredentials(credentials);
    this.isExpired = false;
  }

  replaceUser(user: User): Promise<void> {
    return this.updateCredentials({ user });
  }

  /** Refuses all later requests, and discards the result of a refresh in flight. */
  async close(): Promise<void> {
    this.isExpired = true;
    await this.saves.waitUntilIdle();
  }

  /** Calls `send`, and calls it again with a new token if it fails with `unauthorized`. */
  async sendAuthorized<Result>(send: (headers: Record<string, string>) => Promise<Result>): Promise<Result> {
    const { accessToken } = this.credentials;
    try {
      return await send(this.buildHeaders());
    } catch (error) {
      if (this.isExpired || !hasErrorCode(error, 'unauthorized')) throw error;
    }
    if (accessToken === this.credentials.accessToken) {
      this.activeRefresh ??= this.refreshTokens().finally(() => (this.activeRefresh = null));
      await this.activeRefresh;
    }
    return send(this.buildHeaders());
  }

  /** Saves before use: using new tokens invalidates the old ones, which a restart would otherwise load. */
  private updateCredentials(update: Partial<Credentials>): Promise<void> {
    return this.saves.enqueue(async () => {
      const credentials = { ...this.credentials, ...update };
      await this.options.saveCredentials(credentials);
      this.credentials = credentials;
    });
  }

  private buildHeaders(): Record<string, string> {
    if (this.isExpired) throw new ApiError('unauthorized', 'the session has expired or is closed');
    return { Authorization: `Bearer ${this.credentials.accessToken}` };
  }

  private async refreshTokens(): Promise<void> {
    const { refreshToken } = this.credentials;
    const isCurrent = (): boolean => !this.isExpired && this.credentials.refreshToken === refreshToken;
    try {
      const credentials = await this.options.authApi.refreshSession(refreshToken);
      if (isCurrent()) await this.updateCredentials(credentials);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized') && isCurrent()) {
        this.isExpired = true;
        this.options.onExpired();
      }
      throw error;
    }
  }
}
