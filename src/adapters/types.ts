import type { DatabaseAdapter } from './database';
import type { DialogsAdapter } from './dialogs';
import type { DocumentPickerAdapter } from './documentPicker';
import type { FileStorageAdapter } from './fileStorage';
import type { FileTransferAdapter } from './fileTransfer';
import type { ImagePickerAdapter } from './imagePicker';
import type { ImageProcessorAdapter } from './imageProcessor';
import type { NetworkAdapter } from './network';
import type { PdfHostAdapter } from './pdfHost';
import type { PrinterAdapter } from './printer';
import type { SecureStorageAdapter } from './secureStorage';
import type { ShareSheetAdapter } from './shareSheet';
import type { ViewCaptureAdapter } from './viewCapture';

/** The device capabilities that an entry point passes to `App`. */
export interface Adapters {
  database: DatabaseAdapter;
  dialogs: DialogsAdapter;
  documentPicker: DocumentPickerAdapter;
  fileStorage: FileStorageAdapter;
  fileTransfer: FileTransferAdapter;
  imagePicker: ImagePickerAdapter;
  imageProcessor: ImageProcessorAdapter;
  network: NetworkAdapter;
  pdfHost: PdfHostAdapter;
  printer: PrinterAdapter;
  secureStorage: SecureStorageAdapter;
  shareSheet: ShareSheetAdapter;
  viewCapture: ViewCaptureAdapter;
}
