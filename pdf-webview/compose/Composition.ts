import { PDFDocument, PDFName, type PDFRef } from '@cantoo/pdf-lib';
import type {
  Box,
  ComposedDrawing,
  CompositionBatch,
  CompositionOptions,
  ImageMark,
  SourcePageMark,
} from '../../src/pdf/compositionTypes';
import { readFile } from '../files';
import { addBookmarks, type PageBookmark } from './bookmarks';
import { getPlacementMatrix, type Matrix } from './contentOperators';
import { ContentStream } from './ContentStream';
import { embedImage, IMAGE_MATRIX } from './images';
import { PdfFileWriter } from './PdfFileWriter';
import { copyPrintedPages, type PrintedForm } from './printedPages';
import { SOURCE_FORM_SIDE, SourcePages } from './SourcePages';

const CREATOR = 'Spikebook';

function getTranslationMatrix({ x, y }: Box): Matrix {
  return [1, 0, 0, 1, x, y];
}

/** One PDF, assembled from printed pages and the marks above them. */
export class Composition {
  private readonly stampRefs: PDFRef[] = [];
  private readonly imageRefs = new Map<string, PDFRef>();
  private readonly bookmarks: PageBookmark[] = [];
  private readonly writer: PdfFileWriter;
  private readonly pageTreeRef: PDFRef;

  private constructor(
    outputPath: string,
    private readonly output: PDFDocument,
    private readonly sourcePages: SourcePages | null,
  ) {
    this.writer = new PdfFileWriter(
      outputPath,
      output.context,
      (part) => sourcePages?.findFileRange(part) ?? null,
    );
    this.pageTreeRef = output.catalog.get(PDFName.of('Pages')) as PDFRef;
  }

  static async create(
    { title, outputPath, source, isPreview }: CompositionOptions,
    signal: AbortSignal,
  ): Promise<Composition> {
    const output = await PDFDocument.create();
    output.setTitle(title);
    output.setCreator(CREATOR);
    const sourcePages = source ? await SourcePages.open(source, output, isPreview, signal) : null;
    return new Composition(outputPath, output, sourcePages);
  }

  async addBatch(
    { printedPath, printedWidth, stamps, sheets }: CompositionBatch,
    signal: AbortSignal,
  ): Promise<void> {
    const { context } = this.output;
    const pageCount = [...stamps, ...sheets].filter((drawing) => drawing.hasPrintedPage).length;
    const printedForms = await copyPrintedPages(
      await readFile(printedPath, signal),
      printedWidth,
      pageCount,
      context,
    );
    for (const stamp of stamps) {
      const content = new ContentStream(context);
      await this.draw(stamp, printedForms, content, signal);
      const { x, y, width, height } = stamp.box;
      this.stampRefs.push(content.registerAsForm([x, y, x + width, y + height]));
    }
    for (const sheet of sheets) {
      const content = new ContentStream(context);
      content.transform([1, 0, 0, -1, 0, sheet.box.height]);
      await this.draw(sheet, printedForms, content, signal);
      const pageRef = this.addPage(sheet.box, content);
      this.bookmarks.push(...sheet.bookmarks.map((bookmark) => ({ ...bookmark, pageRef })));
    }
    await this.output.flush();
    await this.writer.writeObjects([context.trailerInfo.Root as PDFRef, this.pageTreeRef], signal);
  }

  async save(signal: AbortSignal): Promise<void> {
    addBookmarks(this.output, this.bookmarks);
    await this.writer.finish(signal);
  }

  /** `PDFDocument.addPage` visits every earlier page, and those are no longer in memory. */
  private addPage({ width, height }: Box, content: ContentStream): PDFRef {
    const { context, catalog } = this.output;
    const pageRef = context.register(
      context.obj({
        Type: 'Page',
        Parent: this.pageTreeRef,
        MediaBox: [0, 0, width, height],
        Contents: content.registerAsPageContent(),
        Resources: content.getResources(),
      }),
    );
    catalog.Pages().pushLeafNode(pageRef);
    return pageRef;
  }

  /** Takes the drawing's printed page from the start of `printedForms`. */
  private async draw(
    { box, outline, isTransparent, hasPrintedPage, overlay }: ComposedDrawing,
    printedForms: PrintedForm[],
    content: ContentStream,
    signal: AbortSignal,
  ): Promise<void> {
    signal.throwIfAborted();
    if (outline) content.clip(outline);
    if (hasPrintedPage) {
      const { ref, matrix } = printedForms.shift()!;
      content.drawXObject(ref, [getTranslationMatrix(box), matrix], { isMultiplied: isTransparent });
    }
    for (const mark of overlay) {
      if (mark.kind === 'stamp')
        content.drawXObject(this.stampRefs[mark.stampIndex]!, [getPlacementMatrix(mark)]);
      else if (mark.kind === 'overlayPath') content.drawPath(mark.path, mark);
      else if (mark.kind === 'taperedLine') content.drawTaperedLine(mark);
      else if (mark.kind === 'image') await this.drawImage(mark, content, signal);
      else await this.drawSourcePage(mark, content);
    }
  }

  private async drawImage(mark: ImageMark, content: ContentStream, signal: AbortSignal): Promise<void> {
    const ref = this.imageRefs.get(mark.filePath) ?? (await embedImage(this.output, mark, signal));
    this.imageRefs.set(mark.filePath, ref);
    const { width, height } = mark;
    const matrices: Matrix[] = [
      getPlacementMatrix(mark),
      [width, 0, 0, height, -width / 2, -height / 2],
      IMAGE_MATRIX,
    ];
    content.drawXObject(ref, matrices, { fillAlpha: mark.opacity });
  }

  private async drawSourcePage({ page, box }: SourcePageMark, content: ContentStream): Promise<void> {
    if (!this.sourcePages) throw new Error(`cannot draw page ${page} in a composition with no source`);
    const matrix: Matrix = [box.width / SOURCE_FORM_SIDE, 0, 0, box.height / SOURCE_FORM_SIDE, box.x, box.y];
    content.drawXObject(await this.sourcePages.getForm(page), [matrix]);
  }
}
