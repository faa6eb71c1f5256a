import { groupBy } from '../../src/domain/collections';
import { clamp } from '../../src/domain/numbers';
import type { PageRect } from '../../src/domain/anchors/anchorLocations';
import type { PageSize, PageWord } from '../../src/domain/pdfPages';

/** Lengths are in points, from the top left of the displayed page. */
export interface PositionedGlyph {
  text: string;
  /** The start of the glyph's baseline. */
  x: number;
  y: number;
  length: number;
  /** The writing direction, in radians clockwise from left-to-right. */
  angle: number;
  fontSize: number;
}

/** Text in a frame turned by `quarterTurns`, in which it runs left to right. */
interface TextRun {
  glyphTexts: string[];
  quarterTurns: number;
  start: number;
  end: number;
  baseline: number;
  fontSize: number;
}

// Fractions of the font size.
const ASCENT = 0.85;
const DESCENT = 0.25;
const MAX_LETTER_GAP = 0.14;
const MAX_LETTER_OVERLAP = 0.9;
const BASELINE_TOLERANCE = 0.4;

/** Text further than this from an axis, such as a diagonal watermark, is not part of the script. */
const MAX_SKEW_RADIANS = Math.PI / 18;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const CONTROL_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;
const LIGATURES = /[\ufb00-\ufdff\ufe70-\ufefc]/g;

function rotateByQuarterTurns(x: number, y: number, quarterTurns: number): [number, number] {
  const angle = (quarterTurns * Math.PI) / 2;
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

function convertToRun({ text, x, y, length, angle, fontSize }: PositionedGlyph): TextRun | null {
  const signedTurns = Math.round(angle / (Math.PI / 2));
  const isSkewed = Math.abs(angle - (signedTurns * Math.PI) / 2) > MAX_SKEW_RADIANS;
  if (isSkewed || !(fontSize > 0)) return null;
  const quarterTurns = (signedTurns + 4) % 4;
  const [start, baseline] = rotateByQuarterTurns(x, y, -quarterTurns);
  return { glyphTexts: [text], quarterTurns, start, end: start + length, baseline, fontSize };
}

function isOnSameBaseline(first: TextRun, second: TextRun): boolean {
  const tolerance = BASELINE_TOLERANCE * Math.min(first.fontSize, second.fontSize);
  return (
    first.quarterTurns === second.quarterTurns && Math.abs(first.baseline - second.baseline) <= tolerance
  );
}

function continuesWord(word: TextRun, glyph: TextRun): boolean {
  const gap = (glyph.start - word.end) / Math.max(word.fontSize, glyph.fontSize);
  return isOnSameBaseline(word, glyph) && gap <= MAX_LETTER_GAP && gap >= -MAX_LETTER_OVERLAP;
}

function joinGlyphs(glyphs: PositionedGlyph[]): TextRun[] {
  const words: TextRun[] = [];
  let word: TextRun | null = null;
  for (const glyph of glyphs) {
    const run = /^\s+$/.test(glyph.text) ? null : convertToRun(glyph);
    if (run && word && continuesWord(word, run)) {
      word.glyphTexts.push(glyph.text);
      word.end = Math.max(word.end, run.end);
    } else {
      word = run;
      if (word) words.push(word);
    }
  }
  return words;
}

/** Gives the words of each printed line one baseline and size, across fonts and columns. */
function alignBaselines(words: TextRun[]): void {
  const rows: TextRun[][] = [];
  for (const word of [...words].sort((a, b) => a.quarterTurns - b.quarterTurns || a.baseline - b.baseline)) {
    const row = rows.at(-1);
    if (row && isOnSameBaseline(row[0]!, word)) row.push(word);
    else rows.push([word]);
  }
  for (const row of rows) {
    const { baseline, fontSize } = row.sort((a, b) => a.fontSize - b.fontSize)[Math.floor(row.length / 2)]!;
    for (const word of row) Object.assign(word, { baseline, fontSize });
  }
}

function getText({ glyphTexts }: TextRun): string {
  const drawnText = glyphTexts.join('');
  // Glyphs are drawn from left to right in every script.
  const isRightToLeft = RIGHT_TO_LEFT_LETTER.test(drawnText) && !/[a-z]/i.test(drawnText);
  return (isRightToLeft ? [...glyphTexts].reverse() : glyphTexts)
    .join('')
    .replace(LIGATURES, (ligature) => ligature.normalize('NFKC'))
    .replace(CONTROL_CHARACTERS, '')
    .normalize('NFC')
    .trim();
}

/** Lines keep their drawing order, which follows columns. Within a line, words are sorted by position. */
function groupLines(words: TextRun[]): TextRun[][] {
  let lineIndex = -1;
  let previous: TextRun | undefined;
  const lines = groupBy(words, (word) => {
    if (!previous || !isOnSameBaseline(previous, word)) lineIndex++;
    previous = word;
    return lineIndex;
  });
  return [...lines.values()].map((line) => {
    const rightToLeftCount = line.filter((word) => RIGHT_TO_LEFT_LETTER.test(getText(word))).length;
    const direction = rightToLeftCount > line.length / 2 ? -1 : 1;
    return line.sort((a, b) => direction * (a.start - b.start));
  });
}

function roundFraction(fraction: number): number {
  return Math.round(fraction * 10_000) / 10_000;
}

/** The rect is clipped to the page, so it is empty for a word outside the crop. */
function getRect({ start, end, baseline, fontSize, quarterTurns }: TextRun, pageSize: PageSize): PageRect {
  const corners = [
    rotateByQuarterTurns(start, baseline - ASCENT * fontSize, quarterTurns),
    rotateByQuarterTurns(end, baseline + DESCENT * fontSize, quarterTurns),
  ];
  const xs = corners.map(([x]) => roundFraction(clamp(x / pageSize.width, 0, 1)));
  const ys = corners.map(([, y]) => roundFraction(clamp(y / pageSize.height, 0, 1)));
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return [left, top, roundFraction(Math.max(...xs) - left), roundFraction(Math.max(...ys) - top)];
}

export function groupWords(glyphs: PositionedGlyph[], pageSize: PageSize): PageWord[] {
  const words = joinGlyphs(glyphs).filter((word) => {
    const [, , width, height] = getRect(word, pageSize);
    return width > 0 && height > 0 && getText(word) !== '';
  });
  alignBaselines(words);
  return groupLines(words).flatMap((line, lineIndex) =>
    line.map((word) => ({ text: getText(word), rect: getRect(word, pageSize), lineIndex })),
  );
}
