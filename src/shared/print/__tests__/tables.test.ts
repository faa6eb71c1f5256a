import { createCheckpoint } from '../../../domain/timeSlices';
import { getSheetGeometry, type Sheet } from '../sheets';
import { buildTableDocument, layOutTable, type PrintTable, type TableRow } from '../tables';

const GEOMETRY = getSheetGeometry('a4', 'portrait');
const COLUMNS = [
  { title: 'Cue', weight: 1 },
  { title: 'Text', weight: 3 },
];

function createTable(rows: TableRow[], title = 'Cue list'): PrintTable {
  return { title, columns: COLUMNS, rows };
}

function createRows(count: number): TableRow[] {
  return Array.from({ length: count }, (_, index) => ({ cells: [`LQ ${index}`, 'Fade'] }));
}

function listTexts({ marks }: Sheet): string[] {
  return marks.flatMap((mark) => (mark.kind === 'text' ? [mark.text] : []));
}

test('repeats the column titles on every sheet', () => {
  const sheets = layOutTable(createTable(createRows(100)), GEOMETRY);
  expect(sheets.map((sheet) => listTexts(sheet).includes('CUE'))).toEqual([true, true, true]);
});

test('continues a row that is taller than a sheet', () => {
  const sheets = layOutTable(createTable([{ cells: ['LQ 1', 'line\n'.repeat(150)] }]), GEOMETRY);
  expect(sheets.flatMap(listTexts).filter((text) => text === 'line')).toHaveLength(150);
});

test('keeps all text above the footer', () => {
  const sheets = layOutTable(
    createTable([...createRows(30), { cells: ['LQ 1', 'line\n'.repeat(150)] }]),
    GEOMETRY,
  );
  const baselines = sheets.flatMap(({ marks }) =>
    marks.flatMap((mark) => (mark.kind === 'text' ? [mark.y] : [])),
  );
  expect(Math.max(...baselines)).toBeLessThan(GEOMETRY.body.y + GEOMETRY.body.height);
});

test('never ends a sheet with a heading', () => {
  for (let rowCount = 30; rowCount < 45; rowCount++) {
    const [firstSheet] = layOutTable(
      createTable([...createRows(rowCount), { heading: 'Act 2' }, ...createRows(5)]),
      GEOMETRY,
    );
    expect(listTexts(firstSheet!).at(-1)).not.toBe('Act 2');
  }
});

test('starts each table on a sheet of its own', async () => {
  const tables = ['Odile', 'Ferris'].map((title) => () => createTable(createRows(1), title));
  const document = await buildTableDocument({ productionTitle: 'Show', title: 'Tracks' }, tables, GEOMETRY);
  const sheets = await document.drawSheets(0, document.sheetCount, createCheckpoint());
  expect(sheets.map((sheet) => sheet.label)).toEqual(['Odile', 'Ferris']);
});

test('reports progress after each table', async () => {
  const tables = ['Odile', 'Ferris'].map((title) => () => createTable(createRows(1), title));
  const onProgress = jest.fn();
  await buildTableDocument({ productionTitle: 'Show', title: 'Tracks' }, tables, GEOMETRY, { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});
