import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { ReviewItem } from '../../../database/repositories/anchorReview';
import type { AnchorLocation, ScriptSelection } from '../../../domain/anchors/anchorLocations';
import { getPageLabel } from '../../../domain/anchors/pageLabels';
import { getQuoteContext, type PageSelection } from '../../../domain/anchors/wordSelection';
import type { ScriptFile } from '../../../domain/entities';
import { AppText } from '../../../shared/components/AppText';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { Notice } from '../../../shared/components/Notice';
import { BAR_MAX_FONT_SCALE, colors } from '../../../shared/constants/theme';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { useStoredFile } from '../../../shared/hooks/useStoredFile';
import { usePageWords } from '../../../shared/pdf/usePdfQueries';
import type { Highlight } from '../../../shared/script/PageHighlight';
import { ScriptSearchSheet } from '../../../shared/script/ScriptSearchSheet';
import { getAttachmentText, getOriginalQuote } from '../describeReviewItem';
import { useSuggestedLocation } from '../hooks/useSuggestedLocation';
import { styles } from '../styles/anchorReviewStyles';
import { AnchorAttachments } from './AnchorAttachments';
import { DraftPage } from './DraftPage';
import { DraftPane } from './DraftPane';

/** In a lower window, such as a phone on its side, the pages need the room. */
const MIN_HEIGHT_FOR_HINT = 500;

interface AnchorComparisonProps {
  productionId: string;
  item: ReviewItem;
  currentFile: ScriptFile;
  sourceFile: ScriptFile | undefined;
  onPlace: (selection: ScriptSelection) => void;
  /** Omitted if this is the only item. */
  onSkip?: () => void;
}

function getCenterY({ rect }: ScriptSelection): number {
  return rect[1] + rect[3] / 2;
}

function createHighlight({ anchorId, rect }: AnchorLocation, isDashed: boolean): Highlight {
  return { id: anchorId, rect, color: colors.warning, isDashed, isEmphasized: true };
}

/** An anchor in the earlier draft beside the current one, where the user keeps it or selects its words. */
export function AnchorComparison({
  productionId,
  item,
  currentFile,
  sourceFile,
  onPlace,
  onSkip,
}: AnchorComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { source } = item;
  const suggestion = useSuggestedLocation(productionId, item, currentFile, sourceFile);
  const location = item.location ?? suggestion.data ?? null;
  const canEdit = useCanEdit(productionId);
  const { width, height } = useWindowDimensions();
  const isSideBySide = useIsTablet() || width > height;
  const isShort = height < MIN_HEIGHT_FOR_HINT;
  const [chosenView, setChosenView] = useState<{ page: number; focusY: number } | null>(null);
  const view = chosenView ?? {
    page: location?.page ?? Math.min(source?.location.page ?? 1, currentFile.pageCount),
    focusY: location ? getCenterY(location) : 0,
  };
  const [selection, setSelection] = useState<PageSelection | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const { path } = useStoredFile(productionId, currentFile.fileKey);
  const words = usePageWords(path, view.page).data ?? [];
  const visibleLocation = location?.page === view.page ? location : null;
  const quote = getOriginalQuote(item);

  function showPage(page: number, focus: ScriptSelection | null = location): void {
    setChosenView({ page, focusY: focus?.page === page ? getCenterY(focus) : 0 });
    setSelection(null);
  }

  function confirmPlacement(): void {
    if (selection) return onPlace(selection);
    if (!visibleLocation) return;
    // From now on the cue is called on the words that are there.
    const quoteText = getQuoteContext(words, visibleLocation.rect, 0)?.quote ?? visibleLocation.quoteText;
    onPlace({ ...visibleLocation, quoteText });
  }

  function getConfirmKey(): 'selectWords' | 'placeHere' | 'moveHere' | 'keepHere' {
    if (!selection && !visibleLocation) return 'selectWords';
    if (!item.location) return 'placeHere';
    return selection ? 'moveHere' : 'keepHere';
  }

  return (
    <>
      <View style={styles.subject}>
        <AnchorAttachments anchor={item} />
        <AppText numberOfLines={2} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} style={styles.subjectQuote}>
          {quote === '' ? getAttachmentText(item) : t('scriptDrafts.review.quote', { quote })}
        </AppText>
      </View>
      {!sourceFile && (
        <View style={styles.missingSource}>
          <Notice icon="information-circle" message={t('scriptDrafts.review.sourceDeleted')} />
        </View>
      )}
      <View style={[styles.panes, isSideBySide && styles.panesSideBySide]}>
        {source && sourceFile && (
          <DraftPane
            testID="earlier-draft"
            flex={isSideBySide ? 1 : 0.7}
            title={t('scriptDrafts.review.earlierPage', {
              label: getPageLabel(sourceFile, source.location.page),
            })}
          >
            <DraftPage
              productionId={productionId}
              scriptFile={sourceFile}
              page={source.location.page}
              focusY={getCenterY(source.location)}
              highlights={[createHighlight(source.location, false)]}
            />
          </DraftPane>
        )}
        <DraftPane
          testID="current-draft"
          flex={1}
          title={t('scriptDrafts.review.currentPage', { label: getPageLabel(currentFile, view.page) })}
          controls={
            <>
              <IconOnlyButton
                icon="search"
                size={20}
                label={t('scriptDrafts.review.search')}
                isDisabled={path === null}
                onPress={() => setIsSearching(true)}
              />
              <IconOnlyButton
                icon="chevron-back"
                label={t('scriptDrafts.review.previousPage')}
                isDisabled={view.page === 1}
                onPress={() => showPage(view.page - 1)}
              />
              <IconOnlyButton
                icon="chevron-forward"
                label={t('scriptDrafts.review.nextPage')}
                isDisabled={view.page === currentFile.pageCount}
                onPress={() => showPage(view.page + 1)}
              />
            </>
          }
        >
          <DraftPage
            productionId={productionId}
            scriptFile={currentFile}
            {...view}
            isLoading={suggestion.isLoading && !chosenView}
            highlights={visibleLocation && !selection ? [createHighlight(visibleLocation, true)] : []}
            selection={selection}
            onSelect={canEdit ? setSelection : undefined}
          />
        </DraftPane>
      </View>
      {canEdit && !isShort && (
        <AppText variant="secondary" isCentered style={styles.hint}>
          {t('scriptDrafts.review.selectionHint')}
        </AppText>
      )}
      {(canEdit || onSkip) && (
        <BottomBar style={styles.buttonRow}>
          {onSkip && (
            <Button
              variant="secondary"
              label={t(canEdit ? 'scriptDrafts.review.skip' : 'scriptDrafts.review.next')}
              onPress={onSkip}
              style={canEdit ? styles.skipButton : styles.mainButton}
            />
          )}
          {canEdit && (
            <Button
              label={t(`scriptDrafts.review.${getConfirmKey()}`)}
              isDisabled={!selection && !visibleLocation}
              onPress={confirmPlacement}
              style={styles.mainButton}
            />
          )}
        </BottomBar>
      )}
      {isSearching && path !== null && (
        <ScriptSearchSheet
          script={{ productionId, path, scriptFile: currentFile }}
          navigation={{ goToPage: showPage, goToSelection: (target) => showPage(target.page, target) }}
          onFindPhrase={(phrase) => setSelection(canEdit ? phrase : null)}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
