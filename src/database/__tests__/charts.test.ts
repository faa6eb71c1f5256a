import { openTestProduction } from '../../../dev/testing/openTestProduction';
import { createId } from '../../domain/ids';
import { applyUndoStep } from '../commitAction';
import { readChartWindow } from '../repositories/chartOrder';
import { deleteChart, duplicateChart, insertChart, moveChart } from '../repositories/charts';
import { getChartSummary } from '../repositories/chartSummaries';
import { setPlacements, updatePlacements } from '../repositories/placements';
import { listNumberedCharts, readChartContents } from '../repositories/stageData';
import { createStrokes } from '../repositories/strokes';
import { createPerformers } from '../repositories/subjects';

/** Opens a production whose chart "A" has one placement and one stroke, followed by charts with `laterTitles`. */
async function openCharts(...laterTitles: string[]) {
  const { store, productionId } = await openTestProduction();
  const [subjectId] = (await createPerformers(store, productionId, [
    { name: 'Mara', label: 'MA', color: '#f87171' },
  ])) as [string];
  const chartId = await insertChart(store, productionId, 'end', { title: 'A', sceneTitle: 'Harbour' });
  await setPlacements(
    store,
    productionId,
    [chartId],
    [{ subjectId, subjectType: 'performer', x: 1, y: 2, stagePresence: 'onstage', rotation: 0, facing: 90 }],
  );
  await createStrokes(store, productionId, [
    {
      id: createId(),
      chartId,
      subjectId,
      kind: 'arrow',
      points: [0, 0, 0.5, 1, 2, 0.5],
      color: '#f87171',
      width: 2,
      authorId: null,
    },
  ]);
  const ids: Record<string, string> = { A: chartId };
  for (const title of laterTitles) ids[title] = await insertChart(store, productionId, 'end', { title });
  return {
    store,
    productionId,
    subjectId,
    ids,
    readContent: async (id: string) => (await readChartContents(store, productionId, [id])).get(id)!,
    readTitles: async () =>
      (await listNumberedCharts(store, productionId)).map(({ title }) => title).join(''),
  };
}

test('a new chart copies the placements before it, and no strokes', async () => {
  const { ids, readContent } = await openCharts('B');
  expect(await readContent(ids.B!)).toMatchObject({ placements: [{ x: 1, y: 2, facing: 90 }], strokes: [] });
});

test('moving in a new chart leaves the earlier one unchanged', async () => {
  const { store, productionId, subjectId, ids, readContent } = await openCharts('B');
  await updatePlacements(store, productionId, ids.B!, [{ subjectId, x: -4 }]);
  expect((await readContent(ids.A!)).placements).toMatchObject([{ x: 1 }]);
});

test.each([
  ['before', 'A', 'xAB'],
  ['before', 'B', 'AxB'],
  ['after', 'A', 'AxB'],
  ['after', 'B', 'ABx'],
] as const)('inserting %s %s gives %s', async (side, title, expected) => {
  const { store, productionId, ids, readTitles } = await openCharts('B');
  await insertChart(store, productionId, { side, chartId: ids[title]! }, { title: 'x' });
  expect(await readTitles()).toBe(expected);
});

test('a duplicate has the strokes too', async () => {
  const { store, productionId, ids, readContent } = await openCharts();
  const { strokes } = await readContent(await duplicateChart(store, productionId, ids.A!));
  expect(strokes).toMatchObject([{ kind: 'arrow' }]);
});

test.each([
  ['A', 'C', 'BCA'],
  ['C', 'A', 'CAB'],
  ['A', 'B', 'BAC'],
])('moving %s to the number of %s gives %s', async (title, targetTitle, expected) => {
  const { store, productionId, ids, readTitles } = await openCharts('B', 'C');
  await moveChart(store, productionId, ids[title]!, ids[targetTitle]!);
  expect(await readTitles()).toBe(expected);
});

test('a chart that is moved inside a scene joins it', async () => {
  const { store, productionId, ids } = await openCharts('B');
  const id = await insertChart(store, productionId, 'end', { sceneTitle: 'At sea' });
  await moveChart(store, productionId, id, ids.B!);
  expect((await listNumberedCharts(store, productionId))[1]).toMatchObject({ id, sceneTitle: 'Harbour' });
});

test('placing on several charts is one undo step', async () => {
  const { store, productionId, ids, readContent } = await openCharts('B', 'C');
  const [placement] = (await readContent(ids.A!)).placements;
  await setPlacements(store, productionId, [ids.B!, ids.C!], [{ ...placement!, x: 4 }]);
  await applyUndoStep(store, productionId, 'charts', 'undo');
  expect([(await readContent(ids.B!)).placements, (await readContent(ids.C!)).placements]).toMatchObject([
    [{ x: 1 }],
    [{ x: 1 }],
  ]);
});

test('a window numbers a chart and its neighbours without the deleted ones', async () => {
  const { store, productionId, ids } = await openCharts('B', 'C', 'D', 'E');
  await deleteChart(store, productionId, ids.B!);
  expect(await readChartWindow(store, productionId, ids.C!, 1)).toMatchObject({
    chart: { title: 'C', number: 2 },
    chartCount: 4,
    previousCharts: [{ title: 'A', number: 1 }],
    nextCharts: [{ title: 'D', number: 3 }],
  });
});

test('a summary numbers the preferred chart', async () => {
  const { store, productionId, ids } = await openCharts('B', 'C');
  expect(await getChartSummary(store, productionId, ids.C!)).toMatchObject({ title: 'C', number: 3 });
});

test('a summary falls back to the first chart when the preferred one is deleted', async () => {
  const { store, productionId, ids } = await openCharts('B', 'C');
  await deleteChart(store, productionId, ids.C!);
  expect(await getChartSummary(store, productionId, ids.C!)).toMatchObject({ title: 'A', number: 1 });
});
