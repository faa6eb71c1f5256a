import { checkScreen } from '../support/checkScreen';
import { createLogin, test } from '../support/fixtures';

test('sign-in screens', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await checkScreen(page, 'sign-in');
  await device.tapButton('Forgot your password?');
  await device.fillField('E-mail', 'user@example.com');
  await checkScreen(page, 'reset-password');
  await device.tapButton('Send code');
  await page.getByRole('textbox', { name: 'Six-digit code' }).waitFor();
  await checkScreen(page, 'reset-password-code');
  await device.goBack();
  await device.signUp({ displayName: '', email: 'user', password: 'short' });
  await checkScreen(page, 'sign-up-errors');
});

test('account screens', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await device.signUp(createLogin());
  await page.getByText('No productions yet').waitFor();
  await checkScreen(page, 'productions-empty');
  await device.openTab('Account');
  await checkScreen(page, 'account');
  await device.tapButton('Enter code');
  await checkScreen(page, 'account-confirm-email');
  await device.tapButton('Cancel');
  await device.tapButton('Delete account');
  await checkScreen(page, 'account-delete');
});
