import { PDFDocument } from '@cantoo/pdf-lib';
import type { Route } from '@playwright/test';
import { BookSeeder } from '../../dev/testing/BookSeeder';
import { createId } from '../../src/domain/ids';
import { exportPdf, receivePdf } from '../support/exportPdf';
import { expect, test } from '../support/fixtures';
import { findSheetNumbers } from '../support/readPdf';
import {
  addEmptyCharts,
  addMissingBackdrop,
  holdPrintJob,
  listExportFiles,
  PRINT_SERVICE_ROUTE,
  waitForPreview,
} from './exportFixtures';

/** Answers a print job with the real printer's pages, after `editPages` has changed them. */
async function printWithFault(route: Route, editPages: (document: PDFDocument) => void): Promise<void> {
  const response = await route.fetch();
  const document = await PDFDocument.load(await response.body());
  editPages(document);
  await route.fulfill({ response, body: Buffer.from(await document.save()) });
}

test('a viewer exports in airplane mode', async ({ demo }) => {
  const device = await demo.open(undefined, { account: await demo.addMember('viewer') });
  await device.waitUntilSynced();
  await device.setAirplaneMode(true);
  await device.openSection('Export');

  expect(findSheetNumbers(await exportPdf(device), 'House out')).toEqual([3]);
});

test('blank pages that the printer adds do not shift cues to other sheets', async ({ demo }) => {
  const device = await demo.open('Export');
  await waitForPreview(device);
  const expectedPdf = await exportPdf(device);
  await device.page.route(PRINT_SERVICE_ROUTE, (route) =>
    printWithFault(route, (document) => {
      const pageCount = document.getPageCount();
      for (const index of [pageCount, pageCount - 5, 0])
        document.insertPage(index).drawRectangle({ width: 900, height: 900 });
    }),
  );

  const pdf = await exportPdf(device);

  expect(pdf.sheets.map(({ text }) => text)).toEqual(expectedPdf.sheets.map(({ text }) => text));
});

test('a printer that loses a page fails the export, which can be tried again', async ({ production }) => {
  await addEmptyCharts(production, 3);
  const device = await production.open('Export');
  await waitForPreview(device);
  await device.page.route(
    PRINT_SERVICE_ROUTE,
    (route) => printWithFault(route, (document) => document.removePage(0)),
    { times: 1 },
  );

  await device.tapButton('Export PDF');
  await expect(device.page.getByText('The PDF could not be made')).toBeVisible();

  expect((await receivePdf(device, () => device.tapButton('Try again'))).sheets).toHaveLength(4);
});

test('cancelling does not wait for the printer, and leaves no files', async ({ production }) => {
  await addEmptyCharts(production, 190);
  const device = await production.open('Export');
  const { page } = device;
  await waitForPreview(device);
  const downloadNames: string[] = [];
  page.on('download', (download) => downloadNames.push(download.suggestedFilename()));
  const { heldRoute } = await holdPrintJob(page, 1);
  await device.tapButton('Export PDF');
  await expect(page.getByRole('progressbar', { name: 'Making your PDF' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );

  await device.tapButton('Cancel');

  await expect(page.getByText('Making your PDF')).toBeHidden();
  await Promise.all([page.waitForEvent('requestfinished'), (await heldRoute).continue()]);
  await expect.poll(() => listExportFiles(page)).toEqual([]);
  expect(downloadNames).toEqual([]);
});

test('an image that is waiting for upload is named before the export starts', async ({ production }) => {
  await addEmptyCharts(production, 1);
  await addMissingBackdrop(production);
  const device = await production.open('Export');

  const pdf = await receivePdf(device, async () => {
    await device.tapButton('Export PDF');
    await expect(device.page.getByRole('alertdialog')).toContainText('the ground plan image');
    await device.answerDialog('Export');
  });

  expect(pdf.sheets).toHaveLength(2);
});

test('a script that is waiting for upload is named, and cannot be exported', async ({ production }) => {
  await new BookSeeder(production.store, production.id).addScript(createId(), 3);
  const { page } = await production.open('Export');

  await expect(page.getByText('“Rehearsal draft.pdf” is waiting for upload')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});
