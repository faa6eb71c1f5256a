import { insertChart } from '../../src/database/repositories/charts';
import { setPlacements, updatePlacements } from '../../src/database/repositories/placements';
import { createStrokes } from '../../src/database/repositories/strokes';
import { createSetItem } from '../../src/database/repositories/subjects';
import { listRows } from '../../src/database/visibleRows';
import { createId } from '../../src/domain/ids';
import { Finger } from '../support/Finger';
import { expect, test } from '../support/fixtures';
import { chooseTool, dragFinger } from '../support/stageInput';
import {
  expectMarkerAt,
  getCenter,
  getMarker,
  openChart,
  readStagePoint,
  seedChart,
  tapStage,
  toPagePoint,
} from './chartFixtures';

test('the readout follows a drag, which a collaborator’s change does not interrupt', async ({
  production,
}) => {
  const { chartId, performerIds } = await seedChart(production, {
    Mara: { x: 0, y: 2 },
    Tobias: { x: -3, y: 6 },
  });
  const { page } = await openChart(production);
  const finger = await Finger.attach(page);
  await finger.press(await toPagePoint(page, 0, 2));
  await finger.moveTo(await toPagePoint(page, 2.25, 3));
  await expect(page.getByTestId('positionReadout')).toHaveText('2¼ stage left · 3 m upstage');

  await updatePlacements(production.store, production.id, chartId, [{ subjectId: performerIds[1]!, x: -1 }]);
  await production.owner.sync();
  await expectMarkerAt(page, 'Tobias', -1, 6);
  await finger.moveTo(await toPagePoint(page, 4, 1));
  await finger.lift();

  await expect
    .poll(async () => {
      await production.owner.sync();
      return listRows(production.store, 'placement', production.id, { subjectId: performerIds[0]! });
    })
    .toMatchObject([{ x: 4, y: 1 }]);
});

test('a second finger cancels a drag, and nothing is saved', async ({ production }) => {
  await seedChart(production, { Mara: { x: 0, y: 2 } });
  const { page } = await openChart(production);
  const finger = await Finger.attach(page);
  await finger.press(await toPagePoint(page, 0, 2));
  await finger.moveTo(await toPagePoint(page, 3, 5));
  await finger.press(await toPagePoint(page, 3, 5), await toPagePoint(page, -3, 5));
  await finger.lift();

  await expectMarkerAt(page, 'Mara', 0, 2);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a marker dropped on a tray exits to that wing', async ({ production }) => {
  await seedChart(production, { Mara: { x: 0, y: 2 } });
  const { page } = await openChart(production);
  const tray = page.getByRole('group', { name: 'Off left' });
  await dragFinger(page, await toPagePoint(page, 0, 2), await getCenter(tray));

  await expect(tray.getByRole('button', { name: 'Mara' })).toBeVisible();
  await expect(getMarker(page, 'Mara')).toBeHidden();
});

test('each tap on the stage places the next performer', async ({ production }) => {
  await seedChart(production, { Mara: null, Tobias: null });
  const device = await openChart(production);
  await device.tapButton('Mara');
  await tapStage(device.page, -2, 3);
  await expectMarkerAt(device.page, 'Mara', -2, 3);
  await tapStage(device.page, 2, 5);
  await expectMarkerAt(device.page, 'Tobias', 2, 5);
});

test('a group selected across the floor forms a line, in one undo step', async ({ production }) => {
  await seedChart(production, { Ada: { x: -2, y: 2 }, Bea: { x: 0.5, y: 6 }, Cy: { x: 2, y: 3 } });
  const device = await openChart(production);
  const { page } = device;
  await dragFinger(page, await toPagePoint(page, -4, 7.5), await toPagePoint(page, 4, 0.5));
  await expect(page.getByText('3 selected')).toBeVisible();
  await device.tapButton('Arrange and more');
  await device.tapButton('Line');
  await expectMarkerAt(page, 'Ada', -2, 4);
  await expectMarkerAt(page, 'Bea', 0, 4);

  await device.tapButton('Undo');
  await expectMarkerAt(page, 'Ada', -2, 2);
  await expectMarkerAt(page, 'Bea', 0.5, 6);
});

test('buttons alone select a performer, move them and apply it to the following charts', async ({
  production,
}) => {
  await seedChart(production, { Mara: { x: 0, y: 2 } });
  await insertChart(production.store, production.id, 'end');
  const device = await openChart(production);
  await device.tapButton('Select from a list');
  await device.page.getByRole('checkbox', { name: /^Mara/ }).tap();
  await device.tapButton('Close');
  await device.tapButton('Nudge and turn');
  await device.tapButton('Nudge right');
  await device.tapButton('Nudge right');
  await device.tapButton('Arrange and more');
  await device.tapButton('Apply to following charts');
  await device.tapButton(/^All following charts/);
  await device.tapButton('Next chart');

  await expect(device.page.getByRole('heading', { name: 'Chart 2' })).toBeVisible();
  await expectMarkerAt(device.page, 'Mara', 0.5, 2);
});

