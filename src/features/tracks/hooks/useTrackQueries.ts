import {
  APPEARANCE_TOPICS,
  readAppearances,
  readTrackSource,
  TRACK_SOURCE_TOPICS,
} from '../../../database/repositories/tracks';
import type { Subject } from '../../../domain/stage/stageData';
import type { Appearance } from '../../../domain/tracks/appearances';
import { buildSubjectTrack, type TrackStep } from '../../../domain/tracks/subjectTrack';
import { useFocusedQuery } from '../../../shared/hooks/useFocusedQuery';
import { useDisplayedScript } from '../../../shared/pdf/useDisplayedScript';

// Each hook returns undefined while it loads.

/** By subject id. A subject that is never on stage has no entry. */
export function useAppearances(productionId: string): Record<string, Appearance[]> | undefined {
  return useFocusedQuery({
    key: ['appearances'],
    productionId,
    topics: APPEARANCE_TOPICS,
    read: (store) => readAppearances(store, productionId),
  });
}

export function useTrackSteps(productionId: string, subject: Subject): TrackStep[] | undefined {
  const script = useDisplayedScript(productionId);
  const scriptFile = script?.scriptFile ?? null;
  const steps = useFocusedQuery({
    key: ['trackSteps', subject.id, script === undefined ? 'loading' : scriptFile?.id],
    productionId,
    topics: TRACK_SOURCE_TOPICS,
    read: async (store) =>
      script === undefined
        ? null
        : buildSubjectTrack(subject, await readTrackSource(store, productionId, scriptFile, [subject.id]))
            .steps,
  });
  return steps ?? undefined;
}
