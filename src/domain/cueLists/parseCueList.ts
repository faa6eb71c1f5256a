import { LIMITS } from '../limits';
import { findHeader } from './csvRows';
import { CueListError } from './CueListError';
import { findEosSection, parseEosCueList } from './eosCueList';
import { findSpreadsheetHeader, parseSpreadsheetCueList } from './spreadsheetCueList';
import type { CueListFile } from './types';

export function assertCueListSize(sizeBytes: number): void {
  if (sizeBytes > LIMITS.cueListBytes) throw new CueListError('too_large');
}

function parseText(text: string): CueListFile {
  const source = { text, firstRowNumber: 1 };
  const isEosExport = findHeader(source, (names) => names.includes('targettype')) !== null;
  const header = isEosExport ? null : findSpreadsheetHeader(source);
  if (header) return parseSpreadsheetCueList(source, header);
  const eosSection = findEosSection(text);
  if (!eosSection) throw new CueListError(isEosExport ? 'no_cues' : 'missing_header');
  return parseEosCueList(eosSection);
}

/** Reads a spreadsheet's CSV or an ETC Eos CSV export. Throws `CueListError`. */
export function parseCueList(bytes: Uint8Array): CueListFile {
  assertCueListSize(bytes.length);
  // The decoder drops a byte-order mark, and replaces each invalid sequence with U+FFFD.
  const text = new TextDecoder().decode(bytes);
  // Workbooks and UTF-16 files contain NUL, which no cue can store.
  if (text.includes('\0')) throw new CueListError('undecodable');
  const file = parseText(text.replace(/\r\n?/g, '\n'));
  if (file.lists.length === 0) throw new CueListError('no_cues');
  return file;
}
