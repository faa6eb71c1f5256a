import type { StagePlan } from '../../../domain/stage/stageData';
import {
  buildCharts,
  buildPerformer,
  buildPlacements,
  buildProp,
  ONSTAGE,
  type TestPosition,
} from '../../../domain/tracks/__tests__/trackFixtures';
import type { TrackStep } from '../../../domain/tracks/subjectTrack';
import { listTrackEvents } from '../../../domain/tracks/trackEvents';
import { i18n } from '../../../i18n';
import { describeAction, describeStepPosition } from '../trackText';

const PLAN: StagePlan = {
  stageWidth: 10,
  stageDepth: 8,
  unit: 'm',
  shapes: [],
  groundPlan: {
    id: 'plan',
    backdropFileKey: null,
    backdropTransform: null,
    numberLine: { zeroX: 0, spacing: 1, labelStep: 1, labelStyle: 'signed', visible: true },
  },
};

function buildLastStep(...positions: TestPosition[]): TrackStep {
  const charts = buildCharts(positions.length);
  return {
    ...listTrackEvents(charts, buildPlacements('A', positions)).at(-1)!,
    chart: charts.at(-1)!,
    scoreSpans: [],
  };
}

test('names the side of an entrance', () => {
  expect(describeAction(i18n.t, buildPerformer('A'), buildLastStep('offstageRight', ONSTAGE))).toBe(
    'Enters stage right',
  );
});

test('calls a prop that leaves by no wing struck', () => {
  expect(describeAction(i18n.t, buildProp('A'), buildLastStep(ONSTAGE, 'absent'))).toBe('Struck');
});

test('reads a quarter turn clockwise from the audience as facing stage right', () => {
  expect(describeStepPosition(i18n.t, buildLastStep({ x: 2, y: 3, facing: 90 }), PLAN)).toBe(
    '2 stage left · 3 m upstage · facing stage right',
  );
});
