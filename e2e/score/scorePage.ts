import type { Locator, Page } from '@playwright/test';
import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { TEST_SECTION_TITLE } from '../../dev/testing/scoreFixtures';
import { expect, type TestProduction } from '../support/fixtures';

/** A 360 × 640 phone with its keyboard up. */
export const ABOVE_KEYBOARD = { width: 360, height: 340 };

export async function openScore(
  production: TestProduction,
  options?: Parameters<TestProduction['open']>[1],
  sectionTitle = TEST_SECTION_TITLE,
): Promise<PreviewDevice> {
  const device = await production.open('Staging score', options);
  await device.tapButton(new RegExp(`^${sectionTitle}`));
  await device.page.getByTestId('countCell').first().waitFor();
  return device;
}

export function getCell(page: Page, rowName: string, bar: number, count: number): Locator {
  return page.getByRole('button', { name: new RegExp(`^${rowName}, Bar ${bar}, count ${count}(:|$)`) });
}

export function getMoveField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Move', exact: true });
}

/** Taps an empty cell and types `text`, where a line break is the Return key. */
export async function typeAtCell(cell: Locator, text: string): Promise<void> {
  await cell.tap();
  await expect(cell.page().getByRole('textbox')).toBeFocused();
  await cell.page().keyboard.type(text);
}

/** Waits until the server has what `read` expects, read on the owner's headless device. */
export async function expectSynced<Value>(
  production: TestProduction,
  read: () => Promise<Value>,
  expected: Value,
): Promise<void> {
  await expect
    .poll(async (): Promise<unknown> => {
      await production.owner.sync();
      return read();
    })
    .toEqual(expected);
}
