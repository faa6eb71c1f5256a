import { createProduction } from '../../src/database/repositories/productions';
import { checkScreen } from '../support/checkScreen';
import { test } from '../support/fixtures';
import { createConflict } from './conflict';

const LONG_TITLE =
  'The Most Excellent and Lamentable Tragedy of Romeo and Juliet, as It Hath Been Sundry Times Publicly Acted';

test('productions screens', async ({ demo, production }) => {
  await createProduction(demo.store, { title: LONG_TITLE, venueNote: 'Courtyard, then on tour', unit: 'ft' });
  await production.owner.sync();
  await production.owner.session.api.inviteMember(production.id, {
    email: demo.owner.login.email,
    role: 'editor',
  });
  const device = await demo.open();
  const { page } = device;
  await device.waitUntilSynced();
  await checkScreen(page, 'home');
  await device.goBack();
  await checkScreen(page, 'productions');
  await device.tapButton('New production');
  await checkScreen(page, 'productions-form');
  await device.tapButton('Cancel');
  await device.setAirplaneMode(true);
  await checkScreen(page, 'productions-offline');
  await device.openProduction(LONG_TITLE);
  await checkScreen(page, 'home-empty-offline');
});

test('conflict screens', async ({ production }) => {
  const device = await production.open();
  const { page } = device;
  await createConflict(production, device, 'Rehearsal room 2');
  await checkScreen(page, 'home-conflict');
  await device.tapButton(/^Conflict/);
  await checkScreen(page, 'not-saved');
  await device.tapButton('Dismiss');
  await checkScreen(page, 'not-saved-empty');
});
