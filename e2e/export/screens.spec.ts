import { BookSeeder } from '../../dev/testing/BookSeeder';
import { createId } from '../../src/domain/ids';
import { checkScreen } from '../support/checkScreen';
import { chooseOptions } from '../support/chooseOptions';
import { expect, test } from '../support/fixtures';
import { addEmptyCharts, addMissingBackdrop, holdPrintJob, waitForPreview } from './exportFixtures';

test('export options', async ({ demo }) => {
  const device = await demo.open('Export');
  const states = {
    script: [],
    facing: ['Facing pages'],
    charts: ['Charts only', '4'],
    score: ['Score + charts'],
  };
  for (const [name, labels] of Object.entries(states)) {
    await chooseOptions(device, ...labels);
    await waitForPreview(device);
    await checkScreen(device.page, `export-${name}`);
  }

  await device.fillField('Sections', '1, 9');
  await expect(device.page.getByText('There is no “9”')).toBeVisible();
  await checkScreen(device.page, 'export-invalid-range');
});

test('export progress, failure and result', async ({ production }) => {
  await addEmptyCharts(production, 120);
  const device = await production.open('Export');
  const { page } = device;
  await waitForPreview(device);
  const { heldRoute } = await holdPrintJob(page, 1);

  await device.tapButton('Export PDF');
  const route = await heldRoute;
  await checkScreen(page, 'export-printing');

  await route.abort();
  await page.getByText('The PDF could not be made').waitFor();
  await checkScreen(page, 'export-failed');

  await device.receiveSharedFile(() => device.tapButton('Try again'));
  await checkScreen(page, 'export-finished');
});

test('export with files waiting for upload, and with nothing to print', async ({ production }) => {
  await new BookSeeder(production.store, production.id).addScript(createId(), 3);
  await addEmptyCharts(production, 2);
  await addMissingBackdrop(production);
  const device = await production.open('Export');
  await checkScreen(device.page, 'export-script-waiting');

  await chooseOptions(device, 'Charts only');
  await waitForPreview(device);
  await checkScreen(device.page, 'export-image-waiting');

  await chooseOptions(device, 'Score + charts');
  await checkScreen(device.page, 'export-empty');
});
