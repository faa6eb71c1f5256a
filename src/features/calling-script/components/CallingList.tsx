import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScriptSelection } from '../../../domain/anchors/anchorLocations';
import { listCallingEntries, type CallingEntry } from '../../../domain/cues/callingEntries';
import { filterCueTypes } from '../../../domain/cues/scriptAnnotations';
import type { CueType } from '../../../domain/entities';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { RecyclingList } from '../../../shared/components/RecyclingList';
import { spacing } from '../../../shared/constants/theme';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useStableCallback } from '../../../shared/hooks/useStableCallback';
import type { OpenScript } from '../../../shared/script/openScript';
import { useListedPages, type ListedPages } from '../hooks/useListedPages';
import { CallingEntryRow } from './CallingEntryRow';

/** In points. The list is often three rows tall, and each row may draw a chart. */
const DRAW_DISTANCE = 100;

interface CallingListProps {
  script: OpenScript;
  /** Empty for all types. Give the list a new `key` when they change. */
  cueTypes: CueType[];
  duplicateKeys: string[];
  currentPage: number;
  onShowLocation: (location: ScriptSelection) => void;
  onOpenChart: (chartId: string) => void;
}

/** The heading of `page`, of the next page that has entries, or else of the last. */
function findHeadingIndex(entries: CallingEntry[], page: number): number {
  const listedPage = Math.min(page, entries.at(-1)?.page ?? 1);
  return Math.max(
    0,
    entries.findIndex((entry) => entry.page >= listedPage),
  );
}

function EmptyList({
  productionId,
  isFiltered,
}: {
  productionId: string;
  isFiltered: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit(productionId);
  return (
    <View style={styles.empty}>
      <AppText variant="bodyStrong" isCentered>
        {t(isFiltered ? 'callingScript.list.emptyFilter' : 'callingScript.list.emptyTitle')}
      </AppText>
      {canEdit ? (
        <Button
          variant="plain"
          label={t('callingScript.list.addCues')}
          onPress={() => navigation.navigate('Script', { productionId })}
        />
      ) : (
        <AppText variant="secondary" isCentered>
          {t('callingScript.list.emptyMessage')}
        </AppText>
      )}
    </View>
  );
}

/** Cues, notes and charts in order. It follows the page that the script is on. */
export const CallingList = memo(function CallingList(props: CallingListProps): ReactElement | null {
  const { script, cueTypes, duplicateKeys, currentPage } = props;
  const listedPages = useListedPages(script, { currentPage, isFiltered: cueTypes.length > 0, duplicateKeys });
  return listedPages ? <EntryList key={listedPages.centerPage} {...props} listedPages={listedPages} /> : null;
});

function EntryList({
  script,
  listedPages: { pages, listEarlierPages, listLaterPages },
  cueTypes,
  currentPage,
  onShowLocation,
  onOpenChart,
}: CallingListProps & { listedPages: ListedPages }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<CallingEntry>>(null);
  const entries = useMemo(() => listCallingEntries(filterCueTypes(pages, cueTypes)), [pages, cueTypes]);
  const pageInViewRef = useRef(currentPage);
  const [initialIndex] = useState(() => findHeadingIndex(entries, currentPage));

  const followPage = useStableCallback(() => {
    const isInView = currentPage === pageInViewRef.current;
    pageInViewRef.current = currentPage;
    if (!isInView && entries.length > 0)
      void listRef.current?.scrollToIndex({ index: findHeadingIndex(entries, currentPage) });
  });
  useEffect(() => followPage(), [followPage, currentPage]);

  const showLocation = useStableCallback((location: ScriptSelection) => {
    // The row stays under the finger.
    pageInViewRef.current = location.page;
    onShowLocation(location);
  });

  if (entries.length === 0)
    return <EmptyList productionId={script.productionId} isFiltered={cueTypes.length > 0} />;
  return (
    <RecyclingList
      ref={listRef}
      testID="calling-list"
      data={entries}
      initialScrollIndex={initialIndex}
      onStartReached={listEarlierPages}
      onEndReached={listLaterPages}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.kind}
      contentContainerStyle={{ paddingBottom: bottom + spacing.sm }}
      renderItem={({ item }) => (
        <CallingEntryRow
          script={script}
          entry={item}
          isOnCurrentPage={item.page === currentPage}
          onPress={showLocation}
          onOpenChart={onOpenChart}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ empty: { gap: spacing.xs, padding: spacing.lg } });
