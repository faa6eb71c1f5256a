import { useEffect, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getPositionReadout, type PositionReadout } from '../../../domain/stage/positionReadout';
import type { StagePlan } from '../../../domain/stage/stageData';
import type { DragState } from './useDragState';

/** Text that changes on every frame cannot be read, and its layout costs frames. */
const UPDATE_INTERVAL_MS = 100;

/** Returns the rounded position of `subjectId` while it is dragged, and null otherwise. */
export function useDragReadout(
  { positions }: DragState,
  subjectId: string,
  { unit, groundPlan: { numberLine } }: StagePlan,
): PositionReadout | null {
  const [readout, setReadout] = useState<PositionReadout | null>(null);
  const latestReadout = useRef<PositionReadout | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function scheduleUpdate(nextReadout: PositionReadout | null): void {
    latestReadout.current = nextReadout;
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      setReadout(latestReadout.current);
    }, UPDATE_INTERVAL_MS);
  }

  useAnimatedReaction(
    () => {
      const position = positions.get()?.[subjectId];
      return position ? getPositionReadout(position, numberLine, unit) : null;
    },
    (next, previous) => {
      if (next?.lateralValue !== previous?.lateralValue || next?.upstageMeters !== previous?.upstageMeters) {
        scheduleOnRN(scheduleUpdate, next);
      }
    },
  );
  return readout;
}
