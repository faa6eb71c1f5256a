import { readFileSync } from 'node:fs';
import { seedScript } from '../script/scriptFixtures';
import { chooseOptions } from '../support/chooseOptions';
import { receivePdf } from '../support/exportPdf';
import { expect, test } from '../support/fixtures';
import { getCueRow, pickCueList } from './cueListPage';

test('finds a cue by its description, and opens it in the script', async ({ demo }) => {
  const device = await demo.open('Cue list');
  await device.fillField('Search cues', 'thunder');
  await expect(device.page.getByText('1 of 22 cues')).toBeVisible();
  await getCueRow(device.page, 'SQ 4').tap();
  await expect(device.page.getByRole('textbox', { name: 'Number', exact: true })).toHaveValue('SQ 4');
});

test('prints the filtered cues in calling order for a viewer', async ({ demo }) => {
  const device = await demo.open('Cue list', { account: await demo.addMember('viewer') });
  await device.page.getByRole('checkbox', { name: 'Other' }).tap();
  await device.tapButton('Export the cue list');
  const pdf = await receivePdf(device, () => device.tapButton('Export PDF'));
  expect(pdf.sheets[0]!.text.match(/(?:LQ|SQ|Spot|Fly) \d+/g)).toEqual(['Spot 1', 'Fly 1', 'Fly 2']);
});

test('imports its own CSV export as unchanged', async ({ production }) => {
  const script = await seedScript(production);
  await script.addCue(2, 'Rain', '12.10', { text: '=1+1, "slowly"\nthen hold' });
  await script.addCue(2, 'thermos', '007', { type: 'sound', standbyText: '-3 dB', isAutoFollow: true });
  const device = await production.open('Cue list');
  await device.tapButton('Export the cue list');
  await chooseOptions(device, 'CSV');
  const file = await device.receiveSharedFile(() => device.tapButton('Export CSV'));
  await device.tapButton('Cancel');
  await pickCueList(device, readFileSync(file.path));
  await expect(device.page.getByText('The book already matches this file.')).toBeVisible();
});
