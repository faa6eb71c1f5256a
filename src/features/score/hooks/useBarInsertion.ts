import { useTranslation } from 'react-i18next';
import { insertBar } from '../../../database/repositories/scoreBars';
import { LIMITS } from '../../../domain/limits';
import { showToast } from '../../../shared/utils/toasts';
import { useOpenScore } from '../state/scoreContext';

/**
 * Returns a function that inserts a bar before `nextBarId`, or at the end if that is null.
 * The grid scrolls to the new bar unless it has a selection to keep in view.
 */
export function useBarInsertion(): (nextBarId: string | null) => void {
  const { t } = useTranslation();
  const { productionId, section, editor } = useOpenScore();
  return (nextBarId) =>
    void editor.runAfterDraft(async (store) => {
      const barId = await insertBar(store, productionId, section, nextBarId);
      if (barId === null) {
        showToast({ message: t('score.bar.limit', { maximum: LIMITS.sectionBarCount }), tone: 'warning' });
      } else if (!editor.state.getState().selection) {
        editor.state.setState({ scrollTarget: { barId, count: 1 } });
      }
    });
}
