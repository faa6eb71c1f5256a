import fc from 'fast-check';
import { buildPlacedCue } from '../../cues/__tests__/cueFixtures';
import { escapeCell } from '../cellEscaping';
import { formatCueListCsv } from '../formatCueListCsv';
import { parseLines } from './parseText';

const INTERPRETED_TEXTS = [
  '=SUM(A1)',
  '+2',
  '-1 dB',
  '@half',
  '12.10',
  '007',
  '1-2',
  '3/4',
  '1e5',
  '50%',
  '10:30',
  '2 May',
  'TRUE',
];

test.each(INTERPRETED_TEXTS)('marks %s as text', (text) => {
  expect(escapeCell(text)).toBe(`'${text}`);
});

test.each(['LQ 12.10', '12', '12A', '5 count fade', 'Mark 1'])(
  'leaves %s, which a spreadsheet does not change',
  (text) => {
    expect(escapeCell(text)).toBe(text);
  },
);

test('writes a byte-order mark, the header and the page label', () => {
  const csv = formatCueListCsv([buildPlacedCue('LQ 1', 2, 0.5, { text: 'Dawn' })], {
    pageLabels: ['i', '1A'],
  });
  expect(csv).toBe(
    '\ufeff"Type","Number","Description","Standby","Auto-follow","Page","Cue line"\r\n' +
      '"Light","LQ 1","Dawn","","No","1A","word"\r\n',
  );
});

test('imports any exported cue unchanged', () => {
  const fragments = [
    ...INTERPRETED_TEXTS,
    "'",
    '"',
    ',',
    ';',
    '\n',
    ' ',
    '1,234',
    'é',
    '🎭',
    'Act 1',
    'Number',
    '#N/A',
    'START_TARGETS',
  ];
  const texts = fc
    .array(fc.constantFrom(...fragments), { maxLength: 3 })
    .map((parts) => parts.join('').trim());
  const fields = fc.record({
    type: fc.constantFrom('light', 'sound', 'other'),
    number: texts.filter((text) => text !== '' && text.length <= 24 && !text.includes('\n')),
    text: texts,
    standbyText: texts,
    isAutoFollow: fc.boolean(),
  });
  fc.assert(
    fc.property(fields, (cue) => {
      const csv = formatCueListCsv([buildPlacedCue(cue.number, 1, 0.5, cue)], null);
      expect(parseLines(csv)).toMatchObject([{ ...cue }]);
    }),
    { numRuns: 2000, seed: 1 },
  );
});
