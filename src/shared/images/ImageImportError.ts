type ImageImportFailureReason =
  | 'permissionDenied'
  | 'tooManyBytes'
  | 'tooManyPixels'
  | 'unsupportedFormat'
  | 'unknownFormat'
  | 'damaged'
  | 'pdfPassword'
  | 'pdfTooManyPages'
  | 'unavailable';

export class ImageImportError extends Error {
  constructor(
    readonly reason: ImageImportFailureReason,
    /** The format's name as users know it, such as "HEIC". */
    readonly formatName: string = '',
    options?: ErrorOptions,
  ) {
    super(`image import failed with reason ${reason}`, options);
  }
}

/** Expo modules report a denied permission with codes such as ERR_USER_REJECTED_PERMISSIONS and ERR_INVALID_PERMISSION. */
function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}

export function toImageImportError(error: unknown): ImageImportError {
  if (error instanceof ImageImportError) return error;
  return new ImageImportError(isPermissionError(error) ? 'permissionDenied' : 'unavailable', '', {
    cause: error,
  });
}
