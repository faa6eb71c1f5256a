import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { EOS_EXPORT, getCueRow, LIGHTING_UPDATE, pickCueList } from './cueListPage';

test('an empty cue list and its first import', async ({ production }) => {
  const device = await production.open('Cue list');
  await expect(device.page.getByText('No cues yet')).toBeVisible();
  await checkScreen(device.page, 'cue-list-empty');
  await pickCueList(device, Buffer.from('Number,Description\n1,Café', 'latin1'));
  await expect(device.page.getByRole('alert')).toContainText('save it as “CSV UTF-8”');
  await checkScreen(device.page, 'cue-import-error');
  await device.tapButton('Cancel');
  await pickCueList(device, EOS_EXPORT);
  await expect(device.page.getByText('Preset')).toBeVisible();
  await checkScreen(device.page, 'cue-import-eos');
  await device.tapButton('Import 1 cue');
  await getCueRow(device.page, 'Preset').tap();
  await checkScreen(device.page, 'cue-list-edit');
});

test('the cue list of the demo and a newer list', async ({ demo }) => {
  const device = await demo.open('Cue list');
  await pickCueList(device, LIGHTING_UPDATE);
  await device.page.getByRole('checkbox', { name: 'LQ 8' }).tap();
  await checkScreen(device.page, 'cue-import-update');
  await device.tapButton('Apply 5 changes');
  await expect(device.page.getByText('24 cues', { exact: true })).toBeVisible();
  await checkScreen(device.page, 'cue-list');
  await device.page.getByRole('checkbox', { name: 'Not placed' }).tap();
  await device.tapButton('Export the cue list');
  await checkScreen(device.page, 'cue-list-export');
});

test('the cue list of a viewer, which offers no import', async ({ demo }) => {
  const device = await demo.open('Cue list', { account: await demo.addMember('viewer') });
  await expect(device.page.getByText('House out')).toBeVisible();
  await expect(device.page.getByRole('button', { name: 'Import a cue list' })).toHaveCount(0);
  await checkScreen(device.page, 'cue-list-viewer');
});
