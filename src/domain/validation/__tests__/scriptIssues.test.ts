import { PAGE_ONLY_RECT } from '../../cueLists/pendingPlacement';
import { buildCue, buildPlacedCue, buildPosition, buildRows } from '../../cues/__tests__/cueFixtures';
import { buildScriptAnnotations, type ScriptRows } from '../../cues/scriptAnnotations';
import { findOutOfOrderCues } from '../cueOrder';
import { findScriptIssues } from '../scriptIssues';
import type { ValidationIssue } from '../types';

function findIssues(rows: Partial<ScriptRows>): ValidationIssue[] {
  return findScriptIssues(buildScriptAnnotations(buildRows(rows)));
}

function describeOrder(...numbers: string[]): string[] {
  const cues = numbers.map((number, index) =>
    buildPlacedCue(number, index + 1, 0.5, { type: number.startsWith('SQ') ? 'sound' : 'light' }),
  );
  return findOutOfOrderCues(cues).map(
    ({ cue, relation, otherCue }) => `${cue.number} ${relation} ${otherCue.number}`,
  );
}

test('reports one cue that is far too early, and not those after it', () => {
  expect(describeOrder('1', '90', '2', '3', '4')).toEqual(['90 before 2']);
});

test('reports one cue that is far too late', () => {
  expect(describeOrder('2', '3', '4', '1', '5')).toEqual(['1 after 4']);
});

test('orders light numbers as decimals', () => {
  expect(describeOrder('LQ 2', 'LQ 12.15', 'LQ 12.5')).toEqual([]);
});

test('orders each series apart from the others', () => {
  expect(describeOrder('LQ 10', 'SQ B', 'SQ 1', 'Blackout', 'LQ 11')).toEqual([]);
});

test('reports a duplicate once, and not as out of order too', () => {
  const numbers = ['LQ 5', 'LQ 6', 'LQ 7', '5'];
  const positions = numbers.map((number, index) => buildPosition(number, index + 1, 0.5));
  expect(findIssues({ cues: numbers.map((number) => buildCue(number)), positions })).toMatchObject([
    { kind: 'duplicateCueNumber', cues: [{ number: 'LQ 5' }, { number: '5' }] },
  ]);
});

test('reports a cue that has only a page as unplaced', () => {
  const position = { ...buildPosition('1', 2, 0), rect: PAGE_ONLY_RECT, needsReview: true };
  expect(findIssues({ cues: [buildCue('1')], positions: [position] })).toMatchObject([
    { kind: 'unplacedCues' },
  ]);
});

test('reports orphaned cues and notes together', () => {
  const note = { id: 'note', anchorId: 'lost', text: 'Sits', authorId: null };
  expect(findIssues({ cues: [buildCue('1')], notes: [note] })).toMatchObject([
    { kind: 'orphanedAnchors', cues: [{ number: '1' }], otherAnchorCount: 1 },
  ]);
});

test('reports an anchor that needs review', () => {
  const position = { ...buildPosition('1', 2, 0.5), needsReview: true };
  expect(findIssues({ cues: [buildCue('1')], positions: [position] })).toMatchObject([
    { kind: 'anchorsToReview' },
  ]);
});

test.each([
  [0.4, []],
  [0.6, [{ kind: 'standbyAfterGo' }]],
])('compares a standby at %f of the page with a go at 0.5', (top, expectedIssues) => {
  const positions = [buildPosition('1', 2, 0.5), buildPosition('standby', 2, top)];
  expect(findIssues({ cues: [buildCue('1', { standbyAnchorId: 'standby' })], positions })).toMatchObject(
    expectedIssues,
  );
});
