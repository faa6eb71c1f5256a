import { BYTES_PER_MEGABYTE } from '../src/domain/limits';
import { getFileSize, readFile, writeFile } from './files';
import { addMissingFontDescriptors } from './fontDescriptors';

/** A script that embeds no fonts is far smaller, and a scan must not be read whole. */
const MAX_FILE_BYTES = 2 * BYTES_PER_MEGABYTE;

/** Rewrites the PDF at `path` if it has a font that pdf.js would misread. */
export async function repairFonts({ path }: { path: string }): Promise<null> {
  if ((await getFileSize(path)) > MAX_FILE_BYTES) return null;
  const repairedBytes = await addMissingFontDescriptors(await readFile(path));
  if (repairedBytes) await writeFile(path, [repairedBytes]);
  return null;
}
