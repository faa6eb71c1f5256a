import { PDFName, type PDFContext, type PDFDict, type PDFRef } from '@cantoo/pdf-lib';
import type { PathStyle, TaperedLineMark } from '../../src/pdf/compositionTypes';
import {
  getPaint,
  getPaintOperators,
  getPathOperators,
  getTaperedLineOperators,
  getTransformOperator,
  type Matrix,
} from './contentOperators';
import type { PdfRectangle } from './pageForms';

interface Blending {
  fillAlpha?: number;
  strokeAlpha?: number;
  isMultiplied?: boolean;
}

/** Collects the operators and resources of one page or form. */
export class ContentStream {
  private readonly operators: string[] = [];
  private readonly xObjects: PDFDict;
  private readonly graphicsStates: PDFDict;

  constructor(private readonly context: PDFContext) {
    this.xObjects = context.obj({});
    this.graphicsStates = context.obj({});
  }

  /** Applies to everything drawn afterwards. */
  transform(matrix: Matrix): void {
    this.operators.push(getTransformOperator(matrix));
  }

  /** Applies to everything drawn afterwards. */
  clip(pathData: string): void {
    this.operators.push(`${getPathOperators(pathData)} W n`);
  }

  drawPath(pathData: string, style: PathStyle): void {
    const [fillAlpha, strokeAlpha] = [style.fill, style.stroke].map((color) =>
      color ? getPaint(color).alpha : 1,
    );
    this.operators.push(
      `q ${this.getBlendOperator({ fillAlpha, strokeAlpha })}${getPaintOperators(pathData, style)} Q`,
    );
  }

  drawTaperedLine(line: TaperedLineMark): void {
    this.operators.push(`q ${getTaperedLineOperators(line)} Q`);
  }

  /** Draws a form or an image. The last of `matrices` applies first. */
  drawXObject(ref: PDFRef, matrices: Matrix[], blending: Blending = {}): void {
    const name = `X${ref.objectNumber}`;
    this.xObjects.set(PDFName.of(name), ref);
    const transforms = matrices.map(getTransformOperator).join(' ');
    this.operators.push(`q ${this.getBlendOperator(blending)}${transforms} /${name} Do Q`);
  }

  registerAsForm(bounds: PdfRectangle): PDFRef {
    const dictionary = { Subtype: 'Form', BBox: bounds, Resources: this.getResources() };
    return this.context.register(this.context.flateStream(this.operators.join('\n'), dictionary));
  }

  registerAsPageContent(): PDFRef {
    return this.context.register(this.context.flateStream(this.operators.join('\n')));
  }

  getResources(): PDFDict {
    return this.context.obj({ XObject: this.xObjects, ExtGState: this.graphicsStates });
  }

  private getBlendOperator({ fillAlpha = 1, strokeAlpha = 1, isMultiplied = false }: Blending): string {
    if (fillAlpha === 1 && strokeAlpha === 1 && !isMultiplied) return '';
    const blendMode = isMultiplied ? 'Multiply' : 'Normal';
    const name = `${blendMode}${Math.round(fillAlpha * 255)}-${Math.round(strokeAlpha * 255)}`;
    this.graphicsStates.set(
      PDFName.of(name),
      this.context.obj({ ca: fillAlpha, CA: strokeAlpha, BM: blendMode }),
    );
    return `/${name} gs `;
  }
}
