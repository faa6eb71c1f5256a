import { expoDatabase } from '../../src/adapters/database';
import { expoNetwork } from '../../src/adapters/network';
import type { Adapters } from '../../src/adapters/types';
import { browserDialogs } from './browserDialogs';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserFileStorage } from './browserFileStorage';
import { browserImagePicker } from './browserImagePicker';
import { browserImageProcessor } from './browserImageProcessor';
import { createBrowserPrinter } from './browserPrinter';
import { browserSecureStorage } from './browserSecureStorage';
import { browserShareSheet } from './browserShareSheet';
import { browserViewCapture } from './browserViewCapture';
import { IframePdfHost } from './IframePdfHost';
import { fetchFileTransfer } from './fetchFileTransfer';

/** expo-sqlite and expo-network run in a browser, so the preview uses the phone's adapters for those. */
export function createBrowserAdapters({ printServiceUrl }: { printServiceUrl: string }): Adapters {
  return {
    database: expoDatabase,
    dialogs: browserDialogs,
    documentPicker: browserDocumentPicker,
    fileStorage: browserFileStorage,
    fileTransfer: fetchFileTransfer,
    imagePicker: browserImagePicker,
    imageProcessor: browserImageProcessor,
    network: expoNetwork,
    pdfHost: IframePdfHost,
    printer: createBrowserPrinter(printServiceUrl, browserFileStorage),
    secureStorage: browserSecureStorage,
    shareSheet: browserShareSheet,
    viewCapture: browserViewCapture,
  };
}
