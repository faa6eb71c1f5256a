import { updateProduction } from '../../src/database/repositories/productions';
import { getRow } from '../../src/database/visibleRows';
import { expect, test } from '../support/fixtures';
import { createConflict } from './conflict';

test('a production that is created offline syncs on reconnect', async ({ createAccount, openDevice }) => {
  const device = await openDevice(await createAccount());
  const card = device.page.getByRole('button', { name: 'Twelfth Night' });
  await device.setAirplaneMode(true);
  await device.createProduction('Twelfth Night');
  await expect(card).toContainText('Pending 1 change');

  await device.setAirplaneMode(false);

  await expect(card).toContainText('Synced just now');
});

test('a blank title is refused beside its field', async ({ createAccount, openDevice }) => {
  const device = await openDevice(await createAccount());

  await device.createProduction('   ');

  await expect(device.page.getByRole('alert')).toContainText('Enter a title.');
});

test('closing a form with typed text asks first', async ({ createAccount, openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.tapButton('New production');
  await device.fillField('Title', 'Twelfth Night');

  await device.tapButton('Cancel');
  await device.answerDialog('Keep editing');

  await expect(device.page.getByRole('textbox', { name: 'Title' })).toHaveValue('Twelfth Night');
});

test('saving a form keeps a field that a collaborator changed while it was open', async ({ production }) => {
  const device = await production.open();
  await device.tapButton('More');
  await device.tapButton('Edit details');
  await device.fillField('Title', 'Autumn Musical');
  await updateProduction(production.store, production.id, { venueNote: 'Town hall' });
  await production.owner.sync();
  await device.page.getByText('Town hall').first().waitFor({ state: 'attached' });

  await device.tapButton('Save');

  await expect
    .poll(async () => {
      await production.owner.sync();
      return getRow(production.store, 'production', production.id, production.id);
    })
    .toMatchObject({ title: 'Autumn Musical', venueNote: 'Town hall' });
});

test('a deleted production leaves the device of a collaborator', async ({ production }) => {
  const editorDevice = await production.open(undefined, { account: await production.addMember('editor') });
  const ownerDevice = await production.open();

  await ownerDevice.tapButton('More');
  await ownerDevice.tapButton('Delete production');
  await ownerDevice.answerDialog('Delete');

  await expect(editorDevice.page.getByText('No productions yet')).toBeVisible();
});

test('a superseded edit keeps its text in the Not saved list', async ({ production }) => {
  const device = await production.open();
  await createConflict(production, device, 'Rehearsal room 2');

  await device.tapButton(/^Conflict/);

  await expect(device.page.getByText('Rehearsal room 2')).toBeVisible();
});

test('opening the Not saved list clears the Conflict banner', async ({ production }) => {
  const device = await production.open();
  await createConflict(production, device, 'Rehearsal room 2');

  await device.tapButton(/^Conflict/);
  await device.page.getByText('Rehearsal room 2').waitFor();
  await device.goBack();

  await expect(device.page.getByTestId('sync-banner')).toContainText('Synced');
});
