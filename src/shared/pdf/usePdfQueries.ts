import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PageRect } from '../../domain/anchors/anchorLocations';
import type { PageWord, PdfInfo } from '../../domain/pdfPages';
import type { PageImage, PdfClient } from '../../pdf/PdfClient';
import type { PageImageRequest } from '../../pdf/protocol';
import { usePdfClient } from './usePdfClient';

// In every hook, a null `path` means that the file is not on this device yet, and disables the query.

type OptionalPageImageRequest = Omit<PageImageRequest, 'path'> & { path: string | null };

/** Widths are rounded up to one of these, so that similar sizes share a cached image. */
const WIDTH_STEPS_PIXELS = [240, 480, 800, 1200, 1600, 2200, 3000];

function roundUpWidth(widthPixels: number): number {
  return WIDTH_STEPS_PIXELS.find((step) => step >= widthPixels) ?? Math.max(...WIDTH_STEPS_PIXELS);
}

export function usePdfInfo(path: string | null): UseQueryResult<PdfInfo> {
  const pdf = usePdfClient();
  return useQuery({
    queryKey: ['pdf', path, 'info'],
    queryFn: path === null ? skipToken : ({ signal }) => pdf.inspect(path, { signal }),
  });
}

/** Keeps returning the page's previous image while one of another width renders. */
export function usePageImage(request: OptionalPageImageRequest): UseQueryResult<PageImage> {
  const pdf = usePdfClient();
  const { path, page, variant } = request;
  const widthPixels = roundUpWidth(request.widthPixels);
  const pageKey = `${path}:${page}:${variant}`;
  return useQuery({
    queryKey: ['pdf', pageKey, 'image', widthPixels],
    queryFn:
      path === null
        ? skipToken
        : ({ signal }) => pdf.renderPage({ path, page, widthPixels, variant }, { signal }),
    placeholderData: (image, query) => (query?.queryKey[1] === pageKey ? image : undefined),
    // The disk cache may evict an image that is not on screen, so its URI is not kept.
    gcTime: 0,
  });
}

/** Renders `pages` into the cache, in order, whenever no visible page is waiting. */
export function usePagePrefetch(request: Omit<OptionalPageImageRequest, 'page'> & { pages: number[] }): void {
  const pdf = usePdfClient();
  const { path, variant } = request;
  const widthPixels = roundUpWidth(request.widthPixels);
  const serializedPages = JSON.stringify(request.pages);
  useEffect(() => {
    if (path === null) return;
    const controller = new AbortController();
    const options = { priority: 'prefetch', signal: controller.signal } as const;
    const pages = JSON.parse(serializedPages) as number[];
    // A page that fails here reports its error when it is shown.
    void Promise.allSettled(
      pages.map((page) => pdf.renderPage({ path, page, widthPixels, variant }, options)),
    );
    return () => controller.abort();
  }, [pdf, path, serializedPages, widthPixels, variant]);
}

export function useContentBounds(path: string | null, page: number): UseQueryResult<PageRect> {
  const pdf = usePdfClient();
  return useQuery({
    queryKey: ['pdf', path, 'bounds', page],
    queryFn: path === null ? skipToken : ({ signal }) => pdf.getContentBounds(path, page, { signal }),
  });
}

export function getPageWordsOptions(
  pdf: PdfClient,
  path: string | null,
  page: number,
): UseQueryOptions<PageWord[]> {
  return {
    queryKey: ['pdf', path, 'words', page],
    queryFn: path === null ? skipToken : () => pdf.getPageWords(path, page),
  };
}

export function usePageWords(path: string | null, page: number): UseQueryResult<PageWord[]> {
  return useQuery(getPageWordsOptions(usePdfClient(), path, page));
}

export function usePageWordsPrefetch(path: string | null, page: number): void {
  const pdf = usePdfClient();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (path !== null) void queryClient.prefetchQuery(getPageWordsOptions(pdf, path, page));
  }, [pdf, queryClient, path, page]);
}

export function useAllWords(path: string | null, pageCount: number): UseQueryResult<PageWord[][]> {
  const pdf = usePdfClient();
  return useQuery({
    queryKey: ['pdf', path, 'allWords'],
    queryFn: path === null ? skipToken : ({ signal }) => pdf.getAllWords(path, pageCount, { signal }),
  });
}
