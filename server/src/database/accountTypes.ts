import type { User } from '../schemas/accounts.js';

export interface UserRecord extends User {
  passwordHash: string;
}

export interface UserRepository {
  /** Returns false if the address is taken. */
  insert(user: UserRecord): Promise<boolean>;
  findById(id: string): Promise<UserRecord | null>;
  findByEmail(email: string): Promise<UserRecord | null>;
  /** Locks the user until the transaction ends. */
  lock(id: string): Promise<UserRecord | null>;
  update(user: UserRecord): Promise<void>;
  /** Also deletes the user's sessions, codes and memberships. */
  delete(id: string): Promise<void>;
}

export interface SessionRecord {
  id: string;
  userId: string;
  expiresAt: number;
}

export interface SessionRepository {
  save(session: SessionRecord): Promise<void>;
  /** Returns the user of an unexpired session. */
  findUser(sessionId: string): Promise<User | null>;
  /** Returns the unexpired session of a refresh token, locked until the transaction ends. */
  lockByRefreshToken(tokenHash: string): Promise<SessionRecord | null>;
  /** Adds a token, and deletes all others of the session except its parent and the parent's successors. */
  addRefreshToken(sessionId: string, tokenHash: string, parentHash: string | null): Promise<void>;
  delete(sessionId: string): Promise<void>;
  /** Returns the ids of the deleted sessions. */
  deleteByUser(userId: string): Promise<string[]>;
  deleteExpired(): Promise<void>;
}

export type CodePurpose = 'emailConfirmation' | 'passwordReset';

export interface MailedCode {
  userId: string;
  purpose: CodePurpose;
  codeHash: string;
  attemptCount: number;
  expiresAt: number;
}

export interface MailedCodeRepository {
  /** Replaces the user's code of the same purpose. */
  save(code: MailedCode): Promise<void>;
  find(userId: string, purpose: CodePurpose): Promise<MailedCode | null>;
  delete(userId: string, purpose: CodePurpose): Promise<void>;
}

export interface RateLimitCounter {
  hitCount: number;
  expiresAt: number;
}

export interface RateLimitRepository {
  /** Starts a new window when the counter has expired. */
  increment(key: string, windowMs: number): Promise<RateLimitCounter>;
  decrement(key: string): Promise<void>;
  delete(key: string): Promise<void>;
  deleteExpired(): Promise<void>;
}
