import type { PlacedCue } from '../cues/callingOrder';
import type { PageAnnotations, PlacedChartLink, PlacedNote } from '../cues/scriptAnnotations';
import type { Standby } from '../cues/standbys';
import type { AnchorLocation } from './anchorLocations';

/** All lengths are in one unit of the caller's choice, and y grows downwards. */
export interface MarginMetrics {
  /** The y of the whole page's top edge, and its height. A cropped page starts above `top`. */
  pageTop: number;
  pageHeight: number;
  /** The range of y that the margins may use. */
  top: number;
  bottom: number;
  gap: number;
  flagHeight: number;
  /** Replaces `flagHeight` where flags differ in height, as when a long number wraps. */
  getFlagHeight?: (cue: PlacedCue) => number;
  /** The "Standby" caption above a standby's flags, which follow it `gap` apart. */
  standbyCaptionHeight: number;
  noteHeight: number;
  chartHeight: number;
  /** Stacks notes and charts together, instead of in a column each. */
  hasOneRightColumn?: boolean;
  /** Stacks notes and charts among the flags, in the left margin. */
  hasSingleMargin?: boolean;
  /** Spaces the boxes further apart than their contents need, as for a finger. */
  minBoxHeight?: number;
  /** Gives each standby the height of one flag, however many cues it has. */
  areStandbysCollapsed?: boolean;
}

export interface MarginBox<Item> {
  item: Item;
  top: number;
  height: number;
  /** The y in the script that the box belongs beside. For a cue, that of its leader line. */
  targetY: number;
}

export interface MarginLayout {
  /** The left margin: these two never overlap each other. */
  cues: MarginBox<PlacedCue>[];
  standbys: MarginBox<Standby>[];
  /** The right margin. */
  notes: MarginBox<PlacedNote>[];
  chartLinks: MarginBox<PlacedChartLink>[];
  /** The same boxes by column, from top to bottom. */
  columns: MarginBox<unknown>[][];
  /** Greater than `metrics.bottom` if the boxes do not fit, so that the caller can grow or shrink. */
  bottom: number;
}

/** A run of adjacent boxes that move as one. */
interface Cluster {
  boxCount: number;
  height: number;
  /** The sum of the tops that each box would choose for the cluster. */
  preferredTopSum: number;
  top: number;
}

/** Moves `boxes` the least that keeps them in order, apart and in range. Sets their `top` in place. */
function stackBoxes(boxes: MarginBox<unknown>[], { top, bottom, gap }: MarginMetrics): void {
  const getTop = ({ preferredTopSum, boxCount, height }: Omit<Cluster, 'top'>): number =>
    Math.max(top, Math.min(preferredTopSum / boxCount, bottom - height));

  const clusters: Cluster[] = [];
  for (const box of boxes) {
    let cluster = { boxCount: 1, height: box.height, preferredTopSum: box.top };
    let previous = clusters.at(-1);
    while (previous && previous.top + previous.height + gap > getTop(cluster)) {
      const offset = previous.height + gap;
      cluster = {
        boxCount: previous.boxCount + cluster.boxCount,
        height: offset + cluster.height,
        preferredTopSum: previous.preferredTopSum + cluster.preferredTopSum - offset * cluster.boxCount,
      };
      clusters.pop();
      previous = clusters.at(-1);
    }
    clusters.push({ ...cluster, top: getTop(cluster) });
  }

  let boxIndex = 0;
  for (const cluster of clusters) {
    let boxTop = cluster.top;
    for (const box of boxes.slice(boxIndex, boxIndex + cluster.boxCount)) {
      box.top = boxTop;
      boxTop += box.height + gap;
    }
    boxIndex += cluster.boxCount;
  }
}

/** Places the flags, note numbers and chart thumbnails of one page beside their words, without overlap. */
export function layOutMargins(page: PageAnnotations, metrics: MarginMetrics): MarginLayout {
  const getY = (pageFraction: number): number => metrics.pageTop + pageFraction * metrics.pageHeight;
  const getMiddleY = ({ rect }: AnchorLocation): number => getY(rect[1] + rect[3] / 2);
  const getBottomY = ({ rect }: AnchorLocation): number => getY(rect[1] + rect[3]);
  const { getFlagHeight = (): number => metrics.flagHeight } = metrics;
  const getStandbyHeight = (standby: Standby): number =>
    (metrics.areStandbysCollapsed ? standby.cues.slice(0, 1) : standby.cues).reduce(
      (height, cue) => height + getFlagHeight(cue) + metrics.gap,
      metrics.standbyCaptionHeight,
    );

  function createBox<Item>(item: Item, targetY: number, contentHeight: number): MarginBox<Item> {
    const height = Math.max(contentHeight, metrics.minBoxHeight ?? 0);
    return { item, targetY, height, top: targetY - height / 2 };
  }

  const cues = page.cues.map((cue) => createBox(cue, getBottomY(cue.location), getFlagHeight(cue)));
  const standbys = page.standbys.map((standby) =>
    createBox(
      standby,
      standby.location ? getBottomY(standby.location) : getY(standby.top),
      getStandbyHeight(standby),
    ),
  );
  const notes = page.notes.map((note) => createBox(note, getMiddleY(note.location), metrics.noteHeight));
  const chartLinks = page.chartLinks.map((link) =>
    createBox(link, getMiddleY(link.location), metrics.chartHeight),
  );

  // The sorts are stable, so cues stay in calling order and follow a standby on the same line.
  const flags = [
    ...standbys.map((box) => ({ box, pageFraction: box.item.top })),
    ...[...cues, ...(metrics.hasSingleMargin ? [...notes, ...chartLinks] : [])].map((box) => ({
      box,
      pageFraction: box.item.location.rect[1],
    })),
  ]
    .sort((first, second) => first.pageFraction - second.pageFraction)
    .map(({ box }) => box);

  const rightColumns = metrics.hasOneRightColumn
    ? [[...notes, ...chartLinks].sort((first, second) => first.targetY - second.targetY)]
    : [notes, chartLinks];
  const columns = metrics.hasSingleMargin ? [flags] : [flags, ...rightColumns];

  let { bottom } = metrics;
  for (const column of columns) {
    stackBoxes(column, metrics);
    const lastBox = column.at(-1);
    if (lastBox) bottom = Math.max(bottom, lastBox.top + lastBox.height);
  }
  return { cues, standbys, notes, chartLinks, columns, bottom };
}
