import { countCodePoints, truncateText } from '../text';

test('counts a surrogate pair as one code point', () => {
  expect(countCodePoints('a🎭')).toBe(2);
});

test('truncates between code points', () => {
  expect(truncateText('a🎭🎭', 2)).toBe('a🎭');
});
