import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { VIEWPORTS } from '../../dev/stack/PreviewDevice';
import { applyFontScale } from './fontScale';

const STABLE_DURATION_MS = 400;
/** Android's largest text size. */
const LARGE_FONT_SCALE = 2;

/** Resolves once the document has not changed for `STABLE_DURATION_MS`, or after ten times as long. */
async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(
    (durationMs) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, durationMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, durationMs);
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(() => observer.disconnect(), durationMs * 10);
      }),
    STABLE_DURATION_MS,
  );
}

async function saveScreenshots(page: Page, directory: string, name: string): Promise<void> {
  const originalViewport = page.viewportSize()!;
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await waitUntilStable(page);
    await page.screenshot({ path: join(directory, viewportName, `${name}.png`) });
  }
  await page.setViewportSize(originalViewport);
  await waitUntilStable(page);
  const restoreFontScale = await applyFontScale(page, LARGE_FONT_SCALE);
  await waitUntilStable(page);
  await page.screenshot({ path: join(directory, 'large-text', `${name}.png`) });
  await restoreFontScale();
  await waitUntilStable(page);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false, resultTypes: ['violations'] })
    // The rule is about keyboard focus in a browser; a phone's screen reader scrolls any scroll view.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
    );
}

/** Asserts that the screen has no serious accessibility violation. With SCREENSHOT_DIRECTORY set, also captures it at every size and with large text. */
export async function checkScreen(page: Page, name: string): Promise<void> {
  await waitUntilStable(page);
  if (process.env.SCREENSHOT_DIRECTORY) await saveScreenshots(page, process.env.SCREENSHOT_DIRECTORY, name);
  expect.soft(await listSeriousViolations(page), `accessibility violations on ${name}`).toEqual([]);
}
