import { findCuesByNumber } from '../cueSearch';
import { buildCue } from './cueFixtures';

const CUES = [
  buildCue('LQ 5'),
  buildCue('LQ 50'),
  buildCue('SQ 5', { type: 'sound' }),
  buildCue('Fly 5', { type: 'other' }),
];

test.each([
  ['5', ['LQ 5', 'SQ 5', 'Fly 5']],
  ['lx5', ['LQ 5']],
  ['SFX 5', ['SQ 5']],
  ['fly5', ['Fly 5']],
  ['6', []],
  [' ', []],
])('finds for "%s" the cues %j', (text, expectedNumbers) => {
  expect(findCuesByNumber(CUES, text).map((cue) => cue.number)).toEqual(expectedNumbers);
});
