import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { BYTES_PER_MEGABYTE } from '../src/domain/limits';
import { getFileSize } from './files';
import { OpenDocument, type DocumentPurpose } from './OpenDocument';

/** Enough for two drafts side by side, each open for display and for text. */
const MAX_IDLE_DOCUMENT_COUNT = 4;

/** A document that has read more is closed and opened again, so that paging through a scan keeps memory level. */
const MAX_RETAINED_BYTES = 12 * BYTES_PER_MEGABYTE;

/** Least recently used first. A document in use is not in the list, so nothing closes it. */
const idleDocuments: { path: string; purpose: DocumentPurpose; document: OpenDocument }[] = [];

function takeIdleDocument(path: string, purpose: DocumentPurpose): OpenDocument | undefined {
  const index = idleDocuments.findIndex((entry) => entry.path === path && entry.purpose === purpose);
  return index === -1 ? undefined : idleDocuments.splice(index, 1)[0]?.document;
}

export async function runWithDocument<Result>(
  path: string,
  purpose: DocumentPurpose,
  operation: (document: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const document =
    takeIdleDocument(path, purpose) ?? new OpenDocument(path, await getFileSize(path), purpose);
  let isReusable = false;
  try {
    const result = await document.run(operation);
    isReusable = document.bytesReadForPages <= MAX_RETAINED_BYTES;
    return result;
  } finally {
    if (isReusable) idleDocuments.push({ path, purpose, document });
    else document.close();
    if (idleDocuments.length > MAX_IDLE_DOCUMENT_COUNT) idleDocuments.shift()?.document.close();
  }
}

/** Frees the page's decoded images and drawing operations afterwards. */
export async function runWithPage<Result>(
  document: PDFDocumentProxy,
  pageNumber: number,
  operation: (page: PDFPageProxy) => Promise<Result>,
): Promise<Result> {
  const page = await document.getPage(pageNumber);
  try {
    return await operation(page);
  } finally {
    page.cleanup();
  }
}

export async function closeDocument({ path }: { path: string }): Promise<null> {
  takeIdleDocument(path, 'display')?.close();
  takeIdleDocument(path, 'text')?.close();
  return null;
}
