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
import type { PlacedNote } from '../../domain/cues/scriptAnnotations';
import { useAllWords } from '../pdf/usePdfQueries';
import type { OpenScript } from './openScript';
import { useScriptAnnotations } from './useScriptAnnotations';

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

/** Pages are found at once. Cues, notes and words follow as they are read. */
export function useScriptSearch(
  { productionId, path, scriptFile }: Pick<OpenScript, 'productionId' | 'path' | 'scriptFile'>,
  typedQuery: string,
): { results: SearchResult[]; textStatus: TextStatus } {
  const query = useDeferredValue(typedQuery);
  const annotations = useScriptAnnotations(productionId, scriptFile.id);
  const { data: pageWords, isError } = useAllWords(path, scriptFile.pageCount);
  const index = useMemo(() => buildSearchIndex(pageWords ?? []), [pageWords]);

  const results = useMemo((): SearchResult[] => {
    const phrase = normalizeSearchText(query);
    const isPhrase = phrase.length >= MIN_PHRASE_LENGTH;
    const hasPhrase = ({ text }: { text: string }): boolean =>
      isPhrase && normalizeSearchText(text).includes(phrase);
    const page = findPageByLabel(scriptFile, query.replace(/^\s*(?:page|p\.?)\s*(?=\d)|^\s*page\s+/i, ''));
    const { cues: placedCues = [], pages = {} } = annotations ?? {};
    const cues = new Set([...findCuesByNumber(placedCues, query), ...placedCues.filter(hasPhrase)]);
    const notes = Object.values(pages).flatMap((pageAnnotations) => pageAnnotations.notes.filter(hasPhrase));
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

  if (!pageWords || !annotations) return { results, textStatus: isError ? 'failed' : 'loading' };
  return { results, textStatus: pageWords.some((words) => words.length > 0) ? 'ready' : 'empty' };
}
