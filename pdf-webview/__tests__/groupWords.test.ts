import { groupWords, type PositionedGlyph } from '../text/groupWords';

const PAGE_SIZE = { width: 1000, height: 1000 };

/** Each glyph is 5 pt long. */
function drawText(text: string, x: number, y: number, { angle = 0, fontSize = 10 } = {}): PositionedGlyph[] {
  return [...text].map((character, index) => ({
    text: character,
    x: x + index * 5 * Math.cos(angle),
    y: y + index * 5 * Math.sin(angle),
    length: 5,
    angle,
    fontSize,
  }));
}

function getTexts(...runs: PositionedGlyph[][]): string[] {
  return groupWords(runs.flat(), PAGE_SIZE).map((word) => word.text);
}

test('splits words at a gap that has no space character', () => {
  expect(getTexts(drawText('A', 100, 100), drawText('sail', 108, 100))).toEqual(['A', 'sail']);
});

test('gives the words of one line the same top and height across font sizes', () => {
  const [first, second] = groupWords(
    [...drawText('MARA', 100, 100, { fontSize: 12 }), ...drawText('Yes.', 130, 101)],
    PAGE_SIZE,
  );
  expect([first!.rect[1], first!.rect[3]]).toEqual([second!.rect[1], second!.rect[3]]);
});

test('reads one column before the next', () => {
  const texts = getTexts(
    drawText('a', 100, 100),
    drawText('b', 100, 120),
    drawText('c', 600, 100),
    drawText('d', 600, 120),
  );
  expect(texts).toEqual(['a', 'b', 'c', 'd']);
});

test('boxes text that runs down a rotated page', () => {
  const [word] = groupWords(drawText('sail', 100, 200, { angle: Math.PI / 2 }), PAGE_SIZE);
  expect(word!.rect).toEqual([0.0975, 0.2, 0.011, 0.02]);
});

test('leaves out a diagonal watermark', () => {
  expect(getTexts(drawText('PERUSAL', 100, 100, { angle: Math.PI / 4 }))).toEqual([]);
});

test('leaves out words outside the crop', () => {
  expect(getTexts(drawText('hidden', 100, -50))).toEqual([]);
});

test('expands ligatures', () => {
  expect(getTexts(drawText('\ufb01re', 100, 100))).toEqual(['fire']);
});

test('reads a right-to-left line from the right', () => {
  expect(getTexts(drawText([...'שלום עולם'].reverse().join(''), 100, 100))).toEqual(['שלום', 'עולם']);
});
