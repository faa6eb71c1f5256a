import { readFile } from 'node:fs/promises';
import { deleteChart, insertChart } from '../../src/database/repositories/charts';
import { expect, test, type TestProduction } from '../support/fixtures';
import { openChart } from './chartFixtures';

async function seedTitles({ store, id }: TestProduction, titles: string[]): Promise<string[]> {
  const chartIds = [];
  for (const title of titles) chartIds.push(await insertChart(store, id, 'end', { title }));
  return chartIds;
}

test('a chart that is moved takes the number of the chosen one', async ({ production }) => {
  await seedTitles(production, ['Opening', 'Storm', 'Finale']);
  const device = await production.open('Charts');
  await device.tapButton('Options for 3 · Finale');
  await device.tapButton('Move to…');
  await device.page.getByRole('dialog').getByRole('button', { name: '1 · Opening' }).tap();

  await expect(device.page.getByRole('button', { name: '1 · Finale', exact: true })).toBeVisible();
});

test('a deleted chart returns with Undo', async ({ production }) => {
  await seedTitles(production, ['Opening', 'Storm']);
  const device = await production.open('Charts');
  await device.tapButton('Options for 1 · Opening');
  await device.tapButton('Delete chart');
  await expect(device.page.getByRole('button', { name: '1 · Storm', exact: true })).toBeVisible();
  await device.tapButton('Undo');

  await expect(device.page.getByRole('button', { name: '1 · Opening', exact: true })).toBeVisible();
});

test('the editor moves to a neighbour when a collaborator deletes its chart', async ({ production }) => {
  const chartIds = await seedTitles(production, ['Opening', 'Storm']);
  const { page } = await openChart(production, '2 · Storm');
  await deleteChart(production.store, production.id, chartIds[1]!);
  await production.owner.sync();

  await expect(page.getByRole('heading', { name: 'Opening' })).toBeVisible();
});

test('the title and counts show in the header once saved', async ({ production }) => {
  await seedTitles(production, ['']);
  const device = await openChart(production);
  await device.tapButton('Title');
  await device.fillField('Title', 'Mara comes home');
  await device.fillField('From count', '9');
  await device.fillField('To count', '16');
  await device.tapButton('Save');

  await expect(device.page.getByRole('heading', { name: 'Mara comes home' })).toBeVisible();
  await expect(device.page.getByText('Chart 1 of 1 · counts 9–16')).toBeVisible();
});

test('the index shows a title that was saved in the editor', async ({ production }) => {
  await seedTitles(production, ['']);
  const device = await openChart(production);
  await device.tapButton('Title');
  await device.fillField('Title', 'Finale');
  await device.tapButton('Save');
  await device.goBack();

  await expect(device.page.getByRole('button', { name: '1 · Finale', exact: true })).toBeVisible();
});

test('Production home continues from the chart that was last open', async ({ production }) => {
  await seedTitles(production, ['Opening', 'Storm']);
  const device = await openChart(production, '1 · Opening');
  await device.tapButton('Next chart');
  await device.page.getByRole('heading', { name: 'Storm' }).waitFor();
  await device.goBack();
  await device.goBack();

  await expect(device.page.getByRole('button', { name: /Continue.*Storm/i })).toBeVisible();
});

test('the chips lead to the script and to the score', async ({ demo }) => {
  const device = await openChart(demo, '3 · The queue');
  await device.tapButton(/^Bar /);
  await expect(device.page.getByRole('heading', { name: 'Mind the Step' })).toBeVisible();
  await device.goBack();
  await device.tapButton(/^Page /);
  await expect(device.page.getByRole('heading', { name: 'Script', exact: true })).toBeVisible();
});

test('a chart is shared as a PNG', async ({ demo }) => {
  const device = await openChart(demo, '2 · Odile clocks on');
  await device.tapButton('More');
  await device.tapButton('Share as image');
  await device.page.getByRole('img', { name: '2 · Odile clocks on' }).waitFor();
  const { fileName, path } = await device.receiveSharedFile(() => device.tapButton('Share'));

  expect(fileName).toBe('Chart 2.png');
  expect((await readFile(path)).subarray(1, 4).toString()).toBe('PNG');
});
