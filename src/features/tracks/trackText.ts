import type { TFunction } from 'i18next';
import type { ScoreSpan } from '../../domain/counts/spans';
import { clampToStage, normalizeDegrees } from '../../domain/stage/geometry';
import { getAngle } from '../../domain/stage/placementEdits';
import { isOnstage, isPerformer, type StagePlan, type Subject } from '../../domain/stage/stageData';
import { joinParts } from '../../domain/text';
import { countActions, type TrackChart, type TrackStep } from '../../domain/tracks/subjectTrack';
import { describeCounts } from '../../shared/stage/describeCounts';
import { describePosition } from '../../shared/stage/describePosition';

/** Clockwise in the audience's view, from 0°. */
const FACINGS = [
  'downstage',
  'downRight',
  'right',
  'upRight',
  'upstage',
  'upLeft',
  'left',
  'downLeft',
] as const;

/** "Enters stage right" for a performer, and "On from stage right" for a set item. */
export function describeAction(
  t: TFunction,
  subject: Subject,
  { action, wing, placement }: TrackStep,
): string {
  const group = isPerformer(subject) ? 'performerActions' : 'setItemActions';
  if (action === 'none' && placement?.stagePresence !== 'onstage') return t(`tracks.${group}.offstage`);
  if (!wing && (action === 'entrance' || action === 'exit')) return t(`tracks.${group}.${action}WithoutSide`);
  return t(`tracks.${group}.${action}`, { side: wing ? t(`tracks.sides.${wing}`) : '' });
}

/** The default angle is stated only after a turn. */
function describeAngle(t: TFunction, { action, placement }: TrackStep): string | null {
  if (!placement) return null;
  const isPerformerAngle = placement.subjectType === 'performer';
  const degrees = normalizeDegrees(Math.round(getAngle(placement)));
  if (degrees === 0 && action !== 'turn') return null;
  if (!isPerformerAngle) return t('tracks.rotation', { degrees });
  return t(`tracks.facings.${FACINGS[Math.round((degrees * FACINGS.length) / 360) % FACINGS.length]!}`);
}

/** "2 stage left · 2.6 m upstage · facing upstage". Empty off stage. */
export function describeStepPosition(t: TFunction, step: TrackStep, plan: StagePlan): string {
  const placement = step.placement ?? undefined;
  if (!isOnstage(placement)) return '';
  const position = describePosition(clampToStage(placement, plan), plan.groundPlan.numberLine, plan.unit, t);
  return joinParts([position, describeAngle(t, step)]);
}

export function describePage(t: TFunction, { scriptLink }: TrackChart): string {
  return scriptLink ? t('script.pageNamed', { label: scriptLink.pageLabel }) : '';
}

export function describeCueLine(t: TFunction, { scriptLink }: TrackChart): string {
  return scriptLink?.quoteText ? t('script.onQuote', { quote: scriptLink.quoteText }) : '';
}

/** "Light the Lamp · counts 9–16", without a section title that repeats the scene's. */
export function describeChartCounts(t: TFunction, chart: TrackChart): string {
  const sectionTitle = chart.scoreLinks[0]?.sectionTitle;
  return joinParts([sectionTitle === chart.sceneTitle ? null : sectionTitle, describeCounts(t, chart)]);
}

/** "9–12", or "9" for one count. */
export function formatSpanCounts({ start, end }: ScoreSpan): string {
  return start === end ? String(start) : `${start}–${end}`;
}

/** "2 entrances · 5 moves · 1 exit". */
export function describeTotals(t: TFunction, steps: readonly TrackStep[]): string {
  const counts = countActions(steps);
  return joinParts(
    (['entrance', 'move', 'exit'] as const).map((action) =>
      counts[action] === 0 ? null : t(`tracks.totals.${action}`, { count: counts[action] }),
    ),
  );
}
