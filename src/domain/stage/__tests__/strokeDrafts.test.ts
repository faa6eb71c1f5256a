import { LIMITS } from '../../limits';
import { buildHitTargets } from '../hitTesting';
import {
  buildStraightArrow,
  findStrokeOwnerId,
  splitStrokePoints,
  normalizeArrowPath,
} from '../strokeDrafts';
import { createPlacement, createStroke, PROJECTION, SCENE_STYLE, STAGE } from './stageFixtures';

const TARGETS = buildHitTargets(
  STAGE.performers,
  [createPlacement('mara', 3, 2), createPlacement('tobias', -3, 6)],
  SCENE_STYLE,
);
const PREVIOUS_TARGETS = buildHitTargets(STAGE.performers, [createPlacement('mara', -3, 6.2)], SCENE_STYLE);

function findOwnerId(path: [number, number][]): string | null {
  return findStrokeOwnerId(createStroke(path).points, TARGETS, PREVIOUS_TARGETS, PROJECTION);
}

test('a stroke belongs to the performer that it starts from', () => {
  expect(
    findOwnerId([
      [3, 2.1],
      [0, 0],
    ]),
  ).toBe('mara');
});

test('a stroke from someone’s outline to their marker is theirs, though another now stands there', () => {
  expect(
    findOwnerId([
      [-3, 6],
      [3, 2],
    ]),
  ).toBe('mara');
});

test('a stroke away from everyone has no owner', () => {
  expect(
    findOwnerId([
      [0, 0],
      [0, 8],
    ]),
  ).toBeNull();
});

test('a nearly straight arrow is straightened', () => {
  expect(
    normalizeArrowPath(
      createStroke([
        [-4, 0],
        [-2, 0.1],
        [0, 0],
      ]).points,
      [],
      PROJECTION,
    ),
  ).toEqual([-4, 0, 0.5, 0, 0, 0.5]);
});

test('an arrow stops short of the marker that it points at', () => {
  const { points } = createStroke([
    [0, 2],
    [1, 2],
    [2, 2],
    [2.8, 2],
    [3, 2],
  ]);
  expect(normalizeArrowPath(points, TARGETS, PROJECTION).slice(-3)).toEqual([2, 2, 0.5]);
});

test('a stroke past the point limit continues from its last point as a second one', () => {
  const { points } = createStroke(
    Array.from({ length: LIMITS.strokePointCount + 1 }, (_, index) => [index, 0]),
  );
  const [first, second] = splitStrokePoints(points);
  expect(first).toHaveLength(LIMITS.strokePointCount * 3);
  expect(second).toEqual([4999, 0, 0.5, 5000, 0, 0.5]);
});

test('a straight arrow ends short of the marker', () => {
  const halfMeterRadius = PROJECTION.scale / 2;
  expect(buildStraightArrow({ x: 0, y: 1 }, { x: 4, y: 1 }, halfMeterRadius, PROJECTION)).toEqual([
    0,
    1,
    0.5,
    expect.closeTo(3.3),
    1,
    0.5,
  ]);
});

test('a straight arrow shorter than the marker still points at it', () => {
  const [, , , tipX] = buildStraightArrow({ x: 0, y: 1 }, { x: 0.2, y: 1 }, PROJECTION.scale, PROJECTION);
  expect(tipX).toBeCloseTo(0.1);
});
