import type { Database, Repositories } from '../../server/src/database/types';
import {
  createMailedCodeRepository,
  createRateLimitRepository,
  createSessionRepository,
  createUserRepository,
} from './accountRepositories';
import { createFileRepository, createRowRepository } from './contentRepositories';
import { createMemoryState } from './memoryState';
import { createMembershipRepository, createProductionRepository } from './productionRepositories';

export function createMemoryRepositories(): Repositories {
  const state = createMemoryState();
  return {
    users: createUserRepository(state),
    sessions: createSessionRepository(state),
    mailedCodes: createMailedCodeRepository(state),
    rateLimits: createRateLimitRepository(state),
    productions: createProductionRepository(state),
    memberships: createMembershipRepository(state),
    rows: createRowRepository(state),
    files: createFileRepository(state),
  };
}

/**
 * Transactions run one at a time, which stands in for every lock. Nothing rolls back: the services refuse a
 * request before their first write.
 */
export function createMemoryDatabase(repositories: Repositories): Database {
  let lastTransaction: Promise<unknown> = Promise.resolve();

  function runExclusively<Result>(work: (repositories: Repositories) => Promise<Result>): Promise<Result> {
    const result = lastTransaction.then(() => work(repositories));
    lastTransaction = result.catch(() => undefined);
    return result;
  }

  return {
    ...repositories,
    runInTransaction: runExclusively,
    runInSnapshot: runExclusively,
    checkHealth: async () => undefined,
  };
}
