import type { LocalStore } from '../../database/LocalStore';
import {
  readDraftStatus,
  readDuplicateCueKeys,
  type DraftStatus,
} from '../../database/repositories/draftSummaries';
import type { DraftKey } from '../../database/repositories/scriptRows';
import { SCRIPT_ANNOTATION_TOPICS } from '../../database/repositories/scriptAnnotations';
import { getEntityTopics } from '../../database/topics';
import type { LocalQuery } from '../hooks/useLocalQuery';
import type { OpenScript } from './openScript';
import { useBackgroundQuery } from '../hooks/useBackgroundQuery';

export type ProductionDraft = Pick<OpenScript, 'productionId' | 'scriptFile'>;

const NO_KEYS: string[] = [];

/** A query of one draft's cues, notes or chart links. */
export function getDraftQuery<Data>(
  { productionId, scriptFile }: ProductionDraft,
  key: unknown[],
  read: (store: LocalStore, draft: DraftKey) => Promise<Data>,
): LocalQuery<Data> {
  return {
    key: ['draft', scriptFile.id, ...key],
    productionId,
    topics: SCRIPT_ANNOTATION_TOPICS,
    read: (store) => read(store, { productionId, scriptFileId: scriptFile.id }),
  };
}

export function useDraftStatus(script: OpenScript, isEnabled: boolean): DraftStatus | undefined {
  return useBackgroundQuery(getDraftQuery(script, ['status'], readDraftStatus), isEnabled);
}

/** Empty until it has loaded. */
export function useDuplicateCueKeys(productionId: string, isEnabled: boolean): string[] {
  const query: LocalQuery<string[]> = {
    key: ['duplicateCueKeys'],
    productionId,
    topics: getEntityTopics('cue'),
    read: (store) => readDuplicateCueKeys(store, productionId),
  };
  const keys = useBackgroundQuery(query, isEnabled);
  return keys?.length ? keys : NO_KEYS;
}
