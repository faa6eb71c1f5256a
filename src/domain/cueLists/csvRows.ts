import Papa from 'papaparse';
import { CueListError } from './CueListError';

const DELIMITERS = [',', ';', '\t', '|'];
/** How much of the text is searched for the header, below any title. */
const HEADER_SEARCH_LENGTH = 20_000;

export interface CsvRow {
  /** 1-based, counting empty rows, as a spreadsheet does. */
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
}

/** CSV text with `\n` line endings. */
export interface CsvSource {
  text: string;
  firstRowNumber: number;
}

export interface CsvHeader extends CsvRow {
  delimiter: string;
  /** The cells in the form of `normalizeName`. */
  names: string[];
}

/** Reduces a column title or a keyword to lower-case letters and digits: "Cue #" becomes "cuenumber". */
export function normalizeName(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/#|\b(?:no|nr|num)\b/g, 'number')
    .replace(/[^a-z0-9]/g, '');
}

/** Returns the first row whose names satisfy `isHeader`, with the delimiter that produces it. */
export function findHeader(source: CsvSource, isHeader: (names: string[]) => boolean): CsvHeader | null {
  const start = source.text.slice(0, HEADER_SEARCH_LENGTH);
  // papaparse guesses the delimiter from rows of equal length, which a title above the header defeats.
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(start, { delimiter, newline: '\n' }).data;
    const rowIndex = rows.findIndex((cells) => isHeader(cells.map(normalizeName)));
    if (rowIndex < 0) continue;
    const cells = rows[rowIndex]!.map((cell) => cell.trim());
    return { rowNumber: source.firstRowNumber + rowIndex, cells, names: cells.map(normalizeName), delimiter };
  }
  return null;
}

/** A spreadsheet with formatted columns can save a million empty rows after its last one. */
function trimTrailingRows(text: string, delimiter: string): string {
  let lastIndex = text.length - 1;
  while (text[lastIndex] === delimiter || text[lastIndex] === '\n') lastIndex--;
  const endIndex = text.indexOf('\n', lastIndex);
  return endIndex < 0 ? text : text.slice(0, endIndex);
}

/** Calls `visitRow` for each row below `header` that has text. One row is in memory at a time. */
export function visitRows(source: CsvSource, header: CsvHeader, visitRow: (row: CsvRow) => void): void {
  let rowNumber = source.firstRowNumber - 1;
  Papa.parse<string[]>(trimTrailingRows(source.text, header.delimiter), {
    delimiter: header.delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step.
    fastMode: false,
    step: ({ data, errors }) => {
      rowNumber++;
      if (rowNumber <= header.rowNumber) return;
      if (errors.length > 0) throw new CueListError('unclosed_quote', { rowNumber });
      const cells = data.map((cell) => cell.trim());
      if (cells.some((cell) => cell !== '')) visitRow({ rowNumber, cells });
    },
  });
}

/** Returns the index of the only column with one of `names`, or -1. */
export function findColumn(header: CsvHeader, names: readonly string[]): number {
  const titles = header.cells.filter((_, index) => names.includes(header.names[index]!));
  if (titles.length > 1) {
    throw new CueListError('ambiguous_columns', { rowNumber: header.rowNumber, value: titles.join(', ') });
  }
  return header.names.findIndex((name) => names.includes(name));
}

/** Rejects a row that an unquoted delimiter has shifted, as in `LQ 12,5`. */
export function assertRowAligned({ rowNumber, cells }: CsvRow, header: CsvHeader, numberIndex: number): void {
  if (cells.length <= header.cells.length) return;
  const hasExtraText = cells.slice(header.cells.length).some((cell) => cell !== '');
  const isNumberSplit =
    header.delimiter === ',' && /\d$/.test(cells[numberIndex]!) && /^\d+$/.test(cells[numberIndex + 1]!);
  if (hasExtraText || isNumberSplit) throw new CueListError('extra_cells', { rowNumber });
}
