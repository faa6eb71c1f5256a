import Papa from 'papaparse';
import { getPageLabel } from '../anchors/pageLabels';
import type { ScriptCue } from '../cues/callingOrder';
import type { CueType, ScriptFile } from '../entities';
import { escapeCell } from './cellEscaping';

// These words are part of the file format, which the import reads, so they are not translated.
const COLUMN_TITLES = ['Type', 'Number', 'Description', 'Standby', 'Auto-follow', 'Page', 'Cue line'];
const TYPE_CELLS: Record<CueType, string> = { light: 'Light', sound: 'Sound', other: 'Other' };

export function formatCueListCsv(
  cues: readonly ScriptCue[],
  scriptFile: Pick<ScriptFile, 'pageLabels'> | null,
): string {
  const rows = cues.map(({ type, number, text, standbyText, isAutoFollow, location }) =>
    [
      TYPE_CELLS[type],
      number,
      text,
      standbyText,
      isAutoFollow ? 'Yes' : 'No',
      location && scriptFile ? getPageLabel(scriptFile, location.page) : '',
      location?.quoteText ?? '',
    ].map(escapeCell),
  );
  // Excel reads UTF-8 only after a byte-order mark. Quotes keep a cell whole where ";" is the separator.
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([COLUMN_TITLES, ...rows], { quotes: true })}\r\n`;
}
