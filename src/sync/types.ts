import type { Adapters } from '../adapters/types';
import type { Api } from '../api/Api';
import type { Role } from '../api/types';
import type { LocalStore } from '../database/LocalStore';
import type { RejectionCode } from '../database/rejectedChanges';
import type { EntityName } from '../domain/entities';
import type { FileStore } from './files/FileStore';

export type SyncAdapters = Pick<
  Adapters,
  'database' | 'fileStorage' | 'fileTransfer' | 'network' | 'secureStorage'
>;

export interface SyncStatus {
  /** False while the device has no network, or the last request did not reach the API. */
  isOnline: boolean;
  isSyncing: boolean;
  isRealtimeConnected: boolean;
  /** Why the last sync failed although the server was reachable. `storage` is the device's, as when it is full. */
  failure: 'server' | 'storage' | null;
  /** Whether a pull has completed since the session opened. Until then, an empty list may be incomplete. */
  hasPulled: boolean;
  /** From 0 to 1, by the id of each production whose first pull is under way. */
  firstPullProgress: Record<string, number>;
}

/** An event to tell the user about, or to refresh server state for. */
export type SyncNotice =
  | { type: 'actionRejected'; productionId: string; code: RejectionCode; entity: EntityName }
  | { type: 'roleChanged'; productionId: string; title: string; role: Role }
  | { type: 'invitationsChanged' };

/** What the steps of a sync work with. */
export interface SyncContext {
  store: LocalStore;
  api: Api;
  files: FileStore;
  /** The productions that the user is leaving, whose removal a sync may report first. */
  leftProductionIds: ReadonlySet<string>;
  emitNotice(notice: SyncNotice): void;
}
