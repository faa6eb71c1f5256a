import { colorString, colorToComponents } from '@cantoo/pdf-lib';
import parsePath from 'svgpath';
import type { PathStyle, StampPlacement, TaperedLineMark } from '../../src/pdf/compositionTypes';

export type Matrix = [number, number, number, number, number, number];

const COORDINATE_PRECISION = 100;
const COLOR_PRECISION = 1000;
const MATRIX_PRECISION = 1_000_000;

/** Absolute lines with one point each, as `buildPolylinePath` and `buildPolygonPath` write them. */
const POLYLINE_PATTERN = /^M-?[\d.]+ -?[\d.]+(?:L-?[\d.]+ -?[\d.]+)+Z?$/;

function roundTo(value: number, precision: number): number {
  return Math.round(value * precision) / precision;
}

function formatNumbers(values: readonly number[], precision = COORDINATE_PRECISION): string {
  return values.map((value) => roundTo(value, precision)).join(' ');
}

export function getTransformOperator(matrix: Matrix): string {
  return `${formatNumbers(matrix, MATRIX_PRECISION)} cm`;
}

export function getPlacementMatrix({ x, y, scale = 1, rotation = 0 }: StampPlacement): Matrix {
  const radians = (rotation * Math.PI) / 180;
  const cosine = scale * Math.cos(radians);
  const sine = scale * Math.sin(radians);
  return [cosine, sine, -sine, cosine, roundTo(x, COORDINATE_PRECISION), roundTo(y, COORDINATE_PRECISION)];
}

/** A freehand stroke has hundreds of points, which need no parsing or rounding. */
function getPolylineOperators(pathData: string): string {
  const isClosed = pathData.endsWith('Z');
  const [start, ...points] = pathData.slice(1, isClosed ? -1 : undefined).split('L');
  return `${start} m ${points.join(' l ')} l${isClosed ? ' h' : ''}`;
}

/** pdf-lib's own conversion distorts quadratic curves, and cannot make a clipping path. */
export function getPathOperators(pathData: string): string {
  if (POLYLINE_PATTERN.test(pathData)) return getPolylineOperators(pathData);
  const operators: string[] = [];
  parsePath(pathData)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _index, startX, startY) => {
      if (segment[0] === 'M') operators.push(`${formatNumbers([segment[1], segment[2]])} m`);
      else if (segment[0] === 'L') operators.push(`${formatNumbers([segment[1], segment[2]])} l`);
      else if (segment[0] === 'H') operators.push(`${formatNumbers([segment[1], startY])} l`);
      else if (segment[0] === 'V') operators.push(`${formatNumbers([startX, segment[1]])} l`);
      else if (segment[0] === 'C') operators.push(`${formatNumbers(segment.slice(1) as number[])} c`);
      else if (segment[0] === 'Z') operators.push('h');
      else if (segment[0] === 'Q') {
        const [, controlX, controlY, endX, endY] = segment;
        const first = [(startX + 2 * controlX) / 3, (startY + 2 * controlY) / 3];
        const second = [(endX + 2 * controlX) / 3, (endY + 2 * controlY) / 3];
        operators.push(`${formatNumbers([...first, ...second, endX, endY])} c`);
      }
    });
  return operators.join(' ');
}

interface Paint {
  channels: string;
  alpha: number;
}

const paintsByColor = new Map<string, Paint>();

export function getPaint(color: string): Paint {
  if (!paintsByColor.has(color)) {
    const { rgb, alpha = 1 } = colorString(color);
    paintsByColor.set(color, { channels: formatNumbers(colorToComponents(rgb), COLOR_PRECISION), alpha });
  }
  return paintsByColor.get(color)!;
}

/** The colours' alpha is left to the caller, because PDF keeps it in a resource. */
export function getPaintOperators(
  pathData: string,
  { fill, stroke, strokeWidth = 1, dash = [] }: PathStyle,
): string {
  const path = getPathOperators(pathData);
  const fillState = fill ? `${getPaint(fill).channels} rg ` : '';
  if (!stroke) return `${fillState}${path} ${fill ? 'f' : 'n'}`;
  const strokeState = `${getPaint(stroke).channels} RG ${formatNumbers([strokeWidth])} w [${formatNumbers(dash)}] 0 d 1 J 1 j`;
  return `${fillState}${strokeState} ${path} ${fill ? 'B' : 'S'}`;
}

/** PDF has one width for each path, so a new path starts wherever the width changes. Round caps hide the joins. */
export function getTaperedLineOperators({ points, color }: TaperedLineMark): string {
  let operators = `${getPaint(color).channels} RG 1 J 1 j`;
  let pathWidth: number | undefined;
  for (let index = 3; index < points.length; index += 3) {
    const width = points[index + 2];
    if (width !== pathWidth) {
      operators += `${pathWidth === undefined ? '' : ' S'} ${width} w ${points[index - 3]} ${points[index - 2]} m`;
      pathWidth = width;
    }
    operators += ` ${points[index]} ${points[index + 1]} l`;
  }
  return `${operators} S`;
}
