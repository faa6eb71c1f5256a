import type { PageAnnotations } from '../cues/scriptAnnotations';
import { layOutMargins, type MarginBox, type MarginLayout, type MarginMetrics } from './marginLayout';

/** Tried in order, as fractions of the touch target's height. */
const SPACING_FRACTIONS = [1, 0.85, 0.7];

function getMiddleY({ top, height }: MarginBox<unknown>): number {
  return top + height / 2;
}

/** Grows each box about its middle towards `targetHeight`, into half of the space beside its neighbours. */
function growBoxes(column: MarginBox<unknown>[], targetHeight: number): void {
  const gaps = column.slice(1).map((box, index) => box.top - column[index]!.top - column[index]!.height);
  column.forEach((box, index) => {
    const growth = Math.min(targetHeight - box.height, gaps[index - 1] ?? Infinity, gaps[index] ?? Infinity);
    if (growth <= 0) return;
    box.top -= growth / 2;
    box.height += growth;
  });
}

function growLayout(layout: MarginLayout, targetHeight: number): MarginLayout {
  for (const column of layout.columns) growBoxes(column, targetHeight);
  return layout;
}

/**
 * `layOutMargins` with boxes `targetHeight` tall, whose contents go in their middle. Boxes are shorter
 * only where that height would overflow the page, or move one of them further than `targetHeight`.
 */
export function layOutTouchTargets(
  page: PageAnnotations,
  metrics: MarginMetrics,
  targetHeight: number,
): MarginLayout {
  const compactLayout = layOutMargins(page, metrics);
  const compactYs = compactLayout.columns.flat().map(getMiddleY);
  for (const fraction of SPACING_FRACTIONS) {
    const layout = layOutMargins(page, { ...metrics, minBoxHeight: targetHeight * fraction });
    const isNearWords = layout.columns
      .flat()
      .every((box, index) => Math.abs(getMiddleY(box) - compactYs[index]!) <= targetHeight);
    if (layout.bottom <= metrics.bottom && isNearWords) return growLayout(layout, targetHeight);
  }
  return growLayout(compactLayout, targetHeight);
}
