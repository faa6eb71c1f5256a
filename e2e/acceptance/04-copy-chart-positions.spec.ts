import { createPerformers } from '../../src/database/repositories/subjects';
import { expectMarkerAt, getCenter, toPagePoint } from '../charts/chartFixtures';
import { expect, test } from '../support/fixtures';
import { dragFinger } from '../support/stageInput';

test('a new chart starts with the last positions, and moving in it leaves the first unchanged', async ({
  production,
}) => {
  await createPerformers(production.store, production.id, [
    { name: 'Mara', label: 'MA', color: '#f87171' },
    { name: 'Tobias', label: 'TO', color: '#60a5fa' },
  ]);
  const device = await production.open('Charts');
  const { page } = device;
  await device.tapButton('Add the first chart');

  await dragFinger(
    page,
    await getCenter(page.getByRole('button', { name: 'Mara' })),
    await toPagePoint(page, -2, 3),
  );
  await expectMarkerAt(page, 'Mara', -2, 3);
  await dragFinger(
    page,
    await getCenter(page.getByRole('button', { name: 'Tobias' })),
    await toPagePoint(page, 2, 5),
  );
  await expectMarkerAt(page, 'Tobias', 2, 5);

  await device.tapButton('Add a chart after this one');
  await expect(page.getByRole('heading', { name: 'Chart 2' })).toBeVisible();
  await expectMarkerAt(page, 'Mara', -2, 3);
  await expectMarkerAt(page, 'Tobias', 2, 5);

  await dragFinger(page, await toPagePoint(page, -2, 3), await toPagePoint(page, 3, 1));
  await expectMarkerAt(page, 'Mara', 3, 1);

  await device.tapButton('Previous chart');
  await expect(page.getByRole('heading', { name: 'Chart 1' })).toBeVisible();
  await expectMarkerAt(page, 'Mara', -2, 3);
  await expectMarkerAt(page, 'Tobias', 2, 5);
});
