import type { Chart } from '../../domain/entities';
import type { NumberedChart } from '../../domain/stage/chartSearch';
import type { SqlReader } from '../LocalStore';
import { buildSelectList } from '../rowCodec';
import { getRow } from '../visibleRows';

/** A chart and the charts around it, without reading the rest of the production. */
export interface ChartWindow {
  chart: NumberedChart;
  chartCount: number;
  /** Nearest first. */
  previousCharts: NumberedChart[];
  nextCharts: NumberedChart[];
}

const SIDES = {
  previous: { comparison: '<', order: 'DESC' },
  next: { comparison: '>', order: 'ASC' },
};

/** Lists up to `limit` charts on one side of `chart`, nearest first. A null `chart` lists from the far end. */
export function listAdjacentCharts(
  reader: SqlReader,
  productionId: string,
  chart: Chart | null,
  side: keyof typeof SIDES,
  limit: number,
): Promise<Chart[]> {
  const { comparison, order } = SIDES[side];
  return reader.query<Chart>(
    `SELECT ${buildSelectList('chart')} FROM visible_charts
     WHERE production_id = ? ${chart ? `AND (order_key, id) ${comparison} (?, ?)` : ''}
     ORDER BY order_key ${order}, id ${order} LIMIT ?`,
    [productionId, ...(chart ? [chart.orderKey, chart.id] : []), limit],
  );
}

/** Returns null if `chartId` names no visible chart. `radius` is the most charts to list on each side. */
export async function readChartWindow(
  reader: SqlReader,
  productionId: string,
  chartId: string,
  radius: number,
): Promise<ChartWindow | null> {
  const chart = await getRow(reader, 'chart', productionId, chartId);
  if (!chart) return null;
  const [[counts], previousCharts, nextCharts] = await Promise.all([
    reader.query<{ chartCount: number; number: number }>(
      `SELECT count(*) AS chartCount, total((order_key, id) <= (?, ?)) AS number
       FROM visible_charts WHERE production_id = ?`,
      [chart.orderKey, chart.id, productionId],
    ),
    listAdjacentCharts(reader, productionId, chart, 'previous', radius),
    listAdjacentCharts(reader, productionId, chart, 'next', radius),
  ]);
  const { chartCount, number } = counts!;
  return {
    chart: { ...chart, number },
    chartCount,
    previousCharts: previousCharts.map((other, index) => ({ ...other, number: number - 1 - index })),
    nextCharts: nextCharts.map((other, index) => ({ ...other, number: number + 1 + index })),
  };
}
