import { readChartWindow, type ChartWindow } from '../../database/repositories/chartOrder';
import { listNumberedCharts, readStageData, STAGE_DATA_TOPICS } from '../../database/repositories/stageData';
import { getEntityTopics } from '../../database/topics';
import { listRows, type RowFilter } from '../../database/visibleRows';
import type { Row } from '../../domain/entities';
import type { NumberedChart } from '../../domain/stage/chartSearch';
import type { StageData } from '../../domain/stage/stageData';
import { useFocusedQuery } from '../hooks/useFocusedQuery';
import { useLocalQuery, type LocalQuery } from '../hooks/useLocalQuery';

/** Enough neighbours for the chart strip of a tablet. */
const CHART_WINDOW_RADIUS = 6;

export function useStageData(productionId: string): StageData | null | undefined {
  return useLocalQuery({
    key: ['stageData'],
    productionId,
    topics: STAGE_DATA_TOPICS,
    read: (store) => readStageData(store, productionId),
  });
}

export function useNumberedCharts(productionId: string): NumberedChart[] | undefined {
  return useFocusedQuery({
    key: ['numberedCharts'],
    productionId,
    topics: getEntityTopics('chart'),
    read: (store) => listNumberedCharts(store, productionId),
  });
}

export function getChartWindowQuery(productionId: string, chartId: string): LocalQuery<ChartWindow | null> {
  return {
    key: ['chartWindow', chartId],
    productionId,
    topics: getEntityTopics('chart'),
    read: (store) => readChartWindow(store, productionId, chartId, CHART_WINDOW_RADIUS),
  };
}

/** A null `chartId` gives no rows. */
export function getChartRowsQuery<Entity extends 'placement' | 'stroke'>(
  entity: Entity,
  productionId: string,
  chartId: string | null,
): LocalQuery<Row<Entity>[]> {
  return {
    key: ['chartRows', entity, chartId],
    productionId,
    topics: chartId === null ? [] : getEntityTopics(entity, chartId),
    read: async (store) =>
      chartId === null ? [] : listRows(store, entity, productionId, { chartId } as RowFilter<Entity>),
  };
}
