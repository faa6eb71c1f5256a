import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDimensions } from '../../../domain/stage/lengths';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useUndo } from '../../../shared/hooks/useUndo';
import { UndoButtons } from '../../../shared/stage/UndoButtons';
import type { PlanEditor } from '../hooks/usePlanEditor';

interface PlanHeaderProps {
  editor: PlanEditor;
  hasZoomButtons: boolean;
  onToggleZoomButtons: () => void;
}

export function PlanHeader({ editor, hasZoomButtons, onToggleZoomButtons }: PlanHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { productionId, plan, canEdit } = editor;
  const undoControls = useUndo(productionId, 'groundPlan');
  return (
    <NavigationHeader
      title={t('groundPlan.title')}
      subtitle={formatDimensions(plan.stageWidth, plan.stageDepth, plan.unit)}
      right={
        <>
          {canEdit && <UndoButtons {...undoControls} />}
          <IconOnlyButton
            icon="search-outline"
            size={22}
            label={t('charts.zoom.buttons')}
            isActive={hasZoomButtons}
            onPress={onToggleZoomButtons}
          />
        </>
      }
    />
  );
}
