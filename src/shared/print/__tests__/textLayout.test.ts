import fc from 'fast-check';
import { measureText, shrinkToFit, truncateToWidth, wrapText } from '../textLayout';

const STYLE = { size: 10 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'W', ' ', '\n', 'ź', 'Ж', '舞', '🎭'),
  maxLength: 200,
});

test('breaks lines between words', () => {
  expect(wrapText('lamp catches gold', STYLE, measureText('lamp catches', STYLE))).toEqual([
    'lamp catches',
    'gold',
  ]);
});

test('keeps the line breaks that were typed', () => {
  expect(wrapText('one\n\ntwo', STYLE, 500)).toEqual(['one', '', 'two']);
});

test('no wrapped line exceeds the width', () => {
  fc.assert(
    fc.property(textArbitrary, (text) =>
      wrapText(text, STYLE, 60).every((line) => measureText(line, STYLE) <= 60),
    ),
    PROPERTY_OPTIONS,
  );
});

test('wrapping drops nothing but white space', () => {
  fc.assert(
    fc.property(
      textArbitrary,
      (text) => wrapText(text, STYLE, 60).join('').replace(/\s/g, '') === text.replace(/\s/g, ''),
    ),
    PROPERTY_OPTIONS,
  );
});

test('allows at least an em for a character that the embedded font lacks', () => {
  expect(measureText('舞台', STYLE)).toBeGreaterThanOrEqual(2 * STYLE.size);
});

test('shrinks a line to the width', () => {
  expect(measureText('Mind the Step', shrinkToFit('Mind the Step', STYLE, 30))).toBeCloseTo(30);
});

test('ends truncated text with an ellipsis', () => {
  expect(truncateToWidth('The Lantern Keeper', STYLE, measureText('The Lantern…', STYLE))).toBe(
    'The Lantern…',
  );
});
