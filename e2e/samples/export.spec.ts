import { readFileSync } from 'node:fs';
import { BookSeeder } from '../../dev/testing/BookSeeder';
import { importFileBytes } from '../../dev/testing/importFileBytes';
import type { PageRect } from '../../src/domain/anchors/anchorLocations';
import { getMissingInkFraction, getScriptPageBox, readInk } from '../support/comparePages';
import { expect, test } from '../support/fixtures';
import { readGraphics } from '../support/readPdf';
import { findPhraseCenter } from './findPhraseCenter';
import { getReferencePath } from './getReferencePath';
import { listSamples } from './manifest';

const LONG_EXPORT_PAGE_COUNT = 200;
const A4_LANDSCAPE = { width: 842, height: 595 };
const ANCHOR_SIZE = { width: 0.06, height: 0.02 };
const MAX_MISSING_INK_FRACTION = 0.15;

for (const { file, path: samplePath, expected } of listSamples(/\.pdf$/)) {
  if (expected.outcome !== 'import') continue;

  test(`${file} prints as it is displayed, with each highlight on its words`, async ({
    production,
  }, testInfo) => {
    const path = await getReferencePath(samplePath);
    const { sampleText, pageCount, displayedPageSizesPt } = expected;
    // Null for a scan, and where pdf.js cannot read the original's text either.
    const phraseCenter = sampleText ? await findPhraseCenter(path, sampleText.page, sampleText.text) : null;
    const center = phraseCenter ?? { x: 0.5, y: 0.5 };
    const { width, height } = ANCHOR_SIZE;
    const rect: PageRect = [center.x - width / 2, center.y - height / 2, width, height];
    const pages = new Set([...displayedPageSizesPt!.map((_, index) => index + 1), sampleText?.page ?? 1]);
    const book = new BookSeeder(production.store, production.id);
    await book.addScript(
      await importFileBytes(production.owner.session, production.id, readFileSync(path)),
      pageCount!,
    );
    for (const page of pages) await book.addCue({ ...book.getLine(page), rect }, { number: `LQ ${page}` });

    const device = await production.open('Export');
    const output = await device.receiveSharedFile(async () => {
      await device.tapButton('Export PDF');
      if (pageCount! >= LONG_EXPORT_PAGE_COUNT) await device.answerDialog('Export');
    });
    await testInfo.attach('export.pdf', { path: output.path });

    for (const page of pages) {
      const sheetNumber = page + 1;
      const { highlights } = await readGraphics(output.path, sheetNumber);
      const [highlight] = highlights;
      const printedInk = await readInk(output.path, sheetNumber, getScriptPageBox(highlight!, rect));
      expect
        .soft(getMissingInkFraction(await readInk(path, page), printedInk), `page ${page}`)
        .toBeLessThan(MAX_MISSING_INK_FRACTION);
      if (!phraseCenter || page !== sampleText?.page) continue;

      const words = await findPhraseCenter(output.path, sheetNumber, sampleText.text);
      expect(words, 'the sample text is searchable').not.toBeNull();
      expect(words!.x * A4_LANDSCAPE.width).toBeCloseTo((highlight!.left + highlight!.right) / 2, 0);
      expect(words!.y * A4_LANDSCAPE.height).toBeCloseTo((highlight!.top + highlight!.bottom) / 2, 0);
    }
  });
}
