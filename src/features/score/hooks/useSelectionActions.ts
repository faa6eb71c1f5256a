import { useTranslation } from 'react-i18next';
import { readPhrase, writeMove, writePhrase } from '../../../database/repositories/scoreCells';
import { getPasteRange, getPasteRowKeys } from '../../../domain/counts/phrases';
import { showToast } from '../../../shared/utils/toasts';
import { useClipboard } from '../state/clipboard';
import { useOpenScore } from '../state/scoreContext';
import { createSelection, type ScoreSelection } from '../state/selection';

interface SelectionActions {
  copySelection: () => void;
  /** Null while nothing has been copied. */
  pastePhrase: (() => void) | null;
  clearSelection: () => void;
  /** Gives `performerIds` the selected moves. Several selected rows are dealt out to them in turn. */
  applySelection: (performerIds: string[]) => Promise<boolean>;
}

export function useSelectionActions(selection: ScoreSelection): SelectionActions {
  const { t } = useTranslation();
  const { productionId, editor } = useOpenScore();
  const copiedPhrase = useClipboard((state) => state.phrase);

  function copySelection(): void {
    const area = editor.getArea(selection);
    void editor.runAfterDraft(async (store) => {
      const phrase = await readPhrase(store, productionId, area);
      if (!phrase) return;
      useClipboard.setState({ phrase });
      showToast({
        message: t('score.tools.copied', { counts: t('score.counts', { count: phrase.countTotal }) }),
      });
    });
    // The next tap chooses where to paste, and must not extend the copied range.
    editor.setSelection(selection);
  }

  function pastePhrase(): void {
    if (!copiedPhrase) return;
    const { timeline, rowKeys } = editor.state.getState();
    const target = createSelection(
      getPasteRowKeys(copiedPhrase, selection.rowKeys, rowKeys),
      getPasteRange(copiedPhrase, selection.range, timeline.countTotal),
    );
    const area = editor.getArea(target);
    editor.setSelection(target);
    void editor.runAfterDraft((store) => writePhrase(store, productionId, area, copiedPhrase));
  }

  function clearSelection(): void {
    const area = editor.getArea(selection);
    void editor.runAfterDraft((store) => writeMove(store, productionId, area, ''));
  }

  function applySelection(performerIds: string[]): Promise<boolean> {
    const area = editor.getArea(selection);
    return editor.runAfterDraft(async (store) => {
      const phrase = await readPhrase(store, productionId, area);
      if (!phrase) return;
      const rowKeys = performerIds.filter((id) => !area.rowKeys.includes(id));
      await writePhrase(store, productionId, { ...area, rowKeys }, phrase);
      showToast({ message: t('score.tools.applied', { count: rowKeys.length }) });
    });
  }

  return { copySelection, pastePhrase: copiedPhrase && pastePhrase, clearSelection, applySelection };
}
