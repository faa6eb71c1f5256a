import { countOccurrences, type Run } from './matchingRuns';
import type { IndexRange, ScriptText } from './scriptText';

/** A token that occurs at most this often in the script identifies its position by itself. */
const MAX_RARE_TOKEN_COUNT = 5;
/** Up to this many common tokens can match by chance. */
const MAX_COINCIDENTAL_MATCH_LENGTH = 3;
/** How far from a phrase, in tokens, a copy of it is looked for. */
const COPY_DISTANCE = 12;
/** Text without punctuation has no sentences, so at most this many tokens on each side count as one. */
const MAX_SENTENCE_RADIUS = 20;

/** Counts the runs that cover each token of one draft. */
function countCoverage(runs: Run[], side: 'oldStart' | 'newStart', tokenCount: number): Uint16Array {
  const counts = new Uint16Array(tokenCount);
  for (const run of runs) {
    const end = run[side] + run.length;
    for (let index = run[side]; index < end; index++) counts[index]!++;
  }
  return counts;
}

function clipToRun({ start, end }: IndexRange, run: Run): IndexRange {
  return { start: Math.max(start, run.oldStart), end: Math.min(end, run.oldStart + run.length) };
}

/** Maps token indexes of an old draft to those of a new one. */
export class Alignment {
  private readonly runByOldToken: (Run | undefined)[];
  private readonly oldCoverage: Uint16Array;
  private readonly newCoverage: Uint16Array;
  /** By token id, in the old draft. */
  private readonly tokenCounts: number[] = [];

  constructor(
    readonly oldText: ScriptText,
    readonly newText: ScriptText,
    runs: Run[],
  ) {
    this.runByOldToken = new Array<Run | undefined>(oldText.tokens.length);
    for (const run of [...runs].sort((a, b) => a.length - b.length)) {
      this.runByOldToken.fill(run, run.oldStart, run.oldStart + run.length);
    }
    this.oldCoverage = countCoverage(runs, 'oldStart', oldText.tokens.length);
    this.newCoverage = countCoverage(runs, 'newStart', newText.tokens.length);
    for (const token of oldText.tokens) this.tokenCounts[token] = (this.tokenCounts[token] ?? 0) + 1;
  }

  /** Returns the same tokens in the new draft, or null if they changed or could be either of two copies. */
  findRange(range: IndexRange): IndexRange | null {
    const run = this.runByOldToken[range.start];
    if (!run || range.end > run.oldStart + run.length) return null;
    if (this.isSharedWithOtherRun(range, run) || this.hasCopyBesideRun(range, run)) return null;
    const shift = run.newStart - run.oldStart;
    return this.isBeyondChance(range, run) ? { start: range.start + shift, end: range.end + shift } : null;
  }

  /**
   * Returns the new draft's token that best stands for `oldIndex`, counted from the nearest matched
   * token within `bounds`. Returns null if nothing within `bounds` matches.
   */
  estimateIndex(oldIndex: number, bounds: IndexRange): number | null {
    for (let distance = 0; distance < bounds.end - bounds.start; distance++) {
      for (const direction of [1, -1]) {
        const matchedIndex = oldIndex - direction * distance;
        const run =
          matchedIndex >= bounds.start && matchedIndex < bounds.end && this.runByOldToken[matchedIndex];
        if (run)
          return this.advanceIntoRewrite(matchedIndex + run.newStart - run.oldStart, direction, distance);
      }
    }
    return null;
  }

  /** Moves up to `distance` tokens through new text, and stops before text that the old draft has too. */
  private advanceIntoRewrite(newIndex: number, direction: number, distance: number): number {
    let stepCount = 0;
    while (stepCount < distance && this.newCoverage[newIndex + direction * (stepCount + 1)] === 0)
      stepCount++;
    return newIndex + direction * stepCount;
  }

  /** One token that belongs to `run` alone ties the whole range to it. */
  private isSharedWithOtherRun({ start, end }: IndexRange, run: Run): boolean {
    const shift = run.newStart - run.oldStart;
    for (let index = start; index < end; index++) {
      if (this.oldCoverage[index] === 1 && this.newCoverage[index + shift] === 1) return false;
    }
    return true;
  }

  /** Where an edit falls between two copies of a line, the run may have continued into the wrong one. */
  private hasCopyBesideRun({ start, end }: IndexRange, run: Run): boolean {
    const phraseRange = clipToRun(this.getSentenceRange({ start, end }), run);
    const phrase = this.oldText.tokens.slice(phraseRange.start, phraseRange.end);
    const reachBefore = COPY_DISTANCE - (start - run.oldStart);
    const reachAfter = COPY_DISTANCE - (run.oldStart + run.length - end);
    const hasCopy = ({ tokens }: ScriptText, runStart: number): boolean => {
      const runEnd = runStart + run.length;
      const tokensBefore = tokens.slice(Math.max(0, runStart - reachBefore), runStart);
      const tokensAfter = tokens.slice(runEnd, Math.max(runEnd, runEnd + reachAfter));
      return countOccurrences(phrase, tokensBefore) + countOccurrences(phrase, tokensAfter) > 0;
    };
    return hasCopy(this.oldText, run.oldStart) || hasCopy(this.newText, run.newStart);
  }

  /** Near the end of a run, words can match by chance, as the "JACK I" of two different speeches does. */
  private isBeyondChance({ start, end }: IndexRange, run: Run): boolean {
    const sentence = this.getSentenceRange({ start, end });
    const matched = clipToRun(sentence, run);
    const matchedLength = matched.end - matched.start;
    // The tokens from the range to the nearer end of the run.
    const depth = Math.min(end - run.oldStart, run.oldStart + run.length - start);
    return (
      matchedLength === sentence.end - sentence.start ||
      Math.max(matchedLength, depth) > MAX_COINCIDENTAL_MATCH_LENGTH ||
      this.oldText.tokens.slice(start, end).some((token) => this.tokenCounts[token]! <= MAX_RARE_TOKEN_COUNT)
    );
  }

  /** Widens a range of the old draft to whole sentences. */
  private getSentenceRange(range: IndexRange): IndexRange {
    const { sentenceBoundaries } = this.oldText;
    let { start, end } = range;
    while (!sentenceBoundaries.has(start) && range.start - start < MAX_SENTENCE_RADIUS) start--;
    while (!sentenceBoundaries.has(end) && end - range.end < MAX_SENTENCE_RADIUS) end++;
    return { start, end };
  }
}
