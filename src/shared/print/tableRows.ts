import { drawBlocks, getTotalHeight, takeColumn, type Block } from './blocks';
import type { Mark } from './marks';

const ROW_PADDING = 3.5;

export interface RowCell {
  /** From the row's left edge. */
  offsetX: number;
  blocks: Block[];
}

/** Draws a row's rules and tints, beneath its cells. */
type DrawRowBackground = (x: number, y: number, height: number) => Mark[];

/** Returns one block for the row, or several if its tallest cell exceeds `maxHeight`. */
export function layOutRow(
  cells: readonly RowCell[],
  maxHeight: number,
  drawBackground: DrawRowBackground,
): Block[] {
  const queues = cells.map(({ blocks }) => [...blocks]);
  const rowParts: Block[] = [];
  do {
    const columns = queues.map((queue) => takeColumn(queue, maxHeight - 2 * ROW_PADDING));
    const height = Math.max(0, ...columns.map(getTotalHeight)) + 2 * ROW_PADDING;
    rowParts.push({
      height,
      draw: (x, y) => [
        ...drawBackground(x, y, height),
        ...columns.flatMap((blocks, index) => drawBlocks(blocks, x + cells[index]!.offsetX, y + ROW_PADDING)),
      ],
    });
  } while (queues.some((queue) => queue.length > 0));
  return rowParts;
}
