import { findDuplicateCueKeys, normalizeCueNumber, parseCueNumber } from '../cueNumbers';
import { buildCue } from './cueFixtures';

test.each(['LQ 5', 'lq5', 'LX 5', 'Q5', ' 5 ', '05', '5.0'])('treats light cue "%s" as 5', (number) => {
  expect(normalizeCueNumber('light', number)).toBe('5');
});

test('compares light numbers as decimals', () => {
  expect(normalizeCueNumber('light', '12.10')).toBe(normalizeCueNumber('light', 'LQ 12.1'));
});

test('keeps trailing zeros in a sound number', () => {
  expect(normalizeCueNumber('sound', '12.10')).not.toBe(normalizeCueNumber('sound', '12.1'));
});

test.each([
  ['SFX a', 'A'],
  ['Q', 'Q'],
  ['SQ Q', 'Q'],
])('normalises sound cue "%s" to "%s"', (number, expectedNumber) => {
  expect(normalizeCueNumber('sound', number)).toBe(expectedNumber);
});

test('keeps the prefix of an Other cue', () => {
  expect(normalizeCueNumber('other', 'Fly 1')).not.toBe(normalizeCueNumber('other', 'Spot 1'));
});

test('finds the number that two cues share', () => {
  expect(findDuplicateCueKeys([buildCue('LQ 5'), buildCue('lx5'), buildCue('6')])).toEqual(['light:5']);
});

test('allows one number in two types', () => {
  expect(findDuplicateCueKeys([buildCue('LQ 5'), buildCue('SQ 5', { type: 'sound' })])).toEqual([]);
});

test('puts light cues with different prefixes in one series', () => {
  expect(parseCueNumber(buildCue('LX 5'))?.series).toBe(parseCueNumber(buildCue('7'))?.series);
});

test('orders the sound cue AA after Z', () => {
  expect(parseCueNumber({ type: 'sound', number: 'SQ AA' })?.value).toBe(27);
});

test('gives a word no order', () => {
  expect(parseCueNumber(buildCue('Blackout'))).toBeNull();
});
