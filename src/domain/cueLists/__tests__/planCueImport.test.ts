import { buildCue, buildPlacedCue } from '../../cues/__tests__/cueFixtures';
import type { ScriptCue } from '../../cues/callingOrder';
import { planCueImport, type CueImportPlan } from '../planCueImport';
import { captureError, parseLines } from './parseText';

const SCRIPT_FILE = { pageCount: 3, pageLabels: ['i', '1', '1A'] };

function planRows(existingCues: ScriptCue[], ...rows: string[]): CueImportPlan {
  const cues = parseLines('Number,Description,Page', ...rows);
  return planCueImport(cues, { existingCues, scriptFile: SCRIPT_FILE, defaultType: 'light' });
}

test('matches a cue whose number differs by prefix and trailing zero', () => {
  const plan = planRows([buildPlacedCue('LQ 12.1', 1, 0.5)], '12.10');
  expect(plan).toEqual({ added: [], relabelled: [], missing: [], unchangedCount: 1 });
});

test('relabels a cue whose description differs', () => {
  const plan = planRows([buildPlacedCue('LQ 1', 1, 0.5, { text: 'Dawn' })], '1,Dusk');
  expect(plan.relabelled[0]?.fields).toEqual({ text: 'Dusk' });
});

test('keeps a description that the file leaves empty', () => {
  expect(planRows([buildPlacedCue('LQ 1', 1, 0.5, { text: 'Dawn' })], '1,').relabelled).toEqual([]);
});

test('leaves a placed cue on its page when the file gives another', () => {
  expect(planRows([buildPlacedCue('LQ 1', 1, 0.5)], '1,,1A').relabelled).toEqual([]);
});

test('gives an unplaced cue the page from the file', () => {
  const cue = { ...buildCue('LQ 1', { anchorId: null }), location: null, isDuplicate: false };
  expect(planRows([cue], '1,,1A').relabelled[0]?.page).toBe(3);
});

test('lists as missing only cues of the types in the file', () => {
  const cues = [buildPlacedCue('LQ 1', 1, 0.1), buildPlacedCue('SQ 1', 1, 0.2, { type: 'sound' })];
  expect(planRows(cues, '2').missing.map(({ cue }) => cue.number)).toEqual(['LQ 1']);
});

test.each([
  ['1a', 3],
  ['p. 1', 2],
  ['1.0', 2],
  ['99', null],
])('resolves the page %s by the labels of the script', (label, expectedPage) => {
  expect(planRows([], `1,,${label}`).added[0]?.page).toBe(expectedPage);
});

test('names both rows of a number that the file repeats', () => {
  expect(captureError(() => planRows([], 'LQ 5', '6', 'lx5'))).toEqual({
    code: 'duplicate_number',
    value: 'lx5',
    otherRowNumber: 2,
    rowNumber: 4,
  });
});

test('pairs the duplicates that the production already has by description', () => {
  const cues = [buildPlacedCue('5', 1, 0.1, { text: 'A' }), buildPlacedCue('LQ 5', 2, 0.1, { text: 'B' })];
  expect(planRows(cues, '5,B', '5,A').unchangedCount).toBe(2);
});
