import { useTranslation } from 'react-i18next';
import type { ConfirmTextRemoval } from '../../../database/repositories/scoreBars';
import { useConfirm } from '../../../shared/hooks/useConfirm';

export function useTextRemovalConfirm(): ConfirmTextRemoval {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (count) =>
    confirm({
      title: t('score.bar.removeTitle', { count }),
      message: t('score.bar.removeMessage'),
      confirmLabel: t('score.bar.remove'),
      isDestructive: true,
    });
}
