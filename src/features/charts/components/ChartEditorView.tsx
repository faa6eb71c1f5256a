import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChartTool } from '../../../domain/stage/chartGesture';
import type { MenuItem } from '../../../shared/components/MenuSheet';
import { Sheet } from '../../../shared/components/Sheet';
import { useBackHandler } from '../../../shared/hooks/useBackHandler';
import { useStableCallback } from '../../../shared/hooks/useStableCallback';
import { MeasuredArea } from '../../../shared/stage/MeasuredArea';
import { getPresence } from '../utils/placementActions';
import { useChartEditor } from '../hooks/useChartEditor';
import type { ChartEditorData } from '../hooks/useChartEditorData';
import { useTrayHandlers } from '../hooks/useTrayHandlers';
import { ApplyOptions } from './ApplyOptions';
import { ChartCanvas } from './ChartCanvas';
import { ChartSheets, type ChartSheet } from './ChartSheets';
import { ChartStrip } from './ChartStrip';
import { ChartEditorHeader } from './ChartEditorHeader';
import { EditorLayout } from './EditorLayout';
import { LinkRow } from './LinkRow';
import { ModeBar, type EditorMode } from './ModeBar';
import { MovePanel } from './MovePanel';
import { EraserPanel, PenPanel } from './PenPanel';
import { SubjectList } from './SubjectList';
import { TrayDragPreview } from './TrayDragPreview';

interface ChartEditorViewProps {
  data: ChartEditorData;
  tool: ChartTool;
  onChangeMode: (mode: EditorMode) => void;
  onOpenChart: (chartId: string) => void;
}

export function ChartEditorView({
  data,
  tool,
  onChangeMode,
  onOpenChart,
}: ChartEditorViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useChartEditor(data, tool !== 'view');
  const { handlers: trayHandlers, draggedSubject } = useTrayHandlers(editor);
  const [sheet, setSheet] = useState<ChartSheet | null>(null);
  const [isApplySheetOpen, setIsApplySheetOpen] = useState(false);
  const { productionId, chartWindow, stage } = data;
  const { chart } = chartWindow;
  const { canEdit, selection, dragState } = editor;
  useBackHandler(selection.isMultiple, selection.clear);

  const editorMenuItems: MenuItem[] = [
    {
      icon: 'link',
      label: t('charts.links.linkToScript'),
      onPress: () => navigation.navigate('Script', { productionId, linkChartId: chart.id }),
    },
    {
      icon: 'play-forward-outline',
      label: t('charts.apply.title'),
      isDisabled: chartWindow.nextCharts.length === 0,
      onPress: () => setIsApplySheetOpen(true),
    },
  ];

  const openMenu = useStableCallback(() => setSheet({ type: 'menu', chart }));
  const openDetails = useStableCallback(() => setSheet({ type: 'details', chart }));
  const toggleMultiple = useStableCallback(() => {
    if (selection.isMultiple) return selection.clear();
    selection.setIsMultiple(true);
    onChangeMode('move');
  });

  function renderPanel(): ReactElement {
    if (tool === 'draw' || tool === 'arrow') return <PenPanel />;
    return tool === 'erase' ? (
      <EraserPanel editor={editor} />
    ) : (
      <MovePanel editor={editor} trayHandlers={trayHandlers} />
    );
  }

  return (
    <>
      <EditorLayout
        header={<ChartEditorHeader editor={editor} onOpenChart={onOpenChart} onOpenMenu={openMenu} />}
        links={<LinkRow editor={editor} onToggleMultiple={toggleMultiple} onEditDetails={openDetails} />}
        canvas={
          <MeasuredArea>{(size) => <ChartCanvas editor={editor} tool={tool} size={size} />}</MeasuredArea>
        }
        controls={
          <>
            {renderPanel()}
            <ChartStrip
              productionId={productionId}
              chartWindow={chartWindow}
              canEdit={canEdit}
              onOpenChart={onOpenChart}
            />
          </>
        }
        modeBar={<ModeBar mode={tool} canEdit={canEdit} onChange={onChangeMode} />}
        sidePane={selection.subjects.length > 0 && <SubjectList selection={selection} plan={stage.plan} />}
      />
      {draggedSubject && <TrayDragPreview subject={draggedSubject} point={dragState.trayDragPoint} />}
      <ChartSheets
        productionId={productionId}
        sheet={sheet}
        onChange={setSheet}
        onChartAdded={onOpenChart}
        extraMenuItems={editorMenuItems}
      />
      {isApplySheetOpen && (
        <Sheet title={t('charts.apply.title')} onClose={() => setIsApplySheetOpen(false)}>
          <ApplyOptions
            data={data}
            entries={selection.subjects.filter((entry) => getPresence(entry) !== 'absent')}
            onDone={() => setIsApplySheetOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}
