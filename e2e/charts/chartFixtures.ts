import { expect, type Locator, type Page } from '@playwright/test';
import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { insertChart } from '../../src/database/repositories/charts';
import { setPlacements } from '../../src/database/repositories/placements';
import { createPerformers } from '../../src/database/repositories/subjects';
import { PERFORMER_COLORS } from '../../src/domain/cast/performerColors';
import type { Point } from '../../src/domain/stage/geometry';
import { fitStage, toScreenPoint, toStagePoint, type Projection } from '../../src/domain/stage/projection';
import type { TestProduction } from '../support/fixtures';

const STAGE = { stageWidth: 10, stageDepth: 8 };
const COLORS = Object.values(PERFORMER_COLORS);

/** Adds the performers and one chart. A null position leaves its performer not placed. */
export async function seedChart(
  { store, id }: TestProduction,
  positionsByName: Record<string, Point | null>,
): Promise<{ chartId: string; performerIds: string[] }> {
  const performerIds = await createPerformers(
    store,
    id,
    Object.keys(positionsByName).map((name, index) => ({
      name,
      label: /\d/.test(name) ? name.replace(/[a-z ]/g, '') : name.slice(0, 2).toUpperCase(),
      color: COLORS[index % COLORS.length]!,
    })),
  );
  const chartId = await insertChart(store, id, 'end');
  const placements = Object.values(positionsByName).flatMap((position, index) =>
    position
      ? [
          {
            subjectId: performerIds[index]!,
            subjectType: 'performer',
            ...position,
            stagePresence: 'onstage',
            rotation: 0,
            facing: null,
          } as const,
        ]
      : [],
  );
  await setPlacements(store, id, [chartId], placements);
  return { chartId, performerIds };
}

export function getCanvas(page: Page): Locator {
  return page.getByRole('group', { name: 'Stage', exact: true });
}

export async function openChart(
  production: TestProduction,
  caption = 'Chart 1',
  options?: Parameters<TestProduction['open']>[1],
): Promise<PreviewDevice> {
  const device = await production.open('Charts', options);
  await device.tapButton(caption);
  await getCanvas(device.page).waitFor();
  return device;
}

export function getMarker(page: Page, name: string): Locator {
  return getCanvas(page).getByRole('img', { name, exact: true });
}

export function getStrokePaths(page: Page): Locator {
  return page.getByTestId('strokeLayer').locator('path');
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** The projection of the audience's view with no zoom, in page coordinates. */
async function getPageProjection(canvas: Locator): Promise<Projection> {
  const box = (await canvas.boundingBox())!;
  const projection = fitStage(STAGE, box);
  return { ...projection, originX: projection.originX + box.x, originY: projection.originY + box.y };
}

export async function toPagePoint(page: Page, x: number, y: number): Promise<Point> {
  return toScreenPoint({ x, y }, await getPageProjection(getCanvas(page)));
}

export async function readStagePoint(marker: Locator, canvas: Locator): Promise<Point> {
  return toStagePoint(await getCenter(marker), await getPageProjection(canvas));
}

export async function tapStage(page: Page, x: number, y: number): Promise<void> {
  const point = await toPagePoint(page, x, y);
  await page.touchscreen.tap(point.x, point.y);
}

/** Asserts where the marker is drawn, to 5 cm. */
export async function expectMarkerAt(page: Page, name: string, x: number, y: number): Promise<void> {
  await expect
    .poll(() => readStagePoint(getMarker(page, name), getCanvas(page)), { message: name })
    .toEqual({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });
}
