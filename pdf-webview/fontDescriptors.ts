import { PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { decodeLatin1 } from '../src/pdf/byteStrings';

const SYMBOLIC_FONT_FLAG = 4;

/** Searches the raw bytes, because parsing every script would slow each import. */
function hasIncompleteFont(bytes: Uint8Array): boolean {
  return decodeLatin1(bytes)
    .split('endobj')
    .some((object) => object.includes('/CIDFontType') && !object.includes('/FontDescriptor'));
}

function addDescriptors({ context }: PDFDocument): void {
  for (const [, font] of context.enumerateIndirectObjects()) {
    const isCidFont =
      font instanceof PDFDict && font.has(PDFName.of('CIDSystemInfo')) && font.has(PDFName.of('BaseFont'));
    if (!isCidFont || font.has(PDFName.of('FontDescriptor'))) continue;
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: font.get(PDFName.of('BaseFont')),
      Flags: SYMBOLIC_FONT_FLAG,
    });
    font.set(PDFName.of('FontDescriptor'), context.register(descriptor));
  }
}

/**
 * Returns the PDF with a FontDescriptor for each CJK font that lacks one, or null if it needs none.
 * Other readers tolerate the omission, but pdf.js 5.5 shows the wrong characters.
 */
export async function addMissingFontDescriptors(bytes: Uint8Array): Promise<Uint8Array | null> {
  if (!hasIncompleteFont(bytes)) return null;
  // A file that pdf-lib cannot load stays unchanged, and `inspect` names the cause.
  const document = await PDFDocument.load(bytes, { updateMetadata: false }).catch(() => null);
  if (!document) return null;
  addDescriptors(document);
  return document.save({ addDefaultPage: false, updateFieldAppearances: false });
}
