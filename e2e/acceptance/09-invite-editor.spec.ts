import { expectMarkerAt, getCanvas, seedChart, toPagePoint } from '../charts/chartFixtures';
import { test } from '../support/fixtures';
import { dragFinger } from '../support/stageInput';

test('the owner sees the move of an editor whom they invited', async ({
  production,
  createAccount,
  openDevice,
}) => {
  await seedChart(production, { Mara: { x: 0, y: 2 } });
  const editor = await createAccount('Choreographer');
  const editorDevice = await openDevice(editor);
  const ownerDevice = await production.open('Collaborators');
  await ownerDevice.tapButton('Invite someone');
  await ownerDevice.fillField('E-mail', editor.login.email);
  await ownerDevice.tapButton('Send invitation');
  await ownerDevice.goBack();
  await ownerDevice.tapButton(/^Continue/);

  await editorDevice.tapButton('Accept');
  await editorDevice.openProduction(production.title);
  await editorDevice.tapButton(/^Continue/);
  const { page } = editorDevice;
  await getCanvas(page).waitFor();
  await dragFinger(page, await toPagePoint(page, 0, 2), await toPagePoint(page, 3, 5));

  await expectMarkerAt(ownerDevice.page, 'Mara', 3, 5);
});
