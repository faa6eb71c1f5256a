import type { SeededRandom } from '../../../../../dev/testing/SeededRandom';
import { groupBy } from '../../../collections';
import type { AnchorPosition } from '../../../entities';
import type { AnchorLocation } from '../../anchorLocations';
import { selectWords } from '../../wordSelection';
import { relocateAnchors } from '../relocateAnchors';
import { chooseSourceLocations } from '../sourceLocations';
import type { PlayWord, Speech, TypesetPlay } from './seededPlay';

export interface Draft extends TypesetPlay {
  play: Speech[];
}

export interface RelocationResult {
  /** Of the anchors whose words survive, the fraction that moved to them without review. */
  movedFraction: number;
  /** The quotes of the anchors that rest on other words without a mark. */
  silentErrors: string[];
}

/** One to five words of a speech, so that a short line is as likely as a long speech. */
export function pickAnchorWords(random: SeededRandom, play: Speech[], anchorCount: number): PlayWord[][] {
  return Array.from({ length: anchorCount }, () => {
    const { words } = random.pickItem(play);
    const start = random.getInteger(0, words.length - 1);
    return words.slice(start, start + random.pickItem([1, 1, 2, 3, 5]));
  });
}

/** Returns null unless the draft has all of `playWords`, still consecutive. */
function locateWords({ play, parts }: Draft, playWords: PlayWord[], anchorId: string): AnchorLocation | null {
  const speechWords = play.find(({ words }) => words.includes(playWords[0]!))?.words ?? [];
  const start = speechWords.indexOf(playWords[0]!);
  if (!playWords.every((word, offset) => speechWords[start + offset] === word)) return null;
  const wordParts = playWords.flatMap((word) => parts.get(word)!);
  const { page } = wordParts[0]!;
  const words = wordParts.filter((part) => part.page === page).map((part) => part.word);
  const { rect } = selectWords(page, words, 0, words.length - 1);
  return {
    anchorId,
    page,
    rect,
    quoteText: wordParts.map((part) => part.word.text).join(' '),
    needsReview: false,
  };
}

/** Anchors `anchorWords` in the first draft, replaces it with each later one, and reviews nothing in between. */
export async function measureRelocation(
  drafts: Draft[],
  anchorWords: PlayWord[][],
): Promise<RelocationResult[]> {
  const toPosition = (location: AnchorLocation, draftIndex: number): AnchorPosition => ({
    ...location,
    id: `${location.anchorId}:${draftIndex}`,
    scriptFileId: String(draftIndex),
  });
  const positions = anchorWords.map((words, index) =>
    toPosition(locateWords(drafts[0]!, words, String(index))!, 0),
  );
  const results: RelocationResult[] = [];

  for (let draftIndex = 1; draftIndex < drafts.length; draftIndex++) {
    const draft = drafts[draftIndex]!;
    const earlierIds = drafts.slice(0, draftIndex).map((_draft, index) => String(index));
    const sources = chooseSourceLocations(positions, earlierIds.reverse()).values();
    const locations: AnchorLocation[] = [];
    for (const [scriptFileId, draftSources] of groupBy(sources, (source) => source.scriptFileId)) {
      const input = {
        locations: draftSources.map((source) => source.location),
        oldPages: drafts[Number(scriptFileId)]!.pages,
        newPages: draft.pages,
      };
      locations.push(...(await relocateAnchors(input, async () => {})));
    }
    positions.push(...locations.map((location) => toPosition(location, draftIndex)));

    const expectedLocations = anchorWords.map((words, index) => locateWords(draft, words, String(index)));
    const unmarked = locations.filter((location) => !location.needsReview);
    const errors = unmarked.filter(({ anchorId, page, rect }) => {
      const expected = expectedLocations[Number(anchorId)];
      return expected?.page !== page || String(expected.rect) !== String(rect);
    });
    results.push({
      movedFraction: (unmarked.length - errors.length) / expectedLocations.filter(Boolean).length,
      silentErrors: errors.map((location) => location.quoteText),
    });
  }
  return results;
}
