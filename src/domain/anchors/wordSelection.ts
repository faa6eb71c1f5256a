import { clamp } from '../numbers';
import type { PageWord } from '../pdfPages';
import type { PageRect, ScriptSelection } from './anchorLocations';

/** Fractions of the page's width and height. */
export interface PagePoint {
  x: number;
  y: number;
}

export interface PageSelection extends ScriptSelection {
  /** Inclusive indexes into the page's words, in reading order. Null for a free rectangle. */
  wordRange: [first: number, last: number] | null;
}

/** How far from a word, in page fractions, a touch still means that word. */
const SNAP_DISTANCE = 0.035;
/** A touch is more likely to miss along a line than to miss the line. */
const VERTICAL_DISTANCE_WEIGHT = 2;
const MIN_FREE_WIDTH = 0.08;
const MIN_FREE_HEIGHT = 0.02;

function getWeightedDistance({ x, y }: PagePoint, [left, top, width, height]: PageRect): number {
  const distanceX = Math.abs(x - clamp(x, left, left + width));
  const distanceY = Math.abs(y - clamp(y, top, top + height));
  return Math.hypot(distanceX, distanceY * VERTICAL_DISTANCE_WEIGHT);
}

/** Returns the index of the word nearest to `point`, or null if none is within `maxDistance`. */
function findWordIndex(
  words: readonly PageWord[],
  point: PagePoint,
  maxDistance: number = SNAP_DISTANCE,
): number | null {
  let nearestIndex: number | null = null;
  let nearestDistance = maxDistance;
  words.forEach((word, index) => {
    const distance = getWeightedDistance(point, word.rect);
    if (distance >= nearestDistance) return;
    nearestIndex = index;
    nearestDistance = distance;
  });
  return nearestIndex;
}

/** Selects the words from one index to the other, in either order. */
export function selectWords(
  page: number,
  words: readonly PageWord[],
  fromIndex: number,
  toIndex: number,
): PageSelection {
  const first = Math.max(0, Math.min(fromIndex, toIndex));
  const last = Math.min(words.length - 1, Math.max(fromIndex, toIndex));
  const selectedWords = words.slice(first, last + 1);
  const left = Math.min(...selectedWords.map(({ rect }) => rect[0]));
  const top = Math.min(...selectedWords.map(({ rect }) => rect[1]));
  const right = Math.max(...selectedWords.map(({ rect }) => rect[0] + rect[2]));
  const bottom = Math.max(...selectedWords.map(({ rect }) => rect[1] + rect[3]));
  return {
    page,
    rect: [left, top, right - left, bottom - top],
    quoteText: selectedWords.map((word) => word.text).join(' '),
    wordRange: [first, last],
  };
}

/** Returns the start and length of a range that covers both values and `minLength`, inside 0 to 1. */
function getSpan(first: number, second: number, minLength: number): [start: number, length: number] {
  const start = clamp(Math.min(first, second), 0, 1);
  const end = clamp(Math.max(first, second), 0, 1);
  const length = Math.max(end - start, minLength);
  return [clamp((start + end - length) / 2, 0, 1 - length), length];
}

function selectRectangle(page: number, from: PagePoint, to: PagePoint): PageSelection {
  const [left, width] = getSpan(from.x, to.x, MIN_FREE_WIDTH);
  const [top, height] = getSpan(from.y, to.y, MIN_FREE_HEIGHT);
  return { page, rect: [left, top, width, height], quoteText: '', wordRange: null };
}

/** Snaps to words if `from` is on one, and is a free rectangle otherwise. */
export function selectBetweenPoints(
  page: number,
  words: readonly PageWord[],
  from: PagePoint,
  to: PagePoint,
): PageSelection {
  const fromIndex = findWordIndex(words, from);
  if (fromIndex === null) return selectRectangle(page, from, to);
  return selectWords(page, words, fromIndex, findWordIndex(words, to, Infinity) ?? fromIndex);
}

/** Selects the first word of the line at the height `y`, or a small rectangle if no line is near. */
export function selectLineStart(page: number, words: readonly PageWord[], y: number): PageSelection {
  const getLineDistance = ({ rect }: PageWord): number => Math.abs(rect[1] + rect[3] / 2 - y);
  const nearestDistance = Math.min(...words.map(getLineDistance));
  if (nearestDistance > SNAP_DISTANCE) return selectRectangle(page, { x: 0.25, y }, { x: 0.25, y });
  const index = words.findIndex((word) => getLineDistance(word) === nearestDistance);
  return selectWords(page, words, index, index);
}

export type SelectionEdge = 'start' | 'end';

/** The rectangle whose left side is the selection's start, or whose right side is its end. */
export function getEdgeRect(
  selection: PageSelection,
  words: readonly PageWord[],
  edge: SelectionEdge,
): PageRect {
  const wordIndex = selection.wordRange?.[edge === 'start' ? 0 : 1] ?? -1;
  return words[wordIndex]?.rect ?? selection.rect;
}

/** Moves one edge of `selection` by `delta`, and keeps the other. */
export function moveSelectionEdge(
  selection: PageSelection,
  words: readonly PageWord[],
  edge: SelectionEdge,
  delta: PagePoint,
): PageSelection {
  const { page, wordRange } = selection;
  const [left, top, width, height] = getEdgeRect(selection, words, edge);
  if (wordRange) {
    const fixedIndex = wordRange[edge === 'start' ? 1 : 0];
    const point = { x: (edge === 'start' ? left : left + width) + delta.x, y: top + height / 2 + delta.y };
    return selectWords(page, words, fixedIndex, findWordIndex(words, point, Infinity) ?? fixedIndex);
  }
  const corners = { start: { x: left, y: top }, end: { x: left + width, y: top + height } };
  corners[edge] = { x: corners[edge].x + delta.x, y: corners[edge].y + delta.y };
  return selectRectangle(page, corners.start, corners.end);
}

/** Grows `selection` at `edge` by one word, or by a small step if it is a free rectangle. */
export function extendSelection(
  selection: PageSelection,
  words: readonly PageWord[],
  edge: SelectionEdge,
): PageSelection {
  const direction = edge === 'start' ? -1 : 1;
  if (!selection.wordRange)
    return moveSelectionEdge(selection, words, edge, { x: direction * MIN_FREE_WIDTH, y: 0 });
  const [first, last] = selection.wordRange;
  return edge === 'start'
    ? selectWords(selection.page, words, first - 1, last)
    : selectWords(selection.page, words, first, last + 1);
}

export interface QuoteContext {
  before: string;
  quote: string;
  after: string;
}

/** Returns the words at `rect` with up to `contextWordCount` words on either side, or null if it holds none. */
export function getQuoteContext(
  words: readonly PageWord[],
  rect: PageRect,
  contextWordCount: number,
): QuoteContext | null {
  const indexes = words.flatMap(({ rect: [left, top, width, height] }, index) =>
    getWeightedDistance({ x: left + width / 2, y: top + height / 2 }, rect) === 0 ? [index] : [],
  );
  return indexes.length === 0
    ? null
    : getWordRangeContext(words, indexes[0]!, indexes.at(-1)!, contextWordCount);
}

export function getWordRangeContext(
  words: readonly PageWord[],
  first: number,
  last: number,
  contextWordCount: number,
): QuoteContext {
  const joinWords = (start: number, end: number): string =>
    words
      .slice(Math.max(0, start), end)
      .map((word) => word.text)
      .join(' ');
  return {
    before: joinWords(first - contextWordCount, first),
    quote: joinWords(first, last + 1),
    after: joinWords(last + 1, last + 1 + contextWordCount),
  };
}
