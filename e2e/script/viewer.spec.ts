import { PDFDocument } from '@cantoo/pdf-lib';
import { VIEWPORTS } from '../../dev/stack/PreviewDevice';
import { Finger } from '../support/Finger';
import { expect, test } from '../support/fixtures';
import {
  findPhrasePoint,
  getFlag,
  getPageImage,
  goToPage,
  searchScript,
  seedDensePage,
  seedScript,
  tapPhrase,
  waitUntilSheetCloses,
} from './scriptFixtures';

/** The browser rounds a box to 1/64 pt. */
const LAYOUT_TOLERANCE = 0.05;

test('a vertical drag scrolls and selects nothing', async ({ production }) => {
  const script = await seedScript(production);
  const { page } = await production.open('Script');
  const from = await findPhrasePoint(page, script, 2, 'SCENE ONE');

  await (await Finger.attach(page)).drag(from, { x: from.x + 4, y: from.y - 550 });

  await expect(page.getByText(/Page [2-9] of 12/)).toBeVisible();
  await expect(page.getByTestId('highlight-selection')).toHaveCount(0);
});

test('a selection grows by its handle and by its buttons', async ({ production }) => {
  const script = await seedScript(production);
  const device = await production.open('Script');
  const { page } = device;

  await tapPhrase(page, script, 1, 'shelter');
  await expect(page.getByText('“shelter”')).toBeVisible();

  await device.tapButton('Extend selection back');
  const handle = (await page.getByTestId('selection-end-handle').boundingBox())!;
  const start = await findPhrasePoint(page, script, 1, 'shelter');
  const end = await findPhrasePoint(page, script, 1, 'upstage,');
  const grip = { x: handle.x + handle.width / 2, y: handle.y + 6 };
  const target = { x: end.x, y: grip.y + end.y - start.y };
  const finger = await Finger.attach(page);
  await finger.press(grip);
  await finger.moveTo({ ...target, x: target.x + 8 });
  await finger.moveTo(target);
  await finger.lift();

  await expect(page.getByText('“A shelter stands upstage,”')).toBeVisible();
});

test('a page with no text is marked with a free rectangle', async ({ production }) => {
  const scan = await PDFDocument.create();
  scan.addPage().drawRectangle({ x: 60, y: 60, width: 480, height: 720, opacity: 0.2 });
  const device = await production.open('Script');
  const { page } = device;
  await device.pickFile(() => device.tapButton('Import PDF'), {
    name: 'scan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(await scan.save()),
  });
  await expect(getPageImage(page, 1)).toBeVisible();

  await (await Finger.attach(page)).drag({ x: 120, y: 200 }, { x: 260, y: 240 });

  await expect(page.getByText('Marked area')).toBeVisible();
  expect(await page.getByTestId('highlight-selection').boundingBox()).toMatchObject({
    x: expect.closeTo(120, -1),
    width: expect.closeTo(140, -1),
    height: expect.closeTo(40, -1),
  });
});

test("search finds words, a cue and the script's own page label", async ({ production }) => {
  const script = await seedScript(production, ['i', '1', '2', '2A', '3', '4', '5', '6', '7', '8', '9', '10']);
  await script.addCue(9, 'confetti', 'LQ 40');
  const device = await production.open('Script');
  const { page } = device;

  await searchScript(device, 'lx40');
  await page.getByRole('dialog').getByRole('button', { name: /LQ 40/ }).tap();
  await expect(getFlag(page, 'LQ 40')).toBeInViewport();

  await searchScript(device, 'buses are very');
  await device.tapButton(/buses are very/);
  await expect(page.getByTestId('highlight-selection')).toBeInViewport();

  await searchScript(device, '2a');
  await device.tapButton('Go to page 2A');
  await expect(page.getByText('Page 2A · 4 of 12')).toBeVisible();
});

test('the script reopens on the page that the scrubber left it on', async ({ production }) => {
  await seedScript(production);
  const device = await production.open('Script');
  const { page } = device;
  const track = (await page.getByRole('slider').boundingBox())!;
  const y = track.y + track.height / 2;
  await (await Finger.attach(page)).drag({ x: track.x + 22, y }, { x: track.x + track.width, y });
  await expect(page.getByText('Page 12 of 12')).toBeVisible();

  await device.goBack();
  await device.openSection('Script');

  await expect(page.getByText('Page 12 of 12')).toBeVisible();
  await expect(getPageImage(page, 12)).toBeInViewport();
});

test('twelve cues on a page, three on one line, stay whole, apart and in order at 360 pt', async ({
  production,
}) => {
  const numbers = await seedDensePage(await seedScript(production));
  const device = await production.open('Script', { viewport: VIEWPORTS.small });
  await goToPage(device, 2);

  let previousBottom = 0;
  for (const number of numbers) {
    const flag = getFlag(device.page, number);
    await expect(flag).toBeInViewport({ ratio: 1 });
    expect(await flag.getByText(number).evaluate((text) => text.scrollWidth <= text.clientWidth)).toBe(true);
    const box = (await flag.boundingBox())!;
    expect(box.y + LAYOUT_TOLERANCE).toBeGreaterThanOrEqual(previousBottom);
    previousBottom = box.y + box.height;
  }
});

test('a viewer reads a cue and cannot select', async ({ production }) => {
  const script = await seedScript(production);
  await script.addCue(1, 'shelter', 'LQ 1', { text: 'Preset' });
  const device = await production.open('Script', { account: await production.addMember('viewer') });
  const { page } = device;

  await getFlag(page, 'LQ 1').tap();
  await expect(page.getByRole('dialog')).toContainText('Preset');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await device.tapButton('Close');
  await waitUntilSheetCloses(page);
  await tapPhrase(page, script, 1, 'bench');

  await expect(page.getByText('View only')).toBeVisible();
  await expect(page.getByTestId('highlight-selection')).toHaveCount(0);
});

test('the menu lists the marks of a crowded page as full-size rows', async ({ production }) => {
  await seedDensePage(await seedScript(production));
  const device = await production.open('Script');
  await goToPage(device, 2);
  await device.tapButton('More');
  await device.tapButton(/^Marks on this page/);

  await device.page.getByRole('dialog').getByRole('button', { name: /^SQ 5/ }).tap();

  await expect(device.page.getByRole('textbox', { name: 'Number' })).toHaveValue('SQ 5');
});
