import { unescapeCell } from './cellEscaping';
import {
  assertRowAligned,
  findColumn,
  findHeader,
  normalizeName,
  visitRows,
  type CsvHeader,
  type CsvRow,
  type CsvSource,
} from './csvRows';
import { assertCueCount, assertNumberLength, parseNumberCell, parseTextCell } from './cueCells';
import { CueListError } from './CueListError';
import { inferCueType, parseTypeCell } from './departments';
import type { CueListFile, ImportedCue } from './types';

/** The names of each column, in groups by preference. Two columns from one group are ambiguous. */
const COLUMN_NAMES = {
  number: [
    ['cuenumber', 'qnumber'],
    ['number', 'cue', 'q', 'lq', 'lx', 'sq', 'lqnumber', 'lxnumber', 'sqnumber', 'lightcue', 'soundcue'],
  ],
  type: [
    ['type', 'cuetype'],
    ['department', 'dept'],
  ],
  text: [['description', 'cuedescription', 'desc'], ['label'], ['name', 'cuename'], ['action'], ['text']],
  standbyText: [['standby', 'standbytext']],
  autoFollow: [['autofollow']],
  page: [['page', 'pagenumber', 'scriptpage', 'pg', 'pgnumber']],
};

type ColumnIndexes = Record<keyof typeof COLUMN_NAMES, number>;

const NUMBER_NAMES = COLUMN_NAMES.number.flat();
const ALL_NAMES = Object.values(COLUMN_NAMES).flat(2);
const SECTION_HEADING = /^(?:act|scene|interval|intermission|prologue|epilogue|(?:pre|post)[ -]?show)\b/i;
const TRUE_CELL = /^(?:yes|y|true|x|1)$/i;
const FALSE_CELL = /^(?:no|n|false|0)$/i;

export function findSpreadsheetHeader(source: CsvSource): CsvHeader | null {
  const findWithColumns = (minColumnCount: number): CsvHeader | null =>
    findHeader(
      source,
      (names) =>
        names.some((name) => NUMBER_NAMES.includes(name)) &&
        names.filter((name) => ALL_NAMES.includes(name)).length >= minColumnCount,
    );
  // A title such as "LX" is a column name too, so a row with two known columns is preferred.
  return findWithColumns(2) ?? findWithColumns(1);
}

function findColumns(header: CsvHeader): ColumnIndexes {
  const entries = Object.entries(COLUMN_NAMES).map(([column, groups]) => {
    const names = groups.find((group) => group.some((name) => header.names.includes(name)));
    return [column, findColumn(header, names ?? [])];
  });
  return Object.fromEntries(entries) as ColumnIndexes;
}

/** A section heading such as "Act 2", or the header again. */
function isHeadingRow({ cells }: CsvRow, header: CsvHeader, numberIndex: number): boolean {
  const filledCells = cells.filter((cell) => cell !== '');
  if (filledCells.length === 1) return SECTION_HEADING.test(filledCells[0]!);
  return (
    cells[numberIndex] === header.cells[numberIndex] &&
    cells.every((cell, index) => normalizeName(cell) === (header.names[index] ?? ''))
  );
}

function parseAutoFollowCell(cell: string, rowNumber: number): boolean | null {
  if (cell === '') return null;
  if (TRUE_CELL.test(cell)) return true;
  if (FALSE_CELL.test(cell)) return false;
  throw new CueListError('invalid_auto_follow', { rowNumber, value: cell });
}

function parseRow({ rowNumber, cells }: CsvRow, columns: ColumnIndexes): ImportedCue {
  const getCell = (column: keyof ColumnIndexes): string => cells[columns[column]] ?? '';
  const statedNumber = parseNumberCell(getCell('number'), rowNumber);
  const { type, number } =
    columns.type < 0
      ? { type: inferCueType(statedNumber), number: statedNumber }
      : parseTypeCell(getCell('type'), statedNumber, rowNumber);
  assertNumberLength(number, rowNumber);
  return {
    rowNumber,
    type,
    number,
    text: parseTextCell(getCell('text'), rowNumber),
    standbyText: parseTextCell(getCell('standbyText'), rowNumber),
    isAutoFollow: parseAutoFollowCell(getCell('autoFollow'), rowNumber),
    pageLabel: unescapeCell(getCell('page')),
  };
}

export function parseSpreadsheetCueList(source: CsvSource, header: CsvHeader): CueListFile {
  const columns = findColumns(header);
  const cues: ImportedCue[] = [];
  visitRows(source, header, (row) => {
    if (isHeadingRow(row, header, columns.number)) return;
    assertRowAligned(row, header, columns.number);
    cues.push(parseRow(row, columns));
    assertCueCount(cues.length);
  });
  const readIndexes = Object.values(columns);
  return {
    lists: cues.length === 0 ? [] : [{ number: '', label: '', cues }],
    ignoredColumnTitles: header.cells.filter((title, index) => title !== '' && !readIndexes.includes(index)),
  };
}
