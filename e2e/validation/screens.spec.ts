import { insertChart } from '../../src/database/repositories/charts';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { seedIssues } from './seedIssues';

test('the check of an empty production, then of a faultless one', async ({ production }) => {
  const { page } = await production.open('Pre-show check');
  await expect(page.getByText('Nothing to check yet')).toBeVisible();
  await checkScreen(page, 'validation-empty');
  await insertChart(production.store, production.id, 'end');
  await production.owner.sync();
  await expect(page.getByText('Ready for the show')).toBeVisible();
  await checkScreen(page, 'validation-ready');
});

test('the check of the demo, for a viewer', async ({ demo }) => {
  const { page } = await demo.open('Pre-show check', { account: await demo.addMember('viewer') });
  await expect(page.getByText('1 thing to look at')).toBeVisible();
  await checkScreen(page, 'validation-viewer');
});

test('the check with many issues', async ({ production }) => {
  await seedIssues(production);
  const { page } = await production.open('Pre-show check');
  await expect(page.getByText('5 things to look at')).toBeVisible();
  await checkScreen(page, 'validation-issues');
});
