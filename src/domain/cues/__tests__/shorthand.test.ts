import { insertShorthand } from '../shorthand';

test('separates shorthand from the word before it', () => {
  expect(insertShorthand('MY', { start: 2, end: 2 }, 'X')).toEqual({ text: 'MY X ', cursor: 5 });
});

test('replaces the selected text without doubling a space', () => {
  expect(insertShorthand('MY US slowly', { start: 3, end: 5 }, 'DS').text).toBe('MY DS slowly');
});
