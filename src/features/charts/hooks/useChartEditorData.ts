import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import {
  CHART_SCRIPT_LINK_TOPICS,
  listChartScriptLinks,
  type ChartScriptLink,
} from '../../../database/repositories/chartLinks';
import type { ChartWindow } from '../../../database/repositories/chartOrder';
import { listScoreLinks, SCORE_LINK_TOPICS, type ScoreLink } from '../../../database/repositories/scoreLinks';
import type { Placement } from '../../../domain/entities';
import type { ChartContent, StageData } from '../../../domain/stage/stageData';
import { getLocalQueryOptions, useLocalQuery, type LocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useStore } from '../../../shared/hooks/useSession';
import { getChartRowsQuery, getChartWindowQuery, useStageData } from '../../../shared/stage/stageQueries';
import { runAfterFrame } from '../utils/runAfterFrame';

export interface ChartLinks {
  scriptLinks: ChartScriptLink[];
  scoreLinks: ScoreLink[];
}

export interface ChartEditorData extends ChartContent {
  productionId: string;
  stage: StageData;
  chartWindow: ChartWindow;
  previousPlacements: Placement[];
  links: ChartLinks;
}

function getChartLinksQuery(productionId: string, chartId: string): LocalQuery<ChartLinks> {
  return {
    key: ['chartLinks', chartId],
    productionId,
    topics: [...CHART_SCRIPT_LINK_TOPICS, ...SCORE_LINK_TOPICS],
    read: async (store) => ({
      scriptLinks: await listChartScriptLinks(store, productionId, chartId),
      scoreLinks: await listScoreLinks(store, productionId, { chartId }),
    }),
  };
}

/** Reads what Previous and Next will show, so that they respond from the cache. */
function useNeighborPrefetch(productionId: string, chartWindow: ChartWindow | undefined): void {
  const store = useStore();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!chartWindow) return;
    const prefetchQuery = <Data>(query: LocalQuery<Data>): void =>
      void queryClient.prefetchQuery(getLocalQueryOptions(store, query));
    const prefetchNeighbors = (): void => {
      for (const [nearest, second] of [chartWindow.nextCharts, chartWindow.previousCharts]) {
        if (!nearest) continue;
        prefetchQuery(getChartWindowQuery(productionId, nearest.id));
        prefetchQuery(getChartRowsQuery('placement', productionId, nearest.id));
        prefetchQuery(getChartRowsQuery('stroke', productionId, nearest.id));
        prefetchQuery(getChartLinksQuery(productionId, nearest.id));
        prefetchQuery(getChartRowsQuery('placement', productionId, second?.id ?? null));
      }
    };
    return runAfterFrame(prefetchNeighbors);
  }, [store, queryClient, productionId, chartWindow]);
}

/** `data` always describes one chart: it stays on the last one until all of `chartId` has loaded. */
export function useChartEditorData(
  productionId: string,
  chartId: string,
): { data: ChartEditorData | null; isMissing: boolean } {
  const stage = useStageData(productionId);
  const chartWindow = useLocalQuery(getChartWindowQuery(productionId, chartId));
  const placements = useLocalQuery(getChartRowsQuery('placement', productionId, chartId));
  const strokes = useLocalQuery(getChartRowsQuery('stroke', productionId, chartId));
  const links = useLocalQuery(getChartLinksQuery(productionId, chartId));
  const previousChartId = chartWindow?.previousCharts[0]?.id ?? null;
  const previousPlacements = useLocalQuery(getChartRowsQuery('placement', productionId, previousChartId));

  const loadedData = useMemo(
    () =>
      stage && chartWindow && placements && strokes && previousPlacements && links
        ? { productionId, stage, chartWindow, placements, strokes, previousPlacements, links }
        : null,
    [productionId, stage, chartWindow, placements, strokes, previousPlacements, links],
  );
  const [lastData, setLastData] = useState(loadedData);
  if (loadedData && loadedData !== lastData) setLastData(loadedData);

  useNeighborPrefetch(productionId, loadedData?.chartWindow);
  return { data: loadedData ?? lastData, isMissing: chartWindow === null };
}
