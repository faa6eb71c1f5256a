import type { PageWord } from '../../pdfPages';
import { removeRunningHeaders } from './runningHeaders';
import type { Checkpoint } from '../../timeSlices';

/** `end` is exclusive. */
export interface IndexRange {
  start: number;
  end: number;
}

/**
 * A draft as one sequence of tokens, which is the same however the text is laid out. A token is a word
 * without case or punctuation. A dash splits a word into two tokens, and a hyphen at the end of a line
 * joins two words into one.
 */
export interface ScriptText {
  pageCount: number;
  words: PageWord[];
  /** By word index: its 1-based page. */
  wordPages: number[];
  /** By 0-based page: the indexes of its words. */
  pageWordRanges: IndexRange[];
  /** By word index: the indexes of its tokens. */
  wordTokenRanges: IndexRange[];
  /** Equal tokens have equal ids in all drafts read with one `Vocabulary`. */
  tokens: number[];
  /** By token index: the indexes of its words. */
  tokenWordRanges: IndexRange[];
  /** The indexes of the tokens that start a sentence, and the token count. */
  sentenceBoundaries: Set<number>;
}

const DASH = /[\u2013\u2014\u2015\u2026]|--|\.\.\./;
const PUNCTUATION = /[!-/:-@[-`{-\u00bf\u2000-\u206f\u3000-\u303f]/g;
const SENTENCE_END = /[.!?\u2026\])]["'\u2019\u201d\u00bb]?$/;
const TRAILING_HYPHEN = /[^-][-\u00ad\u2010]$/;

interface ParsedWord {
  tokens: number[];
  endsSentence: boolean;
  endsWithHyphen: boolean;
}

/** Numbers the tokens of the drafts being compared. It parses each distinct word once. */
export class Vocabulary {
  private readonly tokenIds = new Map<string, number>();
  private readonly parsedWords = new Map<string, ParsedWord>();

  parseWord(text: string): ParsedWord {
    let word = this.parsedWords.get(text);
    if (!word) {
      const parts = text.toLowerCase().split(DASH);
      const tokenTexts = parts.map((part) => part.replace(PUNCTUATION, '')).filter(Boolean);
      word = {
        tokens: tokenTexts.map((tokenText) => this.getTokenId(tokenText)),
        endsSentence: SENTENCE_END.test(text),
        endsWithHyphen: TRAILING_HYPHEN.test(text),
      };
      this.parsedWords.set(text, word);
    }
    return word;
  }

  private getTokenId(tokenText: string): number {
    if (!this.tokenIds.has(tokenText)) this.tokenIds.set(tokenText, this.tokenIds.size);
    return this.tokenIds.get(tokenText)!;
  }
}

/** Appends the tokens of the word at `wordIndex`, and returns the number of words consumed. */
function appendTokens(text: ScriptText, wordIndex: number, vocabulary: Vocabulary): number {
  const word = text.words[wordIndex]!;
  const nextWord = text.words[wordIndex + 1];
  let parsedWord = vocabulary.parseWord(word.text);
  const isJoined =
    parsedWord.endsWithHyphen && nextWord !== undefined && nextWord.lineIndex !== word.lineIndex;
  if (isJoined) parsedWord = vocabulary.parseWord(word.text + nextWord.text);

  const wordRange = { start: wordIndex, end: wordIndex + (isJoined ? 2 : 1) };
  const tokenRange = { start: text.tokens.length, end: text.tokens.length + parsedWord.tokens.length };
  for (const token of parsedWord.tokens) {
    text.tokens.push(token);
    text.tokenWordRanges.push(wordRange);
  }
  text.wordTokenRanges.push(tokenRange);
  if (isJoined) text.wordTokenRanges.push(tokenRange);
  if (parsedWord.endsSentence) text.sentenceBoundaries.add(tokenRange.end);
  return wordRange.end - wordRange.start;
}

export async function readScriptText(
  pages: PageWord[][],
  vocabulary: Vocabulary,
  checkpoint: Checkpoint,
): Promise<ScriptText> {
  const text: ScriptText = {
    pageCount: pages.length,
    words: [],
    wordPages: [],
    pageWordRanges: [],
    wordTokenRanges: [],
    tokens: [],
    tokenWordRanges: [],
    sentenceBoundaries: new Set([0]),
  };
  for (const pageWords of await removeRunningHeaders(pages, checkpoint)) {
    const page = text.pageWordRanges.push({
      start: text.words.length,
      end: text.words.length + pageWords.length,
    });
    for (const word of pageWords) {
      text.words.push(word);
      text.wordPages.push(page);
    }
    await checkpoint();
  }
  let wordIndex = 0;
  for (const { end } of text.pageWordRanges) {
    while (wordIndex < end) wordIndex += appendTokens(text, wordIndex, vocabulary);
    await checkpoint();
  }
  text.sentenceBoundaries.add(text.tokens.length);
  return text;
}
