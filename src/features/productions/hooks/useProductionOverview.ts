import { useMemo } from 'react';
import type { ChartSummary } from '../../../database/repositories/chartSummaries';
import { getEntityTopics } from '../../../database/topics';
import { countRows } from '../../../database/visibleRows';
import type { Production, ScriptFile } from '../../../domain/entities';
import { useBackgroundQuery } from '../../../shared/hooks/useBackgroundQuery';
import { useMembers } from '../../../shared/hooks/useRole';
import { useRowCount, useRows } from '../../../shared/hooks/useRows';
import { useCurrentChart } from './useCurrentChart';

export interface ProductionOverview {
  currentChart: ChartSummary | null;
  scriptFile: ScriptFile | null;
  cueCount: number;
  chartCount: number;
  sectionCount: number;
  performerCount: number;
  setItemCount: number;
  memberCount: number;
}

/** Undefined until all of it has loaded, so that no row moves under a finger as the parts arrive. */
export function useProductionOverview({
  id,
  currentScriptFileId,
}: Production): ProductionOverview | undefined {
  const members = useMembers(id);
  const scriptFiles = useRows('scriptFile', id);
  const scriptFile = scriptFiles && (scriptFiles.find((file) => file.id === currentScriptFileId) ?? null);
  const currentChart = useCurrentChart(id);
  // This screen stays mounted under the script, where each saved cue changes the count.
  const cueCount = useBackgroundQuery({
    key: ['cueCount'],
    productionId: id,
    topics: getEntityTopics('cue'),
    read: (store) => countRows(store, 'cue', id),
  });
  const chartCount = useRowCount('chart', id);
  const sectionCount = useRowCount('scoreSection', id);
  const performerCount = useRowCount('performer', id);
  const setItemCount = useRowCount('setItem', id);
  // A production that has not reached the server has only its creator.
  const memberCount = members && Math.max(members.length, 1);
  return useMemo(() => {
    const overview = {
      currentChart,
      scriptFile,
      cueCount,
      chartCount,
      sectionCount,
      performerCount,
      setItemCount,
      memberCount,
    };
    return Object.values(overview).includes(undefined) ? undefined : (overview as ProductionOverview);
  }, [
    currentChart,
    scriptFile,
    cueCount,
    chartCount,
    sectionCount,
    performerCount,
    setItemCount,
    memberCount,
  ]);
}
