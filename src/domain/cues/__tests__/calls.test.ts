import { buildCalls, findCallIndex, getShowPosition, listOpeningAutoFollows } from '../calls';
import { buildPlacedCue } from './cueFixtures';

const CUES = [buildPlacedCue('1', 1, 0.5), buildPlacedCue('2', 2, 0.5), buildPlacedCue('3', 3, 0.5)];
const SECOND_POSITION = getShowPosition(buildCalls(CUES), 1);

test('calls the cues on one word together', () => {
  expect(buildCalls([buildPlacedCue('1', 1, 0.5), buildPlacedCue('2', 1, 0.5)])).toMatchObject([
    { cues: [{ number: '1' }, { number: '2' }] },
  ]);
});

test('lists an auto-follow under the call before it', () => {
  const calls = buildCalls([CUES[0]!, buildPlacedCue('1.5', 2, 0.5, { isAutoFollow: true })]);
  expect(calls).toMatchObject([{ cues: [{ number: '1' }], autoFollows: [{ number: '1.5' }] }]);
});

test('lists an auto-follow that no call precedes as an opening one', () => {
  const cues = [buildPlacedCue('0', 1, 0.1, { isAutoFollow: true }), ...CUES];
  expect(listOpeningAutoFollows(cues)).toMatchObject([{ number: '0' }]);
});

test('stays on its cue when another is added before it', () => {
  expect(findCallIndex(buildCalls([buildPlacedCue('0', 1, 0.1), ...CUES]), SECOND_POSITION)).toBe(2);
});

test('moves to the following cue when its cue is deleted', () => {
  const calls = buildCalls([CUES[0]!, CUES[2]!]);
  expect(calls[findCallIndex(calls, SECOND_POSITION)]?.cues[0].number).toBe('3');
});

test('ends the show after the last call', () => {
  const calls = buildCalls(CUES);
  expect(findCallIndex(calls, getShowPosition(calls, calls.length))).toBe(calls.length);
});
