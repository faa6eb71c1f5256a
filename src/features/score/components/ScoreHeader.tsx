import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { applyUndoStep } from '../../../database/commitAction';
import { getSectionUndoScope } from '../../../database/repositories/scoreTimelines';
import type { UndoDirection } from '../../../database/UndoHistory';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { MenuSheet, type MenuItem } from '../../../shared/components/MenuSheet';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useUndo } from '../../../shared/hooks/useUndo';
import { useEditorState, useOpenScore } from '../state/scoreContext';
import { describeTimeline } from '../utils/scoreText';

interface ScoreHeaderProps {
  onOpenFilter: () => void;
  onEditSection: () => void;
}

export function ScoreHeader({ onOpenFilter, onEditSection }: ScoreHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { productionId, section, performers, canEdit, editor } = useOpenScore();
  const timeline = useEditorState((state) => state.timeline);
  const hasDraft = useEditorState((state) => state.draftText !== null);
  const undoScope = getSectionUndoScope(section.id);
  const { canUndo, canRedo } = useUndo(productionId, undoScope);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  // The draft is saved first, so that it is the step that is undone.
  function applyStep(direction: UndoDirection): void {
    void editor.runAfterDraft((store) => applyUndoStep(store, productionId, undoScope, direction));
  }

  const viewerItems: MenuItem[] = [
    {
      icon: 'play',
      label: t('score.countAlong.title'),
      isDisabled: timeline.countTotal === 0,
      onPress: () => editor.startCounting(),
    },
    {
      icon: 'people',
      label: t('score.filter.title'),
      isDisabled: performers.length === 0,
      onPress: onOpenFilter,
    },
  ];
  const editorItems: MenuItem[] = [
    {
      icon: 'create-outline',
      label: t('score.sections.edit'),
      description: t('score.sections.editDescription'),
      onPress: onEditSection,
    },
    {
      icon: 'arrow-redo-outline',
      label: t('common.redo'),
      isDisabled: !canRedo,
      onPress: () => applyStep('redo'),
    },
  ];
  return (
    <>
      <NavigationHeader
        title={section.title}
        subtitle={describeTimeline(t, timeline)}
        right={
          <>
            {canEdit && (
              <IconOnlyButton
                icon="arrow-undo-outline"
                label={t('common.undo')}
                isDisabled={!canUndo && !hasDraft}
                onPress={() => applyStep('undo')}
              />
            )}
            <IconOnlyButton
              icon="ellipsis-horizontal-circle-outline"
              size={26}
              label={t('common.more')}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      {isMenuOpen && (
        <MenuSheet
          title={section.title}
          items={canEdit ? [...viewerItems, ...editorItems] : viewerItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
