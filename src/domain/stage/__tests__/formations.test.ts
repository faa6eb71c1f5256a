import fc from 'fast-check';
import { arrangePoints, findFreePositions, FORMATIONS } from '../formations';
import { clampToStage, getDistance } from '../geometry';
import { buildMirrorPatch } from '../placementEdits';
import { createPlacement, matchPoint, STAGE } from './stageFixtures';

const stage = STAGE.plan;
const SCATTERED = [
  { x: 2, y: 3 },
  { x: -2, y: 2 },
  { x: 1, y: 6 },
];

test.each(FORMATIONS)('a %s keeps any group on the stage, each on a spot of their own', (formation) => {
  const anyPoint = fc.record({ x: fc.integer({ min: -5, max: 5 }), y: fc.integer({ min: 0, max: 8 }) });
  fc.assert(
    fc.property(fc.array(anyPoint, { minLength: 2, maxLength: 60, size: 'max' }), (points) => {
      const arranged = arrangePoints(formation, points, stage);
      expect(arranged).toEqual(arranged.map((point) => clampToStage(point, stage)));
      expect(new Set(arranged.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`)).size).toBe(points.length);
    }),
    { seed: 4, numRuns: 30 },
  );
});

test('a line keeps the order from side to side', () => {
  expect(arrangePoints('line', SCATTERED, stage)).toEqual([
    matchPoint(2, 4),
    matchPoint(-2, 4),
    matchPoint(0, 4),
  ]);
});

test('a V points at the audience', () => {
  expect(
    arrangePoints('vee', SCATTERED, stage)
      .map(({ y }) => y)
      .sort(),
  ).toEqual([3, 5, 5]);
});

test('a circle is equally far from its centre', () => {
  const square = [...SCATTERED, { x: 0, y: 4 }];
  const radii = arrangePoints('circle', square, stage).map((point) => getDistance(point, { x: 0, y: 4 }));
  expect(radii).toEqual(square.map(() => expect.closeTo(2)));
});

test('aligning across changes depth only', () => {
  expect(arrangePoints('alignAcross', SCATTERED, stage)).toEqual([
    matchPoint(2, 4),
    matchPoint(-2, 4),
    matchPoint(1, 4),
  ]);
});

test('spacing evenly keeps the outermost two', () => {
  expect(arrangePoints('spaceEvenly', SCATTERED, stage)).toEqual([
    matchPoint(2, 3),
    matchPoint(-2, 2),
    matchPoint(0, 6),
  ]);
});

test('a swap exchanges two positions', () => {
  expect(arrangePoints('swap', SCATTERED.slice(0, 2), stage)).toEqual([SCATTERED[1], SCATTERED[0]]);
});

test('a mirror reflects the facing with the position', () => {
  expect(buildMirrorPatch(createPlacement('mara', 2, 3, { facing: 45 }), stage)).toMatchObject({
    x: -2,
    y: 3,
    facing: 315,
  });
});

test('free positions avoid whoever is on stage', () => {
  const occupied = { x: 0, y: 4 };
  const distances = findFreePositions(8, [occupied], stage).map((point) => getDistance(point, occupied));
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(0.5);
});
