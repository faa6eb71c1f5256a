import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { LocalStore } from '../../../database/LocalStore';
import { recordRecentMove } from '../../../database/repositories/recentMoves';
import { writeMove } from '../../../database/repositories/scoreCells';
import { LYRICS_ROW_KEY } from '../../../domain/counts/spans';
import { getRangeLength, type Timeline } from '../../../domain/counts/timeline';
import { useSave } from '../../../shared/hooks/useSave';
import { showToast } from '../../../shared/utils/toasts';
import { ScoreEditor } from '../state/ScoreEditor';
import { ScoreWriter, type TypedMove } from '../state/ScoreWriter';
import { waitForBarRows } from './useBarRows';

/** Creates the editor of one section. Its draft is saved when the screen or the app is left. */
export function useScoreEditor(productionId: string, timeline: Timeline, rowKeys: string[]): ScoreEditor {
  const { t } = useTranslation();
  const save = useSave();
  const queryClient = useQueryClient();

  async function writeTypedMove(store: LocalStore, { area, span }: TypedMove): Promise<void> {
    const { text } = span;
    const isWritten = await writeMove(store, productionId, area, text, getRangeLength(span));
    if (!isWritten) showToast({ message: t('score.editor.countsDeleted', { text }), tone: 'warning' });
    const isMove = text !== '' && area.rowKeys.some((rowKey) => rowKey !== LYRICS_ROW_KEY);
    if (isMove) await recordRecentMove(store, productionId, text);
    await waitForBarRows(queryClient, productionId);
  }

  const [editor] = useState(
    () => new ScoreEditor(new ScoreWriter({ save, writeMove: writeTypedMove }), timeline, rowKeys),
  );

  useLayoutEffect(() => editor.setLayout(timeline, rowKeys), [editor, timeline, rowKeys]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', () => editor.saveDraft());
      return () => {
        subscription.remove();
        editor.writer.retryFailedMoves();
        editor.saveDraft();
      };
    }, [editor]),
  );

  return editor;
}
