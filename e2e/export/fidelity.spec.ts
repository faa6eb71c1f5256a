import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import type { Browser } from '@playwright/test';
import { BookSeeder } from '../../dev/testing/BookSeeder';
import { importFileBytes } from '../../dev/testing/importFileBytes';
import { setBackdrop } from '../../src/database/repositories/groundPlan';
import { createStrokes } from '../../src/database/repositories/strokes';
import { createId } from '../../src/domain/ids';
import { expectMarkerAt, getCenter, getMarker, toPagePoint } from '../charts/chartFixtures';
import { getMissingInkFraction, getScriptPageBox, readInk } from '../support/comparePages';
import { exportPdf, receivePdf } from '../support/exportPdf';
import { expect, test, type TestProduction } from '../support/fixtures';
import { listImageHashes } from '../support/listImageHashes';
import { findSheetNumbers, findText, readGraphics, type PrintedSheet } from '../support/readPdf';
import { dragFinger } from '../support/stageInput';
import { createPlanPng } from '../support/testImages';
import { addEmptyCharts, BACKDROP_TRANSFORM, waitForPreview } from './exportFixtures';

const TYPED_TEXTS = ['Łódź', 'Сцена', '舞台', '½', '→', '<b>&"'];

function getCenterX(sheet: PrintedSheet, text: string): number {
  // The key repeats each label beneath the chart.
  const [topmost] = sheet.texts
    .filter((run) => run.text === text)
    .sort((first, second) => first.top - second.top);
  return (topmost!.left + topmost!.right) / 2;
}

/** Pages turned 0°, 90°, 180° and 270° with a crop box, then two with an annotation, and one with no content. */
async function createIrregularScript(): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const { context } = document;
  for (const angle of [0, 90, 180, 270]) {
    const page = document.addPage([600, 800]);
    page.drawText(`Turned ${angle}`, { x: 120, y: 600, size: 40 });
    page.setCropBox(100, 150, 450, 550);
    page.setRotation(degrees(angle));
  }
  const appearance = context.register(
    context.stream('0 0 10 10 re f', { Subtype: 'Form', BBox: [0, 0, 10, 10] }),
  );
  for (const entries of [{ AP: { N: appearance } }, { IC: [0, 0, 0] }]) {
    const page = document.addPage([600, 800]);
    page.drawText('Annotated', { x: 120, y: 600 });
    page.node.addAnnot(
      context.register(context.obj({ Subtype: 'Square', F: 4, Rect: [300, 100, 500, 300], ...entries })),
    );
  }
  document.addPage();
  document.encrypt({ ownerPassword: 'publisher', userPassword: '' });
  return document.save();
}

/** Two pages, each with an image large enough for the export to copy without reading it. */
async function createScan(): Promise<PDFDocument> {
  const document = await PDFDocument.create();
  const { context } = document;
  const dictionary = {
    Subtype: 'Image',
    Width: 400,
    Height: 500,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 8,
  };
  for (const page of [document.addPage(), document.addPage()]) {
    page.node.newXObject('Scan', context.register(context.stream(randomBytes(400 * 500), dictionary)));
  }
  return document;
}

test('a marker moved just before exporting prints in its new position', async ({ production }) => {
  const book = new BookSeeder(production.store, production.id);
  await book.addPerformers(['Mara']);
  await book.addChart({});
  const device = await production.open('Export');
  await waitForPreview(device);
  await device.goBack();
  await device.openSection('Charts');
  await device.tapButton('Chart 1');
  const { page } = device;
  await dragFinger(page, await getCenter(getMarker(page, 'Mara')), await toPagePoint(page, 3, 5));
  await expectMarkerAt(page, 'Mara', 3, 5);
  await device.goBack();
  await device.goBack();
  await device.openSection('Export');

  const sheet = (await exportPdf(device)).sheets[1]!;

  expect(getCenterX(sheet, 'P1')).toBeCloseTo(getCenterX(sheet, '3'), -1);
});

test('a stroke prints only on its own chart', async ({ production }) => {
  const book = new BookSeeder(production.store, production.id);
  const chartIds = [await book.addChart({}), await book.addChart({}), await book.addChart({})];
  const stroke = { kind: 'arrow', color: '#123456', width: 2, subjectId: null, authorId: null } as const;
  await createStrokes(production.store, production.id, [
    { ...stroke, id: createId(), chartId: chartIds[1]!, points: [0, 1, 0.5, 3, 4, 0.5] },
  ]);

  const { path } = await exportPdf(await production.open('Export'));

  const graphics = await Promise.all([2, 3, 4].map((sheetNumber) => readGraphics(path, sheetNumber)));
  // A line is darkened on paper.
  const expectedColor = '#0d253e';
  expect(graphics.map(({ strokeColors }) => strokeColors.includes(expectedColor))).toEqual([
    false,
    true,
    false,
  ]);
});

