import { SCENE_STYLE } from '../../../domain/stage/__tests__/stageFixtures';
import { buildStrokePrimitives } from '../../../domain/stage/strokeShapes';
import type { TaperedLineMark } from '../../../pdf/compositionTypes';
import { drawStroke } from '../strokeMarks';

/** A straight line across the stage. */
function createStroke(pressure: number) {
  const points = [-3, -2, -1, 0, 1, 2, 3].flatMap((x) => [x, 4, pressure]);
  return { kind: 'freehand', color: '#123456', width: 6, points } as const;
}

test.each([0.1, 0.9])('a stylus stroke at pressure %d prints as wide as on screen', (pressure) => {
  const stroke = createStroke(pressure);
  const [outline] = buildStrokePrimitives(stroke, SCENE_STYLE.projection, SCENE_STYLE.palette);
  const ys = outline!.path.match(/ [\d.]+/g)!.map(Number);

  const [line] = drawStroke(stroke, SCENE_STYLE) as TaperedLineMark[];

  expect(line!.points[2]).toBeCloseTo(Math.max(...ys) - Math.min(...ys), 0);
});

test('a finger’s stroke prints as one path of constant width', () => {
  expect(drawStroke(createStroke(0.5), SCENE_STYLE)).toMatchObject([
    { kind: 'overlayPath', strokeWidth: expect.any(Number) },
  ]);
});
