import { TEXT_LIMITS } from '../../limits';
import type { PageWord } from '../../pdfPages';
import type { PageRect, ScriptSelection } from '../anchorLocations';
import { selectWords } from '../wordSelection';
import type { IndexRange, ScriptText } from './scriptText';

/** A line that starts this fraction of the page above the line before it is in the next column. */
const MIN_COLUMN_RISE = 0.2;

function containsCenter([left, top, width, height]: PageRect, { rect }: PageWord): boolean {
  const x = rect[0] + rect[2] / 2;
  const y = rect[1] + rect[3] / 2;
  return x >= left && x <= left + width && y >= top && y <= top + height;
}

function measureDifference(first: PageRect, second: PageRect): number {
  return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]!), 0);
}

/** The distance between two rects, which is 0 if they touch. */
export function measureGap(first: PageRect, second: PageRect): number {
  const gapX = Math.max(0, first[0] - second[0] - second[2], second[0] - first[0] - first[2]);
  const gapY = Math.max(0, first[1] - second[1] - second[3], second[1] - first[1] - first[3]);
  return Math.hypot(gapX, gapY);
}

function listWordIndexes(text: ScriptText, page: number): number[] {
  const { start, end } = text.pageWordRanges[page - 1] ?? { start: 0, end: 0 };
  return Array.from({ length: end - start }, (_value, offset) => start + offset);
}

function isInNextColumn(previous: PageWord, word: PageWord): boolean {
  const [previousLeft, previousTop, previousWidth] = previous.rect;
  return previousTop - word.rect[1] > MIN_COLUMN_RISE && word.rect[0] > previousLeft + previousWidth;
}

/** A range that runs on to another page or column is shown by its first part, and keeps its whole quote. */
export function selectWordRange(text: ScriptText, { start, end }: IndexRange): ScriptSelection {
  const page = text.wordPages[start]!;
  const words = text.words.slice(start, end);
  const breakOffset = words.findIndex(
    (word, offset) =>
      text.wordPages[start + offset] !== page || isInNextColumn(words[offset - 1] ?? word, word),
  );
  const { rect } = selectWords(page, words, 0, (breakOffset === -1 ? words.length : breakOffset) - 1);
  return { page, rect, quoteText: words.map((word) => word.text).join(' ') };
}

/**
 * Returns the indexes of the words that `selection` is on, or null if it is on none. A rect of several
 * lines covers words before and after the selection, so the quote decides where it can.
 */
export function findSelectedWords(text: ScriptText, selection: ScriptSelection): IndexRange | null {
  const coveredIndexes = listWordIndexes(text, selection.page).filter((index) =>
    containsCenter(selection.rect, text.words[index]!),
  );
  if (coveredIndexes.length === 0) return null;

  const quotedTexts = selection.quoteText.split(' ');
  // The last word of a quote at its length limit may have been cut.
  if (selection.quoteText.length >= TEXT_LIMITS.anchorPosition.quoteText && quotedTexts.length > 1)
    quotedTexts.pop();
  const measureRectError = (range: IndexRange): number =>
    measureDifference(selectWordRange(text, range).rect, selection.rect);
  const [quotedRange] = coveredIndexes
    .filter((start) =>
      quotedTexts.every((quotedText, offset) => text.words[start + offset]?.text === quotedText),
    )
    .map((start) => ({ start, end: start + quotedTexts.length }))
    .sort((a, b) => measureRectError(a) - measureRectError(b));
  return quotedRange ?? { start: coveredIndexes[0]!, end: coveredIndexes[coveredIndexes.length - 1]! + 1 };
}

/** Returns the index of the word closest to `selection` on its page, punctuation aside, or null if there is none. */
export function findNearestWord(text: ScriptText, { page, rect }: ScriptSelection): number | null {
  const measureDistance = (index: number): number => measureGap(rect, text.words[index]!.rect);
  return listWordIndexes(text, page)
    .filter((index) => text.wordTokenRanges[index]!.end > text.wordTokenRanges[index]!.start)
    .reduce<number | null>(
      (nearest, index) =>
        nearest === null || measureDistance(index) < measureDistance(nearest) ? index : nearest,
      null,
    );
}

export function getTokenRange(text: ScriptText, words: IndexRange): IndexRange {
  return { start: text.wordTokenRanges[words.start]!.start, end: text.wordTokenRanges[words.end - 1]!.end };
}

export function getWordRange(text: ScriptText, tokens: IndexRange): IndexRange {
  return { start: text.tokenWordRanges[tokens.start]!.start, end: text.tokenWordRanges[tokens.end - 1]!.end };
}
