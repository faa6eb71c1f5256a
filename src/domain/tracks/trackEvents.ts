import type { Placement, StagePresence } from '../entities';
import { MIN_MOVE_DISTANCE } from '../stage/chartScene';
import { getDistance, normalizeDegrees } from '../stage/geometry';
import { getAngle, type Wing } from '../stage/placementEdits';
import { isOnstage } from '../stage/stageData';

/**
 * `preset` is a position on stage in the first chart, and `wait` is an appearance in a wing.
 * `crossover` is a change of wing without an entrance.
 */
export type TrackAction = 'preset' | 'entrance' | 'move' | 'turn' | 'exit' | 'wait' | 'crossover' | 'none';

/** What one subject does between the previous chart and this one. */
export interface TrackEvent {
  action: TrackAction;
  /** Null if the subject is not on the chart. */
  placement: Placement | null;
  /** The wing that an entrance comes from, or else the one that the subject is in. Null if unknown. */
  wing: Wing | null;
}

function toWing(stagePresence: StagePresence | undefined): Wing | null {
  return stagePresence === 'offstageLeft' || stagePresence === 'offstageRight' ? stagePresence : null;
}

function getOnstageAction(previous: Placement, current: Placement): TrackAction {
  if (getDistance(previous, current) >= MIN_MOVE_DISTANCE) return 'move';
  return normalizeDegrees(getAngle(previous) - getAngle(current)) === 0 ? 'none' : 'turn';
}

function getOffstageAction(wing: Wing | null, lastWing: Wing | null): TrackAction {
  if (wing === null || wing === lastWing) return 'none';
  return lastWing === null ? 'wait' : 'crossover';
}

/** Returns one event for each of `charts`. `placements` are those of one subject, in any order. */
export function listTrackEvents(
  charts: readonly { id: string }[],
  placements: readonly Placement[],
): TrackEvent[] {
  const placementsByChartId = new Map(placements.map((placement) => [placement.chartId, placement]));
  let previous: Placement | undefined;
  // Kept across charts that leave the subject out, and cleared when it is on stage.
  let lastWing: Wing | null = null;

  return charts.map(({ id }, chartIndex) => {
    const current = placementsByChartId.get(id);
    const wing = toWing(current?.stagePresence);
    const event: TrackEvent = { action: 'none', placement: current ?? null, wing };
    if (isOnstage(previous)) {
      event.action = isOnstage(current) ? getOnstageAction(previous, current) : 'exit';
    } else if (isOnstage(current)) {
      event.action = chartIndex === 0 ? 'preset' : 'entrance';
      event.wing = toWing(previous?.stagePresence);
    } else {
      event.action = getOffstageAction(wing, lastWing);
    }
    lastWing = isOnstage(current) ? null : (wing ?? lastWing);
    previous = current;
    return event;
  });
}
