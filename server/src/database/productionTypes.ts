import type { Cursor } from '../merge/cursor.js';
import type { MergeCode } from '../merge/mergeChange.js';
import type { StoredRow } from '../merge/storedRow.js';
import type { EntityName } from '../schemas/entityFields.js';
import type { Invitation, Role } from '../schemas/members.js';

export interface ProductionRecord {
  id: string;
  /** The last version issued. */
  version: number;
  /** The version at which the member list last changed. */
  membersVersion: number;
  /** The version at which the list of complete files last changed. */
  filesVersion: number;
  isDeleted: boolean;
  createdAt: number;
}

export interface MembershipRecord {
  id: string;
  productionId: string;
  userId: string | null;
  invitedEmail: string;
  role: Role;
  status: 'invited' | 'active' | 'removed';
  invitedAt: number;
}

/** A production that a user belongs or belonged to. */
export interface UserProduction extends ProductionRecord, Pick<MembershipRecord, 'role' | 'status'> {
  /** The user sent a cursor for it that is not in its history. */
  hasUnknownCursor: boolean;
}

export interface ProductionRepository {
  /** Returns false if the id is taken. */
  insert(id: string): Promise<boolean>;
  find(id: string): Promise<ProductionRecord | null>;
  /** Locks the production until the transaction ends. */
  lock(id: string): Promise<ProductionRecord | null>;
  listByUser(userId: string, cursors: Cursor[]): Promise<UserProduction[]>;
  hasUnknownCursor(cursors: Cursor[]): Promise<boolean>;
  /** Returns the cursor of a version that has been committed. */
  getCursor(productionId: string, version: number): Promise<Cursor>;
  /** Stores the production's counters, and the commit that raised them. */
  saveCommit(production: ProductionRecord, firstVersion: number, nonce: string): Promise<void>;
  /** Leaves a tombstone, and deletes the commits and processed changes. */
  markDeleted(id: string): Promise<void>;
  findProcessedChanges(productionId: string, changeIds: string[]): Promise<Map<string, MergeCode>>;
  insertProcessedChanges(productionId: string, codesByChangeId: Map<string, MergeCode>): Promise<void>;
}

export interface NamedMembership extends MembershipRecord {
  displayName: string | null;
}

export interface MembershipRepository {
  save(membership: MembershipRecord): Promise<void>;
  findById(id: string): Promise<MembershipRecord | null>;
  findByUser(productionId: string, userId: string): Promise<MembershipRecord | null>;
  /** Includes removed memberships. The earliest invited comes first. */
  listByProduction(productionId: string): Promise<NamedMembership[]>;
  listInvitations(email: string): Promise<Invitation[]>;
}

/** The versions greater than `afterVersion`, up to and including `untilVersion`. */
export interface VersionRange {
  productionId: string;
  afterVersion: number;
  untilVersion: number;
}

export interface RowSize {
  entity: EntityName;
  version: number;
  byteCount: number;
}

export interface RowRepository {
  findByIds(productionId: string, entity: EntityName, ids: string[]): Promise<StoredRow[]>;
  /** Includes deleted rows. */
  listByEntity(productionId: string, entity: EntityName): Promise<StoredRow[]>;
  listByAuthor(productionId: string, entity: 'note' | 'stroke', authorId: string): Promise<StoredRow[]>;
  /** Sorted by version. */
  listSizes(range: VersionRange): Promise<RowSize[]>;
  /** Returns rows in the form of `PulledTable.rows`. */
  listTuples(range: VersionRange, entity: EntityName): Promise<unknown[][]>;
  save(productionId: string, rows: StoredRow[]): Promise<void>;
  deleteByProduction(productionId: string): Promise<void>;
}

export interface FileRecord {
  key: string;
  productionId: string;
  totalBytes: number;
  receivedBytes: number;
  md5: string;
  /** null until the upload is complete. */
  contentType: string | null;
  updatedAt: number;
  /** When the file lost its last reference. A released file does not count against the quota. */
  releasedAt: number | null;
}

export interface FileRepository {
  /** Does nothing if the key is taken. */
  insert(file: FileRecord): Promise<void>;
  /** Locks the file until the transaction ends. */
  lock(key: string): Promise<FileRecord | null>;
  findByKeys(keys: string[]): Promise<FileRecord[]>;
  listByProduction(productionId: string): Promise<FileRecord[]>;
  /** The files of the productions that the user owns. */
  listByOwner(userId: string): Promise<FileRecord[]>;
  listProductionIds(): Promise<string[]>;
  /** Serialises the quota checks of one owner until the transaction ends. */
  lockQuota(ownerId: string): Promise<void>;
  update(file: FileRecord): Promise<void>;
  delete(key: string): Promise<void>;
  deleteByProduction(productionId: string): Promise<void>;
}
