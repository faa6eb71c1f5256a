import { getBackdrop } from '../ground-plan/planCanvas';
import { expect, test } from '../support/fixtures';
import { createPlanPng } from '../support/testImages';

test('an imported PNG plan and an edited stage size survive a restart', async ({ browser, production }) => {
  const device = await production.open('Ground plan');
  const { page } = device;
  await device.pickFile(() => device.tapButton('Choose photo'), await createPlanPng(browser));
  await expect(getBackdrop(page)).toHaveJSProperty('naturalWidth', 1000);
  await device.tapButton('Stage size');
  await device.fillField('Width', '12');
  await device.fillField('Depth', '9,5');
  await device.tapButton('Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await device.restart();
  await device.openProduction(production.title);
  await device.openSection('Ground plan');

  await expect(getBackdrop(page)).toHaveJSProperty('naturalWidth', 1000);
  await expect(page.getByText('12 × 9.5 m').filter({ visible: true })).toBeVisible();
});
