import type { Placement, Stroke } from '../entities';
import { clamp } from '../numbers';
import {
  clampToStage,
  decodePoints,
  getDistance,
  interpolatePoint,
  normalizeDegrees,
  type Point,
  type StageSize,
} from './geometry';
import { getWingX } from './placementEdits';
import { indexBySubjectId, isOnstage, type ChartContent } from './stageData';
import { STROKE_STRIDE } from './strokeShapes';

/** How one subject gets from one chart to the next. */
export interface Route {
  /** Stage metres, evenly spaced along the way. */
  points: Point[];
  followsStroke: boolean;
  startOpacity: number;
  endOpacity: number;
  startRotation: number;
  /** Within 180° of `startRotation`, so that a turn takes the short way. */
  endRotation: number;
  facing: number | null;
}

export interface Pose extends Point {
  opacity: number;
  rotation: number;
}

const ROUTE_SEGMENT_COUNT = 32;
/** Metres. A stroke that starts or ends further than this from the marker describes another move. */
const MAX_ENDPOINT_DISTANCE = 1.5;

function resamplePolyline(points: readonly Point[]): Point[] {
  const distances = [0];
  for (let index = 1; index < points.length; index++) {
    distances.push(distances[index - 1]! + getDistance(points[index - 1]!, points[index]!));
  }
  let segmentEnd = 1;
  return Array.from({ length: ROUTE_SEGMENT_COUNT + 1 }, (_, sampleIndex) => {
    const distance = (distances.at(-1)! * sampleIndex) / ROUTE_SEGMENT_COUNT;
    while (segmentEnd < points.length - 1 && distances[segmentEnd]! < distance) segmentEnd++;
    const segmentLength = distances[segmentEnd]! - distances[segmentEnd - 1]!;
    const fraction = segmentLength === 0 ? 0 : (distance - distances[segmentEnd - 1]!) / segmentLength;
    return interpolatePoint(points[segmentEnd - 1]!, points[segmentEnd]!, fraction);
  });
}

/** Bends `path` so that it runs from exactly `start` to exactly `end`. */
function fitPath(path: readonly Point[], start: Point, end: Point): Point[] {
  const startOffset = { x: start.x - path[0]!.x, y: start.y - path[0]!.y };
  const endOffset = { x: end.x - path.at(-1)!.x, y: end.y - path.at(-1)!.y };
  return resamplePolyline(path).map(({ x, y }, index) => {
    const offset = interpolatePoint(startOffset, endOffset, index / ROUTE_SEGMENT_COUNT);
    return { x: x + offset.x, y: y + offset.y };
  });
}

/** `start` or `end` is null where the subject is offstage, and then matches any point. */
function findPath(strokes: readonly Stroke[], start: Point | null, end: Point | null): Point[] | undefined {
  return strokes
    .map(({ points }) => decodePoints(points, STROKE_STRIDE))
    .filter((path) => path.length >= 2)
    .map((path) => ({
      path,
      distance: Math.max(start ? getDistance(path[0]!, start) : 0, end ? getDistance(path.at(-1)!, end) : 0),
    }))
    .filter(({ distance }) => distance <= MAX_ENDPOINT_DISTANCE)
    .sort((first, second) => first.distance - second.distance)[0]?.path;
}

/** Someone in the wings is at the side of the stage, level with `onstagePoint`. Someone absent fades on the spot. */
function getOffstagePoint(placement: Placement | undefined, onstagePoint: Point, stage: StageSize): Point {
  const presence = placement?.stagePresence;
  if (presence !== 'offstageLeft' && presence !== 'offstageRight') return onstagePoint;
  return { x: getWingX(presence, stage), y: onstagePoint.y };
}

function buildRoute(
  from: Placement | undefined,
  to: Placement | undefined,
  strokes: Stroke[],
  stage: StageSize,
): Route {
  const start = isOnstage(from) ? clampToStage(from, stage) : null;
  const end = isOnstage(to) ? clampToStage(to, stage) : null;
  const isStationary = start !== null && end !== null && getDistance(start, end) === 0;
  const path = isStationary ? undefined : findPath(strokes, start, end);
  const startRotation = (start ? from : to)!.rotation;
  const { rotation, facing } = (end ? to : from)!;
  return {
    points: path
      ? fitPath(path, start ?? path[0]!, end ?? path.at(-1)!)
      : [start ?? getOffstagePoint(from, end!, stage), end ?? getOffstagePoint(to, start!, stage)],
    followsStroke: path !== undefined,
    startOpacity: start ? 1 : 0,
    endOpacity: end ? 1 : 0,
    startRotation,
    endRotation: startRotation + normalizeDegrees(rotation - startRotation + 180) - 180,
    facing,
  };
}

/** Returns the route of each subject that is onstage in either chart. A path may be drawn on either chart. */
export function buildRoutes(from: ChartContent, to: ChartContent, stage: StageSize): Record<string, Route> {
  const fromPlacements = indexBySubjectId(from.placements);
  const toPlacements = indexBySubjectId(to.placements);
  const strokes = [...to.strokes, ...from.strokes];
  const routes: Record<string, Route> = {};
  for (const { subjectId } of [...from.placements, ...to.placements].filter(isOnstage)) {
    routes[subjectId] ??= buildRoute(
      fromPlacements.get(subjectId),
      toPlacements.get(subjectId),
      strokes.filter((stroke) => stroke.subjectId === subjectId),
      stage,
    );
  }
  return routes;
}

/** `fraction` is the time from 0 to 1. Movement eases in and out. */
export function getPose(route: Route, fraction: number): Pose {
  'worklet';
  const time = clamp(fraction, 0, 1);
  const easedTime = time * time * (3 - 2 * time);
  const offset = easedTime * (route.points.length - 1);
  const index = Math.min(Math.floor(offset), route.points.length - 2);
  const { x, y } = interpolatePoint(route.points[index]!, route.points[index + 1]!, offset - index);
  return {
    x,
    y,
    // An entrance or exit fades over the third of the way that is nearest to the wings.
    opacity: Math.min(1, 3 * (route.startOpacity + (route.endOpacity - route.startOpacity) * easedTime)),
    rotation: route.startRotation + (route.endRotation - route.startRotation) * easedTime,
  };
}
