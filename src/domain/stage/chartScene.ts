import { groupBy } from '../collections';
import type { Performer, Placement } from '../entities';
import { clamp } from '../numbers';
import { clampToStage, getDistance, getRectCorners, type Point } from './geometry';
import {
  buildFacingShape,
  buildPerformerShape,
  buildSetItemLabelShape,
  buildSetItemShape,
  getMarkerRadius,
  getSetItemSize,
  getUprightAngle,
  type MarkerShape,
} from './markerShapes';
import { getPalette, getStrokeColor, type Palette, type SceneTheme } from './palettes';
import { getWingX } from './placementEdits';
import { buildCirclePath, buildPolygonPath, type PathPrimitive } from './primitives';
import { toScreenAngle, toScreenPoint, type Projection } from './projection';
import {
  indexBySubjectId,
  isOnstage,
  isPerformer,
  listOnstage,
  type ChartContent,
  type StageData,
  type Subject,
} from './stageData';
import { buildStrokePrimitives } from './strokeShapes';

/** A shape turned `rotation` degrees clockwise about the marker's position. */
export interface MarkerPart {
  shape: MarkerShape;
  rotation: number;
}

export interface SceneMarker extends Point {
  subjectId: string;
  /** In drawing order. */
  parts: MarkerPart[];
}

/** What one chart adds to the plan, in drawing order. */
interface ChartScene {
  setItems: SceneMarker[];
  /** Outlines of the previous positions, then strokes. */
  primitives: PathPrimitive[];
  performers: SceneMarker[];
}

/** How the charts of one production are drawn on one canvas. */
export interface SceneStyle {
  projection: Projection;
  palette: Palette;
  markerRadius: number;
}

/** Metres. A smaller move leaves no outline. */
export const MIN_MOVE_DISTANCE = 0.05;
const OUTLINE_RADIUS_RATIO = 0.8;
/** The alpha, in hexadecimal, of the performers around a highlighted subject. */
const DIMMED_ALPHA = '47';

export function createSceneStyle(stage: StageData, projection: Projection, theme: SceneTheme): SceneStyle {
  return {
    projection,
    palette: getPalette(stage.plan, theme),
    markerRadius: getMarkerRadius(projection, stage.performers.length),
  };
}

/** A placement outside a stage that has shrunk is drawn at the edge. */
export function getMarkerPoint(placement: Point, projection: Projection): Point {
  'worklet';
  return toScreenPoint(clampToStage(placement, projection), projection);
}

export function buildMarkerParts(
  subject: Subject,
  { rotation, facing }: Pick<Placement, 'rotation' | 'facing'>,
  { projection, palette, markerRadius }: SceneStyle,
): MarkerPart[] {
  if (!isPerformer(subject)) {
    const angle = toScreenAngle(rotation, projection);
    return [
      { shape: buildSetItemShape(subject, projection, palette), rotation: angle },
      { shape: buildSetItemLabelShape(subject, projection, palette), rotation: getUprightAngle(angle) },
    ];
  }
  const disc = { shape: buildPerformerShape(subject, markerRadius, palette), rotation: 0 };
  if (facing === null) return [disc];
  const tip = buildFacingShape(subject.color, markerRadius, palette);
  return [disc, { shape: tip, rotation: toScreenAngle(facing, projection) }];
}

/** Returns one path of circles per colour. */
function buildCirclePathsByColor(
  entries: { subject: Performer; placement: Placement }[],
  radius: number,
  projection: Projection,
): { color: string; path: string }[] {
  return [...groupBy(entries, ({ subject }) => subject.color)].map(([color, group]) => ({
    color,
    path: group
      .map(({ placement }) => buildCirclePath(getMarkerPoint(placement, projection), radius))
      .join(''),
  }));
}

/** Where each performer who has since moved or left stood in the previous chart. */
function listPreviousPositions(
  performers: readonly Performer[],
  placements: readonly Placement[],
  previousPlacements: readonly Placement[],
): { subject: Performer; placement: Placement }[] {
  const placementsBySubjectId = indexBySubjectId(placements);
  return listOnstage(performers, previousPlacements).filter(({ subject, placement }) => {
    const current = placementsBySubjectId.get(subject.id);
    return !isOnstage(current) || getDistance(current, placement) >= MIN_MOVE_DISTANCE;
  });
}

function buildOutline(path: string, color: string, palette: Palette): PathPrimitive {
  return {
    type: 'path',
    path,
    stroke: `${getStrokeColor(color, palette)}b3`,
    strokeWidth: 1,
    dashes: [2, 3],
  };
}

