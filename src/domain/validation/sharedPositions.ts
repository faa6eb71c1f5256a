import { indexById } from '../collections';
import type { Performer } from '../entities';
import type { NumberedChart } from '../stage/chartSearch';
import { sortPerformers } from '../stage/subjectSorting';
import type { PerformerPosition, ValidationIssue } from './types';

type SharedPositionIssue = Extract<ValidationIssue, { kind: 'sharedPosition' }>;

/** Metres between two centres. Partners in a close hold stand further apart. */
const SHARED_POSITION_DISTANCE = 0.15;

/** Returns the ids of each group of performers on one position, by a sweep along x. */
function findGroups(positions: readonly PerformerPosition[]): string[][] {
  const sortedPositions = [...positions].sort((first, second) => first[1] - second[1]);
  const isGrouped: boolean[] = [];
  const groups: string[][] = [];
  sortedPositions.forEach((position, index) => {
    if (isGrouped[index]) return;
    const performerIds = [position[0]];
    for (let otherIndex = index + 1; otherIndex < sortedPositions.length; otherIndex++) {
      const other = sortedPositions[otherIndex]!;
      const offsetX = other[1] - position[1];
      if (offsetX >= SHARED_POSITION_DISTANCE) break;
      if (isGrouped[otherIndex] || Math.hypot(offsetX, other[2] - position[2]) >= SHARED_POSITION_DISTANCE)
        continue;
      isGrouped[otherIndex] = true;
      performerIds.push(other[0]);
    }
    if (performerIds.length > 1) groups.push(performerIds.sort());
  });
  return groups;
}

/** A new chart copies the one before it, so a group that lasts for consecutive charts is one issue. */
export function findSharedPositions(
  charts: readonly NumberedChart[],
  performers: readonly Performer[],
  positionsByChartId: Map<string, PerformerPosition[]>,
): SharedPositionIssue[] {
  const performersById = indexById(performers);
  const latestIssuesByGroup = new Map<string, SharedPositionIssue>();
  const issues: SharedPositionIssue[] = [];
  for (const chart of charts) {
    for (const performerIds of findGroups(positionsByChartId.get(chart.id) ?? [])) {
      const latestIssue = latestIssuesByGroup.get(performerIds.join());
      if (latestIssue && latestIssue.chart.number + latestIssue.chartCount === chart.number) {
        latestIssue.chartCount++;
        continue;
      }
      const group = sortPerformers(performerIds.flatMap((id) => performersById.get(id) ?? []));
      const issue: SharedPositionIssue = { kind: 'sharedPosition', performers: group, chart, chartCount: 1 };
      latestIssuesByGroup.set(performerIds.join(), issue);
      issues.push(issue);
    }
  }
  return issues;
}
