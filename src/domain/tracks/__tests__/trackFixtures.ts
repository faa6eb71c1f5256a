import type { Performer, Placement, SetItem, StagePresence } from '../../entities';
import type { TrackChart } from '../subjectTrack';

/** A position on stage, a presence off it, or null for a chart with no placement row. */
export type TestPosition = Partial<Placement> | Exclude<StagePresence, 'onstage'> | null;

export const ONSTAGE = { x: 0, y: 2 };

export function buildPerformer(id: string): Performer {
  return { id, name: id, label: id, color: '#ffffff' };
}

export function buildProp(id: string): SetItem {
  return { id, name: id, kind: 'prop', imageKey: null, width: 1, depth: 1 };
}

/** Each chart's id is its number. */
export function buildCharts(chartCount: number, fields: Partial<TrackChart>[] = []): TrackChart[] {
  return Array.from({ length: chartCount }, (_, index) => ({
    id: String(index + 1),
    number: index + 1,
    orderKey: '',
    title: '',
    sceneTitle: '',
    countStart: null,
    countEnd: null,
    scriptLink: null,
    scoreLinks: [],
    ...fields[index],
  }));
}

/** `positions` has one entry for each chart. */
export function buildPlacements(subjectId: string, positions: TestPosition[]): Placement[] {
  return positions.flatMap((position, index): Placement[] => {
    if (position === null) return [];
    const fields = typeof position === 'string' ? { stagePresence: position } : position;
    const chartId = String(index + 1);
    const defaults = {
      ...ONSTAGE,
      subjectType: 'performer',
      stagePresence: 'onstage',
      rotation: 0,
      facing: null,
    } as const;
    return [{ id: `${chartId}:${subjectId}`, chartId, subjectId, ...defaults, ...fields }];
  });
}
