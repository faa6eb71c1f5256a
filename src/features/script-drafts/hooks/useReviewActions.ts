import { useTranslation } from 'react-i18next';
import {
  confirmLocations,
  deleteAnchorAttachments,
  type ReviewItem,
} from '../../../database/repositories/anchorReview';
import type { ScriptSelection } from '../../../domain/anchors/anchorLocations';
import { useConfirm } from '../../../shared/hooks/useConfirm';
import { useSave } from '../../../shared/hooks/useSave';

interface ReviewActions {
  placeItem: (item: ReviewItem, selection: ScriptSelection) => Promise<boolean>;
  deleteItem: (item: ReviewItem) => Promise<boolean>;
  keepAllItems: (items: ReviewItem[]) => Promise<boolean>;
}

/** Each action is one undo step of the script, and resolves to whether it was saved. */
export function useReviewActions(productionId: string, scriptFileId: string): ReviewActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const save = useSave();
  return {
    placeItem: ({ anchorId }, { page, rect, quoteText }) =>
      save((store) =>
        confirmLocations(store, productionId, scriptFileId, [
          { anchorId, page, rect, quoteText, needsReview: false },
        ]),
      ),
    async deleteItem(item) {
      const isConfirmed = await confirm({
        title: t('scriptDrafts.review.deleteTitle'),
        message: t('scriptDrafts.review.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      return isConfirmed && save((store) => deleteAnchorAttachments(store, productionId, item));
    },
    async keepAllItems(items) {
      const locations = items.flatMap((item) => item.location ?? []);
      const isConfirmed = await confirm({
        title: t('scriptDrafts.review.keepAllTitle', { count: locations.length }),
        message: t('scriptDrafts.review.keepAllMessage'),
        confirmLabel: t('scriptDrafts.review.keepAll'),
      });
      return isConfirmed && save((store) => confirmLocations(store, productionId, scriptFileId, locations));
    },
  };
}
