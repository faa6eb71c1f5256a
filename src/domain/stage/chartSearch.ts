import type { Chart } from '../entities';
import { foldText, splitSearchWords } from '../text';

/** `number` is the chart's 1-based index in the production. */
export type NumberedChart = Chart & { number: number };

/** Keeps the charts whose number equals, or whose title or scene contains, every word of `searchText`. */
export function searchCharts(charts: readonly NumberedChart[], searchText: string): NumberedChart[] {
  const words = splitSearchWords(searchText);
  if (words.length === 0) return [...charts];
  return charts.filter((chart) => {
    const text = foldText(`${chart.title} ${chart.sceneTitle}`);
    return words.every((word) => word === String(chart.number) || text.includes(word));
  });
}
