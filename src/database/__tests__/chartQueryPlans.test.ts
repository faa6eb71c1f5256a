import { openTestProduction } from '../../../dev/testing/openTestProduction';
import type { SqlValue } from '../../adapters/database';
import { createId } from '../../domain/ids';
import type { SqlReader } from '../LocalStore';
import { readChartContents } from '../repositories/stageData';
import { listScoreLinks } from '../repositories/scoreLinks';
import { listRows } from '../visibleRows';

type ChartRead = (reader: SqlReader, productionId: string, chartId: string) => Promise<unknown>;

const CHART_READS: Record<string, ChartRead> = {
  placements: (reader, productionId, chartId) => listRows(reader, 'placement', productionId, { chartId }),
  strokes: (reader, productionId, chartId) => listRows(reader, 'stroke', productionId, { chartId }),
  'score links': (reader, productionId, chartId) => listScoreLinks(reader, productionId, { chartId }),
  'playback rows': (reader, productionId, chartId) => readChartContents(reader, productionId, [chartId]),
};

test.each(Object.entries(CHART_READS))(
  'a chart’s %s are found without scanning the production',
  async (_, read) => {
    const { store, productionId } = await openTestProduction();
    const planSteps: string[] = [];
    async function explainQuery(sql: string, parameters: SqlValue[]): Promise<never[]> {
      const steps = await store.query<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      planSteps.push(...steps.map(({ detail }) => detail));
      return [];
    }

    await read({ query: explainQuery }, productionId, createId());

    expect(planSteps).toContainEqual(expect.stringContaining('chart_id=?'));
    expect(planSteps).not.toContainEqual(expect.stringContaining('(production_id=?)'));
  },
);
