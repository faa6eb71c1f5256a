import type { NumberLine, Performer, Placement, SetItem, Stroke } from '../../entities';
import { createSceneStyle } from '../chartScene';
import { fitStage } from '../projection';
import type { StageData } from '../stageData';

export const NUMBER_LINE: NumberLine = {
  zeroX: 0,
  spacing: 1,
  labelStep: 1,
  labelStyle: 'signed',
  visible: true,
};

export const MARA: Performer = { id: 'mara', name: 'Mara', label: 'MA', color: '#f87171' };
export const TOBIAS: Performer = { id: 'tobias', name: 'Tobias', label: 'TO', color: '#60a5fa' };
export const PLATFORM: SetItem = {
  id: 'platform',
  kind: 'scenery',
  name: 'Platform',
  imageKey: null,
  width: 6,
  depth: 2,
};

export const STAGE: StageData = {
  plan: {
    stageWidth: 10,
    stageDepth: 8,
    unit: 'm',
    groundPlan: { id: 'plan', backdropFileKey: null, backdropTransform: null, numberLine: NUMBER_LINE },
    shapes: [],
  },
  performers: [MARA, TOBIAS],
  setItems: [PLATFORM],
};

/** 40 points to the metre. */
export const PROJECTION = fitStage(STAGE.plan, { width: 428, height: 386 });
export const SCENE_STYLE = createSceneStyle(STAGE, PROJECTION, 'dark');

export function createPlacement(
  subjectId: string,
  x: number,
  y: number,
  fields: Partial<Placement> = {},
): Placement {
  const subjectType = subjectId === PLATFORM.id ? 'set' : 'performer';
  return {
    id: subjectId,
    chartId: 'chart',
    subjectId,
    subjectType,
    x,
    y,
    stagePresence: 'onstage',
    rotation: 0,
    facing: null,
    ...fields,
  };
}

export function createStroke(path: [number, number][], fields: Partial<Stroke> = {}): Stroke {
  const points = path.flatMap(([x, y]) => [x, y, 0.5]);
  return {
    id: 'stroke',
    chartId: 'chart',
    kind: 'freehand',
    subjectId: null,
    points,
    color: '#f87171',
    width: 2,
    authorId: null,
    ...fields,
  };
}

export function matchPoint(x: number, y: number) {
  return { x: expect.closeTo(x, 5), y: expect.closeTo(y, 5) };
}
