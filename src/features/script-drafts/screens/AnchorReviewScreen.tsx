import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useUndo } from '../../../shared/hooks/useUndo';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useDrafts } from '../../../shared/pdf/useDrafts';
import { AnchorComparison } from '../components/AnchorComparison';
import { ReviewList } from '../components/ReviewList';
import { useReviewActions } from '../hooks/useReviewActions';
import { useReviewItems } from '../hooks/useReviewItems';

export function AnchorReviewScreen({ route, navigation }: ScreenProps<'AnchorReview'>): ReactElement {
  const { t } = useTranslation();
  const { productionId } = route.params;
  const canEdit = useCanEdit(productionId);
  const scriptFiles = useDrafts(productionId)?.map((draft) => draft.scriptFile);
  const items = useReviewItems(productionId);
  const currentFile = scriptFiles?.[0];
  const { placeItem, deleteItem, keepAllItems } = useReviewActions(productionId, currentFile?.id ?? '');
  const { canUndo, undo } = useUndo(productionId, 'script');
  // An index, so that the next item takes the position of one that is resolved. Null shows the list.
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (items?.length === 0 && openIndex !== null) setOpenIndex(null);
  usePreventRemove(openIndex !== null, () => setOpenIndex(null));

  const undoButton = canEdit && (
    <IconOnlyButton icon="arrow-undo-outline" label={t('common.undo')} isDisabled={!canUndo} onPress={undo} />
  );

  if (items?.length && currentFile && openIndex !== null) {
    const index = openIndex < items.length ? openIndex : 0;
    const item = items[index]!;
    return (
      <Screen>
        <NavigationHeader
          title={t(item.location ? 'scriptDrafts.review.checkTitle' : 'scriptDrafts.review.orphanTitle')}
          subtitle={t('scriptDrafts.review.position', { position: index + 1, itemCount: items.length })}
          right={
            <>
              {undoButton}
              {canEdit && (
                <IconOnlyButton
                  icon="trash-outline"
                  label={t('common.delete')}
                  onPress={() => deleteItem(item)}
                />
              )}
            </>
          }
        />
        <AnchorComparison
          key={`${item.anchorId}:${currentFile.id}`}
          productionId={productionId}
          item={item}
          currentFile={currentFile}
          sourceFile={scriptFiles.find(({ id }) => id === item.source?.scriptFileId)}
          onPlace={(selection) => placeItem(item, selection)}
          onSkip={items.length > 1 ? () => setOpenIndex((index + 1) % items.length) : undefined}
        />
      </Screen>
    );
  }

  function renderContent(): ReactElement {
    if (!items || !scriptFiles) return <LoadingState />;
    if (items.length === 0) {
      return (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('scriptDrafts.review.doneTitle')}
          message={t('scriptDrafts.review.doneMessage')}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    return (
      <>
        <ReviewList
          items={items}
          scriptFiles={scriptFiles}
          onOpenItem={(item) => setOpenIndex(items.indexOf(item))}
          onKeepAll={canEdit ? () => keepAllItems(items) : undefined}
        />
        <BottomBar>
          <Button icon="git-compare" label={t('scriptDrafts.review.start')} onPress={() => setOpenIndex(0)} />
        </BottomBar>
      </>
    );
  }

  return (
    <Screen>
      <NavigationHeader
        title={t('scriptDrafts.review.title')}
        subtitle={canEdit ? undefined : t('common.viewOnly')}
        right={undoButton}
      />
      {renderContent()}
    </Screen>
  );
}
