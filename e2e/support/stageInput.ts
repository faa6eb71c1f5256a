import type { Page } from '@playwright/test';
import type { Point } from '../../src/domain/stage/geometry';
import { Finger } from './Finger';

/** Comes to rest before lifting, because Chromium drops the first tap after a fling. */
export async function dragFinger(page: Page, from: Point, to: Point): Promise<void> {
  const finger = await Finger.attach(page);
  await finger.press(from);
  await finger.moveTo({ x: to.x, y: to.y + 1 });
  await finger.moveTo(to);
  await finger.lift();
}

export async function chooseTool(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).tap();
}
