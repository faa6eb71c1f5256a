import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PagePoint } from '../../src/domain/anchors/wordSelection';

const PDFJS_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));

/**
 * Returns a point on the middle letter of `phrase`, or null if the page does not have it. It uses pdf.js's
 * text runs, which the app does not, so that it is independent of the app's word boxes.
 */
export async function findPhraseCenter(
  path: string,
  pageNumber: number,
  phrase: string,
): Promise<PagePoint | null> {
  const document = await getDocument({
    data: new Uint8Array(await readFile(path)),
    cMapUrl: `${join(PDFJS_DIRECTORY, 'cmaps')}/`,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  const page = await document.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  await document.destroy();

  const letters = items.flatMap((item) =>
    'str' in item
      ? item.str.split('').flatMap((letter, index) => (letter.trim() ? [{ letter, index, item }] : []))
      : [],
  );
  const phraseLetters = phrase.replace(/\s/g, '');
  const start = letters
    .map(({ letter }) => letter)
    .join('')
    .indexOf(phraseLetters);
  if (start === -1) return null;

  const { item, index } = letters[start + Math.floor(phraseLetters.length / 2)]!;
  const [a, b, c, d, originX, originY] = item.transform;
  const advance = (((index + 0.5) / item.str.length) * item.width) / Math.hypot(a, b);
  const [x, y] = viewport.convertToViewportPoint(
    originX + a * advance + c * 0.3,
    originY + b * advance + d * 0.3,
  );
  return { x: x / viewport.width, y: y / viewport.height };
}
