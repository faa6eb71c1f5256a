import type { Route } from '@playwright/test';
import { createProduction } from '../../src/database/repositories/productions';
import { checkScreen } from '../support/checkScreen';
import { test } from '../support/fixtures';
import { createConflict, editVenueNote } from './conflict';

const MIN_PULL_PAGE_BYTES = 16_384;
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
  await editVenueNote(device, 'Courtyard');
  await checkScreen(page, 'home-pending');
  await device.tapButton('More');
  await checkScreen(page, 'home-menu');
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

test('first pull screens', async ({ demo, openDevice }) => {
  await demo.owner.sync();
  const device = await openDevice();
  const { page } = device;
  const pullRoutes: Route[] = [];
  await page.route(
    ({ pathname }) => pathname === '/sync',
    (route) => void pullRoutes.push(route),
  );
  await device.signIn(demo.owner.login);
  await page.getByRole('progressbar').waitFor();
  await checkScreen(page, 'productions-loading');

  // Only one small page is answered, so the pull stays in progress.
  const route = pullRoutes.at(-1)!;
  const url = new URL(route.request().url());
  url.searchParams.set('maxBytes', String(MIN_PULL_PAGE_BYTES));
  await route.continue({ url: url.href });
  await page.getByText(/^Downloading/).waitFor();
  await checkScreen(page, 'productions-downloading');
  await device.openProduction(demo.title);
  await page.getByText('This book is still arriving').waitFor();
  await checkScreen(page, 'home-downloading');
});

test('error boundary screen', async ({ production }) => {
  const device = await production.open();
  const { page } = device;
  // SQLite runs in a worker, so every read fails from here on.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('disk I/O error');
    };
  });
  await device.openSection('Cast & objects');
  await page.getByText('Something went wrong').waitFor();
  await checkScreen(page, 'screen-error');
});
