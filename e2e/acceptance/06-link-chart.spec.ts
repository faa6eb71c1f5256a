import { insertChart } from '../../src/database/repositories/charts';
import { getVisibleText, goToPage, seedScript, tapPhrase } from '../script/scriptFixtures';
import { expect, test } from '../support/fixtures';

test('a linked chart shows beside its cue in the calling script, and opens on a tap', async ({
  production,
}) => {
  const script = await seedScript(production);
  await script.addCue(3, 'clean.', 'LQ 5');
  await insertChart(production.store, production.id, 'end');
  await insertChart(production.store, production.id, 'end');
  const device = await production.open('Script');
  const { page } = device;

  await goToPage(device, 3);
  await tapPhrase(page, script, 3, 'clean.');
  await device.tapButton('Chart');
  await device.tapButton(/^Chart 2/);
  await device.goBack();
  await device.openSection('Calling script');

  const thumbnail = page
    .getByTestId('calling-entry-cue')
    .filter({ hasText: 'LQ 5' })
    .getByRole('button', { name: 'Open chart 2' });
  await expect(thumbnail.locator('svg').first()).toBeVisible();
  await thumbnail.tap();
  await expect(getVisibleText(page, /Chart 2 of 2/)).toBeVisible();
});
