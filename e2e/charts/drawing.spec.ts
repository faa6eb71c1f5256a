import type { Page } from '@playwright/test';
import { insertChart } from '../../src/database/repositories/charts';
import { updatePlacements } from '../../src/database/repositories/placements';
import { listRows } from '../../src/database/visibleRows';
import type { Stroke } from '../../src/domain/entities';
import { Finger } from '../support/Finger';
import { expect, test, type TestProduction } from '../support/fixtures';
import { chooseTool, dragFinger } from '../support/stageInput';
import {
  expectMarkerAt,
  getCenter,
  getMarker,
  getStrokePaths,
  openChart,
  seedChart,
  tapStage,
  toPagePoint,
} from './chartFixtures';
import { Pen } from './Pen';

async function openDrawing(
  production: TestProduction,
  tool = 'Draw',
): Promise<{ page: Page; finger: Finger; pen: Pen; maraId: string }> {
  const { performerIds } = await seedChart(production, { Mara: { x: -3, y: 6 }, Tobias: { x: 0, y: 6 } });
  const { page } = await openChart(production);
  await chooseTool(page, tool);
  return { page, finger: await Finger.attach(page), pen: await Pen.attach(page), maraId: performerIds[0]! };
}

async function waitForStoredStrokes(production: TestProduction, count: number): Promise<Stroke[]> {
  const readStrokes = async (): Promise<Stroke[]> => {
    await production.owner.sync();
    return listRows(production.store, 'stroke', production.id);
  };
  await expect.poll(readStrokes).toHaveLength(count);
  return readStrokes();
}

function expectEnds({ points }: Stroke, expected: [number, number, number, number]): void {
  expect([...points.slice(0, 2), ...points.slice(-3, -1)]).toEqual(
    expected.map((value) => expect.closeTo(value, 1)),
  );
}

test('a pen draws with its pressure', async ({ production }) => {
  const { page, pen } = await openDrawing(production);
  await pen.draw(await toPagePoint(page, -3, 2), await toPagePoint(page, 3, 3));

  const [stroke] = await waitForStoredStrokes(production, 1);
  expectEnds(stroke!, [-3, 2, 3, 3]);
  expect(stroke!.points[2]).toBeLessThan(0.4);
  expect(stroke!.points.at(-1)).toBe(1);
});

test('a palm that lands before the pen neither draws nor zooms', async ({ production }) => {
  const { page, pen, finger } = await openDrawing(production);
  await finger.press(await toPagePoint(page, 4, 1));
  await finger.moveTo(await toPagePoint(page, 3.5, 1));
  await pen.draw(await toPagePoint(page, -1, 3), await toPagePoint(page, -4, 4));
  await finger.lift();

  const [stroke] = await waitForStoredStrokes(production, 1);
  expectEnds(stroke!, [-1, 3, -4, 4]);
  await expectMarkerAt(page, 'Mara', -3, 6);
});

test('a palm that lands after the pen does not disturb its stroke', async ({ production }) => {
  const { page, pen, finger } = await openDrawing(production);
  await pen.press(await toPagePoint(page, -4, 3));
  await pen.moveTo(await toPagePoint(page, -2, 3));
  await finger.press(await toPagePoint(page, 4, 1));
  await finger.moveTo(await toPagePoint(page, 3, 0.5));
  await pen.moveTo(await toPagePoint(page, 1, 3));
  await pen.lift();
  await finger.lift();

  const [stroke] = await waitForStoredStrokes(production, 1);
  expectEnds(stroke!, [-4, 3, 1, 3]);
  expect(stroke!.points.filter((_, index) => index % 3 === 1).every((y) => Math.abs(y - 3) < 0.05)).toBe(
    true,
  );
});

test('with no stylus, one finger draws a path that belongs to the performer it starts from', async ({
  production,
}) => {
  const { page, maraId } = await openDrawing(production);
  await dragFinger(page, await toPagePoint(page, -3, 6), await toPagePoint(page, 2, 2));

  const [stroke] = await waitForStoredStrokes(production, 1);
  expectEnds(stroke!, [-3, 6, 2, 2]);
  expect(stroke!.subjectId).toBe(maraId);
});

test('two fingers zoom without drawing, and a stroke then lands under the finger', async ({ production }) => {
  const { page, finger } = await openDrawing(production);
  await finger.press(await toPagePoint(page, -2.5, 6), await toPagePoint(page, -0.5, 6));
  await finger.moveTo(await toPagePoint(page, -3.5, 6), await toPagePoint(page, 0.5, 6));
  await finger.lift();
  await expect(page.getByRole('button', { name: 'Fit the stage' })).toBeVisible();
  await expectMarkerAt(page, 'Mara', -4.5, 6);
  await expectMarkerAt(page, 'Tobias', 1.5, 6);

  await dragFinger(
    page,
    await getCenter(getMarker(page, 'Mara')),
    await getCenter(getMarker(page, 'Tobias')),
  );
  const [stroke] = await waitForStoredStrokes(production, 1);
  expectEnds(stroke!, [-3, 6, 0, 6]);
});

test('the eraser removes the arrow that it crosses, and undo restores it', async ({ production }) => {
  const { page } = await openDrawing(production, 'Arrow');
  await dragFinger(page, await toPagePoint(page, -3, 2), await toPagePoint(page, 3, 2));
  await waitForStoredStrokes(production, 1);

  await chooseTool(page, 'Erase');
  await dragFinger(page, await toPagePoint(page, 0, 4), await toPagePoint(page, 0, 0.5));
  await waitForStoredStrokes(production, 0);
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(getStrokePaths(page)).toHaveCount(2);
});

test('a button draws an arrow from a performer’s previous position', async ({ production }) => {
  const { store, id } = production;
  const subjectId = (await seedChart(production, { Mara: { x: -3, y: 6 } })).performerIds[0]!;
  await updatePlacements(store, id, await insertChart(store, id, 'end'), [{ subjectId, x: 2 }]);
  const device = await openChart(production, 'Chart 2');
  await tapStage(device.page, 2, 6);
  await device.tapButton('Arrange and more');
  await device.tapButton('Draw the move as an arrow');

  const [stroke] = await waitForStoredStrokes(production, 1);
  expect(stroke).toMatchObject({ kind: 'arrow', subjectId });
  expectEnds(stroke!, [-3, 6, 1.45, 6]);
});

test('a tap of the eraser removes an arrow', async ({ production }) => {
  const { page } = await openDrawing(production, 'Arrow');
  await dragFinger(page, await toPagePoint(page, -3, 2), await toPagePoint(page, 3, 2));
  await waitForStoredStrokes(production, 1);

  await chooseTool(page, 'Erase');
  await tapStage(page, 0, 2);
  await waitForStoredStrokes(production, 0);
});
