import { LIMITS, TEXT_LIMITS } from '../limits';
import { countCodePoints } from '../text';
import { isMisreadCell, isEscapedCell, unescapeCell } from './cellEscaping';
import { CueListError } from './CueListError';

/** "1,234" may be a thousand or a point cue, and "1,2,3" may be three cues. */
const AMBIGUOUS_COMMA = /(?:^|\D)[1-9]\d{0,2},\d{3}(?!\d)|\d,\d+,\d/;

const REPLACEMENT_CHARACTER = '\uFFFD';

function readCellText(cell: string, rowNumber: number): string {
  if (cell.includes(REPLACEMENT_CHARACTER))
    throw new CueListError('undecodable_cell', { rowNumber, value: cell });
  return unescapeCell(cell);
}

function isLongerThan(text: string, maxLength: number): boolean {
  return text.length > maxLength && countCodePoints(text) > maxLength;
}

function normalizeNumberCell(cell: string, rowNumber: number): string {
  const details = { rowNumber, value: cell };
  if (isMisreadCell(cell)) throw new CueListError('invalid_number', details);
  if (AMBIGUOUS_COMMA.test(cell)) throw new CueListError('ambiguous_number', details);
  return cell.replace(/\s/g, ' ').replace(/(\d),(?=\d)/, '$1.');
}

export function assertNumberLength(number: string, rowNumber: number): void {
  if (isLongerThan(number, TEXT_LIMITS.cue.number)) throw new CueListError('number_too_long', { rowNumber });
}

/** Returns the cue number with a decimal point in place of a decimal comma. */
export function parseNumberCell(cell: string, rowNumber: number): string {
  const text = readCellText(cell, rowNumber);
  if (text === '') throw new CueListError('missing_number', { rowNumber });
  assertNumberLength(text, rowNumber);
  return isEscapedCell(cell) ? text : normalizeNumberCell(cell, rowNumber);
}

export function parseTextCell(cell: string, rowNumber: number): string {
  const text = readCellText(cell, rowNumber);
  if (isLongerThan(text, TEXT_LIMITS.cue.text)) throw new CueListError('text_too_long', { rowNumber });
  return text;
}

export function assertCueCount(cueCount: number): void {
  if (cueCount > LIMITS.cueListCueCount) throw new CueListError('too_many_cues');
}
