import type { Subject } from '../stage/stageData';
import { isActiveStep, type SubjectTrack, type TrackChart, type TrackStep } from './subjectTrack';

export interface RunSheetScene {
  /** Empty for charts with no scene. */
  sceneTitle: string;
  entries: { subject: Subject; step: TrackStep }[];
}

/** Merges `tracks` in chart order, and leaves out the scenes in which nothing changes. */
export function buildRunSheet(
  charts: readonly TrackChart[],
  tracks: readonly SubjectTrack[],
): RunSheetScene[] {
  const scenes: RunSheetScene[] = [];
  for (const [chartIndex, { sceneTitle }] of charts.entries()) {
    if (scenes.at(-1)?.sceneTitle !== sceneTitle) scenes.push({ sceneTitle, entries: [] });
    for (const { subject, steps } of tracks) {
      const step = steps[chartIndex]!;
      if (isActiveStep(step)) scenes.at(-1)!.entries.push({ subject, step });
    }
  }
  return scenes.filter(({ entries }) => entries.length > 0);
}
