import type { LocalStore } from '../../../database/LocalStore';
import { buildTimeline } from '../../../domain/counts/timeline';
import { ScoreEditor } from '../state/ScoreEditor';
import { ScoreWriter } from '../state/ScoreWriter';

const ROW_KEYS = ['lyrics', 'mara', 'tobias', 'myra'];

function createTimeline(barIds: string[]) {
  return buildTimeline(
    barIds.map((id) => ({ id, sectionId: 'section', orderKey: id, countTotal: 8, label: '' })),
  );
}

/** Selects Mara's `globalCount` in a section of two bars. */
function openEditor(globalCount = 1) {
  const storage = { isFull: false, moves: [] as string[] };
  const writer = new ScoreWriter({
    save: (operation) =>
      operation({} as LocalStore).then(
        () => true,
        () => false,
      ),
    async writeMove(_store, { area: { cellRange, rowKeys }, span }) {
      if (storage.isFull) throw new Error('disk full');
      storage.moves.push(`${rowKeys} ${cellRange.barFromId}${cellRange.countFrom} ${span.text}`);
    },
  });
  const editor = new ScoreEditor(writer, createTimeline(['a', 'b']), ROW_KEYS);
  editor.pressCell({ rowKey: 'mara', globalCount }, undefined);
  return {
    editor,
    storage,
    changeTexts: (fieldTexts: string[], storedText = '') =>
      fieldTexts.forEach((text) => editor.changeText(text, storedText)),
    async listSavedMoves() {
      await editor.runAfterDraft(async () => undefined);
      return storage.moves;
    },
  };
}

describe('typing', () => {
  test('Return saves the move and moves on to the next count', async () => {
    const { changeTexts, listSavedMoves } = openEditor(8);
    changeTexts(['Kick', 'Kick\n', 'T', 'Turn']);
    expect(await listSavedMoves()).toEqual(['mara a8 Kick', 'mara b1 Turn']);
  });

  test('keys that arrive before the field is emptied go to the next count', async () => {
    const { changeTexts, listSavedMoves } = openEditor();
    changeTexts(['Kick', 'Kick\n', 'Kick\nU', 'Kick\nUp', 'Kick\nUp\n', 'D', 'Down']);
    expect(await listSavedMoves()).toEqual(['mara a1 Kick', 'mara a2 Up', 'mara a3 Down']);
  });

  test('each Return in an empty field skips a count without clearing it', async () => {
    const { changeTexts, listSavedMoves } = openEditor();
    changeTexts(['\n', '\n', 'Clap']);
    expect(await listSavedMoves()).toEqual(['mara a3 Clap']);
  });

  test('Return in the middle of the text saves all of it', async () => {
    const { changeTexts, listSavedMoves } = openEditor();
    changeTexts(['Step touch', 'Step\n touch']);
    expect(await listSavedMoves()).toEqual(['mara a1 Step touch']);
  });

  test('pasted lines fill one count each', async () => {
    const { changeTexts, listSavedMoves } = openEditor();
    changeTexts(['Light\r\nthe\r\nlamp']);
    expect(await listSavedMoves()).toEqual(['mara a1 Light', 'mara a2 the', 'mara a3 lamp']);
  });

  test('lines past the end of the section join its last count', async () => {
    const { changeTexts, listSavedMoves } = openEditor(16);
    changeTexts(['Pose\nBow']);
    expect(await listSavedMoves()).toEqual(['mara b8 Pose Bow']);
  });

  test('text stops at 200 code points', () => {
    const { editor, changeTexts } = openEditor();
    changeTexts(['💃'.repeat(201)]);
    expect(editor.state.getState().draftText).toBe('💃'.repeat(200));
  });

  test('emptying the field clears the stored move', async () => {
    const { changeTexts, listSavedMoves } = openEditor();
    changeTexts([''], 'Kick');
    expect(await listSavedMoves()).toEqual(['mara a1 ']);
  });
});

describe('the draft', () => {
  test('is saved in its own cell when another is tapped', async () => {
    const { editor, changeTexts, listSavedMoves } = openEditor();
    changeTexts(['Kick']);
    editor.pressCell({ rowKey: 'tobias', globalCount: 5 }, undefined);
    expect(await listSavedMoves()).toEqual(['mara a1 Kick']);
  });

  test('stays in its bar when an earlier bar arrives', async () => {
    const { editor, changeTexts, listSavedMoves } = openEditor(11);
    changeTexts(['Kick']);
    editor.setLayout(createTimeline(['new', 'a', 'b']), ROW_KEYS);
    expect(await listSavedMoves()).toEqual(['mara b3 Kick']);
  });

  test('is saved when its row is hidden', async () => {
    const { editor, changeTexts, listSavedMoves } = openEditor();
    changeTexts(['Kick']);
    editor.setLayout(createTimeline(['a', 'b']), ['lyrics', 'tobias']);
    expect(await listSavedMoves()).toEqual(['mara a1 Kick']);
  });

  test('is written again after a failed save', async () => {
    const { editor, storage, changeTexts, listSavedMoves } = openEditor();
    storage.isFull = true;
    changeTexts(['Kick\n']);
    await listSavedMoves();
    storage.isFull = false;
    editor.writer.retryFailedMoves();
    expect(await listSavedMoves()).toEqual(['mara a1 Kick']);
  });
});

describe('selecting', () => {
  test('a second tap on a long move selects the tapped count', () => {
    const { editor } = openEditor();
    editor.pressCell({ rowKey: 'mara', globalCount: 3 }, { start: 1, end: 8 });
    editor.pressCell({ rowKey: 'mara', globalCount: 3 }, { start: 1, end: 8 });
    expect(editor.state.getState().selection?.range).toEqual({ start: 3, end: 3 });
  });

  test('a range extends backwards and upwards from its first cell', () => {
    const { editor } = openEditor();
    editor.extendSelection({ rowKey: 'myra', globalCount: 10 });
    editor.pressCell({ rowKey: 'mara', globalCount: 7 }, undefined);
    expect(editor.state.getState().selection).toMatchObject({
      rowKeys: ['mara', 'tobias', 'myra'],
      range: { start: 7, end: 10 },
    });
  });
});
