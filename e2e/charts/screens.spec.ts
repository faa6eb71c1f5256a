import { importFileBytes } from '../../dev/testing/importFileBytes';
import { insertChart, updateChart } from '../../src/database/repositories/charts';
import { setBackdrop } from '../../src/database/repositories/groundPlan';
import { updateSetItem } from '../../src/database/repositories/subjects';
import { listRows } from '../../src/database/visibleRows';
import { createId } from '../../src/domain/ids';
import { checkScreen } from '../support/checkScreen';
import { Finger } from '../support/Finger';
import { expect, test } from '../support/fixtures';
import { chooseTool, dragFinger } from '../support/stageInput';
import { createPlanPng } from '../support/testImages';
import {
  getCanvas,
  getCenter,
  getMarker,
  openChart,
  seedChart,
  tapStage,
  toPagePoint,
} from './chartFixtures';

test('a production with no charts', async ({ production }) => {
  const device = await production.open('Charts');
  await checkScreen(device.page, 'charts-empty');
  await device.tapButton('Add the first chart');
  await getCanvas(device.page).waitFor();
  await checkScreen(device.page, 'chart-editor-no-cast');

  await device.tapButton('Title');
  await device.fillField('From count', '16');
  await device.fillField('To count', '9');
  await device.tapButton('Save');
  await expect(device.page.getByText('The last count cannot come before the first.')).toBeVisible();
  await checkScreen(device.page, 'chart-details-error');
});

test('the index', async ({ demo }) => {
  const device = await demo.open('Charts');
  await checkScreen(device.page, 'charts');
  await device.tapButton('Options for 3 · The queue');
  await checkScreen(device.page, 'charts-menu');
  await device.tapButton('Move to…');
  await checkScreen(device.page, 'chart-picker');
  await device.tapButton('Close');
  await device.fillField('Search charts', 'tango');
  await expect(device.page.getByText('No matching charts')).toBeVisible();
  await checkScreen(device.page, 'charts-no-match');
});

test('the editor', async ({ demo }) => {
  const device = await openChart(demo, '5 · Pim and the cake');
  const { page } = device;
  const marker = await getCenter(getMarker(page, 'Odile'));
  await page.touchscreen.tap(marker.x, marker.y);
  await checkScreen(page, 'chart-editor');
  await device.tapButton('Arrange and more');
  await checkScreen(page, 'chart-arrange-one');
  await device.tapButton('Close');
  await device.tapButton('Nudge and turn');
  await checkScreen(page, 'chart-editor-adjust');
  await device.tapButton('View options');
  await page.getByRole('switch', { name: 'Performer’s view' }).tap();
  await checkScreen(page, 'chart-view-options');
  await device.tapButton('Close');
  await chooseTool(page, 'Draw');
  await checkScreen(page, 'chart-editor-draw');
  await chooseTool(page, 'Erase');
  await checkScreen(page, 'chart-editor-erase');
  await device.tapButton('More');
  await device.tapButton('Share as image');
  await checkScreen(page, 'chart-share');
  await device.tapButton('Cancel');
  await chooseTool(page, 'Play');
  await page.getByRole('slider').tap();
  await checkScreen(page, 'chart-playback');
});

test('a cast of 60 under a long title', async ({ production }) => {
  const { chartId } = await seedChart(
    production,
    Object.fromEntries(Array.from({ length: 60 }, (_, index) => [`Dancer ${index + 1}`, null])),
  );
  const title = 'The whole company floods the square for the second reprise of the harvest waltz';
  await updateChart(production.store, production.id, chartId, { title, countStart: 129, countEnd: 144 });
  await insertChart(production.store, production.id, 'end');
  const device = await openChart(production, `1 · ${title}`);
  const { page } = device;
  await checkScreen(page, 'chart-editor-unplaced');
  await device.tapButton('Place all');
  await expect(getCanvas(page).getByRole('img')).toHaveCount(60);
  await dragFinger(page, await toPagePoint(page, -5.2, -0.5), await toPagePoint(page, 5, 3));
  await checkScreen(page, 'chart-editor-60');
  await device.tapButton('Select from a list');
  await checkScreen(page, 'chart-select-list');
  await device.tapButton('Close');
  await device.tapButton('Arrange and more');
  await checkScreen(page, 'chart-arrange');
  await device.tapButton('Apply to following charts');
  await checkScreen(page, 'chart-apply');
});

test('a backdrop and a scenery picture, zoomed in', async ({ demo, browser }) => {
  const { store, id, owner } = demo;
  const fileKey = await importFileBytes(owner.session, id, (await createPlanPng(browser)).buffer);
  await setBackdrop(store, id, fileKey, { x: 0, y: 4, width: 10, height: 7, rotation: 0 });
  const [bench] = await listRows(store, 'setItem', id, { name: 'Bench' });
  await updateSetItem(store, id, bench!.id, { imageKey: fileKey, depth: 1.2 });
  const device = await openChart(demo, '4 · Straphangers');
  const { page } = device;
  await expect(getCanvas(page).locator('img')).toHaveCount(2);
  await tapStage(page, 0, 5.8);
  await checkScreen(page, 'chart-editor-backdrop');

  const finger = await Finger.attach(page);
  await finger.press(await toPagePoint(page, -1, 5), await toPagePoint(page, 1, 5));
  await finger.moveTo(await toPagePoint(page, -2, 5), await toPagePoint(page, 2, 5));
  await finger.lift();
  await checkScreen(page, 'chart-editor-zoomed');
  await device.tapButton('View options');
  await page.getByRole('switch', { name: 'Zoom and pan buttons' }).tap();
  await device.tapButton('Close');
  await checkScreen(page, 'chart-editor-zoom-buttons');
});

test('a viewer, while the backdrop waits for upload', async ({ demo }) => {
  await setBackdrop(demo.store, demo.id, createId(), { x: 0, y: 4, width: 10, height: 8, rotation: 0 });
  const device = await demo.open('Charts', { account: await demo.addMember('viewer') });
  await checkScreen(device.page, 'charts-read-only');
  await device.tapButton('2 · Odile clocks on');
  await expect(getCanvas(device.page).getByText('Waiting for upload')).toBeVisible();
  await checkScreen(device.page, 'chart-editor-read-only');
});
