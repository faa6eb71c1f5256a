import {
  buildCharts,
  buildPerformer,
  buildPlacements,
  buildProp,
  ONSTAGE,
  type TestPosition,
} from '../../tracks/__tests__/trackFixtures';
import { findSharedPositions } from '../sharedPositions';
import type { PerformerPosition } from '../types';
import { findWingMismatches } from '../wingMismatches';

const TOGETHER: PerformerPosition[] = [
  ['B', 1, 2],
  ['A', 1.05, 2.05],
];
const APART: PerformerPosition[] = [
  ['A', 1, 2],
  ['B', 1, 2.4],
];

function describeGroups(...chartPositions: PerformerPosition[][]): string[] {
  const positionsByChartId = new Map(
    chartPositions.map((positions, index) => [String(index + 1), positions]),
  );
  const issues = findSharedPositions(
    buildCharts(chartPositions.length),
    ['A', 'B', 'C'].map(buildPerformer),
    positionsByChartId,
  );
  return issues.map(
    ({ performers, chart, chartCount }) =>
      `${performers.map(({ name }) => name).join('')} from ${chart.number} for ${chartCount}`,
  );
}

function findMismatches(...positions: TestPosition[]): unknown[] {
  return findWingMismatches(
    buildCharts(positions.length),
    [buildProp('Cup')],
    buildPlacements('Cup', positions),
  );
}

test('accepts partners who stand close', () => {
  expect(describeGroups(APART)).toEqual([]);
});

test('reports three performers on one spot as one issue', () => {
  expect(describeGroups([...TOGETHER, ['C', 1, 2]])).toEqual(['ABC from 1 for 1']);
});

test('reports a shared spot once for each run of charts', () => {
  expect(describeGroups(TOGETHER, TOGETHER, APART, TOGETHER)).toEqual(['AB from 1 for 2', 'AB from 4 for 1']);
});

test('reports an item that leaves on one side and next enters from the other', () => {
  expect(findMismatches(ONSTAGE, 'offstageLeft', null, 'offstageRight', ONSTAGE)).toMatchObject([
    {
      exitWing: 'offstageLeft',
      exitChart: { number: 2 },
      crossoverChart: { number: 4 },
      entranceChart: { number: 5 },
    },
  ]);
});

test.each<[string, TestPosition[]]>([
  ['returns from the side that it left', [ONSTAGE, 'offstageLeft', 'offstageRight', 'offstageLeft', ONSTAGE]],
  ['changes wing before its first entrance', ['offstageLeft', 'offstageRight', ONSTAGE]],
  ['changes wing and never returns', [ONSTAGE, 'offstageLeft', 'offstageRight']],
  ['crosses the stage', ['offstageLeft', ONSTAGE, 'offstageRight', ONSTAGE]],
])('accepts an item that %s', (_, positions) => {
  expect(findMismatches(...positions)).toEqual([]);
});
