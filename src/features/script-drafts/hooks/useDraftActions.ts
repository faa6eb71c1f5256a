import { useTranslation } from 'react-i18next';
import { listReviewItems } from '../../../database/repositories/anchorReview';
import { deleteScriptFile, setCurrentScriptFile } from '../../../database/repositories/scriptFiles';
import type { ScriptFile } from '../../../domain/entities';
import { useConfirm } from '../../../shared/hooks/useConfirm';
import { useSave } from '../../../shared/hooks/useSave';
import { useSession } from '../../../shared/hooks/useSession';
import { usePdfClient } from '../../../shared/pdf/usePdfClient';
import { showToast } from '../../../shared/utils/toasts';
import { useReviewItems } from './useReviewItems';

interface DraftActions {
  restoreDraft: (scriptFile: ScriptFile) => Promise<void>;
  deleteDraft: (scriptFile: ScriptFile) => Promise<void>;
}

/** What can be done with an earlier draft. Each action asks first, and says what it would cost. */
export function useDraftActions(productionId: string): DraftActions {
  const { t } = useTranslation();
  const { store, files } = useSession();
  const pdf = usePdfClient();
  const confirm = useConfirm();
  const save = useSave();
  const reviewItems = useReviewItems(productionId) ?? [];

  async function restoreDraft({ id, fileName }: ScriptFile): Promise<void> {
    const items = await listReviewItems(store, productionId, [id]);
    const count = items.filter((item) => item.location === null).length;
    const isConfirmed = await confirm({
      title: t('scriptDrafts.restoreTitle', { fileName }),
      message: count > 0 ? t('scriptDrafts.restoreWithOrphans', { count }) : t('scriptDrafts.restoreMessage'),
      confirmLabel: t('scriptDrafts.restoreConfirm'),
    });
    if (isConfirmed) await save(() => setCurrentScriptFile(store, productionId, id));
  }

  async function deleteDraft({ id, fileKey, fileName }: ScriptFile): Promise<void> {
    const count = reviewItems.filter((item) => item.source?.scriptFileId === id).length;
    const isConfirmed = await confirm({
      title: t('scriptDrafts.deleteTitle', { fileName }),
      message: count > 0 ? t('scriptDrafts.deleteWithReview', { count }) : t('scriptDrafts.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await save(async () => {
      await deleteScriptFile(store, productionId, id);
      await files.discardFile(productionId, fileKey);
      await pdf.deleteCache(files.getPath(productionId, fileKey));
      showToast({ message: t('scriptDrafts.deleted') });
    });
  }

  return { restoreDraft, deleteDraft };
}
