import type { BackdropTransform } from '../entities';
import {
  getDistance,
  interpolatePoint,
  normalizeDegrees,
  rotatePoint,
  type Point,
  type Size,
  type StageSize,
} from '../stage/geometry';
import { LENGTH_RANGES } from '../stage/lengthRanges';
import type { LengthRange } from '../stage/lengths';
import { getStageCenter } from './shapes';

/** Within this many degrees, a dragged rotation snaps to a right angle. */
const RIGHT_ANGLE_SNAP_DEGREES = 3;
const ASPECT_RATIO_TOLERANCE = 0.01;
/** The rotation handle's distance from the stage's centre, as a fraction of the shorter side. */
const ROTATION_HANDLE_RATIO = 0.4;

/** Centres an image of the proportions of `size` on the stage, as large as it fits at `rotation`. */
export function fitBackdrop(size: Size, rotation: number, stage: StageSize): BackdropTransform {
  const { x, y } = rotatePoint({ x: 1, y: 0 }, rotation);
  const boundsWidth = size.width * Math.abs(x) + size.height * Math.abs(y);
  const boundsDepth = size.width * Math.abs(y) + size.height * Math.abs(x);
  const scale = Math.min(stage.stageWidth / boundsWidth, stage.stageDepth / boundsDepth);
  const { minMeters } = LENGTH_RANGES.backdropSide;
  return {
    ...getStageCenter(stage),
    width: Math.max(minMeters, size.width * scale),
    height: Math.max(minMeters, size.height * scale),
    rotation,
  };
}

/** An image with the proportions of the one it replaces is taken for a revision, and keeps its position and scale. */
export function positionImportedBackdrop(
  size: Size,
  previous: BackdropTransform | null,
  stage: StageSize,
): BackdropTransform {
  if (!previous) return fitBackdrop(size, 0, stage);
  const relativeAspectRatio = size.width / size.height / (previous.width / previous.height);
  return Math.abs(relativeAspectRatio - 1) <= ASPECT_RATIO_TOLERANCE ? previous : fitBackdrop(size, 0, stage);
}

export function translateBackdrop(transform: BackdropTransform, offset: Point): BackdropTransform {
  'worklet';
  return { ...transform, x: transform.x + offset.x, y: transform.y + offset.y };
}

/** Turns the image to `rotation` degrees clockwise about the stage's centre, so that what is in view stays in view. */
export function rotateBackdrop(
  transform: BackdropTransform,
  rotation: number,
  stage: StageSize,
): BackdropTransform {
  'worklet';
  const pivot = getStageCenter(stage);
  const offset = rotatePoint(
    { x: transform.x - pivot.x, y: transform.y - pivot.y },
    transform.rotation - rotation,
  );
  return { ...transform, x: pivot.x + offset.x, y: pivot.y + offset.y, rotation: normalizeDegrees(rotation) };
}

/** Directly upstage of the stage's centre while `rotation` is 0. */
export function getRotationHandle(rotation: number, stage: StageSize): Point {
  'worklet';
  const pivot = getStageCenter(stage);
  const radius = Math.min(stage.stageWidth, stage.stageDepth) * ROTATION_HANDLE_RATIO;
  const offset = rotatePoint({ x: 0, y: radius }, -rotation);
  return { x: pivot.x + offset.x, y: pivot.y + offset.y };
}

/** Returns the rotation that points the handle at `point`, to half a degree. */
export function getRotationTowards(point: Point, stage: StageSize): number {
  'worklet';
  const pivot = getStageCenter(stage);
  const degrees = (Math.atan2(point.x - pivot.x, point.y - pivot.y) * 180) / Math.PI;
  const rightAngle = Math.round(degrees / 90) * 90;
  const isNearRightAngle = Math.abs(degrees - rightAngle) <= RIGHT_ANGLE_SNAP_DEGREES;
  return normalizeDegrees(isNearRightAngle ? rightAngle : Math.round(degrees * 2) / 2);
}

/** Reads a typed angle such as `12.5`, `-90°` or `1,5`, as degrees from 0 up to 360. Returns null for other text. */
export function parseDegrees(text: string): number | null {
  const numberText = text.trim().replace(/ ?°$/, '').replace(',', '.').replace('−', '-');
  return /^[-+]?(\d{1,3}\.?\d*|\.\d+)$/.test(numberText) ? normalizeDegrees(Number(numberText)) : null;
}

/** The widths at which both sides of an image of these proportions are within `LENGTH_RANGES.backdropSide`. */
export function getBackdropWidthRange({ width, height }: Size): LengthRange {
  const { minMeters, maxMeters } = LENGTH_RANGES.backdropSide;
  return {
    minMeters: minMeters * Math.max(1, width / height),
    maxMeters: maxMeters * Math.min(1, width / height),
  };
}

/**
 * Scales the image about the middle of two marks, so that what it shows at them is `meters` apart.
 * Returns null if its width would leave `getBackdropWidthRange`.
 */
export function calibrateBackdrop(
  transform: BackdropTransform,
  [first, second]: [Point, Point],
  meters: number,
): BackdropTransform | null {
  const factor = meters / getDistance(first, second);
  const width = transform.width * factor;
  const { minMeters, maxMeters } = getBackdropWidthRange(transform);
  if (width < minMeters || width > maxMeters) return null;
  const center = interpolatePoint(interpolatePoint(first, second, 0.5), transform, factor);
  return { ...transform, ...center, width, height: transform.height * factor };
}
