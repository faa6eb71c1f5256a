import type { Locator } from '@playwright/test';
import { typesetScript } from '../../dev/demo/typesetScript';
import { waitForMailedCode } from '../../dev/stack/mailbox';
import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { updateCue } from '../../src/database/repositories/cues';
import { expect, test, type TestProduction } from '../support/fixtures';
import { getFlag, getPageImage, getVisibleText, goToPage, seedScript } from './scriptFixtures';

async function openShowMode(production: TestProduction): Promise<PreviewDevice> {
  const device = await production.open('Calling script');
  await device.tapButton('Show mode');
  return device;
}

async function jumpToCue(device: PreviewDevice, number: string): Promise<void> {
  await device.tapButton('Jump to cue');
  await device.fillField('Cue number', number);
  await device.tapButton('Jump');
}

/** Sixty pages with a cue each: more than the list reads at once. */
async function openLongScript(production: TestProduction): Promise<PreviewDevice> {
  const pages = Array.from({ length: 60 }, (_, index) => `PIM: Here page ${index + 1} begins.`);
  const script = await seedScript(production, null, await typesetScript(pages.join('\n---\n')));
  for (let page = 1; page <= pages.length; page++) await script.addCue(page, 'begins.', `LQ ${page}`);
  return production.open('Calling script');
}

function getListedCue({ page }: PreviewDevice, number: string): Locator {
  return page.getByTestId('calling-list').getByText(number, { exact: true });
}

test('the filter hides other cue types in the margin and the list', async ({ demo }) => {
  const device = await demo.open('Calling script');
  const { page } = device;
  await goToPage(device, 2);

  await page.getByRole('checkbox', { name: 'Sound' }).tap();

  await expect(getFlag(page, 'SQ 1')).toBeVisible();
  await expect(page.getByText('LQ 1', { exact: true })).toHaveCount(0);
});

test('the list follows the page, and a row leads to its cue', async ({ demo }) => {
  const device = await demo.open('Calling script');
  const { page } = device;
  await device.tapButton('Show more of the cue list');
  await goToPage(device, 9);
  await expect(page.getByText('Ticket drop')).toBeInViewport();

  await device.tapButton(/Windows, one by one/);

  await expect(getFlag(page, 'LQ 11')).toBeInViewport();
});

test('the list follows the page through a long script', async ({ production }) => {
  const device = await openLongScript(production);

  await goToPage(device, 40);

  await expect(getListedCue(device, 'LQ 40')).toBeInViewport();
});

test('the list of a long script scrolls back to the first cue', async ({ production }) => {
  const device = await openLongScript(production);
  await goToPage(device, 40);
  await getListedCue(device, 'LQ 40').hover();

  await expect(async () => {
    await device.page.mouse.wheel(0, -2000);
    expect(await getListedCue(device, 'LQ 1').count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('Next calls cues on one word together and passes over an auto-follow', async ({ production }) => {
  const script = await seedScript(production);
  await script.addCue(2, 'Rain', 'LQ 1');
  await script.addCue(2, 'Rain', 'SQ 1', { type: 'sound' });
  await script.addCue(2, 'thermos', 'LQ 2', { isAutoFollow: true });
  const lastCueId = await script.addCue(9, 'confetti', 'LQ 3');
  const device = await openShowMode(production);
  const nextCall = device.page.getByTestId('next-call');
  await expect(nextCall).toContainText(/LQ 1.*SQ 1/);

  await device.tapButton('Next cue');

  await expect(nextCall).toContainText('LQ 3');
  await expect(device.page.getByTestId(`highlight-${lastCueId}`)).toBeInViewport();
});

test('an unknown cue number says so and stays put', async ({ demo }) => {
  const device = await openShowMode(demo);

  await jumpToCue(device, 'LQ 99');

  await expect(device.page.getByRole('alert')).toContainText('There is no cue LQ 99.');
  await expect(device.page.getByTestId('next-call')).toContainText('LQ 1on');
});

test('the position and the dimming survive a restart with no network', async ({ demo }) => {
  const device = await openShowMode(demo);
  const { page } = device;
  await expect(getPageImage(page, 2)).toBeVisible();
  await device.setAirplaneMode(true);
  await device.tapButton(/Change brightness/);
  await jumpToCue(device, 'lx9');
  await expect(getPageImage(page, 7)).toBeInViewport();

  await device.restart();
  await device.openProduction(demo.title);
  await device.openSection('Calling script');
  await device.tapButton('Show mode');

  await expect(page.getByTestId('next-call')).toContainText('LQ 9');
  await expect(getPageImage(page, 7)).toBeInViewport();
  await expect(page.getByTestId('show-dimmer')).toHaveCSS('opacity', '0.25');
});

test('synced cues and a new draft do not move the page', async ({ production }) => {
  const script = await seedScript(production);
  const cueId = await script.addCue(9, 'confetti', 'LQ 50');
  const device = await openShowMode(production);
  const highlight = device.page.getByTestId(`highlight-${cueId}`);
  await expect(getPageImage(device.page, 9)).toBeInViewport();
  const { y } = (await highlight.boundingBox())!;

  // Enough flags to make an earlier page taller.
  for (let number = 1; number <= 30; number++) await script.addCue(2, 'Rain', `LQ ${number}`);
  await seedScript(production);
  await production.owner.sync();
  await updateCue(production.store, production.id, cueId, { text: 'Synced last' });
  await production.owner.sync();

  await expect(device.page.getByTestId('next-call')).toContainText('Synced last');
  await expect(getVisibleText(device.page, 'Cue 2 of 2')).toBeVisible();
  expect((await highlight.boundingBox())!.y).toBeCloseTo(y, -0.5);
});

test('an expired sign-in leaves show mode on its cue', async ({ demo, urls }) => {
  const { login, sessionManager } = demo.owner;
  const device = await openShowMode(demo);
  await jumpToCue(device, 'LQ 9');
  await expect(getPageImage(device.page, 7)).toBeInViewport();
  await device.setAirplaneMode(true);
  await sessionManager.requestPasswordReset(login.email);
  const code = await waitForMailedCode(urls.mailboxUrl, login.email, /^Reset/);
  await sessionManager.confirmPasswordReset({ email: login.email, code, password: 'another-password' });

  await device.setAirplaneMode(false);
  await device.page.getByText('Sign in to sync').first().waitFor({ state: 'attached' });

  await expect(device.page.getByTestId('next-call')).toContainText('LQ 9');
  await expect(getPageImage(device.page, 7)).toBeInViewport();
});
