import { createLogin, expect, test } from '../support/fixtures';

test('a new account creates its first production and owns it', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await device.signUp(createLogin());
  await expect(page.getByText('No productions yet')).toBeVisible();

  await device.createProduction('Spring Musical');

  await expect(page.getByRole('button', { name: 'Spring Musical' })).toContainText('Owner');
});
