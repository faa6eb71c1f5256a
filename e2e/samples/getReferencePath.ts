import { readFile, writeFile } from 'node:fs/promises';
import { test } from '@playwright/test';
import { addMissingFontDescriptors } from '../../pdf-webview/fontDescriptors';

/** Returns the path of the PDF as import stores it. The tests read PDFs with pdf.js too, so they need its repair. */
export async function getReferencePath(samplePath: string): Promise<string> {
  const repairedBytes = await addMissingFontDescriptors(await readFile(samplePath));
  if (!repairedBytes) return samplePath;
  const path = test.info().outputPath('reference.pdf');
  await writeFile(path, repairedBytes);
  return path;
}
