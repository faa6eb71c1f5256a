import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { expect, test, type TestProduction } from '../support/fixtures';
import { getCueRow, pickCueList, readCues } from './cueListPage';

/** Imports two cues into a production that has no script, and opens the first. */
async function openImportedCue(production: TestProduction): Promise<PreviewDevice> {
  const device = await production.open('Cue list');
  await pickCueList(device, 'Number,Description\nLQ 1,Preset\nLQ 2,House out');
  await device.tapButton('Import 2 cues');
  await getCueRow(device.page, 'Preset').tap();
  return device;
}

async function readCueNumbers(production: TestProduction): Promise<string[]> {
  return (await readCues(production)).map((cue) => cue.number);
}

test('renumbers a cue before there is a script', async ({ production }) => {
  const device = await openImportedCue(production);
  await device.fillField('Number', 'LQ 0.5');
  await device.tapButton('Save');
  await expect.poll(() => readCueNumbers(production)).toEqual(['LQ 0.5', 'LQ 2']);
});

test("refuses another cue's number before there is a script", async ({ production }) => {
  const device = await openImportedCue(production);
  await device.fillField('Number', 'lq2');
  await expect(device.page.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();
});

test('deletes a cue before there is a script', async ({ production }) => {
  const device = await openImportedCue(production);
  await device.tapButton('Delete');
  await expect.poll(() => readCueNumbers(production)).toEqual(['LQ 2']);
});

test('restores a deleted cue with Undo', async ({ production }) => {
  const device = await openImportedCue(production);
  await device.tapButton('Delete');
  await expect(getCueRow(device.page, 'Preset')).toHaveCount(0);
  await device.tapButton('Undo');
  await expect(getCueRow(device.page, 'Preset')).toBeVisible();
});
