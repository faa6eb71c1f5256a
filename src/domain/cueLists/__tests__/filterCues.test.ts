import { buildCue, buildLocation, buildPlacedCue } from '../../cues/__tests__/cueFixtures';
import type { ScriptCue } from '../../cues/callingOrder';
import { EMPTY_CUE_FILTER, filterCues, type CueFilter } from '../filterCues';
import { listPendingPlacements, PAGE_ONLY_RECT } from '../pendingPlacement';

const CUES: ScriptCue[] = [
  buildPlacedCue('LQ 5', 1, 0.1, { text: 'Harbour glow' }),
  buildPlacedCue('SQ 5', 1, 0.2, { type: 'sound' }),
  { ...buildCue('LQ 8', { anchorId: null }), location: null, isDuplicate: false },
  {
    ...buildCue('LQ 6'),
    location: { ...buildLocation('LQ 6', 2, 0), rect: PAGE_ONLY_RECT, needsReview: true },
    isDuplicate: false,
  },
  { ...buildCue('LQ 7'), location: null, isDuplicate: false },
];

function listNumbers(filter: Partial<CueFilter>): string[] {
  return filterCues(CUES, { ...EMPTY_CUE_FILTER, ...filter }).map((cue) => cue.number);
}

test('finds a cue by its number in another spelling', () => {
  expect(listNumbers({ searchText: 'lx5' })).toEqual(['LQ 5']);
});

test('finds a cue by the words of its description in any order', () => {
  expect(listNumbers({ searchText: 'GLOW harb' })).toEqual(['LQ 5']);
});

test('keeps the chosen types', () => {
  expect(listNumbers({ types: ['sound'] })).toEqual(['SQ 5']);
});

test('counts page-only and orphaned cues as not placed', () => {
  expect(listNumbers({ isUnplacedOnly: true })).toEqual(['LQ 8', 'LQ 6', 'LQ 7']);
});

test('queues page-only cues before unplaced ones, and no orphans', () => {
  expect(listPendingPlacements(CUES).map((cue) => cue.number)).toEqual(['LQ 6', 'LQ 8']);
});

test.each([
  ['without its accent', 'renee'],
  ['with a curly apostrophe', 'Renée’s'],
])('finds a word typed %s', (_, searchText) => {
  const cues = [buildPlacedCue('LQ 1', 1, 0.1, { text: "Renée's special" })];
  expect(filterCues(cues, { ...EMPTY_CUE_FILTER, searchText })).toEqual(cues);
});
