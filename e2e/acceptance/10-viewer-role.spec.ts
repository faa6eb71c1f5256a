import { goToPage } from '../script/scriptFixtures';
import { exportPdf } from '../support/exportPdf';
import { expect, test } from '../support/fixtures';

const EDITING_CONTROL_PATTERN =
  /^(Add|Paste|New|Invite|Import|Undo|Delete|Edit|Draw|Line|Erase|Link to script)\b/;

test('a viewer has no enabled editing control, and can export', async ({ demo }) => {
  const device = await demo.open(undefined, { account: await demo.addMember('viewer') });
  const { page } = device;
  await device.waitUntilSynced();
  const options = { name: EDITING_CONTROL_PATTERN, disabled: false };
  const editingControls = page.getByRole('button', options).or(page.getByRole('radio', options));
  const waitForContent = {
    Continue: () => page.getByRole('img', { name: 'Ferris' }).waitFor(),
    Script: () => goToPage(device, 2),
    Charts: () => page.getByRole('button', { name: '3 · The queue', exact: true }).waitFor(),
    'Staging score': () => page.getByRole('button', { name: 'Mind the Step' }).first().waitFor(),
    'Ground plan': () => page.getByText('Shelter').last().waitFor(),
    'Cast & objects': () => page.getByText('Odile').waitFor(),
    Collaborators: () => page.getByText('Deck Crew (you)').waitFor(),
  };

  for (const [section, waitUntilLoaded] of Object.entries(waitForContent)) {
    await device.openSection(section);
    await waitUntilLoaded();
    await expect(editingControls, section).toHaveCount(0);
    await device.goBack();
  }
  await device.openSection('Export');

  expect((await exportPdf(device, 'Script + charts')).sheets.length).toBeGreaterThanOrEqual(12);
});
