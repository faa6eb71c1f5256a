import type { TFunction } from 'i18next';
import type { ChartCountRange } from '../../domain/stage/chartDetails';

/** "counts 9–16", "count 9", or null if the chart has no counts. */
export function describeCounts(
  t: TFunction,
  { countStart: start, countEnd: end }: ChartCountRange,
): string | null {
  if (start === null) return null;
  return end === null || end === start
    ? t('charts.counts.single', { start })
    : t('charts.counts.range', { start, end });
}
