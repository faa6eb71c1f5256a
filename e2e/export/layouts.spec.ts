import { seedScript } from '../script/scriptFixtures';
import { exportPdf } from '../support/exportPdf';
import { expect, test } from '../support/fixtures';
import { findSheetNumbers, findText, readGraphics, type PrintedPdf } from '../support/readPdf';

const PAPERS = [
  { paper: 'A4', landscape: ['842×595'], portrait: ['595×842'] },
  { paper: 'Letter', landscape: ['792×612'], portrait: ['612×792'] },
];
const SCRIPT_LINE = 'A bell rings twice';
const CHART_CAPTION = '3 · The queue';

function listSheetSizes({ sheets }: PrintedPdf): string[] {
  return [...new Set(sheets.map(({ width, height }) => `${width}×${height}`))];
}

for (const { paper, landscape, portrait } of PAPERS) {
  test(`every content and layout prints on ${paper}`, async ({ demo }) => {
    const device = await demo.open('Export');

    await test.step('one sheet holds a script page, its cues and its chart', async () => {
      const pdf = await exportPdf(device, paper, 'Script + charts', 'One sheet');
      expect(listSheetSizes(pdf)).toEqual(landscape);
      for (const text of [SCRIPT_LINE, 'Tram bell', CHART_CAPTION])
        expect(findSheetNumbers(pdf, text)).toEqual([5]);
    });

    await test.step('facing pages put the chart opposite its script page', async () => {
      const pdf = await exportPdf(device, 'Facing pages');
      expect(listSheetSizes(pdf)).toEqual(portrait);
      expect([SCRIPT_LINE, CHART_CAPTION].flatMap((text) => findSheetNumbers(pdf, text))).toEqual([8, 9]);
    });

    for (const chartsPerSheet of [1, 2, 4, 6]) {
      await test.step(`charts print ${chartsPerSheet} to a sheet`, async () => {
        const pdf = await exportPdf(device, 'Charts only', String(chartsPerSheet));
        expect(listSheetSizes(pdf)).toEqual([1, 4].includes(chartsPerSheet) ? landscape : portrait);
        expect(pdf.sheets[1]!.text.replace(/ /g, '').match(/AUDIENCE/g)).toHaveLength(chartsPerSheet);
      });
    }

    await test.step('the score has its chart above its counts', async () => {
      const pdf = await exportPdf(device, 'Score + charts');
      expect(listSheetSizes(pdf)).toEqual(landscape);
      const sheet = pdf.sheets[1]!;
      expect(findText(sheet, CHART_CAPTION).left).toBeCloseTo(findText(sheet, 'Bar 1').left, -1);
    });
  });
}

test('the book has a title page, bookmarks, and a date and number on every sheet', async ({ demo }) => {
  const device = await demo.open('Export');
  const pdf = await exportPdf(device);

  expect(pdf.sheets[0]!.text).toContain('The Last Tram');
  expect(pdf.bookmarks).toEqual(
    expect.arrayContaining(['Page 4', 'SQ 3', CHART_CAPTION].map((title) => ({ title, sheetNumber: 5 }))),
  );
  for (const [index, { text }] of pdf.sheets.entries()) {
    expect(text).toMatch(/Printed \d+ \w+ \d{4}/);
    expect(text).toContain(`Sheet ${index + 1} of ${pdf.sheets.length}`);
  }
  await expect(device.page.getByText(`${pdf.sheets.length} sheets · A4 landscape`)).toBeVisible();
});

test('a range typed with the script’s own labels selects those pages', async ({ production }) => {
  await seedScript(production, ['i', '1', '2', '2A', '3', '4', '5', '6', '7', '8', '9', '10']);
  const device = await production.open('Export');

  await device.fillField('Pages', '2-3, 10');
  const pdf = await exportPdf(device);

  expect(pdf.bookmarks.slice(1).map(({ title }) => title)).toEqual([
    'Page 2',
    'Page 2A',
    'Page 3',
    'Page 10',
  ]);
  expect(findSheetNumbers(pdf, SCRIPT_LINE)).toEqual([3]);
});

test('cue types and notes that are switched off do not print', async ({ demo }) => {
  const device = await demo.open('Export');

  for (const name of ['Sound', 'Notes']) await device.page.getByRole('checkbox', { name }).tap();
  const pdf = await exportPdf(device);

  expect(findSheetNumbers(pdf, /SQ \d|OD X DSR/)).toEqual([]);
  expect(findSheetNumbers(pdf, 'House out')).toEqual([3]);
});

test('a cue’s flag and highlight are level with its words', async ({ production }) => {
  const script = await seedScript(production);
  await script.addCue(4, 'tonight', 'LQ 5');
  const pdf = await exportPdf(await production.open('Export'));

  const sheet = pdf.sheets[4]!;
  const words = sheet.texts.find(({ text }) => text.startsWith('tonight'))!;
  const flag = sheet.texts.filter(({ text, right }) => text === 'LQ 5' && right < words.left).at(-1)!;
  const [highlight] = (await readGraphics(pdf.path, 5)).highlights;
  expect(Math.abs(highlight!.left - words.left)).toBeLessThan(1.5);
  expect(Math.abs(highlight!.bottom - words.bottom)).toBeLessThan(3);
  expect(Math.abs(flag.bottom - words.bottom)).toBeLessThan(8);
});
