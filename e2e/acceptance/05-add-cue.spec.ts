import { typesetDemoScript } from '../../dev/demo/demoScript';
import {
  findPhrasePoint,
  getFlag,
  goToPage,
  tapPhrase,
  waitUntilSheetCloses,
} from '../script/scriptFixtures';
import { expect, test } from '../support/fixtures';
import { dragFinger } from '../support/stageInput';

test('a light cue on a line of page 3 gets a flag, and a second LQ 5 is refused', async ({ production }) => {
  const script = await typesetDemoScript();
  const device = await production.open('Script');
  const { page } = device;
  await device.pickFile(() => device.tapButton('Import PDF'), {
    name: 'script.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(script.bytes),
  });
  await goToPage(device, 3);

  await dragFinger(
    page,
    await findPhrasePoint(page, script, 3, 'I hear'),
    await findPhrasePoint(page, script, 3, 'clean.'),
  );
  await expect(page.getByText(/hear the buses are very clean\.”/)).toBeVisible();
  await device.tapButton('Light');
  await device.fillField('Number', 'LQ 5');
  await device.tapButton('Add cue');
  await waitUntilSheetCloses(page);
  await expect(getFlag(page, 'LQ 5')).toBeInViewport();

  await tapPhrase(page, script, 3, 'parking');
  await device.tapButton('Light');
  await device.fillField('Number', 'LQ 5');
  await expect(page.getByRole('alert')).toContainText('LQ 5 is already on page 3.');
  await expect(page.getByRole('button', { name: 'Add cue' })).toBeDisabled();
});
