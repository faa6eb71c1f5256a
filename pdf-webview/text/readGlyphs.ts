import { AnnotationMode, OPS, Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PositionedGlyph } from './groupWords';

// pdf.js's text content gives one box for a whole run of text. The drawing operations give each
// glyph's own position, which a word box in a proportional font needs. See ISO 32000-1, 9.4.

type Matrix = number[];

interface Font {
  fontMatrix?: Matrix;
  vertical?: boolean;
}

interface Glyph {
  unicode: string;
  /** In glyph space. */
  width: number;
  isSpace: boolean;
}

interface TextState {
  /** From user space to the displayed page. */
  transform: Matrix;
  font: Font;
  fontSize: number;
  characterSpacing: number;
  wordSpacing: number;
  horizontalScale: number;
  leading: number;
}

const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];
const DEFAULT_GLYPH_SCALE = 0.001;

class GlyphReader {
  readonly glyphs: PositionedGlyph[] = [];
  state: TextState;
  private readonly savedStates: TextState[] = [];
  private lineMatrix = IDENTITY;
  private textMatrix = IDENTITY;

  constructor(transform: Matrix) {
    this.state = {
      transform,
      font: {},
      fontSize: 0,
      characterSpacing: 0,
      wordSpacing: 0,
      horizontalScale: 1,
      leading: 0,
    };
  }

  saveState(): void {
    this.savedStates.push({ ...this.state });
  }

  restoreState(): void {
    this.state = this.savedStates.pop() ?? this.state;
  }

  applyTransform(matrix: Matrix): void {
    this.state.transform = Util.transform(this.state.transform, matrix);
  }

  startLine(matrix: Matrix): void {
    this.lineMatrix = matrix;
    this.textMatrix = matrix;
  }

  moveLine(x: number, y: number): void {
    this.startLine(Util.transform(this.lineMatrix, [1, 0, 0, 1, x, y]));
  }

  /** A number among `items` moves the pen back by thousandths of the font size. */
  showText(items: (Glyph | number)[]): void {
    const { font, fontSize, characterSpacing, wordSpacing, horizontalScale } = this.state;
    const [a = 1, b = 0, c = 0, d = 1, originX = 0, originY = 0]: Matrix = Util.transform(
      this.state.transform,
      this.textMatrix,
    );
    // The pen's movement on the page for one unit of advance. Vertical writing runs down text space.
    const [stepX, stepY] = font.vertical ? [-c, -d] : [a * horizontalScale, b * horizontalScale];
    const glyphScale = (font.fontMatrix?.[0] ?? DEFAULT_GLYPH_SCALE) * fontSize;
    let advance = 0;
    for (const item of items) {
      if (typeof item === 'number') {
        advance += ((font.vertical ? item : -item) * fontSize) / 1000;
        continue;
      }
      const width = item.width * glyphScale;
      this.glyphs.push({
        text: item.unicode,
        x: originX + advance * stepX,
        y: originY + advance * stepY,
        length: Math.abs(width) * Math.hypot(stepX, stepY),
        angle: Math.atan2(stepY * glyphScale, stepX * glyphScale),
        fontSize: Math.abs(fontSize) * Math.hypot(c, d),
      });
      advance += width + characterSpacing + (item.isSpace ? wordSpacing : 0);
    }
    const translation = font.vertical ? [0, -advance] : [advance * horizontalScale, 0];
    this.textMatrix = Util.transform(this.textMatrix, [1, 0, 0, 1, ...translation]);
  }
}

/** Returns the page's glyphs in drawing order, in points from the top left of the displayed page. */
export async function readGlyphs(page: PDFPageProxy): Promise<PositionedGlyph[]> {
  const { fnArray, argsArray } = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  const reader = new GlyphReader(page.getViewport({ scale: 1 }).transform);

  async function setFont([name, fontSize]: [string, number]): Promise<void> {
    reader.state.font = await new Promise<Font>((resolve) => page.commonObjs.get(name, resolve));
    reader.state.fontSize = fontSize;
  }

  for (const [index, operator] of fnArray.entries()) {
    const operands = argsArray[index];
    switch (operator) {
      case OPS.save:
        reader.saveState();
        break;
      case OPS.paintFormXObjectBegin:
        reader.saveState();
        reader.applyTransform(operands[0] ?? IDENTITY);
        break;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        reader.restoreState();
        break;
      case OPS.transform:
        reader.applyTransform(operands);
        break;
      case OPS.setFont:
        await setFont(operands);
        break;
      case OPS.setGState:
        for (const [key, value] of operands[0]) if (key === 'Font') await setFont(value);
        break;
      case OPS.setCharSpacing:
        reader.state.characterSpacing = operands[0];
        break;
      case OPS.setWordSpacing:
        reader.state.wordSpacing = operands[0];
        break;
      case OPS.setHScale:
        reader.state.horizontalScale = operands[0] / 100;
        break;
      case OPS.setLeading:
        reader.state.leading = operands[0];
        break;
      case OPS.beginText:
        reader.startLine(IDENTITY);
        break;
      case OPS.setTextMatrix:
        reader.startLine(operands[0]);
        break;
      case OPS.setLeadingMoveText:
        reader.state.leading = -operands[1];
        reader.moveLine(operands[0], operands[1]);
        break;
      case OPS.moveText:
        reader.moveLine(operands[0], operands[1]);
        break;
      case OPS.nextLine:
        reader.moveLine(0, -reader.state.leading);
        break;
      case OPS.showText:
        reader.showText(operands[0]);
        break;
    }
  }
  return reader.glyphs;
}
