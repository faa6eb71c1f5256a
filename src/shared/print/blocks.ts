import type { Size } from '../../domain/stage/geometry';
import { drawText, type Mark, type TextStyle } from './marks';
import { getLineHeight, wrapText } from './textLayout';

const SHRINK_FACTOR = 0.92;

/** The smallest part of flowing content: a column breaks between blocks and never inside one. */
export interface Block {
  height: number;
  /** Avoids a break after this block, as for a heading. */
  keepsWithNext?: boolean;
  /** `x` and `y` are the top left corner. */
  draw: (x: number, y: number) => Mark[];
}

/** Content that is laid out once its column's width is known. */
export type Content = (width: number) => Block[];

export function createSpacer(height: number): Block {
  return { height, draw: () => [] };
}

/** A block for each line, so that a long text continues in the next column. */
export function createParagraph(text: string, style: TextStyle): Content {
  const height = getLineHeight(style);
  return (width) =>
    wrapText(text, style, width).map((line) => ({
      height,
      draw: (x, y) => [drawText(line, x, y + height / 2, style)],
    }));
}

export function keepWithNext(blocks: Block[]): Block[] {
  return blocks.map((block) => ({ ...block, keepsWithNext: true }));
}

export function getTotalHeight(blocks: readonly Block[]): number {
  return blocks.reduce((height, block) => height + block.height, 0);
}

export function drawBlocks(blocks: readonly Block[], x: number, y: number): Mark[] {
  let top = y;
  return blocks.flatMap((block) => {
    const marks = block.draw(x, top);
    top += block.height;
    return marks;
  });
}

/** Removes from `queue` and returns the blocks that fill a column: at least one, unless it is empty. */
export function takeColumn(queue: Block[], maxHeight: number): Block[] {
  let fittingCount = 0;
  let height = 0;
  for (const block of queue) {
    height += block.height;
    if (height > maxHeight) break;
    fittingCount++;
  }
  let count = fittingCount;
  while (count < queue.length && queue[count - 1]?.keepsWithNext) count--;
  return queue.splice(0, count || fittingCount || 1);
}

/** Lays out all of `text` at the largest size, up to that of `style`, at which it fits in `area`. */
export function fitParagraph(text: string, style: TextStyle, area: Size): Block[] {
  for (let { size } = style; ; size *= SHRINK_FACTOR) {
    const lines = createParagraph(text, { ...style, size })(area.width);
    if (getTotalHeight(lines) <= area.height) return lines;
  }
}
