import type { FileRepository, RowRepository, VersionRange } from '../../server/src/database/productionTypes';
import { listFieldNames } from '../../server/src/merge/entities';
import { estimateByteCount, formatRowKey, type StoredRow } from '../../server/src/merge/storedRow';
import { deleteWhere, filterValues, getProduction, type MemoryState } from './memoryState';

function toTuple({ entity, id, version, updatedAt, isDeleted, fields }: StoredRow): unknown[] {
  return [id, version, updatedAt, isDeleted, ...listFieldNames(entity).map((name) => fields[name])];
}

export function createRowRepository(state: MemoryState): RowRepository {
  function listRows(productionId: string, isMatch: (row: StoredRow) => boolean): StoredRow[] {
    return filterValues(getProduction(state, productionId).rows, isMatch).sort(
      (left, right) => left.version - right.version,
    );
  }

  function listRange({ productionId, afterVersion, untilVersion }: VersionRange): StoredRow[] {
    return listRows(productionId, ({ version }) => version > afterVersion && version <= untilVersion);
  }

  return {
    findByIds: async (productionId, entity, ids) =>
      ids.flatMap((id) => getProduction(state, productionId).rows.get(formatRowKey({ entity, id })) ?? []),
    listByEntity: async (productionId, entity) => listRows(productionId, (row) => row.entity === entity),
    listByAuthor: async (productionId, entity, authorId) =>
      listRows(productionId, (row) => row.entity === entity && row.fields.authorId === authorId),
    listSizes: async (range) =>
      listRange(range).map((row) => ({
        entity: row.entity,
        version: row.version,
        byteCount: estimateByteCount(row),
      })),
    listTuples: async (range, entity) =>
      listRange(range)
        .filter((row) => row.entity === entity)
        .map(toTuple),
    async save(productionId, rows) {
      for (const row of rows) getProduction(state, productionId).rows.set(formatRowKey(row), row);
    },
    async deleteByProduction(productionId) {
      getProduction(state, productionId).rows.clear();
    },
  };
}

export function createFileRepository({ files, memberships }: MemoryState): FileRepository {
  return {
    async insert(file) {
      if (!files.has(file.key)) files.set(file.key, file);
    },
    lock: async (key) => files.get(key) ?? null,
    findByKeys: async (keys) => filterValues(files, (file) => keys.includes(file.key)),
    listByProduction: async (productionId) =>
      filterValues(files, (file) => file.productionId === productionId),
    async listByOwner(ownerId) {
      const ownerships = filterValues(
        memberships,
        ({ userId, role }) => userId === ownerId && role === 'owner',
      );
      return filterValues(files, (file) =>
        ownerships.some(({ productionId }) => productionId === file.productionId),
      );
    },
    listProductionIds: async () => [...new Set([...files.values()].map((file) => file.productionId))],
    lockQuota: async () => undefined,
    async update(file) {
      files.set(file.key, file);
    },
    async delete(key) {
      files.delete(key);
    },
    async deleteByProduction(productionId) {
      deleteWhere(files, (file) => file.productionId === productionId);
    },
  };
}
