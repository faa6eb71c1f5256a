import type { Page } from '@playwright/test';
import type { Point } from '../../src/domain/stage/geometry';
import { Finger } from './Finger';

export async function dragFinger(page: Page, from: Point, to: Point): Promise<void> {
  const finger = await Finger.attach(page);
  await finger.drag(from, to);
}

export async function chooseTool(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).tap();
}
