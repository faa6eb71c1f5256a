import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalStore } from '../../../../database/LocalStore';
import {
  deleteScoreLink,
  linkChartToScore,
  moveScoreLink,
  type ScoreLink,
} from '../../../../database/repositories/scoreLinks';
import { areRangesOverlapping } from '../../../../domain/counts/timeline';
import { Button } from '../../../../shared/components/Button';
import { RowGroup } from '../../../../shared/components/Card';
import { ListRow } from '../../../../shared/components/ListRow';
import { Sheet } from '../../../../shared/components/Sheet';
import { ChartPickerSheet } from '../../../../shared/stage/ChartPickerSheet';
import { ChartThumbnail } from '../../../../shared/stage/ChartThumbnail';
import { useNumberedCharts } from '../../../../shared/stage/stageQueries';
import { getChartCaption } from '../../../../shared/stage/stageText';
import { useOpenScore } from '../../state/scoreContext';
import { areRangesEqual, type ScoreSelection } from '../../state/selection';
import { describeGlobalRange } from '../../utils/scoreText';

const THUMBNAIL_WIDTH = 76;

interface ChartLinkSheetProps {
  selection: ScoreSelection;
  links: ScoreLink[];
  onClose: () => void;
}

/** Links a chart to the selected counts, or first lists the charts that are already on them. */
export function ChartLinkSheet({ selection, links, onClose }: ChartLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { productionId, editor } = useOpenScore();
  const charts = useNumberedCharts(productionId);
  const [selectedLinks] = useState(() => links.filter((link) => areRangesOverlapping(link, selection.range)));
  const [isPicking, setIsPicking] = useState(selectedLinks.length === 0);
  const { cellRange } = editor.getArea(selection);

  async function saveAndClose(write: (store: LocalStore) => Promise<void>): Promise<void> {
    if (await editor.runAfterDraft(write)) onClose();
  }

  function linkChart(chartId: string): Promise<void> {
    const link = selectedLinks.find((other) => other.chartId === chartId);
    return saveAndClose((store) =>
      link
        ? moveScoreLink(store, productionId, link.id, cellRange)
        : linkChartToScore(store, productionId, chartId, cellRange),
    );
  }

  if (isPicking) {
    return (
      <ChartPickerSheet
        productionId={productionId}
        title={t('score.links.add')}
        selectedChartIds={selectedLinks.map((link) => link.chartId)}
        onPick={(chart) => linkChart(chart.id)}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={t('score.links.title')} onClose={onClose}>
      {selectedLinks.map((link) => {
        const chart = charts?.find(({ id }) => id === link.chartId);
        return (
          <RowGroup key={link.id}>
            <ListRow
              title={chart ? getChartCaption(t, chart) : ''}
              subtitle={describeGlobalRange(t, link)}
              leading={
                <ChartThumbnail productionId={productionId} chartId={link.chartId} width={THUMBNAIL_WIDTH} />
              }
            />
            {!areRangesEqual(link, selection.range) && (
              <ListRow
                icon="swap-horizontal"
                title={t('score.links.move', { counts: describeGlobalRange(t, selection.range) })}
                hasChevron={false}
                onPress={() => linkChart(link.chartId)}
              />
            )}
            <ListRow
              icon="unlink"
              title={t('score.links.remove')}
              isDestructive
              hasChevron={false}
              onPress={() => saveAndClose((store) => deleteScoreLink(store, productionId, link))}
            />
          </RowGroup>
        );
      })}
      <Button
        variant="dashed"
        icon="add"
        label={t('score.links.addAnother')}
        onPress={() => setIsPicking(true)}
      />
    </Sheet>
  );
}
