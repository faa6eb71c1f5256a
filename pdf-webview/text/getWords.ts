import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PageWord } from '../../src/domain/pdfPages';
import type { PdfMethods } from '../../src/pdf/protocol';
import { runWithDocument, runWithPage } from '../documents';
import { groupWords } from './groupWords';
import { readGlyphs } from './readGlyphs';

async function getPageWords(page: PDFPageProxy): Promise<PageWord[]> {
  return groupWords(await readGlyphs(page), page.getViewport({ scale: 1 }));
}

export async function getWords({
  path,
  firstPage,
  lastPage,
}: PdfMethods['getWords']['params']): Promise<PageWord[][]> {
  return runWithDocument(path, 'text', async (document) => {
    const pages: PageWord[][] = [];
    for (let page = firstPage; page <= Math.min(lastPage, document.numPages); page++) {
      // One damaged page must not cost the whole script its search.
      pages.push(await runWithPage(document, page, getPageWords).catch(() => []));
    }
    return pages;
  });
}
