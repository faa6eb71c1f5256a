import printFonts from '../../../assets/print-fonts.json';
import type { PrintJob } from '../../adapters/printer';
import type { Box } from '../../pdf/compositionTypes';
import type { PathMark, TextMark } from './marks';
import { printColors } from './printTheme';

/** A multiple of this many points is a whole number of CSS pixels and of dots at 300 dpi. */
const PAGE_SIZE_STEP = 6;
/** Spare height, so that rounding in a print engine cannot push a drawing onto a second page. */
const PAGE_HEIGHT_SLACK = 24;

const HTML_ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function getFontFace(woff2Base64: string, weight: number): string {
  return `@font-face{font-family:Print;font-weight:${weight};font-display:swap;src:url(data:font/woff2;base64,${woff2Base64})}`;
}

// Kerning and ligatures are off so that text is exactly as wide as `measureText` says.
const STYLE_SHEET = `${getFontFace(printFonts.regular.woff2Base64, 400)}
${getFontFace(printFonts.bold.woff2Base64, 600)}
@page{margin:0}
body{margin:0;-webkit-print-color-adjust:exact;-webkit-text-size-adjust:none}
svg{display:block;width:100%;break-inside:avoid;font-family:Print,sans-serif;font-kerning:none;font-variant-ligatures:none;text-rendering:geometricPrecision;fill:${printColors.text};stroke-linecap:round;stroke-linejoin:round}
svg+svg{break-before:page}
text{white-space:pre}`;

export interface PrintedPage {
  box: Box;
  marks: (TextMark | PathMark)[];
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ESCAPES[character]!);
}

function renderAttributes(attributes: Record<string, string | number | undefined>): string {
  let html = '';
  for (const name in attributes) {
    const value = attributes[name];
    if (value !== undefined) html += ` ${name}="${typeof value === 'string' ? escapeHtml(value) : value}"`;
  }
  return html;
}

function renderText({ text, x, y, style, align }: TextMark): string {
  const attributes = renderAttributes({
    x,
    y,
    fill: style.color,
    'font-size': style.size,
    'font-weight': style.isBold ? 600 : undefined,
    'letter-spacing': style.letterSpacing,
    'text-anchor': align,
  });
  return `<text${attributes}>${escapeHtml(text)}</text>`;
}

function renderPath({ path, fill = 'none', stroke, strokeWidth, dash }: PathMark): string {
  return `<path${renderAttributes({
    d: path,
    fill,
    stroke,
    'stroke-width': strokeWidth,
    'stroke-dasharray': dash?.join(' '),
  })}/>`;
}

function renderPage({ box, marks }: PrintedPage, width: number, height: number): string {
  const elements = marks.map((mark) => (mark.kind === 'text' ? renderText(mark) : renderPath(mark)));
  // A curve below the drawing tells the composer that this page is not one that the engine added.
  const sentinel = `<path d="M${box.x + 1} ${box.y + height + 2}c1 2 3 2 4 0z"/>`;
  const viewBox = `${box.x} ${box.y} ${width} ${height + PAGE_SIZE_STEP}`;
  return `<svg viewBox="${viewBox}">${elements.join('')}${sentinel}</svg>`;
}

function roundUpToStep(length: number): number {
  return Math.ceil(length / PAGE_SIZE_STEP) * PAGE_SIZE_STEP;
}

/**
 * Each page is one SVG as wide as the paper. Its scale is then independent of the size of a CSS pixel,
 * which is 0.75 pt on Android and 0.8 pt on iOS, and it stays whole if the engine ignores page breaks.
 */
export function renderPrintHtml(pages: readonly PrintedPage[]): Omit<PrintJob, 'outputPath'> {
  const width = roundUpToStep(Math.max(...pages.map(({ box }) => box.width)));
  const height = roundUpToStep(Math.max(...pages.map(({ box }) => box.height)));
  const body = pages.map((page) => renderPage(page, width, height)).join('');
  return {
    html: `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${STYLE_SHEET}</style></head><body>${body}</body></html>`,
    widthPoints: width,
    heightPoints: height + PAGE_HEIGHT_SLACK,
  };
}
