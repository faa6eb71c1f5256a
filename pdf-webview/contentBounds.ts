import type { PageRect } from '../src/domain/anchors/anchorLocations';
import { findInkBounds } from './inkBounds';
import { drawPage } from './pageCanvas';

const SAMPLE_WIDTH_PIXELS = 300;

export function getContentBounds({ path, page }: { path: string; page: number }): Promise<PageRect> {
  return drawPage({ path, page, widthPixels: SAMPLE_WIDTH_PIXELS }, (context) =>
    findInkBounds(context.getImageData(0, 0, context.canvas.width, context.canvas.height)),
  );
}
