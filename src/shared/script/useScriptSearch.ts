import { useDeferredValue, useMemo } from 'react';
import { findPageByLabel } from '../../domain/anchors/pageLabels';
import { buildSearchIndex, findPhrase, normalizeSearchText } from '../../domain/anchors/scriptSearch';
import {
  getWordRangeContext,
  type PageSelection,
  type QuoteContext,
} from '../../domain/anchors/wordSelection';
import type { PlacedCue } from '../../domain/cues/callingOrder';
import { findCuesByNumber } from '../../domain/cues/cueSearch';
import type { PlacedNote, ScriptAnnotations } from '../../domain/cues/scriptAnnotations';
import { useAllWords } from '../pdf/usePdfQueries';
import type { OpenScript } from './openScript';

export const MAX_PHRASE_MATCH_COUNT = 100;
/** Shorter text would match nearly every line. */
const MIN_PHRASE_LENGTH = 2;
const CONTEXT_WORD_COUNT = 4;

export type SearchResult =
  | { kind: 'page'; page: number }
  | { kind: 'cue'; cue: PlacedCue }
  | { kind: 'note'; note: PlacedNote }
  | { kind: 'phrase'; selection: PageSelection; context: QuoteContext };

type TextStatus = 'loading' | 'failed' | 'empty' | 'ready';

/** Pages and cues are found at once. Words follow when the script's text has been read. */
export function useScriptSearch(
  { path, scriptFile }: Pick<OpenScript, 'path' | 'scriptFile'>,
  annotations: ScriptAnnotations,
  typedQuery: string,
): { results: SearchResult[]; textStatus: TextStatus } {
  const query = useDeferredValue(typedQuery);
  const { data: pageWords, isError } = useAllWords(path, scriptFile.pageCount);
  const index = useMemo(() => buildSearchIndex(pageWords ?? []), [pageWords]);

  const results = useMemo((): SearchResult[] => {
    const phrase = normalizeSearchText(query);
    const isPhrase = phrase.length >= MIN_PHRASE_LENGTH;
    const hasPhrase = ({ text }: { text: string }): boolean =>
      isPhrase && normalizeSearchText(text).includes(phrase);
    const page = findPageByLabel(scriptFile, query.replace(/^\s*(?:page|p\.?)\s*(?=\d)|^\s*page\s+/i, ''));
    const cues = new Set([
      ...findCuesByNumber(annotations.cues, query),
      ...annotations.cues.filter(hasPhrase),
    ]);
    const notes = Object.values(annotations.pages).flatMap((pageAnnotations) =>
      pageAnnotations.notes.filter(hasPhrase),
    );
    const selections = isPhrase ? findPhrase(index, query, MAX_PHRASE_MATCH_COUNT) : [];
    return [
      ...(page === null ? [] : [{ kind: 'page' as const, page }]),
      ...[...cues].map((cue) => ({ kind: 'cue' as const, cue })),
      ...notes.map((note) => ({ kind: 'note' as const, note })),
      ...selections.map((selection) => ({
        kind: 'phrase' as const,
        selection,
        context: getWordRangeContext(
          index[selection.page - 1]!.words,
          ...selection.wordRange!,
          CONTEXT_WORD_COUNT,
        ),
      })),
    ];
  }, [query, scriptFile, annotations, index]);

  if (!pageWords) return { results, textStatus: isError ? 'failed' : 'loading' };
  return { results, textStatus: pageWords.some((words) => words.length > 0) ? 'ready' : 'empty' };
}
