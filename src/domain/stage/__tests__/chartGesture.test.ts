import {
  acceptsFinger,
  hasSnapped,
  startGesture,
  updateGesture,
  type ChartGesture,
  type GestureContext,
} from '../chartGesture';
import { buildHitTargets, findSubjectsInRect, findTarget, toErasableStroke } from '../hitTesting';
import { toScreenPoint } from '../projection';
import type { ToolEvent } from '../touchTracker';
import {
  createPlacement,
  createStroke,
  MARA,
  matchPoint,
  NUMBER_LINE,
  PLATFORM,
  PROJECTION,
  SCENE_STYLE,
  TOBIAS,
} from './stageFixtures';

const TARGETS = buildHitTargets(
  [PLATFORM, MARA, TOBIAS],
  [createPlacement('platform', 0, 6), createPlacement('mara', -1, 6), createPlacement('tobias', 3, 2)],
  SCENE_STYLE,
);

const CONTEXT: GestureContext = {
  chartId: 'chart',
  tool: 'move',
  targets: TARGETS,
  selectedIds: [],
  handleTarget: null,
  strokes: [],
  snapNumberLine: NUMBER_LINE,
  isFingerDrawing: true,
  isZoomed: false,
};

const projectPoint = (x: number, y: number) => toScreenPoint({ x, y }, PROJECTION);
const createEvent = (x: number, y: number, isPen = false): ToolEvent => ({
  type: 'move',
  point: projectPoint(x, y),
  isPen,
  pressure: 0.9,
});

function performGesture(
  overrides: Partial<GestureContext>,
  [start, ...path]: [number, number][],
  isPen = false,
): ChartGesture {
  const context = { ...CONTEXT, ...overrides };
  return path.reduce(
    (gesture, point) => updateGesture(gesture, context, createEvent(...point, isPen), PROJECTION),
    startGesture(context, createEvent(...start!, isPen), PROJECTION)!,
  );
}

test('a performer is hit before the platform under them', () => {
  expect(findTarget(TARGETS, projectPoint(-0.7, 6), PROJECTION)?.subjectId).toBe('mara');
});

test('turned scenery is hit along its turned outline', () => {
  const targets = buildHitTargets(
    [PLATFORM],
    [createPlacement('platform', 0, 4, { rotation: 45 })],
    SCENE_STYLE,
  );
  expect(
    [projectPoint(1.8, 2.2), projectPoint(1.8, 5.8)].map(
      (point) => findTarget(targets, point, PROJECTION)?.subjectId,
    ),
  ).toEqual(['platform', undefined]);
});

test('a marquee around performers leaves the scenery out', () => {
  expect(findSubjectsInRect(TARGETS, { x: 5, y: 0 }, { x: -5, y: 8 })).toEqual(['mara', 'tobias']);
});

test('a marker keeps its offset from the finger', () => {
  expect(
    performGesture({ snapNumberLine: null }, [
      [3.2, 2],
      [1.5, 3.3],
    ]),
  ).toMatchObject({ positions: { tobias: matchPoint(1.3, 3.3) } });
});

test('a marker snaps to a half number and still reaches a quarter', () => {
  expect(
    performGesture({}, [
      [3, 2],
      [1.55, 3.25],
    ]),
  ).toMatchObject({ positions: { tobias: matchPoint(1.5, 3.25) } });
});

test('landing on a snap line counts once', () => {
  const [between, landed, stayed] = [1.75, 1.55, 1.48].map((x) =>
    performGesture({}, [
      [3, 2],
      [x, 3.25],
    ]),
  );
  expect([hasSnapped(between!, landed!), hasSnapped(landed!, stayed!)]).toEqual([true, false]);
});

test('a group stops at the edge without losing its shape', () => {
  expect(
    performGesture({ selectedIds: ['mara', 'tobias'] }, [
      [-1, 6],
      [4, 6],
    ]),
  ).toMatchObject({
    positions: { mara: matchPoint(1, 6), tobias: matchPoint(5, 2) },
  });
});

test('the knob turns a performer in steps, clockwise from facing the audience', () => {
  expect(
    performGesture({ handleTarget: TARGETS[2] }, [
      [3, 1],
      [1, 2.1],
    ]),
  ).toMatchObject({ type: 'turn', angle: 90 });
});

test('a pen on the empty floor draws without changing tool', () => {
  expect(
    performGesture(
      {},
      [
        [-4, 1],
        [-2, 1],
      ],
      true,
    ),
  ).toMatchObject({ type: 'stroke', points: [-4, 1, 0.9, -2, 1, 0.9] });
});

test('a finger on the empty floor pans once the stage is zoomed', () => {
  expect(acceptsFinger({ ...CONTEXT, isZoomed: true }, projectPoint(-4, 1), PROJECTION)).toBe(false);
});

test('a finger does not draw while finger drawing is off', () => {
  expect(
    acceptsFinger({ ...CONTEXT, tool: 'draw', isFingerDrawing: false }, projectPoint(-4, 1), PROJECTION),
  ).toBe(false);
});

test('the eraser catches a stroke that it jumps across, and no other', () => {
  const strokes = [
    createStroke(
      [
        [-3, 2],
        [3, 2],
      ],
      { id: 'crossed' },
    ),
    createStroke(
      [
        [-3, 7],
        [3, 7],
      ],
      { id: 'missed' },
    ),
  ];
  expect(
    performGesture({ tool: 'erase', strokes: strokes.map(toErasableStroke) }, [
      [0, 0],
      [0, 5],
    ]),
  ).toMatchObject({ strokeIds: ['crossed'] });
});
