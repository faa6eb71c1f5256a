import { useTranslation } from 'react-i18next';
import { deleteSubject, restoreSubject } from '../../../database/repositories/subjects';
import { getSubjectUsage } from '../../../database/repositories/subjectUsage';
import { isPerformer, type Subject } from '../../../domain/stage/stageData';
import { useConfirm } from '../../../shared/hooks/useConfirm';
import { useSave } from '../../../shared/hooks/useSave';
import { showToast } from '../../../shared/utils/toasts';
import { describeUsage } from '../describeUsage';

/** Returns a function that deletes a subject, asking first if it is in use, and then calls `onDeleted`. */
export function useSubjectDeletion(productionId: string, onDeleted: () => void): (subject: Subject) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const save = useSave();

  function confirmDeletion(name: string, usageSentences: string[]): Promise<boolean> {
    return confirm({
      title: t('cast.deletion.title', { name }),
      message: [...usageSentences, t('cast.deletion.consequence', { name })].join('\n\n'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  }

  return (subject) =>
    void save(async (store) => {
      const { id, name } = subject;
      const usageSentences = describeUsage(await getSubjectUsage(store, productionId, id));
      if (usageSentences.length > 0 && !(await confirmDeletion(name, usageSentences))) return;
      const entity = isPerformer(subject) ? 'performer' : 'setItem';
      await deleteSubject(store, productionId, entity, id);
      onDeleted();
      showToast({
        message: t('cast.deletion.done', { name }),
        action: {
          label: t('common.undo'),
          onPress: () => void save(() => restoreSubject(store, productionId, entity, id)),
        },
      });
    });
}
