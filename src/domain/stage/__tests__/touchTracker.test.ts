import fc from 'fast-check';
import { IDLE_TOUCH_STATE, reduceTouchInput, type TouchInput, type TouchOutput } from '../touchTracker';

const pressFinger = (id: number, x: number, time = 0): TouchInput => ({
  type: 'down',
  id,
  point: { x, y: 0 },
  isPen: false,
  time,
});
const pressPen = (id: number, x: number, time = 0): TouchInput => ({
  type: 'down',
  id,
  point: { x, y: 0 },
  isPen: true,
  time,
});
const moveTouch = (id: number, x: number): TouchInput => ({ type: 'move', id, point: { x, y: 0 } });
const liftTouch = (id: number, time = 0): TouchInput => ({ type: 'up', id, time });
const PRESSURE: TouchInput = { type: 'pressure', pressure: 0.8 };

function trackInputs(inputs: TouchInput[], acceptsFinger = true): TouchOutput[] {
  let state = IDLE_TOUCH_STATE;
  return inputs.flatMap((input) => {
    const transition = reduceTouchInput(state, input, () => acceptsFinger);
    state = transition.state;
    return transition.outputs;
  });
}

/** For example "start 10": the type, and the x of a tool event. */
function summarizeOutputs(outputs: TouchOutput[]): string[] {
  return outputs.map((output) => ('point' in output ? `${output.type} ${output.point.x}` : output.type));
}

test('a finger that the tool accepts drives it', () => {
  expect(summarizeOutputs(trackInputs([pressFinger(0, 10), moveTouch(0, 50), liftTouch(0)]))).toEqual([
    'start 10',
    'move 50',
    'end 50',
  ]);
});

test('a finger that the tool declines pans', () => {
  expect(trackInputs([pressFinger(0, 10), moveTouch(0, 50), liftTouch(0)], false)).toEqual([
    { type: 'navigate', from: { x: 10, y: 0 }, to: { x: 50, y: 0 }, scaleFactor: 1 },
  ]);
});

test('a finger that trembles is a tap', () => {
  expect(summarizeOutputs(trackInputs([pressFinger(0, 10), moveTouch(0, 12), liftTouch(0)]))).toEqual([
    'start 10',
    'end 10',
    'tap 10',
  ]);
});

test('a second finger cancels the tool and pinches', () => {
  expect(trackInputs([pressFinger(0, 0), pressFinger(1, 100), moveTouch(1, 200)]).slice(1)).toMatchObject([
    { type: 'cancel' },
    { type: 'navigate', from: { x: 50 }, to: { x: 100 }, scaleFactor: 2 },
  ]);
});

test('the finger that remains after a pinch does not draw', () => {
  expect(
    summarizeOutputs(
      trackInputs([pressFinger(0, 0), pressFinger(1, 100), liftTouch(1), moveTouch(0, 50), liftTouch(0)]),
    ).slice(2),
  ).toEqual(['navigate']);
});

test('a pen drives the tool where a finger would pan, with its pressure', () => {
  expect(trackInputs([pressPen(0, 10), PRESSURE, moveTouch(0, 50)], false).at(-1)).toMatchObject({
    type: 'move',
    isPen: true,
    pressure: 0.8,
  });
});

test('a pen with no pressure sensor draws at medium pressure', () => {
  expect(
    trackInputs([pressPen(0, 10), { type: 'pressure', pressure: NaN }, moveTouch(0, 50)]).at(-1),
  ).toMatchObject({
    pressure: 0.5,
  });
});

test('a palm that lands after the pen is ignored, even once the pen has lifted', () => {
  const inputs = [
    pressPen(0, 10),
    pressFinger(1, 200),
    moveTouch(1, 260),
    moveTouch(0, 50),
    liftTouch(0),
    PRESSURE,
    moveTouch(1, 300),
    liftTouch(1),
  ];
  expect(summarizeOutputs(trackInputs(inputs))).toEqual(['start 10', 'move 50', 'end 50']);
});

test('a palm that lands before the pen is undone when the pen reports pressure', () => {
  const inputs = [
    pressFinger(0, 200),
    pressFinger(1, 10),
    moveTouch(0, 220),
    PRESSURE,
    moveTouch(1, 50),
    moveTouch(0, 260),
    liftTouch(1),
    liftTouch(0),
  ];
  expect(summarizeOutputs(trackInputs(inputs))).toEqual([
    'start 200',
    'cancel 200',
    'navigate',
    'revertNavigation',
    'start 10',
    'move 50',
    'end 50',
  ]);
});

test('the pen draws again beside a palm that stays down', () => {
  const inputs = [
    pressPen(0, 10),
    pressFinger(1, 200),
    liftTouch(0),
    pressFinger(0, 70, 5000),
    PRESSURE,
    moveTouch(0, 90),
  ];
  expect(summarizeOutputs(trackInputs(inputs)).slice(-2)).toEqual(['start 70', 'move 90']);
});

test('a hand that brushes the screen as the pen lifts is ignored', () => {
  const inputs = [
    pressPen(0, 10),
    moveTouch(0, 50),
    liftTouch(0, 1000),
    pressFinger(0, 200, 1100),
    moveTouch(0, 260),
    liftTouch(0),
  ];
  expect(summarizeOutputs(trackInputs(inputs))).toEqual(['start 10', 'move 50', 'end 50']);
});

test('every start is closed exactly once, whatever the touches', () => {
  const id = fc.integer({ min: 0, max: 2 });
  const anyInput = fc.oneof(
    fc
      .tuple(id, fc.boolean(), fc.nat(2000))
      .map(([pointerId, isPen, time]) => [
        liftTouch(pointerId, time),
        (isPen ? pressPen : pressFinger)(pointerId, 0, time),
      ]),
    fc.tuple(id, fc.nat(300)).map(([pointerId, x]) => [moveTouch(pointerId, x)]),
    id.map((pointerId) => [liftTouch(pointerId)]),
    fc.constant([PRESSURE]),
  );
  fc.assert(
    fc.property(fc.array(anyInput, { maxLength: 30 }), (inputs) => {
      const types = trackInputs([...inputs.flat(), { type: 'cancel' }])
        .map(({ type }) => type)
        .filter((type) => ['start', 'move', 'end', 'cancel'].includes(type));
      expect(types.join('')).toMatch(/^(start(move)*(end|cancel))*$/);
    }),
    { seed: 4, numRuns: 500 },
  );
});
