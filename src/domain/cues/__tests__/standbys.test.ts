import { buildStandbys, isStandbyAfterGo, type Standby } from '../standbys';
import { buildLocation, buildPlacedCue } from './cueFixtures';

function listNumbers(standbys: Standby[]) {
  return standbys.map((standby) => standby.cues.map((cue) => cue.number));
}

test('generates a standby a third of a page before its cue', () => {
  const [standby] = buildStandbys([buildPlacedCue('1', 4, 0.5)], new Map());
  expect(standby).toMatchObject({ page: 4, top: expect.closeTo(1 / 6), location: null });
});

test('puts the standby of a cue near the top on the previous page', () => {
  const [standby] = buildStandbys([buildPlacedCue('1', 4, 0.1)], new Map());
  expect(standby).toMatchObject({ page: 3, top: expect.closeTo(1.1 - 1 / 3) });
});

test('keeps the first standby on page 1', () => {
  expect(buildStandbys([buildPlacedCue('1', 1, 0.1)], new Map())[0]).toMatchObject({ page: 1, top: 0 });
});

test('shares a standby among cues within half a page of the first', () => {
  const cues = [buildPlacedCue('1', 4, 0.7), buildPlacedCue('2', 5, 0.1), buildPlacedCue('3', 5, 0.3)];
  expect(listNumbers(buildStandbys(cues, new Map()))).toEqual([['1', '2'], ['3']]);
});

test('gives an auto-follow no standby', () => {
  expect(buildStandbys([buildPlacedCue('1', 4, 0.5, { isAutoFollow: true })], new Map())).toEqual([]);
});

test('groups the cues of one standby anchor at that anchor', () => {
  const fields = { standbyAnchorId: 'standby' };
  const locations = new Map([['standby', buildLocation('standby', 2, 0.25)]]);
  const standbys = buildStandbys(
    [buildPlacedCue('1', 4, 0.5, fields), buildPlacedCue('2', 6, 0.5, fields)],
    locations,
  );
  expect(standbys).toMatchObject([{ page: 2, top: 0.25, cues: [{ number: '1' }, { number: '2' }] }]);
});

test('generates a standby when the stored one is not in the draft', () => {
  const [standby] = buildStandbys([buildPlacedCue('1', 4, 0.5, { standbyAnchorId: 'orphaned' })], new Map());
  expect(standby).toMatchObject({ page: 4, location: null });
});

test('detects a standby after its go', () => {
  const cue = buildPlacedCue('1', 4, 0.5, { standbyAnchorId: 'standby' });
  const [standby] = buildStandbys([cue], new Map([['standby', buildLocation('standby', 4, 0.6)]]));
  expect(isStandbyAfterGo(standby!, cue)).toBe(true);
});
