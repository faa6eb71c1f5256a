import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Notice } from '../../../shared/components/Notice';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useDrafts } from '../../../shared/pdf/useDrafts';
import { showToast } from '../../../shared/utils/toasts';
import { DraftList } from '../components/DraftList';
import { ReplacementSummary } from '../components/ReplacementSummary';
import { useScriptReplacement } from '../hooks/useScriptReplacement';

export function ScriptDraftsScreen({ route, navigation }: ScreenProps<'ScriptDrafts'>): ReactElement {
  const { t } = useTranslation();
  const { productionId } = route.params;
  const canEdit = useCanEdit(productionId);
  const drafts = useDrafts(productionId);
  const [currentDraft, ...earlierDrafts] = drafts ?? [];
  const { importScript, cancel, progress, errorMessage, pendingReplacement } = useScriptReplacement(
    productionId,
    currentDraft !== undefined,
    ({ reviewCount, orphanCount }) => {
      if (reviewCount + orphanCount > 0) navigation.navigate('AnchorReview', { productionId });
      else showToast({ message: t('scriptDrafts.replaced') });
    },
  );
  // During an import, going back returns to the list of drafts.
  usePreventRemove(progress !== null, cancel);

  if (pendingReplacement && currentDraft) {
    return (
      <Screen>
        <NavigationHeader title={t('scriptDrafts.summary.title')} />
        <ReplacementSummary
          plan={pendingReplacement.plan}
          path={pendingReplacement.path}
          previousPageCount={currentDraft.scriptFile.pageCount}
          onConfirm={pendingReplacement.confirm}
          onCancel={cancel}
        />
      </Screen>
    );
  }

  if (progress !== null) {
    return (
      <Screen>
        <NavigationHeader title={t('scriptDrafts.summary.title')} />
        <EmptyState
          icon="git-compare"
          title={t('scriptDrafts.readingTitle')}
          message={t('scriptDrafts.readingMessage')}
        >
          <ProgressBar label={t('scriptDrafts.readingTitle')} fraction={progress} />
          <Button variant="plain" label={t('common.cancel')} onPress={cancel} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <NavigationHeader
        title={t('scriptDrafts.title')}
        subtitle={canEdit ? undefined : t('common.viewOnly')}
      />
      {!drafts && <LoadingState />}
      {drafts?.length === 0 && (
        <EmptyState
          icon="document-text"
          title={t('scriptDrafts.emptyTitle')}
          message={t(canEdit ? 'scriptDrafts.emptyMessage' : 'scriptDrafts.emptyViewerMessage')}
        />
      )}
      {currentDraft && (
        <DraftList productionId={productionId} currentDraft={currentDraft} earlierDrafts={earlierDrafts} />
      )}
      {drafts && canEdit && (
        <BottomBar>
          {errorMessage && <Notice icon="alert-circle" tone="danger" message={errorMessage} />}
          <Button
            icon={currentDraft ? 'swap-horizontal' : 'document-attach'}
            label={t(currentDraft ? 'scriptDrafts.replace' : 'scriptDrafts.import')}
            onPress={importScript}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
