import { useEffect, useState } from 'react';
import { createId } from '../../../domain/ids';
import { useSession } from '../../../shared/hooks/useSession';
import { usePdfClient } from '../../../shared/pdf/usePdfClient';
import { printDocument } from '../../../shared/print/printDocument';
import type { PrintDocument } from '../../../shared/print/sheets';
import { usePrintServices } from '../../../shared/print/usePrintServices';

/** The title page and two pairs of facing pages. */
export const PREVIEW_SHEET_COUNT = 5;

/** Lets a run of taps or keystrokes end before printing starts. */
const DEBOUNCE_MS = 250;

export type PreviewFile = { status: 'loading' | 'failed'; path: null } | { status: 'ready'; path: string };

/** Prints the first sheets of `document` to a temporary PDF, so that the preview is the real output. */
export function usePreviewFile(
  productionId: string,
  document: PrintDocument | null | undefined,
): PreviewFile {
  const { files } = useSession();
  const pdf = usePdfClient();
  const services = usePrintServices();
  const [result, setResult] = useState<{ document: PrintDocument; file: PreviewFile } | null>(null);

  useEffect(() => {
    if (!document) return;
    const controller = new AbortController();
    const { signal } = controller;
    const outputDirectory = `${files.getCacheDirectory(productionId)}/previews/${createId()}`;
    const options = {
      outputDirectory,
      fileName: 'preview.pdf',
      signal,
      previewSheetCount: PREVIEW_SHEET_COUNT,
    };
    let printing: Promise<string | null> | undefined;
    const timer = setTimeout(async () => {
      printing = printDocument(document, services, options).catch(() => null);
      const path = await printing;
      if (!signal.aborted)
        setResult({ document, file: path ? { status: 'ready', path } : { status: 'failed', path: null } });
    }, DEBOUNCE_MS);

    async function deletePreview(): Promise<void> {
      const path = await printing;
      if (!path) return;
      await pdf.deleteCache(path);
      await services.fileStorage.deleteDirectory(outputDirectory);
    }

    return () => {
      clearTimeout(timer);
      controller.abort();
      setResult(null);
      deletePreview().catch((error: unknown) => console.warn('cannot delete the export preview', error));
    };
  }, [document, files, pdf, productionId, services]);

  return result && result.document === document ? result.file : { status: 'loading', path: null };
}
