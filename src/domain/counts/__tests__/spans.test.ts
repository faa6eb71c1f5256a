import fc from 'fast-check';
import { resolveScoreRows } from '../spans';
import { buildTimeline } from '../timeline';

const timeline = buildTimeline(
  [8, 6, 8].map((countTotal, index) => ({
    id: `bar${index + 1}`,
    sectionId: 'section',
    orderKey: String(index),
    label: '',
    countTotal,
  })),
);

function createCell(barNumber: number, count: number, countSpan: number, text: string) {
  return { id: text, barId: `bar${barNumber}`, performerId: 'mara', count, countSpan, text };
}

const randomCells = fc
  .array(
    fc.tuple(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 8 }), fc.integer({ min: 1, max: 30 })),
    {
      minLength: 1,
    },
  )
  .map((tuples) => tuples.map((tuple, index) => createCell(...tuple, `<${index}>`)));

test('a span ends where an overlapping one starts', () => {
  const rows = resolveScoreRows(timeline, [createCell(1, 4, 1, 'Clap'), createCell(1, 1, 8, 'Hold')]);
  expect(rows.mara).toEqual([
    { start: 1, end: 3, text: 'Hold' },
    { start: 4, end: 4, text: 'Clap' },
  ]);
});

test('a cell beyond the end of a shortened bar joins its last count', () => {
  const rows = resolveScoreRows(timeline, [createCell(2, 8, 1, 'Turn'), createCell(2, 6, 1, 'Kick')]);
  expect(rows.mara).toEqual([{ start: 14, end: 14, text: 'Kick / Turn' }]);
});

test('spans never overlap or leave the section', () => {
  fc.assert(
    fc.property(randomCells, (cells) => {
      const spans = resolveScoreRows(timeline, cells).mara;
      spans.forEach((span, index) => {
        expect(span.end).toBeGreaterThanOrEqual(span.start);
        expect(span.end).toBeLessThan(spans[index + 1]?.start ?? timeline.countTotal + 1);
      });
    }),
    { seed: 11 },
  );
});

test('the text of every cell is shown', () => {
  fc.assert(
    fc.property(randomCells, (cells) => {
      const shownText = resolveScoreRows(timeline, cells)
        .mara.map((span) => span.text)
        .join();
      for (const cell of cells) expect(shownText).toContain(cell.text);
    }),
    { seed: 11 },
  );
});
