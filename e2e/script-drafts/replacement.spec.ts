import { PDFDocument } from '@cantoo/pdf-lib';
import { LIMITS } from '../../src/domain/limits';
import { getFlag, getVisibleText, goToPage, seedScript, tapPhrase } from '../script/scriptFixtures';
import { expect, test, type TestProduction } from '../support/fixtures';
import {
  openDrafts,
  pickReplacement,
  readCurrentAnnotations,
  readDraftNames,
  replaceCuedScript,
  REWRITE_NAME,
  seedCuedScript,
  seedRewrite,
  typesetRewrite,
} from './draftFixtures';

const FIRST_DRAFT_NAME = 'The Last Tram.pdf';

function pollCueLocation(production: TestProduction, number: string) {
  return expect.poll(
    async () =>
      (await readCurrentAnnotations(production)).cues.find((cue) => cue.number === number)?.location,
  );
}

async function createBlankPdf(pageCount: number, userPassword?: string): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  for (let index = 0; index < pageCount; index++) document.addPage();
  if (userPassword) document.encrypt({ userPassword });
  return document.save();
}

test('shows the counts before confirming, and saves nothing on cancel', async ({ production }) => {
  await seedCuedScript(production);
  const device = await openDrafts(production);
  await pickReplacement(device, (await typesetRewrite()).bytes);
  for (const text of ['2 marks found', '1 mark to check', '1 mark orphaned']) {
    await expect(getVisibleText(device.page, text)).toBeVisible();
  }
  await device.tapButton('Cancel');
  await device.goBack();
  await device.goBack();
  await device.waitUntilSynced();
  expect(await readDraftNames(production)).toEqual([FIRST_DRAFT_NAME]);
});

test('a cue follows its words past an inserted page, on other devices too', async ({ production }) => {
  const { rewrite } = await replaceCuedScript(production);
  const [left, top] = rewrite.findPhrase(3, 'thermos').rect;
  await pollCueLocation(production, 'LQ 1').toMatchObject({
    page: 3,
    rect: [expect.closeTo(left!, 2), expect.closeTo(top!, 2), expect.anything(), expect.anything()],
    needsReview: false,
  });
});

test('keeping a flagged cue takes the new words as its quote', async ({ production }) => {
  const { device } = await replaceCuedScript(production);
  await device.tapButton(/SQ 2/);
  await expect(device.page.getByTestId('current-draft').getByTestId('script-page-image-3')).toBeVisible();
  await device.tapButton('Keep here');
  await pollCueLocation(production, 'SQ 2').toMatchObject({
    page: 3,
    quoteText: 'pirate',
    needsReview: false,
  });
});

test('tapping other words moves a flagged cue to them', async ({ production }) => {
  const { device, rewrite } = await replaceCuedScript(production);
  await device.tapButton(/SQ 2/);
  await expect(device.page.getByTestId('current-draft').getByTestId('script-page-image-3')).toBeVisible();
  await tapPhrase(device.page, rewrite, 3, 'Somebody');
  await device.tapButton('Move here');
  await pollCueLocation(production, 'SQ 2').toMatchObject({ quoteText: 'Somebody', needsReview: false });
});

test('an orphaned cue is placed on words found by search', async ({ production }) => {
  const { device } = await replaceCuedScript(production);
  await device.tapButton(/LQ 3/);
  await device.tapButton('Find in the script');
  await device.fillField('Words, page or cue number', 'lost its rails');
  await device.tapButton(/lost its rails/);
  await device.tapButton('Place here');
  await pollCueLocation(production, 'LQ 3').toMatchObject({ page: 2, quoteText: 'lost its rails.' });
});

test('an orphaned cue whose words are in the current draft is offered on them', async ({ production }) => {
  const script = await seedScript(production);
  await seedRewrite(production);
  await script.addCue(2, 'thermos', 'LQ 1');
  const device = await openDrafts(production);
  await device.tapButton('1 mark orphaned');
  await device.tapButton(/LQ 1/);
  await device.tapButton('Place here');
  await pollCueLocation(production, 'LQ 1').toMatchObject({ page: 3, needsReview: false });
});

test('names the cause of each rejected file, and keeps the script', async ({ production }) => {
  await seedScript(production);
  const device = await openDrafts(production);
  const rejectedFiles: [message: string, bytes: Uint8Array][] = [
    ['is not a PDF', Buffer.from('ACT ONE')],
    ['damaged or incomplete', (await createBlankPdf(1)).subarray(0, 100)],
    ['needs a password', await createBlankPdf(1, 'rehearsal')],
    ['more than 2,000 pages', await createBlankPdf(LIMITS.scriptPageCount + 1)],
  ];
  for (const [message, bytes] of rejectedFiles) {
    await pickReplacement(device, bytes);
    await expect(device.page.getByRole('alert')).toContainText(message);
  }
  expect(await readDraftNames(production)).toEqual([FIRST_DRAFT_NAME]);
});

test('deleting an earlier draft frees its storage on the server', async ({ production }) => {
  const { bytes } = await seedScript(production);
  await seedRewrite(production);
  const device = await openDrafts(production);
  const readUsedBytes = async () => (await production.owner.sessionManager.fetchAccount()).storageUsedBytes;
  const initialBytes = await readUsedBytes();
  await device.tapButton(`Options for ${FIRST_DRAFT_NAME}`);
  await device.tapButton(/^Delete draft/);
  await device.answerDialog('Delete');
  await expect.poll(readUsedBytes).toBe(initialBytes - bytes.length);
});

test('going back to an earlier draft makes it current', async ({ production }) => {
  await seedScript(production);
  await seedRewrite(production);
  const device = await openDrafts(production);
  await device.tapButton(`Options for ${FIRST_DRAFT_NAME}`);
  await device.tapButton('Go back to this draft');
  await device.answerDialog('Use this draft');
  await expect.poll(() => readDraftNames(production)).toEqual([FIRST_DRAFT_NAME, REWRITE_NAME]);
});

test('another device shows the previous draft until the new PDF arrives', async ({ production }) => {
  await seedCuedScript(production);
  const device = await production.open('Script');
  await goToPage(device, 2);
  await seedRewrite(production);
  await production.owner.session.syncEngine.syncNow();
  await expect(getVisibleText(device.page, 'This is the previous one')).toBeVisible();
  await expect(getFlag(device.page, 'LQ 1')).toBeVisible();

  await production.owner.sync();
  await expect(getVisibleText(device.page, /of 11$/)).toBeVisible();
});

test('show mode keeps its draft after the new PDF has arrived', async ({ production }) => {
  await seedCuedScript(production);
  const device = await production.open('Calling script');
  await device.tapButton('Show mode');
  await expect(getVisibleText(device.page, 'Cue 1 of 3')).toBeVisible();

  await seedRewrite(production);
  await production.owner.sync();
  // The calling script stays mounted under show mode, and is not pinned.
  await expect(device.page.getByText(/of 11$/)).toBeAttached();
  await expect(getVisibleText(device.page, 'Cue 1 of 3')).toBeVisible();
});
