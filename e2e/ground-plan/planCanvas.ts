import type { Locator, Page } from '@playwright/test';
import { readStageData } from '../../src/database/repositories/stageData';
import type { Point } from '../../src/domain/stage/geometry';
import { fitStage, toScreenPoint } from '../../src/domain/stage/projection';
import type { StagePlan } from '../../src/domain/stage/stageData';
import type { TestProduction } from '../support/fixtures';
import { dragFinger } from '../support/stageInput';

const DEFAULT_STAGE = { stageWidth: 10, stageDepth: 8 };

export function getCanvas(page: Page): Locator {
  return page.getByRole('group', { name: 'Plan of the stage' });
}

export function getBackdrop(page: Page): Locator {
  return getCanvas(page).locator('img').last();
}

/** Converts metres on the default stage to page coordinates, with no zoom and outside the Backdrop tool. */
async function toPagePoint(page: Page, stagePoint: Point): Promise<Point> {
  const box = (await getCanvas(page).boundingBox())!;
  const { x, y } = toScreenPoint(stagePoint, fitStage(DEFAULT_STAGE, box));
  return { x: box.x + x, y: box.y + y };
}

/** Returns the page coordinates at fractions of the backdrop's width and height. */
export async function getBackdropPoint(page: Page, xFraction: number, yFraction: number): Promise<Point> {
  const box = (await getBackdrop(page).boundingBox())!;
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
}

export async function dragOnStage(page: Page, from: Point, to: Point): Promise<void> {
  await dragFinger(page, await toPagePoint(page, from), await toPagePoint(page, to));
}

/** Uses the mouse: a browser follows a touch with a click, which would land on a sheet that the touch opened. */
export async function tapOnStage(page: Page, stagePoint: Point): Promise<void> {
  const { x, y } = await toPagePoint(page, stagePoint);
  await page.mouse.click(x, y);
}

/** Returns the plan as the server has it. */
export async function fetchPlan(production: TestProduction): Promise<StagePlan> {
  await production.owner.sync();
  return (await readStageData(production.store, production.id))!.plan;
}
