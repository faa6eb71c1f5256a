import { createTestScore, TEST_SECTION_TITLE } from '../../dev/testing/scoreFixtures';
import { listSectionSummaries } from '../../src/database/repositories/scoreSections';
import { expect, test } from '../support/fixtures';
import { expectSynced, getCell, openScore } from './scorePage';

test('a section is duplicated, renamed, moved and deleted', async ({ production }) => {
  await createTestScore(production.store, production.id);
  const listTitles = async () =>
    (await listSectionSummaries(production.store, production.id)).map(({ title }) => title);
  const device = await production.open('Staging score');
  await device.tapButton(`Options for ${TEST_SECTION_TITLE}`);
  await device.tapButton('Duplicate');
  await device.tapButton(`Options for ${TEST_SECTION_TITLE} (copy)`);
  await device.tapButton(/^Edit section/);
  await device.fillField('Title', 'Overture');
  await device.tapButton('Save');
  await device.tapButton('Options for Overture');
  await device.tapButton('Move up');
  await expectSynced(production, listTitles, ['Overture', TEST_SECTION_TITLE]);

  await device.tapButton('Options for Overture');
  await device.tapButton('Delete section');
  await device.answerDialog('Delete');
  await expectSynced(production, listTitles, [TEST_SECTION_TITLE]);
});

test('a pickup bar renumbers the global counts after it', async ({ production }) => {
  await createTestScore(production.store, production.id);
  const device = await openScore(production);
  await device.tapButton('Options for bar 1');
  await device.tapButton('Length and label');
  for (let step = 0; step < 6; step++) await device.tapButton('Decrease Counts');
  await device.fillField('Label', 'Pickup');
  await device.tapButton('Save');
  await expect(device.page.getByRole('button', { name: 'Bar 1 · Pickup' })).toBeVisible();
  await getCell(device.page, 'Dancer 1', 2, 1).tap();
  await expect(device.page.getByText('count 3', { exact: true })).toBeVisible();
});

test('deleting a bar with text asks first, and later moves stay in their bar', async ({ production }) => {
  const score = await createTestScore(production.store, production.id);
  await score.writeMove(score.performerIds, 1, 1, 'Kick');
  await score.writeMove(score.performerIds, 11, 11, 'Turn');
  const device = await openScore(production);
  await device.tapButton('Options for bar 1');
  await device.tapButton('Delete bar');
  await expect(device.page.getByRole('alertdialog')).toContainText('Remove 3 moves and lyrics?');
  await device.answerDialog('Remove');
  await expect(getCell(device.page, 'Dancer 1', 1, 3)).toHaveAccessibleName(/Turn/);
});

test('an added bar scrolls into view', async ({ production }) => {
  await createTestScore(production.store, production.id);
  const device = await openScore(production);
  await device.tapButton('Add bar');
  await expect(getCell(device.page, 'Dancer 1', 5, 1)).toBeInViewport();
});

test('a score without performers leads to the cast', async ({ production }) => {
  await createTestScore(production.store, production.id, { performerCount: 0 });
  const device = await openScore(production);
  await device.tapButton('Add performers');
  await expect(device.page.getByRole('heading', { name: 'Cast & objects' })).toBeVisible();
});
