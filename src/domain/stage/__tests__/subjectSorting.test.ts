import type { SetItem } from '../../entities';
import { sortNaturally, sortPerformers, sortSetItems } from '../subjectSorting';

test('performer D2 sorts before D10', () => {
  const performers = ['D10', 'D2', 'D1'].map((label) => ({
    id: label,
    label,
    name: 'Dancer',
    color: '#ffffff',
  }));
  expect(sortPerformers(performers).map(({ label }) => label)).toEqual(['D1', 'D2', 'D10']);
});

test('case and accents do not affect the order', () => {
  expect(sortNaturally(['Zoe', 'Émile', 'adam', 'Eva'], (name) => name)).toEqual([
    'adam',
    'Émile',
    'Eva',
    'Zoe',
  ]);
});

test('scenery sorts before props', () => {
  const fields = { imageKey: null, width: 1, depth: 1 };
  const setItems: SetItem[] = [
    { ...fields, id: '1', kind: 'prop', name: 'Apple' },
    { ...fields, id: '2', kind: 'scenery', name: 'Wall' },
  ];
  expect(sortSetItems(setItems).map(({ name }) => name)).toEqual(['Wall', 'Apple']);
});
