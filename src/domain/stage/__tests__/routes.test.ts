import type { Placement, Stroke } from '../../entities';
import { buildRoutes, getPose } from '../routes';
import { createPlacement, createStroke, matchPoint, STAGE } from './stageFixtures';

const START = createPlacement('mara', -3, 2);
const END = createPlacement('mara', 3, 2);

function buildRoute(from: Placement, to: Placement, strokes: Stroke[] = []) {
  return buildRoutes({ placements: [from], strokes: [] }, { placements: [to], strokes }, STAGE.plan)[
    from.subjectId
  ]!;
}

test('a performer with no path travels in a straight line', () => {
  expect(getPose(buildRoute(START, END), 0.5)).toMatchObject(matchPoint(0, 2));
});

test('a performer follows their drawn path', () => {
  const stroke = createStroke(
    [
      [-3, 2],
      [0, 6],
      [3, 2],
    ],
    { subjectId: 'mara' },
  );
  expect(getPose(buildRoute(START, END, [stroke]), 0.5)).toMatchObject(matchPoint(0, 6));
});

test('a path that stops short still delivers the performer to their mark', () => {
  const stroke = createStroke(
    [
      [-2.7, 2.2],
      [0, 6],
      [2.4, 2.5],
    ],
    { subjectId: 'mara' },
  );
  expect(getPose(buildRoute(START, END, [stroke]), 1)).toMatchObject(matchPoint(3, 2));
});

test('a path to the next chart is not used for this move', () => {
  const stroke = createStroke(
    [
      [3, 2],
      [0, 7],
    ],
    { subjectId: 'mara' },
  );
  expect(buildRoute(START, END, [stroke]).followsStroke).toBe(false);
});

test('an exit fades out at the side of its wing', () => {
  const route = buildRoute(START, { ...START, stagePresence: 'offstageLeft' });
  expect(getPose(route, 1)).toMatchObject({ x: 5, y: 2, opacity: 0 });
});

test('scenery turns the short way round', () => {
  const route = buildRoute(
    createPlacement('platform', 0, 4, { rotation: 350 }),
    createPlacement('platform', 0, 4, { rotation: 10 }),
  );
  expect(getPose(route, 0.5).rotation).toBe(360);
});
