import type { Chart } from '../entities';

export type ChartCountRange = Pick<Chart, 'countStart' | 'countEnd'>;

type CountRangeResult =
  { range: ChartCountRange } | { error: 'invalidCount' | 'missingStart' | 'reversedCounts' };

/** 1 to 99,999, or nothing. */
const COUNT_PATTERN = /^(0*[1-9]\d{0,4})?$/;

/** Both fields may be empty. A start without an end is a single count. */
export function parseCountRange(startText: string, endText: string): CountRangeResult {
  const [start, end] = [startText.trim(), endText.trim()];
  if (!COUNT_PATTERN.test(start) || !COUNT_PATTERN.test(end)) return { error: 'invalidCount' };
  if (start === '') {
    return end === '' ? { range: { countStart: null, countEnd: null } } : { error: 'missingStart' };
  }
  const range = { countStart: Number(start), countEnd: Number(end || start) };
  return range.countStart <= range.countEnd ? { range } : { error: 'reversedCounts' };
}

/** Groups consecutive charts that have the same scene title. */
export function groupByScene<Item extends Pick<Chart, 'sceneTitle'>>(charts: readonly Item[]): Item[][] {
  const scenes: Item[][] = [];
  for (const chart of charts) {
    const scene = scenes.at(-1);
    if (scene?.[0]?.sceneTitle === chart.sceneTitle) scene.push(chart);
    else scenes.push([chart]);
  }
  return scenes;
}
