import { PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { addMissingFontDescriptors } from '../fontDescriptors';

async function createPdfWithFont(extraEntries = {}) {
  const document = await PDFDocument.create();
  const font = {
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: 'HeiseiMin-W3',
    CIDSystemInfo: {},
    ...extraEntries,
  };
  const fontReference = document.context.register(document.context.obj(font));
  return { fontReference, bytes: await document.save({ useObjectStreams: false }) };
}

test('adds a descriptor to a CJK font that has none', async () => {
  const { bytes, fontReference } = await createPdfWithFont();
  const { context } = await PDFDocument.load(await addMissingFontDescriptors(bytes));
  const descriptor = context.lookup(fontReference, PDFDict).lookup(PDFName.of('FontDescriptor'), PDFDict);
  expect(descriptor.get(PDFName.of('FontName'))).toBe(PDFName.of('HeiseiMin-W3'));
});

test('leaves a PDF with complete fonts unchanged', async () => {
  const { bytes } = await createPdfWithFont({ FontDescriptor: {} });
  expect(await addMissingFontDescriptors(bytes)).toBeNull();
});
