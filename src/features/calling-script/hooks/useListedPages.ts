import { useMemo, useState } from 'react';
import { findCuePageRange, readPageAnnotations } from '../../../database/repositories/pageAnnotations';
import { markDuplicatePages, type AnnotationsByPage } from '../../../domain/cues/scriptAnnotations';
import { LIMITS } from '../../../domain/limits';
import { isPageInRange } from '../../../domain/pdfPages';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { getDraftQuery } from '../../../shared/script/draftQueries';
import type { OpenScript } from '../../../shared/script/openScript';

/** In pages that have a call. */
const INITIAL_RADIUS = 12;

export interface ListedPages {
  pages: AnnotationsByPage;
  /** The page that the list was read around. It changes when the script leaves the listed pages. */
  centerPage: number;
  /** Each is set while the script has pages beyond that end of the list. */
  listEarlierPages?: () => void;
  listLaterPages?: () => void;
}

interface ListedPagesOptions {
  currentPage: number;
  /** Lists the whole script, since the cues of one type can be far apart. */
  isFiltered: boolean;
  duplicateKeys: string[];
}

/** The part of the script that the calling list holds. Undefined until the first read ends. */
export function useListedPages(
  script: OpenScript,
  { currentPage, isFiltered, duplicateKeys }: ListedPagesOptions,
): ListedPages | undefined {
  const [request, setRequest] = useState({
    centerPage: currentPage,
    radius: isFiltered ? LIMITS.scriptPageCount : INITIAL_RADIUS,
  });
  const result = useLocalQuery({
    ...getDraftQuery(script, ['listedPages', request], async (store, draft) => {
      const range = await findCuePageRange(store, draft, request.centerPage, request.radius);
      return { ...request, range, pages: await readPageAnnotations(store, draft, range) };
    }),
    keepsPreviousData: true,
  });
  const readPages = result?.pages;
  const pages = useMemo(
    () => readPages && markDuplicatePages(readPages, duplicateKeys),
    [readPages, duplicateKeys],
  );
  if (!result || !pages) return undefined;

  const { centerPage, radius, range } = result;
  if (centerPage === request.centerPage && !isPageInRange(currentPage, range))
    setRequest({ centerPage: currentPage, radius: INITIAL_RADIUS });

  function listMorePages(): void {
    if (centerPage === request.centerPage) setRequest({ centerPage, radius: 2 * radius });
  }

  return {
    pages,
    centerPage,
    listEarlierPages: range[0] > 1 ? listMorePages : undefined,
    listLaterPages: range[1] < script.scriptFile.pageCount ? listMorePages : undefined,
  };
}
