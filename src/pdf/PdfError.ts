export type PdfErrorCode =
  | 'password'
  | 'not_pdf'
  | 'unreadable'
  | 'too_large'
  | 'too_many_pages'
  | 'aborted'
  /** The WebView's process ended or stopped answering. */
  | 'terminated'
  /** Any other failure, such as a full disk. */
  | 'failed';

export class PdfError extends Error {
  constructor(
    readonly code: PdfErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'PdfError';
  }
}

export function getPdfErrorCode(error: unknown): PdfErrorCode {
  return error instanceof PdfError ? error.code : 'failed';
}

export function createAbortError(): PdfError {
  return new PdfError('aborted', 'the request was aborted');
}
