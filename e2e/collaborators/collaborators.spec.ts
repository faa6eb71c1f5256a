import { listMail } from '../../dev/stack/mailbox';
import { expect, test } from '../support/fixtures';
import { openRemovedDevice } from './removal';

test('inviting a member again shows an error beside the address', async ({ production }) => {
  const editor = await production.addMember('editor');
  const device = await production.open('Collaborators');

  await device.tapButton('Invite someone');
  await device.fillField('E-mail', editor.login.email);
  await device.tapButton('Send invitation');

  await expect(device.page.getByRole('alert')).toContainText('already a collaborator');
});

test('resending an invitation mails it again', async ({ production, urls }) => {
  const email = `invitee-${production.id}@example.com`;
  await production.owner.sync();
  await production.owner.session.api.inviteMember(production.id, { email, role: 'editor' });
  const device = await production.open('Collaborators');

  await device.tapButton(/^invitee/);
  await device.tapButton('Resend invitation');

  await expect.poll(() => listMail(urls.mailboxUrl, email)).toHaveLength(2);
});

test('a revoked invitation leaves the list of the invitee', async ({
  production,
  createAccount,
  openDevice,
}) => {
  const invitee = await createAccount();
  await production.owner.sync();
  await production.owner.session.api.inviteMember(production.id, {
    email: invitee.login.email,
    role: 'editor',
  });
  const inviteeDevice = await openDevice(invitee);
  await inviteeDevice.page.getByRole('button', { name: 'Accept' }).waitFor();
  const ownerDevice = await production.open('Collaborators');

  await ownerDevice.tapButton(new RegExp(invitee.login.email));
  await ownerDevice.tapButton('Revoke invitation');

  await expect(inviteeDevice.page.getByText('No productions yet')).toBeVisible();
});

test('a declined invitation leaves the list', async ({ production, createAccount, openDevice }) => {
  const invitee = await createAccount();
  await production.owner.sync();
  await production.owner.session.api.inviteMember(production.id, {
    email: invitee.login.email,
    role: 'editor',
  });
  const device = await openDevice(invitee);

  await device.tapButton('Decline');
  await device.answerDialog('Decline');

  await expect(device.page.getByText('No productions yet')).toBeVisible();
});

test('an editor who is made a viewer keeps the production, read-only', async ({ production }) => {
  const editorDevice = await production.open(undefined, { account: await production.addMember('editor') });
  const ownerDevice = await production.open('Collaborators');

  await ownerDevice.tapButton(/^Choreographer/);
  await ownerDevice.tapButton(/^Make viewer/);

  await expect(editorDevice.page.getByText('You are a viewer')).toBeVisible();
});

test('transferring ownership makes the owner an editor', async ({ production }) => {
  await production.addMember('editor');
  const device = await production.open('Collaborators');

  await device.tapButton(/^Choreographer/);
  await device.tapButton('Transfer ownership');
  await device.answerDialog('Transfer ownership');

  await expect(device.page.getByRole('button', { name: 'Leave production' })).toBeVisible();
});

test('the notice of a removal stays across a restart until it is dismissed', async ({ production }) => {
  const device = await openRemovedDevice(production);
  const notice = device.page.getByText('1 change of yours was not saved');

  await device.restart();
  await expect(notice).toBeVisible();
  await device.tapButton('Dismiss');

  await expect(notice).toBeHidden();
});

test('leaving removes the production from the device', async ({ production }) => {
  const device = await production.open('Collaborators', { account: await production.addMember('viewer') });

  await device.tapButton('Leave production');
  await device.answerDialog('Leave production');

  await expect(device.page.getByText('No productions yet')).toBeVisible();
});
