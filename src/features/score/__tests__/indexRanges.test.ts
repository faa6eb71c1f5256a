import { listSlots } from '../utils/indexRanges';

const ITEMS = ['a', 'b', 'c', 'd', 'e'];

test('an item that enters the range takes the key and position of the one that left', () => {
  expect(listSlots(ITEMS, [1, 4])).toEqual([
    { key: 0, item: 'd' },
    { key: 1, item: 'b' },
    { key: 2, item: 'c' },
  ]);
});

test('a range that starts before the first item lists only existing items', () => {
  expect(listSlots(ITEMS, [-2, 1])).toEqual([{ key: 0, item: 'a' }]);
});

test('an item keeps its key where the range passes the last item', () => {
  expect(listSlots(ITEMS, [4, 7])).toEqual([{ key: 1, item: 'e' }]);
});
