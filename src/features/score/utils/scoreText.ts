import type { TFunction } from 'i18next';
import type { SectionLength } from '../../../database/repositories/scoreSections';
import {
  getBarPosition,
  type CountRange,
  type Timeline,
  type TimelineBar,
} from '../../../domain/counts/timeline';
import { describeCounts } from '../../../shared/stage/describeCounts';

/** "4 bars × 8 counts", or "5 bars · 34 counts" if the bars differ in length. */
export function describeSectionLength(
  t: TFunction,
  { barCount, countTotal, hasEqualBars }: SectionLength,
): string {
  const bars = t('score.bars', { count: barCount });
  return hasEqualBars
    ? `${bars} × ${t('score.counts', { count: countTotal / barCount })}`
    : `${bars} · ${t('score.counts', { count: countTotal })}`;
}

export function describeTimeline(t: TFunction, { bars, countTotal }: Timeline): string {
  const hasEqualBars = new Set(bars.map((bar) => bar.countTotal)).size === 1;
  return describeSectionLength(t, { barCount: bars.length, countTotal, hasEqualBars });
}

/** "Bar 2", or "Bar 2 · Chorus". */
export function getBarCaption(t: TFunction, { barNumber, label }: TimelineBar): string {
  const name = t('score.bar.name', { number: barNumber });
  return label ? `${name} · ${label}` : name;
}

/** "Bar 2, count 3", "Bar 2, counts 3–6" or "Bars 2–3". */
export function describeBarRange(t: TFunction, timeline: Timeline, range: CountRange): string {
  const from = getBarPosition(timeline, range.start);
  const to = getBarPosition(timeline, range.end);
  if (from.bar !== to.bar)
    return t('score.position.bars', { from: from.bar.barNumber, to: to.bar.barNumber });
  const values = { bar: from.bar.barNumber, from: from.count, to: to.count };
  return t(from.count === to.count ? 'score.position.count' : 'score.position.counts', values);
}

/** "count 11" or "counts 11–14". */
export function describeGlobalRange(t: TFunction, { start, end }: CountRange): string {
  return describeCounts(t, { countStart: start, countEnd: end })!;
}
