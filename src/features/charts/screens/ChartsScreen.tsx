import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { insertChart } from '../../../database/repositories/charts';
import { searchCharts, type NumberedChart } from '../../../domain/stage/chartSearch';
import { joinParts } from '../../../domain/text';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { SETTING_KEYS } from '../../../shared/constants/settingKeys';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useSave } from '../../../shared/hooks/useSave';
import { useSetting } from '../../../shared/hooks/useSetting';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ChartSearchField } from '../../../shared/stage/ChartSearchField';
import { MeasuredArea } from '../../../shared/stage/MeasuredArea';
import { NoMatchingCharts } from '../../../shared/stage/NoMatchingCharts';
import { useNumberedCharts } from '../../../shared/stage/stageQueries';
import { ChartGrid } from '../components/ChartGrid';
import { ChartSheets, type ChartSheet } from '../components/ChartSheets';

export function ChartsScreen({ route, navigation }: ScreenProps<'Charts'>): ReactElement {
  const { t } = useTranslation();
  const { productionId } = route.params;
  const save = useSave();
  const canEdit = useCanEdit(productionId);
  const charts = useNumberedCharts(productionId);
  const lastChartId = useSetting<string>(productionId, SETTING_KEYS.lastChartId);
  const [searchText, setSearchText] = useState('');
  const [sheet, setSheet] = useState<ChartSheet | null>(null);
  const matches = useMemo(() => searchCharts(charts ?? [], searchText), [charts, searchText]);

  const openChart = useCallback(
    (chartId: string) => navigation.navigate('ChartEditor', { productionId, chartId }),
    [navigation, productionId],
  );
  const openMenu = useCallback((chart: NumberedChart) => setSheet({ type: 'menu', chart }), []);
  const addChart = (): void =>
    void save(async (store) => openChart(await insertChart(store, productionId, 'end')));

  function renderContent(): ReactElement {
    if (!charts || lastChartId === undefined) return <LoadingState />;
    if (charts.length === 0) {
      return (
        <EmptyState
          icon="apps"
          title={t('charts.empty.title')}
          message={t(canEdit ? 'charts.empty.message' : 'charts.empty.viewerMessage')}
        >
          {canEdit && <Button icon="add" label={t('charts.empty.action')} onPress={addChart} />}
        </EmptyState>
      );
    }
    return (
      <>
        <ChartSearchField value={searchText} onChangeText={setSearchText} />
        {matches.length === 0 ? (
          <NoMatchingCharts />
        ) : (
          <MeasuredArea>
            {({ width }) => (
              <ChartGrid
                key={searchText}
                productionId={productionId}
                charts={matches}
                width={width}
                currentChartId={searchText === '' ? lastChartId : null}
                onOpen={openChart}
                onOpenMenu={openMenu}
              />
            )}
          </MeasuredArea>
        )}
        {canEdit && searchText === '' && (
          <BottomBar>
            <Button icon="add" label={t('charts.menu.add')} onPress={addChart} />
          </BottomBar>
        )}
      </>
    );
  }

  const subtitle = joinParts([
    charts?.length ? t('charts.chartCount', { count: charts.length }) : null,
    canEdit ? null : t('common.viewOnly'),
  ]);
  return (
    <Screen>
      <NavigationHeader title={t('charts.title')} subtitle={subtitle} />
      {renderContent()}
      <ChartSheets productionId={productionId} sheet={sheet} onChange={setSheet} onChartAdded={openChart} />
    </Screen>
  );
}
