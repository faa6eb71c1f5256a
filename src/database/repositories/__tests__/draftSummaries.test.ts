import { openTestDraft } from '../../../../dev/testing/openTestDraft';
import { createId } from '../../../domain/ids';
import { placeCue, placeStandby } from '../cues';
import { listCallCounts, listExistingCues, readDraftStatus, readDuplicateCueKeys } from '../draftSummaries';
import { createNote } from '../notes';

test('counts the anchors in use that need review or are not in the draft', async () => {
  const { store, productionId, draft, getTarget, addCue } = await openTestDraft();
  const markedTarget = { ...getTarget(2), needsReview: true };
  const cueIds = [await addCue('1', 3), await addCue('2', 4)];
  await placeStandby(store, productionId, cueIds, markedTarget);
  await placeCue(store, productionId, cueIds[0]!, markedTarget);
  await placeCue(store, productionId, cueIds[0]!, getTarget(5));
  const otherDraftTarget = { ...getTarget(1), scriptFileId: createId() };
  await createNote(store, productionId, otherDraftTarget, { text: 'X DS', authorId: null });

  expect((await readDraftStatus(store, draft)).reviewCount).toBe(2);
});

test('finds a number that is used twice, pages apart', async () => {
  const { store, productionId, addCue } = await openTestDraft();
  await addCue('LQ 5', 1);
  await addCue('lx5', 90);

  expect(await readDuplicateCueKeys(store, productionId)).toEqual(['light:5']);
});

test('lists the existing cues in calling order', async () => {
  const { store, draft, addCue } = await openTestDraft();
  await addCue('3', 7.5);
  await addCue('1', 2);
  await addCue('2', 7.1);

  expect((await listExistingCues(store, draft)).map((cue) => cue.number)).toEqual(['1', '2', '3']);
});

test('counts the cues on one word as one call, and an auto-follow as none', async () => {
  const { store, draft, addCue } = await openTestDraft();
  await addCue('1', 2.25);
  await addCue('2', 2.25);
  await addCue('3', 2.5);
  await addCue('4', 3, { isAutoFollow: true });

  expect(await listCallCounts(store, draft)).toEqual([[2, 2]]);
});
