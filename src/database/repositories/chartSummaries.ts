import type { SqlReader } from '../LocalStore';
import { listAdjacentCharts, readChartWindow } from './chartOrder';

export interface ChartSummary {
  id: string;
  title: string;
  /** 1-based. */
  number: number;
}

/** Returns the chart `preferredChartId` if it exists, else the first chart, else null. */
export async function getChartSummary(
  reader: SqlReader,
  productionId: string,
  preferredChartId: string | null,
): Promise<ChartSummary | null> {
  const chartWindow = preferredChartId && (await readChartWindow(reader, productionId, preferredChartId, 0));
  if (chartWindow) return chartWindow.chart;
  const [firstChart] = await listAdjacentCharts(reader, productionId, null, 'next', 1);
  return firstChart ? { ...firstChart, number: 1 } : null;
}
