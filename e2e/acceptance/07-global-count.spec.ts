import { createPerformers } from '../../src/database/repositories/subjects';
import { getCell, typeAtCell } from '../score/scorePage';
import { expect, test } from '../support/fixtures';

test('text at bar 2 count 3 of a 4 × 8 score section is labelled count 11', async ({ production }) => {
  await createPerformers(production.store, production.id, [
    { name: 'Tobias', label: 'TO', color: '#60a5fa' },
  ]);
  const device = await production.open('Staging score');
  const { page } = device;
  await device.tapButton('Add section');
  await device.fillField('Title', 'Light the Lamp');
  await device.fillField('Bars', '4');
  await device.tapButton('Create section');
  await expect(page.getByText('4 bars × 8 counts').filter({ visible: true })).toBeVisible();

  await device.tapButton('Bar 2');
  const cell = getCell(page, 'Tobias', 2, 3);
  await typeAtCell(cell, 'Step touch\n');
  await expect(cell).toHaveAccessibleName(/Step touch/);
  await cell.tap();

  await expect(page.getByText('Bar 2, count 3', { exact: true })).toBeVisible();
  await expect(page.getByText('count 11', { exact: true })).toBeVisible();
});
