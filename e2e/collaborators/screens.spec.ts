import { checkScreen } from '../support/checkScreen';
import { createLogin, test } from '../support/fixtures';
import { openRemovedDevice } from './removal';

test('collaborators screens', async ({ production }) => {
  await production.addMember('editor');
  await production.addMember('viewer');
  const email = 'assistant.stage.manager.on.the.touring.company@example.com';
  await production.owner.session.api.inviteMember(production.id, { email, role: 'editor' });
  const device = await production.open('Collaborators');
  const { page } = device;
  await checkScreen(page, 'collaborators');
  await device.tapButton(/^Choreographer/);
  await checkScreen(page, 'collaborators-menu');
  await device.tapButton('Cancel');
  await device.tapButton('Invite someone');
  await checkScreen(page, 'collaborators-invite');
  await device.tapButton('Cancel');
  await device.setAirplaneMode(true);
  await checkScreen(page, 'collaborators-offline');
});

test('screens of a first invitation', async ({ production }) => {
  const device = await production.open('Collaborators');
  const { page } = device;
  await checkScreen(page, 'collaborators-empty');
  await device.tapButton('Invite someone');
  await device.fillField('E-mail', createLogin().email);
  await device.tapButton('Send invitation');
  await page.getByRole('status').waitFor();
  await checkScreen(page, 'collaborators-invited');
});

test('screen of a removed editor', async ({ production }) => {
  const { page } = await openRemovedDevice(production);
  await checkScreen(page, 'productions-removed');
});

test('screens of a viewer', async ({ production }) => {
  const device = await production.open(undefined, { account: await production.addMember('viewer') });
  await checkScreen(device.page, 'home-read-only');
  await device.openSection('Collaborators');
  await checkScreen(device.page, 'collaborators-read-only');
});
