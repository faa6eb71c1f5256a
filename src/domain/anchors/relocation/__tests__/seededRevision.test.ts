import { SeededRandom } from '../../../../../dev/testing/SeededRandom';
import { measureRelocation, pickAnchorWords, type RelocationResult } from './measureRelocation';
import { generatePlay, generateSpeech, revisePlay, typesetPlay, type Layout } from './seededPlay';

const SPEECH_COUNT = 2000;
const ANCHOR_COUNT = 1000;
const LAYOUTS: Layout[] = [
  { charactersPerLine: 58, linesPerPage: 42, header: 'THE LAMP — First draft' },
  { charactersPerLine: 47, linesPerPage: 45, header: 'THE LAMP — Revised 3 March' },
  { charactersPerLine: 64, linesPerPage: 38, header: 'Rehearsal draft' },
];

describe.each([1, 2, 3])('a 200-page play revised and reflowed twice with seed %i', (seed) => {
  let results: RelocationResult[];

  beforeAll(async () => {
    const random = new SeededRandom(seed);
    const first = generatePlay(random, SPEECH_COUNT);
    const second = revisePlay(random, first, () => generateSpeech(random));
    const third = revisePlay(random, second, () => generateSpeech(random));
    const drafts = [first, second, third].map((play, index) => ({
      play,
      ...typesetPlay(play, LAYOUTS[index]!),
    }));
    results = await measureRelocation(drafts, pickAnchorWords(random, first, ANCHOR_COUNT));
  });

  test('moves at least 98% of the surviving anchors without review each time', () => {
    expect(Math.min(...results.map((result) => result.movedFraction))).toBeGreaterThanOrEqual(0.98);
  });

  test('leaves no anchor on the wrong words unmarked', () => {
    expect(results.flatMap((result) => result.silentErrors)).toEqual([]);
  });
});
