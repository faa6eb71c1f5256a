import { groupBy } from '../collections';
import type { Placement, SetItem } from '../entities';
import type { NumberedChart } from '../stage/chartSearch';
import type { Wing } from '../stage/placementEdits';
import { listTrackEvents } from '../tracks/trackEvents';
import type { ValidationIssue } from './types';

type WingIssue = Extract<ValidationIssue, { kind: 'wingMismatch' }>;

function findItemMismatches(
  setItem: SetItem,
  charts: readonly NumberedChart[],
  placements: readonly Placement[],
): WingIssue[] {
  const issues: WingIssue[] = [];
  let exit: { exitWing: Wing; exitChart: NumberedChart } | null = null;
  let crossoverChart: NumberedChart | null = null;
  for (const [chartIndex, { action, wing }] of listTrackEvents(charts, placements).entries()) {
    const chart = charts[chartIndex]!;
    if (action === 'exit') exit = wing && { exitWing: wing, exitChart: chart };
    if (action === 'crossover') crossoverChart = chart;
    if (action === 'entrance' && exit && crossoverChart && wing && wing !== exit.exitWing) {
      issues.push({ kind: 'wingMismatch', setItem, ...exit, crossoverChart, entranceChart: chart });
    }
  }
  return issues;
}

/** Finds each piece or prop that leaves on one side and next enters from the other, in show order. */
export function findWingMismatches(
  charts: readonly NumberedChart[],
  setItems: readonly SetItem[],
  placements: readonly Placement[],
): WingIssue[] {
  const placementsBySubjectId = groupBy(placements, ({ subjectId }) => subjectId);
  return setItems
    .flatMap((setItem) => findItemMismatches(setItem, charts, placementsBySubjectId.get(setItem.id) ?? []))
    .sort((first, second) => first.entranceChart.number - second.entranceChart.number);
}
