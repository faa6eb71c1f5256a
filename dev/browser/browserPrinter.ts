import type { FileStorageAdapter } from '../../src/adapters/fileStorage';
import type { PrinterAdapter } from '../../src/adapters/printer';

/** A page cannot print to a file, so this sends the HTML to `stack/printService.ts`. */
export function createBrowserPrinter(
  printServiceUrl: string,
  fileStorage: FileStorageAdapter,
): PrinterAdapter {
  return {
    async printToFile({ html, widthPoints, heightPoints, outputPath }) {
      const url = `${printServiceUrl}/print?width=${widthPoints}&height=${heightPoints}`;
      const response = await fetch(url, { method: 'POST', body: html });
      if (!response.ok) throw new Error(`print service answered with status ${response.status}`);
      await fileStorage.write(outputPath, new Uint8Array(await response.arrayBuffer()));
    },
  };
}
