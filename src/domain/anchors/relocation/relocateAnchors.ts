import { clamp } from '../../numbers';
import type { PageWord } from '../../pdfPages';
import type { AnchorLocation, PageRect, ScriptSelection } from '../anchorLocations';
import { Alignment } from './Alignment';
import {
  findNearestWord,
  findSelectedWords,
  getTokenRange,
  getWordRange,
  measureGap,
  selectWordRange,
} from './anchorWords';
import { findMatchingRuns } from './matchingRuns';
import { readScriptText, Vocabulary, type IndexRange } from './scriptText';
import type { Checkpoint } from '../../timeSlices';

/** An anchor on blank paper follows a word without review if it is within this fraction of the page. */
const MAX_ATTACHMENT_GAP = 0.04;

/** Keeps the size of `rect`, and its offset from a word that moved from `oldWordRect` to `newWordRect`. */
function translateRect(rect: PageRect, oldWordRect: PageRect, newWordRect: PageRect): PageRect {
  const [left, top, width, height] = rect;
  return [
    clamp(left + newWordRect[0] - oldWordRect[0], 0, 1 - width),
    clamp(top + newWordRect[1] - oldWordRect[1], 0, 1 - height),
    width,
    height,
  ];
}

/** Returns the words beside which the rest of the old page went, or null if all of that page is gone. */
function estimateSelection(alignment: Alignment, page: number, tokens: IndexRange): ScriptSelection | null {
  const { oldText, newText } = alignment;
  const start = alignment.estimateIndex(
    tokens.start,
    getTokenRange(oldText, oldText.pageWordRanges[page - 1]!),
  );
  if (start === null) return null;
  let end = start + 1;
  while (end < start + tokens.end - tokens.start && !newText.sentenceBoundaries.has(end)) end++;
  return selectWordRange(newText, getWordRange(newText, { start, end }));
}

function relocateOnWords(
  alignment: Alignment,
  location: AnchorLocation,
  tokens: IndexRange,
): AnchorLocation | null {
  const newTokens = alignment.findRange(tokens);
  if (newTokens)
    return { ...location, ...selectWordRange(alignment.newText, getWordRange(alignment.newText, newTokens)) };
  const estimate = estimateSelection(alignment, location.page, tokens);
  // The old quote stays, because it says what the cue was called on.
  return estimate && { ...location, page: estimate.page, rect: estimate.rect, needsReview: true };
}

function relocateBesideWord(alignment: Alignment, location: AnchorLocation): AnchorLocation | null {
  const { oldText } = alignment;
  const wordIndex = findNearestWord(oldText, location);
  if (wordIndex === null) return null;
  const wordRect = oldText.words[wordIndex]!.rect;
  const wordLocation = relocateOnWords(alignment, location, oldText.wordTokenRanges[wordIndex]!);
  if (!wordLocation) return null;
  return {
    ...location,
    page: wordLocation.page,
    rect: translateRect(location.rect, wordRect, wordLocation.rect),
    needsReview: wordLocation.needsReview || measureGap(location.rect, wordRect) > MAX_ATTACHMENT_GAP,
  };
}

function relocateAnchor(alignment: Alignment, location: AnchorLocation): AnchorLocation | null {
  const words = findSelectedWords(alignment.oldText, location);
  const tokens = words && getTokenRange(alignment.oldText, words);
  const relocated =
    tokens && tokens.end > tokens.start
      ? relocateOnWords(alignment, location, tokens)
      : relocateBesideWord(alignment, location);
  if (relocated) return relocated;
  return location.page <= alignment.newText.pageCount ? { ...location, needsReview: true } : null;
}

/**
 * Returns the locations in the new draft of the anchors at `locations` in the old one.
 * - An anchor whose words are found moves to them.
 * - Otherwise it gets `needsReview`, and stays with the rest of its page's text, or else on its page number.
 * - If that page does not exist either, it is orphaned and left out.
 */
export async function relocateAnchors(
  {
    locations,
    oldPages,
    newPages,
  }: { locations: AnchorLocation[]; oldPages: PageWord[][]; newPages: PageWord[][] },
  checkpoint: Checkpoint,
): Promise<AnchorLocation[]> {
  const vocabulary = new Vocabulary();
  const oldText = await readScriptText(oldPages, vocabulary, checkpoint);
  const newText = await readScriptText(newPages, vocabulary, checkpoint);
  const runs = await findMatchingRuns(oldText.tokens, newText.tokens, checkpoint);
  const alignment = new Alignment(oldText, newText, runs);

  const newLocations: AnchorLocation[] = [];
  for (const location of locations) {
    const newLocation = relocateAnchor(alignment, location);
    if (newLocation) newLocations.push(newLocation);
    await checkpoint();
  }
  return newLocations;
}
