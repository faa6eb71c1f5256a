import { expectMarkerAt, openChart, seedChart, toPagePoint } from '../charts/chartFixtures';
import { expect, test } from '../support/fixtures';
import { dragFinger } from '../support/stageInput';

const FORTY_POSITIONS = Object.fromEntries(
  Array.from({ length: 40 }, (_, index) => [
    `Dancer ${index + 1}`,
    { x: (index % 8) - 4, y: 3 + Math.floor(index / 8) },
  ]),
);

test('three offline edits are pending, then reach a second device', async ({ production }) => {
  await seedChart(production, FORTY_POSITIONS);
  const device = await openChart(production);
  const { page } = device;
  await device.setAirplaneMode(true);

  await dragFinger(page, await toPagePoint(page, -4, 3), await toPagePoint(page, -2, 1));
  await expectMarkerAt(page, 'Dancer 1', -2, 1);
  await device.tapButton('Add a chart after this one');
  await page.getByRole('heading', { name: 'Chart 2' }).waitFor();
  await dragFinger(page, await toPagePoint(page, 3, 3), await toPagePoint(page, 2, 1));
  await expectMarkerAt(page, 'Dancer 8', 2, 1);
  await device.goBack();
  await device.goBack();
  await expect(page.getByTestId('sync-banner')).toContainText('Pending 3 changes');

  await device.setAirplaneMode(false);
  await device.waitUntilSynced();
  const secondDevice = await openChart(production, 'Chart 2');
  await expectMarkerAt(secondDevice.page, 'Dancer 1', -2, 1);
  await expectMarkerAt(secondDevice.page, 'Dancer 8', 2, 1);
});
