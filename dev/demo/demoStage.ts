import type { EntityFields } from '../../src/domain/entities';

// The stage is 10 m wide and 8 m deep. Lengths are in metres.

export const DEMO_SHAPES: EntityFields['planShape'][] = [
  { type: 'rectangle', points: [-2.2, 6.7, 2.2, 7.7], text: '' },
  { type: 'text', points: [-1.1, 7.2], text: 'Shelter' },
  { type: 'rectangle', points: [3.2, 6, 4.8, 7.7], text: '' },
  { type: 'text', points: [4, 7.2], text: 'Booth' },
  { type: 'line', points: [-5, 6.2, -4.2, 6.2], text: '' },
  { type: 'arc', points: [-4.2, 6.2, -3.45, 6.65, -3.2, 7.7], text: '' },
];

/** By label. */
export const DEMO_PERFORMERS = {
  OD: { name: 'Odile', color: '#f87171' },
  FE: { name: 'Ferris', color: '#60a5fa' },
  MQ: { name: 'Mrs Quill', color: '#fbbf24' },
  PI: { name: 'Pim', color: '#fb923c' },
  P1: { name: 'Passenger 1', color: '#34d399' },
  P2: { name: 'Passenger 2', color: '#34d399' },
  P3: { name: 'Passenger 3', color: '#34d399' },
  P4: { name: 'Passenger 4', color: '#c4b5fd' },
  P5: { name: 'Passenger 5', color: '#c4b5fd' },
  P6: { name: 'Passenger 6', color: '#c4b5fd' },
};

export const DEMO_SET_ITEMS = {
  bench: { kind: 'scenery', name: 'Bench', width: 1.8, depth: 0.6 },
  thermos: { kind: 'prop', name: 'Thermos', width: 0.3, depth: 0.3 },
  cake: { kind: 'prop', name: 'Cake box', width: 0.5, depth: 0.5 },
} as const;

export type DemoSubject = keyof typeof DEMO_PERFORMERS | keyof typeof DEMO_SET_ITEMS;
export type DemoPosition = [x: number, y: number] | 'offstageLeft' | 'offstageRight';

interface DemoChart {
  title: string;
  sceneTitle: string;
  /** The page and the words that the chart is linked to. */
  link: [page: number, phrase: string];
  /** Subjects that are not listed stay where they were in the previous chart. */
  moves: Partial<Record<DemoSubject, DemoPosition>>;
  /** The control point of a curved arrow from a subject's previous position to its new one. */
  arrows?: Partial<Record<keyof typeof DEMO_PERFORMERS, [x: number, y: number]>>;
}

export const DEMO_CHARTS: DemoChart[] = [
  {
    title: 'Preset',
    sceneTitle: 'The terminus',
    link: [2, 'Darkness.'],
    moves: {
      bench: [0, 5.8],
      FE: [-0.5, 5],
      MQ: [4, 6.4],
      OD: 'offstageRight',
      thermos: 'offstageRight',
      PI: 'offstageLeft',
      cake: 'offstageLeft',
      P1: 'offstageRight',
      P2: 'offstageRight',
      P3: 'offstageRight',
      P4: 'offstageLeft',
      P5: 'offstageLeft',
      P6: 'offstageLeft',
    },
  },
  {
    title: 'Odile clocks on',
    sceneTitle: 'The terminus',
    link: [2, 'ODILE enters'],
    moves: { OD: [-3, 4], thermos: [-3.8, 3.4] },
  },
  {
    title: 'The queue',
    sceneTitle: 'Mind the Step',
    link: [4, 'hurry in'],
    moves: {
      OD: [-4, 1.5],
      FE: [-2.5, 2.5],
      thermos: [-1.5, 5.8],
      P1: [-1, 2.5],
      P2: [0, 2.75],
      P3: [1, 3],
      P4: [2, 3.25],
      P5: [3, 3.5],
      P6: [4, 3.75],
    },
    arrows: { FE: [-2.5, 4.75] },
  },
  {
    title: 'Straphangers',
    sceneTitle: 'Mind the Step',
    link: [5, 'single line'],
    moves: {
      OD: [0, 1],
      FE: [-4, 4.5],
      P1: [-3, 3],
      P2: [-2, 3],
      P3: [-1, 3],
      P4: [1, 3],
      P5: [2, 3],
      P6: [3, 3],
    },
    arrows: { OD: [-2, 0] },
  },
  {
    title: 'Pim and the cake',
    sceneTitle: 'The power cut',
    link: [6, 'PIM runs on'],
    moves: {
      PI: [2, 1.5],
      cake: [3, 1.25],
      OD: [-1, 1.5],
      P1: [-4, 3],
      P2: [-3, 3.75],
      P3: [-2, 4.25],
      P4: [2, 4.25],
      P5: [3, 3.75],
      P6: [4, 3],
      FE: [0, 3.5],
    },
  },
  {
    title: 'The wedge',
    sceneTitle: 'All Change',
    link: [9, 'wedge'],
    moves: {
      OD: [0, 1],
      P3: [-1, 2],
      P2: [-2, 3],
      P1: [-3, 4],
      P4: [1, 2],
      P5: [2, 3],
      P6: [3, 4],
      FE: [0, 3],
      PI: [0, 4.5],
      cake: [1, 4.5],
      bench: [-3, 5.4],
      thermos: 'offstageRight',
    },
  },
  {
    title: 'Mrs Quill joins',
    sceneTitle: 'All Change',
    link: [10, 'joins'],
    moves: { MQ: [4, 2.25], bench: 'offstageRight' },
    arrows: { MQ: [5, 4.5] },
  },
  // The thermos left stage right and now waits stage left, which gives the pre-show check a finding.
  {
    title: 'Under the stars',
    sceneTitle: 'Chapel Hill',
    link: [11, 'circle'],
    moves: {
      P1: [-4, 2.5],
      P2: [-3.25, 4],
      P3: [-2, 5],
      FE: [-0.7, 5.5],
      MQ: [0.7, 5.5],
      P4: [2, 5],
      P5: [3.25, 4],
      P6: [4, 2.5],
      OD: [-1, 2],
      PI: [1, 2],
      cake: [1.9, 1.75],
      thermos: 'offstageLeft',
    },
    arrows: { MQ: [2, 3] },
  },
  {
    title: 'Everybody off',
    sceneTitle: 'Chapel Hill',
    link: [12, 'alone'],
    moves: {
      OD: [0, 2],
      thermos: [4.5, 1],
      PI: 'offstageLeft',
      cake: 'offstageLeft',
      FE: 'offstageLeft',
      MQ: 'offstageLeft',
      P1: 'offstageLeft',
      P2: 'offstageLeft',
      P3: 'offstageLeft',
      P4: 'offstageLeft',
      P5: 'offstageLeft',
      P6: 'offstageLeft',
    },
  },
];
