import type { Locator } from '@playwright/test';
import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { listDrafts } from '../../src/database/repositories/scriptFiles';
import type { PagePoint } from '../../src/domain/anchors/wordSelection';
import { readCurrentAnnotations, readDraftNames } from '../script-drafts/draftFixtures';
import { getPageImage, waitUntilSheetCloses } from '../script/scriptFixtures';
import { exportPdf } from '../support/exportPdf';
import { expect, test } from '../support/fixtures';
import { findPhraseCenter } from './findPhraseCenter';
import { getReferencePath } from './getReferencePath';
import { listSamples, type Sample } from './manifest';

const REJECTION_MESSAGES: Partial<Record<Sample['expected']['outcome'], string>> = {
  'reject-password': 'needs a password',
  'reject-unreadable': 'damaged or incomplete',
  'reject-unsupported-type': 'is not a PDF',
};
/** Above this many pages, the export asks before it starts. */
const LONG_EXPORT_PAGE_COUNT = 200;
const CUE_NUMBER = 'LQ 905';

const removeSpaces = (text: string): string => text.replace(/\s/g, '');

function countDarkPixels(pageImage: Locator): Promise<number> {
  return pageImage.evaluate(async (element) => {
    const image = element instanceof HTMLImageElement ? element : element.querySelector('img')!;
    await image.decode();
    const context = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext('2d')!;
    context.drawImage(image, 0, 0);
    return context
      .getImageData(0, 0, image.naturalWidth, image.naturalHeight)
      .data.filter((value) => value < 128).length;
  });
}

async function showPage(device: PreviewDevice, page: number): Promise<Locator> {
  const slider = device.page.getByRole('slider', { name: 'Page' });
  for (let nextPage = 2; nextPage <= page; nextPage++) {
    await device.tapButton('Next page');
    await expect(slider).toHaveAttribute('aria-valuenow', String(nextPage));
  }
  await expect(getPageImage(device.page, page)).toBeInViewport();
  return getPageImage(device.page, page);
}

async function addCue(device: PreviewDevice, pageImage: Locator, point: PagePoint): Promise<void> {
  const box = (await pageImage.boundingBox())!;
  await device.page.touchscreen.tap(box.x + point.x * box.width, box.y + point.y * box.height);
  await device.tapButton('Light');
  await device.fillField('Number', CUE_NUMBER);
  await device.tapButton('Add cue');
  await waitUntilSheetCloses(device.page);
}

for (const { file, path, expected } of listSamples(/\.pdf$/)) {
  const rejectionMessage = REJECTION_MESSAGES[expected.outcome];
  if (rejectionMessage) {
    test(`${file} is rejected with its cause`, async ({ production }) => {
      const device = await production.open('Script');
      await device.pickFile(() => device.tapButton('Import PDF'), path);
      await expect(device.page.getByRole('alert')).toContainText(rejectionMessage);
      expect(await readDraftNames(production)).toEqual([]);
    });
  }
  if (expected.outcome !== 'import') continue;

  test(`${file} is imported, cued on its sample text and exported`, async ({ production }) => {
    const { sampleText, pageCount, pageLabels, displayedPageSizesPt } = expected;
    const page = sampleText?.page ?? 1;
    const device = await production.open('Script');

    await test.step('import', async () => {
      await device.pickFile(() => device.tapButton('Import PDF'), path);
      await expect.poll(() => readDraftNames(production)).toHaveLength(1);
      const [draft] = await listDrafts(production.store, production.id);
      expect(draft!.scriptFile).toMatchObject({ pageCount, ...(pageLabels && { pageLabels }) });
    });

    const pageImage = await showPage(device, page);
    await test.step('display', async () => {
      const [width, height] = displayedPageSizesPt![page - 1]!;
      const box = (await pageImage.boundingBox())!;
      expect(box.width / box.height).toBeCloseTo(width / height, 2);
      expect(await countDarkPixels(pageImage)).toBeGreaterThan(0);
    });

    await test.step('cue', async () => {
      const point = (sampleText &&
        (await findPhraseCenter(await getReferencePath(path), page, sampleText.text))) ?? {
        x: 0.5,
        y: 0.5,
      };
      await addCue(device, pageImage, point);
      await expect.poll(async () => (await readCurrentAnnotations(production)).cues).toHaveLength(1);
      const { location } = (await readCurrentAnnotations(production)).cues[0]!;
      const quotedWord = location.quoteText
        .split(' ')
        .at(-1)!
        .replace(/\p{P}+$/u, '');
      expect.soft(location.page).toBe(page);
      expect.soft(quotedWord !== '').toBe(expected.hasTextLayer);
      // A short sample text can be part of a longer run with no spaces.
      const [shorterText, longerText] = [quotedWord, sampleText?.text ?? ''].sort(
        (a, b) => a.length - b.length,
      );
      expect.soft(longerText).toContain(shorterText);
    });

    await test.step('export', async () => {
      await device.goBack();
      await device.openSection('Export');
      const pdf = exportPdf(device, 'Script + charts');
      if (pageCount! > LONG_EXPORT_PAGE_COUNT) await device.answerDialog('Export');
      const cuedSheets = (await pdf).sheets.filter((sheet) => sheet.text.includes(CUE_NUMBER));
      expect(cuedSheets.map((sheet) => removeSpaces(sheet.text))).toContainEqual(
        expect.stringContaining(removeSpaces(sampleText?.text ?? '')),
      );
    });
  });
}
