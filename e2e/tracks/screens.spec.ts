import { createPerformers } from '../../src/database/repositories/subjects';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';

test('tracks of a production with no cast', async ({ production }) => {
  const { page } = await production.open('Tracks');
  await expect(page.getByText('No tracks yet')).toBeVisible();
  await checkScreen(page, 'tracks-empty');
});

test('tracks of the demo', async ({ demo }) => {
  const device = await demo.open('Tracks');
  await expect(device.page.getByText('Ferris')).toBeVisible();
  await checkScreen(device.page, 'tracks');
  await device.tapButton('Export paperwork');
  await checkScreen(device.page, 'tracks-export');
  await device.tapButton('Cancel');
  await device.tapButton(/^Odile/);
  await expect(device.page.getByText('Enters stage right')).toBeVisible();
  await checkScreen(device.page, 'track-performer');
  await device.goBack();
  await device.fillField('Search tracks', 'thermos');
  await device.tapButton(/^Thermos/);
  await expect(device.page.getByText('On from stage right')).toBeVisible();
  await checkScreen(device.page, 'track-prop');
});

test('tracks of 60 performers with long names, for a viewer', async ({ demo }) => {
  const performers = Array.from({ length: 50 }, (_, index) => ({
    name: `Alderman ${index + 1} of the Municipal Tramways and Omnibus Committee`,
    label: `A${index + 1}`,
    color: '#67e8f9',
  }));
  await createPerformers(demo.store, demo.id, performers);
  const device = await demo.open('Tracks', { account: await demo.addMember('viewer') });
  await expect(device.page.getByText(performers[0]!.name)).toBeVisible();
  await checkScreen(device.page, 'tracks-large-cast');
  await device.tapButton(/^Alderman 1 /);
  await expect(device.page.getByText('Not on any chart yet')).toBeVisible();
  await checkScreen(device.page, 'track-unplaced');
});
