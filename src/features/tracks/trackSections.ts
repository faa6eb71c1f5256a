import { groupTrackSteps, type TrackStep } from '../../domain/tracks/subjectTrack';
import type { CardSection } from '../../shared/components/CardList';

export type TrackRow =
  | { kind: 'step'; key: string; step: TrackStep }
  | { kind: 'idleGroup'; key: string; steps: TrackStep[]; isExpanded: boolean };

function toStepRow(step: TrackStep): TrackRow {
  return { kind: 'step', key: step.chart.id, step };
}

/** Groups a track by scene. Idle steps are one row, followed by their own if its key is in `expandedKeys`. */
export function buildTrackSections(
  steps: readonly TrackStep[],
  expandedKeys: readonly string[],
): CardSection<TrackRow>[] {
  const sections: { key: string; title: string; items: TrackRow[] }[] = [];
  for (const segment of groupTrackSteps(steps)) {
    const { chart } = segment.kind === 'active' ? segment.step : segment.steps[0]!;
    if (sections.at(-1)?.title !== chart.sceneTitle) {
      sections.push({ key: chart.id, title: chart.sceneTitle, items: [] });
    }
    const { items } = sections.at(-1)!;
    if (segment.kind === 'active') {
      items.push(toStepRow(segment.step));
      continue;
    }
    const key = `idle:${chart.id}`;
    const isExpanded = expandedKeys.includes(key);
    items.push({ kind: 'idleGroup', key, steps: segment.steps, isExpanded });
    if (isExpanded) items.push(...segment.steps.map(toStepRow));
  }
  return sections;
}
