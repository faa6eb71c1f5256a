import { suggestLabel } from '../performerLabels';

test.each([
  ['Mara', 'MA'],
  ['Mara Lind', 'ML'],
  ['Dancer 12', 'D12'],
  ['D2', 'D2'],
  ['The Mayor', 'MA'],
  ['Hamlet (Jo Lee)', 'HA'],
  ['Попова', 'ПО'],
  ['X', 'X'],
  ['🎭', '🎭'],
  ['  ', ''],
])('suggests for %j the label %j', (name, expectedLabel) => {
  expect(suggestLabel(name, [])).toBe(expectedLabel);
});

test('takes a later letter when the first label is used in any case', () => {
  expect(suggestLabel('Mark', ['ma'])).toBe('MR');
});

test('keeps the number of a numbered role whose first label is used', () => {
  expect(suggestLabel('Doctor 1', ['D1'])).toBe('DO1');
});

test('appends a number when every pair of letters is used', () => {
  expect(suggestLabel('Al', ['AL', 'A2'])).toBe('A3');
});