test('undo returns to the chart that it changes', async ({ production }) => {
  await seedChart(production, { Mara: { x: 0, y: 2 } });
  await insertChart(production.store, production.id, 'end');
  const device = await openChart(production);
  const { page } = device;
  await dragFinger(page, await toPagePoint(page, 0, 2), await toPagePoint(page, 3, 3));
  await device.tapButton('Next chart');
  await expect(page.getByRole('heading', { name: 'Chart 2' })).toBeVisible();
  await device.tapButton('Undo');

  await expect(page.getByRole('heading', { name: 'Chart 1' })).toBeVisible();
  await expectMarkerAt(page, 'Mara', 0, 2);
});

test('scenery turns by its knob', async ({ production }) => {
  const { store, id } = production;
  const { chartId } = await seedChart(production, {});
  const subjectId = await createSetItem(store, id, {
    kind: 'scenery',
    name: 'Bench',
    imageKey: null,
    width: 3,
    depth: 1,
  });
  await setPlacements(
    store,
    id,
    [chartId],
    [{ subjectId, subjectType: 'set', x: 0, y: 4, stagePresence: 'onstage', rotation: 0, facing: null }],
  );
  const { page } = await openChart(production);
  await tapStage(page, 1, 4);
  await expect(page.getByTestId('positionReadout')).toBeVisible();
  await dragFinger(page, await toPagePoint(page, 0, 2.8), await toPagePoint(page, -2, 4));

  await expect
    .poll(async () => {
      await production.owner.sync();
      return listRows(store, 'placement', id);
    })
    .toMatchObject([{ x: 0, y: 4, rotation: 90 }]);
});

test('performer’s view turns the stage round', async ({ production }) => {
  await seedChart(production, { Mara: { x: 3, y: 1 } });
  const device = await openChart(production);
  const audienceView = await getCenter(getMarker(device.page, 'Mara'));
  await device.tapButton('View options');
  await device.page.getByRole('switch', { name: 'Performer’s view' }).tap();
  await device.tapButton('Close');

  await expect
    .poll(async () => (await getCenter(getMarker(device.page, 'Mara'))).x)
    .toBeCloseTo(device.page.viewportSize()!.width - audienceView.x, 0);
  expect((await getCenter(getMarker(device.page, 'Mara'))).y).toBeLessThan(audienceView.y);
});

test('scrubbing moves a performer along their drawn path', async ({ production }) => {
  const { store, id } = production;
  const { performerIds } = await seedChart(production, { Mara: { x: -3, y: 2 } });
  const subjectId = performerIds[0]!;
  const chartId = await insertChart(store, id, 'end');
  await updatePlacements(store, id, chartId, [{ subjectId, x: 3 }]);
  const points = [-3, 2, 0.5, 0, 6, 0.5, 3, 2, 0.5];
  await createStrokes(store, id, [
    {
      id: createId(),
      chartId,
      subjectId,
      kind: 'arrow',
      points,
      color: '#f87171',
      width: 2.5,
      authorId: null,
    },
  ]);
  const { page } = await openChart(production);
  await chooseTool(page, 'Play');
  await page.getByRole('slider').tap();

  const canvas = page.getByRole('img', { name: /^Stage/ });
  await expect
    .poll(() => readStagePoint(page.getByTestId('playbackMarker:Mara'), canvas))
    .toEqual({ x: expect.closeTo(0, 0), y: expect.closeTo(6, 0) });
});

test('play runs to the last chart, which then opens', async ({ production }) => {
  const { performerIds } = await seedChart(production, { Mara: { x: -3, y: 2 } });
  const chartId = await insertChart(production.store, production.id, 'end');
  await updatePlacements(production.store, production.id, chartId, [{ subjectId: performerIds[0]!, x: 3 }]);
  const { page } = await openChart(production);
  await chooseTool(page, 'Play');
  await page.getByRole('button', { name: 'Play from here' }).waitFor();
  await chooseTool(page, 'Move');

  await expectMarkerAt(page, 'Mara', 3, 2);
});

test('a viewer cannot move a marker', async ({ production }) => {
  await seedChart(production, { Mara: { x: 0, y: 2 } });
  const { page } = await openChart(production, 'Chart 1', { account: await production.addMember('viewer') });
  await dragFinger(page, await toPagePoint(page, 0, 2), await toPagePoint(page, 3, 5));
  await tapStage(page, 0, 2);

  await expect(page.getByTestId('positionReadout')).toContainText('2 m upstage');
  await expect(page.getByRole('radio', { name: 'Draw' })).toBeDisabled();
});
