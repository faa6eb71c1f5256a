import { checkScreen } from '../support/checkScreen';
import { createLogin, test } from '../support/fixtures';
import { resetPassword } from './resetPassword';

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

test('expired sign-in screens', async ({ production, urls }) => {
  const device = await production.open();
  const { page } = device;
  await resetPassword(production.owner, urls.mailboxUrl, 'another-password');
  await device.restart();
  await page.getByText('Sign in again to sync').waitFor();
  await checkScreen(page, 'productions-sign-in-expired');
  await device.openProduction(production.title);
  await checkScreen(page, 'home-sign-in-expired');
  await device.tapButton(/^Sign in to sync/);
  await checkScreen(page, 'sign-in-expired');
});
