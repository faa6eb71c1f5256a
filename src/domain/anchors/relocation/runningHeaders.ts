import { groupBy } from '../../collections';
import type { PageWord } from '../../pdfPages';
import type { Checkpoint } from '../../timeSlices';

/** A header or footer is among this many lines at the top or bottom of its page. */
const EDGE_LINE_COUNT = 2;
const MIN_REPEAT_COUNT = 3;
/** Lines within one of this many bands of the page's height count as being at the same height. */
const BAND_COUNT = 50;

const PAGE_NUMBER = /\d+[a-z]?\b|^(?=[ivx])x{0,3}(ix|iv|v?i{0,3})$/g;

interface Line {
  words: PageWord[];
  /** The line's text with its numbers masked. */
  pattern: string;
  /** The pattern and height of a line at the page's edge, and null for any other. */
  edgeKey: string | null;
}

function listLines(pageWords: PageWord[]): Line[] {
  const lines = [...groupBy(pageWords, (word) => word.lineIndex).values()];
  const tops = [...new Set(lines.map((words) => words[0]!.rect[1]))].sort((a, b) => a - b);
  const edgeTops = [...tops.slice(0, EDGE_LINE_COUNT), ...tops.slice(-EDGE_LINE_COUNT)];
  return lines.map((words) => {
    const top = words[0]!.rect[1];
    const text = words.map((word) => word.text).join(' ');
    const pattern = text.toLowerCase().replace(PAGE_NUMBER, '#');
    return {
      words,
      pattern,
      edgeKey: edgeTops.includes(top) ? `${Math.round(top * BAND_COUNT)}:${pattern}` : null,
    };
  });
}

function incrementCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

/**
 * Returns each page's words without running headers, footers and page numbers. A character's name
 * also tops many pages, and is told from a header by being more common further down.
 */
export async function removeRunningHeaders(
  pages: PageWord[][],
  checkpoint: Checkpoint,
): Promise<PageWord[][]> {
  const edgeCounts = new Map<string, number>();
  const bodyCounts = new Map<string, number>();
  const pageLines: Line[][] = [];
  for (const pageWords of pages) {
    const lines = listLines(pageWords);
    for (const { pattern, edgeKey } of lines) {
      if (edgeKey === null) incrementCount(bodyCounts, pattern);
      else incrementCount(edgeCounts, edgeKey);
    }
    pageLines.push(lines);
    await checkpoint();
  }

  function isRunningHeader({ pattern, edgeKey }: Line): boolean {
    if (edgeKey === null) return false;
    const edgeCount = edgeCounts.get(edgeKey)!;
    return pattern === '#' || (edgeCount >= MIN_REPEAT_COUNT && edgeCount > (bodyCounts.get(pattern) ?? 0));
  }
  return pageLines.map((lines) => lines.flatMap((line) => (isRunningHeader(line) ? [] : line.words)));
}
