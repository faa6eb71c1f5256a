import type { DemoSubject } from './demoStage';

type DemoMove = [bar: number, count: number, countSpan: number, text: string];

interface DemoSection {
  title: string;
  bars: { countTotal: number; label: string }[];
  /** Null subjects are the lyrics row. */
  rows: { subjects: DemoSubject[] | null; moves: DemoMove[] }[];
  /** Each chart covers whole bars. */
  links: [chartTitle: string, barFrom: number, barTo: number][];
}

const createEight = (label = ''): DemoSection['bars'][number] => ({ countTotal: 8, label });

export const DEMO_SECTIONS: DemoSection[] = [
  {
    title: 'Mind the Step',
    bars: [createEight('Verse'), createEight(), createEight('Chorus'), createEight()],
    rows: [
      {
        subjects: null,
        moves: [
          [1, 1, 4, 'Mind the step and mind the door'],
          [1, 5, 4, 'Mind the puddle on the floor'],
          [2, 1, 4, 'Mind the man who minds the fare'],
          [2, 5, 4, 'Mind your business, climb the stair'],
          [3, 1, 4, 'Past the market, past the mill'],
          [3, 5, 4, 'Hold your breath for Chapel Hill'],
        ],
      },
      {
        subjects: ['OD'],
        moves: [
          [1, 1, 3, 'Check watch'],
          [1, 4, 1, 'Turn'],
          [2, 1, 8, 'Walk the queue'],
          [3, 1, 4, 'Cross DC'],
          [4, 7, 2, 'Ring bell'],
        ],
      },
      {
        subjects: ['FE'],
        moves: [
          [1, 1, 2, 'Hold'],
          [1, 3, 1, 'Clip ticket'],
          [1, 4, 1, 'Nod'],
          [1, 7, 1, 'Clip ticket'],
          [3, 1, 8, 'March US'],
        ],
      },
      {
        subjects: ['P1', 'P2', 'P3'],
        moves: [
          [1, 1, 4, 'Shuffle forward'],
          [1, 5, 2, 'Hop puddle'],
          [2, 1, 8, 'Umbrella twirl'],
          [3, 1, 4, 'Sway L'],
          [3, 5, 4, 'Sway R'],
          [4, 8, 1, 'Snap shut'],
        ],
      },
      {
        subjects: ['P4', 'P5', 'P6'],
        moves: [
          [1, 1, 2, 'Heel dig'],
          [1, 3, 2, 'Toe tap'],
          [1, 7, 2, 'Hop puddle'],
          [2, 1, 8, 'Umbrella twirl'],
          [3, 1, 4, 'Sway R'],
          [3, 5, 4, 'Sway L'],
          [4, 8, 1, 'Snap shut'],
        ],
      },
    ],
    links: [
      ['The queue', 1, 2],
      ['Straphangers', 3, 4],
    ],
  },
  {
    title: 'All Change',
    bars: [
      { countTotal: 2, label: 'Pickup' },
      createEight('Verse'),
      { countTotal: 6, label: '' },
      createEight('Chorus'),
    ],
    rows: [
      {
        subjects: null,
        moves: [
          [1, 1, 2, 'All change'],
          [2, 1, 8, 'Put your shoulder to the rail'],
        ],
      },
      {
        subjects: ['OD', 'FE', 'P1', 'P2', 'P3', 'P4', 'P5', 'P6'],
        moves: [
          [2, 1, 4, 'Lunge, push'],
          [2, 5, 4, 'Recover'],
          [3, 1, 6, 'Slow walk DS'],
          [4, 1, 8, 'Run on the spot'],
        ],
      },
      {
        subjects: ['MQ'],
        moves: [
          [4, 1, 2, 'Wind watch'],
          [4, 3, 6, 'Cross DSL'],
        ],
      },
    ],
    links: [
      ['The wedge', 2, 3],
      ['Mrs Quill joins', 4, 4],
    ],
  },
];
