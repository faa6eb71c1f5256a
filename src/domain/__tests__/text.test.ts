import { addEmailBreakPoints, countCodePoints, truncateInsertion, truncateText } from '../text';

test('counts a surrogate pair as one code point', () => {
  expect(countCodePoints('a🎭')).toBe(2);
});

test('truncates between code points', () => {
  expect(truncateText('a🎭🎭', 2)).toBe('a🎭');
});

test('an insertion that exceeds the limit keeps the text after it', () => {
  expect(truncateInsertion('(X)', '(X slowly)', 7)).toBe('(X slo)');
});

test('an insertion at the end is cut at the limit', () => {
  expect(truncateInsertion('X DS', 'X DS slowly', 8)).toBe('X DS slo');
});

test('an address can wrap before its dots and its at sign', () => {
  expect(addEmailBreakPoints('jo.lee@example.com').split('\u200b')).toEqual([
    'jo',
    '.lee',
    '@example',
    '.com',
  ]);
});
