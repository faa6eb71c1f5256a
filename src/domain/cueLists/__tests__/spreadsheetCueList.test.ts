import { LIMITS } from '../../limits';
import { parseCueList } from '../parseCueList';
import { captureError, parseLines, parseText } from './parseText';

const HEADER = 'Type,Number,Description,Page';
const CLEAN_FILE = `${HEADER}\nLight,LQ 12.5,Café glow,3\nSound,SQ A,"Rain, far",4\n`;

function listCues(text: string): unknown[] {
  return parseLines(text).map((cue) => [cue.type, cue.number, cue.text, cue.pageLabel]);
}

test('reads the type, number, description and page', () => {
  expect(listCues(CLEAN_FILE)).toEqual([
    ['light', 'LQ 12.5', 'Café glow', '3'],
    ['sound', 'SQ A', 'Rain, far', '4'],
  ]);
});

test.each([
  [
    'semicolons and decimal commas',
    'Type;Number;Description;Page\nLight;LQ 12,5;Café glow;3\nSound;SQ A;Rain, far;4',
  ],
  ['tabs', 'Type\tNumber\tDescription\tPage\nLight\tLQ 12.5\tCafé glow\t3\nSound\tSQ A\tRain, far\t4'],
  ['a quoted decimal comma', CLEAN_FILE.replace('LQ 12.5', '"LQ 12,5"')],
  ['a byte-order mark', `\ufeff${CLEAN_FILE}`],
  ['other letter case', CLEAN_FILE.replace(HEADER, HEADER.toUpperCase()).replace('Light', 'light')],
  ['other column titles', CLEAN_FILE.replace(HEADER, 'Dept,Cue #,Label,Pg.')],
  ['other column order', 'Page,Description,Number,Type\n3,Café glow,LQ 12.5,Light\n4,"Rain, far",SQ A,Sound'],
  ['empty rows', CLEAN_FILE.replaceAll('\n', '\n\n,,,\n')],
  ['a title above the header', `LX\nSpring Musical; draft 2\n\n${CLEAN_FILE}`],
  ['mixed line endings', CLEAN_FILE.replace('\n', '\r\n')],
  ['a section heading', CLEAN_FILE.replace('Sound', 'Act 2,,,\nSound')],
  ['a repeated header', CLEAN_FILE.replace('Sound', `${HEADER}\nSound`)],
  ['no type column', 'Number,Description,Page\nLQ 12.5,Café glow,3\nSQ A,"Rain, far",4'],
])('reads the same cues from a file with %s', (_, text) => {
  expect(listCues(text)).toEqual(listCues(CLEAN_FILE));
});

test('leaves the type of a bare number open when the file has no type column', () => {
  expect(parseLines('Cue', '5')[0]?.type).toBeNull();
});

test('prefixes the bare number of another department with its name', () => {
  expect(parseLines(HEADER, 'Fly,1')[0]).toMatchObject({ type: 'other', number: 'Fly 1' });
});

test('keeps an apostrophe that belongs to the text', () => {
  expect(parseLines(HEADER, "Light,1,'80s wash")[0]?.text).toBe("'80s wash");
});

test('lists the columns that it does not read', () => {
  expect(parseText('Number,Time,Description\n1,5,Dawn').ignoredColumnTitles).toEqual(['Time']);
});

test.each([
  ['missing_number', 'Light,,Dawn,1'],
  ['ambiguous_number', 'Light,"1,234",Dawn,1'],
  ['invalid_number', 'Light,12-May,Dawn,1'],
  ['number_too_long', `Light,${'1'.repeat(25)},Dawn,1`],
  ['text_too_long', `Light,2,${'a'.repeat(501)},1`],
  ['missing_type', ',2,Dawn,1'],
  ['unknown_type', 'Lihgt,2,Dawn,1'],
  ['unclosed_quote', 'Light,2,"Dawn,1\nLight,3,Day,1'],
  ['extra_cells', 'Light,2,Dawn, slow,1'],
  ['extra_cells', 'Light,LQ 12,5,Dawn,'],
])('reports %s with the row number that a spreadsheet shows', (code, row) => {
  const parseInvalidRow = (): unknown => parseLines('Title', HEADER, 'Light,1,"Two\nlines",1', '', row);
  expect(captureError(parseInvalidRow)).toMatchObject({ code, rowNumber: 5 });
});

test('rejects two columns that could each be the number', () => {
  expect(captureError(() => parseLines('No.,Cue,Page', '1,LQ 5,2'))).toEqual({
    code: 'ambiguous_columns',
    rowNumber: 1,
    value: 'No., Cue',
  });
});

test('rejects a file with no header', () => {
  expect(captureError(() => parseLines('Light,1,Dawn'))).toEqual({ code: 'missing_header' });
});

test('rejects a header with no rows', () => {
  expect(captureError(() => parseLines(HEADER))).toEqual({ code: 'no_cues' });
});

test('names the row of a character that is not UTF-8', () => {
  const bytes = Buffer.from('Number,Description\n1,Preset\n2,Café', 'latin1');
  expect(captureError(() => parseCueList(bytes))).toEqual({
    code: 'undecodable_cell',
    rowNumber: 3,
    value: 'Caf\uFFFD',
  });
});

test('ignores a character that is not UTF-8 in a column that is not imported', () => {
  const bytes = Buffer.from('Number,Description,Designer\n1,Preset,Zoë', 'latin1');
  expect(parseCueList(bytes).lists[0]!.cues).toMatchObject([{ number: '1', text: 'Preset' }]);
});

test('rejects text encoded as UTF-16', () => {
  expect(captureError(() => parseCueList(Buffer.from(CLEAN_FILE, 'utf16le')))).toEqual({
    code: 'undecodable',
  });
});

test('reads a type in full-width letters', () => {
  expect(parseLines('Type,Number', 'Ｓｏｕｎｄ,1')).toMatchObject([{ type: 'sound' }]);
});

test('rejects a file over the size limit', () => {
  const bytes = new Uint8Array(LIMITS.cueListBytes + 1);
  expect(captureError(() => parseCueList(bytes))).toEqual({ code: 'too_large' });
});

test.each([
  [LIMITS.cueListCueCount, null],
  [LIMITS.cueListCueCount + 1, { code: 'too_many_cues' }],
])('applies the cue limit to %i cues', (cueCount, expectedError) => {
  const numbers = Array.from({ length: cueCount }, (_, index) => String(index));
  expect(captureError(() => parseLines('Number', ...numbers))).toEqual(expectedError);
});
