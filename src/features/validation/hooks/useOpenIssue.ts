import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ValidationIssue } from '../../../domain/validation/types';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useSession } from '../../../shared/hooks/useSession';
import { showToast } from '../../../shared/utils/toasts';

/** Returns a function that leads to the fix of an issue. */
export function useOpenIssue(productionId: string, hasScript: boolean): (issue: ValidationIssue) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit(productionId);
  const { syncEngine } = useSession();

  function syncNow(): void {
    syncEngine.resume();
    const { isOnline } = syncEngine.status.getState();
    showToast({
      message: t(isOnline ? 'validation.syncStarted' : 'validation.stillOffline'),
      tone: 'neutral',
    });
  }

  return (issue) => {
    switch (issue.kind) {
      case 'duplicateCueNumber':
        return hasScript
          ? navigation.navigate('Script', { productionId, editCueId: issue.cues.at(-1)!.id })
          : navigation.navigate('CueList', { productionId });
      case 'cueOutOfOrder':
        return navigation.navigate('Script', { productionId, editCueId: issue.cue.id });
      case 'unplacedCues':
        return canEdit
          ? navigation.navigate('Script', { productionId, placeCueIds: issue.cues.map((cue) => cue.id) })
          : navigation.navigate('CueList', { productionId });
      case 'orphanedAnchors':
      case 'anchorsToReview':
        return navigation.navigate('AnchorReview', { productionId });
      case 'standbyAfterGo':
        return navigation.navigate('Script', { productionId, anchorId: issue.standbyLocation.anchorId });
      case 'sharedPosition':
        return navigation.navigate('ChartEditor', { productionId, chartId: issue.chart.id });
      case 'wingMismatch':
        return navigation.navigate('ChartEditor', { productionId, chartId: issue.crossoverChart.id });
      case 'rejectedChanges':
        return navigation.navigate('RejectedChanges', { productionId });
      case 'missingFiles':
      case 'pendingChanges':
        return syncNow();
    }
  };
}
