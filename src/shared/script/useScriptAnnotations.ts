import {
  readScriptAnnotations,
  SCRIPT_ANNOTATION_TOPICS,
} from '../../database/repositories/scriptAnnotations';
import type { ScriptAnnotations } from '../../domain/cues/scriptAnnotations';
import { useLocalQuery } from '../hooks/useLocalQuery';

/**
 * The cues, standbys, notes and chart links of one draft, or of none if `scriptFileId` is null.
 * Returns undefined while it loads, and while `scriptFileId` is undefined because the draft is loading.
 */
export function useScriptAnnotations(
  productionId: string,
  scriptFileId: string | null | undefined,
): ScriptAnnotations | undefined {
  const annotations = useLocalQuery({
    key: ['scriptAnnotations', scriptFileId === undefined ? 'loading' : scriptFileId],
    productionId,
    topics: SCRIPT_ANNOTATION_TOPICS,
    read: async (store) =>
      scriptFileId === undefined ? null : readScriptAnnotations(store, productionId, scriptFileId),
  });
  return annotations ?? undefined;
}
