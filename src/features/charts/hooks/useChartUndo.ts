import { applyUndoStep } from '../../../database/commitAction';
import type { ChartWindow } from '../../../database/repositories/chartOrder';
import { getPartitionTopic } from '../../../database/topics';
import type { UndoDirection } from '../../../database/UndoHistory';
import { useSave } from '../../../shared/hooks/useSave';

/** Returns a function that undoes or redoes a step, and opens the nearby chart that it changed if that is not the open one. */
export function useChartUndo(
  productionId: string,
  { chart, previousCharts, nextCharts }: ChartWindow,
  openChart: (chartId: string) => void,
): (direction: UndoDirection) => void {
  const save = useSave();
  return (direction) =>
    void save(async (store) => {
      let topics: Set<string> | undefined;
      // The step's own transaction is the last to commit before it resolves.
      const unsubscribe = store.subscribe((changedTopics) => (topics = changedTopics.get(productionId)));
      await applyUndoStep(store, productionId, 'charts', direction).finally(unsubscribe);
      const changedChart = [chart, ...nextCharts, ...previousCharts].find(
        ({ id }) =>
          topics?.has(getPartitionTopic('placement', id)) || topics?.has(getPartitionTopic('stroke', id)),
      );
      if (changedChart && changedChart !== chart) openChart(changedChart.id);
    });
}
