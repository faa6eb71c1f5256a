import type { TFunction } from 'i18next';
import type { NumberedChart } from '../../domain/stage/chartSearch';
import type { StageLabels } from '../../domain/stage/planScene';

export function getStageLabels(t: TFunction): StageLabels {
  return {
    upstage: t('charts.sides.upstage'),
    audience: t('charts.sides.audience'),
    stageLeft: t('charts.sides.stageLeft'),
    stageRight: t('charts.sides.stageRight'),
  };
}

/** "Mara comes home", or "Chart 14" if it has no title. */
export function getChartTitle(
  t: TFunction,
  { number, title }: Pick<NumberedChart, 'number' | 'title'>,
): string {
  return title || t('charts.untitled', { number });
}

/** "14 · Mara comes home", or "Chart 14" if it has no title. */
export function getChartCaption(t: TFunction, chart: Pick<NumberedChart, 'number' | 'title'>): string {
  return chart.title ? `${chart.number} · ${chart.title}` : getChartTitle(t, chart);
}
