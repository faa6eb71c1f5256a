import { BASELINE_OFFSET, CIRCLE_CONTROL_DISTANCE } from '../../domain/stage/primitives';
import type {
  Box,
  DrawingShape,
  ImageMark,
  OverlayPathMark,
  PathStyle,
  SourcePageMark,
  StampPlacement,
  TaperedLineMark,
} from '../../pdf/compositionTypes';

// A printed drawing is a list of marks, in points from the top left. Texts and paths go through the
// system's print engine, which has fonts for every script. pdf-lib draws all other marks above them.

export interface TextStyle {
  size: number;
  isBold?: boolean;
  color?: string;
  letterSpacing?: number;
}

/** One line of text. `y` is its baseline. */
export interface TextMark {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  style: TextStyle;
  align?: 'start' | 'middle' | 'end';
}

export interface PathMark extends PathStyle {
  kind: 'path';
  path: string;
}

/** A drawing that is stored once however often it is placed. Reuse the same object to share it. */
export interface Stamp extends DrawingShape {
  marks: Mark[];
}

interface StampMark extends StampPlacement {
  kind: 'stamp';
  stamp: Stamp;
}

export type Mark =
  TextMark | PathMark | OverlayPathMark | TaperedLineMark | ImageMark | SourcePageMark | StampMark;

export function drawText(
  text: string,
  x: number,
  centerY: number,
  style: TextStyle,
  align: TextMark['align'] = 'start',
): TextMark {
  return { kind: 'text', text, x, y: centerY + style.size * BASELINE_OFFSET, style, align };
}

export function drawPath(path: string, style: PathStyle): PathMark {
  return { kind: 'path', path, ...style };
}

/** A path above script pages, images and stamps. */
export function drawOverlayPath(path: string, style: PathStyle): OverlayPathMark {
  return { kind: 'overlayPath', path, ...style };
}

export function drawStamp(stamp: Stamp, placement: StampPlacement): StampMark {
  return { kind: 'stamp', stamp, ...placement };
}

/** `coordinates` are x, y pairs. */
export function getLinePath(...coordinates: number[]): string {
  return `M${coordinates.map((coordinate) => coordinate.toFixed(2)).join(' ')}`;
}

export function getRectanglePath({ x, y, width, height }: Box, cornerRadius = 0): string {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  if (radius === 0) return `M${x} ${y}h${width}v${height}h${-width}Z`;
  // Cubics, because Chromium prints an arc as dozens of segments.
  const control = radius * CIRCLE_CONTROL_DISTANCE;
  const rest = radius - control;
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  return (
    `M${x + radius} ${y}h${innerWidth}c${control} 0 ${radius} ${rest} ${radius} ${radius}` +
    `v${innerHeight}c0 ${control} ${-rest} ${radius} ${-radius} ${radius}` +
    `h${-innerWidth}c${-control} 0 ${-radius} ${-rest} ${-radius} ${-radius}` +
    `v${-innerHeight}c0 ${-control} ${rest} ${-radius} ${radius} ${-radius}Z`
  );
}
