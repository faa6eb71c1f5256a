import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pickCueList, readCues } from '../cue-list/cueListPage';
import { expect, test } from '../support/fixtures';

function readSample(fileName: string): Buffer {
  return readFileSync(join(process.env.SAMPLE_DIRECTORY!, 'cue-lists', fileName));
}

test('imports two Light, one Sound and two Other cues from spreadsheet.csv', async ({ production }) => {
  const device = await production.open('Cue list');
  await pickCueList(device, readSample('spreadsheet.csv'));
  await device.tapButton('Import 5 cues');
  await expect
    .poll(async () => (await readCues(production)).map((cue) => cue.type))
    .toEqual(['light', 'sound', 'light', 'other', 'other']);
});

test('imports the eight cues of the first list in eos-export.csv', async ({ production }) => {
  const device = await production.open('Cue list');
  await pickCueList(device, readSample('eos-export.csv'));
  await expect(device.page.getByRole('radio')).toHaveCount(2);
  await device.tapButton('Import 8 cues');
  const numbers = ['0.5', '1', '2', '3', '12', '12.1', '12.5', '13'];
  await expect
    .poll(() => readCues(production))
    .toMatchObject(numbers.map((number) => ({ type: 'light', number, isAutoFollow: number === '3' })));
});
