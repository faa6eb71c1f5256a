import { createTestScore } from '../../dev/testing/scoreFixtures';
import { insertChart } from '../../src/database/repositories/charts';
import { listScoreLinks } from '../../src/database/repositories/scoreLinks';
import { expect, test } from '../support/fixtures';
import { ABOVE_KEYBOARD, expectSynced, getCell, openScore } from './scorePage';

test('performers and counts stay pinned while the grid scrolls', async ({ production }) => {
  await createTestScore(production.store, production.id, { performerCount: 50, barCount: 200 });
  const { page } = await openScore(production);
  await page.getByTestId('rowScroller').evaluate((element) => (element.scrollTop = 39 * 48));
  await page.getByTestId('countScroller').evaluate((element) => (element.scrollLeft = 1200 * 72));

  await expect(getCell(page, 'Dancer 40', 151, 1)).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Select this bar for Dancer 40' })).toBeInViewport();
  await expect(page.getByText('1201', { exact: true })).toBeInViewport();
});

test('the grid is narrowed to chosen performers', async ({ production }) => {
  await createTestScore(production.store, production.id);
  const device = await openScore(production);
  await device.tapButton('Performers');
  await device.page.getByRole('checkbox', { name: 'Dancer 2' }).tap();
  await device.tapButton('Show 2 performers');
  await expect(device.page.getByRole('button', { name: /^Select this bar for Dancer/ })).toHaveText([
    'D1',
    'D3',
  ]);
});

test('a viewer reads a move and has no editing controls', async ({ production }) => {
  const score = await createTestScore(production.store, production.id);
  await score.writeMove(score.performerIds, 2, 2, 'Grand jeté');
  const { page } = await openScore(production, { account: await production.addMember('viewer') });
  await getCell(page, 'Dancer 1', 1, 2).tap();

  await expect(page.getByTestId('selectedMove')).toHaveText('Grand jeté');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(
    page.getByRole('button', { name: /^(Undo|Add bar|Paste|Clear|Options for bar 1)$/ }),
  ).toHaveCount(0);
});

test('a linked chart opens from its counts and leads back to them', async ({ production }) => {
  await createTestScore(production.store, production.id);
  await insertChart(production.store, production.id, 'end', { title: 'Diagonal' });
  const device = await openScore(production);
  const { page } = device;
  await device.tapButton('Bar 2');
  await device.tapButton('Select this bar for Dancer 1');
  await device.tapButton('Chart');
  await device.tapButton('1 · Diagonal');
  await device.tapButton('Open 1 · Diagonal');
  await expect(page.getByText(/Chart 1 of 1 · counts 9–16/)).toBeVisible();

  await device.tapButton(/Bar 2/);
  await expect(getCell(page, 'Dancer 1', 2, 1)).toBeInViewport();
  await expect(page.getByText('count 9', { exact: true })).toBeVisible();
});

test('the chart picker stays open while its keyboard covers the tools', async ({ production }) => {
  await createTestScore(production.store, production.id);
  const device = await openScore(production);
  await device.tapButton('Select this bar for Dancer 1');
  await device.tapButton('Chart');
  await device.page.setViewportSize(ABOVE_KEYBOARD);
  await expect(device.page.locator('[aria-label="Copy"]')).toHaveCount(0);
  await expect(device.page.getByRole('heading', { name: 'Link a chart' })).toBeVisible();
});

test('a chart is unlinked', async ({ demo }) => {
  const linkCount = (await listScoreLinks(demo.store, demo.id)).length;
  const device = await openScore(demo, {}, 'Mind the Step');
  await device.tapButton('Select this bar for Lyrics');
  await device.tapButton('Chart');
  await device.tapButton('Unlink');
  await expectSynced(demo, async () => (await listScoreLinks(demo.store, demo.id)).length, linkCount - 1);
});

test('count along runs to the last count while the linked charts play', async ({ demo }) => {
  const device = await openScore(demo, {}, 'Mind the Step');
  const { page } = device;
  await device.tapButton('Count along');
  await device.fillField('Counts a minute', '300');
  const marker = page.getByRole('img').getByText('OD', { exact: true });
  const initialBox = await marker.boundingBox();
  await device.tapButton('Play');

  await expect(page.getByTestId('playingPosition')).toHaveText('Bar 4, count 8 · count 32');
  await expect(page.getByTestId('playingCount')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  expect(await marker.boundingBox()).not.toEqual(initialBox);
});

test('taps on the beat set the tempo', async ({ production }) => {
  await createTestScore(production.store, production.id);
  const device = await openScore(production);
  await device.tapButton('Count along');
  const startTime = Date.now();
  for (const elapsedMs of [0, 750, 1500]) {
    await device.page.clock.setFixedTime(startTime + elapsedMs);
    await device.tapButton('Tap the tempo');
  }
  await expect(device.page.getByRole('textbox', { name: 'Counts a minute' })).toHaveValue('80');
});
