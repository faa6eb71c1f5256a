import { useState } from 'react';
import { applyUndoStep } from '../../../database/commitAction';
import type { AnchorTarget } from '../../../database/repositories/anchors';
import { placeCue } from '../../../database/repositories/cues';
import { listCuesById } from '../../../database/repositories/pageAnnotations';
import type { ScriptSelection } from '../../../domain/anchors/anchorLocations';
import { indexById } from '../../../domain/collections';
import type { ScriptCue } from '../../../domain/cues/callingOrder';
import { SerialQueue } from '../../../domain/SerialQueue';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useSave } from '../../../shared/hooks/useSave';
import { getDraftQuery } from '../../../shared/script/draftQueries';
import type { OpenScript } from '../../../shared/script/openScript';

interface QueueStep {
  cueId: string;
  isPlaced: boolean;
}

export interface CueQueue {
  /** Null once every cue has been placed or skipped. */
  currentCue: ScriptCue | null;
  cueCount: number;
  placedCount: number;
  skippedCount: number;
  place: (target: AnchorTarget) => void;
  skip: () => void;
  undo: () => void;
}

interface CueQueueOptions {
  script: OpenScript;
  initialCueIds: string[] | undefined;
  /** Called with the location of a cue that comes up, if it already has one. */
  showLocation: (location: ScriptSelection) => void;
}

/** The "place next cue" flow. `queue` is null while it is not running. */
export function useCueQueue({ script, initialCueIds, showLocation }: CueQueueOptions): {
  queue: CueQueue | null;
  startQueue: (cueIds: string[]) => void;
  stopQueue: () => void;
} {
  const { productionId } = script;
  const save = useSave();
  // An undo must wait for the placement before it, and the next placement for the undo.
  const [writeQueue] = useState(() => new SerialQueue());
  const [cueIds, setCueIds] = useState(initialCueIds ?? null);
  const [steps, setSteps] = useState<QueueStep[]>([]);

  const cues = useLocalQuery(
    getDraftQuery(
      script,
      ['cues', cueIds],
      async (store, draft) => cueIds && listCuesById(store, draft, cueIds),
    ),
  );

  function startQueue(nextCueIds: string[] | null): void {
    setCueIds(nextCueIds);
    setSteps([]);
  }
  const stopQueue = (): void => startQueue(null);
  if (!cueIds || !cues) return { queue: null, startQueue, stopQueue };

  // A collaborator may delete a cue while it waits.
  const cuesById = indexById(cues);
  const finishedIds = new Set(steps.map((step) => step.cueId));
  const waitingCues = cueIds.flatMap((id) => (finishedIds.has(id) ? [] : (cuesById.get(id) ?? [])));
  const [currentCue = null, followingCue] = waitingCues;

  function appendStep(step: QueueStep): void {
    setSteps([...steps, step]);
    if (followingCue?.location) showLocation(followingCue.location);
  }

  async function place(target: AnchorTarget): Promise<void> {
    if (!currentCue) return;
    const step = { cueId: currentCue.id, isPlaced: true };
    // The queue advances first, so that a quick second tap places the next cue.
    appendStep(step);
    const isSaved = await save((store) =>
      writeQueue.enqueue(() => placeCue(store, productionId, step.cueId, target)),
    );
    if (!isSaved) setSteps((latestSteps) => latestSteps.filter((other) => other !== step));
  }

  function undo(): void {
    const lastStep = steps.at(-1);
    if (lastStep?.isPlaced) {
      void save((store) => writeQueue.enqueue(() => applyUndoStep(store, productionId, 'script', 'undo')));
    }
    const location = cuesById.get(lastStep?.cueId ?? '')?.location;
    if (location) showLocation(location);
    setSteps(steps.slice(0, -1));
  }

  const placedCount = steps.filter((step) => step.isPlaced).length;
  const queue: CueQueue = {
    currentCue,
    cueCount: steps.length + waitingCues.length,
    placedCount,
    skippedCount: steps.length - placedCount,
    place,
    skip: () => currentCue && appendStep({ cueId: currentCue.id, isPlaced: false }),
    undo,
  };
  return { queue, startQueue, stopQueue };
}
