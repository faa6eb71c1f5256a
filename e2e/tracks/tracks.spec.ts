import type { Locator, Page } from '@playwright/test';
import { commitAction } from '../../src/database/commitAction';
import { listRows } from '../../src/database/visibleRows';
import { getVisibleText } from '../script/scriptFixtures';
import { chooseOptions } from '../support/chooseOptions';
import { receivePdf } from '../support/exportPdf';
import { expect, test } from '../support/fixtures';
import { findSheetNumbers } from '../support/readPdf';

function getStep(page: Page, chartCaption: string): Locator {
  return page.getByRole('button').filter({ hasText: chartCaption });
}

test('lists an entrance with its side, position, page and cue line', async ({ demo }) => {
  const device = await demo.open('Tracks');
  await device.tapButton(/^Odile/);
  await expect(getStep(device.page, '2 · Odile clocks on')).toContainText(
    /Enters stage right.*3 stage right · 4 m upstage.*Page 2 · on “ODILE enters”/,
  );
  await expect(getStep(device.page, '4 · Straphangers')).toContainText(/counts 17–32\d+–\d+ \w+/);
});

test('folds away the charts with no move, and opens one from its row', async ({ demo }) => {
  const device = await demo.open('Tracks');
  await device.fillField('Search tracks', 'bench');
  await device.tapButton(/^Bench/);
  const foldedRow = device.page.getByRole('button', { name: 'No move for 4 charts' });
  await expect(foldedRow).toBeVisible();
  await expect(getStep(device.page, '3 · The queue')).toHaveCount(0);
  await foldedRow.tap();
  await getStep(device.page, '3 · The queue').tap();
  await expect(getVisibleText(device.page, /^Chart 3 of 9/)).toBeVisible();
});

test('follows a change that a collaborator makes to a chart', async ({ demo }) => {
  const device = await demo.open('Tracks');
  await device.tapButton(/^Odile/);
  const [chart] = await listRows(demo.store, 'chart', demo.id, { title: 'Odile clocks on' });
  const [performer] = await listRows(demo.store, 'performer', demo.id, { name: 'Odile' });
  const [placement] = await listRows(demo.store, 'placement', demo.id, {
    chartId: chart!.id,
    subjectId: performer!.id,
  });
  await commitAction(demo.store, {
    productionId: demo.id,
    changes: [{ entity: 'placement', id: placement!.id, op: 'update', fields: { x: 2.25 } }],
  });
  await demo.owner.sync();
  await expect(getStep(device.page, '2 · Odile clocks on')).toContainText('2¼ stage left');
});

test('starts each performer on a new sheet, for a viewer who is offline', async ({ demo }) => {
  const device = await demo.open(undefined, { account: await demo.addMember('viewer') });
  await device.waitUntilSynced();
  await device.setAirplaneMode(true);
  await device.openSection('Tracks');
  await device.tapButton('Export paperwork');
  const pdf = await receivePdf(device, () => device.tapButton('Export PDF'));
  expect(new Set(pdf.bookmarks.map(({ sheetNumber }) => sheetNumber)).size).toBe(10);
  const { sheetNumber } = pdf.bookmarks.find(({ title }) => title === 'Odile')!;
  expect(findSheetNumbers(pdf, 'ODILE enters')).toEqual([sheetNumber]);
});

test('exports the scenery and props by scene', async ({ demo }) => {
  const device = await demo.open('Tracks');
  await device.tapButton('Export paperwork');
  await chooseOptions(device, 'Run sheet');
  const pdf = await receivePdf(device, () => device.tapButton('Export PDF'));
  expect(pdf.sheets.map(({ text }) => text).join(' ')).toMatch(
    /The terminus.*Bench Preset on stage.*The power cut.*Cake box On from stage left.*Chapel Hill.*Thermos Carried round/,
  );
});

test('exports one track from its own screen', async ({ demo }) => {
  const device = await demo.open('Tracks');
  await device.tapButton(/^Ferris/);
  await device.tapButton('Export this track');
  const pdf = await receivePdf(device, () => device.tapButton('Export PDF'));
  expect(pdf.bookmarks.map(({ title }) => title)).toEqual(['Ferris']);
});
