import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getChartCounts } from '../../../database/repositories/scoreLinks';
import { joinParts } from '../../../domain/text';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useStableCallback } from '../../../shared/hooks/useStableCallback';
import { useUndo } from '../../../shared/hooks/useUndo';
import { describeCounts } from '../../../shared/stage/describeCounts';
import { getChartTitle } from '../../../shared/stage/stageText';
import { UndoButtons } from '../../../shared/stage/UndoButtons';
import type { ChartEditor } from '../hooks/useChartEditor';
import { useChartUndo } from '../hooks/useChartUndo';

interface ChartEditorHeaderProps {
  editor: ChartEditor;
  onOpenChart: (chartId: string) => void;
  onOpenMenu: () => void;
}

export function ChartEditorHeader({
  editor: { data, canEdit },
  onOpenChart,
  onOpenMenu,
}: ChartEditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { productionId, chartWindow, links } = data;
  const { chart, chartCount } = chartWindow;
  const { canUndo, canRedo } = useUndo(productionId, 'charts');
  const applyStep = useChartUndo(productionId, chartWindow, onOpenChart);
  const undo = useStableCallback(() => applyStep('undo'));
  const redo = useStableCallback(() => applyStep('redo'));
  const position = t('charts.position', { number: chart.number, total: chartCount });
  const counts = describeCounts(t, getChartCounts(chart, links.scoreLinks));
  return (
    <NavigationHeader
      title={getChartTitle(t, chart)}
      subtitle={joinParts([position, counts])}
      right={
        <>
          {canEdit && <UndoButtons {...{ canUndo, canRedo, undo, redo }} />}
          <IconOnlyButton
            icon="ellipsis-horizontal-circle-outline"
            label={t('common.more')}
            onPress={onOpenMenu}
          />
        </>
      }
    />
  );
}
