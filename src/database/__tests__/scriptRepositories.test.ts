import { openTestDraft } from '../../../dev/testing/openTestDraft';
import { getPageAnnotations } from '../../domain/cues/scriptAnnotations';
import { applyUndoStep } from '../commitAction';
import { deleteChart, insertChart } from '../repositories/charts';
import { placeCue, placeStandby, resetStandby } from '../repositories/cues';
import { createNote, moveNote } from '../repositories/notes';
import { linkChartToScript } from '../repositories/scriptChartLinks';

test('calls cues on one word in the order they were added', async () => {
  const { addCue, read } = await openTestDraft();
  for (const number of ['9', '1', '5']) await addCue(number, 3);
  expect((await read()).cues.map((cue) => cue.number)).toEqual(['9', '1', '5']);
});

test('undoes a move of a cue in one step', async () => {
  const { store, productionId, getTarget, addCue, read } = await openTestDraft();
  await placeCue(store, productionId, await addCue('1', 3), getTarget(7));
  await applyUndoStep(store, productionId, 'script', 'undo');
  expect((await read()).cues).toMatchObject([{ location: { page: 3 } }]);
});

test('returns a placed standby to its generated position', async () => {
  const { store, productionId, getTarget, addCue, read } = await openTestDraft();
  const cueIds = [await addCue('1', 3.5)];
  await placeStandby(store, productionId, cueIds, getTarget(1));
  await resetStandby(store, productionId, cueIds);
  expect(getPageAnnotations(await read(), 3).standbys).toMatchObject([{ location: null }]);
});

test('moves a note to another page', async () => {
  const { store, productionId, getTarget, read } = await openTestDraft();
  const noteId = await createNote(store, productionId, getTarget(2), { text: 'X DS', authorId: null });
  await moveNote(store, productionId, noteId, getTarget(4));
  expect(Object.keys((await read()).pages)).toEqual(['4']);
});

test('hides the link of a deleted chart', async () => {
  const { store, productionId, getTarget, read } = await openTestDraft();
  const chartId = await insertChart(store, productionId, 'end');
  await linkChartToScript(store, productionId, chartId, getTarget(2));
  await deleteChart(store, productionId, chartId);
  expect((await read()).pages).toEqual({});
});
