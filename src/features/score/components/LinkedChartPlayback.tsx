import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { ScoreLink } from '../../../database/repositories/scoreLinks';
import { getElapsedRangeCount, separateRanges } from '../../../domain/counts/chartTiming';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { ChartPlayback } from '../../../shared/stage/ChartPlayback';
import { MeasuredArea } from '../../../shared/stage/MeasuredArea';
import { getChartWindowQuery } from '../../../shared/stage/stageQueries';
import { useOpenScore } from '../state/scoreContext';

interface LinkedChartPlaybackProps {
  /** In score order, and not empty. */
  links: ScoreLink[];
  position: SharedValue<number>;
}

/** Over the counts of each link, everyone travels to its chart. They start from the chart before the first. */
export function LinkedChartPlayback({ links, position }: LinkedChartPlaybackProps): ReactElement {
  const { productionId } = useOpenScore();
  const firstChartId = links[0]!.chartId;
  const firstWindow = useLocalQuery(getChartWindowQuery(productionId, firstChartId));
  const openingChartId = firstWindow?.previousCharts[0]?.id ?? firstChartId;
  const chartIds = useMemo(
    () => [openingChartId, ...links.map((link) => link.chartId)],
    [openingChartId, links],
  );
  const ranges = useMemo(() => separateRanges(links.map(({ start, end }) => ({ start, end }))), [links]);
  const progress = useDerivedValue(() => getElapsedRangeCount(ranges, position.get()));
  return (
    <MeasuredArea>
      {(size) =>
        firstWindow && (
          <ChartPlayback productionId={productionId} chartIds={chartIds} progress={progress} {...size} />
        )
      }
    </MeasuredArea>
  );
}
