import type { Cue, CueType } from '../entities';

export type NumberedCue = Pick<Cue, 'type' | 'number'>;

/** A cue number that can be ordered against the others of its `series`. */
export interface ParsedCueNumber {
  /** Light cues are one series. Sound has numbers and letters, and Other has one per prefix. */
  series: string;
  /** For letters, A is 1 and AA is 27. */
  value: number;
  /** What was typed before the value, such as "LQ ". */
  prefix: string;
  isLettered: boolean;
}

const DEPARTMENT_PREFIX = /^(?:LQ|LX|SQ|SFX|Q)(?=.)/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const TRAILING_DECIMAL = /^(.*?)(\d+(?:[.,]\d+)?|[.,]\d+)$/;
const LETTERS_WITH_POINT = /^([A-Z]{1,2})(\.\d+)?$/;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Returns the form in which two numbers of `type` are equal if they name the same cue. */
export function normalizeCueNumber(type: CueType, number: string): string {
  const compactNumber = number.replace(/\s+/g, '').toUpperCase();
  if (type === 'other') return compactNumber;
  const unprefixedNumber = compactNumber.replace(DEPARTMENT_PREFIX, '');
  return type === 'light' && DECIMAL.test(unprefixedNumber)
    ? String(parseDecimal(unprefixedNumber))
    : unprefixedNumber;
}

/** Equal for two cues exactly if they are duplicates. */
export function getCueKey({ type, number }: NumberedCue): string {
  return `${type}:${normalizeCueNumber(type, number)}`;
}

/** Returns each `getCueKey` that more than one of `cues` has. */
export function findDuplicateCueKeys(cues: readonly NumberedCue[]): string[] {
  const seenKeys = new Set<string>();
  const duplicateKeys = new Set<string>();
  for (const key of cues.map(getCueKey)) (seenKeys.has(key) ? duplicateKeys : seenKeys).add(key);
  return [...duplicateKeys];
}

function parseLetteredNumber(number: string): ParsedCueNumber | null {
  const [unprefixedNumber, letters, point = ''] =
    LETTERS_WITH_POINT.exec(normalizeCueNumber('sound', number)) ?? [];
  if (!unprefixedNumber || !letters) return null;
  const wholeValue = [...letters].reduce(
    (sum, letter) => sum * ALPHABET.length + ALPHABET.indexOf(letter) + 1,
    0,
  );
  return {
    series: 'sound:letters',
    value: Number(`${wholeValue}${point}`),
    prefix: number.trim().slice(0, -unprefixedNumber.length),
    isLettered: true,
  };
}

/** Returns null for a number with no order, such as "Blackout". */
export function parseCueNumber({ type, number }: NumberedCue): ParsedCueNumber | null {
  const letteredNumber = type === 'sound' ? parseLetteredNumber(number) : null;
  if (letteredNumber) return letteredNumber;
  const [, prefix = '', digits] = TRAILING_DECIMAL.exec(number.trim()) ?? [];
  if (!digits) return null;
  const seriesName = normalizeCueNumber(type, `${prefix}0`).slice(0, -1);
  return { series: `${type}:${seriesName}`, value: parseDecimal(digits), prefix, isLettered: false };
}

function formatLetters(wholeValue: number): string {
  if (wholeValue < 1) return '';
  const letterIndex = (wholeValue - 1) % ALPHABET.length;
  return formatLetters(Math.floor((wholeValue - 1) / ALPHABET.length)) + ALPHABET.charAt(letterIndex);
}

/** Writes `value` in the style of `template`. */
export function formatCueNumber(template: ParsedCueNumber, value: number): string {
  if (!template.isLettered) return `${template.prefix}${value}`;
  return template.prefix + String(value).replace(/^\d+/, (digits) => formatLetters(Number(digits)));
}
