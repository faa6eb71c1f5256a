import type { Page } from '@playwright/test';
import { VIEWPORTS, type PreviewDevice } from '../../dev/stack/PreviewDevice';
import { TOUCH_TARGET } from '../../src/shared/constants/theme';
import { Finger } from '../support/Finger';
import { expect, test, type TestProduction } from '../support/fixtures';
import { findPhrasePoint, getFlag, getPageImage, seedScript, type SeededScript } from './scriptFixtures';

/** The single margin is as wide as a touch target. */
const FITTED_PAPER = { x: TOUCH_TARGET, width: VIEWPORTS.phone.width - TOUCH_TARGET };

async function openScriptWithCue(
  production: TestProduction,
): Promise<{ script: SeededScript; device: PreviewDevice }> {
  const script = await seedScript(production);
  await script.addCue(1, 'bench', 'LQ 1');
  const device = await production.open('Script');
  await expect(getFlag(device.page, 'LQ 1')).toBeVisible();
  return { script, device };
}

function getPaperBox(page: Page): Promise<{ x: number; width: number } | null> {
  return page.getByTestId('script-page-1').filter({ visible: true }).boundingBox();
}

async function enlargeText(device: PreviewDevice, stepCount: number): Promise<void> {
  await device.tapButton('Text size');
  for (let step = 0; step < stepCount; step++) await device.tapButton('Larger text');
}

test('a double tap fits the text to the width, beside its flags', async ({ production }) => {
  const { script, device } = await openScriptWithCue(production);
  const { page } = device;

  await (await Finger.attach(page)).doubleTap(await findPhrasePoint(page, script, 1, 'shelter'));

  await expect.poll(() => getPaperBox(page)).toMatchObject(FITTED_PAPER);
  await expect(getFlag(page, 'LQ 1')).toBeInViewport({ ratio: 1 });
});

test('a pinch keeps the words between the fingers still', async ({ production }) => {
  const { script, device } = await openScriptWithCue(production);
  const { page } = device;
  const finger = await Finger.attach(page);
  const focus = await findPhrasePoint(page, script, 1, 'inspects');

  await finger.press({ ...focus, x: focus.x - 30 }, { ...focus, x: focus.x + 30 });
  await finger.moveTo({ ...focus, x: focus.x - 90 }, { ...focus, x: focus.x + 90 });
  await finger.lift();

  await expect
    .poll(() => page.getByTestId('script-page-1').evaluate((element) => element.clientWidth))
    .toBeGreaterThan(VIEWPORTS.phone.width);
  await expect
    .poll(() => findPhrasePoint(page, script, 1, 'inspects'))
    .toEqual({ x: expect.closeTo(focus.x, -1.5), y: expect.closeTo(focus.y, -1.5) });
});

test('the flags stay at the edge while enlarged text scrolls sideways', async ({ production }) => {
  const { device } = await openScriptWithCue(production);
  const { page } = device;
  await enlargeText(device, 3);

  await (await Finger.attach(page)).drag({ x: 330, y: 300 }, { x: 150, y: 300 });

  await expect.poll(async () => (await getPaperBox(page))!.x).toBeLessThan(0);
  await expect.poll(() => getFlag(page, 'LQ 1').boundingBox()).toMatchObject({ x: expect.closeTo(0, 0) });
});

test('the text size of the script is kept for the calling script', async ({ production }) => {
  const { device } = await openScriptWithCue(production);
  await enlargeText(device, 1);

  await device.goBack();
  await device.openSection('Calling script');

  await expect(getPageImage(device.page, 1)).toBeVisible();
  expect(await getPaperBox(device.page)).toMatchObject(FITTED_PAPER);
});
