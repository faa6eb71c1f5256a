import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editBar } from '../../../database/repositories/scoreBars';
import type { TimelineBar } from '../../../domain/counts/timeline';
import { MenuSheet } from '../../../shared/components/MenuSheet';
import { showToast } from '../../../shared/utils/toasts';
import { useBarInsertion } from '../hooks/useBarInsertion';
import { useTextRemovalConfirm } from '../hooks/useTextRemovalConfirm';
import { useEditorState, useOpenScore } from '../state/scoreContext';
import { createSelection } from '../state/selection';
import { getBarCaption } from '../utils/scoreText';

interface BarMenuSheetProps {
  bar: TimelineBar;
  onEdit: () => void;
  onClose: () => void;
}

export function BarMenuSheet({ bar, onEdit, onClose }: BarMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const { productionId, editor } = useOpenScore();
  const bars = useEditorState((state) => state.timeline.bars);
  const performerRowKeys = useEditorState((state) => state.rowKeys).slice(1);
  const insertBar = useBarInsertion();
  const confirmTextRemoval = useTextRemovalConfirm();

  function deleteBar(): void {
    void editor.runAfterDraft(async (store) => {
      const isDeleted = await editBar(store, productionId, bar, { isDeleted: true }, confirmTextRemoval);
      if (isDeleted) showToast({ message: t('score.bar.deleted', { number: bar.barNumber }) });
    });
  }

  return (
    <MenuSheet
      title={`${getBarCaption(t, bar)} · ${t('score.counts', { count: bar.countTotal })}`}
      onClose={onClose}
      items={[
        { icon: 'create-outline', label: t('score.bar.edit'), onPress: onEdit },
        {
          icon: 'scan-outline',
          label: t('score.bar.select'),
          isDisabled: performerRowKeys.length === 0,
          onPress: () => editor.setSelection(createSelection(performerRowKeys, bar), 'range'),
        },
        { icon: 'arrow-back', label: t('score.bar.insertBefore'), onPress: () => insertBar(bar.id) },
        {
          icon: 'arrow-forward',
          label: t('score.bar.insertAfter'),
          onPress: () => insertBar(bars[bar.barNumber]?.id ?? null),
        },
        {
          icon: 'trash-outline',
          label: t('score.bar.delete'),
          isDestructive: true,
          isDisabled: bars.length === 1,
          onPress: deleteBar,
        },
      ]}
    />
  );
}
