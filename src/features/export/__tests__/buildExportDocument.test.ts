import { createNodeFileStorage } from '../../../../dev/node/nodeFileStorage';
import { BookSeeder, createNames } from '../../../../dev/testing/BookSeeder';
import { openTestProduction } from '../../../../dev/testing/openTestProduction';
import { createTemporaryDirectory } from '../../../../dev/testing/temporaryDirectories';
import { createId } from '../../../domain/ids';
import type { PageSize } from '../../../domain/pdfPages';
import { createCheckpoint } from '../../../domain/timeSlices';
import { CUE_TYPES } from '../../../shared/constants/cueTypes';
import type { TextMark } from '../../../shared/print/marks';
import { getSidewaysBody, type Sheet } from '../../../shared/print/sheets';
import { measureText } from '../../../shared/print/textLayout';
import { FileStore } from '../../../sync/files/FileStore';
import { buildExportDocument } from '../document/buildExportDocument';
import type { ExportOptions } from '../document/exportOptions';

const PAGES = [1, 2, 3];
const PORTRAIT_PAGE = { width: 612, height: 792 };
const LANDSCAPE_PAGE = { width: 792, height: 612 };
const DEFAULT_OPTIONS: ExportOptions = {
  content: 'script',
  paperSize: 'letter',
  chartsPerSheet: 1,
  scriptLayout: 'landscape',
  cueTypes: CUE_TYPES,
  includesNotes: true,
};

async function openBook(pageSize = PORTRAIT_PAGE) {
  const { store, productionId } = await openTestProduction();
  const files = new FileStore(store, createNodeFileStorage(createTemporaryDirectory()), 'account');
  const book = new BookSeeder(store, productionId);
  await book.addScript(createId(), PAGES.length);

  async function drawSheets(options: Partial<ExportOptions> = {}): Promise<Sheet[]> {
    const scriptFile = book.scriptFile!;
    const document = await buildExportDocument(
      { store, files },
      {
        productionId,
        options: { ...DEFAULT_OPTIONS, ...options },
        scriptFile,
        script: { scriptFile, path: 'script.pdf', pageSizes: PAGES.map(() => pageSize) },
        range: { text: '', numbers: PAGES },
      },
    );
    return document!.drawSheets(1, document!.sheetCount, createCheckpoint());
  }
  return { book, drawSheets };
}

async function openCrowdedBook(pageSize?: PageSize) {
  const { book, drawSheets } = await openBook(pageSize);
  await book.addPerformers(createNames('Ensemble member', 60));
  for (const [index, number] of createNames('LQ', 70).entries()) {
    await book.addCue(book.getLine(2, index / 80), { number, text: 'Slow fade to the garden state' });
  }
  await book.addCue(book.getLine(2), { number: 'W'.repeat(24), type: 'other' });
  for (const text of createNames('Note', 45)) await book.addNote(book.getLine(2), text);
  await book.addNote(book.getLine(2), 'word '.repeat(400).trim());
  for (const title of createNames('Waltz', 7)) await book.addChart({ title }, book.getLine(2));
  return { book, drawSheets };
}

function listTextMarks({ marks }: Sheet): TextMark[] {
  return marks.filter((mark) => mark.kind === 'text');
}

function listTexts(sheets: Sheet[]): string[] {
  return sheets.flatMap(listTextMarks).map((mark) => mark.text);
}

function hasScriptPage({ marks }: Sheet): boolean {
  return marks.some((mark) => mark.kind === 'sourcePage');
}

function listTextsOutsideBody(sheet: Sheet): string[] {
  const body = sheet.isSideways ? getSidewaysBody(sheet.geometry) : sheet.geometry.body;
  const isOutside = ({ text, x, y, style, align = 'start' }: TextMark): boolean => {
    const width = measureText(text, style);
    const left = x - width * { start: 0, middle: 0.5, end: 1 }[align];
    return (
      left < body.x - 1 || left + width > body.x + body.width + 1 || y < body.y || y > body.y + body.height
    );
  };
  return listTextMarks(sheet)
    .filter(isOutside)
    .map((mark) => mark.text);
}

describe.each([
  ['portrait', 'landscape', PORTRAIT_PAGE],
  ['portrait', 'facing', PORTRAIT_PAGE],
  ['landscape', 'landscape', LANDSCAPE_PAGE],
  ['landscape', 'facing', LANDSCAPE_PAGE],
] as const)('a crowded %s page in the %s layout', (_orientation, scriptLayout, pageSize) => {
  let sheets: Sheet[];
  beforeAll(async () => {
    sheets = await (await openCrowdedBook(pageSize)).drawSheets({ scriptLayout });
  });

  test('prints each cue as a standby, a go and an entry', () => {
    const texts = listTexts(sheets);
    const counts = createNames('LQ', 70).map((number) => texts.filter((text) => text === number).length);
    expect(new Set(counts)).toEqual(new Set([3]));
  });

  test('prints every note and chart', () => {
    const captions = createNames('Waltz', 7).map((title, index) => `${index + 1} · ${title}`);
    expect(listTexts(sheets)).toEqual(expect.arrayContaining([...createNames('Note', 45), ...captions]));
  });

  test('prints the whole of a long note', () => {
    expect(
      listTexts(sheets)
        .join(' ')
        .match(/\bword\b/g),
    ).toHaveLength(400);
  });

  test('keeps all text inside the margins', () => {
    expect(sheets.flatMap(listTextsOutsideBody)).toEqual([]);
  });

  test('says on its first sheet that more follow', () => {
    expect(sheets.find((sheet) => sheet.label?.startsWith('Page 2'))?.label).toMatch(/^Page 2 \(1 of \d+\)$/);
  });
});

