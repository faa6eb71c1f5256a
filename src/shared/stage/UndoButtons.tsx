import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconOnlyButton } from '../components/IconOnlyButton';

interface UndoButtonsProps {
  canUndo: boolean;
  canRedo: boolean;
  undo: () => void;
  redo: () => void;
}

/** For a header. Redo takes room from the title only while there is something to redo. */
export function UndoButtons({ canUndo, canRedo, undo, redo }: UndoButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {canRedo && (
        <IconOnlyButton icon="arrow-redo-outline" size={22} label={t('common.redo')} onPress={redo} />
      )}
      <IconOnlyButton
        icon="arrow-undo-outline"
        size={22}
        label={t('common.undo')}
        isDisabled={!canUndo}
        onPress={undo}
      />
    </>
  );
}