test('printed counts equal the screen’s', async ({ production }) => {
  const book = new BookSeeder(production.store, production.id);
  const chartId = await book.addChart({ countStart: 1, countEnd: 4 });
  const { sectionId, barIds } = await book.addSection('Waltz', [2, 6, 8], '');
  await book.linkChartToBar(chartId, sectionId, barIds[2]!);
  const device = await production.open('Charts');
  await device.tapButton(/^Chart 1/);
  await expect(
    device.page
      .getByText(/counts 9–16/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await device.goBack();
  await device.goBack();
  await device.openSection('Export');

  for (const content of ['Charts only', 'Score + charts']) {
    expect((await exportPdf(device, content)).sheets[1]!.text).toContain('Counts 9–16');
  }
});

test('a 500-chart export warns about time and contains all 500', async ({ production }) => {
  await addEmptyCharts(production, 500);
  const device = await production.open('Export');

  const pdf = await receivePdf(device, async () => {
    await device.tapButton('Export PDF');
    await expect(device.page.getByRole('alertdialog')).toContainText('can take a few minutes');
    await device.answerDialog('Export');
  });

  const numbers = pdf.sheets
    .slice(1)
    .map((sheet) => Number(/Picture (\d+)/.exec(findText(sheet, 'Picture').text)![1]));
  expect(numbers).toEqual(Array.from({ length: 500 }, (_, index) => index + 1));
});

test('text in any script, and markup, prints as typed', async ({ production }) => {
  const book = new BookSeeder(production.store, production.id);
  for (const title of TYPED_TEXTS) await book.addChart({ title });

  const pdf = await exportPdf(await production.open('Export'));

  expect(TYPED_TEXTS.flatMap((text) => findSheetNumbers(pdf, text))).toEqual([2, 3, 4, 5, 6, 7]);
  expect(pdf.bookmarks.slice(1).map(({ title }) => title)).toEqual(
    TYPED_TEXTS.map((text, index) => `${index + 1} · ${text}`),
  );
});

async function addBackdrop(production: TestProduction, browser: Browser): Promise<void> {
  const { buffer } = await createPlanPng(browser);
  const fileKey = await importFileBytes(production.owner.session, production.id, buffer);
  await setBackdrop(production.store, production.id, fileKey, BACKDROP_TRANSFORM);
}

test('the backdrop prints under a track’s thumbnail', async ({ production, browser }) => {
  await addBackdrop(production, browser);
  const book = new BookSeeder(production.store, production.id);
  await book.addPerformers(['Mara']);
  await book.addChart({});
  const device = await production.open();
  await device.waitUntilSynced();
  await device.openSection('Tracks');
  await device.tapButton('Export paperwork');

  const { path } = await receivePdf(device, () => device.tapButton('Export PDF'));

  expect((await readGraphics(path, 1)).imageCount).toBe(1);
});

test('the backdrop prints under each chart', async ({ production, browser }) => {
  await addBackdrop(production, browser);
  await addEmptyCharts(production, 2);
  const device = await production.open();
  await device.waitUntilSynced();
  await device.openSection('Export');

  const { path } = await exportPdf(device, '2');

  expect((await readGraphics(path, 2)).imageCount).toBe(2);
});

for (const isProtected of [false, true]) {
  test(`${isProtected ? 'a protected' : 'a'} scan keeps its images byte for byte`, async ({ production }) => {
    const scan = await createScan();
    const expectedHashes = await listImageHashes(await scan.save());
    if (isProtected) scan.encrypt({ ownerPassword: 'publisher', userPassword: '' });
    const fileKey = await importFileBytes(production.owner.session, production.id, await scan.save());
    await new BookSeeder(production.store, production.id).addScript(fileKey, 2);

    const { path } = await exportPdf(await production.open('Export'));

    expect(await listImageHashes(await readFile(path))).toEqual(expectedHashes);
  });
}

test('a protected script prints with its rotation, crop and annotations, and stays searchable', async ({
  production,
}, testInfo) => {
  const scriptPath = testInfo.outputPath('script.pdf');
  const bytes = await createIrregularScript();
  await writeFile(scriptPath, bytes);
  const book = new BookSeeder(production.store, production.id);
  await book.addScript(await importFileBytes(production.owner.session, production.id, bytes), 7);
  const pages = [1, 2, 3, 4, 5, 6];
  for (const page of pages) await book.addCue(book.getLine(page), { number: `LQ ${page}` });

  const pdf = await exportPdf(await production.open('Export'));

  expect(findSheetNumbers(pdf, /Turned|Annotated/)).toEqual(pages.map((page) => page + 1));
  for (const page of pages) {
    const { highlights, imageCount } = await readGraphics(pdf.path, page + 1);
    const printedInk = await readInk(
      pdf.path,
      page + 1,
      getScriptPageBox(highlights[0]!, book.getLine(page).rect),
    );
    expect(getMissingInkFraction(await readInk(scriptPath, page), printedInk), `page ${page}`).toBeLessThan(
      0.15,
    );
    expect(imageCount, 'only an annotation with no appearance needs an image').toBe(page === 6 ? 1 : 0);
  }
});
