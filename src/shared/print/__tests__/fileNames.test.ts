import { getExportFileName } from '../fileNames';

const DATE = new Date(2027, 0, 10);

test('names the production, the document and the date', () => {
  expect(getExportFileName({ productionTitle: 'Łódź', title: 'Charts' }, 'pdf', DATE)).toBe(
    'Łódź - Charts - 2027-01-10.pdf',
  );
});

test('leaves out characters that a path cannot hold', () => {
  expect(getExportFileName({ productionTitle: '../Face/Off: 100%?', title: 'Charts' }, 'pdf', DATE)).toBe(
    'Face Off 100 - Charts - 2027-01-10.pdf',
  );
});

test('stays within 255 bytes', () => {
  const title = '🎭'.repeat(120);
  expect(
    Buffer.byteLength(getExportFileName({ productionTitle: title, title }, 'pdf', DATE)),
  ).toBeLessThanOrEqual(255);
});
