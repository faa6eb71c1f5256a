import type { ChartSummary } from '../../../database/repositories/chartSummaries';
import type { Production, ScriptFile } from '../../../domain/entities';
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
  const overview = {
    currentChart: useCurrentChart(id),
    scriptFile: scriptFiles && (scriptFiles.find((file) => file.id === currentScriptFileId) ?? null),
    cueCount: useRowCount('cue', id),
    chartCount: useRowCount('chart', id),
    sectionCount: useRowCount('scoreSection', id),
    performerCount: useRowCount('performer', id),
    setItemCount: useRowCount('setItem', id),
    // A production that has not reached the server has only its creator.
    memberCount: members && Math.max(members.length, 1),
  };
  return Object.values(overview).includes(undefined) ? undefined : (overview as ProductionOverview);
}
