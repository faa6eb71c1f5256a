import type { FileStorageAdapter } from '../../adapters/fileStorage';
import type { PrinterAdapter } from '../../adapters/printer';
import { createId } from '../../domain/ids';
import type { CompositionBatch } from '../../pdf/compositionTypes';
import type { PdfClient } from '../../pdf/PdfClient';
import { createAbortError } from '../../pdf/PdfError';
import { BatchEncoder } from './BatchEncoder';
import { renderPrintHtml } from './printHtml';
import { drawFooter, drawHeader, formatPrintDate, type PrintDocument } from './sheets';

/** Small enough to keep the app responsive, and large enough to outweigh starting the print engine. */
const SHEETS_PER_BATCH = 50;
/** The share of the progress that saving the file takes. */
const SAVE_PROGRESS_FRACTION = 0.1;

export interface PrintServices {
  printer: PrinterAdapter;
  fileStorage: FileStorageAdapter;
  pdf: Pick<PdfClient, 'call'>;
}

export interface PrintOptions {
  /** Belongs to this call alone. It holds only the finished file afterwards, and is deleted on failure. */
  outputDirectory: string;
  fileName: string;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Prints only this many sheets, quickly and at screen quality. */
  previewSheetCount?: number;
}

/** Returns a function that prints a range of sheets. Ranges must be printed and composed in order. */
function createBatchPrinter(
  document: PrintDocument,
  printer: PrinterAdapter,
  { outputDirectory, signal }: PrintOptions,
): (startIndex: number, endIndex: number) => Promise<CompositionBatch> {
  const encoder = new BatchEncoder();
  const printDate = formatPrintDate(new Date());
  return async (startIndex, endIndex) => {
    const sheets = (await document.drawSheets(startIndex, endIndex)).map((sheet, index) => ({
      ...sheet,
      marks: [
        ...drawHeader(document, sheet),
        ...sheet.marks,
        ...drawFooter(sheet.geometry, printDate, startIndex + index + 1, document.sheetCount),
      ],
    }));
    if (signal.aborted) throw createAbortError();
    const { printedPages, ...drawings } = encoder.encodeBatch(sheets);
    const job = {
      ...renderPrintHtml(printedPages),
      outputPath: `${outputDirectory}/batch-${startIndex}.pdf`,
    };
    await printer.printToFile(job);
    return { ...drawings, printedPath: job.outputPath, printedWidth: job.widthPoints };
  };
}

/** Runs both operations to their end even if one fails, so that neither writes a file after the clean-up. */
async function runTogether<Result>(first: Promise<Result>, second: Promise<unknown>): Promise<Result> {
  await Promise.allSettled([first, second]);
  await second;
  return first;
}

/** Writes `document` as a PDF and returns its path. Rejects with the code `aborted` once `signal` aborts. */
export async function printDocument(
  document: PrintDocument,
  { printer, fileStorage, pdf }: PrintServices,
  options: PrintOptions,
): Promise<string> {
  const { outputDirectory, fileName, signal, onProgress, previewSheetCount } = options;
  const sheetCount = Math.min(document.sheetCount, previewSheetCount ?? Infinity);
  const outputPath = `${outputDirectory}/${fileName}`;
  const compositionId = createId();
  const printBatch = createBatchPrinter(document, printer, options);

  async function composeBatch(batch: CompositionBatch, endIndex: number): Promise<void> {
    await pdf.call('addCompositionBatch', { compositionId, ...batch }, { signal });
    await fileStorage.deleteFile(batch.printedPath);
    onProgress?.((endIndex / sheetCount) * (1 - SAVE_PROGRESS_FRACTION));
  }

  let isSaved = false;
  try {
    const title = `${document.productionTitle} · ${document.title}`;
    const isPreview = previewSheetCount !== undefined;
    // The WebView composes one batch while the print engine prints the next.
    let composing: Promise<unknown> = pdf.call(
      'beginComposition',
      { compositionId, title, source: document.source, isPreview },
      { signal },
    );
    for (let startIndex = 0; startIndex < sheetCount; startIndex += SHEETS_PER_BATCH) {
      const endIndex = Math.min(startIndex + SHEETS_PER_BATCH, sheetCount);
      composing = composeBatch(await runTogether(printBatch(startIndex, endIndex), composing), endIndex);
    }
    await composing;
    await pdf.call('saveComposition', { compositionId, outputPath }, { signal });
    isSaved = true;
    return outputPath;
  } finally {
    if (!isSaved) {
      // A WebView that cannot answer has no composition left to free.
      await pdf.call('discardComposition', { compositionId }).catch(() => undefined);
      await fileStorage.deleteDirectory(outputDirectory);
    }
  }
}
