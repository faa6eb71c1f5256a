import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { expect, test, type TestProduction } from '../support/fixtures';
import { expectMarkerAt, getCenter, getMarker, openChart, seedChart } from './chartFixtures';

async function openZoomButtons(production: TestProduction): Promise<PreviewDevice> {
  await seedChart(production, { Mara: { x: -1, y: 4 }, Tobias: { x: 1, y: 4 } });
  const device = await openChart(production);
  await device.tapButton('View options');
  await device.page.getByRole('switch', { name: 'Zoom and pan buttons' }).tap();
  await device.tapButton('Close');
  return device;
}

test('the buttons zoom in, and fit the stage again', async ({ production }) => {
  const device = await openZoomButtons(production);
  const { page } = device;
  const getGap = async (): Promise<number> =>
    (await getCenter(getMarker(page, 'Tobias'))).x - (await getCenter(getMarker(page, 'Mara'))).x;
  await expectMarkerAt(page, 'Mara', -1, 4);
  const fittedGap = await getGap();

  await device.tapButton('Zoom in');
  await expect.poll(getGap).toBeCloseTo(2 * fittedGap, 0);

  await device.tapButton('Fit the stage');
  await expectMarkerAt(page, 'Mara', -1, 4);
});

test('an arrow pans until the edge of the stage', async ({ production }) => {
  const device = await openZoomButtons(production);
  const { page } = device;
  await device.tapButton('Zoom in');

  await device.tapButton('Pan right');
  await device.tapButton('Pan right');

  await expect(page.getByRole('button', { name: 'Pan right' })).toBeDisabled();
  await expect.poll(async () => (await getCenter(getMarker(page, 'Mara'))).x).toBeLessThan(0);
});
