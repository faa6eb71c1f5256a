import type { LengthUnit } from '../entities';

export interface LengthRange {
  minMeters: number;
  maxMeters: number;
}

export const METERS_PER_INCH = 0.0254;
export const METERS_PER_FOOT = 0.3048;
const INCHES_PER_FOOT = 12;

const FRACTION_GLYPHS: Record<string, string> = {
  '⅛': '1/8',
  '¼': '1/4',
  '⅜': '3/8',
  '½': '1/2',
  '⅝': '5/8',
  '¾': '3/4',
  '⅞': '7/8',
};
const QUARTER_GLYPHS = ['', '¼', '½', '¾'];

/** `1/2`, `6 1/2`, `6-1/2`, `6`, `6.5` or `.5`. */
const NUMBER = String.raw`((?:\d+[ -])?\d+/\d+|\d+\.?\d*|\.\d+)`;
const FOOT_MARK = String.raw`(?:'|ft\.?|feet|foot)`;
const INCH_MARK = String.raw`(?:"|in\.?|inch|inches)`;

const UNITLESS_NUMBER_PATTERN = new RegExp(`^${NUMBER}$`);
const FEET_AND_INCHES_PATTERN = new RegExp(`^${NUMBER} ?${FOOT_MARK}[ -]*${NUMBER} ?${INCH_MARK}?$`);
const SINGLE_UNITS = [
  { mark: '(?:m|met(?:re|er)s?)', meters: 1 },
  { mark: '(?:cm|centimet(?:re|er)s?)', meters: 0.01 },
  { mark: '(?:mm|millimet(?:re|er)s?)', meters: 0.001 },
  { mark: FOOT_MARK, meters: METERS_PER_FOOT },
  { mark: INCH_MARK, meters: METERS_PER_INCH },
].map(({ mark, meters }) => ({ pattern: new RegExp(`^${NUMBER} ?${mark}$`), meters }));

function normalizeLengthText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[⅛¼⅜½⅝¾⅞]/g, (glyph) => ` ${FRACTION_GLYPHS[glyph]}`)
    .replace(/,/g, '.')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseNumber(text: string): number {
  const fraction = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/.exec(text);
  return fraction ? Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]) : Number(text);
}

function parseMagnitude(text: string, defaultUnit: LengthUnit): number {
  if (UNITLESS_NUMBER_PATTERN.test(text))
    return parseNumber(text) * (defaultUnit === 'm' ? 1 : METERS_PER_FOOT);
  const [, feet, inches] = FEET_AND_INCHES_PATTERN.exec(text) ?? [];
  if (feet && inches) return parseNumber(feet) * METERS_PER_FOOT + parseNumber(inches) * METERS_PER_INCH;
  for (const { pattern, meters } of SINGLE_UNITS) {
    const [, value] = pattern.exec(text) ?? [];
    if (value) return parseNumber(value) * meters;
  }
  return NaN;
}

/** Rounds to a micrometre, which removes floating-point noise and keeps every sixteenth of an inch distinct. */
export function roundMeters(meters: number): number {
  'worklet';
  // Adding 0 turns -0 into 0.
  return Math.round(meters * 1e6) / 1e6 + 0;
}

/** Returns metres, or null if `text` is not a length. A number without a unit is in `defaultUnit`. */
export function parseLength(text: string, defaultUnit: LengthUnit): number | null {
  const normalizedText = normalizeLengthText(text);
  const sign = normalizedText.startsWith('-') ? -1 : 1;
  const meters = roundMeters(sign * parseMagnitude(normalizedText.replace(/^[-+] ?/, ''), defaultUnit));
  return Number.isFinite(meters) ? meters : null;
}

/** Writes a non-negative multiple of 0.25 as `2`, `2¼` or `¾`. */
export function formatQuarters(value: number): string {
  const whole = Math.floor(value);
  const glyph = QUARTER_GLYPHS[Math.round((value - whole) * 4)] ?? '';
  return whole === 0 && glyph ? glyph : `${whole}${glyph}`;
}

function formatMeterValue(meters: number): string {
  return String(Math.round(meters * 100) / 100);
}

function formatFeetAndInches(meters: number): string {
  const totalInches = Math.round((meters / METERS_PER_INCH) * 4) / 4;
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  const inches = totalInches % INCHES_PER_FOOT;
  if (inches === 0) return `${feet}′`;
  return feet === 0 ? `${formatQuarters(inches)}″` : `${feet}′ ${formatQuarters(inches)}″`;
}

/** Formats to the centimetre (`9.5 m`) or the quarter inch (`32′ 6½″`). `parseLength` reads the result. */
export function formatLength(meters: number, unit: LengthUnit): string {
  const magnitude = Math.abs(meters);
  const text = unit === 'm' ? `${formatMeterValue(magnitude)} m` : formatFeetAndInches(magnitude);
  return meters < 0 ? `−${text}` : text;
}

/** `10 × 7 m` or `32′ × 24′ 6″`. */
export function formatDimensions(widthMeters: number, depthMeters: number, unit: LengthUnit): string {
  const width = unit === 'm' ? formatMeterValue(widthMeters) : formatLength(widthMeters, unit);
  return `${width} × ${formatLength(depthMeters, unit)}`;
}
