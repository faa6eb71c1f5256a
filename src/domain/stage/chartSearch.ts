import type { Chart } from '../entities';

/** `number` is the chart's 1-based index in the production. */
export type NumberedChart = Chart & { number: number };

/** Keeps the charts whose number equals, or whose title or scene contains, every word of `searchText`. */
export function searchCharts(charts: readonly NumberedChart[], searchText: string): NumberedChart[] {
  const words = searchText.toLowerCase().split(/\s+/).filter(Boolean);
  return charts.filter((chart) => {
    const text = `${chart.title} ${chart.sceneTitle}`.toLowerCase();
    return words.every((word) => word === String(chart.number) || text.includes(word));
  });
}
