import { printToFileAsync } from 'expo-print';
import { nativeFileStorage } from './fileStorage';

export interface PrintJob {
  html: string;
  widthPoints: number;
  heightPoints: number;
  /** A path in the file storage. */
  outputPath: string;
}

export interface PrinterAdapter {
  /** Prints `html` with zero margins into a PDF at `outputPath`. */
  printToFile(job: PrintJob): Promise<void>;
}

export const nativePrinter: PrinterAdapter = {
  async printToFile({ html, widthPoints, heightPoints, outputPath }) {
    const { uri } = await printToFileAsync({
      html,
      width: widthPoints,
      height: heightPoints,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android otherwise applies the system's text size.
      textZoom: 100,
    });
    await nativeFileStorage.copyFromUri(uri, outputPath);
  },
};
