import fc from 'fast-check';
import { sampleArc } from '../arcs';
import { getDistance, rotatePoint } from '../geometry';
import { getFloorRect } from '../planScene';
import {
  applyZoom,
  canStepZoom,
  fitStage,
  NO_ZOOM,
  resizeZoom,
  stepZoom,
  toScreenPoint,
  toStagePoint,
  updateZoom,
} from '../projection';
import { matchPoint, PROJECTION, STAGE } from './stageFixtures';

const SEEDED = { seed: 4 };

const createDoubleArbitrary = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const anyPoint = fc.record({ x: createDoubleArbitrary(-100, 100), y: createDoubleArbitrary(-100, 100) });
const anyStage = fc.record({
  stageWidth: createDoubleArbitrary(1, 200),
  stageDepth: createDoubleArbitrary(1, 200),
});
const anyCanvas = fc.record({
  width: createDoubleArbitrary(100, 1400),
  height: createDoubleArbitrary(100, 1400),
});
const anyZoom = fc.record({
  x: createDoubleArbitrary(-3000, 0),
  y: createDoubleArbitrary(-3000, 0),
  scale: createDoubleArbitrary(1, 8),
});
const anyProjection = fc
  .tuple(anyStage, anyCanvas, fc.boolean())
  .map(([stage, canvas, isPerformerView]) => fitStage(stage, canvas, { isPerformerView }));

test('a stage point survives the trip to the screen and back, under any zoom and view', () => {
  fc.assert(
    fc.property(anyProjection, anyZoom, anyPoint, (fitted, zoom, point) => {
      const projection = applyZoom(fitted, zoom);
      expect(toStagePoint(toScreenPoint(point, projection), projection)).toEqual(
        matchPoint(point.x, point.y),
      );
    }),
    SEEDED,
  );
});

test('a zoomed projection agrees with transforming the fitted canvas', () => {
  fc.assert(
    fc.property(anyProjection, anyZoom, anyPoint, (fitted, zoom, point) => {
      const { x, y } = toScreenPoint(point, fitted);
      expect(toScreenPoint(point, applyZoom(fitted, zoom))).toEqual(
        matchPoint(x * zoom.scale + zoom.x, y * zoom.scale + zoom.y),
      );
    }),
    SEEDED,
  );
});

test('the whole floor fits on the canvas', () => {
  fc.assert(
    fc.property(anyProjection, (projection) => {
      const { x, y, width, height } = getFloorRect(projection);
      expect(Math.min(x, y, projection.width - x - width, projection.height - y - height)).toBeGreaterThan(0);
    }),
    SEEDED,
  );
});

test('performer’s view is the audience’s turned 180° about the centre of the canvas', () => {
  fc.assert(
    fc.property(anyStage, anyCanvas, anyPoint, (stage, canvas, point) => {
      const { x, y } = toScreenPoint(point, fitStage(stage, canvas));
      const turned = toScreenPoint(point, fitStage(stage, canvas, { isPerformerView: true }));
      expect(turned).toEqual(matchPoint(canvas.width - x, canvas.height - y));
    }),
    SEEDED,
  );
});

test('stage left is on the right of the screen, and upstage is above', () => {
  const center = toScreenPoint({ x: 0, y: STAGE.plan.stageDepth / 2 }, PROJECTION);
  expect(toScreenPoint({ x: 1, y: 5 }, PROJECTION)).toEqual({ x: center.x + 40, y: center.y - 40 });
});

test('a pinch keeps the stage point between the fingers still', () => {
  fc.assert(
    fc.property(
      anyProjection,
      createDoubleArbitrary(0, 1),
      createDoubleArbitrary(0, 1),
      createDoubleArbitrary(1, 20),
      (fitted, left, top, factor) => {
        const focus = { x: left * fitted.width, y: top * fitted.height };
        const { x, y } = toStagePoint(focus, fitted);
        const zoom = updateZoom(NO_ZOOM, fitted, focus, focus, factor);
        expect(toStagePoint(focus, applyZoom(fitted, zoom))).toEqual(matchPoint(x, y));
      },
    ),
    SEEDED,
  );
});

test('zooming fully out fits the stage again', () => {
  fc.assert(
    fc.property(anyCanvas, anyZoom, anyPoint, (canvas, zoom, focus) => {
      expect(updateZoom(zoom, canvas, focus, focus, 0)).toEqual({ ...matchPoint(0, 0), scale: 1 });
    }),
    SEEDED,
  );
});

test('a view of the middle stays there when the device turns', () => {
  const zoom = resizeZoom(
    { x: -150, y: -300, scale: 2 },
    { width: 300, height: 600 },
    { width: 600, height: 300 },
  );
  expect(zoom).toEqual({ x: -300, y: -150, scale: 2 });
});

describe('a zoom step', () => {
  const canvas = { width: 300, height: 200 };
  const panRight = { x: 0.25, y: 0, scaleFactor: 1 };

  test('scales about the centre of the canvas', () => {
    expect(stepZoom(NO_ZOOM, canvas, { x: 0, y: 0, scaleFactor: 2 })).toEqual({ x: -150, y: -100, scale: 2 });
  });

  test('to the right moves the content to the left', () => {
    expect(stepZoom({ x: -150, y: -100, scale: 2 }, canvas, panRight)).toEqual({
      x: -225,
      y: -100,
      scale: 2,
    });
  });

  test('is unavailable at the edge that it moves towards', () => {
    expect(canStepZoom({ x: -300, y: -100, scale: 2 }, canvas, panRight)).toBe(false);
  });

  test('is unavailable at the largest scale', () => {
    expect(canStepZoom({ x: -9.1, y: -7.3, scale: 8 }, canvas, { x: 0, y: 0, scaleFactor: 2 })).toBe(false);
  });
});

test('a rotation is reversed by its negative', () => {
  fc.assert(
    fc.property(anyPoint, createDoubleArbitrary(-360, 360), (point, degrees) => {
      expect(rotatePoint(rotatePoint(point, degrees), -degrees)).toEqual(matchPoint(point.x, point.y));
    }),
    SEEDED,
  );
});

test.each([1, -1])('an arc bulges to the side of its middle point (%i)', (side) => {
  const points = sampleArc({ x: -1, y: 0 }, { x: 0, y: side }, { x: 1, y: 0 });
  expect(Math.min(...points.map((point) => getDistance(point, { x: 0, y: side })))).toBeCloseTo(0);
});
