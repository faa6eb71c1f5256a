import { replaceEqualDeep, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { readPageAnnotations } from '../../database/repositories/pageAnnotations';
import { filterPages, markDuplicatePages, type AnnotationsByPage } from '../../domain/cues/scriptAnnotations';
import type { ScriptFile } from '../../domain/entities';
import { isPageInRange, type PageRange } from '../../domain/pdfPages';
import { getLocalQueryOptions, useLocalQuery, type LocalQuery } from '../hooks/useLocalQuery';
import { useStore } from '../hooks/useSession';
import { getDraftQuery, useDuplicateCueKeys, type ProductionDraft } from './draftQueries';
import type { OpenScript } from './openScript';

/** The current page's block and one block on each side are read. */
const BLOCK_PAGE_COUNT = 6;

interface NearbyAnnotations {
  /** Pages that were read earlier stay as they were, so that rows above the view keep their height. */
  pages: AnnotationsByPage;
  isLoaded: boolean;
  duplicateKeys: string[];
}

function getNearbyRange(page: number): PageRange {
  const blockStart = page - ((page - 1) % BLOCK_PAGE_COUNT);
  return [blockStart - BLOCK_PAGE_COUNT, blockStart + 2 * BLOCK_PAGE_COUNT - 1];
}

function getNearbyQuery(script: ProductionDraft, page: number): LocalQuery<AnnotationsByPage> {
  const range = getNearbyRange(page);
  return getDraftQuery(script, ['pages', range], (store, draft) => readPageAnnotations(store, draft, range));
}

/** Reads the pages that a screen opens on while their PDF is measured, so that they render once, with their flags. */
export function useAnnotationPrefetch(
  productionId: string,
  scriptFile: ScriptFile | undefined,
  scriptOffset: number | undefined,
): void {
  const store = useStore();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!scriptFile || scriptOffset === undefined) return;
    const query = getNearbyQuery({ productionId, scriptFile }, Math.floor(scriptOffset));
    void queryClient.prefetchQuery(getLocalQueryOptions(store, query));
  }, [store, queryClient, productionId, scriptFile, scriptOffset]);
}

/** The cues, standbys, notes and chart links of the pages around `currentPage`. An unchanged page keeps its identity. */
export function useNearbyAnnotations(script: OpenScript, currentPage: number): NearbyAnnotations {
  const range = getNearbyRange(currentPage);
  const readPages = useLocalQuery(getNearbyQuery(script, currentPage));
  const [merged, setMerged] = useState<{
    pages: AnnotationsByPage;
    readPages?: AnnotationsByPage;
    duplicateKeys?: string[];
  }>({ pages: {} });
  const isLoaded = merged.readPages !== undefined;
  const duplicateKeys = useDuplicateCueKeys(script.productionId, isLoaded);

  if (readPages && (readPages !== merged.readPages || duplicateKeys !== merged.duplicateKeys)) {
    const pages = {
      ...filterPages(merged.pages, (page) => !isPageInRange(page, range)),
      ...markDuplicatePages(readPages, duplicateKeys),
    };
    setMerged({ pages: replaceEqualDeep(merged.pages, pages), readPages, duplicateKeys });
  }
  return { pages: merged.pages, isLoaded, duplicateKeys };
}
