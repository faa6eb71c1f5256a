import { insertChart } from '../../src/database/repositories/charts';
import { linkChartToScript } from '../../src/database/repositories/scriptChartLinks';
import { Finger } from '../support/Finger';
import { expect, test } from '../support/fixtures';
import {
  findPhrasePoint,
  getFlag,
  goToPage,
  seedScript,
  tapPhrase,
  waitUntilSheetCloses,
} from './scriptFixtures';

test('a long press adds a blocking note written with the shorthand keys', async ({ demo }) => {
  const device = await demo.open('Script');
  const { page } = device;
  const paper = (await page.getByTestId('script-page-1').boundingBox())!;
  const finger = await Finger.attach(page);
  await finger.press({ x: paper.x + paper.width / 2, y: paper.y + paper.height / 4 });
  await expect(page.getByTestId('highlight-selection')).toBeVisible();
  await finger.lift();

  await device.tapButton('Blocking note');
  for (const key of ['OD', 'X', 'DS']) await device.tapButton(`Insert ${key}`);
  await page.keyboard.type('slowly');
  await device.tapButton('Add note');

  await expect(page.getByRole('button', { name: 'Note 1: OD X DS slowly' })).toBeVisible();
});

test('a cue is edited and moved to another word', async ({ production }) => {
  const script = await seedScript(production);
  await script.addCue(1, 'shelter', 'LQ 1');
  const device = await production.open('Script');

  await getFlag(device.page, 'LQ 1').tap();
  await device.fillField('Go', 'Preset');
  await device.tapButton('Move');
  await waitUntilSheetCloses(device.page);
  await tapPhrase(device.page, script, 1, 'inspects');

  await expect
    .poll(script.readAnnotations)
    .toMatchObject({ cues: [{ text: 'Preset', location: { quoteText: 'inspects' } }] });
});

test('undo restores a deleted cue', async ({ production }) => {
  await (await seedScript(production)).addCue(1, 'shelter', 'LQ 1');
  const device = await production.open('Script');
  const flag = getFlag(device.page, 'LQ 1');
  await flag.tap();
  await device.tapButton('Delete');
  await waitUntilSheetCloses(device.page);
  await expect(flag).toHaveCount(0);

  await device.page.getByRole('status').getByRole('button', { name: 'Undo' }).tap();

  await expect(flag).toBeVisible();
});

test('dragging a standby anchors it on a line', async ({ production }) => {
  const script = await seedScript(production);
  await script.addCue(2, 'Operator', 'LQ 1');
  const device = await production.open('Script');
  await goToPage(device, 2);
  const standby = device.page.getByRole('button', { name: 'Standby LQ 1' });
  const box = (await standby.boundingBox())!;
  const grip = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const finger = await Finger.attach(device.page);

  await finger.press(grip);
  await expect.poll(async () => (await standby.boundingBox())!.height).toBeGreaterThan(box.height);
  await finger.moveTo({ x: grip.x, y: (await findPhrasePoint(device.page, script, 2, 'Darkness')).y });
  await finger.lift();

  await expect
    .poll(async () => (await script.readAnnotations()).pages[2]?.standbys)
    .toMatchObject([{ location: { quoteText: '(Darkness.' } }]);
});

test('a standby moves by its menu and a tap', async ({ production }) => {
  const script = await seedScript(production);
  await script.addCue(1, 'Songs', 'LQ 1');
  const device = await production.open('Script');

  await device.tapButton('Standby LQ 1');
  await device.tapButton(/^Move standby/);
  await waitUntilSheetCloses(device.page);
  await tapPhrase(device.page, script, 1, 'shelter');

  await expect
    .poll(async () => (await script.readAnnotations()).pages[1]?.standbys)
    .toMatchObject([{ location: { quoteText: 'shelter' } }]);
});

test('unplaced cues are placed one tap each, with skip and undo', async ({ production }) => {
  const script = await seedScript(production);
  await script.addUnplacedCues(['LQ 1', 'LQ 2', 'LQ 3']);
  const device = await production.open('Script');
  const { page } = device;
  await device.tapButton('Place');
  await expect(page.getByText(/1 of 3/)).toBeVisible();

  await tapPhrase(page, script, 1, 'shelter');
  await expect(page.getByText(/2 of 3/)).toBeVisible();
  await device.tapButton('Skip');
  await tapPhrase(page, script, 1, 'bench');
  await expect(page.getByText('2 cues placed')).toBeVisible();
  await device.tapButton('Undo');
  await tapPhrase(page, script, 1, 'inspects');

  await expect.poll(script.readAnnotations).toMatchObject({
    cues: [
      { number: 'LQ 1', location: { quoteText: 'shelter' } },
      { number: 'LQ 3', location: { quoteText: 'inspects' } },
    ],
    unplacedCues: [{ number: 'LQ 2' }],
  });
});

test('a chart is unlinked from the menu', async ({ production }) => {
  const script = await seedScript(production);
  const chartId = await insertChart(production.store, production.id, 'end', { title: 'Preset' });
  await linkChartToScript(production.store, production.id, chartId, script.getTarget(1, 'shelter'));
  const device = await production.open('Script');

  await device.tapButton('More');
  await device.tapButton(/^Marks on this page/);
  await device.tapButton(/^1 · Preset/);
  await device.tapButton(/^Unlink/);

  await expect(device.page.getByText('Chart unlinked')).toBeVisible();
  await expect(device.page.getByRole('button', { name: 'Open chart 1' })).toHaveCount(0);
});

test('Link to script links the chart to the tapped words and returns to it', async ({ production }) => {
  const script = await seedScript(production);
  await insertChart(production.store, production.id, 'end');
  const device = await production.open('Continue');
  await device.tapButton('Link to script');
  await goToPage(device, 3);

  await tapPhrase(device.page, script, 3, 'parking');

  await expect(device.page.getByRole('button', { name: 'Page 3' })).toBeVisible();
});
