import { setBackdrop, updateStage } from '../../src/database/repositories/groundPlan';
import { createId } from '../../src/domain/ids';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { chooseTool } from '../support/stageInput';
import { createDrawingSetPdf, createPlanPng } from '../support/testImages';
import { getBackdrop, getBackdropPoint } from './planCanvas';

test('an empty plan and its forms', async ({ production }) => {
  const device = await production.open('Ground plan');
  const { page } = device;
  await checkScreen(page, 'ground-plan-empty');

  await device.tapButton('Number line');
  await checkScreen(page, 'ground-plan-number-line');
  await device.tapButton('Cancel');

  await device.pickFile(() => device.tapButton('Choose file'), {
    name: 'plan.png',
    mimeType: 'image/png',
    buffer: Buffer.from('text'),
  });
  await expect(page.getByRole('alert')).toContainText('not a JPEG, PNG or PDF');
  await checkScreen(page, 'ground-plan-import-error');

  await device.pickFile(() => device.tapButton('Choose file'), await createDrawingSetPdf());
  await expect(page.getByRole('dialog').locator('img')).toHaveCount(3);
  await checkScreen(page, 'ground-plan-pdf-pages');
  await device.tapButton('Close');

  await device.tapButton('Stage size');
  await page.getByRole('radio', { name: 'Feet' }).tap();
  await device.fillField('Depth', '900');
  await device.tapButton('Save');
  await checkScreen(page, 'ground-plan-stage-size');
});

test('a drawn plan', async ({ demo }) => {
  const device = await demo.open('Ground plan');
  const { page } = device;
  await checkScreen(page, 'ground-plan-drawn');

  await chooseTool(page, 'Arc');
  await device.tapButton('Add at centre stage');
  await checkScreen(page, 'ground-plan-selection');

  await device.tapButton('Edit');
  await checkScreen(page, 'ground-plan-shape-form');
  await device.tapButton('Cancel');

  await chooseTool(page, 'Select');
  await device.tapButton('All shapes');
  await checkScreen(page, 'ground-plan-shape-list');
  await device.tapButton('Close');

  await device.tapButton('Zoom and pan buttons');
  await device.tapButton('Zoom in');
  await checkScreen(page, 'ground-plan-zoom-buttons');
});

test('a backdrop imported offline', async ({ browser, production }) => {
  const device = await production.open('Ground plan');
  const { page } = device;
  await device.setAirplaneMode(true);
  await device.pickFile(() => device.tapButton('Choose photo'), await createPlanPng(browser));
  await device.tapButton('Turn a quarter clockwise');
  await expect(page.getByText('Not uploaded yet')).toBeVisible();
  await checkScreen(page, 'ground-plan-backdrop');

  await device.tapButton('Set scale');
  await getBackdrop(page).waitFor();
  for (const xFraction of [0.2, 0.8]) {
    const { x, y } = await getBackdropPoint(page, xFraction, 0.6);
    await page.touchscreen.tap(x, y);
  }
  await checkScreen(page, 'ground-plan-scale');
  await device.tapButton('Cancel');

  await device.tapButton('More backdrop options');
  await checkScreen(page, 'ground-plan-backdrop-menu');
  await device.tapButton(/Size and position/);
  await checkScreen(page, 'ground-plan-backdrop-position');
});

test('a viewer whose backdrop is not uploaded yet', async ({ production }) => {
  await updateStage(production.store, production.id, { unit: 'ft' });
  await setBackdrop(production.store, production.id, createId(), {
    x: 0,
    y: 4,
    width: 10,
    height: 7,
    rotation: 0,
  });
  const { page } = await production.open('Ground plan', { account: await production.addMember('viewer') });

  await expect(page.getByText('Waiting for upload')).toBeVisible();
  await checkScreen(page, 'ground-plan-read-only');
});
