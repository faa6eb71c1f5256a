import { checkScreen } from '../support/checkScreen';
import { createLogin, test } from '../support/fixtures';
import { resetPassword } from './resetPassword';

test('sign-in screens', async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await checkScreen(page, 'sign-in');
  await device.fillField('E-mail', createLogin().email);
  await device.fillField('Password', 'wrong-password');
  await device.tapButton('Sign in');
  await page.getByRole('alert').waitFor();
  await checkScreen(page, 'sign-in-refused');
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

test('offline sign-in screen', async ({ openDevice }) => {
  const device = await openDevice();
  await device.setAirplaneMode(true);
  await device.signUp(createLogin());
  await device.page.getByRole('alert').waitFor();
  await checkScreen(device.page, 'sign-up-offline');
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
  await device.tapButton('Send a new code');
  await page.getByRole('status').waitFor();
  await checkScreen(page, 'account-confirm-email-toast');
  await device.tapButton('Cancel');
  await device.tapButton('Delete account');
  await checkScreen(page, 'account-delete');
});

test('account screens of an owner with collaborators', async ({ production }) => {
  await production.addMember('editor');
  const device = await production.open();
  const { page } = device;
  await device.goBack();
  await device.openTab('Account');
  await device.tapButton('Delete account');
  await page.getByRole('dialog').getByRole('button', { name: production.title }).waitFor();
  await checkScreen(page, 'account-delete-blocked');
  await device.tapButton('Close');
  await device.setAirplaneMode(true);
  await device.tapButton(/^Name/);
  await device.fillField('Your name', 'Deputy Stage Manager');
  await device.tapButton('Save');
  await page.getByRole('alert').waitFor();
  await checkScreen(page, 'account-name-offline');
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
