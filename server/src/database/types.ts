import type {
  MailedCodeRepository,
  RateLimitRepository,
  SessionRepository,
  UserRepository,
} from './accountTypes.js';
import type {
  FileRepository,
  MembershipRepository,
  ProductionRepository,
  RowRepository,
} from './productionTypes.js';

/** All times are in milliseconds since the Unix epoch. */
export interface Repositories {
  users: UserRepository;
  sessions: SessionRepository;
  mailedCodes: MailedCodeRepository;
  rateLimits: RateLimitRepository;
  productions: ProductionRepository;
  memberships: MembershipRepository;
  rows: RowRepository;
  files: FileRepository;
}

export interface Database extends Repositories {
  runInTransaction<Result>(work: (repositories: Repositories) => Promise<Result>): Promise<Result>;
  /** Every read in `work` sees the same committed state. */
  runInSnapshot<Result>(work: (repositories: Repositories) => Promise<Result>): Promise<Result>;
  checkHealth(): Promise<void>;
}
