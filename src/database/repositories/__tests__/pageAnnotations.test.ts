import { openTestDraft } from '../../../../dev/testing/openTestDraft';
import { SeededRandom } from '../../../../dev/testing/SeededRandom';
import { filterPages } from '../../../domain/cues/scriptAnnotations';
import { LIMITS } from '../../../domain/limits';
import { insertChart } from '../charts';
import { placeCue, placeStandby } from '../cues';
import { readNearbyCues } from '../nearbyCues';
import { createNote } from '../notes';
import { findCuePageRange, readPageAnnotations } from '../pageAnnotations';
import { linkChartToScript } from '../scriptChartLinks';

test('gives each page what a read of the whole draft gives it', async () => {
  const { store, productionId, draft, getTarget, addCue, read } = await openTestDraft();
  const random = new SeededRandom(1);
  const getOffset = (): number => 1 + random.getNumber(29);
  for (let index = 0; index < 150; index++) {
    const cueId = await addCue(`LQ ${index}`, getOffset(), { isAutoFollow: random.getBoolean(0.1) });
    if (index % 10 !== 0) continue;
    await placeStandby(store, productionId, [cueId], getTarget(getOffset()));
    await createNote(store, productionId, getTarget(getOffset()), { text: 'X DS', authorId: null });
    const chartId = await insertChart(store, productionId, 'end');
    await linkChartToScript(store, productionId, chartId, getTarget(getOffset()));
  }
  const { pages } = await read();

  for (let page = 1; page <= 30; page++) {
    expect(await readPageAnnotations(store, draft, [page, page])).toEqual(
      filterPages(pages, (other) => other === page),
    );
  }
});

test('finds the rows of a page through its anchors, with no pass over the production', async () => {
  const { store, draft } = await openTestDraft();
  const query = jest.spyOn(store, 'query');
  await readPageAnnotations(store, draft, [1, 1]);
  const [sql, parameters] = query.mock.calls[0]!;

  const steps = await store.query<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  expect(
    steps.filter(
      ({ detail }) => /\((production_id=\?|.*page>\?)\)$/.test(detail) && !detail.includes('anchor_id='),
    ),
  ).toEqual([]);
});

test('groups standbys from the start of a long run of close cues', async () => {
  const { store, draft, addCue, read } = await openTestDraft();
  for (let index = 0; index < 100; index++) await addCue(`LQ ${index}`, 1 + index * 0.23);

  expect((await readPageAnnotations(store, draft, [20, 20]))[20]).toEqual((await read()).pages[20]);
});

test('finds the range of the nearest pages that have a called cue', async () => {
  const { store, draft, addCue } = await openTestDraft();
  for (const page of [2, 10, 30, 60]) await addCue(`LQ ${page}`, page);
  await addCue('LQ 70', 70, { isAutoFollow: true });

  expect(await findCuePageRange(store, draft, 40, 2)).toEqual([10, LIMITS.scriptPageCount]);
});

test('reads the cues around where the next cue is now', async () => {
  const { store, productionId, draft, getTarget, addCue, read } = await openTestDraft();
  for (let page = 1; page <= 50; page++) await addCue(`LQ ${page}`, page);
  const { id, location } = (await read()).cues[0]!;
  await placeCue(store, productionId, id, getTarget(90));

  const { cues } = await readNearbyCues(store, draft, { cueId: id, location });

  expect(cues.at(-1)?.id).toBe(id);
});
