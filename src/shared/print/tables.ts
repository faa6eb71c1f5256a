import { createCheckpoint } from '../../domain/timeSlices';
import { i18n } from '../../i18n';
import {
  createParagraph,
  createSpacer,
  drawBlocks,
  getTotalHeight,
  keepWithNext,
  takeColumn,
  type Block,
  type Content,
} from './blocks';
import { drawPath, getLinePath, getRectanglePath, type Mark } from './marks';
import { printColors, printTextStyles, STRONG_RULE, THIN_RULE } from './printTheme';
import type { LayoutOptions, PrintDocument, Sheet, SheetGeometry } from './sheets';
import { layOutRow, type RowCell } from './tableRows';

const CELL_PADDING = 4;
const TITLE_GAP = 8;
/** The tallest that a row grows before it is divided, as a fraction of a sheet's body. */
const MAX_ROW_HEIGHT_FRACTION = 0.5;

/** Body text, or contents stacked from the top. */
export type TableCell = string | Content[];

export type TableRow = { cells: TableCell[] } | { heading: string };

export interface PrintTable {
  title: string;
  subtitle?: string;
  /** The columns share the sheet's width in proportion to `weight`. */
  columns: { title: string; weight: number }[];
  rows: TableRow[];
}

/** Defers building a table until its turn, so that a long document is built in steps. */
export type TableBuilder = () => PrintTable;

/** A sheet whose blocks are not drawn yet. */
interface TableSheet extends Omit<Sheet, 'marks'> {
  blocks: Block[];
}

function layOutCells({ columns }: PrintTable, cells: TableCell[], tableWidth: number): RowCell[] {
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0);
  let left = 0;
  return columns.map((column, index) => {
    const cell = cells[index] ?? '';
    const contents = typeof cell === 'string' ? [createParagraph(cell, printTextStyles.body)] : cell;
    const width = (tableWidth * column.weight) / totalWeight;
    const offsetX = left + CELL_PADDING;
    left += width;
    return { offsetX, blocks: contents.flatMap((content) => content(width - 2 * CELL_PADDING)) };
  });
}

function layOutTableRow(table: PrintTable, row: TableRow, { body }: SheetGeometry): Block[] {
  const maxHeight = body.height * MAX_ROW_HEIGHT_FRACTION;
  if ('cells' in row) {
    return layOutRow(layOutCells(table, row.cells, body.width), maxHeight, (x, y, height) => [
      drawPath(getLinePath(x, y + height, x + body.width, y + height), THIN_RULE),
    ]);
  }
  const blocks = createParagraph(row.heading, printTextStyles.bodyStrong)(body.width - 2 * CELL_PADDING);
  const drawTint = (x: number, y: number, height: number): Mark[] => [
    drawPath(getRectanglePath({ x, y: y + 0.5, width: body.width, height: height - 0.5 }), {
      fill: printColors.tint,
    }),
  ];
  return keepWithNext(layOutRow([{ offsetX: CELL_PADDING, blocks }], maxHeight, drawTint));
}

function layOutColumnTitles(table: PrintTable, { body }: SheetGeometry): Block[] {
  const cells = table.columns.map(({ title }) => [
    createParagraph(title.toUpperCase(), printTextStyles.overline),
  ]);
  return layOutRow(layOutCells(table, cells, body.width), body.height, (x, y, height) => [
    drawPath(getLinePath(x, y + height, x + body.width, y + height), STRONG_RULE),
  ]);
}

function paginateTable(
  table: PrintTable,
  geometry: SheetGeometry,
  alternateGeometry = geometry,
): TableSheet[] {
  const { body } = geometry;
  const columnTitles = layOutColumnTitles(table, geometry);
  const titleBlocks = [
    createSpacer(TITLE_GAP),
    ...createParagraph(table.title, printTextStyles.title)(body.width),
    ...createParagraph(table.subtitle ?? '', printTextStyles.secondary)(body.width),
    createSpacer(TITLE_GAP),
  ];
  const queue = table.rows.flatMap((row) => layOutTableRow(table, row, geometry));
  const sheets: TableSheet[] = [];
  do {
    const isFirst = sheets.length === 0;
    const head = isFirst ? [...titleBlocks, ...columnTitles] : columnTitles;
    const rows = takeColumn(queue, body.height - getTotalHeight(head));
    sheets.push({
      geometry: sheets.length % 2 === 0 ? geometry : alternateGeometry,
      label: isFirst ? table.title : i18n.t('pdfExport.print.continued', { label: table.title }),
      bookmarks: isFirst ? [{ title: table.title }] : [],
      blocks: [...head, ...rows],
    });
  } while (queue.length > 0);
  return sheets;
}

function drawTableSheet({ blocks, ...sheet }: TableSheet): Sheet {
  const { x, y } = sheet.geometry.body;
  return { ...sheet, marks: drawBlocks(blocks, x, y) };
}

/**
 * Starts a new sheet with the table's title and a bookmark, and repeats the column titles on each further
 * sheet. Every second sheet has `alternateGeometry`, whose body must be of the same size.
 */
export function layOutTable(
  table: PrintTable,
  geometry: SheetGeometry,
  alternateGeometry = geometry,
): Sheet[] {
  return paginateTable(table, geometry, alternateGeometry).map(drawTableSheet);
}

/** A document of one or more tables, each starting a new sheet. */
export async function buildTableDocument(
  titles: Pick<PrintDocument, 'productionTitle' | 'title'>,
  tableBuilders: readonly TableBuilder[],
  geometry: SheetGeometry,
  { signal, onProgress }: LayoutOptions = {},
): Promise<PrintDocument> {
  const sheets: TableSheet[] = [];
  const layoutCheckpoint = createCheckpoint(signal);
  for (const [index, buildTable] of tableBuilders.entries()) {
    sheets.push(...paginateTable(buildTable(), geometry));
    onProgress?.((index + 1) / tableBuilders.length);
    await layoutCheckpoint();
  }
  return {
    ...titles,
    sheetCount: sheets.length,
    async drawSheets(startIndex, endIndex, checkpoint) {
      const drawnSheets: Sheet[] = [];
      for (const sheet of sheets.slice(startIndex, endIndex)) {
        drawnSheets.push(drawTableSheet(sheet));
        await checkpoint();
      }
      return drawnSheets;
    },
  };
}
