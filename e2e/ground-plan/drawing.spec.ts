import { createPlanShape } from '../../src/database/repositories/groundPlan';
import { expect, test, type TestProduction } from '../support/fixtures';
import { chooseTool } from '../support/stageInput';
import { dragOnStage, fetchPlan, getCanvas, tapOnStage } from './planCanvas';

function seedBox({ store, id }: TestProduction): Promise<string> {
  return createPlanShape(store, id, { type: 'rectangle', points: [-3, 2, 1, 5], text: '' });
}

function expectShapePoints(production: TestProduction, expectedPoints: number[][]): Promise<void> {
  return expect
    .poll(async () => (await fetchPlan(production)).shapes.map(({ points }) => points))
    .toEqual(expectedPoints);
}

test('a dragged line snaps to quarter spacings', async ({ production }) => {
  const { page } = await production.open('Ground plan');
  await chooseTool(page, 'Line');

  await dragOnStage(page, { x: -2.06, y: 1.05 }, { x: 3.2, y: 5.55 });

  await expectShapePoints(production, [[-2, 1, 3.25, 5.5]]);
});

test('a new arc is bent by its middle handle', async ({ production }) => {
  const { page } = await production.open('Ground plan');
  await chooseTool(page, 'Arc');
  await dragOnStage(page, { x: -2, y: 2 }, { x: 2, y: 2 });
  await page.getByText('Drag the middle handle').waitFor();

  await dragOnStage(page, { x: 0, y: 3 }, { x: 0, y: 0.5 });

  await expectShapePoints(production, [[-2, 2, 0, 0.5, 2, 2]]);
});

test('text is placed with a tap', async ({ production }) => {
  const device = await production.open('Ground plan');
  await chooseTool(device.page, 'Text');

  await tapOnStage(device.page, { x: 2, y: 7 });
  await device.fillField('Words', 'Harbour wall');
  await device.tapButton('Save');

  await expect(getCanvas(device.page).getByText('Harbour wall')).toBeVisible();
});

test('a box is moved by its inside and resized by a corner', async ({ production }) => {
  await seedBox(production);
  const { page } = await production.open('Ground plan');

  await dragOnStage(page, { x: -1, y: 3.5 }, { x: 0, y: 4.5 });
  await expectShapePoints(production, [[-2, 3, 2, 6]]);
  await dragOnStage(page, { x: 2, y: 6 }, { x: 4, y: 7 });

  await expectShapePoints(production, [[-2, 3, 4, 7]]);
});

test('a deletion can be undone and redone', async ({ production }) => {
  await seedBox(production);
  const device = await production.open('Ground plan');
  await tapOnStage(device.page, { x: -3, y: 3.5 });
  await device.tapButton('Delete');

  await device.tapButton('Undo');
  await expect(device.page.getByText('Box · 4 × 3 m')).toBeVisible();
  await device.tapButton('Redo');

  await expectShapePoints(production, []);
});

test('a box is added, sized and moved with buttons alone', async ({ production }) => {
  const device = await production.open('Ground plan');
  await chooseTool(device.page, 'Box');

  await device.tapButton('Add at centre stage');
  await device.tapButton('Edit');
  await device.fillField('Width', '600 cm');
  await device.tapButton('Save');
  await device.page.getByText('Box · 6 × 1 m').waitFor();
  await device.tapButton('Move upstage');

  await expectShapePoints(production, [[-3, 3.6, 3, 4.6]]);
});

test('a viewer’s editing controls are disabled', async ({ production }) => {
  const { page } = await production.open('Ground plan', { account: await production.addMember('viewer') });

  await expect(page.getByRole('button', { name: 'Stage size' })).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Line', exact: true })).toBeDisabled();
});
