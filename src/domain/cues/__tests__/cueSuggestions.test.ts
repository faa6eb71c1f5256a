import fc from 'fast-check';
import type { CueType } from '../../entities';
import { getCueKey } from '../cueNumbers';
import { suggestCueNumber, suggestPointCue } from '../cueSuggestions';
import { buildCue, buildLocation, buildPlacedCue } from './cueFixtures';

const PAGE_5 = buildLocation('new', 5, 0.5);

test.each<[CueType, string[], string[], string]>([
  ['light', [], [], 'LQ 1'],
  ['light', ['LX 24'], [], 'LX 25'],
  ['light', ['LQ 24.5'], ['LQ 30'], 'LQ 25'],
  ['light', ['LQ 24'], ['LQ 25'], 'LQ 24.5'],
  ['light', ['LQ 24.1'], ['LQ 24.2'], 'LQ 24.15'],
  ['light', [], ['LQ 5'], 'LQ 4'],
  ['light', [], ['LQ 1'], 'LQ 0.5'],
  ['sound', ['SQ C'], [], 'SQ D'],
  ['sound', ['Z'], [], 'AA'],
  ['sound', ['SQ A'], ['SQ B'], 'SQ A.5'],
  ['other', ['Fly 3'], ['Spot 4'], 'Fly 4'],
])(
  'suggests for %s after %j and before %j the number %s',
  (type, earlierNumbers, laterNumbers, expectedNumber) => {
    const cues = [
      ...earlierNumbers.map((number) => buildPlacedCue(number, 1, 0.5, { type })),
      ...laterNumbers.map((number) => buildPlacedCue(number, 9, 0.5, { type })),
    ];
    expect(suggestCueNumber(cues, type, PAGE_5)).toBe(expectedNumber);
  },
);

test('avoids the number of an unplaced cue', () => {
  const cues = [buildPlacedCue('LQ 1', 1, 0.5), { ...buildCue('LQ 2'), location: null }];
  expect(suggestCueNumber(cues, 'light', PAGE_5)).toBe('LQ 1.5');
});

test('never suggests a number in use', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 60 }), { maxLength: 9 }), (tenths) => {
      const cues = tenths.map((value, index) => buildPlacedCue(`LQ ${value / 10}`, index + 1, 0.1));
      const number = suggestCueNumber(cues, 'light', PAGE_5);
      expect(cues.map(getCueKey)).not.toContain(getCueKey({ type: 'light', number }));
    }),
    { seed: 1 },
  );
});

test('suggests a point cue above a duplicate that comes earlier', () => {
  const duplicate = buildPlacedCue('LQ 24', 2, 0.5);
  expect(suggestPointCue([duplicate, buildPlacedCue('LQ 25', 9, 0.5)], duplicate, PAGE_5)).toEqual({
    number: 'LQ 24.5',
    lowerNumber: 'LQ 24',
    upperNumber: 'LQ 25',
  });
});

test('suggests a point cue below a duplicate that comes later', () => {
  const duplicate = buildPlacedCue('LQ 24', 9, 0.5);
  expect(suggestPointCue([duplicate], duplicate, PAGE_5)?.number).toBe('LQ 23.5');
});
