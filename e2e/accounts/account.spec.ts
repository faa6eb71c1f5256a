import { expect, test } from '../support/fixtures';

test('a new display name shows on the account', async ({ createAccount, openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.openTab('Account');

  await device.tapButton(/^Name/);
  await device.fillField('Your name', 'Deputy Stage Manager');
  await device.tapButton('Save');

  await expect(device.page.getByRole('button', { name: 'Name Deputy Stage Manager' })).toBeVisible();
});

test('signing out warns of pending changes', async ({ createAccount, openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.setAirplaneMode(true);
  await device.createProduction('Spring Musical');
  await device.openTab('Account');

  await device.tapButton('Sign out');

  await expect(device.page.getByRole('alertdialog')).toContainText('1 change has not synced');
});

test('the next account on a device sees nothing of the previous one', async ({
  production,
  createAccount,
}) => {
  const device = await production.open();
  await device.goBack();
  await device.openTab('Account');
  await device.tapButton('Sign out');
  await device.answerDialog('Sign out');

  await device.signIn((await createAccount()).login);

  await expect(device.page.getByText('No productions yet')).toBeVisible();
});

test('deleting an account first asks for its shared productions', async ({ production, openDevice }) => {
  await production.addMember('editor');
  const device = await openDevice(production.owner);
  await device.openTab('Account');

  await device.tapButton('Delete account');
  await device.page.getByRole('dialog').getByRole('button', { name: production.title }).tap();

  await expect(device.page.getByRole('heading', { name: 'Collaborators' })).toBeVisible();
});

test('a deleted account cannot sign in', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  await device.openTab('Account');

  await device.tapButton('Delete account');
  await device.fillField('Password', account.login.password);
  await device.tapButton('Delete my account');
  await device.answerDialog('Delete');

  await expect(device.page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(account.sessionManager.signIn(account.login)).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});
