import type { Page, Route } from '@playwright/test';
import { generateNKeysBetween } from 'fractional-indexing';
import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { commitAction } from '../../src/database/commitAction';
import { setBackdrop } from '../../src/database/repositories/groundPlan';
import { createId } from '../../src/domain/ids';
import type { TestProduction } from '../support/fixtures';

export const PRINT_SERVICE_ROUTE = /\/print\?/;

export const BACKDROP_TRANSFORM = { x: 0, y: 4, width: 10, height: 7, rotation: 0 };

export function waitForPreview({ page }: PreviewDevice): Promise<void> {
  return page
    .getByRole('img', { name: /^Preview of sheet/ })
    .first()
    .waitFor();
}

/** Sets a backdrop whose file no device has uploaded. */
export function addMissingBackdrop({ store, id }: TestProduction): Promise<void> {
  return setBackdrop(store, id, createId(), BACKDROP_TRANSFORM);
}

/** Adds charts titled "Picture 1", "Picture 2" and so on, in one action. */
export function addEmptyCharts({ store, id }: TestProduction, count: number): Promise<void> {
  const changes = generateNKeysBetween(null, null, count).map((orderKey, index) => {
    const fields = {
      orderKey,
      title: `Picture ${index + 1}`,
      sceneTitle: '',
      countStart: null,
      countEnd: null,
    };
    return { entity: 'chart', id: createId(), op: 'create', fields } as const;
  });
  return commitAction(store, { productionId: id, changes });
}

/** Lets `passedCount` print jobs through, and resolves with the next one, which waits until the test continues it. */
export async function holdPrintJob(page: Page, passedCount: number): Promise<{ heldRoute: Promise<Route> }> {
  let jobCount = 0;
  let onHold!: (route: Route) => void;
  const heldRoute = new Promise<Route>((resolve) => (onHold = resolve));
  await page.route(PRINT_SERVICE_ROUTE, (route) =>
    jobCount++ === passedCount ? onHold(route) : route.continue(),
  );
  return { heldRoute };
}

/** The paths of the device's files under an `exports` directory. */
export function listExportFiles(page: Page): Promise<string[]> {
  return page.evaluate(
    () =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('keyval-store');
        opening.onsuccess = () => {
          const request = opening.result.transaction('keyval').objectStore('keyval').getAllKeys();
          request.onsuccess = () =>
            resolve(request.result.map(String).filter((path) => path.includes('/exports/')));
        };
      }),
  );
}
