import { appendTap, getTappedTempo, parseTempo } from '../tempo';

test('taps half a second apart on average give 120 counts a minute', () => {
  expect(getTappedTempo([0, 480, 1010, 1500])).toBe(120);
});

test('one tap gives no tempo', () => {
  expect(getTappedTempo([0])).toBeNull();
});

test('a long pause starts a new series of taps', () => {
  expect(appendTap([0, 500], 9000)).toEqual([9000]);
});

test.each(['', '19', '301', '99.5', 'fast'])('rejects the tempo "%s"', (text) => {
  expect(parseTempo(text)).toBeNull();
});
