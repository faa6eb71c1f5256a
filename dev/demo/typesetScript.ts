import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

// Lengths are in points. Courier gives every character one width, so positions follow from columns.
const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;
const FONT_SIZE = 14;
const CHARACTER_WIDTH = FONT_SIZE * 0.6;
const LINE_HEIGHT = 18;
const COLUMN_COUNT = 46;
const LEFT_MARGIN = (PAGE_WIDTH - COLUMN_COUNT * CHARACTER_WIDTH) / 2;
const FIRST_BASELINE = 84;
const DIRECTION_INDENT = 8;
const LYRIC_INDENT = 4;

export interface ScriptPhrase {
  page: number;
  rect: number[];
  quoteText: string;
}

export interface TypesetScript {
  bytes: Uint8Array;
  pageCount: number;
  /** Returns the first occurrence of `phrase` within one line of the 1-based `page`. */
  findPhrase(page: number, phrase: string): ScriptPhrase;
}

function wrapText(text: string, indent: number): string[] {
  const lines = text.match(new RegExp(`\\S.{0,${COLUMN_COUNT - indent - 1}}(?=\\s|$)`, 'g')) ?? [];
  return lines.map((line) => ' '.repeat(indent) + line);
}

function centerText(text: string): string {
  return ' '.repeat(Math.floor((COLUMN_COUNT - text.length) / 2)) + text;
}

/** A paragraph is "# heading", "(direction)", "NAME: speech" or "NAME: ~ lyric / lyric". */
function layOutParagraph(paragraph: string): string[] {
  if (paragraph.startsWith('# ')) return [centerText(paragraph.slice(2))];
  if (paragraph.startsWith('(')) return wrapText(paragraph, DIRECTION_INDENT);
  const [, speaker = '', speech = ''] = /^(.+?): (.*)$/.exec(paragraph) ?? [];
  const lines = speech.startsWith('~ ')
    ? speech
        .slice(2)
        .split(' / ')
        .flatMap((lyric) => wrapText(lyric.toUpperCase(), LYRIC_INDENT))
    : wrapText(speech, 0);
  return [centerText(speaker), ...lines];
}

function findPhrase(lines: string[], page: number, phrase: string): ScriptPhrase {
  const lineIndex = lines.findIndex((line) => line.includes(phrase));
  if (lineIndex < 0) throw new Error(`no line of page ${page} contains "${phrase}"`);
  const left = LEFT_MARGIN + lines[lineIndex]!.indexOf(phrase) * CHARACTER_WIDTH;
  const top = FIRST_BASELINE + lineIndex * LINE_HEIGHT - FONT_SIZE * 0.8;
  const width = phrase.length * CHARACTER_WIDTH;
  return {
    page,
    quoteText: phrase,
    rect: [left / PAGE_WIDTH, top / PAGE_HEIGHT, width / PAGE_WIDTH, (FONT_SIZE * 1.05) / PAGE_HEIGHT],
  };
}

/** Typesets `source`, which has one paragraph a line and "---" between pages. */
export async function typesetScript(source: string): Promise<TypesetScript> {
  const pages = source
    .trim()
    .split(/\r?\n---\r?\n/)
    .map((pageText) => pageText.split(/\r?\n/).flatMap((paragraph) => [...layOutParagraph(paragraph), '']));
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Courier);
  for (const [pageIndex, lines] of pages.entries()) {
    const page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    const drawLine = (line: string, baseline: number): void =>
      page.drawText(line.trimStart(), {
        font,
        size: FONT_SIZE,
        x: LEFT_MARGIN + line.search(/\S/) * CHARACTER_WIDTH,
        y: PAGE_HEIGHT - baseline,
      });
    drawLine(String(pageIndex + 1).padStart(COLUMN_COUNT), FIRST_BASELINE - 2 * LINE_HEIGHT);
    for (const [lineIndex, line] of lines.entries()) {
      if (line) drawLine(line, FIRST_BASELINE + lineIndex * LINE_HEIGHT);
    }
  }
  return {
    bytes: await document.save(),
    pageCount: pages.length,
    findPhrase: (page, phrase) => findPhrase(pages[page - 1] ?? [], page, phrase),
  };
}
