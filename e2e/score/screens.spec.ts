import { createTestScore } from '../../dev/testing/scoreFixtures';
import { deleteSection, createSection } from '../../src/database/repositories/scoreSections';
import { checkScreen } from '../support/checkScreen';
import { test } from '../support/fixtures';
import { getCell, openScore, typeAtCell } from './scorePage';

const DEMO_SECTION_TITLE = 'Mind the Step';

test('a new score', async ({ production }) => {
  const device = await production.open('Staging score');
  await checkScreen(device.page, 'score-sections-empty');
  await device.tapButton('Add section');
  await device.tapButton('Create section');
  await checkScreen(device.page, 'score-section-form');
  await device.fillField('Title', 'Overture');
  await device.tapButton('Create section');
  await checkScreen(device.page, 'score-no-performers');
});

test('a written score', async ({ demo }) => {
  const device = await demo.open('Staging score');
  const { page } = device;
  await checkScreen(page, 'score-sections');
  await device.tapButton(new RegExp(`^${DEMO_SECTION_TITLE}`));
  await checkScreen(page, 'score');
  await page.getByRole('button', { name: /count 3: Clip ticket/ }).tap();
  await checkScreen(page, 'score-selected');
  await device.tapButton('Select');
  await device.tapButton('Increase selected rows');
  await device.tapButton('Increase selected counts');
  await checkScreen(page, 'score-range');
  await device.tapButton('Chart');
  await checkScreen(page, 'score-chart-links');
  await device.tapButton('Close');
  await device.tapButton('Options for bar 1');
  await checkScreen(page, 'score-bar-menu');
  await device.tapButton('Length and label');
  await checkScreen(page, 'score-bar-form');
  await device.tapButton('Cancel');
  await device.tapButton('More');
  await device.tapButton('Count along');
  await checkScreen(page, 'score-count-along');
});

test('a score read by a viewer', async ({ demo }) => {
  const { page } = await openScore(demo, { account: await demo.addMember('viewer') }, DEMO_SECTION_TITLE);
  await page.getByRole('button', { name: /count 1: Mind the step/ }).tap();
  await checkScreen(page, 'score-viewer');
});

test('60 performers and long text', async ({ production }) => {
  await createTestScore(production.store, production.id, { performerCount: 60 });
  const title = 'The long reprise in which the whole company crosses the harbour twice';
  const sectionId = await createSection(production.store, production.id, {
    title,
    barCount: 200,
    countsPerBar: 6,
  });
  const device = await openScore(production, {}, title);
  const { page } = device;
  await typeAtCell(getCell(page, 'Dancer 2', 1, 1), 'Kick\nBall change\n');
  await page.keyboard.insertText('Travel upstage with the lantern held high. '.repeat(5));
  await checkScreen(page, 'score-long-text');
  await device.tapButton('Apply to');
  await page.getByRole('checkbox', { name: 'Dancer 3', exact: true }).tap();
  await checkScreen(page, 'score-apply');
  await device.tapButton('Cancel');

  await deleteSection(production.store, production.id, sectionId);
  await production.owner.sync();
  await page.getByText('This section was deleted').waitFor();
  await checkScreen(page, 'score-deleted');
});
