import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../domain/ids';
import { useAdapters } from '../hooks/useAdapters';
import { useConfirm } from '../hooks/useConfirm';
import { useSession } from '../hooks/useSession';
import { showToast } from '../utils/toasts';
import { getExportFileName } from './fileNames';
import { printDocument } from './printDocument';
import type { LayoutOptions, PrintDocument } from './sheets';
import { usePrintServices } from './usePrintServices';

const LONG_EXPORT_SHEET_COUNT = 200;

export type PrintJobState =
  /** The document is being built, or its warnings confirmed. No sheet shows yet. */
  | { status: 'preparing'; fraction?: number }
  | { status: 'printing'; fraction: number }
  | { status: 'finished'; fileName: string; sheetCount: number; share: () => Promise<void> }
  | { status: 'failed'; retry: () => Promise<void> };

export interface PrintJob {
  /** Null until a job starts, and after it is closed. */
  state: PrintJobState | null;
  /** Builds the document, prints it and opens the share sheet. A null document closes the job. Never rejects. */
  start: (buildDocument: (options: LayoutOptions) => Promise<PrintDocument | null>) => Promise<void>;
  /** Cancels the job if it is still printing. */
  close: () => void;
}

/** Runs one print job at a time. Render `<PrintJobSheet job={job} />` to show it. */
export function usePrintJob(productionId: string): PrintJob {
  const { t } = useTranslation();
  const { fileStorage, shareSheet } = useAdapters();
  const { files } = useSession();
  const confirm = useConfirm();
  const services = usePrintServices();
  const [state, setState] = useState<PrintJobState | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function confirmWarnings({ sheetCount, warnings = [] }: PrintDocument): Promise<boolean> {
    const isLong = sheetCount > LONG_EXPORT_SHEET_COUNT;
    const messages = isLong
      ? [...warnings, t('pdfExport.warnings.long', { limit: LONG_EXPORT_SHEET_COUNT })]
      : warnings;
    if (messages.length === 0) return true;
    return confirm({
      title: t('pdfExport.warnings.title', { count: sheetCount }),
      message: messages.join('\n\n'),
      confirmLabel: t('pdfExport.warnings.confirm'),
    });
  }

  async function shareFile(path: string, fileName: string): Promise<void> {
    try {
      await shareSheet.share({ uri: await fileStorage.getUri(path), fileName, mimeType: 'application/pdf' });
    } catch (error) {
      console.error('sharing failed', error);
      showToast({ message: t('pdfExport.job.shareFailed'), tone: 'danger' });
    }
  }

  const start: PrintJob['start'] = async (buildDocument) => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = (nextState: PrintJobState): void => {
      if (!signal.aborted) setState(nextState);
    };
    updateState({ status: 'preparing' });
    try {
      // The last export stays until now, because an Android app may read it after the share sheet closes.
      const exportsDirectory = `${files.getCacheDirectory(productionId)}/exports`;
      await fileStorage.deleteDirectory(exportsDirectory);
      const document = await buildDocument({
        signal,
        onProgress: (fraction) => updateState({ status: 'preparing', fraction }),
      });
      if (!document || !(await confirmWarnings(document))) return close();
      updateState({ status: 'printing', fraction: 0 });
      const fileName = getExportFileName(document, 'pdf', new Date());
      const path = await printDocument(document, services, {
        outputDirectory: `${exportsDirectory}/${createId()}`,
        fileName,
        signal,
        onProgress: (fraction) => updateState({ status: 'printing', fraction }),
      });
      const share = (): Promise<void> => shareFile(path, fileName);
      updateState({ status: 'finished', fileName, sheetCount: document.sheetCount, share });
      await share();
    } catch (error) {
      if (!signal.aborted) console.error('print job failed', error);
      updateState({ status: 'failed', retry: () => start(buildDocument) });
    }
  };

  function close(): void {
    controllerRef.current?.abort();
    setState(null);
  }

  return { state, start, close };
}
