import { useTranslation } from 'react-i18next';
import { applyUndoStep } from '../../database/commitAction';
import type { LocalStore } from '../../database/LocalStore';
import type { UndoScope } from '../../database/UndoHistory';
import { showUndoToast } from '../utils/toasts';
import { useSave } from './useSave';
import { useStore } from './useSession';

/** Saves, and confirms with `message` and an Undo button. Resolves to whether it saved. */
export type SaveWithUndo = (
  message: string,
  write: (store: LocalStore) => Promise<unknown>,
  tone?: 'warning',
) => Promise<boolean>;

/** `scope` is the history that each `write` commits to. */
export function useSaveWithUndo(productionId: string, scope: UndoScope): SaveWithUndo {
  const { t } = useTranslation();
  const save = useSave();
  const { undoHistory } = useStore();
  // `useUndo` would render the caller again whenever the history changes.
  const undo = (): void => void save((store) => applyUndoStep(store, productionId, scope, 'undo'));
  return async (message, write, tone) => {
    const isSaved = await save(write);
    if (isSaved)
      showUndoToast(undoHistory, { message, tone, action: { label: t('common.undo'), onPress: undo } });
    return isSaved;
  };
}
