import { diffArrays } from 'diff';
import type { IndexRange } from './scriptText';
import type { Checkpoint } from '../../timeSlices';

// A diff of two whole scripts takes minutes without a JIT, and cannot follow a moved scene. So long
// runs are found first, from phrases that occur once in each draft, and only the gaps between them
// are diffed.

/** Tokens that are equal in both drafts, extended as far as they stay equal. */
export interface Run {
  oldStart: number;
  newStart: number;
  length: number;
}

const PHRASE_LENGTH = 5;
/** A shorter run can be a coincidence, so it counts only between the right neighbours. */
const LONG_RUN_LENGTH = 10;
/** Bounds the time of one diff, as the product of the two gaps' lengths. */
const MAX_DIFF_COST = 100_000;
/** A gap is a rewrite, and its matches are coincidences, if less than this share of its shorter side matches. */
const MIN_GAP_SIMILARITY = 0.5;
const TOKENS_PER_CHECKPOINT = 2048;
const REPEATED = -1;

/** Maps the hash of each phrase to its start, or to REPEATED. */
async function indexPhrases(tokens: number[], checkpoint: Checkpoint): Promise<Map<number, number>> {
  const starts = new Map<number, number>();
  for (let start = 0; start + PHRASE_LENGTH <= tokens.length; start++) {
    let hash = 0;
    for (let index = start; index < start + PHRASE_LENGTH; index++)
      hash = (hash * 65_599 + tokens[index]!) | 0;
    starts.set(hash, starts.has(hash) ? REPEATED : start);
    if (start % TOKENS_PER_CHECKPOINT === 0) await checkpoint();
  }
  return starts;
}

function extendRun(oldTokens: number[], newTokens: number[], oldIndex: number, newIndex: number): Run {
  const shift = newIndex - oldIndex;
  let start = oldIndex;
  let end = oldIndex;
  while (start > 0 && oldTokens[start - 1] === newTokens[start - 1 + shift]) start--;
  while (end < oldTokens.length && oldTokens[end] === newTokens[end + shift]) end++;
  return { oldStart: start, newStart: start + shift, length: end - start };
}

async function findLongRuns(
  oldTokens: number[],
  newTokens: number[],
  checkpoint: Checkpoint,
): Promise<Run[]> {
  const oldStarts = await indexPhrases(oldTokens, checkpoint);
  const newStarts = await indexPhrases(newTokens, checkpoint);
  const runs: Run[] = [];
  // A Map iterates in insertion order, so the unique phrases come in script order.
  for (const [hash, oldStart] of oldStarts) {
    if (oldStart % TOKENS_PER_CHECKPOINT === 0) await checkpoint();
    const lastRun = runs[runs.length - 1];
    if (oldStart === REPEATED || (lastRun && oldStart + PHRASE_LENGTH <= lastRun.oldStart + lastRun.length))
      continue;
    const newStart = newStarts.get(hash) ?? REPEATED;
    if (newStart === REPEATED) continue;
    const run = extendRun(oldTokens, newTokens, oldStart, newStart);
    if (run.length >= LONG_RUN_LENGTH) runs.push(run);
  }
  return runs;
}

/** Returns the unmatched range before each run, and after it, in one draft. Neighbours share a range object. */
function findGaps(
  runs: Run[],
  side: 'oldStart' | 'newStart',
  tokenCount: number,
): Map<Run, { before: IndexRange; after: IndexRange }> {
  const gaps = new Map<Run, { before: IndexRange; after: IndexRange }>();
  let before = { start: 0, end: tokenCount };
  for (const run of [...runs].sort((a, b) => a[side] - b[side])) {
    before.end = run[side];
    const after = { start: Math.max(before.start, run[side] + run.length), end: tokenCount };
    gaps.set(run, { before, after });
    before = after;
  }
  return gaps;
}

/** Pairs the ranges of the two drafts that follow, or precede, the same long run. */
function pairGaps(runs: Run[], oldCount: number, newCount: number): [IndexRange, IndexRange][] {
  const wholeDrafts: [IndexRange, IndexRange] = [
    { start: 0, end: oldCount },
    { start: 0, end: newCount },
  ];
  if (runs.length === 0) return [wholeDrafts];
  const oldGaps = findGaps(runs, 'oldStart', oldCount);
  const newGaps = findGaps(runs, 'newStart', newCount);
  const pairs = new Map<string, [IndexRange, IndexRange]>();
  for (const run of runs) {
    for (const side of ['before', 'after'] as const) {
      const [oldGap, newGap] = [oldGaps.get(run)![side], newGaps.get(run)![side]];
      pairs.set(`${oldGap.start}:${newGap.start}`, [oldGap, newGap]);
    }
  }
  return [...pairs.values()];
}

export function countOccurrences(phrase: number[], tokens: number[]): number {
  return tokens.filter((_token, start) => phrase.every((token, offset) => tokens[start + offset] === token))
    .length;
}

/** Returns the start, in each gap, of every common phrase that occurs only once in both. */
function diffGap(oldGap: number[], newGap: number[]): [oldIndex: number, newIndex: number][] {
  if (oldGap.length * newGap.length > MAX_DIFF_COST) return [];
  const starts: [number, number][] = [];
  let oldIndex = 0;
  let newIndex = 0;
  let commonCount = 0;
  for (const { added, removed, value } of diffArrays(oldGap, newGap)) {
    if (!added && !removed) {
      commonCount += value.length;
      const isUnique = countOccurrences(value, oldGap) === 1 && countOccurrences(value, newGap) === 1;
      if (isUnique) starts.push([oldIndex, newIndex]);
    }
    if (!added) oldIndex += value.length;
    if (!removed) newIndex += value.length;
  }
  return commonCount >= MIN_GAP_SIMILARITY * Math.min(oldGap.length, newGap.length) ? starts : [];
}

/** Runs overlap where a passage could be either of two copies, such as a "Yes." on each side of a cut. */
export async function findMatchingRuns(
  oldTokens: number[],
  newTokens: number[],
  checkpoint: Checkpoint,
): Promise<Run[]> {
  const runs = await findLongRuns(oldTokens, newTokens, checkpoint);
  for (const [oldGap, newGap] of pairGaps(runs, oldTokens.length, newTokens.length)) {
    const starts = diffGap(
      oldTokens.slice(oldGap.start, oldGap.end),
      newTokens.slice(newGap.start, newGap.end),
    );
    for (const [oldIndex, newIndex] of starts) {
      runs.push(extendRun(oldTokens, newTokens, oldGap.start + oldIndex, newGap.start + newIndex));
    }
    await checkpoint();
  }
  return [...new Map(runs.map((run) => [`${run.oldStart}:${run.newStart}`, run])).values()];
}
