import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getChartCounts } from '../../../database/repositories/scoreLinks';
import { groupByScene } from '../../../domain/stage/chartDetails';
import type { NumberedChart } from '../../../domain/stage/chartSearch';
import { AppText } from '../../../shared/components/AppText';
import { RecyclingList } from '../../../shared/components/RecyclingList';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { useScoreLinks } from '../../../shared/score/useScoreLinks';
import { describeCounts } from '../../../shared/stage/describeCounts';
import { CARD_GAP, chartsScreenStyles as styles, GRID_MARGIN } from '../styles/chartsScreenStyles';
import { ChartCard } from './ChartCard';

const COLUMNS = {
  regularText: { minCount: 2, preferredWidth: 200 },
  largeText: { minCount: 1, preferredWidth: 280 },
};

type GridItem = { key: string } & (
  { type: 'heading'; sceneTitle: string; chartCount: number } | { type: 'row'; charts: NumberedChart[] }
);

function buildGridItems(charts: readonly NumberedChart[], columnCount: number): GridItem[] {
  const hasScenes = charts.some(({ sceneTitle }) => sceneTitle !== '');
  return groupByScene(charts).flatMap((scene) => {
    const { id, sceneTitle } = scene[0]!;
    const items: GridItem[] = hasScenes
      ? [{ type: 'heading', key: `scene:${id}`, sceneTitle, chartCount: scene.length }]
      : [];
    for (let index = 0; index < scene.length; index += columnCount) {
      items.push({ type: 'row', key: scene[index]!.id, charts: scene.slice(index, index + columnCount) });
    }
    return items;
  });
}

interface ChartGridProps {
  productionId: string;
  charts: NumberedChart[];
  width: number;
  /** Outlined. The grid opens at it. */
  currentChartId: string | null;
  onOpen: (chartId: string) => void;
  onOpenMenu: (chart: NumberedChart) => void;
}

function ChartRows({
  productionId,
  charts,
  width,
  currentChartId,
  onOpen,
  onOpenMenu,
  columnCount,
}: ChartGridProps & { columnCount: number }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const scoreLinks = useScoreLinks(productionId);
  const cardWidth = Math.floor((width - 2 * GRID_MARGIN - (columnCount - 1) * CARD_GAP) / columnCount);
  const items = useMemo(() => buildGridItems(charts, columnCount), [charts, columnCount]);
  const [initialIndex] = useState(() =>
    items.findIndex((item) => item.type === 'row' && item.charts.some(({ id }) => id === currentChartId)),
  );

  function renderItem({ item }: { item: GridItem }): ReactElement {
    if (item.type === 'heading') {
      return (
        <View style={styles.sceneHeading}>
          <AppText role="heading" variant="overline" numberOfLines={1} style={styles.sceneTitle}>
            {item.sceneTitle || t('charts.noScene')}
          </AppText>
          <AppText variant="caption" isTabular>
            {t('charts.chartCount', { count: item.chartCount })}
          </AppText>
        </View>
      );
    }
    return (
      <View style={styles.row}>
        {item.charts.map((chart, column) => (
          // Keyed by column, so that a recycled row keeps its cards.
          <ChartCard
            key={column}
            productionId={productionId}
            chart={chart}
            countsText={describeCounts(t, getChartCounts(chart, scoreLinks ?? []))}
            width={cardWidth}
            isCurrent={chart.id === currentChartId}
            onOpen={onOpen}
            onOpenMenu={onOpenMenu}
          />
        ))}
      </View>
    );
  }

  return (
    <RecyclingList
      testID="chartGrid"
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      initialScrollIndex={initialIndex > 2 ? initialIndex - 1 : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.grid, paddingBottom: bottom }}
    />
  );
}

export const ChartGrid = memo(function ChartGrid(props: ChartGridProps): ReactElement {
  const { minCount, preferredWidth } = COLUMNS[useIsLargeText() ? 'largeText' : 'regularText'];
  const columnCount = Math.max(minCount, Math.floor(props.width / preferredWidth));
  // A new list for each column count opens at the current chart, whose row has changed.
  return <ChartRows key={columnCount} {...props} columnCount={columnCount} />;
});
