import {
  ParseSpeeds,
  PDFDocument,
  PDFName,
  PDFObjectCopier,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { SourceFile } from '../../src/pdf/compositionTypes';
import type { FileRange } from '../../src/pdf/protocol';
import { getFileSize, readRange } from '../files';
import { renderPageToJpeg } from '../renderPage';
import { listAppearances } from './annotations';
import type { Matrix } from './contentOperators';
import { ContentStream } from './ContentStream';
import { IMAGE_MATRIX } from './images';
import { copyPageAsForm, readRectangle, type PdfRectangle } from './pageForms';
import { SourceBytes } from './SourceBytes';

/** About 200 dpi on A4. */
const RASTER_WIDTH_PIXELS = 1650;
const PREVIEW_WIDTH_PIXELS = 900;

/** The side of the square onto which every page's form is drawn, from the top left with y pointing down. */
export const SOURCE_FORM_SIDE = 1000;

interface ParsedSource {
  sourceBytes: SourceBytes;
  pages: PDFPage[];
  copier: PDFObjectCopier;
}

/** The part of the crop box that lies within the media box. */
function getVisibleBounds({ node }: PDFPage): PdfRectangle {
  const media = readRectangle(node.MediaBox());
  const crop = readRectangle(node.CropBox() ?? node.MediaBox());
  const [left, bottom] = [Math.max(media[0], crop[0]), Math.max(media[1], crop[1])];
  const [right, top] = [Math.min(media[2], crop[2]), Math.min(media[3], crop[3])];
  return right > left && top > bottom ? [left, bottom, right, top] : media;
}

function getDisplayMatrix([left, bottom, right, top]: PdfRectangle, rotation: number): Matrix {
  const scaleX = SOURCE_FORM_SIDE / (right - left);
  const scaleY = SOURCE_FORM_SIDE / (top - bottom);
  switch (((rotation % 360) + 360) % 360) {
    case 90:
      return [0, scaleX, scaleY, 0, -bottom * scaleY, -left * scaleX];
    case 180:
      return [-scaleX, 0, 0, scaleY, right * scaleX, -bottom * scaleY];
    case 270:
      return [0, -scaleX, -scaleY, 0, top * scaleY, right * scaleX];
    default:
      return [scaleX, 0, 0, -scaleY, -left * scaleX, top * scaleY];
  }
}

async function loadDocument(sourceBytes: SourceBytes): Promise<PDFDocument> {
  const options = { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false };
  const document = await PDFDocument.load(sourceBytes.bytes, { ...options, ignoreEncryption: true });
  if (!document.isEncrypted) return document;
  // Encrypted images cannot be copied as they are. The empty password opens a file that has only an owner password.
  await sourceBytes.readAll();
  return PDFDocument.load(sourceBytes.bytes, { ...options, password: '' });
}

/** Returns null if pdf-lib, which is stricter than the viewer, does not find the same pages. */
async function parseSource(
  sourceBytes: SourceBytes,
  pageCount: number,
  output: PDFDocument,
): Promise<ParsedSource | null> {
  try {
    const document = await loadDocument(sourceBytes);
    if (document.getPageCount() !== pageCount) return null;
    const copier = PDFObjectCopier.for(document.context, output.context);
    // Keeps hidden layers hidden.
    const layers = document.catalog.get(PDFName.of('OCProperties'));
    if (layers) output.catalog.set(PDFName.of('OCProperties'), copier.copy(layers));
    return { sourceBytes, pages: document.getPages(), copier };
  } catch {
    return null;
  }
}

/** Copies pages of a stored PDF into `output`, each once, as the viewer shows them. */
export class SourcePages {
  private readonly formRefs = new Map<number, PDFRef>();

  private constructor(
    private readonly path: string,
    private readonly parsedSource: ParsedSource | null,
    private readonly rasterWidthPixels: number,
    private readonly output: PDFDocument,
  ) {}

  static async open(
    { path, pageCount }: SourceFile,
    output: PDFDocument,
    isPreview: boolean,
    signal: AbortSignal,
  ): Promise<SourcePages> {
    if (isPreview) return new SourcePages(path, null, PREVIEW_WIDTH_PIXELS, output);
    const sourceBytes = new SourceBytes(path, await getFileSize(path), (start, end) =>
      readRange(path, start, end, signal),
    );
    await sourceBytes.readExceptImages();
    const parsedSource = await parseSource(sourceBytes, pageCount, output);
    return new SourcePages(path, parsedSource, RASTER_WIDTH_PIXELS, output);
  }

  /** Returns where a copied stream's contents lie in the source file, if the app must copy them from there. */
  findFileRange(contents: Uint8Array): FileRange | null {
    return this.parsedSource?.sourceBytes.findFileRange(contents) ?? null;
  }

  async getForm(page: number): Promise<PDFRef> {
    if (!this.formRefs.has(page)) {
      const content = new ContentStream(this.output.context);
      // The image covers whatever was copied, whose text then remains searchable.
      if (!this.copyPage(page, content)) await this.drawRaster(page, content);
      this.formRefs.set(page, content.registerAsForm([0, 0, SOURCE_FORM_SIDE, SOURCE_FORM_SIDE]));
    }
    return this.formRefs.get(page)!;
  }

  /** Returns whether the copy shows everything that the viewer does. */
  private copyPage(pageNumber: number, content: ContentStream): boolean {
    if (!this.parsedSource) return false;
    const { context } = this.output;
    const { pages, copier } = this.parsedSource;
    const page = pages[pageNumber - 1]!;
    try {
      const bounds = getVisibleBounds(page);
      const displayMatrix = getDisplayMatrix(bounds, page.getRotation().angle);
      content.drawXObject(copyPageAsForm(page, bounds, copier, context), [displayMatrix]);
      for (const appearance of listAppearances(page)) {
        if (!appearance) return false;
        const form = copier.copy(appearance.stream);
        form.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
        content.drawXObject(context.register(form), [displayMatrix, appearance.matrix]);
      }
      return true;
    } catch {
      return false;
    }
  }

  private async drawRaster(page: number, content: ContentStream): Promise<void> {
    const request = { path: this.path, page, widthPixels: this.rasterWidthPixels, variant: 'white' } as const;
    const image = await this.output.embedJpg(await renderPageToJpeg(request));
    content.drawXObject(image.ref, [[SOURCE_FORM_SIDE, 0, 0, SOURCE_FORM_SIDE, 0, 0], IMAGE_MATRIX]);
  }
}
