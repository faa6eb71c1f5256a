import { waitForMailedCode } from '../../dev/stack/mailbox';
import { createLogin, expect, test } from '../support/fixtures';
import { resetPassword } from './resetPassword';

test('a wrong password shows its error beside the field', async ({ createAccount, openDevice }) => {
  const { login } = await createAccount();
  const device = await openDevice();

  await device.fillField('E-mail', login.email);
  await device.fillField('Password', 'wrong-password');
  await device.tapButton('Sign in');

  await expect(device.page.getByRole('alert')).toContainText('do not match');
});

test('signing up with a used address says so', async ({ createAccount, openDevice }) => {
  const { login } = await createAccount();
  const device = await openDevice();

  await device.signUp({ ...login, email: ` ${login.email.toUpperCase()} ` });

  await expect(device.page.getByRole('alert')).toContainText('already has an account');
});

test('signing in with no connection says so', async ({ openDevice }) => {
  const device = await openDevice();
  await device.setAirplaneMode(true);

  await device.fillField('E-mail', 'user@example.com');
  await device.fillField('Password', 'test-password');
  await device.tapButton('Sign in');

  await expect(device.page.getByRole('alert')).toContainText('cannot reach the server');
});

test('a mailed code resets the password and signs in', async ({ production, openDevice, urls }) => {
  const { email } = production.owner.login;
  await production.owner.sync();
  const device = await openDevice();

  await device.tapButton('Forgot your password?');
  await device.fillField('E-mail', email);
  await device.tapButton('Send code');
  await device.fillField('Six-digit code', await waitForMailedCode(urls.mailboxUrl, email, /^Reset/));
  await device.fillField('New password', 'another-password');
  await device.tapButton('Save and sign in');

  await expect(device.page.getByRole('button', { name: production.title })).toBeVisible();
});

test('an invitation appears once a new account has confirmed its address', async ({
  production,
  openDevice,
  urls,
}) => {
  const login = createLogin();
  await production.owner.sync();
  await production.owner.session.api.inviteMember(production.id, { email: login.email, role: 'viewer' });
  const device = await openDevice();
  await device.signUp(login);
  await expect(device.page.getByText('No productions yet')).toBeVisible();

  await device.tapButton('Enter code');
  await device.fillField('Six-digit code', await waitForMailedCode(urls.mailboxUrl, login.email, /^Confirm/));
  await device.tapButton('Confirm');

  await expect(device.page.getByText('Stage Manager invited you as a viewer')).toBeVisible();
});

test('the app opens its productions with no network', async ({ production }) => {
  const device = await production.open();

  await device.setAirplaneMode(true);
  await device.restart();
  await device.openProduction(production.title);

  await expect(device.page.getByTestId('sync-banner')).toContainText('Offline');
});

test('a revoked session keeps its queue, and sends it after a new sign-in', async ({ production, urls }) => {
  const device = await production.open();
  await device.setAirplaneMode(true);
  await device.tapButton('More');
  await device.tapButton('Edit details');
  await device.fillField('Venue note', 'Studio');
  await device.tapButton('Save');
  await resetPassword(production.owner, urls.mailboxUrl, 'another-password');

  await device.setAirplaneMode(false);
  await device.tapButton(/^Pending 1 change Sign in to sync/);
  await device.fillField('Password', 'another-password');
  await device.tapButton('Sign in');

  await device.waitUntilSynced();
  await expect(device.page.getByText('Studio').last()).toBeVisible();
});
