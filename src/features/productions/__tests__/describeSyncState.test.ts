import { describeLastSync, describeSyncState } from '../describeSyncState';

const SYNCED_STATE = {
  role: 'owner',
  pendingActionCount: 0,
  pendingUploadCount: 0,
  rejectedActionCount: 0,
  hasUnseenRejection: false,
  lastSyncedAt: 0,
  hasAllRows: true,
  missingFileCount: 0,
  isReadyOffline: true,
  isOnline: true,
  failure: null,
  isAuthenticationExpired: false,
  firstPullProgress: 1,
};

test.each([
  ['Synced', {}],
  ['Offline', { isOnline: false }],
  ['Pending 3 changes', { isOnline: false, pendingActionCount: 3 }],
  ['Conflict', { hasUnseenRejection: true, pendingActionCount: 3 }],
  ['Downloading 40%', { hasAllRows: false, firstPullProgress: 0.4 }],
  ['1 file to upload', { pendingUploadCount: 1 }],
  ['Sign in to sync', { isAuthenticationExpired: true }],
  ['Device storage is full', { failure: 'storage' }],
])('reads "%s" for %j', (expectedLabel, overrides) => {
  expect(describeSyncState({ ...SYNCED_STATE, ...overrides }).label).toBe(expectedLabel);
});

test.each([
  ['Synced just now', 59_000],
  ['Synced 59 min ago', 3_599_000],
  ['Synced 2 h ago', 7_200_000],
  ['Synced 3 days ago', 259_200_000],
])('reads "%s" after %i ms', (expectedLabel, elapsedMs) => {
  expect(describeLastSync(0, elapsedMs)).toBe(expectedLabel);
});
