import type { CueType } from '../entities';
import { normalizeName } from './csvRows';
import { CueListError } from './CueListError';

const TYPE_NAMES: Record<CueType, string[]> = {
  light: ['light', 'lights', 'lighting', 'lx', 'lq', 'electrics'],
  sound: ['sound', 'sounds', 'sq', 'sfx', 'snd', 'audio'],
  other: ['other'],
};

/** Departments whose cues have the type Other, and are told apart by the prefix of their number. */
const OTHER_DEPARTMENTS = [
  ...['fly', 'flys', 'flies', 'rail', 'deck', 'automation', 'auto', 'revolve', 'trap', 'tabs', 'curtain'],
  ...['spot', 'followspot', 'video', 'vq', 'av', 'projection', 'projections', 'pq'],
  ...['fx', 'pyro', 'fog', 'haze', 'smoke', 'band', 'music', 'cuelight'],
];

const TYPES_BY_NAME = new Map<string, CueType>([
  ...Object.entries(TYPE_NAMES).flatMap(([type, names]) =>
    names.map((name): [string, CueType] => [name, type as CueType]),
  ),
  ...OTHER_DEPARTMENTS.map((name): [string, CueType] => [name, 'other']),
]);

/** Returns the type that the prefix of `number` names: Light for "LQ 5", and Other for "Fly 1". */
export function inferCueType(number: string): CueType | null {
  return TYPES_BY_NAME.get(/^[a-z]*/.exec(number.toLowerCase())![0]) ?? null;
}

/** Reads a type cell. A bare number of another department gains its name, so "Fly" and "1" give "Fly 1". */
export function parseTypeCell(
  cell: string,
  number: string,
  rowNumber: number,
): { type: CueType; number: string } {
  const name = normalizeName(cell);
  const type = cell === '' ? inferCueType(number) : TYPES_BY_NAME.get(name);
  if (!type) {
    throw new CueListError(cell === '' ? 'missing_type' : 'unknown_type', {
      rowNumber,
      value: cell || number,
    });
  }
  const needsPrefix = OTHER_DEPARTMENTS.includes(name) && /^(?:[\d.]|[a-z]$)/i.test(number);
  return { type, number: needsPrefix ? `${cell} ${number}` : number };
}
