import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setPlacements } from '../../../database/repositories/placements';
import type { Chart } from '../../../domain/entities';
import { groupByScene } from '../../../domain/stage/chartDetails';
import { buildPlacement } from '../../../domain/stage/placementEdits';
import { AppText } from '../../../shared/components/AppText';
import { RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { colors } from '../../../shared/constants/theme';
import { useSave } from '../../../shared/hooks/useSave';
import { useNumberedCharts } from '../../../shared/stage/stageQueries';
import { showToast } from '../../../shared/utils/toasts';
import type { ChartEditorData } from '../hooks/useChartEditorData';
import type { ChartSubject } from '../hooks/useSelection';

interface ApplyOptionsProps {
  data: ChartEditorData;
  entries: ChartSubject[];
  onDone: () => void;
}

/** Copies the placements of `entries` to the charts after the open one. */
export function ApplyOptions({ data, entries, onDone }: ApplyOptionsProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const [isSaving, setIsSaving] = useState(false);
  const {
    productionId,
    stage,
    chartWindow: { chart },
  } = data;
  const charts = useNumberedCharts(productionId) ?? [];
  const following = charts.slice(charts.findIndex(({ id }) => id === chart.id) + 1);
  const scopes = [
    { name: 'next', targets: following.slice(0, 1) },
    { name: 'scene', targets: groupByScene([chart, ...following])[0]!.slice(1) },
    { name: 'all', targets: following },
  ] as const;

  async function applyTo(targets: readonly Chart[]): Promise<void> {
    setIsSaving(true);
    const placements = entries.map(
      ({ subject, placement }) =>
        placement ?? buildPlacement(subject, undefined, 'absent', { x: 0, y: 0 }, stage.plan),
    );
    const isSaved = await save((store) =>
      setPlacements(
        store,
        productionId,
        targets.map(({ id }) => id),
        placements,
      ),
    );
    setIsSaving(false);
    if (!isSaved) return;
    showToast({ message: t('charts.apply.done', { count: targets.length }) });
    onDone();
  }

  return (
    <>
      <AppText color={colors.textSecondary}>{t('charts.apply.message', { count: entries.length })}</AppText>
      <RowGroup>
        {scopes.map(({ name, targets }) => (
          <ListRow
            key={name}
            title={t(`charts.apply.${name}`)}
            value={t('charts.chartCount', { count: targets.length })}
            hasChevron={false}
            isDisabled={isSaving || targets.length === 0}
            onPress={() => void applyTo(targets)}
          />
        ))}
      </RowGroup>
    </>
  );
}
