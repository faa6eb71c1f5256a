import type { StagePlan } from './stageData';

/** What surrounds the stage: the app's dark background, or a printed page. */
export type SceneTheme = 'dark' | 'paper';

/** The stored colour of a stroke in plain ink, which is drawn dark on a light floor. */
export const INK_COLOR = '#e6edf3';

const DARK_FLOOR = {
  floor: '#1b222b',
  edge: '#57606a',
  grid: 'rgba(139,148,158,0.14)',
  centerLine: 'rgba(139,148,158,0.5)',
  shape: '#9da7b3',
  ink: INK_COLOR,
  lineBrightness: 1,
  markerEdge: '#1b222b',
  scenery: { fill: 'rgba(139,148,158,0.24)', stroke: '#7d8590', text: '#c9d1d9' },
  prop: { fill: 'rgba(217,119,6,0.26)', stroke: '#d97706', text: '#fcd34d' },
};

const LIGHT_FLOOR: typeof DARK_FLOOR = {
  floor: '#f6f3ec',
  edge: '#8c959f',
  grid: 'rgba(87,96,106,0.14)',
  centerLine: 'rgba(87,96,106,0.55)',
  shape: '#424a53',
  ink: '#1f2328',
  lineBrightness: 0.72,
  markerEdge: '#424a53',
  scenery: { fill: 'rgba(140,149,159,0.32)', stroke: '#6e7781', text: '#32383f' },
  prop: { fill: 'rgba(217,119,6,0.3)', stroke: '#b45309', text: '#713f12' },
};

const DARK_MARGIN = { marginText: '#9da7b3', marginStrongText: '#e6edf3' };
const LIGHT_MARGIN = { marginText: '#57606a', marginStrongText: '#1f2328' };

export type Palette = typeof DARK_FLOOR & typeof DARK_MARGIN;

const DARK_PALETTE: Palette = { ...DARK_FLOOR, ...DARK_MARGIN };
const BACKDROP_PALETTE: Palette = { ...LIGHT_FLOOR, ...DARK_MARGIN };
const PAPER_PALETTE: Palette = { ...LIGHT_FLOOR, ...LIGHT_MARGIN, floor: '#ffffff' };

/** A backdrop is usually black lines on white or on nothing, so it gets a light floor in either theme. */
export function getPalette(plan: StagePlan, theme: SceneTheme): Palette {
  if (theme === 'paper') return PAPER_PALETTE;
  return plan.groundPlan.backdropFileKey ? BACKDROP_PALETTE : DARK_PALETTE;
}

/** Takes and returns #rrggbb. Colours are chosen for the dark floor, so a thin line is darkened on a light one. */
export function getStrokeColor(storedColor: string, { ink, lineBrightness }: Palette): string {
  if (storedColor === INK_COLOR) return ink;
  return storedColor.replace(/[0-9a-f]{2}/gi, (channel) =>
    Math.round(parseInt(channel, 16) * lineBrightness)
      .toString(16)
      .padStart(2, '0'),
  );
}
