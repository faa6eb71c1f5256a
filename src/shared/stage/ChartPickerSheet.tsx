import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { searchCharts, type NumberedChart } from '../../domain/stage/chartSearch';
import { EmptyState } from '../components/EmptyState';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { LoadingState } from '../components/LoadingState';
import { RecyclingList } from '../components/RecyclingList';
import { Sheet } from '../components/Sheet';
import { spacing } from '../constants/theme';
import { ChartSearchField } from './ChartSearchField';
import { ChartThumbnail } from './ChartThumbnail';
import { NoMatchingCharts } from './NoMatchingCharts';
import { useNumberedCharts } from './stageQueries';
import { getChartCaption } from './stageText';

const THUMBNAIL_WIDTH = 76;

interface ChartPickerSheetProps {
  productionId: string;
  title?: string;
  /** Shown with a tick. The list opens at the first. */
  selectedChartIds?: readonly string[];
  /** The caller closes the sheet. */
  onPick: (chart: NumberedChart) => void;
  onClose: () => void;
}

export function ChartPickerSheet({
  productionId,
  title,
  selectedChartIds = [],
  onPick,
  onClose,
}: ChartPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const charts = useNumberedCharts(productionId);
  const [searchText, setSearchText] = useState('');

  function renderContent(): ReactElement {
    if (!charts) return <LoadingState />;
    if (charts.length === 0) {
      return (
        <EmptyState icon="apps" title={t('charts.empty.title')} message={t('charts.picker.emptyMessage')} />
      );
    }
    const matches = searchCharts(charts, searchText);
    const selectedIndex = matches.findIndex(({ id }) => id === selectedChartIds[0]);
    return (
      <>
        <ChartSearchField value={searchText} onChangeText={setSearchText} />
        {matches.length === 0 ? (
          <NoMatchingCharts />
        ) : (
          <RecyclingList
            key={searchText}
            data={matches}
            keyExtractor={({ id }) => id}
            initialScrollIndex={searchText === '' && selectedIndex > 2 ? selectedIndex - 2 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ ...styles.list, paddingBottom: bottom + spacing.lg }}
            renderItem={({ item: chart }) => (
              <ListRow
                title={getChartCaption(t, chart)}
                subtitle={chart.sceneTitle}
                leading={
                  <ChartThumbnail productionId={productionId} chartId={chart.id} width={THUMBNAIL_WIDTH} />
                }
                trailing={selectedChartIds.includes(chart.id) && <Icon name="checkmark-circle" size={22} />}
                hasChevron={false}
                onPress={() => onPick(chart)}
              />
            )}
          />
        )}
      </>
    );
  }

  return (
    <Sheet title={title ?? t('charts.picker.title')} onClose={onClose} hasOwnScrolling>
      {renderContent()}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.xs } });
