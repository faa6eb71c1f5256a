import type { Chart, RowChange } from '../../domain/entities';
import { createId } from '../../domain/ids';
import { createOrderKey } from '../../domain/orderKeys';
import type { LocalStore } from '../LocalStore';
import { getRow, listRows } from '../visibleRows';
import { listAdjacentCharts } from './chartOrder';
import { buildPlacementChanges, commitChartAction } from './placements';

export type ChartDetails = Omit<Chart, 'id' | 'orderKey'>;

async function getChart(store: LocalStore, productionId: string, chartId: string): Promise<Chart> {
  const chart = await getRow(store, 'chart', productionId, chartId);
  if (!chart) throw new Error(`chart ${chartId} does not exist`);
  return chart;
}

async function buildInsertChanges(
  store: LocalStore,
  productionId: string,
  id: string,
  previousChart: Chart | null,
  details: Partial<ChartDetails>,
): Promise<RowChange[]> {
  const [nextChart] = await listAdjacentCharts(store, productionId, previousChart, 'next', 1);
  const placements = previousChart
    ? await listRows(store, 'placement', productionId, { chartId: previousChart.id })
    : [];
  const fields = {
    orderKey: createOrderKey(previousChart?.orderKey ?? null, nextChart?.orderKey ?? null),
    title: '',
    sceneTitle: (previousChart ?? nextChart)?.sceneTitle ?? '',
    countStart: null,
    countEnd: null,
    ...details,
  };
  return [
    { entity: 'chart', id, op: 'create', fields },
    ...buildPlacementChanges(
      id,
      placements.filter(({ stagePresence }) => stagePresence !== 'absent'),
    ),
  ];
}

/** Copies the previous chart's scene and placements, but not its strokes. Returns the new id. */
export async function insertChart(
  store: LocalStore,
  productionId: string,
  position: { side: 'before' | 'after'; chartId: string } | 'end',
  details: Partial<ChartDetails> = {},
): Promise<string> {
  const chart = position === 'end' ? null : await getChart(store, productionId, position.chartId);
  const [previousChart = null] =
    position !== 'end' && position.side === 'after'
      ? [chart]
      : await listAdjacentCharts(store, productionId, chart, 'previous', 1);
  const id = createId();
  await commitChartAction(
    store,
    productionId,
    await buildInsertChanges(store, productionId, id, previousChart, details),
  );
  return id;
}

/** Copies the details, placements and strokes, but not the links, to just after the original. Returns the new id. */
export async function duplicateChart(
  store: LocalStore,
  productionId: string,
  chartId: string,
): Promise<string> {
  const chart = await getChart(store, productionId, chartId);
  const { title, countStart, countEnd } = chart;
  const strokes = await listRows(store, 'stroke', productionId, { chartId });
  const id = createId();
  await commitChartAction(store, productionId, [
    ...(await buildInsertChanges(store, productionId, id, chart, { title, countStart, countEnd })),
    ...strokes.map(({ kind, subjectId, points, color, width, authorId }): RowChange => ({
      entity: 'stroke',
      id: createId(),
      op: 'create',
      fields: { chartId: id, kind, subjectId, points, color, width, authorId },
    })),
  ]);
  return id;
}

export function updateChart(
  store: LocalStore,
  productionId: string,
  id: string,
  fields: Partial<ChartDetails>,
): Promise<void> {
  return commitChartAction(store, productionId, [{ entity: 'chart', id, op: 'update', fields }]);
}

/** Gives the chart the number that `targetChartId` has now. A chart that lands inside a scene joins it. */
export async function moveChart(
  store: LocalStore,
  productionId: string,
  id: string,
  targetChartId: string,
): Promise<void> {
  if (id === targetChartId) return;
  const chart = await getChart(store, productionId, id);
  const target = await getChart(store, productionId, targetChartId);
  const side = target.orderKey < chart.orderKey ? 'previous' : 'next';
  const [beyond] = await listAdjacentCharts(store, productionId, target, side, 1);
  const beyondKey = beyond?.orderKey ?? null;
  const fields = {
    orderKey:
      side === 'next'
        ? createOrderKey(target.orderKey, beyondKey)
        : createOrderKey(beyondKey, target.orderKey),
    sceneTitle: beyond?.sceneTitle === target.sceneTitle ? target.sceneTitle : chart.sceneTitle,
  };
  await commitChartAction(store, productionId, [{ entity: 'chart', id, op: 'update', fields }]);
}

/** The chart's placements, strokes and links are hidden with it, and return if it is restored. */
export function deleteChart(store: LocalStore, productionId: string, id: string): Promise<void> {
  return commitChartAction(store, productionId, [{ entity: 'chart', id, op: 'delete' }]);
}

export function restoreChart(store: LocalStore, productionId: string, id: string): Promise<void> {
  return commitChartAction(store, productionId, [{ entity: 'chart', id, op: 'restore' }]);
}
