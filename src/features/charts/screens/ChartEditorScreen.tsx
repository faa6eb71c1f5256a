import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ChartEditorView } from '../components/ChartEditorView';
import { ChartPlayer } from '../components/ChartPlayer';
import type { EditorMode } from '../components/ModeBar';
import { useChartEditorData } from '../hooks/useChartEditorData';
import { useLastChartSetting } from '../hooks/useLastChartSetting';

export function ChartEditorScreen({ route, navigation }: ScreenProps<'ChartEditor'>): ReactElement {
  const { t } = useTranslation();
  const { productionId } = route.params;
  // State and not a route parameter, whose change would render the whole navigator.
  const [chartId, openChart] = useState(route.params.chartId);
  const canEdit = useCanEdit(productionId);
  const { data, isMissing } = useChartEditorData(productionId, chartId);
  const [mode, setMode] = useState<EditorMode>('move');

  const displayedWindow = data?.chartWindow;
  const displayedChartId = displayedWindow?.chart.id;
  useLastChartSetting(productionId, displayedChartId);

  // When the open chart is deleted, here or by a collaborator, its neighbour takes over.
  const neighborId = (displayedWindow?.previousCharts[0] ?? displayedWindow?.nextCharts[0])?.id;
  const fallbackChartId = isMissing && displayedChartId === chartId ? neighborId : undefined;
  if (fallbackChartId) openChart(fallbackChartId);

  function renderContent(): ReactElement {
    if (isMissing && !fallbackChartId) {
      return (
        <>
          <NavigationHeader title={t('charts.title')} />
          <EmptyState
            icon="trash-outline"
            tone="neutral"
            title={t('charts.missing.title')}
            message={t('charts.missing.message')}
          >
            <Button
              label={t('charts.missing.action')}
              onPress={() => navigation.popTo('Charts', { productionId })}
            />
          </EmptyState>
        </>
      );
    }
    if (!data) {
      return (
        <>
          <NavigationHeader title={t('charts.title')} />
          <LoadingState />
        </>
      );
    }
    if (mode === 'play') {
      return (
        <ChartPlayer
          productionId={productionId}
          startChartId={chartId}
          canEdit={canEdit}
          onChangeMode={setMode}
          onOpenChart={openChart}
        />
      );
    }
    const tool = canEdit ? mode : 'view';
    return <ChartEditorView data={data} tool={tool} onChangeMode={setMode} onOpenChart={openChart} />;
  }

  return <Screen>{renderContent()}</Screen>;
}
