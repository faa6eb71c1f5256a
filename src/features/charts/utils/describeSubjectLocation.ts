import type { TFunction } from 'i18next';
import { clampToStage } from '../../../domain/stage/geometry';
import type { StagePlan } from '../../../domain/stage/stageData';
import { describePosition } from '../../../shared/stage/describePosition';
import type { ChartSubject } from '../hooks/useSelection';

/** "2 stage left · 2.6 m upstage", "Off left" or "Not placed". */
export function describeSubjectLocation(t: TFunction, { placement }: ChartSubject, plan: StagePlan): string {
  if (!placement) return t('charts.trays.absent');
  if (placement.stagePresence !== 'onstage') return t(`charts.trays.${placement.stagePresence}`);
  return describePosition(clampToStage(placement, plan), plan.groundPlan.numberLine, plan.unit);
}
