import { groupByScene, parseCountRange } from '../chartDetails';
import { searchCharts, type NumberedChart } from '../chartSearch';

const CHARTS: NumberedChart[] = [
  ['Opening', 'Harbour'],
  ['Mara comes home', 'Harbour'],
  ['Storm', 'At sea'],
  ['Reprise', 'Harbour'],
].map(([title, sceneTitle], index) => ({
  id: title!,
  title: title!,
  sceneTitle: sceneTitle!,
  number: index + 1,
  orderKey: '',
  countStart: null,
  countEnd: null,
}));

test.each([
  ['', '', { range: { countStart: null, countEnd: null } }],
  ['9', ' 16 ', { range: { countStart: 9, countEnd: 16 } }],
  ['9', '', { range: { countStart: 9, countEnd: 9 } }],
  ['', '16', { error: 'missingStart' }],
  ['16', '9', { error: 'reversedCounts' }],
  ['0', '8', { error: 'invalidCount' }],
  ['1', '100000', { error: 'invalidCount' }],
  ['1.5', '', { error: 'invalidCount' }],
])('counts "%s" to "%s" give %j', (start, end, expected) => {
  expect(parseCountRange(start, end)).toEqual(expected);
});

test('a scene that returns later is a new group', () => {
  expect(groupByScene(CHARTS).map((scene) => scene.length)).toEqual([2, 1, 1]);
});

test.each([
  ['harbour MARA', [2]],
  ['3', [3]],
  [' ', [1, 2, 3, 4]],
])('a search for "%s" finds charts %j', (searchText, expected) => {
  expect(searchCharts(CHARTS, searchText).map(({ number }) => number)).toEqual(expected);
});
