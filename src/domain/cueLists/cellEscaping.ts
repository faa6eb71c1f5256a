// A spreadsheet keeps a cell as text if it starts with an apostrophe.

const FORMULA = /^[\s'=+\-@]/;
const ERROR_VALUE = /^#(?:N\/A|[A-Z/0]+[!?])$/;
const BOOLEAN = /^(?:true|false)$/i;
/** Numbers, times and amounts, apart from short whole numbers, which a spreadsheet leaves as they are. */
const NUMERIC_VALUE = /^(?![1-9]\d{0,8}$)(?=\D*\d)[\d\s.,:/%()$£€e+-]+(?:[ap]m)?$/i;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?';
const WRITTEN_DATE = new RegExp(`^(?:\\d+[\\s.-]*${MONTH}[\\s.,\\d-]*|${MONTH}[\\s.-]*\\d[\\s,\\d]*)$`, 'i');
const NUMERIC_DATE = /^(?:\d{4}-\d\d-\d\d|\d\d?[./]\d\d?[./]\d{4})/;
/** An import reads this comma in a cue number as a decimal point, unless the cell is escaped. */
const COMMA_BETWEEN_DIGITS = /\d,\d/;

const ESCAPED_PATTERNS = [
  FORMULA,
  ERROR_VALUE,
  BOOLEAN,
  NUMERIC_VALUE,
  WRITTEN_DATE,
  NUMERIC_DATE,
  COMMA_BETWEEN_DIGITS,
];

function needsEscaping(text: string): boolean {
  return ESCAPED_PATTERNS.some((pattern) => pattern.test(text));
}

export function escapeCell(text: string): string {
  return needsEscaping(text) ? `'${text}` : text;
}

/** False for an apostrophe that belongs to the text, as in "'Tis". */
export function isEscapedCell(cell: string): boolean {
  return cell.startsWith("'") && needsEscaping(cell.slice(1));
}

export function unescapeCell(cell: string): string {
  return isEscapedCell(cell) ? cell.slice(1) : cell;
}

/** Whether `cell` is what a spreadsheet leaves of a number that it misread: a date or an error value. */
export function isMisreadCell(cell: string): boolean {
  return WRITTEN_DATE.test(cell) || NUMERIC_DATE.test(cell) || ERROR_VALUE.test(cell);
}
