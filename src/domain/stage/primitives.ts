import type { Point, Size } from './geometry';

/** An SVG path with round caps and joins. It has no fill or stroke unless one is given. */
export interface PathPrimitive {
  type: 'path';
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dashes?: number[];
}

/** `y` is the baseline. */
export interface TextPrimitive extends Point {
  type: 'text';
  text: string;
  fontSize: number;
  fontWeight: 'medium' | 'bold';
  color: string;
  anchor: 'start' | 'middle' | 'end';
  letterSpacing?: number;
}

export type Primitive = PathPrimitive | TextPrimitive;

/** `x` and `y` are the top left corner. */
export type Rect = Point & Size;

/** A stored image stretched to its size, centred on `x`, `y` and turned `rotation` degrees clockwise. */
export interface SceneImage extends Point, Size {
  fileKey: string;
  rotation: number;
}

/** The distance of a cubic's control points that approximates a quarter of a unit circle. */
export const CIRCLE_CONTROL_DISTANCE = 0.5523;

/** The distance from the middle of capitals to their baseline, in ems. */
export const BASELINE_OFFSET = 0.36;

/** A generous mean character width, in ems. */
export const CHARACTER_WIDTH = 0.6;

function formatPoint(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function buildPolylinePath(points: readonly Point[]): string {
  'worklet';
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(x, y)}`).join('');
}

export function buildPolygonPath(points: readonly Point[]): string {
  'worklet';
  return `${buildPolylinePath(points)}Z`;
}

export function buildRectPath({ x, y, width, height }: Rect): string {
  'worklet';
  return buildPolygonPath([
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ]);
}

/** Uses cubics, which Chromium prints eight times smaller than arcs or `<circle>`. */
export function buildCirclePath({ x, y }: Point, radius: number): string {
  'worklet';
  const control = radius * CIRCLE_CONTROL_DISTANCE;
  return (
    `M${formatPoint(x + radius, y)}` +
    `C${formatPoint(x + radius, y + control)} ${formatPoint(x + control, y + radius)} ${formatPoint(x, y + radius)}` +
    `S${formatPoint(x - radius, y + control)} ${formatPoint(x - radius, y)}` +
    `S${formatPoint(x - control, y - radius)} ${formatPoint(x, y - radius)}` +
    `S${formatPoint(x + radius, y - control)} ${formatPoint(x + radius, y)}Z`
  );
}

/** Returns text that is centred on `center`, or that starts or ends there if `style.anchor` says so. */
export function buildText(
  text: string,
  center: Point,
  style: Pick<TextPrimitive, 'fontSize' | 'color'> &
    Partial<Pick<TextPrimitive, 'fontWeight' | 'anchor' | 'letterSpacing'>>,
): TextPrimitive {
  const y = center.y + style.fontSize * BASELINE_OFFSET;
  return { type: 'text', text, x: center.x, y, fontWeight: 'medium', anchor: 'middle', ...style };
}
