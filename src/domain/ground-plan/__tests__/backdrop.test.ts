import fc from 'fast-check';
import type { BackdropTransform } from '../../entities';
import { getDistance, rotatePoint, type Point } from '../../stage/geometry';
import {
  calibrateBackdrop,
  fitBackdrop,
  getRotationHandle,
  getRotationTowards,
  parseDegrees,
  positionImportedBackdrop,
  rotateBackdrop,
} from '../backdrop';

const STAGE = { stageWidth: 10, stageDepth: 8 };
const TRANSFORM: BackdropTransform = { x: 1, y: 4, width: 12, height: 6, rotation: 0 };

/** Returns where the image point at `fraction` of its size from its centre lies on the stage. */
function getStagePoint({ x, y, width, height, rotation }: BackdropTransform, fraction: Point): Point {
  const offset = rotatePoint({ x: fraction.x * width, y: fraction.y * height }, -rotation);
  return { x: x + offset.x, y: y + offset.y };
}

test('a fitted image is centred and keeps its proportions', () => {
  expect(fitBackdrop({ width: 2000, height: 1000 }, 0, STAGE)).toEqual({
    x: 0,
    y: 4,
    width: 10,
    height: 5,
    rotation: 0,
  });
});

test('an image turned a quarter is fitted by its turned size', () => {
  expect(fitBackdrop({ width: 2000, height: 1000 }, 90, STAGE).width).toBeCloseTo(8);
});

test('a replacement of the same proportions keeps the position and scale', () => {
  expect(positionImportedBackdrop({ width: 4096, height: 2048 }, TRANSFORM, STAGE)).toEqual(TRANSFORM);
});

test('a replacement of other proportions is fitted', () => {
  expect(positionImportedBackdrop({ width: 500, height: 500 }, TRANSFORM, STAGE)).toMatchObject({
    width: 8,
    height: 8,
  });
});

test('a clockwise quarter turn carries an image from stage left to downstage', () => {
  expect(rotateBackdrop(TRANSFORM, 90, STAGE)).toMatchObject({ x: expect.closeTo(0), y: expect.closeTo(3) });
});

test.each([
  [30, 30],
  [88, 90],
  [358, 0],
])('the handle dragged to %d° gives %d°', (degrees, expectedDegrees) => {
  expect(getRotationTowards(getRotationHandle(degrees, STAGE), STAGE)).toBe(expectedDegrees);
});

test('calibration puts the two marked image points at the typed distance, at any rotation', () => {
  const fractions = [
    { x: -0.3, y: 0.1 },
    { x: 0.2, y: 0.4 },
  ] as const;
  const getMarks = (transform: BackdropTransform): [Point, Point] => [
    getStagePoint(transform, fractions[0]),
    getStagePoint(transform, fractions[1]),
  ];
  fc.assert(
    fc.property(fc.nat(359), fc.double({ min: 0.5, max: 200, noNaN: true }), (rotation, meters) => {
      const transform = { ...TRANSFORM, rotation };
      const calibratedTransform = calibrateBackdrop(transform, getMarks(transform), meters)!;
      expect(getDistance(...getMarks(calibratedTransform))).toBeCloseTo(meters, 6);
    }),
    { seed: 4 },
  );
});

test('calibration rejects two marks on one point', () => {
  expect(
    calibrateBackdrop(
      TRANSFORM,
      [
        { x: 1, y: 1 },
        { x: 1, y: 1 },
      ],
      5,
    ),
  ).toBeNull();
});

test.each([
  ['12,5', 12.5],
  ['−90°', 270],
  ['', null],
  ['left', null],
])('parseDegrees reads %j as %p', (text, expectedDegrees) => {
  expect(parseDegrees(text)).toBe(expectedDegrees);
});
