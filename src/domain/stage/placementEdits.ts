import type { EntityFields, Placement, StagePresence } from '../entities';
import { clampToStage, normalizeDegrees, type Point, type StageSize } from './geometry';
import { roundMeters } from './lengths';
import { isPerformer, type Subject } from './stageData';

/** Everything about one subject on one chart. */
export type SubjectPlacement = Omit<EntityFields['placement'], 'chartId'>;

/** A change to a placement that exists. Other fields keep whatever a collaborator has set. */
export type PlacementPatch = Pick<Placement, 'subjectId'> &
  Partial<Pick<Placement, 'x' | 'y' | 'stagePresence' | 'rotation' | 'facing'>>;

export type Wing = Extract<StagePresence, 'offstageLeft' | 'offstageRight'>;

function toStoredPoint(point: Point, stage: StageSize): Point {
  const { x, y } = clampToStage(point, stage);
  return { x: roundMeters(x), y: roundMeters(y) };
}

export function buildMovePatch(subjectId: string, point: Point, stage: StageSize): PlacementPatch {
  return { subjectId, ...toStoredPoint(point, stage), stagePresence: 'onstage' };
}

/** A performer's angle is where they face, and a set item's is how it is turned. */
export function getAngle({ subjectType, facing, rotation }: SubjectPlacement): number {
  return subjectType === 'performer' ? (facing ?? 0) : rotation;
}

export function buildAnglePatch(
  { subjectId, subjectType }: SubjectPlacement,
  degrees: number,
): PlacementPatch {
  const angle = normalizeDegrees(degrees);
  return subjectType === 'performer' ? { subjectId, facing: angle } : { subjectId, rotation: angle };
}

/** Reflects positions and angles in the centre line. */
export function buildMirrorPatch(placement: SubjectPlacement, stage: StageSize): PlacementPatch {
  return {
    ...buildMovePatch(placement.subjectId, { x: -placement.x, y: placement.y }, stage),
    rotation: normalizeDegrees(-placement.rotation),
    facing: placement.facing === null ? null : normalizeDegrees(-placement.facing),
  };
}

/** Keeps the angles of `current`, which is undefined if the subject has never been on the chart. */
export function buildPlacement(
  subject: Subject,
  current: SubjectPlacement | undefined,
  stagePresence: StagePresence,
  point: Point,
  stage: StageSize,
): SubjectPlacement {
  return {
    subjectId: subject.id,
    subjectType: isPerformer(subject) ? 'performer' : 'set',
    ...toStoredPoint(point, stage),
    stagePresence,
    rotation: current?.rotation ?? 0,
    facing: current?.facing ?? null,
  };
}

/** The x of the stage's edge at `wing`. Stage left is positive. */
export function getWingX(wing: Wing, { stageWidth }: StageSize): number {
  return (wing === 'offstageLeft' ? stageWidth : -stageWidth) / 2;
}
