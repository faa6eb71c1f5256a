import type { TFunction } from 'i18next';
import type { LengthUnit, NumberLine } from '../../domain/entities';
import { formatLength, formatQuarters } from '../../domain/stage/lengths';
import { getPositionReadout, type PositionReadout } from '../../domain/stage/positionReadout';
import { i18n } from '../../i18n';

function describeLateralValue(lateralValue: number, t: TFunction): string {
  if (lateralValue === 0) return t('groundPlan.position.center');
  const value = formatQuarters(Math.abs(lateralValue));
  return t(lateralValue > 0 ? 'groundPlan.position.stageLeft' : 'groundPlan.position.stageRight', {
    value,
  });
}

/** For example, "2¼ stage left · 2.6 m upstage". */
export function describeReadout(
  { lateralValue, upstageMeters }: PositionReadout,
  unit: LengthUnit,
  t: TFunction = i18n.t,
): string {
  const depth =
    upstageMeters > 0
      ? t('groundPlan.position.upstage', { length: formatLength(upstageMeters, unit) })
      : t('groundPlan.position.downstageEdge');
  return `${describeLateralValue(lateralValue, t)} · ${depth}`;
}

export function describePosition(
  position: { x: number; y: number },
  numberLine: NumberLine,
  unit: LengthUnit,
  t: TFunction = i18n.t,
): string {
  return describeReadout(getPositionReadout(position, numberLine, unit), unit, t);
}
