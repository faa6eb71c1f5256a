import { createHash } from 'node:crypto';
import { ParseSpeeds, PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';

/** Returns the MD5 of each image stream in a PDF, sorted. */
export async function listImageHashes(bytes: Uint8Array): Promise<string[]> {
  const { context } = await PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest });
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFRawStream)
    .filter(({ dict }) => dict.get(PDFName.of('Subtype')) === PDFName.of('Image'))
    .map(({ contents }) => createHash('md5').update(contents).digest('hex'))
    .sort();
}