test.each(['landscape', 'facing'] as const)(
  'prints a landscape page no smaller than a portrait one in the %s layout',
  async (scriptLayout) => {
    async function getScale(pageSize: PageSize): Promise<number> {
      const [sheet] = await (await openBook(pageSize)).drawSheets({ scriptLayout });
      return sheet!.marks.find((mark) => mark.kind === 'sourcePage')!.box.width / pageSize.width;
    }
    expect(await getScale(LANDSCAPE_PAGE)).toBeGreaterThanOrEqual(await getScale(PORTRAIT_PAGE));
  },
);

test.each([PORTRAIT_PAGE, LANDSCAPE_PAGE])(
  'fits a $width pt page, seven cues, a note, a chart and a key of twenty on one sheet',
  async (pageSize) => {
    const { book, drawSheets } = await openBook(pageSize);
    await book.addPerformers(createNames('Ensemble', 20));
    for (const [index, number] of createNames('LQ', 7).entries()) {
      const line = { ...book.getLine(2, 0.2 + index / 10), quoteText: 'the lamp is lit' };
      await book.addCue(line, { number, text: 'Slow fade to the garden state, follow Cecily' });
    }
    await book.addNote(book.getLine(2), 'Cecily crosses down left and sits');
    await book.addChart({ title: 'The garden' }, book.getLine(2));
    expect(await drawSheets({ paperSize: 'a4' })).toHaveLength(PAGES.length);
  },
);

test('keeps the script on left-hand pages after a crowded page', async () => {
  const sheets = await (await openCrowdedBook()).drawSheets({ scriptLayout: 'facing' });
  expect(sheets.filter((sheet, index) => index % 2 === 1 && hasScriptPage(sheet))).toEqual([]);
});

test('puts the punch margin between facing pages', async () => {
  const [left, right] = await (await openBook()).drawSheets({ scriptLayout: 'facing' });
  const { width, body } = left!.geometry;
  expect([width - body.x - body.width, right!.geometry.body.x]).toEqual([54, 54]);
});

test('lists an unplaced cue after the script', async () => {
  const { book, drawSheets } = await openBook();
  await book.addCue(null, { number: 'SQ 9' });
  expect(listTexts((await drawSheets()).slice(-1))).toEqual(
    expect.arrayContaining(['Unplaced cues', 'SQ 9']),
  );
});

test('lists the cues and notes that a new draft orphans', async () => {
  const { book, drawSheets } = await openBook();
  await book.addCue(book.getLine(3), { number: 'LQ 5' });
  await book.addNote(book.getLine(3), 'Cross left');
  await book.addScript(createId(), PAGES.length);
  expect(listTexts((await drawSheets()).slice(-1))).toEqual(
    expect.arrayContaining(['LQ 5', 'Orphaned notes', 'Cross left']),
  );
});

test('marks both cues that share a number', async () => {
  const { book, drawSheets } = await openBook();
  await book.addCue(book.getLine(1), { number: 'LQ 5' });
  await book.addCue(book.getLine(3), { number: '5' });
  expect(listTexts(await drawSheets()).filter((text) => text === 'Duplicate number')).toHaveLength(2);
});

test('marks a cue whose position needs review', async () => {
  const { book, drawSheets } = await openBook();
  await book.addCue({ ...book.getLine(1), needsReview: true }, { number: 'LQ 5' });
  expect(listTexts(await drawSheets())).toContain('Check position');
});

test('prints a standby’s text on the page where it is called', async () => {
  const { book, drawSheets } = await openBook();
  await book.addCue(book.getLine(2, 0.1), { number: 'LQ 5', standbyText: 'Standby lights five' });
  expect(listTexts((await drawSheets()).slice(0, 1))).toContain('Standby lights five');
});

describe('the score', () => {
  test('breaks between bars', async () => {
    const { book, drawSheets } = await openBook();
    await book.addSection('Waltz', [6, 6, 6, 16], 'Turn');
    const bookmarks = (await drawSheets({ content: 'score' })).flatMap((sheet) => sheet.bookmarks);
    expect(bookmarks.map(({ title }) => title)).toEqual(['Waltz', 'Bars 1–2', 'Bar 3', 'Bar 4']);
  });

  test('repeats the counts on every sheet of a large cast', async () => {
    const { book, drawSheets } = await openBook();
    await book.addPerformers(createNames('Dancer', 60));
    await book.addSection('Waltz', [8], 'Turn');
    const sheets = await drawSheets({ content: 'score' });
    expect(sheets.map((sheet) => listTexts([sheet]).includes('Bar 1'))).toEqual([true, true, true]);
  });

  test('repeats the performer labels for later bars', async () => {
    const { book, drawSheets } = await openBook();
    await book.addPerformers(createNames('Dancer', 20));
    await book.addSection('Waltz', [16, 16], 'Turn');
    const sheets = await drawSheets({ content: 'score' });
    expect(sheets.map((sheet) => listTexts([sheet]).includes('P20 · Dancer 20'))).toEqual([true, true]);
  });

  test('keeps the longest cells inside the margins beneath charts', async () => {
    const { book, drawSheets } = await openBook();
    await book.addPerformers(createNames('Dancer', 60));
    const { sectionId, barIds } = await book.addSection('Waltz', [8, 8], 'W'.repeat(200));
    for (const title of createNames('Chart', 5))
      await book.linkChartToBar(await book.addChart({ title }), sectionId, barIds[1]!);
    expect((await drawSheets({ content: 'score' })).flatMap(listTextsOutsideBody)).toEqual([]);
  });
});
