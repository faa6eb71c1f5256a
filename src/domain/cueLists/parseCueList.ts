import { LIMITS } from '../limits';
import { findHeader } from './csvRows';
import { CueListError } from './CueListError';
import { findEosSection, parseEosCueList } from './eosCueList';
import { findSpreadsheetHeader, parseSpreadsheetCueList } from './spreadsheetCueList';
import type { CueListFile } from './types';

export function assertCueListSize(sizeBytes: number): void {
  if (sizeBytes > LIMITS.cueListBytes) throw new CueListError('too_large');
}

/** The decoder drops a byte-order mark. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new CueListError('undecodable');
  }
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
  const text = decodeText(bytes);
  // NUL is valid UTF-8, but no cue can store it.
  if (text.includes('\0')) throw new CueListError('undecodable');
  const file = parseText(text.replace(/\r\n?/g, '\n'));
  if (file.lists.length === 0) throw new CueListError('no_cues');
  return file;
}
