import { listAppearances } from '../appearances';
import { buildRunSheet } from '../runSheet';
import { buildSubjectTrack, groupTrackSteps, type SubjectTrack, type TrackChart } from '../subjectTrack';
import { buildCharts, buildPerformer, buildPlacements, ONSTAGE, type TestPosition } from './trackFixtures';

const SPANS = [
  { start: 1, end: 4, text: 'Walk' },
  { start: 7, end: 10, text: 'Turn' },
  { start: 17, end: 18, text: 'Bow' },
];
const SECOND_BAR = { scoreLinks: [{ sectionId: 'song', sectionTitle: 'Song', start: 9, end: 16 }] };

function buildTrack(id: string, positions: TestPosition[], fields: Partial<TrackChart>[] = []): SubjectTrack {
  return buildSubjectTrack(buildPerformer(id), {
    charts: buildCharts(positions.length, fields),
    placementsBySubjectId: new Map([[id, buildPlacements(id, positions)]]),
    scoreRowsBySectionId: new Map([['song', { A: SPANS }]]),
  });
}

test('gives a step the score text that overlaps the counts of its chart', () => {
  expect(buildTrack('A', [ONSTAGE], [SECOND_BAR]).steps[0]?.scoreSpans).toEqual([SPANS[1]]);
});

test('groups consecutive charts with no move', () => {
  const segments = groupTrackSteps(buildTrack('A', [ONSTAGE, ONSTAGE, ONSTAGE, { x: 2 }]).steps);
  expect(segments).toMatchObject([
    { kind: 'active' },
    { kind: 'idle', steps: { length: 2 } },
    { kind: 'active' },
  ]);
});

test('keeps a chart in which the performer dances on the spot', () => {
  const segments = groupTrackSteps(buildTrack('A', [ONSTAGE, ONSTAGE], [{}, SECOND_BAR]).steps);
  expect(segments[1]?.kind).toBe('active');
});

test('orders a run sheet by chart, under the scenes that have a change', () => {
  const charts = buildCharts(3, [{ sceneTitle: 'One' }, { sceneTitle: 'Two' }, { sceneTitle: 'Three' }]);
  const tracks = [
    buildTrack('Cup', [null, null, ONSTAGE]),
    buildTrack('Sofa', [ONSTAGE, ONSTAGE, 'offstageLeft']),
  ];
  const scenes = buildRunSheet(charts, tracks);
  expect(
    scenes.map(({ sceneTitle, entries }) => [sceneTitle, ...entries.map(({ subject }) => subject.name)]),
  ).toEqual([
    ['One', 'Sofa'],
    ['Three', 'Cup', 'Sofa'],
  ]);
});

test('merges consecutive charts into one appearance', () => {
  expect(listAppearances([10, 2, 3])).toEqual([
    { firstChartNumber: 2, lastChartNumber: 3 },
    { firstChartNumber: 10, lastChartNumber: 10 },
  ]);
});
