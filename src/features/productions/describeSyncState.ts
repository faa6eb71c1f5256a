import type { SyncSummary } from '../../database/syncSummaries';
import { i18n } from '../../i18n';
import type { IconName } from '../../shared/components/Icon';
import type { Tone } from '../../shared/constants/tones';
import type { SyncStatus } from '../../sync/types';

const MINUTE_MS = 60_000;

export interface SyncState extends SyncSummary, Pick<SyncStatus, 'isOnline' | 'failure'> {
  isAuthenticationExpired: boolean;
  firstPullProgress: number;
}

interface SyncDescription {
  icon: IconName;
  tone: Tone;
  label: string;
  detail: string;
}

export function describeLastSync(lastSyncedAt: number | null, now: number): string {
  if (lastSyncedAt === null) return i18n.t('syncStatus.notSyncedYet');
  const minuteCount = Math.floor((now - lastSyncedAt) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return i18n.t('syncStatus.syncedJustNow');
  if (hourCount < 1) return i18n.t('syncStatus.syncedMinutesAgo', { count: minuteCount });
  if (hourCount < 24) return i18n.t('syncStatus.syncedHoursAgo', { count: hourCount });
  return i18n.t('syncStatus.syncedDaysAgo', { count: Math.floor(hourCount / 24) });
}

function describeBlocker({ isAuthenticationExpired, isOnline, failure }: SyncState): string | null {
  if (isAuthenticationExpired) return i18n.t('syncStatus.signInNeeded');
  if (!isOnline) return i18n.t('syncStatus.offline');
  return failure && i18n.t(`syncStatus.${failure}Failure`);
}

/** Returns the most urgent fact as `label`, and the next as `detail`. */
export function describeSyncState(state: SyncState): SyncDescription {
  const blocker = describeBlocker(state);
  const fileDetail = i18n.t(state.isReadyOffline ? 'syncStatus.readyOffline' : 'syncStatus.filesMissing');
  if (state.hasUnseenRejection) {
    return {
      icon: 'alert-circle',
      tone: 'danger',
      label: i18n.t('syncStatus.conflict'),
      detail: i18n.t('syncStatus.notSavedCount', { count: state.rejectedActionCount }),
    };
  }
  if (state.pendingActionCount > 0) {
    return {
      icon: 'cloud-upload',
      tone: 'warning',
      label: i18n.t('syncStatus.pending', { count: state.pendingActionCount }),
      detail: blocker ?? fileDetail,
    };
  }
  if (blocker) return { icon: 'cloud-offline', tone: 'neutral', label: blocker, detail: fileDetail };
  if (!state.hasAllRows) {
    return {
      icon: 'cloud-download',
      tone: 'accent',
      label: i18n.t('syncStatus.downloading', { percentage: Math.round(state.firstPullProgress * 100) }),
      detail: '',
    };
  }
  if (state.pendingUploadCount > 0) {
    return {
      icon: 'cloud-upload',
      tone: 'warning',
      label: i18n.t('syncStatus.pendingUploads', { count: state.pendingUploadCount }),
      detail: fileDetail,
    };
  }
  return {
    icon: 'checkmark-circle',
    tone: 'success',
    label: i18n.t('syncStatus.synced'),
    detail: fileDetail,
  };
}
