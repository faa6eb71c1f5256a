import type { ValidationIssueKind } from '../../domain/validation/types';
import type { IconName } from '../../shared/components/Icon';
import type { Tone } from '../../shared/constants/tones';

/** In the order in which they are listed. `danger` marks what would make a cue be missed or miscalled. */
export const CHECKS: Record<ValidationIssueKind, { icon: IconName; tone: Tone }> = {
  missingFiles: { icon: 'cloud-download', tone: 'danger' },
  duplicateCueNumber: { icon: 'copy', tone: 'danger' },
  unplacedCues: { icon: 'locate', tone: 'danger' },
  orphanedAnchors: { icon: 'unlink', tone: 'danger' },
  standbyAfterGo: { icon: 'alarm', tone: 'danger' },
  cueOutOfOrder: { icon: 'swap-vertical', tone: 'warning' },
  anchorsToReview: { icon: 'eye', tone: 'warning' },
  wingMismatch: { icon: 'swap-horizontal', tone: 'warning' },
  sharedPosition: { icon: 'people', tone: 'warning' },
  rejectedChanges: { icon: 'alert-circle', tone: 'warning' },
  pendingChanges: { icon: 'cloud-upload', tone: 'warning' },
};

export const CHECK_KINDS = Object.keys(CHECKS) as ValidationIssueKind[];
