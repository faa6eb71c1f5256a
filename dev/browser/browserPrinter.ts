import type { PrinterAdapter } from '../../src/adapters/printer';
import { writeBlob } from './browserFileStorage';

/** A page cannot print to a file, so this sends the HTML to `stack/printService.ts`. */
export function createBrowserPrinter(printServiceUrl: string): PrinterAdapter {
  return {
    async printToFile({ html, widthPoints, heightPoints, outputPath }) {
      const url = `${printServiceUrl}/print?width=${widthPoints}&height=${heightPoints}`;
      const response = await fetch(url, { method: 'POST', body: html });
      if (!response.ok) throw new Error(`print service answered with status ${response.status}`);
      await writeBlob(outputPath, await response.blob());
    },
  };
}
