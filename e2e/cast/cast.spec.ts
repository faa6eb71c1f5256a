import { insertChart } from '../../src/database/repositories/charts';
import { setPlacements } from '../../src/database/repositories/placements';
import { createPerformers } from '../../src/database/repositories/subjects';
import { listRows } from '../../src/database/visibleRows';
import { sortPerformers } from '../../src/domain/stage/subjectSorting';
import { expect, test, type TestProduction } from '../support/fixtures';
import { createPlanPng } from '../support/testImages';

const MARA = { name: 'Mara', label: 'MA', color: '#f87171' };

async function fetchCast(production: TestProduction): Promise<string[]> {
  await production.owner.sync();
  const performers = await listRows(production.store, 'performer', production.id);
  return sortPerformers(performers).map(({ label, name }) => `${label} ${name}`);
}

test('the return key adds one performer after another', async ({ production }) => {
  const device = await production.open('Cast & objects');
  await device.tapButton('Add performer');

  for (const name of ['Mara', 'Mark', 'Tobias']) {
    await device.fillField('Name', name);
    await device.page.keyboard.press('Enter');
    await device.page.getByText(`${name} added`).waitFor();
  }
  await device.tapButton('Done');

  await expect.poll(() => fetchCast(production)).toEqual(['MA Mara', 'MR Mark', 'TO Tobias']);
});

test('a pasted list adds a cast in natural order', async ({ production }) => {
  const device = await production.open('Cast & objects');

  await device.tapButton('Paste a list');
  await device.fillField('Names', '1. Dancer 10\r\n\r\n• Dancer 2\r\n');
  await device.tapButton('Add 2 performers');

  await expect(device.page.getByRole('button', { name: /^Dancer/ })).toHaveText([/Dancer 2/, /Dancer 10/]);
});

test('deleting a performer who is in use names the chart', async ({ production }) => {
  const { store, id } = production;
  const [subjectId] = await createPerformers(store, id, [MARA]);
  const chartId = await insertChart(store, id, 'end', { title: 'Opening' });
  await setPlacements(
    store,
    id,
    [chartId],
    [
      {
        subjectId: subjectId!,
        subjectType: 'performer',
        x: 0,
        y: 1,
        stagePresence: 'onstage',
        rotation: 0,
        facing: null,
      },
    ],
  );
  const device = await production.open('Cast & objects');

  await device.tapButton(/^Mara/);
  await device.tapButton('Delete');
  await expect(device.page.getByRole('alertdialog')).toContainText('Chart 1 (Opening)');
  await device.answerDialog('Delete');

  await expect.poll(() => fetchCast(production)).toEqual([]);
});

test('an unused performer is deleted without a question, and Undo restores them', async ({ production }) => {
  await createPerformers(production.store, production.id, [MARA]);
  const device = await production.open('Cast & objects');
  await device.tapButton(/^Mara/);
  await device.tapButton('Delete');
  await device.page.getByText('No performers yet').waitFor();

  await device.tapButton('Undo');

  await expect(device.page.getByRole('button', { name: /^Mara/ })).toBeVisible();
});

test('scenery and its picture reach a second device', async ({ browser, production }) => {
  const device = await production.open('Cast & objects');
  await device.page.getByRole('radio', { name: 'Scenery' }).tap();
  await device.tapButton('Add scenery');
  await device.fillField('Name', 'Jetty');
  await device.fillField('Width', `10'`);
  await device.pickFile(() => device.tapButton('Choose photo'), await createPlanPng(browser));
  await device.page.getByRole('button', { name: 'Remove picture' }).waitFor();
  await device.tapButton('Save');

  const { page } = await production.open('Cast & objects');
  await page.getByRole('radio', { name: 'Scenery' }).tap();

  const row = page.getByRole('button', { name: /^Jetty 3.05 × 1 m/ });
  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 1000);
});
