import { addScriptFile } from '../../src/database/repositories/scriptFiles';
import { createId } from '../../src/domain/ids';
import { getVisibleText } from '../script/scriptFixtures';
import { expect, test } from '../support/fixtures';
import { seedIssues } from './seedIssues';

test('leads to the script while there is nothing to check', async ({ production }) => {
  const device = await production.open('Pre-show check');
  await device.tapButton('Open the script');
  await expect(device.page.getByText('No script yet')).toBeVisible();
});

test('leads from the prop that changes sides to the chart where it does', async ({ demo }) => {
  const device = await demo.open('Pre-show check');
  await device.tapButton(/Thermos changes sides/);
  await expect(getVisibleText(device.page, /^Chart 8 of 9/)).toBeVisible();
});

test('drops a duplicate once it is renumbered, and lists the edit while it is pending', async ({
  production,
}) => {
  await seedIssues(production);
  const device = await production.open();
  await device.waitUntilSynced();
  await device.setAirplaneMode(true);
  await device.openSection('Pre-show check');
  await device.tapButton(/SQ 1 is used 2 times/);
  await device.fillField('Number', 'SQ 2');
  await device.tapButton('Save');
  await device.goBack();
  await expect(device.page.getByText('1 change is only on this device')).toBeVisible();
  await expect(device.page.getByText('SQ 1 is used 2 times')).toHaveCount(0);
});

test('leads from each issue to its fix', async ({ production }) => {
  await seedIssues(production);
  const device = await production.open('Pre-show check');
  const { page } = device;
  await device.tapButton(/2 cues are not on their words yet/);
  await expect(page.getByText('Tap its word · 1 of 2')).toBeVisible();
  await device.goBack();
  await device.tapButton(/The standby for LQ 1 comes after its go/);
  await expect(page.getByRole('button', { name: /^Standby LQ 1/ })).toBeInViewport();
  await device.goBack();
  await device.tapButton(/Ferris and Odile/);
  await expect(getVisibleText(page, /^Chart 1 of 2/)).toBeVisible();
  await device.goBack();
  await device.tapButton(/LQ 90 comes before LQ 2/);
  await expect(page.getByRole('textbox', { name: 'Number', exact: true })).toHaveValue('LQ 90');
});

test('lists a script that has not reached this device', async ({ production }) => {
  const scriptFile = { fileKey: createId(), fileName: 'Draft.pdf', pageCount: 1, pageLabels: null };
  await addScriptFile(production.store, production.id, scriptFile);
  const { page } = await production.open('Pre-show check');
  await expect(page.getByText('1 file has not been downloaded')).toBeVisible();
});
