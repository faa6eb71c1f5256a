import { getReadableTextColor } from '../colors';
import type { Performer, SetItem } from '../entities';
import { clamp } from '../numbers';
import { countCodePoints, truncateText } from '../text';
import { normalizeDegrees, type Size } from './geometry';
import type { Palette } from './palettes';
import {
  buildCirclePath,
  buildPolylinePath,
  buildRectPath,
  buildText,
  CHARACTER_WIDTH,
  type Primitive,
  type SceneImage,
} from './primitives';
import type { Projection } from './projection';

/** A drawing centred on the origin that fits in `width` × `height`. */
export interface MarkerShape extends Size {
  /** Equal for equal drawings, within one production, projection and theme. */
  key: string;
  /** Drawn under `primitives`. */
  image: SceneImage | null;
  primitives: Primitive[];
}

const ORIGIN = { x: 0, y: 0 };
const MIN_RADIUS = 8;
const MAX_RADIUS = 19;
const MIN_SET_ITEM_SIDE = 10;
const SET_ITEM_FONT_SIZE = 10;
const MAX_OUTSIDE_LABEL_LENGTH = 14;
/** In radii, by the label's length. */
const LABEL_FONT_SIZES = [1.1, 0.92, 0.74, 0.6];

/** Shrinks with the floor area per cast member, down to the size at which a label is still legible. */
export function getMarkerRadius(
  { stageWidth, stageDepth, scale }: Projection,
  performerCount: number,
): number {
  const areaSide = Math.sqrt(stageWidth * stageDepth) * scale;
  const radius = Math.min(0.043 * areaSide, (0.3 * areaSide) / Math.sqrt(Math.max(1, performerCount)));
  return Math.round(clamp(radius, MIN_RADIUS, MAX_RADIUS));
}

export function buildPerformerShape(performer: Performer, radius: number, palette: Palette): MarkerShape {
  const fontSize = radius * (LABEL_FONT_SIZES[countCodePoints(performer.label) - 1] ?? 0.6);
  const color = getReadableTextColor(performer.color);
  return {
    key: performer.id,
    width: 2 * radius + 2,
    height: 2 * radius + 2,
    image: null,
    primitives: [
      {
        type: 'path',
        path: buildCirclePath(ORIGIN, radius),
        fill: performer.color,
        stroke: palette.markerEdge,
        strokeWidth: 0.75,
      },
      buildText(performer.label, ORIGIN, { fontSize, color, fontWeight: 'bold' }),
    ],
  };
}

/** The tip that shows where a performer faces. Unrotated, it points down the screen. Its open side covers the disc's edge. */
export function buildFacingShape(color: string, radius: number, palette: Palette): MarkerShape {
  const path = buildPolylinePath([
    { x: -0.5 * radius, y: 0.86 * radius },
    { x: 0, y: 1.5 * radius },
    { x: 0.5 * radius, y: 0.86 * radius },
  ]);
  return {
    key: `facing:${color}`,
    width: 3 * radius + 2,
    height: 3 * radius + 2,
    image: null,
    primitives: [{ type: 'path', path, fill: color, stroke: palette.markerEdge, strokeWidth: 0.75 }],
  };
}

/** To scale, but never too small to see. */
export function getSetItemSize(item: SetItem, { scale, detail }: Projection): Size {
  const minSide = detail === 'full' ? MIN_SET_ITEM_SIDE : 2;
  return { width: Math.max(minSide, item.width * scale), height: Math.max(minSide, item.depth * scale) };
}

export function buildSetItemShape(item: SetItem, projection: Projection, palette: Palette): MarkerShape {
  const { width, height } = getSetItemSize(item, projection);
  const { fill, stroke } = palette[item.kind];
  const path = buildRectPath({ x: -width / 2, y: -height / 2, width, height });
  return {
    key: item.id,
    width: width + 2,
    height: height + 2,
    image: item.imageKey ? { ...ORIGIN, fileKey: item.imageKey, width, height, rotation: 0 } : null,
    primitives: [{ type: 'path', path, fill: item.imageKey ? undefined : fill, stroke, strokeWidth: 1 }],
  };
}

/** The name of a set item: inside its outline if it fits there, and otherwise below it. */
export function buildSetItemLabelShape(item: SetItem, projection: Projection, palette: Palette): MarkerShape {
  const { width, height } = getSetItemSize(item, projection);
  const characterWidth = SET_ITEM_FONT_SIZE * CHARACTER_WIDTH;
  const nameLength = countCodePoints(item.name);
  const insideLength =
    item.imageKey || height < SET_ITEM_FONT_SIZE + 2 ? 0 : Math.floor(width / characterWidth);
  const isInside = insideLength >= Math.min(nameLength, MAX_OUTSIDE_LABEL_LENGTH);
  const maxLength = isInside ? insideLength : MAX_OUTSIDE_LABEL_LENGTH;
  const text = nameLength <= maxLength ? item.name : `${truncateText(item.name, maxLength - 1).trimEnd()}…`;
  const y = isInside ? 0 : height / 2 + SET_ITEM_FONT_SIZE * 0.8;
  return {
    key: `label:${item.id}`,
    // A full em per character, which holds the widest scripts.
    width: countCodePoints(text) * SET_ITEM_FONT_SIZE,
    height: 2 * (y + SET_ITEM_FONT_SIZE),
    image: null,
    primitives: [
      buildText(text, { x: 0, y }, { fontSize: SET_ITEM_FONT_SIZE, color: palette[item.kind].text }),
    ],
  };
}

/** Returns the angle along the same axis as `degrees` at which text is not upside down. */
export function getUprightAngle(degrees: number): number {
  const angle = normalizeDegrees(degrees);
  return angle > 90 && angle <= 270 ? angle - 180 : angle;
}
