import { clamp } from '../numbers';
import { getDistance, type Point, type Size, type StageSize } from './geometry';

/** `full` leaves room for the number line and the side names; `thumbnail` draws no text. */
export type SceneDetail = 'full' | 'thumbnail';

/** Maps stage metres (y upstage) to the points of a canvas of `width` × `height` (y down). */
export interface Projection extends Size, StageSize {
  /** The centre of the downstage edge on the canvas. */
  originX: number;
  originY: number;
  /** Points per metre. */
  scale: number;
  /** 1 in the audience's view, and -1 in the performer's, which is turned 180°. */
  direction: 1 | -1;
  detail: SceneDetail;
}

/** Maps a point of the fitted canvas to `point × scale + (x, y)`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };
const MAX_ZOOM_SCALE = 8;

/** A change of the view by button. `x` and `y` move the view right and down, in canvas widths and heights. */
export interface ZoomStep extends Point {
  scaleFactor: number;
}

const MARGINS = {
  full: { side: 14, upstage: 22, downstage: 44 },
  thumbnail: { side: 1, upstage: 1, downstage: 1 },
};

/** Returns the canvas height at which the stage fills `width`. */
export function getSceneHeight(stage: StageSize, width: number, detail: SceneDetail): number {
  const { side, upstage, downstage } = MARGINS[detail];
  return Math.round(((width - 2 * side) * stage.stageDepth) / stage.stageWidth + upstage + downstage);
}

/** Centres the stage on `canvas`, as large as it fits. */
export function fitStage(
  { stageWidth, stageDepth }: StageSize,
  { width, height }: Size,
  { detail = 'full', isPerformerView = false }: { detail?: SceneDetail; isPerformerView?: boolean } = {},
): Projection {
  const { side, upstage, downstage } = MARGINS[detail];
  const freeWidth = Math.max(1, width - 2 * side);
  const freeHeight = Math.max(1, height - upstage - downstage);
  const scale = Math.min(freeWidth / stageWidth, freeHeight / stageDepth);
  const downstageInset = downstage + (freeHeight - stageDepth * scale) / 2;
  return {
    width,
    height,
    stageWidth,
    stageDepth,
    originX: width / 2,
    originY: isPerformerView ? downstageInset : height - downstageInset,
    scale,
    direction: isPerformerView ? -1 : 1,
    detail,
  };
}

export function toScreenPoint({ x, y }: Point, { originX, originY, scale, direction }: Projection): Point {
  'worklet';
  return { x: originX + direction * x * scale, y: originY - direction * y * scale };
}

export function toStagePoint({ x, y }: Point, { originX, originY, scale, direction }: Projection): Point {
  'worklet';
  return { x: (direction * (x - originX)) / scale, y: (direction * (originY - y)) / scale };
}

/** Converts degrees clockwise in the audience's view to degrees clockwise on the screen. */
export function toScreenAngle(degrees: number, { direction }: Projection): number {
  'worklet';
  return direction === 1 ? degrees : degrees + 180;
}

export function applyZoom(projection: Projection, zoom: Zoom): Projection {
  'worklet';
  return {
    ...projection,
    originX: projection.originX * zoom.scale + zoom.x,
    originY: projection.originY * zoom.scale + zoom.y,
    scale: projection.scale * zoom.scale,
  };
}

/** Scales by `scaleFactor` and moves the content under `from` to `to`, keeping `canvas` covered. */
export function updateZoom(zoom: Zoom, canvas: Size, from: Point, to: Point, scaleFactor: number): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * scaleFactor, 1, MAX_ZOOM_SCALE);
  const appliedFactor = scale / zoom.scale;
  return {
    scale,
    x: clamp(to.x - (from.x - zoom.x) * appliedFactor, canvas.width * (1 - scale), 0),
    y: clamp(to.y - (from.y - zoom.y) * appliedFactor, canvas.height * (1 - scale), 0),
  };
}

/** Keeps the view on the same part of a canvas whose size changes. */
export function resizeZoom({ x, y, scale }: Zoom, previousCanvas: Size, canvas: Size): Zoom {
  return {
    x: (x * canvas.width) / previousCanvas.width,
    y: (y * canvas.height) / previousCanvas.height,
    scale,
  };
}

/** Scales about the centre of `canvas`. A `step.scaleFactor` of 0 fits the stage again. */
export function stepZoom(zoom: Zoom, canvas: Size, step: ZoomStep): Zoom {
  'worklet';
  const center = { x: canvas.width / 2, y: canvas.height / 2 };
  const from = { x: center.x + step.x * canvas.width, y: center.y + step.y * canvas.height };
  return updateZoom(zoom, canvas, from, center, step.scaleFactor);
}

/** False at the limit of the scale, and within a point of the edge that `step` moves towards. */
export function canStepZoom(zoom: Zoom, canvas: Size, step: ZoomStep): boolean {
  const next = stepZoom(zoom, canvas, step);
  return next.scale !== zoom.scale || getDistance(next, zoom) >= 1;
}
