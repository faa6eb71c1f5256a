import type { Role } from '../api/types';
import { FILE_STATE_TOPICS } from './fileRecords';
import type { SqlReader } from './LocalStore';
import { MEMBERS_TOPIC, PENDING_CHANGES_TOPIC, REJECTED_CHANGES_TOPIC, SYNC_STATE_TOPIC } from './topics';

/** What a production's card and banner show about its sync. */
export interface SyncSummary {
  role: Role;
  pendingActionCount: number;
  /** Files in use that only this device has, refused ones included. */
  pendingUploadCount: number;
  /** The length of the "Not saved" list. */
  rejectedActionCount: number;
  /** The banner reads Conflict while this is true. */
  hasUnseenRejection: boolean;
  /** Device time. Null if the production has never been synced. */
  lastSyncedAt: number | null;
  /** False while the first pull is incomplete. */
  hasAllRows: boolean;
  /** Files in use that this device lacks. */
  missingFileCount: number;
  isReadyOffline: boolean;
}

export const SYNC_SUMMARY_TOPICS = [
  MEMBERS_TOPIC,
  PENDING_CHANGES_TOPIC,
  REJECTED_CHANGES_TOPIC,
  SYNC_STATE_TOPIC,
  ...FILE_STATE_TOPICS,
];

type SummaryRecord = Omit<SyncSummary, 'hasUnseenRejection' | 'hasAllRows' | 'isReadyOffline'> & {
  hasUnseenRejection: number;
  hasAllRows: number;
};

/** Topics: `SYNC_SUMMARY_TOPICS`. */
export async function getSyncSummary(reader: SqlReader, productionId: string): Promise<SyncSummary> {
  const fileSource = `file_references LEFT JOIN files USING (production_id, file_key)
    WHERE production_id = production.id`;
  const [record] = await reader.query<SummaryRecord>(
    `SELECT coalesce(role, 'owner') AS role, last_synced_at AS lastSyncedAt,
       coalesce(is_complete, 1) AS hasAllRows,
       (SELECT count(DISTINCT action_id) FROM pending_changes WHERE production_id = production.id)
         AS pendingActionCount,
       (SELECT count(DISTINCT action_id) FROM rejected_changes WHERE production_id = production.id)
         AS rejectedActionCount,
       EXISTS (SELECT 1 FROM rejected_changes WHERE production_id = production.id AND NOT is_seen)
         AS hasUnseenRejection,
       (SELECT count(*) FROM ${fileSource} AND is_local AND NOT is_uploaded) AS pendingUploadCount,
       (SELECT count(*) FROM ${fileSource} AND is_local IS NOT 1) AS missingFileCount
     FROM (SELECT ? AS id) production LEFT JOIN sync_states ON sync_states.production_id = production.id`,
    [productionId],
  );
  const { hasUnseenRejection, hasAllRows, ...summary } = record!;
  return {
    ...summary,
    hasUnseenRejection: hasUnseenRejection === 1,
    hasAllRows: hasAllRows === 1,
    isReadyOffline: hasAllRows === 1 && summary.missingFileCount === 0,
  };
}
