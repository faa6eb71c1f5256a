import type { ComposedDrawing, CompositionBatch, OverlayMark } from '../../pdf/compositionTypes';
import type { Sheet } from './sheets';
import type { Stamp } from './marks';
import type { PrintedPage } from './printHtml';

interface EncodedBatch extends Pick<CompositionBatch, 'stamps' | 'sheets'> {
  /** For the print engine, in the order in which `stamps` and then `sheets` use them. */
  printedPages: PrintedPage[];
}

interface EncodedDrawing {
  drawing: ComposedDrawing;
  printedPage: PrintedPage;
}

/** Divides the sheets of one document between the print engine and the composer, sending each stamp once. */
export class BatchEncoder {
  private readonly stampIndexes = new WeakMap<Stamp, number>();
  private stampCount = 0;
  private newStamps: EncodedDrawing[] = [];

  encodeBatch(sheets: readonly Sheet[]): EncodedBatch {
    this.newStamps = [];
    const encodedSheets = sheets.map(({ geometry: { width, height }, marks }) =>
      this.encodeDrawing({ box: { x: 0, y: 0, width, height }, marks }),
    );
    return {
      stamps: this.newStamps.map(({ drawing }) => drawing),
      sheets: encodedSheets.map(({ drawing }, index) => ({
        ...drawing,
        bookmarks: sheets[index]!.bookmarks,
      })),
      printedPages: [...this.newStamps, ...encodedSheets]
        .filter(({ drawing }) => drawing.hasPrintedPage)
        .map(({ printedPage }) => printedPage),
    };
  }

  private encodeDrawing({ marks, ...shape }: Stamp): EncodedDrawing {
    const printedMarks: PrintedPage['marks'] = [];
    const overlay: OverlayMark[] = [];
    for (const mark of marks) {
      if (mark.kind === 'text' || mark.kind === 'path') {
        printedMarks.push(mark);
      } else if (mark.kind === 'stamp') {
        const { stamp, x, y, scale, rotation } = mark;
        overlay.push({ kind: 'stamp', stampIndex: this.getStampIndex(stamp), x, y, scale, rotation });
      } else {
        overlay.push(mark);
      }
    }
    return {
      drawing: { ...shape, hasPrintedPage: printedMarks.length > 0, overlay },
      printedPage: { box: shape.box, marks: printedMarks },
    };
  }

  private getStampIndex(stamp: Stamp): number {
    if (!this.stampIndexes.has(stamp)) {
      // Encoding first gives the stamps inside this one lower indexes.
      const encodedStamp = this.encodeDrawing(stamp);
      this.newStamps.push(encodedStamp);
      this.stampIndexes.set(stamp, this.stampCount++);
    }
    return this.stampIndexes.get(stamp)!;
  }
}
