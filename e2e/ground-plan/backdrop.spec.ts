import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import type { BackdropTransform } from '../../src/domain/entities';
import { expect, test, type TestProduction } from '../support/fixtures';
import { dragFinger } from '../support/stageInput';
import { createDrawingSetPdf, createPlanPng, type TestFile } from '../support/testImages';
import { fetchPlan, getBackdrop, getBackdropPoint } from './planCanvas';

async function importBackdrop(production: TestProduction, file: TestFile): Promise<PreviewDevice> {
  const device = await production.open('Ground plan');
  await device.pickFile(() => device.tapButton('Choose file'), file);
  await device.page.getByRole('button', { name: 'Set scale' }).waitFor();
  await getBackdrop(device.page).waitFor();
  return device;
}

function expectTransform(
  production: TestProduction,
  expected: Partial<Record<keyof BackdropTransform, unknown>>,
): Promise<void> {
  return expect
    .poll(async () => (await fetchPlan(production)).groundPlan.backdropTransform ?? {})
    .toMatchObject(expected);
}

test('two marked points and their distance set the scale', async ({ browser, production }) => {
  const device = await importBackdrop(production, await createPlanPng(browser));
  const { page } = device;

  await device.tapButton('Set scale');
  const [left, right] = [await getBackdropPoint(page, 0.25, 0.5), await getBackdropPoint(page, 0.75, 0.5)];
  await page.touchscreen.tap(left.x, left.y);
  await page.touchscreen.tap(right.x, right.y);
  await device.tapButton('Enter distance');
  await device.fillField('Real distance', '6');
  await device.tapButton('Save');

  await expectTransform(production, { width: expect.closeTo(12, 0), height: expect.closeTo(8.4, 0) });
});

test('dragging moves the backdrop', async ({ browser, production }) => {
  const { page } = await importBackdrop(production, await createPlanPng(browser));

  await dragFinger(page, await getBackdropPoint(page, 0.5, 0.5), await getBackdropPoint(page, 0.7, 0.5));

  await expectTransform(production, { x: expect.closeTo(2, 1), y: expect.closeTo(4, 1) });
});

test('dragging the handle turns the backdrop', async ({ browser, production }) => {
  const { page } = await importBackdrop(production, await createPlanPng(browser));

  await dragFinger(page, await getBackdropPoint(page, 0.5, 0.04), await getBackdropPoint(page, 0.9, 0.51));

  await expectTransform(production, { rotation: 90 });
});

test('the chosen page of a PDF becomes the backdrop', async ({ production }) => {
  const device = await production.open('Ground plan');

  await device.pickFile(() => device.tapButton('Choose file'), await createDrawingSetPdf());
  await device.tapButton('Page 2');

  await expectTransform(production, { width: 10, height: expect.closeTo(5, 1) });
});

test('an image over 4096 px is stored downscaled', async ({ browser, production }) => {
  const { page } = await importBackdrop(
    production,
    await createPlanPng(browser, { width: 5000, height: 500 }),
  );

  await expect(getBackdrop(page)).toHaveJSProperty('naturalWidth', 4096);
});
