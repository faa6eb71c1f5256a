import printFonts from '../../../assets/print-fonts.json';
import type { TextStyle } from './marks';

const LINE_HEIGHT_EM = 1.3;
const ELLIPSIS = '…';

// Advances are in thousandths of an em. The system font that draws a character missing from the
// embedded font is unknown, so these are upper bounds.
const FALLBACK_ADVANCE = 1050;
const SYMBOL_ADVANCE = 1400;

function getFallbackAdvance(codePoint: number): number {
  const isCombiningMark = codePoint >= 0x300 && codePoint <= 0x36f;
  const isJoinerOrSelector = codePoint === 0x200d || codePoint === 0xfe0f;
  if (isCombiningMark || isJoinerOrSelector) return 0;
  const isSymbol = codePoint > 0xffff || (codePoint >= 0x2190 && codePoint <= 0x2bff);
  return isSymbol ? SYMBOL_ADVANCE : FALLBACK_ADVANCE;
}

/** Returns a width in points that the printed text does not exceed. */
export function measureText(text: string, { size, isBold, letterSpacing = 0 }: TextStyle): number {
  const advances: Record<string, number> = (isBold ? printFonts.bold : printFonts.regular).advances;
  let width = 0;
  for (const character of text) {
    const advance = advances[character] ?? getFallbackAdvance(character.codePointAt(0)!);
    width += (advance * size) / 1000 + letterSpacing;
  }
  return width;
}

export function getLineHeight(style: TextStyle): number {
  return style.size * LINE_HEIGHT_EM;
}

/** Returns the longest start of `text` that fits, and at least one character. */
function getFittingPrefix(text: string, style: TextStyle, maxWidth: number): string {
  let prefix = '';
  let width = 0;
  for (const character of text) {
    width += measureText(character, style);
    if (prefix !== '' && width > maxWidth) break;
    prefix += character;
  }
  return prefix;
}

function wrapParagraph(paragraph: string, style: TextStyle, maxWidth: number): string[] {
  const lines: string[] = [];
  let remainder = paragraph.trimEnd();
  // Most texts are one line, and one measurement is quicker than one for each character.
  if (measureText(remainder, style) <= maxWidth) return [remainder];
  do {
    const prefix = getFittingPrefix(remainder, style, maxWidth);
    const spaceIndex = prefix === remainder ? -1 : remainder.lastIndexOf(' ', prefix.length);
    const line = spaceIndex > 0 ? remainder.slice(0, spaceIndex) : prefix;
    lines.push(line);
    remainder = remainder.slice(line.length).trimStart();
  } while (remainder !== '');
  return lines;
}

/** Breaks at line feeds and spaces, and inside a word only if the word alone exceeds `maxWidth`. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  if (text === '') return [];
  return text.split(/\r?\n/).flatMap((paragraph) => wrapParagraph(paragraph, style, maxWidth));
}

/** Returns `style` reduced to the size at which `text` fits on one line. */
export function shrinkToFit(text: string, style: TextStyle, maxWidth: number): TextStyle {
  const scale = maxWidth / measureText(text, style);
  if (scale >= 1) return style;
  return { ...style, size: style.size * scale, letterSpacing: (style.letterSpacing ?? 0) * scale };
}

/** Only for text that is printed in full elsewhere, such as a running header. */
export function truncateToWidth(text: string, style: TextStyle, maxWidth: number): string {
  if (measureText(text, style) <= maxWidth) return text;
  return getFittingPrefix(text, style, maxWidth - measureText(ELLIPSIS, style)).trimEnd() + ELLIPSIS;
}
