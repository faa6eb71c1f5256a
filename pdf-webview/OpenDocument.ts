import {
  getDocument,
  PDFDataRangeTransport,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PdfError } from '../src/pdf/PdfError';
import { readRange } from './files';
import { InlineCMapFactory, InlineFileFactory, readResource } from './resources';

const RANGE_CHUNK_BYTES = 16 * 1024;

/** A document opened for `text` skips its images, so that a scan with a text layer is not decoded. */
export type DocumentPurpose = 'display' | 'text';

/** A classic worker from a Blob, because a page loaded from file:// can start no other kind. */
const worker = PDFWorker.create({
  port: new Worker(URL.createObjectURL(new Blob([readResource('worker.js')], { type: 'text/javascript' }))),
  verbosity: VerbosityLevel.ERRORS,
});

function convertError(error: unknown): PdfError {
  if (error instanceof PdfError) return error;
  const isPasswordError = error instanceof Error && error.name === 'PasswordException';
  return new PdfError(isPasswordError ? 'password' : 'unreadable', String(error));
}

/** A PDF that pdf.js reads from the app's storage in ranges, as it needs them. */
export class OpenDocument {
  /** pdf.js keeps every range that it has read until the document closes. */
  bytesReadForPages = 0;
  private readonly loadingTask: PDFDocumentLoadingTask;
  private readonly readFailureListeners = new Set<(error: unknown) => void>();
  private isLoaded = false;

  constructor(path: string, sizeBytes: number, purpose: DocumentPurpose) {
    const transport = new PDFDataRangeTransport(sizeBytes, null);
    transport.requestDataRange = (start, end) => {
      if (this.isLoaded) this.bytesReadForPages += end - start;
      readRange(path, start, end)
        .then((bytes) => transport.onDataRange(start, bytes))
        .catch((error: unknown) => this.readFailureListeners.forEach((listener) => listener(error)));
    };
    this.loadingTask = getDocument({
      worker,
      range: transport,
      rangeChunkSize: RANGE_CHUNK_BYTES,
      disableAutoFetch: true,
      disableStream: true,
      CMapReaderFactory: InlineCMapFactory,
      StandardFontDataFactory: InlineFileFactory,
      WasmFactory: InlineFileFactory,
      useWorkerFetch: false,
      // The bundled fonts give the same page on every device.
      useSystemFonts: false,
      isEvalSupported: false,
      maxImageSize: purpose === 'text' ? 0 : -1,
      verbosity: VerbosityLevel.ERRORS,
    });
  }

  /** Rejects with a PdfError. A failed read rejects too, where pdf.js would wait for the range for ever. */
  async run<Result>(operation: (document: PDFDocumentProxy) => Promise<Result>): Promise<Result> {
    let onReadFailure!: (error: unknown) => void;
    const readFailure = new Promise<never>((_resolve, reject) => (onReadFailure = reject));
    this.readFailureListeners.add(onReadFailure);
    try {
      const document = await Promise.race([this.loadingTask.promise, readFailure]);
      this.isLoaded = true;
      return await Promise.race([operation(document), readFailure]);
    } catch (error) {
      throw convertError(error);
    } finally {
      this.readFailureListeners.delete(onReadFailure);
    }
  }

  close(): void {
    void this.loadingTask.destroy();
  }
}
