import type { MarkerShape } from '../../domain/stage/markerShapes';
import type { PlanScene } from '../../domain/stage/planScene';
import type { PathPrimitive, Primitive, SceneImage, TextPrimitive } from '../../domain/stage/primitives';
import type { Box, ImageMark, OverlayPathMark, PathStyle } from '../../pdf/compositionTypes';
import { drawOverlayPath, drawPath, drawStamp, type Stamp, type TextMark } from './marks';

/** About 220 dpi across a landscape sheet, and faded so that markers stand out in greyscale. */
const BACKDROP_STYLE = { maxSidePixels: 2400, isOpaque: true, opacity: 0.55 };
const SET_ITEM_IMAGE_STYLE = { maxSidePixels: 600, isOpaque: false, opacity: 1 };

/** The stored paths of the images that are on this device, by file key. */
export type ImagePaths = ReadonlyMap<string, string>;

function getPathStyle({ fill, stroke, strokeWidth, dashes }: PathPrimitive): PathStyle {
  return { fill, stroke, strokeWidth, dash: dashes };
}

export function convertPath(primitive: PathPrimitive): OverlayPathMark {
  return drawOverlayPath(primitive.path, getPathStyle(primitive));
}

function convertText({
  text,
  x,
  y,
  fontSize,
  fontWeight,
  color,
  anchor,
  letterSpacing,
}: TextPrimitive): TextMark {
  const style = { size: fontSize, isBold: fontWeight === 'bold', color, letterSpacing };
  return { kind: 'text', text, x, y, style, align: anchor };
}

function convertImage(
  image: SceneImage | null,
  imagePaths: ImagePaths,
  style: typeof BACKDROP_STYLE,
): ImageMark[] {
  const filePath = image && imagePaths.get(image.fileKey);
  if (!image || !filePath) return [];
  const { x, y, width, height, rotation } = image;
  return [{ kind: 'image', filePath, x, y, width, height, rotation, ...style }];
}

function splitPrimitives(primitives: readonly Primitive[]): { paths: PathPrimitive[]; texts: TextMark[] } {
  return {
    paths: primitives.filter((primitive) => primitive.type === 'path'),
    texts: primitives.filter((primitive) => primitive.type === 'text').map(convertText),
  };
}

export function createPlanStamp(
  { floor, backdrop, primitives }: PlanScene,
  box: Box,
  imagePaths: ImagePaths,
  backdropSidePixels = BACKDROP_STYLE.maxSidePixels,
): Stamp {
  const { paths, texts } = splitPrimitives(primitives);
  const { x, y, width, height } = floor;
  const floorStamp = {
    box: { x, y, width, height },
    marks: convertImage(backdrop, imagePaths, { ...BACKDROP_STYLE, maxSidePixels: backdropSidePixels }),
  };
  const textStamp = { box, isTransparent: true, marks: texts };
  const origin = { x: 0, y: 0 };
  return {
    box,
    marks: [drawStamp(floorStamp, origin), ...paths.map(convertPath), drawStamp(textStamp, origin)],
  };
}

export function createMarkerStamp(
  { width, height, image, primitives }: MarkerShape,
  imagePaths: ImagePaths,
): Stamp {
  const box = { x: -width / 2, y: -height / 2, width, height };
  const { paths, texts } = splitPrimitives(primitives);
  if (texts.length === 0) {
    return {
      box,
      marks: [...convertImage(image, imagePaths, SET_ITEM_IMAGE_STYLE), ...paths.map(convertPath)],
    };
  }
  const [shape] = paths;
  if (!shape) return { box, isTransparent: true, marks: texts };
  // The outline cuts off the outer half of the shape's edge, so the edge is drawn twice as wide.
  const edgeWidth = 2 * (shape.strokeWidth ?? 0);
  return {
    box,
    outline: shape.path,
    marks: [drawPath(shape.path, { ...getPathStyle(shape), strokeWidth: edgeWidth }), ...texts],
  };
}
