import { useMemo, useState } from 'react';
import type { ScriptSelection } from '../../../domain/anchors/anchorLocations';
import type { PlacedCue } from '../../../domain/cues/callingOrder';
import {
  buildCalls,
  findCallIndex,
  getShowPosition,
  type Call,
  type ShowPosition,
} from '../../../domain/cues/calls';
import { useSettingWriter } from '../../../shared/hooks/useSetting';
import { playSnapHaptic } from '../../../shared/stage/playSnapHaptic';

export const SHOW_POSITION_KEY = 'showPosition';

export interface ShowRun {
  calls: Call[];
  /** The index of the next call. `calls.length` at the end of the show. */
  callIndex: number;
  goToCall: (callIndex: number) => void;
}

/** The position in the show, stored on this device. Only `goToCall` moves the page, so a sync never does. */
export function useShowRun(
  productionId: string,
  cues: PlacedCue[],
  initialPosition: ShowPosition | null,
  showLocation: (location: ScriptSelection) => void,
): ShowRun {
  const calls = useMemo(() => buildCalls(cues), [cues]);
  // The first call is named at once, so that a cue synced in before it does not take its turn.
  const [position, setPosition] = useState(
    () => initialPosition ?? (calls.length > 0 ? getShowPosition(calls, 0) : null),
  );
  const writePosition = useSettingWriter<ShowPosition>(productionId, SHOW_POSITION_KEY);

  function goToCall(callIndex: number): void {
    const nextPosition = getShowPosition(calls, callIndex);
    setPosition(nextPosition);
    if (nextPosition !== 'end') showLocation(nextPosition.location);
    writePosition(nextPosition);
    playSnapHaptic();
  }

  return { calls, callIndex: findCallIndex(calls, position), goToCall };
}
