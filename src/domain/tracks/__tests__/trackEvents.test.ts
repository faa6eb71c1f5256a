import { listTrackEvents } from '../trackEvents';
import { buildCharts, buildPlacements, ONSTAGE, type TestPosition } from './trackFixtures';

test.each<[string, TestPosition[], string, string | null]>([
  ['a position in the first chart', [ONSTAGE], 'preset', null],
  ['an appearance in a wing', [null, 'offstageLeft'], 'wait', 'offstageLeft'],
  ['a step out of a wing', ['offstageRight', ONSTAGE], 'entrance', 'offstageRight'],
  ['an appearance from no wing', [null, ONSTAGE], 'entrance', null],
  ['a new position', [ONSTAGE, { x: 1 }], 'move', null],
  ['a difference of a centimetre', [ONSTAGE, { x: 0.01 }], 'none', null],
  ['a new facing', [ONSTAGE, { facing: 180 }], 'turn', null],
  ['a facing of one whole turn', [ONSTAGE, { facing: 360 }], 'none', null],
  ['a step into a wing', [ONSTAGE, 'offstageLeft'], 'exit', 'offstageLeft'],
  ['a removal from the chart', [ONSTAGE, 'absent'], 'exit', null],
  ['a stay in a wing', ['offstageLeft', 'offstageLeft'], 'none', 'offstageLeft'],
  ['a change of wing across a gap', ['offstageLeft', null, 'offstageRight'], 'crossover', 'offstageRight'],
])('classifies %s', (_, positions, action, wing) => {
  const events = listTrackEvents(buildCharts(positions.length), buildPlacements('A', positions));
  expect(events.at(-1)).toMatchObject({ action, wing });
});
