import { addScriptFile } from '../../src/database/repositories/scriptFiles';
import { createCue } from '../../src/database/repositories/cues';
import { typesetDemoScript } from '../../dev/demo/demoScript';
import { createId } from '../../src/domain/ids';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import {
  getFlag,
  getPageImage,
  goToPage,
  searchScript,
  seedDensePage,
  seedScript,
  tapPhrase,
  waitUntilSheetCloses,
} from './scriptFixtures';

test('the script viewer and its sheets', async ({ demo }) => {
  const script = await typesetDemoScript();
  const device = await demo.open('Script');
  const { page } = device;
  await goToPage(device, 2);
  await checkScreen(page, 'script');

  await tapPhrase(page, script, 2, 'moustache');
  await expect(page.getByText('“moustache”')).toBeVisible();
  await checkScreen(page, 'script-selection');

  await device.tapButton('Light');
  await device.fillField('Number', 'LQ 2');
  await checkScreen(page, 'script-cue-duplicate');
  await device.tapButton('Use LQ 2.5');
  await device.tapButton('Add cue');

  await device.tapButton(/^Note 1: OD/);
  await checkScreen(page, 'script-note');
  await device.tapButton('Cancel');

  await searchScript(device, 'last');
  await expect(page.getByText(/Is this the last/)).toBeVisible();
  await checkScreen(page, 'script-search');
  await device.tapButton('Close');

  await device.tapButton('More');
  await checkScreen(page, 'script-menu');

  await device.tapButton(/^Marks on this page/);
  await checkScreen(page, 'script-page-marks');
});

test('the calling script and show mode, for a viewer', async ({ demo }) => {
  const device = await demo.open('Calling script', { account: await demo.addMember('viewer') });
  const { page } = device;
  await goToPage(device, 4);
  await checkScreen(page, 'calling-script');

  await getFlag(page, 'LQ 4').tap();
  await checkScreen(page, 'calling-script-cue');
  await device.tapButton('Close');

  await device.tapButton('Show mode');
  await device.tapButton(/^Next cue/);
  await device.tapButton(/^Next cue/);
  await checkScreen(page, 'show-mode');

  await device.tapButton('Text size');
  await device.tapButton('Larger text');
  await checkScreen(page, 'show-mode-enlarged');

  await device.tapButton('Jump to cue');
  await device.fillField('Cue number', '2');
  await checkScreen(page, 'show-mode-jump');
  await device.fillField('Cue number', 'LQ 13');
  await device.tapButton('Jump');
  await waitUntilSheetCloses(page);
  await device.tapButton(/^Next cue/);
  await checkScreen(page, 'show-mode-end');
});

test('a crowded page with cues to check and to place', async ({ production }) => {
  const script = await seedScript(production);
  await seedDensePage(script);
  await script.addUnplacedCues(['LQ 200', 'LQ 201']);
  const device = await production.open('Script');
  await goToPage(device, 2);
  await checkScreen(device.page, 'script-crowded');

  await device.tapButton('Text size');
  await device.tapButton('Larger text');
  await checkScreen(device.page, 'script-fitted');
  await device.tapButton('Smaller text');
  await device.tapButton('Keep this text size');

  await device.tapButton('Place');
  await checkScreen(device.page, 'script-place-cues');
  await device.tapButton('Done');

  const details = {
    type: 'other',
    number: 'Followspot 12 and 13',
    text: 'A long description of the go. '.repeat(8),
    standbyText: '',
    isAutoFollow: false,
  } as const;
  await createCue(
    production.store,
    production.id,
    { ...script.getTarget(3, 'clock'), needsReview: true },
    details,
  );
  await production.owner.sync();
  await goToPage(device, 3);
  await getFlag(device.page, details.number).tap();
  await checkScreen(device.page, 'script-cue-review');
});

test('a production with no script, then one that is waiting for upload, then one with no cues', async ({
  production,
}) => {
  const device = await production.open('Script');
  const { page } = device;
  await expect(page.getByText('No script yet')).toBeVisible();
  await checkScreen(page, 'script-empty');

  await addScriptFile(production.store, production.id, {
    fileKey: createId(),
    fileName: 'Rehearsal draft.pdf',
    pageCount: 12,
    pageLabels: null,
  });
  await production.owner.sync();
  await expect(page.getByRole('heading', { name: 'Waiting for upload' })).toBeVisible();
  await checkScreen(page, 'script-waiting');

  await seedScript(production);
  await production.owner.sync();
  await device.goBack();
  await device.openSection('Calling script');
  await expect(getPageImage(page, 1)).toBeVisible();
  await checkScreen(page, 'calling-script-no-cues');
});
