import { openTestProduction } from '../../../../dev/testing/openTestProduction';
import type { ScriptSelection } from '../../../domain/anchors/anchorLocations';
import { createId } from '../../../domain/ids';
import { applyUndoStep } from '../../commitAction';
import { deleteAnchorAttachments, listReviewItems, listUsedAnchors } from '../anchorReview';
import { createCue } from '../cues';
import { addScriptFile, deleteScriptFile, listDrafts } from '../scriptFiles';

const SELECTION: ScriptSelection = { page: 2, rect: [0.1, 0.2, 0.3, 0.02], quoteText: 'A sail.' };
const CUE_DETAILS = {
  type: 'light',
  number: 'LQ 5',
  text: '',
  standbyText: '',
  isAutoFollow: false,
} as const;

function createScriptFile(pageLabels: string[] | null = null) {
  return { fileKey: createId(), fileName: 'Draft.pdf', pageCount: 2, pageLabels };
}

async function openCuedProduction() {
  const { store, productionId } = await openTestProduction();
  const firstId = await addScriptFile(store, productionId, createScriptFile());
  await createCue(store, productionId, { ...SELECTION, scriptFileId: firstId }, CUE_DETAILS);
  const [anchor] = await listUsedAnchors(store, productionId);
  return { store, productionId, firstId, anchor: anchor! };
}

test('queues the switch to a new draft after its positions', async () => {
  const { store, productionId, anchor } = await openCuedProduction();
  await addScriptFile(store, productionId, createScriptFile(), [
    { ...SELECTION, anchorId: anchor.anchorId, needsReview: false },
  ]);
  const changes = await store.query<{ entity: string }>(
    'SELECT entity FROM pending_changes ORDER BY rowid',
    [],
  );
  expect(changes.slice(-3).map((change) => change.entity)).toEqual([
    'scriptFile',
    'anchorPosition',
    'production',
  ]);
});

test('makes page labels acceptable to the server', async () => {
  const { store, productionId } = await openTestProduction();
  await addScriptFile(store, productionId, createScriptFile(['ii\0', 'x'.repeat(50)]));
  const [draft] = await listDrafts(store, productionId);
  expect(draft!.scriptFile.pageLabels).toEqual(['ii', 'x'.repeat(40)]);
});

test('lists an anchor that is only in an earlier draft as an orphan, with its old words', async () => {
  const { store, productionId, firstId } = await openCuedProduction();
  const secondId = await addScriptFile(store, productionId, createScriptFile());
  expect(await listReviewItems(store, productionId, [secondId, firstId])).toMatchObject([
    { location: null, source: { scriptFileId: firstId, location: SELECTION } },
  ]);
});

test('keeps an orphan in the list after its draft is deleted', async () => {
  const { store, productionId, firstId } = await openCuedProduction();
  const secondId = await addScriptFile(store, productionId, createScriptFile());
  await deleteScriptFile(store, productionId, firstId);
  expect(await listReviewItems(store, productionId, [secondId])).toMatchObject([
    { cues: [{ number: 'LQ 5' }], location: null, source: null },
  ]);
});

test('undo restores what was deleted from an anchor', async () => {
  const { store, productionId, anchor } = await openCuedProduction();
  await deleteAnchorAttachments(store, productionId, anchor);
  await applyUndoStep(store, productionId, 'script', 'undo');
  expect(await listUsedAnchors(store, productionId)).toEqual([anchor]);
});
