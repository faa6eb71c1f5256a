import type { FileStorageAdapter } from '../../adapters/fileStorage';
import { LIMITS } from '../../domain/limits';
import type { PdfClient } from '../../pdf/PdfClient';
import { getPdfErrorCode } from '../../pdf/PdfError';
import { ImageImportError } from './ImageImportError';
import { readImageHeader, type PreparedImage } from './prepareImage';

/** Resolves to a page number from 1, or to null if the user cancels. */
type PageChooser = (pageCount: number) => Promise<number | null>;

function throwImportError(cause: unknown): never {
  const code = getPdfErrorCode(cause);
  if (code === 'password') throw new ImageImportError('pdfPassword', 'PDF', { cause });
  if (code === 'too_many_pages') throw new ImageImportError('pdfTooManyPages', 'PDF', { cause });
  const isDamaged = code === 'not_pdf' || code === 'unreadable';
  throw new ImageImportError(isDamaged ? 'damaged' : 'unavailable', 'PDF', { cause });
}

/** Renders the only page, or the chosen one, into the PDF's cache. Resolves to null if none is chosen. */
export async function preparePdfPage(
  pdf: PdfClient,
  fileStorage: FileStorageAdapter,
  path: string,
  choosePage: PageChooser,
): Promise<PreparedImage | null> {
  const { pageSizes } = await pdf.inspect(path).catch(throwImportError);
  const page = pageSizes.length === 1 ? 1 : await choosePage(pageSizes.length);
  if (page === null) return null;

  const pageSize = pageSizes[page - 1]!;
  const widthPixels = Math.ceil(LIMITS.imageSidePixels * Math.min(1, pageSize.width / pageSize.height));
  const image = await pdf.renderPage({ path, page, widthPixels, variant: 'white' }).catch(throwImportError);
  const { width, height } = await readImageHeader(fileStorage, image.path);
  return { path: image.path, width, height };
}
