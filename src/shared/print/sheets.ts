import type { Checkpoint } from '../../domain/timeSlices';
import { i18n } from '../../i18n';
import type { Bookmark, Box, SourceFile } from '../../pdf/compositionTypes';
import { drawOverlayPath, drawStamp, drawText, getLinePath, type Mark } from './marks';
import { printTextStyles, STRONG_RULE } from './printTheme';
import { measureText, truncateToWidth } from './textLayout';

export type PaperSize = 'a4' | 'letter';
export type Orientation = 'portrait' | 'landscape';

const PAPER_SIDES: Record<PaperSize, { short: number; long: number }> = {
  a4: { short: 595, long: 842 },
  letter: { short: 612, long: 792 },
};

const SIDE_MARGIN = 26;
/** 19 mm, which clears the holes of two-ring, three-ring and four-ring binders. */
const PUNCH_MARGIN = 54;
const HEADER_CENTER_Y = 28;
const HEADER_RULE_Y = 40;
const BODY_TOP = 48;
const BODY_BOTTOM_MARGIN = 36;
const FOOTER_CENTER_MARGIN = 22;
const HEADER_GAP = 12;

export interface SheetGeometry {
  width: number;
  height: number;
  /** The area between the margins, the header and the footer. */
  body: Box;
}

export interface Sheet {
  geometry: SheetGeometry;
  /** At the right of the header, such as "Page 12". Null omits the header. */
  label: string | null;
  bookmarks: Bookmark[];
  marks: Mark[];
  /** `marks` lie in `getSidewaysBody`, and read upright once the sheet is turned clockwise. */
  isSideways?: boolean;
}

export interface PrintDocument {
  productionTitle: string;
  /** Such as "Calling script". */
  title: string;
  sheetCount: number;
  source?: SourceFile;
  /** The user confirms these before printing starts. */
  warnings?: string[];
  /** Called once for each batch, so that a long document is never in memory as a whole. */
  drawSheets: (startIndex: number, endIndex: number, checkpoint: Checkpoint) => Promise<Sheet[]>;
}

export interface LayoutOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** A portrait sheet has a margin for punched holes unless `punchSide` is null. */
export function getSheetGeometry(
  paperSize: PaperSize,
  orientation: Orientation,
  punchSide: 'left' | 'right' | null = orientation === 'portrait' ? 'left' : null,
): SheetGeometry {
  const { short, long } = PAPER_SIDES[paperSize];
  const [width, height] = orientation === 'portrait' ? [short, long] : [long, short];
  const body = {
    x: punchSide === 'left' ? PUNCH_MARGIN : SIDE_MARGIN,
    y: BODY_TOP,
    width: width - SIDE_MARGIN - (punchSide ? PUNCH_MARGIN : SIDE_MARGIN),
    height: height - BODY_TOP - BODY_BOTTOM_MARGIN,
  };
  return { width, height, body };
}

/** The body in the coordinates of the sheet once it is turned clockwise. */
export function getSidewaysBody({ height, body }: SheetGeometry): Box {
  return { x: height - body.y - body.height, y: body.x, width: body.height, height: body.width };
}

export function drawBody({ geometry: { width, height }, marks, isSideways }: Sheet): Mark[] {
  if (!isSideways) return marks;
  const stamp = { box: { x: 0, y: 0, width: height, height: width }, isTransparent: true, marks };
  return [drawStamp(stamp, { x: 0, y: height, rotation: -90 })];
}

export function drawHeader(document: PrintDocument, { geometry: { body }, label }: Sheet): Mark[] {
  if (label === null) return [];
  const { header, headerDetail } = printTextStyles;
  const right = body.x + body.width;
  const shortLabel = truncateToWidth(label, header, body.width / 2);
  const detail = `· ${truncateToWidth(document.title, headerDetail, body.width / 4)}`;
  const titleWidth =
    body.width - measureText(shortLabel, header) - measureText(detail, headerDetail) - HEADER_GAP;
  const title = truncateToWidth(document.productionTitle, header, titleWidth);
  return [
    drawText(title, body.x, HEADER_CENTER_Y, header),
    drawText(detail, body.x + measureText(`${title} `, header), HEADER_CENTER_Y, headerDetail),
    drawText(shortLabel, right, HEADER_CENTER_Y, header, 'end'),
    drawOverlayPath(getLinePath(body.x, HEADER_RULE_Y, right, HEADER_RULE_Y), STRONG_RULE),
  ];
}

export function drawFooter(
  { height, body }: SheetGeometry,
  printDate: string,
  sheetNumber: number,
  sheetCount: number,
): Mark[] {
  const y = height - FOOTER_CENTER_MARGIN;
  const style = printTextStyles.secondary;
  return [
    drawText(i18n.t('pdfExport.print.printed', { date: printDate }), body.x, y, style),
    drawText(
      i18n.t('pdfExport.print.sheetNumber', { sheetNumber, sheetCount }),
      body.x + body.width,
      y,
      style,
      'end',
    ),
  ];
}

export function formatPrintDate(date: Date): string {
  return date.toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });
}
