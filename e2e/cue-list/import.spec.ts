import { seedScript, tapPhrase } from '../script/scriptFixtures';
import { expect, test } from '../support/fixtures';
import { EOS_EXPORT, getCueRow, LIGHTING_UPDATE, pickCueList, readCues } from './cueListPage';

test('puts imported cues on their page, then on a word with one tap each', async ({ production }) => {
  const script = await seedScript(production);
  const device = await production.open('Cue list');
  await pickCueList(device, 'Type;Number;Description;Page\nLight;LQ 1,5;Lamp;2\nSound;SQ A;Drips;\n');
  await device.tapButton('Import 2 cues');
  await expect(getCueRow(device.page, 'LQ 1.5')).toContainText('Not on a word yet');
  await device.tapButton('Place next cue · 2 left');
  await expect(device.page.getByText('Tap its word · 1 of 2')).toBeVisible();
  await expect(device.page.getByTestId('script-page-image-2')).toBeVisible();
  await tapPhrase(device.page, script, 2, 'flickers');
  await expect(device.page.getByText('Tap its word · 2 of 2')).toBeVisible();
  await tapPhrase(device.page, script, 2, 'thermos');
  await expect(device.page.getByText('2 cues placed')).toBeVisible();
  await device.tapButton('Done');
  await expect(getCueRow(device.page, 'LQ 1.5')).toContainText('on “flickers');
  await expect(getCueRow(device.page, 'SQ A')).toContainText('on “thermos');
});

test('imports the chosen list of an Eos export while offline', async ({ production }) => {
  const device = await production.open('Cue list');
  await device.setAirplaneMode(true);
  await pickCueList(device, EOS_EXPORT);
  await device.page.getByRole('radio', { name: 'List 2 · Foyer · 2 cues' }).tap();
  await device.tapButton('Import 2 cues');
  await expect(getCueRow(device.page, 'Chandelier')).toContainText('Auto-follow');
  await device.setAirplaneMode(false);
  await expect
    .poll(() => readCues(production))
    .toMatchObject([
      { number: '1', text: 'Doors open', anchorId: null },
      { number: '1.5', text: 'Chandelier', anchorId: null },
    ]);
});

test('keeps every existing cue on its anchor when a newer list is imported', async ({ demo }) => {
  const cues = await readCues(demo);
  const device = await demo.open('Cue list');
  await pickCueList(device, LIGHTING_UPDATE);
  await expect(device.page.getByTestId(/^import-/)).toHaveText([
    '3Added',
    '1Relabelled',
    '1Missing',
    '10Unchanged',
  ]);
  await device.tapButton('Apply 4 changes');
  await expect
    .poll(() => readCues(demo))
    .toMatchObject([
      ...cues.map((cue) =>
        cue.number === 'LQ 3' ? { ...cue, text: 'Booth practical and kettle glow' } : cue,
      ),
      { number: 'LQ 5' },
      { number: 'LQ 9.5' },
      { number: 'LQ 14' },
    ]);
});

test('undoes an import with a chosen deletion in one step', async ({ demo }) => {
  const cues = await readCues(demo);
  const device = await demo.open('Cue list');
  await pickCueList(device, LIGHTING_UPDATE);
  await device.page.getByRole('checkbox', { name: 'LQ 8' }).tap();
  await device.tapButton('Apply 5 changes');
  await expect.poll(async () => (await readCues(demo)).map((cue) => cue.number)).not.toContain('LQ 8');
  await device.tapButton('Undo the import');
  await expect.poll(() => readCues(demo)).toEqual(cues);
});

test('names the row and cause of a faulty file, and imports nothing', async ({ production }) => {
  const device = await production.open('Cue list');
  await pickCueList(device, 'Type,Number\nLight,1\nLihgt,2\n');
  await expect(device.page.getByRole('alert')).toContainText('Row 3 has the type “Lihgt”');
  await device.tapButton('Cancel');
  await expect(device.page.getByText('No cues yet')).toBeVisible();
});
