import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalStore } from '../../database/LocalStore';
import { showToast } from '../utils/toasts';
import { useStore } from './useSession';

/**
 * Returns a stable function that runs a repository call. It resolves to whether the call succeeded,
 * and tells the user if it did not, so that a form can stay open with its text.
 */
export function useSave(): (write: (store: LocalStore) => Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useStore();
  return useCallback(
    async (write) => {
      try {
        await write(store);
        return true;
      } catch (error) {
        console.error('local write failed', error);
        showToast({ message: t('common.saveFailed'), tone: 'danger' });
        return false;
      }
    },
    [store, t],
  );
}
