import { ENTITY_TABLES } from '../../database/entityTables';
import { getEntityTopics } from '../../database/topics';
import { countRows, getRow, listRows, type RowFilter } from '../../database/visibleRows';
import type { EntityName, Row } from '../../domain/entities';
import { useLocalQuery } from './useLocalQuery';

function getFilterTopics(
  entity: EntityName,
  filter: Partial<Record<string, string | number | string[]>>,
): string[] {
  const partitionValue = filter[ENTITY_TABLES[entity].partitionField ?? ''];
  if (partitionValue === undefined) return getEntityTopics(entity);
  return [partitionValue].flat().flatMap((partitionId) => getEntityTopics(entity, String(partitionId)));
}

// Each hook returns undefined while it loads.

export function useRows<Entity extends EntityName>(
  entity: Entity,
  productionId: string,
  filter: RowFilter<Entity> = {},
): Row<Entity>[] | undefined {
  return useLocalQuery({
    key: ['rows', entity, filter],
    productionId,
    topics: getFilterTopics(entity, filter),
    read: (store) => listRows(store, entity, productionId, filter),
  });
}

/** Returns null if `id` is null or names no visible row. */
export function useRow<Entity extends EntityName>(
  entity: Entity,
  productionId: string,
  id: string | null,
): Row<Entity> | null | undefined {
  return useLocalQuery({
    key: ['row', entity, id],
    productionId,
    topics: getEntityTopics(entity),
    read: async (store) => (id === null ? null : getRow(store, entity, productionId, id)),
  });
}

export function useRowCount(entity: EntityName, productionId: string): number | undefined {
  return useLocalQuery({
    key: ['rowCount', entity],
    productionId,
    topics: getEntityTopics(entity),
    read: (store) => countRows(store, entity, productionId),
  });
}
