import type { FileStorageAdapter } from '../../adapters/fileStorage';
import type { PrinterAdapter, PrintJob } from '../../adapters/printer';
import { createId } from '../../domain/ids';
import { createCheckpoint } from '../../domain/timeSlices';
import type { CompositionBatch } from '../../pdf/compositionTypes';
import type { PdfClient } from '../../pdf/PdfClient';
import { createAbortError } from '../../pdf/PdfError';
import { startWatchdog } from '../../pdf/watchdog';
import { BatchEncoder } from './BatchEncoder';
import { renderPrintHtml } from './printHtml';
import { drawBody, drawFooter, drawHeader, formatPrintDate, type PrintDocument } from './sheets';

/** Small enough to keep the app responsive, and large enough to outweigh starting the print engine. */
const SHEETS_PER_BATCH = 50;
/** One batch is composed while the next is printed and a third is drawn. */
const MAX_BATCHES_IN_PROGRESS = 3;
/** The share of the progress that saving the file takes. */
const SAVE_PROGRESS_FRACTION = 0.02;
/** A batch prints in a few seconds. */
export const PRINT_TIMEOUT_MS = 90_000;

export interface PrintServices {
  printer: PrinterAdapter;
  fileStorage: FileStorageAdapter;
  pdf: Pick<PdfClient, 'call'>;
}

interface PrintOptions {
  /** Belongs to this call alone. It holds only the finished file afterwards, and is deleted on failure. */
  outputDirectory: string;
  fileName: string;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Prints only this many sheets, quickly and at screen quality. */
  previewSheetCount?: number;
}

interface PreparedBatch {
  job: PrintJob;
  batch: CompositionBatch;
}

/** Returns a function that draws a range of sheets. Ranges must be drawn and composed in order. */
function createBatchPreparer(
  document: PrintDocument,
  { outputDirectory, signal }: PrintOptions,
): (startIndex: number, endIndex: number) => Promise<PreparedBatch> {
  const encoder = new BatchEncoder();
  const printDate = formatPrintDate(new Date());
  return async (startIndex, endIndex) => {
    const sheets = (await document.drawSheets(startIndex, endIndex, createCheckpoint(signal))).map(
      (sheet, index) => ({
        ...sheet,
        marks: [
          ...drawHeader(document, sheet),
          ...drawBody(sheet),
          ...drawFooter(sheet.geometry, printDate, startIndex + index + 1, document.sheetCount),
        ],
      }),
    );
    if (signal.aborted) throw createAbortError();
    const { printedPages, ...drawings } = encoder.encodeBatch(sheets);
    const job = {
      ...renderPrintHtml(printedPages),
      outputPath: `${outputDirectory}/batch-${startIndex}.pdf`,
    };
    return { job, batch: { ...drawings, printedPath: job.outputPath, printedWidth: job.widthPoints } };
  };
}

/** expo-print never settles if the system ends the WebView in which it prints. */
function printWithTimeout(printer: PrinterAdapter, job: PrintJob): Promise<void> {
  return new Promise((resolve, reject) => {
    const stopWatchdog = startWatchdog(PRINT_TIMEOUT_MS, () =>
      reject(new Error(`printing ${job.outputPath} timed out after ${PRINT_TIMEOUT_MS} ms`)),
    );
    printer.printToFile(job).then(resolve, reject).finally(stopWatchdog);
  });
}

/** Writes `document` as a PDF and returns its path. Rejects once `signal` aborts. */
export async function printDocument(
  document: PrintDocument,
  { printer, fileStorage, pdf }: PrintServices,
  options: PrintOptions,
): Promise<string> {
  const { outputDirectory, fileName, signal, onProgress, previewSheetCount } = options;
  const sheetCount = Math.min(document.sheetCount, previewSheetCount ?? Infinity);
  const outputPath = `${outputDirectory}/${fileName}`;
  const compositionId = createId();
  const prepareBatch = createBatchPreparer(document, options);

  /** Each step settles after the one before it. */
  const steps: Promise<unknown>[] = [];
  function addStep(step: Promise<unknown>): void {
    // The failure is thrown later, where the step is awaited.
    step.catch(() => undefined);
    steps.push(step);
  }

  async function printBatch({ job, batch }: PreparedBatch, endIndex: number): Promise<void> {
    const prerequisites = [steps.at(-1), printWithTimeout(printer, job)];
    await Promise.allSettled(prerequisites);
    await Promise.all(prerequisites);
    await pdf.call('addCompositionBatch', { compositionId, ...batch }, { signal });
    await fileStorage.deleteFile(batch.printedPath);
    onProgress?.((endIndex / sheetCount) * (1 - SAVE_PROGRESS_FRACTION));
  }

  let isSaved = false;
  try {
    const title = `${document.productionTitle} · ${document.title}`;
    const isPreview = previewSheetCount !== undefined;
    const composition = { compositionId, title, outputPath, source: document.source, isPreview };
    addStep(pdf.call('beginComposition', composition, { signal }));
    for (let startIndex = 0; startIndex < sheetCount; startIndex += SHEETS_PER_BATCH) {
      await steps.at(-MAX_BATCHES_IN_PROGRESS);
      const endIndex = Math.min(startIndex + SHEETS_PER_BATCH, sheetCount);
      addStep(printBatch(await prepareBatch(startIndex, endIndex), endIndex));
    }
    await steps.at(-1);
    await pdf.call('saveComposition', { compositionId }, { signal });
    isSaved = true;
    return outputPath;
  } finally {
    if (!isSaved) {
      // The printer cannot be stopped, and would write its file after the clean-up.
      await Promise.allSettled(steps);
      // A WebView that cannot answer has no composition left to free.
      await pdf.call('discardComposition', { compositionId }).catch(() => undefined);
      await fileStorage.deleteDirectory(outputDirectory);
    }
  }
}
