import { captureError, parseLines, parseText } from './parseText';

const HEADER = 'TARGET_TYPE,TARGET_TYPE_AS_TEXT,TARGET_LIST_NUMBER,TARGET_ID,PART_NUMBER,LABEL,FOLLOW,LINK';
const LEVELS = [
  'START_LEVELS',
  'TARGET_TYPE,TARGET_TYPE_AS_TEXT,TARGET_ID,CHANNEL',
  '1,Cue,77,5',
  'END_LEVELS',
];

function buildExport(...rows: string[]): string {
  return [...LEVELS, 'START_TARGETS', HEADER, ...rows, 'END_TARGETS', ''].join('\r\n');
}

function listAutoFollows(...rows: string[]): string[] {
  return parseLines(buildExport(...rows)).flatMap((cue) => (cue.isAutoFollow ? [cue.number] : []));
}

test('reads each list with its label', () => {
  const { lists } = parseText(buildExport('15,Cue_List,,2,,Works', '1,Cue,2,1,,On', '1,Cue,1,1,,Preset'));
  expect(lists.map(({ number, label, cues }) => [number, label, cues[0]?.text])).toEqual([
    ['1', '', 'Preset'],
    ['2', 'Works', 'On'],
  ]);
});

test('adds no cue for a part, a level or another kind of target', () => {
  const cues = parseLines(buildExport('1,Cue,1,4,,Dawn', '1,Cue,1,4,1,Sky', '2,Group,,9,,Wash'));
  expect(cues).toMatchObject([{ type: 'light', number: '4', text: 'Dawn' }]);
});

test('keeps a cue that has only part rows', () => {
  expect(parseLines(buildExport('1,Cue,1,4,1,Sky', '1,Cue,1,4,2,Floor'))).toMatchObject([{ number: '4' }]);
});

test('orders cues as decimals', () => {
  const cues = parseLines(buildExport('1,Cue,1,10', '1,Cue,1,2.50', '1,Cue,1,2.15'));
  expect(cues.map((cue) => cue.number)).toEqual(['2.15', '2.5', '10']);
});

test.each(['F3', 'H0'])('makes the cue after the follow time %s an auto-follow', (follow) => {
  expect(listAutoFollows(`1,Cue,1,1,,,${follow}`, '1,Cue,1,2', '1,Cue,1,3')).toEqual(['2']);
});

test('makes the linked cue the auto-follow', () => {
  expect(listAutoFollows('1,Cue,1,1,,,F3,3', '1,Cue,1,2', '1,Cue,1,3')).toEqual(['3']);
});

test('does not follow into the next list', () => {
  const { lists } = parseText(buildExport('1,Cue,1,1,,,F3', '1,Cue,2,2'));
  expect(lists[1]?.cues[0]?.isAutoFollow).toBe(false);
});

test('reads columns in another order, with semicolons and decimal commas', () => {
  const cues = parseLines(
    'START_TARGETS;;',
    'label;target_id;target_type',
    'Dusk, slow;12,5;1',
    'END_TARGETS;;',
  );
  expect(cues).toMatchObject([{ number: '12.5', text: 'Dusk, slow' }]);
});

test('names both rows of a repeated cue', () => {
  expect(captureError(() => parseText(buildExport('1,Cue,1,4', '1,Cue,1,4.0')))).toEqual({
    code: 'duplicate_number',
    value: '4',
    otherRowNumber: 7,
    rowNumber: 8,
  });
});

test('rejects a truncated export', () => {
  const text = buildExport('1,Cue,1,4').replace('END_TARGETS', '');
  expect(captureError(() => parseText(text))).toEqual({ code: 'incomplete_export' });
});

test('reports an export of levels alone as having no cues', () => {
  expect(captureError(() => parseLines(...LEVELS))).toEqual({ code: 'no_cues' });
});
