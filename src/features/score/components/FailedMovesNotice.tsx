import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../../shared/components/Notice';
import { useOpenScore } from '../state/scoreContext';

export function FailedMovesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { writer } = useOpenScore().editor;
  const count = useStore(writer.state, (state) => state.failedMoves.length);
  if (count === 0) return null;
  return (
    <Notice
      icon="alert-circle"
      tone="danger"
      message={t('score.editor.unsaved', { count })}
      action={{ label: t('common.retry'), onPress: () => writer.retryFailedMoves() }}
    />
  );
}
