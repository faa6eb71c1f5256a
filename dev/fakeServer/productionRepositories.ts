import type {
  MembershipRecord,
  MembershipRepository,
  ProductionRecord,
  ProductionRepository,
} from '../../server/src/database/productionTypes';
import type { Cursor } from '../../server/src/merge/cursor';
import { formatRowKey } from '../../server/src/merge/storedRow';
import type { Invitation } from '../../server/src/schemas/members';
import { filterValues, getProduction, type MemoryState } from './memoryState';

function findNonce(state: MemoryState, productionId: string, version: number): string | undefined {
  const production = state.productions.get(productionId);
  if (!production || version > production.record.version) return undefined;
  return production.commits.findLast((commit) => commit.firstVersion <= version)?.nonce;
}

export function createProductionRepository(state: MemoryState): ProductionRepository {
  const find = async (id: string): Promise<ProductionRecord | null> =>
    state.productions.get(id)?.record ?? null;
  const isUnknown = (cursor: Cursor): boolean =>
    findNonce(state, cursor.productionId, cursor.version) !== cursor.nonce;
  return {
    find,
    lock: find,
    async insert(id) {
      if (state.productions.has(id)) return false;
      const record = {
        id,
        version: 0,
        membersVersion: 0,
        filesVersion: 0,
        isDeleted: false,
        createdAt: Date.now(),
      };
      state.productions.set(id, { record, commits: [], processedCodes: new Map(), rows: new Map() });
      return true;
    },
    listByUser: async (userId, cursors) =>
      filterValues(state.memberships, (membership) => membership.userId === userId).map(
        ({ productionId, role, status }) => ({
          ...getProduction(state, productionId).record,
          role,
          status,
          hasUnknownCursor: cursors.some(
            (cursor) => cursor.productionId === productionId && isUnknown(cursor),
          ),
        }),
      ),
    hasUnknownCursor: async (cursors) => cursors.some(isUnknown),
    async getCursor(productionId, version) {
      const nonce = findNonce(state, productionId, version);
      if (!nonce) throw new Error(`Production ${productionId} has no version ${version}`);
      return { productionId, version, nonce };
    },
    async saveCommit(record, firstVersion, nonce) {
      const production = getProduction(state, record.id);
      production.record = record;
      production.commits.push({ firstVersion, nonce });
    },
    async markDeleted(id) {
      const production = getProduction(state, id);
      production.record = { ...production.record, isDeleted: true };
      production.commits = [];
      production.processedCodes.clear();
    },
    async findProcessedChanges(productionId, changeIds) {
      const { processedCodes } = getProduction(state, productionId);
      return new Map(
        changeIds.flatMap((id) => {
          const code = processedCodes.get(id);
          return code ? [[id, code] as const] : [];
        }),
      );
    },
    async insertProcessedChanges(productionId, codesByChangeId) {
      const { processedCodes } = getProduction(state, productionId);
      for (const [id, code] of codesByChangeId) processedCodes.set(id, code);
    },
  };
}

export function createMembershipRepository(state: MemoryState): MembershipRepository {
  function listSorted(isMatch: (membership: MembershipRecord) => boolean): MembershipRecord[] {
    return filterValues(state.memberships, isMatch).sort((left, right) => left.invitedAt - right.invitedAt);
  }

  function getDisplayName(membership: MembershipRecord | undefined): string | null {
    return state.users.get(membership?.userId ?? '')?.displayName ?? null;
  }

  function toInvitation({ id, productionId, role, invitedAt }: MembershipRecord): Invitation {
    const [owner] = listSorted((other) => other.productionId === productionId && other.role === 'owner');
    const row = getProduction(state, productionId).rows.get(
      formatRowKey({ entity: 'production', id: productionId }),
    );
    return {
      id,
      productionId,
      role,
      invitedAt,
      productionTitle: String(row?.fields.title),
      ownerDisplayName: getDisplayName(owner) ?? '',
    };
  }

  return {
    async save(membership) {
      state.memberships.set(membership.id, membership);
    },
    findById: async (id) => state.memberships.get(id) ?? null,
    findByUser: async (productionId, userId) =>
      listSorted(
        (membership) => membership.productionId === productionId && membership.userId === userId,
      )[0] ?? null,
    listByProduction: async (productionId) =>
      listSorted((membership) => membership.productionId === productionId).map((membership) => ({
        ...membership,
        displayName: getDisplayName(membership),
      })),
    listInvitations: async (email) =>
      listSorted(({ invitedEmail, status }) => invitedEmail === email && status === 'invited').map(
        toInvitation,
      ),
  };
}
