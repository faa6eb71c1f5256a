import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { LIMITS } from '../src/domain/limits';
import type { PageSize, PdfInfo } from '../src/domain/pdfPages';
import { decodeLatin1 } from '../src/pdf/byteStrings';
import { PdfError } from '../src/pdf/PdfError';
import { runWithDocument } from './documents';
import { getFileSize, readRange } from './files';

/** Readers accept a header anywhere within this many bytes of the start. */
const HEADER_SEARCH_BYTES = 1024;

async function getPageSize(document: PDFDocumentProxy, pageNumber: number): Promise<PageSize> {
  const { width, height } = (await document.getPage(pageNumber)).getViewport({ scale: 1 });
  return { width, height };
}

export async function inspect({ path }: { path: string }): Promise<PdfInfo> {
  const firstBytes = await readRange(path, 0, Math.min(HEADER_SEARCH_BYTES, await getFileSize(path)));
  if (!decodeLatin1(firstBytes).includes('%PDF-')) throw new PdfError('not_pdf', `${path} has no PDF header`);

  return runWithDocument(path, 'display', async (document) => {
    const pageCount = document.numPages;
    if (pageCount === 0) throw new PdfError('unreadable', `${path} has no pages`);
    if (pageCount > LIMITS.scriptPageCount) {
      throw new PdfError('too_many_pages', `pageCount ${pageCount} exceeds ${LIMITS.scriptPageCount}`);
    }
    const pageSizes: PageSize[] = [];
    for (let page = 1; page <= pageCount; page++) pageSizes.push(await getPageSize(document, page));
    return { pageCount, pageLabels: await document.getPageLabels(), pageSizes };
  });
}
