import { listReviewItems, type ReviewItem } from '../../../database/repositories/anchorReview';
import { SCRIPT_ANNOTATION_TOPICS } from '../../../database/repositories/scriptAnnotations';
import { DRAFT_TOPICS, listDrafts } from '../../../database/repositories/scriptFiles';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';

/** Undefined while loading. */
export function useReviewItems(productionId: string): ReviewItem[] | undefined {
  return useLocalQuery({
    key: ['reviewItems'],
    productionId,
    topics: [...DRAFT_TOPICS, ...SCRIPT_ANNOTATION_TOPICS],
    read: async (store) => {
      const scriptFileIds = (await listDrafts(store, productionId)).map((draft) => draft.scriptFile.id);
      return scriptFileIds.length === 0 ? [] : listReviewItems(store, productionId, scriptFileIds);
    },
  });
}
