import { useMemo, useState } from 'react';
import { readNearbyCues, type NearbyCues } from '../../../database/repositories/nearbyCues';
import type { ScriptSelection } from '../../../domain/anchors/anchorLocations';
import type { PlacedCue } from '../../../domain/cues/callingOrder';
import {
  buildCalls,
  findCallIndex,
  getShowPosition,
  listOpeningAutoFollows,
  type Call,
  type ShowPosition,
} from '../../../domain/cues/calls';
import { markDuplicateCue } from '../../../domain/cues/scriptAnnotations';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useStore } from '../../../shared/hooks/useSession';
import { useSettingWriter } from '../../../shared/hooks/useSetting';
import { getDraftQuery } from '../../../shared/script/draftQueries';
import type { OpenScript } from '../../../shared/script/openScript';
import { playSnapHaptic } from '../../../shared/stage/playSnapHaptic';

export const SHOW_POSITION_KEY = 'showPosition';

export interface ShowState {
  /** Null if the show had no calls. */
  position: ShowPosition | null;
  /** Shown until the cues around `position` have been read again. */
  nearbyCues: NearbyCues;
}

export interface ShowRun {
  /** The calls around the next one, which start on `firstPage` or later. */
  calls: Call[];
  firstPage: number;
  /** The index of the next call. `calls.length` at the end of the show. */
  callIndex: number;
  /** The auto-follows before the show's first call, while that call is next. */
  openingAutoFollows: PlacedCue[];
  goToCall: (callIndex: number) => void;
  /** Null is the top of the show. */
  jumpToCue: (cue: PlacedCue | null) => Promise<void>;
}

/** Names the first call at once, so that a cue synced in before it does not take its turn. */
export function getTopState(nearbyCues: NearbyCues): ShowState {
  const calls = buildCalls(nearbyCues.cues);
  return { position: calls.length > 0 ? getShowPosition(calls, 0) : null, nearbyCues };
}

interface ShowRunOptions {
  initialState: ShowState;
  duplicateKeys: string[];
  showLocation: (location: ScriptSelection) => void;
}

/** The position in the show, stored on this device. Only the caller moves the page, so a sync never does. */
export function useShowRun(
  script: OpenScript,
  { initialState, duplicateKeys, showLocation }: ShowRunOptions,
): ShowRun {
  const { productionId, scriptFile } = script;
  const store = useStore();
  const writePosition = useSettingWriter<ShowPosition>(productionId, SHOW_POSITION_KEY);
  const [{ position, ...state }, setState] = useState(initialState);
  const nearbyCues =
    useLocalQuery({
      ...getDraftQuery(script, ['nearbyCues', position], (reader, draft) =>
        readNearbyCues(reader, draft, position),
      ),
      isUncached: true,
    }) ?? state.nearbyCues;
  const { cues, range } = nearbyCues;
  const calls = useMemo(
    () => buildCalls(cues.map((cue) => markDuplicateCue(cue, duplicateKeys))),
    [cues, duplicateKeys],
  );
  const callIndex = findCallIndex(calls, position);

  function goToPosition(nextPosition: ShowPosition, nextCues: NearbyCues): void {
    setState({ position: nextPosition, nearbyCues: nextCues });
    if (nextPosition !== 'end') showLocation(nextPosition.location);
    writePosition(nextPosition);
    playSnapHaptic();
  }

  function goToCall(index: number): void {
    // Taps can outrun a store that is busy with a sync, and the last call read is not the end of the show.
    const isUnread = index >= calls.length && range[1] < scriptFile.pageCount;
    if (!isUnread) goToPosition(getShowPosition(calls, index), nearbyCues);
  }

  async function jumpToCue(cue: PlacedCue | null): Promise<void> {
    const cuePosition = cue && { cueId: cue.id, location: cue.location };
    const nextCues = await readNearbyCues(store, { productionId, scriptFileId: scriptFile.id }, cuePosition);
    const nextCalls = buildCalls(nextCues.cues);
    goToPosition(getShowPosition(nextCalls, findCallIndex(nextCalls, cuePosition)), nextCues);
  }

  const openingAutoFollows = callIndex === 0 && range[0] === 1 ? listOpeningAutoFollows(cues) : [];
  return { calls, firstPage: range[0], callIndex, openingAutoFollows, goToCall, jumpToCue };
}
