import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalStore } from '../../../database/LocalStore';
import {
  deleteChart,
  duplicateChart,
  insertChart,
  moveChart,
  restoreChart,
} from '../../../database/repositories/charts';
import type { NumberedChart } from '../../../domain/stage/chartSearch';
import { MenuSheet, type MenuItem } from '../../../shared/components/MenuSheet';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useSave } from '../../../shared/hooks/useSave';
import { ChartPickerSheet } from '../../../shared/stage/ChartPickerSheet';
import { getChartCaption, getChartTitle } from '../../../shared/stage/stageText';
import { showToast } from '../../../shared/utils/toasts';
import { ChartDetailsSheet } from './ChartDetailsSheet';
import { ShareChartSheet } from './ShareChartSheet';

export interface ChartSheet {
  type: 'menu' | 'details' | 'move' | 'share';
  chart: NumberedChart;
}

interface ChartSheetsProps {
  productionId: string;
  sheet: ChartSheet | null;
  onChange: (sheet: ChartSheet | null) => void;
  onChartAdded: (chartId: string) => void;
  /** For those who can edit. */
  extraMenuItems?: MenuItem[];
}

/** A chart's menu and the sheets that it leads to, for the index and the editor. */
export function ChartSheets({
  productionId,
  sheet,
  onChange,
  onChartAdded,
  extraMenuItems = [],
}: ChartSheetsProps): ReactElement | null {
  const { t } = useTranslation();
  const save = useSave();
  const canEdit = useCanEdit(productionId);
  if (!sheet) return null;
  const { chart } = sheet;
  const closeSheet = (): void => onChange(null);

  function addChart(create: (store: LocalStore) => Promise<string>): void {
    void save(async (store) => onChartAdded(await create(store)));
  }

  async function moveTo(target: NumberedChart): Promise<void> {
    if (!(await save((store) => moveChart(store, productionId, chart.id, target.id)))) return;
    closeSheet();
    showToast({ message: t('charts.menu.moved', { number: target.number }) });
  }

  async function deleteWithUndo(): Promise<void> {
    if (!(await save((store) => deleteChart(store, productionId, chart.id)))) return;
    showToast({
      message: t('charts.menu.deleted', { chart: getChartTitle(t, chart) }),
      tone: 'neutral',
      action: {
        label: t('common.undo'),
        onPress: () => void save((store) => restoreChart(store, productionId, chart.id)),
      },
    });
  }

  const shareItem: MenuItem = {
    icon: 'share-outline',
    label: t('charts.menu.share'),
    onPress: () => onChange({ type: 'share', chart }),
  };
  const editItems: MenuItem[] = [
    {
      icon: 'create-outline',
      label: t('charts.menu.details'),
      onPress: () => onChange({ type: 'details', chart }),
    },
    ...extraMenuItems,
    ...(['before', 'after'] as const).map((side): MenuItem => ({
      icon: side === 'before' ? 'return-up-back' : 'return-down-forward',
      label: t(`charts.menu.insert.${side}`),
      onPress: () => addChart((store) => insertChart(store, productionId, { side, chartId: chart.id })),
    })),
    {
      icon: 'copy-outline',
      label: t('charts.menu.duplicate'),
      onPress: () => addChart((store) => duplicateChart(store, productionId, chart.id)),
    },
    { icon: 'swap-vertical', label: t('charts.menu.move'), onPress: () => onChange({ type: 'move', chart }) },
    shareItem,
    {
      icon: 'trash-outline',
      label: t('charts.menu.delete'),
      isDestructive: true,
      onPress: () => void deleteWithUndo(),
    },
  ];

  switch (sheet.type) {
    case 'menu':
      return (
        <MenuSheet
          title={getChartCaption(t, chart)}
          items={canEdit ? editItems : [shareItem]}
          onClose={closeSheet}
        />
      );
    case 'details':
      return <ChartDetailsSheet productionId={productionId} chart={chart} onClose={closeSheet} />;
    case 'move':
      return (
        <ChartPickerSheet
          productionId={productionId}
          title={t('charts.menu.moveTitle')}
          selectedChartIds={[chart.id]}
          onPick={(target) => void moveTo(target)}
          onClose={closeSheet}
        />
      );
    case 'share':
      return <ShareChartSheet productionId={productionId} chart={chart} onClose={closeSheet} />;
  }
}
