import { openTestProduction } from '../../../../dev/testing/openTestProduction';
import type { StagePresence } from '../../../domain/entities';
import { createId, getScoreCellId } from '../../../domain/ids';
import { commitAction } from '../../commitAction';
import { insertChart } from '../charts';
import { setPlacements } from '../placements';
import { createPerformers, deleteSubject, restoreSubject } from '../subjects';
import { countChartsBySubject, getSubjectUsage } from '../subjectUsage';

/** One performer, and a chart for each of `presences`, titled with it. */
async function openProductionWithPerformer(presences: StagePresence[]) {
  const { store, productionId } = await openTestProduction();
  const [subjectId = ''] = await createPerformers(store, productionId, [
    { name: 'Mara', label: 'MA', color: '#f87171' },
  ]);
  for (const stagePresence of presences) {
    const chartId = await insertChart(store, productionId, 'end', { title: stagePresence });
    await setPlacements(
      store,
      productionId,
      [chartId],
      [{ subjectId, subjectType: 'performer', x: 0, y: 1, stagePresence, rotation: 0, facing: null }],
    );
  }
  return { store, productionId, subjectId };
}

test('usage numbers the charts in which the subject is on stage or in a wing', async () => {
  const { store, productionId, subjectId } = await openProductionWithPerformer([
    'onstage',
    'absent',
    'offstageLeft',
  ]);

  expect((await getSubjectUsage(store, productionId, subjectId)).charts).toEqual([
    { number: 1, title: 'onstage' },
    { number: 3, title: 'offstageLeft' },
  ]);
});

test('usage names a score section in which the performer has a move', async () => {
  const { store, productionId, subjectId } = await openProductionWithPerformer([]);
  const [sectionId, barId] = [createId(), createId()];
  await commitAction(store, {
    productionId,
    changes: [
      {
        entity: 'scoreSection',
        id: sectionId,
        op: 'create',
        fields: { orderKey: 'a0', title: 'Finale', countsPerBar: 8 },
      },
      {
        entity: 'scoreBar',
        id: barId,
        op: 'create',
        fields: { sectionId, orderKey: 'a0', countTotal: 8, label: '' },
      },
      {
        entity: 'scoreCell',
        id: getScoreCellId(barId, subjectId, 1),
        op: 'create',
        fields: { barId, performerId: subjectId, count: 1, countSpan: 1, text: 'Turn' },
      },
    ],
  });

  expect((await getSubjectUsage(store, productionId, subjectId)).scoreSectionTitles).toEqual(['Finale']);
});

test('deleting a subject removes its positions', async () => {
  const { store, productionId, subjectId } = await openProductionWithPerformer(['onstage']);

  await deleteSubject(store, productionId, 'performer', subjectId);

  expect(await countChartsBySubject(store, productionId)).toEqual({});
});

test('restoring a subject brings its positions back', async () => {
  const { store, productionId, subjectId } = await openProductionWithPerformer(['onstage']);
  await deleteSubject(store, productionId, 'performer', subjectId);

  await restoreSubject(store, productionId, 'performer', subjectId);

  expect(await countChartsBySubject(store, productionId)).toEqual({ [subjectId]: 1 });
});
