import { expect, test } from '../support/fixtures';

test('a removed collaborator loses the production at the next sync', async ({ production, openDevice }) => {
  const editorDevice = await openDevice(await production.addMember('editor'));
  const card = editorDevice.page.getByRole('button', { name: production.title });
  await expect(card).toBeVisible();
  await editorDevice.setAirplaneMode(true);
  const ownerDevice = await production.open('Collaborators');

  await ownerDevice.tapButton(/^Choreographer/);
  await ownerDevice.tapButton('Remove');
  await ownerDevice.answerDialog('Remove');
  await expect(ownerDevice.page.getByRole('button', { name: 'Choreographer' })).toBeHidden();
  await editorDevice.setAirplaneMode(false);

  await expect(card).toBeHidden();
  await expect(editorDevice.page.getByText('No productions yet')).toBeVisible();
});
