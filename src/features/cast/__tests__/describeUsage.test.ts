import { describeUsage } from '../describeUsage';

test('an unused subject has no sentences', () => {
  expect(describeUsage({ charts: [], scoreSectionTitles: [] })).toEqual([]);
});

test('a long list of charts names four and counts the rest', () => {
  const charts = ['Opening', '', '', '', '', ''].map((title, index) => ({ number: index + 1, title }));
  expect(describeUsage({ charts, scoreSectionTitles: [] })).toEqual([
    'In 6 charts: Chart 1 (Opening), Chart 2, Chart 3, Chart 4 and 2 more.',
  ]);
});

test('score sections are named', () => {
  expect(describeUsage({ charts: [], scoreSectionTitles: ['Finale'] })).toEqual([
    'In the staging score: Finale.',
  ]);
});
