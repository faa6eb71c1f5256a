import { useEffect } from 'react';
import type { PdfHostListener } from '../../src/adapters/pdfHost';
import type { PageWord } from '../../src/domain/pdfPages';
import { decodeBase64 } from '../../src/pdf/byteStrings';
import { PdfError, type PdfErrorCode } from '../../src/pdf/PdfError';
import type { FileMethods, PdfMethods } from '../../src/pdf/protocol';
import { RpcChannel, type Handlers } from '../../src/pdf/RpcChannel';

interface FakePdf {
  /** The text of each page, with a line break between lines. */
  pages: string[];
  pageLabels?: string[];
  /** Every request for the file fails with this code. */
  errorCode?: PdfErrorCode;
}

const MARGIN = 0.1;
const CHARACTER_WIDTH = 0.012;
const LINE_HEIGHT = 0.018;

/** The content of a file that `FakePdfHost` reads as a PDF. */
export function createFakePdf(pdf: FakePdf): string {
  return `%PDF-${JSON.stringify(pdf)}`;
}

/** Sets `text` in a fixed-width font, with room for 66 characters a line and 44 lines. */
export function layOutWords(text: string): PageWord[] {
  return text.split('\n').flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+/g)].map((match): PageWord => {
      const left = MARGIN + match.index * CHARACTER_WIDTH;
      const top = MARGIN + lineIndex * LINE_HEIGHT;
      return {
        text: match[0],
        rect: [left, top, match[0].length * CHARACTER_WIDTH, LINE_HEIGHT * 0.9],
        lineIndex,
      };
    }),
  );
}

/** Answers `listener` in place of the WebView. `overrides` replaces or adds methods. */
export function connectFakePdfHost(
  listener: PdfHostListener,
  overrides: Partial<Handlers<PdfMethods>> = {},
): void {
  async function readPdf(path: string): Promise<FakePdf> {
    const length = (await channel.call('getSize', { path })) ?? 0;
    const bytes = decodeBase64(await channel.call('read', { path, offset: 0, length }));
    const content = Buffer.from(bytes).toString();
    if (!content.startsWith('%PDF-')) throw new PdfError('not_pdf', `${path} has no PDF header`);
    const pdf = JSON.parse(content.slice('%PDF-'.length)) as FakePdf;
    if (pdf.errorCode) throw new PdfError(pdf.errorCode, `${path} fails with ${pdf.errorCode}`);
    return pdf;
  }

  const handlers: Partial<Handlers<PdfMethods>> = {
    repairFonts: async () => null,
    async inspect({ path }) {
      const { pages, pageLabels = null } = await readPdf(path);
      return {
        pageCount: pages.length,
        pageLabels,
        pageSizes: pages.map(() => ({ width: 612, height: 792 })),
      };
    },
    renderPage: ({ outputPath }) =>
      channel.call('write', { path: outputPath, base64: btoa('image'), isAppend: false }),
    getContentBounds: async () => [MARGIN, MARGIN, 1 - 2 * MARGIN, 1 - 2 * MARGIN],
    getWords: async ({ path, firstPage, lastPage }) =>
      (await readPdf(path)).pages.slice(firstPage - 1, lastPage).map(layOutWords),
    closeDocument: async () => null,
    ...overrides,
  };
  const channel: RpcChannel<FileMethods, PdfMethods> = new RpcChannel(
    (message) => listener.onMessage(message),
    handlers as Handlers<PdfMethods>,
  );
  listener.onLoad((message) => channel.receive(message));
}

/** The `pdfHost` adapter of component tests. It reads files made by `createFakePdf`. */
export function FakePdfHost({ listener }: { listener: PdfHostListener }): null {
  useEffect(() => connectFakePdfHost(listener), [listener]);
  return null;
}
