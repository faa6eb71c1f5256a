import type { PlanShape } from '../entities';
import { clamp } from '../numbers';
import { sampleArc } from './arcs';
import { decodePoints, type Point } from './geometry';
import { listNumberLineTicks } from './numberLine';
import type { Palette } from './palettes';
import {
  buildPolygonPath,
  buildPolylinePath,
  buildRectPath,
  buildText,
  type Primitive,
  type Rect,
  type SceneImage,
} from './primitives';
import { toScreenAngle, toScreenPoint, type Projection } from './projection';
import type { StagePlan } from './stageData';

/** The names around a full-size chart, in the user's language. */
export interface StageLabels {
  upstage: string;
  audience: string;
  stageLeft: string;
  stageRight: string;
}

/** What is the same on every chart, in drawing order. */
export interface PlanScene {
  floor: Rect & { color: string };
  /** Clipped to `floor`. */
  backdrop: SceneImage | null;
  primitives: Primitive[];
}

const MIN_GRID_DISTANCE = 14;
const MIN_LABEL_DISTANCE = 24;
const MIN_TICK_DISTANCE = 4;
const TICK_LENGTH = 5;
/** The floor width, in points, below which the three names under it share too little room. */
const MIN_SIDE_NAMES_WIDTH = 230;

export function getFloorRect(projection: Projection): Rect {
  const width = projection.stageWidth * projection.scale;
  const height = projection.stageDepth * projection.scale;
  const center = toScreenPoint({ x: 0, y: projection.stageDepth / 2 }, projection);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function getPlanTextSize({ scale }: Projection): number {
  'worklet';
  return clamp(0.34 * scale, 9, 22);
}

/** Returns '' for a text shape. */
export function buildPlanShapePath(
  shape: Pick<PlanShape, 'type' | 'points'>,
  projection: Projection,
): string {
  'worklet';
  const [start, second, third] = decodePoints(shape.points, 2).map((point) =>
    toScreenPoint(point, projection),
  );
  if (!start || !second) return '';
  if (shape.type === 'rectangle') {
    return buildPolygonPath([start, { x: second.x, y: start.y }, second, { x: start.x, y: second.y }]);
  }
  return buildPolylinePath(third ? sampleArc(start, second, third) : [start, second]);
}

function buildSegmentPath(start: Point, end: Point, projection: Projection): string {
  return buildPolylinePath([toScreenPoint(start, projection), toScreenPoint(end, projection)]);
}

function buildGrid(
  { groundPlan, stageWidth, stageDepth }: StagePlan,
  projection: Projection,
  palette: Palette,
): Primitive[] {
  const { numberLine } = groundPlan;
  const minDistance = MIN_GRID_DISTANCE / projection.scale;
  const columns = listNumberLineTicks(stageWidth, numberLine, minDistance).filter(
    ({ label }) => label !== null,
  );
  const segments = columns.map(({ x }) => buildSegmentPath({ x, y: 0 }, { x, y: stageDepth }, projection));
  const rowDistance = columns[1] ? columns[1].x - columns[0]!.x : stageDepth;
  for (let y = rowDistance; y < stageDepth; y += rowDistance) {
    segments.push(buildSegmentPath({ x: -stageWidth / 2, y }, { x: stageWidth / 2, y }, projection));
  }
  const centerLine = buildSegmentPath({ x: 0, y: 0 }, { x: 0, y: stageDepth }, projection);
  return [
    { type: 'path', path: segments.join(''), stroke: palette.grid, strokeWidth: 1 },
    { type: 'path', path: centerLine, stroke: palette.centerLine, strokeWidth: 1, dashes: [8, 4, 1, 4] },
  ];
}

function buildShapes(shapes: readonly PlanShape[], projection: Projection, palette: Palette): Primitive[] {
  const isFull = projection.detail === 'full';
  const path = shapes.map((shape) => buildPlanShapePath(shape, projection)).join('');
  const texts = shapes
    .filter(({ type }) => isFull && type === 'text')
    .map(({ text, points }) =>
      buildText(text, toScreenPoint(decodePoints(points, 2)[0]!, projection), {
        fontSize: getPlanTextSize(projection),
        color: palette.shape,
      }),
    );
  if (!path) return texts;
  return [{ type: 'path', path, stroke: palette.shape, strokeWidth: isFull ? 1.5 : 0.75 }, ...texts];
}

export function buildNumberLine(
  { groundPlan, stageWidth }: StagePlan,
  projection: Projection,
  palette: Palette,
): Primitive[] {
  const { numberLine } = groundPlan;
  const { originY, direction, scale } = projection;
  const areTicksDense = numberLine.spacing * scale < MIN_TICK_DISTANCE;
  const ticks = listNumberLineTicks(stageWidth, numberLine, MIN_LABEL_DISTANCE / scale)
    .filter(({ label }) => label !== null || !areTicksDense)
    .map((tick) => ({ ...tick, x: toScreenPoint({ x: tick.x, y: 0 }, projection).x }));
  const path = ticks
    .map(({ x }) =>
      buildPolylinePath([
        { x, y: originY },
        { x, y: originY + direction * TICK_LENGTH },
      ]),
    )
    .join('');
  const labels = ticks.flatMap(({ x, value, label }) => {
    if (label === null) return [];
    const color = value === 0 ? palette.marginStrongText : palette.marginText;
    return [
      buildText(label, { x, y: originY + direction * 15 }, { fontSize: 11, color, fontWeight: 'bold' }),
    ];
  });
  return [{ type: 'path', path, stroke: palette.marginText, strokeWidth: 1 }, ...labels];
}

function buildSideNames(
  plan: StagePlan,
  projection: Projection,
  palette: Palette,
  labels: StageLabels,
): Primitive[] {
  const { originX, originY, direction } = projection;
  const floor = getFloorRect(projection);
  const halfWidth = Math.max(floor.width, MIN_SIDE_NAMES_WIDTH) / 2;
  const isNarrow = projection.width < MIN_SIDE_NAMES_WIDTH + 20;
  const inset = isNarrow ? Math.min(halfWidth, projection.width / 2 - 2) : halfWidth;
  const style = {
    fontSize: isNarrow ? 7 : 9.5,
    letterSpacing: isNarrow ? 0 : 0.6,
    color: palette.marginText,
  };
  const y = originY + direction * (plan.groundPlan.numberLine.visible ? 34 : 14);
  const [leftName, rightName] =
    direction === 1 ? [labels.stageRight, labels.stageLeft] : [labels.stageLeft, labels.stageRight];
  return [
    buildText(
      labels.upstage.toUpperCase(),
      { x: originX, y: originY - direction * (floor.height + 12) },
      style,
    ),
    buildText(labels.audience.toUpperCase(), { x: originX, y }, style),
    buildText(leftName.toUpperCase(), { x: originX - inset, y }, { ...style, anchor: 'start' }),
    buildText(rightName.toUpperCase(), { x: originX + inset, y }, { ...style, anchor: 'end' }),
  ];
}

function buildBackdrop({ groundPlan }: StagePlan, projection: Projection): SceneImage | null {
  const { backdropFileKey: fileKey, backdropTransform: transform } = groundPlan;
  if (!fileKey || !transform) return null;
  return {
    fileKey,
    ...toScreenPoint(transform, projection),
    width: transform.width * projection.scale,
    height: transform.height * projection.scale,
    rotation: toScreenAngle(transform.rotation, projection),
  };
}

export function buildPlanScene(
  plan: StagePlan,
  projection: Projection,
  palette: Palette,
  labels: StageLabels,
): PlanScene {
  const floor = getFloorRect(projection);
  const isFull = projection.detail === 'full';
  return {
    floor: { ...floor, color: palette.floor },
    backdrop: buildBackdrop(plan, projection),
    primitives: [
      ...(isFull ? buildGrid(plan, projection, palette) : []),
      { type: 'path', path: buildRectPath(floor), stroke: palette.edge, strokeWidth: 1 },
      ...buildShapes(plan.shapes, projection, palette),
      ...(isFull && plan.groundPlan.numberLine.visible ? buildNumberLine(plan, projection, palette) : []),
      ...(isFull ? buildSideNames(plan, projection, palette, labels) : []),
    ],
  };
}
