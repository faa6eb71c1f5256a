import { createPerformers, createSetItem } from '../../src/database/repositories/subjects';
import { buildNewPerformers } from '../../src/domain/cast/castList';
import { createId } from '../../src/domain/ids';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { createPlanPng } from '../support/testImages';

const LONG_NAME = 'Admiral Sir Archibald Featherstonehaugh-Cholmondeley, understudy to the Harbour Master';

test('an empty cast and its forms', async ({ production }) => {
  const device = await production.open('Cast & objects');
  const { page } = device;
  await checkScreen(page, 'cast-empty');

  await device.tapButton('Add performer');
  await device.fillField('Name', 'Mara Lind');
  await checkScreen(page, 'cast-performer-form');
  await device.tapButton('Save');

  await device.tapButton('Paste a list');
  await device.fillField('Names', '1. Mara Lind\n2. Tobias\tJo Lee\n3. The Mayor\n4. Dancer 1\n5. Dancer 2');
  await checkScreen(page, 'cast-paste');
});

test('a filled cast, a deletion and a refused upload', async ({ browser, demo }) => {
  await createSetItem(demo.store, demo.id, {
    kind: 'scenery',
    name: 'Jetty',
    imageKey: createId(),
    width: 4,
    depth: 1.5,
  });
  const device = await demo.open('Cast & objects');
  const { page } = device;
  await checkScreen(page, 'cast-filled');

  await page
    .getByRole('button', { name: /In \d+ charts/ })
    .first()
    .tap();
  await device.tapButton('Delete');
  await checkScreen(page, 'cast-delete');
  await device.answerDialog('Cancel');
  await device.tapButton('Cancel');

  await page.route('**/files', (route) =>
    route.fulfill({
      status: 409,
      headers: { 'access-control-allow-origin': '*' },
      json: { code: 'storage_quota_exceeded', message: 'quota exceeded' },
    }),
  );
  await page.getByRole('radio', { name: 'Scenery' }).tap();
  await device.tapButton('Add scenery');
  await device.fillField('Name', 'Bandstand');
  await device.pickFile(() => device.tapButton('Choose photo'), await createPlanPng(browser));
  await page.getByRole('button', { name: 'Remove picture' }).waitFor();
  await device.tapButton('Save');
  await expect(page.getByRole('button', { name: /^Bandstand/ })).toContainText('storage is full');
  await checkScreen(page, 'cast-scenery');

  await device.tapButton(/^Bandstand/);
  await checkScreen(page, 'cast-scenery-form');
});

test('a viewer of 60 performers', async ({ production }) => {
  const names = [LONG_NAME, ...Array.from({ length: 59 }, (_, index) => `Dancer ${index + 1}`)];
  await createPerformers(production.store, production.id, buildNewPerformers(names, []));
  const { page } = await production.open('Cast & objects', { account: await production.addMember('viewer') });

  await expect(page.getByText('60 performers · View only')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add performer' })).toBeHidden();
  await checkScreen(page, 'cast-read-only');
  await page.getByRole('textbox', { name: 'Search' }).fill('Hamlet');
  await checkScreen(page, 'cast-no-matches');
});
