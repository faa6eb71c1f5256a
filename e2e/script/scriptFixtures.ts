import type { Locator, Page } from '@playwright/test';
import { typesetDemoScript } from '../../dev/demo/demoScript';
import type { TypesetScript } from '../../dev/demo/typesetScript';
import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { importFileBytes } from '../../dev/testing/importFileBytes';
import { commitScriptAction, type AnchorTarget } from '../../src/database/repositories/anchors';
import { createCue, type CueDetails } from '../../src/database/repositories/cues';
import { readScriptAnnotations } from '../../src/database/repositories/scriptAnnotations';
import { addScriptFile } from '../../src/database/repositories/scriptFiles';
import type { PageRect } from '../../src/domain/anchors/anchorLocations';
import type { ScriptAnnotations } from '../../src/domain/cues/scriptAnnotations';
import { createId } from '../../src/domain/ids';
import type { Point } from '../../src/domain/stage/geometry';
import { expect, type TestProduction } from '../support/fixtures';

const BLANK_DETAILS = { type: 'light', text: '', standbyText: '', isAutoFollow: false } as const;

export interface SeededScript extends TypesetScript {
  getTarget(page: number, phrase: string): AnchorTarget;
  addCue(page: number, phrase: string, number: string, details?: Partial<CueDetails>): Promise<string>;
  addUnplacedCues(numbers: string[]): Promise<void>;
  /** Syncs the owner's headless device first. */
  readAnnotations(): Promise<ScriptAnnotations>;
}

/** Makes the demo's PDF, or `otherScript`, the production's current draft, with no cues. */
export async function seedScript(
  { id, owner, store }: TestProduction,
  pageLabels: string[] | null = null,
  otherScript?: TypesetScript,
): Promise<SeededScript> {
  const script = otherScript ?? (await typesetDemoScript());
  const fileKey = await importFileBytes(owner.session, id, script.bytes);
  const scriptFileId = await addScriptFile(store, id, {
    fileKey,
    fileName: 'The Last Tram.pdf',
    pageCount: script.pageCount,
    pageLabels,
  });
  const getTarget = (page: number, phrase: string): AnchorTarget => ({
    scriptFileId,
    page,
    quoteText: phrase,
    rect: script.findPhrase(page, phrase).rect as PageRect,
  });
  return {
    ...script,
    getTarget,
    addCue: (page, phrase, number, details) =>
      createCue(store, id, getTarget(page, phrase), { ...BLANK_DETAILS, number, ...details }),
    addUnplacedCues: (numbers) =>
      commitScriptAction(
        store,
        id,
        numbers.map((number, orderKey) => ({
          entity: 'cue',
          id: createId(),
          op: 'create',
          fields: { ...BLANK_DETAILS, number, orderKey, anchorId: null, standbyAnchorId: null },
        })),
      ),
    async readAnnotations() {
      await owner.sync();
      return readScriptAnnotations(store, id, scriptFileId);
    },
  };
}

/** Twelve cues on page 2, the first three on one line. */
export async function seedDensePage(script: SeededScript): Promise<string[]> {
  const phrases = [
    'Darkness.',
    'Rain',
    'tin',
    'flickers',
    'piles',
    'moustache',
    'thermos',
    'Tomorrow',
    'inaccurate',
    'letter',
    'spell it',
    'Operator',
  ];
  const numbers = phrases.map((_, index) => (index % 3 === 1 ? `SQ ${index + 1}` : `LQ ${120 + index}.5`));
  for (const [index, phrase] of phrases.entries()) {
    await script.addCue(2, phrase, numbers[index]!, { type: index % 3 === 1 ? 'sound' : 'light' });
  }
  return numbers;
}

export function getPageImage(page: Page, pageNumber: number): Locator {
  return page.getByTestId(`script-page-image-${pageNumber}`).filter({ visible: true });
}

export function getFlag(page: Page, number: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^\\w+ cue ${number}(,|$)`) });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** Returns the middle of `phrase` on the screen. */
export async function findPhrasePoint(
  page: Page,
  script: TypesetScript,
  pageNumber: number,
  phrase: string,
): Promise<Point> {
  const [left, top, width, height] = script.findPhrase(pageNumber, phrase).rect as PageRect;
  const box = (await getPageImage(page, pageNumber).boundingBox())!;
  return { x: box.x + (left + width / 2) * box.width, y: box.y + (top + height / 2) * box.height };
}

export async function tapPhrase(
  page: Page,
  script: TypesetScript,
  pageNumber: number,
  phrase: string,
): Promise<void> {
  const { x, y } = await findPhrasePoint(page, script, pageNumber, phrase);
  await page.touchscreen.tap(x, y);
}

export async function waitUntilSheetCloses(page: Page): Promise<void> {
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function searchScript(device: PreviewDevice, query: string): Promise<void> {
  await device.tapButton('Search');
  await device.fillField('Words, page or cue number', query);
}

export async function goToPage(device: PreviewDevice, pageNumber: number): Promise<void> {
  await searchScript(device, String(pageNumber));
  await device.tapButton(`Go to page ${pageNumber}`);
  await waitUntilSheetCloses(device.page);
  await expect(getPageImage(device.page, pageNumber)).toBeInViewport();
}
