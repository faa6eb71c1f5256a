import { expoDatabase } from './database';
import { nativeDialogs } from './dialogs';
import { nativeDocumentPicker } from './documentPicker';
import { nativeFileStorage } from './fileStorage';
import { nativeFileTransfer } from './fileTransfer';
import { nativeImagePicker } from './imagePicker';
import { nativeImageProcessor } from './imageProcessor';
import { expoNetwork } from './network';
import { nativePrinter } from './printer';
import { nativeSecureStorage } from './secureStorage';
import { nativeShareSheet } from './shareSheet';
import type { Adapters } from './types';
import { nativeViewCapture } from './viewCapture';
import { WebViewPdfHost } from './WebViewPdfHost';

export function createNativeAdapters(): Adapters {
  return {
    database: expoDatabase,
    dialogs: nativeDialogs,
    documentPicker: nativeDocumentPicker,
    fileStorage: nativeFileStorage,
    fileTransfer: nativeFileTransfer,
    imagePicker: nativeImagePicker,
    imageProcessor: nativeImageProcessor,
    network: expoNetwork,
    pdfHost: WebViewPdfHost,
    printer: nativePrinter,
    secureStorage: nativeSecureStorage,
    shareSheet: nativeShareSheet,
    viewCapture: nativeViewCapture,
  };
}
