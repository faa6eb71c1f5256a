import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteSection, duplicateSection, moveSection } from '../../../database/repositories/scoreSections';
import type { ScoreSection } from '../../../domain/entities';
import { TEXT_LIMITS } from '../../../domain/limits';
import { truncateText } from '../../../domain/text';
import { MenuSheet } from '../../../shared/components/MenuSheet';
import { useConfirm } from '../../../shared/hooks/useConfirm';
import { useSave } from '../../../shared/hooks/useSave';
import { showToast } from '../../../shared/utils/toasts';

interface SectionMenuSheetProps {
  productionId: string;
  section: ScoreSection;
  /** All sections, in order. */
  sections: ScoreSection[];
  onEdit: () => void;
  onClose: () => void;
}

export function SectionMenuSheet({
  productionId,
  section,
  sections,
  onEdit,
  onClose,
}: SectionMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const confirm = useConfirm();
  const { id, title } = section;
  const index = sections.findIndex((other) => other.id === id);

  function moveToIndex(targetIndex: number): void {
    void save((store) => moveSection(store, productionId, id, targetIndex));
  }

  function saveCopy(): void {
    const copyTitle = truncateText(t('score.sections.copyTitle', { title }), TEXT_LIMITS.scoreSection.title);
    void save((store) => duplicateSection(store, productionId, section, copyTitle));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('score.sections.deleteTitle', { title }),
      message: t('score.sections.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await save((store) => deleteSection(store, productionId, id)))) {
      showToast({ message: t('score.sections.deleted') });
    }
  }

  return (
    <MenuSheet
      title={title}
      onClose={onClose}
      items={[
        {
          icon: 'create-outline',
          label: t('score.sections.edit'),
          description: t('score.sections.editDescription'),
          onPress: onEdit,
        },
        {
          icon: 'arrow-up',
          label: t('score.sections.moveUp'),
          isDisabled: index === 0,
          onPress: () => moveToIndex(index - 1),
        },
        {
          icon: 'arrow-down',
          label: t('score.sections.moveDown'),
          isDisabled: index === sections.length - 1,
          onPress: () => moveToIndex(index + 1),
        },
        { icon: 'copy-outline', label: t('score.sections.duplicate'), onPress: saveCopy },
        {
          icon: 'trash-outline',
          label: t('score.sections.delete'),
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
