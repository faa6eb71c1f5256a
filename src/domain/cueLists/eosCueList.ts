import { getOrCreate } from '../collections';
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
import { assertCueCount, parseNumberCell, parseTextCell } from './cueCells';
import { CueListError } from './CueListError';
import type { CueListFile, ImportedCue } from './types';

// An ETC Eos export has sections, each with a header of its own. Only TARGETS holds cues.

const SECTION_START = /START_TARGETS/i;
const SECTION_END = /END_TARGETS/i;

/** The values of TARGET_TYPE_AS_TEXT and TARGET_TYPE. */
const CUE_TARGET_TYPES = ['cue', '1'];
const LIST_TARGET_TYPES = ['cuelist', '15'];
const DEFAULT_LIST_NUMBER = 1;

const COLUMN_NAMES = {
  typeName: 'targettypeastext',
  typeCode: 'targettype',
  listNumber: 'targetlistnumber',
  id: 'targetid',
  partNumber: 'partnumber',
  label: 'label',
  follow: 'follow',
  link: 'link',
};

type EosRow = Record<keyof typeof COLUMN_NAMES, string> & { rowNumber: number };

interface EosCue {
  rowNumber: number;
  number: number;
  label: string;
  /** True until the cue's own row is read, if one of its parts came first. */
  isPartOnly: boolean;
  /** A follow or hang time starts the linked cue, or else the next one. */
  hasFollow: boolean;
  link: string;
}

function countLines(text: string, endIndex: number): number {
  let lineCount = 1;
  for (
    let index = text.indexOf('\n');
    index >= 0 && index < endIndex;
    index = text.indexOf('\n', index + 1)
  ) {
    lineCount++;
  }
  return lineCount;
}

/** Returns the TARGETS section, so that the levels, which are most of a file, are never parsed. */
export function findEosSection(text: string): CsvSource | null {
  const markerIndex = text.search(SECTION_START);
  if (markerIndex < 0) return null;
  const section = text.slice(text.lastIndexOf('\n', markerIndex) + 1);
  const endIndex = section.search(SECTION_END);
  if (endIndex < 0) throw new CueListError('incomplete_export');
  return {
    text: section.slice(0, section.lastIndexOf('\n', endIndex)),
    firstRowNumber: countLines(text, markerIndex),
  };
}

function createRowReader(header: CsvHeader): (row: CsvRow) => EosRow {
  const columns = Object.entries(COLUMN_NAMES).map(
    ([key, name]) => [key, findColumn(header, [name])] as const,
  );
  const idIndex = findColumn(header, [COLUMN_NAMES.id]);
  return (row) => {
    assertRowAligned(row, header, idIndex);
    const entries = columns.map(([key, index]) => [key, row.cells[index] ?? '']);
    return { ...Object.fromEntries(entries), rowNumber: row.rowNumber } as EosRow;
  };
}

function parseDeskNumber(cell: string, rowNumber: number): number {
  const text = parseNumberCell(cell, rowNumber);
  if (!/^\d*\.?\d+$/.test(text)) throw new CueListError('invalid_number', { rowNumber, value: cell });
  return Number(text);
}

/** Adds a cue's row to `cues`, or merges a part's row into its cue. */
function addCueRow(cues: Map<number, EosCue>, row: EosRow): void {
  const { rowNumber } = row;
  const number = parseDeskNumber(row.id, rowNumber);
  const isPart = row.partNumber !== '' && parseDeskNumber(row.partNumber, rowNumber) > 0;
  const earlierCue = cues.get(number);
  if (earlierCue && !earlierCue.isPartOnly && !isPart) {
    const details = { rowNumber, value: String(number), otherRowNumber: earlierCue.rowNumber };
    throw new CueListError('duplicate_number', details);
  }
  const mainRow =
    earlierCue && isPart
      ? earlierCue
      : { rowNumber, number, label: parseTextCell(row.label, rowNumber), isPartOnly: isPart };
  cues.set(number, {
    ...mainRow,
    hasFollow: /\d/.test(row.follow) || earlierCue?.hasFollow === true,
    link: row.link || (earlierCue?.link ?? ''),
  });
  assertCueCount(cues.size);
}

function buildCues(eosCues: Map<number, EosCue>, hasFollowColumn: boolean): ImportedCue[] {
  const sortedCues = [...eosCues.values()].sort((first, second) => first.number - second.number);
  const autoFollowNumbers = new Set(
    sortedCues.map(({ hasFollow, link }, index) => {
      if (!hasFollow) return undefined;
      return link === '' ? sortedCues[index + 1]?.number : Number(link.replace(',', '.'));
    }),
  );
  return sortedCues.map(({ rowNumber, number, label }) => ({
    rowNumber,
    type: 'light',
    number: String(number),
    text: label,
    standbyText: '',
    isAutoFollow: hasFollowColumn ? autoFollowNumbers.has(number) : null,
    pageLabel: '',
  }));
}

export function parseEosCueList(section: CsvSource): CueListFile {
  const header = findHeader(section, (names) => names.includes(COLUMN_NAMES.id));
  if (!header) throw new CueListError('missing_header');
  const readRow = createRowReader(header);
  const cuesByList = new Map<number, Map<number, EosCue>>();
  const labelsByList = new Map<number, string>();
  visitRows(section, header, (csvRow) => {
    const row = readRow(csvRow);
    const targetType = normalizeName(row.typeName || row.typeCode);
    if (LIST_TARGET_TYPES.includes(targetType)) {
      labelsByList.set(parseDeskNumber(row.id || row.listNumber, row.rowNumber), row.label);
    } else if (CUE_TARGET_TYPES.includes(targetType)) {
      const listNumber = row.listNumber
        ? parseDeskNumber(row.listNumber, row.rowNumber)
        : DEFAULT_LIST_NUMBER;
      addCueRow(
        getOrCreate(cuesByList, listNumber, () => new Map()),
        row,
      );
    }
  });
  const lists = [...cuesByList]
    .sort(([first], [second]) => first - second)
    .map(([listNumber, cues]) => ({
      number: String(listNumber),
      label: labelsByList.get(listNumber) ?? '',
      cues: buildCues(cues, header.names.includes(COLUMN_NAMES.follow)),
    }));
  return { lists, ignoredColumnTitles: [] };
}
