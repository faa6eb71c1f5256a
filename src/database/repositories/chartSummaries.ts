import type { SqlReader } from '../LocalStore';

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
  const [summary] = await reader.query<ChartSummary>(
    `SELECT id, title,
       (SELECT count(*) FROM visible_charts earlier WHERE earlier.production_id = chart.production_id
          AND (earlier.order_key, earlier.id) <= (chart.order_key, chart.id)) AS number
     FROM (SELECT * FROM visible_charts WHERE production_id = ? ORDER BY id IS NOT ?, order_key, id LIMIT 1) chart`,
    [productionId, preferredChartId],
  );
  return summary ?? null;
}
