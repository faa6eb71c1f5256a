import {
  readScriptAnnotations,
  SCRIPT_ANNOTATION_TOPICS,
} from '../../database/repositories/scriptAnnotations';
import type { ScriptAnnotations } from '../../domain/cues/scriptAnnotations';
import { useLocalQuery } from '../hooks/useLocalQuery';

/** The cues, standbys, notes and chart links of one draft. Returns undefined while it loads. */
export function useScriptAnnotations(
  productionId: string,
  scriptFileId: string | null,
): ScriptAnnotations | undefined {
  return useLocalQuery({
    key: ['scriptAnnotations', scriptFileId],
    productionId,
    topics: SCRIPT_ANNOTATION_TOPICS,
    read: (store) => readScriptAnnotations(store, productionId, scriptFileId),
  });
}
