import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getScriptCrop,
  listSamplePages,
  WHOLE_PAGE_CROP,
  type PageCrop,
} from '../../domain/anchors/pageCrop';
import { usePdfClient } from '../pdf/usePdfClient';

/** The crop that removes a script's white side margins. A null `path` disables the query. */
export function useScriptCrop(path: string | null, pageCount: number): UseQueryResult<PageCrop> {
  const pdf = usePdfClient();
  return useQuery({
    queryKey: ['pdf', path, 'scriptCrop'],
    queryFn:
      path === null
        ? skipToken
        : () =>
            Promise.all(listSamplePages(pageCount).map((page) => pdf.getContentBounds(path, page))).then(
              getScriptCrop,
              // One damaged page must not keep the others from opening.
              () => WHOLE_PAGE_CROP,
            ),
  });
}
