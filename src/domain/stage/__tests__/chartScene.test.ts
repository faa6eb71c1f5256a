import type { Placement } from '../../entities';
import { buildChartScene, createSceneStyle } from '../chartScene';
import { buildPerformerShape, getMarkerRadius } from '../markerShapes';
import { getPalette, INK_COLOR } from '../palettes';
import { buildPlanScene } from '../planScene';
import { fitStage, toScreenPoint } from '../projection';
import { createPlacement, createStroke, MARA, PROJECTION, SCENE_STYLE, STAGE } from './stageFixtures';

const LABELS = {
  upstage: 'Upstage',
  audience: 'Audience',
  stageLeft: 'Stage left',
  stageRight: 'Stage right',
};
const PERFORMER_VIEW = fitStage(STAGE.plan, PROJECTION, { isPerformerView: true });

function buildScene(placements: Placement[], previousPlacements: Placement[] = []) {
  return buildChartScene(STAGE, { placements, strokes: [] }, SCENE_STYLE, previousPlacements);
}

test('only those on stage are drawn', () => {
  const { performers } = buildScene([
    createPlacement('mara', 0, 1),
    createPlacement('tobias', 0, 2, { stagePresence: 'offstageLeft' }),
  ]);
  expect(performers.map(({ subjectId }) => subjectId)).toEqual(['mara']);
});

test('a marker outside a shrunken stage is drawn at the edge', () => {
  expect(buildScene([createPlacement('mara', 9, 12)]).performers[0]).toMatchObject(
    toScreenPoint({ x: 5, y: 8 }, PROJECTION),
  );
});

test('a marker has the same shapes wherever it stands and faces', () => {
  const [first, second] = [
    createPlacement('mara', 0, 1, { facing: 0 }),
    createPlacement('mara', 3, 4, { facing: 90 }),
  ].map((placement) => buildScene([placement]).performers[0]!.parts.map(({ shape }) => shape));
  expect(first).toEqual(second);
});

test('only a performer who has moved leaves an outline', () => {
  const tobias = createPlacement('tobias', 2, 2);
  const { primitives } = buildScene(
    [createPlacement('mara', 0, 1), tobias],
    [createPlacement('mara', 3, 3), tobias],
  );
  expect(primitives.map(({ stroke }) => stroke?.slice(0, 7))).toEqual([MARA.color]);
});

test('labels stay at least 9 points high with 60 on a small phone', () => {
  const radius = getMarkerRadius(fitStage(STAGE.plan, { width: 360, height: 310 }), 60);
  const [, label] = buildPerformerShape(MARA, radius, SCENE_STYLE.palette).primitives;
  expect(label?.type === 'text' && label.fontSize).toBeGreaterThanOrEqual(9);
});

test('a scenery label stays upright in performer’s view', () => {
  const content = { placements: [createPlacement('platform', 0, 4, { rotation: 20 })], strokes: [] };
  const { setItems } = buildChartScene(STAGE, content, createSceneStyle(STAGE, PERFORMER_VIEW, 'dark'));
  expect(setItems[0]!.parts.map(({ rotation }) => rotation)).toEqual([200, 20]);
});

test('plain ink turns dark on paper', () => {
  const content = {
    placements: [],
    strokes: [
      createStroke(
        [
          [0, 0],
          [1, 1],
        ],
        { color: INK_COLOR },
      ),
    ],
  };
  const style = createSceneStyle(STAGE, PROJECTION, 'paper');
  expect(buildChartScene(STAGE, content, style).primitives[0]!.stroke).toBe('#1f2328');
});

test('a backdrop gets a paper-coloured floor', () => {
  const plan = { ...STAGE.plan, groundPlan: { ...STAGE.plan.groundPlan, backdropFileKey: 'key' } };
  expect(getPalette(plan, 'dark').floor).toBe('#f6f3ec');
});

test.each([
  ['audience’s', PROJECTION, 'STAGE RIGHT'],
  ['performer’s', PERFORMER_VIEW, 'STAGE LEFT'],
])('the %s view names the side at the left of the screen', (_, projection, expected) => {
  const { primitives } = buildPlanScene(STAGE.plan, projection, SCENE_STYLE.palette, LABELS);
  expect(
    primitives.find((primitive) => primitive.type === 'text' && primitive.anchor === 'start'),
  ).toMatchObject({ text: expected });
});
