import { useTranslation } from 'react-i18next';
import type { ConfirmOptions } from '../../adapters/dialogs';
import { useAdapters } from './useAdapters';

type Confirm = (options: Omit<ConfirmOptions, 'cancelLabel'> & { cancelLabel?: string }) => Promise<boolean>;

/** Returns a function that asks a question in the system's dialog. */
export function useConfirm(): Confirm {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  return (options) => dialogs.confirm({ cancelLabel: t('common.cancel'), ...options });
}
