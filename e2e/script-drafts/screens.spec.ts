import { getVisibleText } from '../script/scriptFixtures';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { openDrafts, pickReplacement, seedCuedScript, seedRewrite, typesetRewrite } from './draftFixtures';

test('replacing the script and reviewing it', async ({ production }) => {
  await seedCuedScript(production);
  const device = await openDrafts(production);
  const { page } = device;
  await checkScreen(page, 'drafts-one');

  await pickReplacement(device, Buffer.from('ACT ONE'));
  await expect(page.getByRole('alert')).toBeVisible();
  await checkScreen(page, 'drafts-import-error');

  await device.setAirplaneMode(true);
  await pickReplacement(device, (await typesetRewrite()).bytes);
  await expect(getVisibleText(page, '2 marks found')).toBeVisible();
  await checkScreen(page, 'drafts-summary');

  await device.tapButton('Use new draft');
  await expect(getVisibleText(page, 'Compare side by side')).toBeVisible();
  await checkScreen(page, 'drafts-review-list');

  await device.goBack();
  await checkScreen(page, 'drafts-uploading');
  await device.tapButton(/^Options for/);
  await checkScreen(page, 'drafts-menu');
  await device.tapButton('Cancel');

  await device.tapButton('1 mark to check');
  await device.tapButton('Compare side by side');
  await expect(page.getByTestId('current-draft').getByTestId('script-page-image-3')).toBeVisible();
  await checkScreen(page, 'drafts-review-changed');

  await device.tapButton('Keep here');
  await expect(getVisibleText(page, 'Orphaned mark')).toBeVisible();
  await checkScreen(page, 'drafts-review-orphan');

  await device.tapButton('Find in the script');
  await device.fillField('Words, page or cue number', 'last');
  await checkScreen(page, 'drafts-review-search');
  await device.tapButton('Close');

  await device.tapButton('Delete');
  await device.answerDialog('Delete');
  await expect(getVisibleText(page, 'Everything is in place')).toBeVisible();
  await checkScreen(page, 'drafts-review-done');
});

test('a viewer while the new draft waits for its upload', async ({ production }) => {
  await seedCuedScript(production);
  const device = await openDrafts(production, { account: await production.addMember('viewer') });
  await seedRewrite(production);
  await production.owner.session.syncEngine.syncNow();
  await expect(getVisibleText(device.page, /^Waiting for upload/)).toBeVisible();
  await checkScreen(device.page, 'drafts-viewer-waiting');

  await device.tapButton('4 marks orphaned');
  await device.tapButton('Compare side by side');
  await expect(device.page.getByTestId('earlier-draft').getByTestId('script-page-image-2')).toBeVisible();
  await checkScreen(device.page, 'drafts-review-viewer');
});

test('an upload that is refused for lack of storage', async ({ production }) => {
  await seedCuedScript(production);
  const device = await openDrafts(production);
  const headers = { 'access-control-allow-origin': '*' };
  const json = { code: 'storage_quota_exceeded', message: 'storage quota exceeded' };
  await device.page.route('**/files', (route) => route.fulfill({ status: 409, headers, json }));
  await pickReplacement(device, (await typesetRewrite()).bytes);
  await device.tapButton('Use new draft');
  await expect(getVisibleText(device.page, 'Compare side by side')).toBeVisible();
  await device.goBack();
  await expect(device.page.getByRole('alert')).toContainText('storage is full');
  await checkScreen(device.page, 'drafts-refused');

  await device.page.unrouteAll();
  await device.tapButton('Try again');
  await expect(getVisibleText(device.page, /Not uploaded|once it has uploaded/)).toHaveCount(0);
});