/** Outlines the previous positions with one path per colour. */
export function buildPreviousOutlines(
  performers: readonly Performer[],
  placements: readonly Placement[],
  previousPlacements: readonly Placement[],
  { projection, palette, markerRadius }: SceneStyle,
): PathPrimitive[] {
  const moved = listPreviousPositions(performers, placements, previousPlacements);
  return buildCirclePathsByColor(moved, markerRadius * OUTLINE_RADIUS_RATIO, projection).map(
    ({ color, path }) => buildOutline(path, color, palette),
  );
}

/** The same outlines as markers, for a renderer that stores each shape once. */
export function buildPreviousMarkers(
  performers: readonly Performer[],
  placements: readonly Placement[],
  previousPlacements: readonly Placement[],
  { projection, palette, markerRadius }: SceneStyle,
): SceneMarker[] {
  const path = buildCirclePath({ x: 0, y: 0 }, markerRadius * OUTLINE_RADIUS_RATIO);
  const size = { width: 2 * markerRadius, height: 2 * markerRadius };
  return listPreviousPositions(performers, placements, previousPlacements).map(({ subject, placement }) => {
    const shape = {
      key: `outline:${subject.color}`,
      ...size,
      image: null,
      primitives: [buildOutline(path, subject.color, palette)],
    };
    return {
      subjectId: subject.id,
      ...getMarkerPoint(placement, projection),
      parts: [{ shape, rotation: 0 }],
    };
  });
}

export function buildChartScene(
  stage: StageData,
  { placements, strokes }: ChartContent,
  style: SceneStyle,
  previousPlacements: readonly Placement[] = [],
): ChartScene {
  const buildMarkers = (subjects: readonly Subject[]): SceneMarker[] =>
    listOnstage(subjects, placements).map(({ subject, placement }) => ({
      subjectId: subject.id,
      ...getMarkerPoint(placement, style.projection),
      parts: buildMarkerParts(subject, placement, style),
    }));
  return {
    setItems: buildMarkers(stage.setItems),
    primitives: [
      ...buildPreviousOutlines(stage.performers, placements, previousPlacements, style),
      ...strokes.flatMap((stroke) => buildStrokePrimitives(stroke, style.projection, style.palette)),
    ],
    performers: buildMarkers(stage.performers),
  };
}

/** Draws a chart too small for labels: a dot per performer, and an outline per set item. */
export function buildThumbnailPrimitives(
  stage: StageData,
  placements: readonly Placement[],
  { projection, palette }: SceneStyle,
  highlightedSubjectId?: string,
): PathPrimitive[] {
  const setItems = listOnstage(stage.setItems, placements).map(({ subject, placement }): PathPrimitive => {
    const center = getMarkerPoint(placement, projection);
    const corners = getRectCorners(center, getSetItemSize(subject, projection), placement.rotation);
    const { fill, stroke } = palette[subject.kind];
    return { type: 'path', path: buildPolygonPath(corners), fill, stroke, strokeWidth: 0.75 };
  });

  const performers = listOnstage(stage.performers, placements);
  const areaSide = Math.sqrt(projection.stageWidth * projection.stageDepth) * projection.scale;
  const radius = clamp(areaSide * Math.min(0.045, 0.24 / Math.sqrt(performers.length)), 1.2, 7);
  const dots = buildCirclePathsByColor(performers, radius, projection).map(
    ({ color, path }): PathPrimitive => ({
      type: 'path',
      path,
      fill: highlightedSubjectId ? color + DIMMED_ALPHA : color,
    }),
  );

  const highlighted = placements.find(({ subjectId }) => subjectId === highlightedSubjectId);
  if (!highlighted || highlighted.stagePresence === 'absent') return [...setItems, ...dots];
  const { stagePresence, y } = highlighted;
  const performer = stage.performers.find(({ id }) => id === highlightedSubjectId);
  const color = performer?.color ?? palette.prop.stroke;
  // A subject in a wing is a hollow dot at that edge.
  const x = stagePresence === 'onstage' ? highlighted.x : getWingX(stagePresence, projection);
  const highlight: PathPrimitive = {
    type: 'path',
    path: buildCirclePath(getMarkerPoint({ x, y }, projection), radius * 1.5 + 1),
    fill: stagePresence === 'onstage' ? color : palette.floor,
    stroke: stagePresence === 'onstage' ? palette.ink : color,
    strokeWidth: 1.25,
  };
  return [...setItems, ...dots, highlight];
}
