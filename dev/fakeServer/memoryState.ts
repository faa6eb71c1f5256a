import type {
  MailedCode,
  RateLimitCounter,
  SessionRecord,
  UserRecord,
} from '../../server/src/database/accountTypes';
import type {
  FileRecord,
  MembershipRecord,
  ProductionRecord,
} from '../../server/src/database/productionTypes';
import type { MergeCode } from '../../server/src/merge/mergeChange';
import type { RowMap } from '../../server/src/merge/storedRow';

export interface StoredProduction {
  record: ProductionRecord;
  /** In version order. */
  commits: { firstVersion: number; nonce: string }[];
  processedCodes: Map<string, MergeCode>;
  rows: RowMap;
}

/** Records are replaced, never modified, so a caller can keep one that it has read. */
export interface MemoryState {
  users: Map<string, UserRecord>;
  sessions: Map<string, SessionRecord>;
  refreshTokens: Map<string, { sessionId: string; parentHash: string | null }>;
  mailedCodes: Map<string, MailedCode>;
  rateLimits: Map<string, RateLimitCounter>;
  productions: Map<string, StoredProduction>;
  memberships: Map<string, MembershipRecord>;
  files: Map<string, FileRecord>;
}

export function createMemoryState(): MemoryState {
  return {
    users: new Map(),
    sessions: new Map(),
    refreshTokens: new Map(),
    mailedCodes: new Map(),
    rateLimits: new Map(),
    productions: new Map(),
    memberships: new Map(),
    files: new Map(),
  };
}

export function filterValues<Value>(map: Map<string, Value>, isMatch: (value: Value) => boolean): Value[] {
  return [...map.values()].filter(isMatch);
}

/** Returns the deleted keys. */
export function deleteWhere<Value>(
  map: Map<string, Value>,
  isMatch: (value: Value, key: string) => boolean,
): string[] {
  const keys = [...map].filter(([key, value]) => isMatch(value, key)).map(([key]) => key);
  for (const key of keys) map.delete(key);
  return keys;
}

export function getProduction(state: MemoryState, productionId: string): StoredProduction {
  const production = state.productions.get(productionId);
  if (!production) throw new Error(`Production ${productionId} is not stored`);
  return production;
}
