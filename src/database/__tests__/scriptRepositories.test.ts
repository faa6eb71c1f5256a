import { openTestProduction } from '../../../dev/testing/openTestProduction';
import { getPageAnnotations } from '../../domain/cues/scriptAnnotations';
import { createId } from '../../domain/ids';
import { applyUndoStep } from '../commitAction';
import type { AnchorTarget } from '../repositories/anchors';
import { deleteChart, insertChart } from '../repositories/charts';
import { createCue, placeCue, placeStandby, resetStandby } from '../repositories/cues';
import { createNote, moveNote } from '../repositories/notes';
import { readScriptAnnotations } from '../repositories/scriptAnnotations';
import { linkChartToScript } from '../repositories/scriptChartLinks';
import { addScriptFile } from '../repositories/scriptFiles';

async function openScript() {
  const { store, productionId } = await openTestProduction();
  const scriptFileId = await addScriptFile(store, productionId, {
    fileKey: createId(),
    fileName: 'script.pdf',
    pageCount: 9,
    pageLabels: null,
  });
  const getTarget = (page: number): AnchorTarget => ({
    scriptFileId,
    page,
    rect: [0.2, 0.5, 0.1, 0.02],
    quoteText: 'word',
  });
  return {
    store,
    productionId,
    getTarget,
    addCue: (number: string, page: number) =>
      createCue(store, productionId, getTarget(page), {
        type: 'light',
        number,
        text: '',
        standbyText: '',
        isAutoFollow: false,
      }),
    read: () => readScriptAnnotations(store, productionId, scriptFileId),
  };
}

test('calls cues on one word in the order they were added', async () => {
  const { addCue, read } = await openScript();
  for (const number of ['9', '1', '5']) await addCue(number, 3);
  expect((await read()).cues.map((cue) => cue.number)).toEqual(['9', '1', '5']);
});

test('undoes a move of a cue in one step', async () => {
  const { store, productionId, getTarget, addCue, read } = await openScript();
  await placeCue(store, productionId, await addCue('1', 3), getTarget(7));
  await applyUndoStep(store, productionId, 'script', 'undo');
  expect((await read()).cues).toMatchObject([{ location: { page: 3 } }]);
});

test('returns a placed standby to its generated position', async () => {
  const { store, productionId, getTarget, addCue, read } = await openScript();
  const cueIds = [await addCue('1', 3)];
  await placeStandby(store, productionId, cueIds, getTarget(1));
  await resetStandby(store, productionId, cueIds);
  expect(getPageAnnotations(await read(), 3).standbys).toMatchObject([{ location: null }]);
});

test('moves a note to another page', async () => {
  const { store, productionId, getTarget, read } = await openScript();
  const noteId = await createNote(store, productionId, getTarget(2), { text: 'X DS', authorId: null });
  await moveNote(store, productionId, noteId, getTarget(4));
  expect(Object.keys((await read()).pages)).toEqual(['4']);
});

test('hides the link of a deleted chart', async () => {
  const { store, productionId, getTarget, read } = await openScript();
  const chartId = await insertChart(store, productionId, 'end');
  await linkChartToScript(store, productionId, chartId, getTarget(2));
  await deleteChart(store, productionId, chartId);
  expect((await read()).pages).toEqual({});
});
