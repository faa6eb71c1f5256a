import type { PageWord } from '../pdfPages';
import { selectWords, type PageSelection } from './wordSelection';

/** The text of one page, as `findPhrase` compares it. */
interface SearchablePage {
  words: PageWord[];
  /** The normalised words, each followed by a space. */
  text: string;
  /** The index in `text` at which each word starts. */
  wordOffsets: number[];
}

const IGNORED_CHARACTERS = /[^\p{L}\p{N} ]/gu;
const NON_ASCII_CHARACTER = /[^ -~]/;
const WORD_SEPARATORS = /[\s\-–—]+/g;

/** Drops case, accents and punctuation, so that "dont" finds "Don’t". */
export function normalizeSearchText(text: string): string {
  const decomposedText = NON_ASCII_CHARACTER.test(text) ? text.normalize('NFKD') : text;
  return decomposedText.toLowerCase().replace(WORD_SEPARATORS, ' ').replace(IGNORED_CHARACTERS, '').trim();
}

export function buildSearchIndex(pages: readonly PageWord[][]): SearchablePage[] {
  return pages.map((words) => {
    let text = '';
    const wordOffsets = words.map((word) => {
      const offset = text.length;
      const normalizedWord = normalizeSearchText(word.text);
      if (normalizedWord !== '') text += `${normalizedWord} `;
      return offset;
    });
    return { words, text, wordOffsets };
  });
}

function findWordAtOffset({ wordOffsets }: SearchablePage, textOffset: number): number {
  const nextIndex = wordOffsets.findIndex((offset) => offset > textOffset);
  return (nextIndex === -1 ? wordOffsets.length : nextIndex) - 1;
}

/** Returns the first `maxCount` occurrences of `phrase`, which may run over lines but not over pages. */
export function findPhrase(
  index: readonly SearchablePage[],
  phrase: string,
  maxCount: number,
): PageSelection[] {
  const query = normalizeSearchText(phrase).replace(/ +/g, ' ');
  if (query === '') return [];
  const matches: PageSelection[] = [];
  for (const [pageIndex, page] of index.entries()) {
    let offset = page.text.indexOf(query);
    while (offset !== -1) {
      if (matches.length === maxCount) return matches;
      const lastIndex = findWordAtOffset(page, offset + query.length - 1);
      matches.push(selectWords(pageIndex + 1, page.words, findWordAtOffset(page, offset), lastIndex));
      offset = page.text.indexOf(query, page.wordOffsets[lastIndex + 1] ?? page.text.length);
    }
  }
  return matches;
}
