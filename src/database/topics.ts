import type { EntityName } from '../domain/entities';
import { ENTITY_TABLES } from './entityTables';

// A topic names data that a transaction changes and that a query depends on. A write to a row
// reports its entity's name and its partition's topic.

/** Reported when all data of a production may have changed. Every query depends on it. */
export const ALL_DATA_TOPIC = 'allData';

export const PENDING_CHANGES_TOPIC = 'pendingChanges';
export const REJECTED_CHANGES_TOPIC = 'rejectedChanges';

/** The user's role and the member list. */
export const MEMBERS_TOPIC = 'members';

/** The time of the last sync, and whether the first pull is complete. */
export const SYNC_STATE_TOPIC = 'syncState';

/** Which files are on the device or on the server, and which uploads were refused. */
export const FILES_TOPIC = 'files';

/** The rows of `entity` whose `partitionField` is `partitionId`, such as one chart's placements. */
export function getPartitionTopic(entity: EntityName, partitionId: string): string {
  return `${entity}:${partitionId}`;
}

/** Reported when a row of `entity` is deleted, restored or pulled, which can hide or show its children. */
export function getVisibilityTopic(entity: EntityName): string {
  return `${entity}:visibility`;
}

/** Returns the topics of a query that reads the visible rows of `entity`, or of one partition of it. */
export function getEntityTopics(entity: EntityName, partitionId?: string): string[] {
  const parentTopics = (ENTITY_TABLES[entity].requiredParents ?? []).map(getVisibilityTopic);
  return [partitionId === undefined ? entity : getPartitionTopic(entity, partitionId), ...parentTopics];
}
